import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsRinging } from '../../alarms/useIsRinging';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { fadeIn } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { useGame } from '../Game';

/** Covers the grate while the round is paused. */
export function PausePanel() {
  const { sendEvent } = useGame();
  const isAlarmRinging = useIsRinging();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layout.centered, styles.backdrop, fadeIn]}>
      <View style={[layout.card, styles.panel]}>
        <View>
          <Text role="heading" variant="title" isCentered>
            Paused
          </Text>
          <Text color={isAlarmRinging ? 'flipDue' : 'textSecondary'} maxScale={1.4} isCentered>
            {isAlarmRinging ? 'Your real grill needs you' : 'The orders can wait'}
          </Text>
        </View>
        <Button label="Resume" icon={Play} onPress={() => sendEvent({ type: 'RESUME' })} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: 16, borderRadius: radii.large - 4, backgroundColor: colors.backdrop },
  panel: { width: '100%', maxWidth: 280, gap: 16, borderWidth: 1, borderColor: colors.border },
});
