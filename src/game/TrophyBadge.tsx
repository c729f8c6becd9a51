import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { colors, radii } from '../ui/theme';

export function TrophyBadge({ text, isFilled = false }: { text: string; isFilled?: boolean }) {
  return (
    <View style={[layout.row, styles.badge, isFilled && styles.filled]}>
      <Trophy size={18} color={isFilled ? colors.textOnAccent : colors.flipDue} />
      <Text variant="label" size={16} maxScale={1} color={isFilled ? 'textOnAccent' : 'flipDue'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 36, paddingHorizontal: 8 },
  filled: { paddingHorizontal: 16, borderRadius: radii.pill, backgroundColor: colors.flipDue },
});
