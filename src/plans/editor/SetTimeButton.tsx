import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';

export function SetTimeButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable onPress={onPress} style={[layout.card, styles.button]}>
      <Clock size={26} color={colors.accent} />
      <View style={layout.fill}>
        <Text variant="label" maxScale={1.5}>
          Set a time to eat
        </Text>
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          Optional. We’ll tell you when to start.
        </Text>
      </View>
      <ChevronRight size={20} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
});
