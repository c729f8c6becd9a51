import { StyleSheet } from 'react-native';
import { EVENT_APPEARANCES } from '../grill/events/eventAppearances';
import type { EventBatch } from '../grill/events/EventBatch';
import { useEventQueue } from '../grill/events/EventQueue';
import { layout } from '../ui/layout';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { colors, radii } from '../ui/theme';

interface Props {
  batch: EventBatch;
  /** The label scales with it. */
  height: number;
  /** For use on a background that already has the event's colour. */
  isInverse?: boolean;
}

export function ConfirmButton({ batch, height, isInverse = false }: Props) {
  const { confirmEvents } = useEventQueue();
  const { color, confirmLabel } = EVENT_APPEARANCES[batch[0].kind];
  const backgroundColor = colors[isInverse ? 'textOnAccent' : color];
  return (
    <Pressable
      onPress={() => confirmEvents(batch)}
      style={[layout.centered, styles.button, { height, backgroundColor }]}
    >
      <Text
        variant="label"
        size={height * 0.36}
        maxScale={1.3}
        color={isInverse ? color : 'textOnAccent'}
      >
        {confirmLabel}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', borderRadius: radii.medium },
});
