import { StyleSheet, View } from 'react-native';
import { isActionable, type QueuedEvent } from '../../grill/events/CookEvent';
import {
  formatEventTime,
  formatFollowingEvent,
  joinHints,
} from '../../grill/events/eventAppearances';
import type { EventBatch } from '../../grill/events/EventBatch';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TickingString } from '../../ui/TickingString';
import { useDistanceLayout } from './useDistanceLayout';

const FONT_SIZES = { regular: 21, singleHint: 28, multipleHints: 16 };

/** "Then flip Corn in 2:10". */
function formatPreview(event: QueuedEvent | undefined, nowMs: number): string {
  if (!event) return '';
  const title = formatFollowingEvent(event);
  return isActionable(event) ? title : `${title} in ${formatEventTime(event, nowMs)}`;
}

interface Props {
  batch: EventBatch;
  followingEvent: QueuedEvent | undefined;
  /** "1 of 4". */
  position: string | null;
}

/** What to verify, or else the following event; then the overtime and the position in the queue. */
export function DistanceFooter({ batch, followingEvent, position }: Props) {
  const { isLandscape, scale } = useDistanceLayout();
  const [event] = batch;
  const hints = joinDetails(...joinHints(batch).split('\n'));
  const hintSize = batch.length > 1 ? FONT_SIZES.multipleHints : FONT_SIZES.singleHint;
  const color = event.isDue ? 'textOnAccent' : 'textSecondary';
  return (
    <View style={[layout.row, styles.footer, { minHeight: FONT_SIZES.singleHint * scale }]}>
      <Text
        variant="label"
        size={(hints ? hintSize : FONT_SIZES.regular) * scale}
        maxScale={1}
        color={color}
        numberOfLines={isLandscape ? 3 : 6}
        style={layout.fill}
      >
        {hints || <TickingString format={(nowMs) => formatPreview(followingEvent, nowMs)} />}
      </Text>
      <Text variant="label" size={FONT_SIZES.regular * scale} maxScale={1} color={color}>
        <TickingString
          format={(nowMs) => joinDetails(event.isDue && formatEventTime(event, nowMs), position)}
        />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 16, pointerEvents: 'none' },
});
