import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { layout } from '../../ui/layout';
import { EventBar } from '../events/EventBar';
import { useEventQueue } from '../events/EventQueue';
import { AddFoodButton } from './AddFoodButton';
import { GrillStrip } from './GrillStrip';
import { QuickStartButtons } from './QuickStartButtons';

/** Everything that the thumb reaches on Home: the strip, the next-action bar and the + button. */
export function GrillControls() {
  const events = useStore(useEventQueue());
  const [nextEvent] = events;
  return (
    <View style={styles.controls}>
      <GrillStrip hasQuickStart={nextEvent !== undefined} />
      <View style={styles.mainRow}>
        {nextEvent ? (
          <EventBar testID="next-action" event={nextEvent} events={events} style={layout.fill} />
        ) : (
          <QuickStartButtons appearance="tile" />
        )}
        <AddFoodButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  mainRow: { flexDirection: 'row', gap: 8 },
});
