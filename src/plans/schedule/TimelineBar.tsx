import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/theme';
import type { ScheduleEntry } from './computeSchedule';

interface Props {
  entry: ScheduleEntry<{ flipsRequired: number }>;
  /** The times at the two ends of the track. */
  startMs: number;
  endMs: number;
  /** Drawn over the track. */
  children?: ReactNode;
}

/** A step's part of the timeline: a segment for each side, a gap at each flip, then the rest. */
export function TimelineBar({ entry, startMs, endMs, children }: Props) {
  const { step, onAtMs, offAtMs, restedAtMs } = entry;
  const formatPercent = (partMs: number, wholeMs: number) =>
    `${(100 * partMs) / Math.max(1, wholeMs)}%` as const;
  const frame = {
    left: formatPercent(onAtMs - startMs, endMs - startMs),
    width: formatPercent(restedAtMs - onAtMs, endMs - startMs),
  };
  return (
    <View style={styles.track}>
      <View style={[styles.bar, frame]}>
        <View style={styles.sides}>
          {Array.from({ length: step.flipsRequired + 1 }, (_, index) => (
            <View key={index} style={styles.side} />
          ))}
        </View>
        <View
          style={[styles.rest, { width: formatPercent(restedAtMs - offAtMs, restedAtMs - onAtMs) }]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  bar: { height: '100%', flexDirection: 'row', borderRadius: 5, overflow: 'hidden' },
  sides: { flex: 1, flexDirection: 'row', gap: 2 },
  side: { flex: 1, backgroundColor: colors.accent },
  rest: { backgroundColor: colors.resting },
});
