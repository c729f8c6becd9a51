import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core/Core';
import { useStoreSelector } from '../../core/Store';
import { useTick } from '../../core/useTick';
import { useGrill } from '../../grill/Grill';
import { useSettings } from '../../settings/Settings';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';
import { useFormatTime } from '../schedule/useFormatTime';
import { useLateStartMessage } from '../schedule/useLateStartMessage';
import { isAfterToday } from '../schedule/wallTime';

function LabeledTime({ label, time, color }: { label: string; time: string; color?: ColorName }) {
  const isLargeText = useIsLargeText();
  // "10:25 PM" must fit a third of a narrow screen.
  const size = useCore().device.is24HourClock() ? 28 : 23;
  return (
    <View style={[styles.time, isLargeText && styles.timeRow]}>
      <Text
        testID={`time-${label}`}
        variant="heading"
        size={size}
        maxScale={isLargeText ? 1.4 : 1}
        color={color}
      >
        {time}
      </Text>
      <Text variant="caption" maxScale={isLargeText ? 1.5 : 1} color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

interface Props {
  eatAtMs: number;
  durationMs: number;
  onPickTime: () => void;
  onClearTime: () => void;
}

/** The eat-at time, and the live times to light the grill and to start cooking. */
export function PlanTimes({ eatAtMs, durationMs, onPickTime, onClearTime }: Props) {
  const { clock } = useCore();
  const formatTime = useFormatTime();
  const isLargeText = useIsLargeText();
  const preheatMs = useStoreSelector(useSettings().grillType, useGrill().preheat.getDurationMs);
  const startAtMs = eatAtMs - durationMs;
  const formatDeadline = (atMs: number, nowMs: number) => (atMs < nowMs ? 'Now' : formatTime(atMs));
  const lightTime = useTick((nowMs) => formatDeadline(startAtMs - preheatMs, nowMs));
  const startTime = useTick((nowMs) => formatDeadline(startAtMs, nowMs));
  const lateMessage = useLateStartMessage(eatAtMs, durationMs);
  const isTomorrow = useTick((nowMs) =>
    isAfterToday(clock.toWallMs(eatAtMs), clock.toWallMs(nowMs)),
  );
  const columnStyle = !isLargeText && layout.fill;

  return (
    <View style={styles.card}>
      <View style={[styles.times, !isLargeText && styles.columns]}>
        <View accessible style={columnStyle}>
          <LabeledTime label="Light the grill" time={lightTime} />
        </View>
        <View accessible style={columnStyle}>
          <LabeledTime label="Start cooking" time={startTime} color="accent" />
        </View>
        <Pressable onPress={onPickTime} style={[columnStyle, styles.eatAtButton]}>
          <LabeledTime label="Eat at" time={formatTime(eatAtMs)} />
        </Pressable>
      </View>
      <View style={[layout.row, styles.footer]}>
        <Text
          variant={lateMessage ? 'smallLabel' : 'caption'}
          maxScale={1.4}
          color={lateMessage ? 'flipDue' : 'textSecondary'}
          style={styles.note}
        >
          {lateMessage ?? `${isTomorrow ? 'Tomorrow' : 'Today'}. We’ll remind you.`}
        </Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear the time to eat"
          variant="plain"
          isCompact
          onPress={onClearTime}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.medium, backgroundColor: colors.surface },
  times: { paddingHorizontal: 8, paddingTop: 8 },
  columns: { flexDirection: 'row' },
  time: { alignItems: 'center', paddingVertical: 8 },
  timeRow: { flexDirection: 'row-reverse', justifyContent: 'space-between', paddingHorizontal: 8 },
  eatAtButton: { borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
  footer: { paddingLeft: 16 },
  note: { flex: 1, paddingVertical: 8 },
});
