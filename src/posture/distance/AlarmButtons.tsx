import { StyleSheet, View } from 'react-native';
import { SilenceButton } from '../../alarms/SilenceButton';
import type { EventBatch } from '../../grill/events/EventBatch';
import { ExtendButton } from '../../grill/events/ExtendButton';
import { layout } from '../../ui/layout';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { useDistanceLayout } from './useDistanceLayout';

/** "+1 min" for the due items of `batch`, and "Silence" while any alarm rings. */
export function AlarmButtons({ batch }: { batch: EventBatch | undefined }) {
  const { guardOverlay, startGuard } = useDoubleTapGuard();
  const variant = batch?.[0].isDue ? 'inverse' : 'secondary';
  // In Yoga, a growing child expands a content-sized row to its parent's width.
  const buttonStyle = !useDistanceLayout().isLandscape && styles.button;
  return (
    <View style={layout.row}>
      {batch && (
        <ExtendButton batch={batch} onExtended={startGuard} variant={variant} style={buttonStyle} />
      )}
      <SilenceButton onSilenced={startGuard} variant={variant} style={buttonStyle} />
      {guardOverlay}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
