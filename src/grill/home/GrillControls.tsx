import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { RecentFoodButtons } from '../../catalog/RecentFoodButtons';
import { useNavigator } from '../../core/ScreenContext';
import { useStore, useStoreSelector } from '../../core/Store';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { colors, radii } from '../../ui/theme';
import type { QueuedEvent } from '../events/CookEvent';
import { EventBar } from '../events/EventBar';
import { useEventQueue } from '../events/EventQueue';
import { SLOT_COUNT } from '../grate/slots';
import { useGrill } from '../Grill';
import { RestingChip } from './RestingChip';

function QuickStartButtons({ appearance }: { appearance: 'tile' | 'chip' }) {
  const { addFood } = useGrill();
  return (
    <RecentFoodButtons
      labelPrefix="Start"
      appearance={appearance}
      onPress={(selection) => addFood(selection, true)}
    />
  );
}

/** The row under the grate: responses to an alarm, resting food, and recent foods. */
function Strip({ nextEvent }: { nextEvent: QueuedEvent | undefined }) {
  const { items, restingItems } = useGrill();
  const { ringingAlarms, silenceAlarms } = useAlarms();
  const isRinging = useStoreSelector(ringingAlarms, (alarms) => alarms.length > 0);
  const isFull = useStoreSelector(items, ({ length }) => length === SLOT_COUNT);
  const latestRestingFirst = [...useStore(restingItems)].sort(
    (a, b) => b.restedAtMs - a.restedAtMs,
  );
  const dueItemId = nextEvent?.isDue ? nextEvent.itemId : undefined;
  const hasQuickStart = nextEvent !== undefined && !isFull;

  if (!isRinging && dueItemId === undefined && latestRestingFirst.length === 0 && !hasQuickStart)
    return null;
  return (
    // The key scrolls the row back to Silence when an alarm starts.
    <ScrollView
      key={String(isRinging)}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {isRinging && (
        <Button
          label="Silence"
          icon={BellOff}
          variant="secondary"
          isCompact
          onPress={silenceAlarms}
          style={styles.stripButton}
        />
      )}
      {dueItemId !== undefined && (
        <Button
          label="+1 min"
          accessibilityLabel={`+1 min for ${nextEvent?.subject}`}
          variant="secondary"
          isCompact
          onPress={() => items.extendItem(dueItemId)}
          style={styles.stripButton}
        />
      )}
      {latestRestingFirst.map((item) => (
        <RestingChip key={item.id} item={item} />
      ))}
      {hasQuickStart && <QuickStartButtons appearance="chip" />}
    </ScrollView>
  );
}

/** Everything that the thumb reaches on Home: the strip, the next-action bar and the + button. */
export function GrillControls() {
  const { items } = useGrill();
  const { openScreen } = useNavigator();
  const events = useStore(useEventQueue());
  const [nextEvent] = events;

  function openPicker(): void {
    if (items.requireFreeSlot() !== null) openScreen('addFood', {});
  }

  return (
    <View style={styles.controls}>
      <Strip nextEvent={nextEvent} />
      <View style={styles.mainRow}>
        {nextEvent ? (
          <EventBar testID="next-action" event={nextEvent} events={events} style={layout.fill} />
        ) : (
          <QuickStartButtons appearance="tile" />
        )}
        <Pressable
          aria-label="Add food"
          onPress={openPicker}
          style={[layout.centered, styles.addButton]}
        >
          <Plus size={34} color={colors.textOnAccent} />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  strip: { flexGrow: 0, flexShrink: 0, borderRadius: radii.medium },
  stripContent: { flexGrow: 1, gap: 8 },
  stripButton: { borderRadius: radii.medium },
  mainRow: { flexDirection: 'row', gap: 8 },
  addButton: { width: 64, borderRadius: radii.medium, backgroundColor: colors.accent },
});
