import { StyleSheet, View } from 'react-native';
import { useStore } from '../core/Store';
import type { QueuedEvent } from '../grill/events/CookEvent';
import {
  EVENT_APPEARANCES,
  formatEventTime,
  formatEventTitle,
  joinHints,
} from '../grill/events/eventAppearances';
import { groupEvents } from '../grill/events/EventBatch';
import { useEventQueue } from '../grill/events/EventQueue';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { TickingString } from '../ui/TickingString';
import { useLayoutSize } from '../ui/useLayoutSize';
import { LidNextEvent } from './LidNextEvent';
import { Thermometer } from './thermometer/Thermometer';

/** The height that one column needs for both the next and the following event. */
const MIN_STACKED_HEIGHT = 240;

function Note({ title, message }: { title: string; message: string }) {
  return (
    <View accessible>
      <Text variant="heading" maxScale={1.1} isCentered>
        {title}
      </Text>
      <Text variant="caption" maxScale={1.2} isCentered>
        {message}
      </Text>
    </View>
  );
}

function FollowingEvent({ event }: { event: QueuedEvent }) {
  const color = event.isDue ? EVENT_APPEARANCES[event.kind].color : 'textPrimary';
  return (
    <View accessible testID="following-event">
      <Text variant="smallLabel" size={12} maxScale={1.2} isCentered style={styles.overline}>
        THEN
      </Text>
      <Text variant="heading" size={21} maxScale={1.1} color={color} isCentered numberOfLines={2}>
        {formatEventTitle(event)}
      </Text>
      <Text variant="title" size={36} maxScale={1} color={color} isCentered>
        <TickingString format={(nowMs) => formatEventTime(event, nowMs)} />
      </Text>
    </View>
  );
}

/** The thermometer and the next two events: on each side of it when `isWide`, else in one column. */
export function LidDisplay({ isWide }: { isWide: boolean }) {
  const [size, handleLayout] = useLayoutSize();
  const [nextBatch, followingBatch] = groupEvents(useStore(useEventQueue()));
  const followingEvent = followingBatch && <FollowingEvent event={followingBatch[0]} />;
  const hasHints = joinHints(nextBatch ?? []) !== '';
  const canStackEvents = size !== null && size.height >= MIN_STACKED_HEIGHT && !hasHints;
  return (
    <View onLayout={handleLayout} style={[layout.fill, layout.row]}>
      <View style={styles.column}>
        {nextBatch ? (
          <LidNextEvent batch={nextBatch} />
        ) : (
          <Note title="Nothing on yet" message="Your next flip counts down here." />
        )}
        {!isWide && canStackEvents && followingEvent}
      </View>
      {size && (
        <Thermometer diameter={Math.min(size.height, size.width * (isWide ? 0.43 : 0.56))} />
      )}
      {isWide && (
        <View style={styles.column}>
          {followingEvent ?? (
            <Note title="Hottest food" message="The dial estimates how hot it is inside." />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 6,
  },
  overline: { letterSpacing: 1, opacity: 0.8 },
});
