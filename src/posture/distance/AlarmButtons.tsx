import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { useIsRinging } from '../../alarms/useIsRinging';
import { joinSubjects } from '../../grill/events/eventAppearances';
import { useGrill } from '../../grill/Grill';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import type { EventBatch } from '../groupEvents';
import { useDistanceLayout } from './useDistanceLayout';

/** "+1 min" for the due items of `batch`, and "Silence" while any alarm rings. */
export function AlarmButtons({ batch }: { batch: EventBatch | undefined }) {
  const { extendItem } = useGrill().items;
  const { silenceAlarms } = useAlarms();
  const isRinging = useIsRinging();
  const dueEvents = batch?.filter(({ isDue }) => isDue) ?? [];
  const dueItemIds = dueEvents.flatMap(({ itemId }) => itemId ?? []);
  const variant = dueEvents.length > 0 ? 'inverse' : 'secondary';
  // In Yoga, a growing child expands a content-sized row to its parent's width.
  const buttonStyle = !useDistanceLayout().isLandscape && styles.button;
  return (
    <View style={layout.row}>
      {dueItemIds.length > 0 && (
        <Button
          label="+1 min"
          accessibilityLabel={`+1 min for ${joinSubjects(dueEvents)}`}
          variant={variant}
          onPress={() => dueItemIds.forEach(extendItem)}
          style={buttonStyle}
        />
      )}
      {isRinging && (
        <Button
          label="Silence"
          icon={BellOff}
          variant={variant}
          onPress={silenceAlarms}
          style={buttonStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
