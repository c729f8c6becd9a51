import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/theme';
import type { TapWindow } from '../round/GameItem';
import { BarFill } from './BarFill';

interface Props {
  tapWindow: TapWindow;
  /** Extends the bar to the time at which the food burns. */
  isLate: boolean;
}

/** A needle that crosses the current side, with the tap window marked ahead of it. */
export function TimingBar({ tapWindow, isLate }: Props) {
  const { action, sideStartMs, opensAtMs, closesAtMs, burnsAtMs } = tapWindow;
  const endMs = isLate ? burnsAtMs : closesAtMs;
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: opensAtMs - sideStartMs }} />
      <View testID="tap-window" style={[styles[action], { flexGrow: closesAtMs - opensAtMs }]} />
      <View style={[styles.late, { flexGrow: endMs - closesAtMs }]} />
      <BarFill emptyAtMs={sideStartMs} fullAtMs={endMs} style={styles.elapsed} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.textOnAccent,
    backgroundColor: colors.steel,
  },
  flip: { backgroundColor: colors.flipDue },
  serve: { backgroundColor: colors.ready },
  late: { backgroundColor: colors.accent },
  // The right border is the needle.
  elapsed: {
    borderRightWidth: 4,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surfaceRaised,
  },
});
