import { StyleSheet, View } from 'react-native';
import { SilenceButton } from '../../alarms/SilenceButton';
import type { EventBatch } from '../../grill/events/EventBatch';
import { ExtendButton } from '../../grill/events/ExtendButton';
import { layout } from '../../ui/layout';
import { useDistanceLayout } from './useDistanceLayout';

/** "+1 min" for the due items of `batch`, and "Silence" while any alarm rings. */
export function AlarmButtons({ batch }: { batch: EventBatch | undefined }) {
  const variant = batch?.[0].isDue ? 'inverse' : 'secondary';
  // In Yoga, a growing child expands a content-sized row to its parent's width.
  const buttonStyle = !useDistanceLayout().isLandscape && styles.button;
  return (
    <View style={layout.row}>
      {batch && <ExtendButton batch={batch} variant={variant} style={buttonStyle} />}
      <SilenceButton variant={variant} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
