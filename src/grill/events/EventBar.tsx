import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii, sizes } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import { isActionable, type QueuedEvent } from './CookEvent';
import {
  EVENT_APPEARANCES,
  formatEventTime,
  formatEventTitle,
  formatFollowingEvent,
  joinHints,
  joinSubjects,
} from './eventAppearances';
import { getEventBatch } from './EventBatch';
import { useEventQueue } from './EventQueue';

/** Longer titles use a smaller font. */
const MAX_SHORT_TITLE_LENGTH = 16;

interface Props {
  event: QueuedEvent;
  /** The whole queue, for the events that are confirmed together with `event` or follow it. */
  events: QueuedEvent[];
  /** A further button, before the main one. */
  accessory?: ReactNode;
  onConfirmed?: () => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

/** Counts down to an event, and once it is due confirms it in one tap. */
export function EventBar({ event, events, accessory, onConfirmed, testID, style }: Props) {
  const { confirmEvents } = useEventQueue();
  const { color, confirmLabel } = EVENT_APPEARANCES[event.kind];
  const batch = getEventBatch(events, event);
  const title = formatEventTitle({ ...event, subject: joinSubjects(batch) });
  const followingEvent = events.find((other) => !batch.includes(other));
  const hint = joinHints(batch);
  const detailProps = { variant: 'smallLabel', size: 13, maxScale: 1.2 } as const;

  function confirmBatch(): void {
    confirmEvents(batch);
    onConfirmed?.();
  }

  return (
    <View
      testID={testID}
      style={[styles.bar, event.isDue && { backgroundColor: colors[color] }, style]}
    >
      <View style={layout.row}>
        <View accessible style={layout.fill}>
          <Text
            variant="heading"
            size={title.length > MAX_SHORT_TITLE_LENGTH ? 19 : 24}
            maxScale={1.2}
            color={event.isDue ? 'textOnAccent' : 'textPrimary'}
          >
            {title}
          </Text>
          {hint === '' && followingEvent && (
            <Text
              {...detailProps}
              color={event.isDue ? 'textOnAccent' : 'textSecondary'}
              numberOfLines={2}
            >
              {formatFollowingEvent(followingEvent)}
            </Text>
          )}
        </View>
        {accessory}
        {isActionable(event) ? (
          <Pressable
            onPress={confirmBatch}
            style={[layout.centered, styles.button, event.isDue && styles.dueButton]}
          >
            <Text variant="label" maxScale={1.1} color={event.isDue ? color : 'textOnAccent'}>
              {confirmLabel}
            </Text>
          </Pressable>
        ) : (
          <Text variant="title" maxScale={1.1} style={styles.countdown}>
            <TickingString format={(nowMs) => formatEventTime(event, nowMs)} />
          </Text>
        )}
      </View>
      {hint !== '' && (
        <Text {...detailProps} size={14} color="textOnAccent" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    justifyContent: 'center',
    padding: 6,
    paddingLeft: 14,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    minWidth: 84,
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.small,
    backgroundColor: colors.textPrimary,
  },
  dueButton: { backgroundColor: colors.textOnAccent },
  hint: { paddingVertical: 2 },
  countdown: { paddingRight: 8 },
});
