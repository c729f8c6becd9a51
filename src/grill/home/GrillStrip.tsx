import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { useIsRinging } from '../../alarms/useIsRinging';
import { useStore } from '../../core/Store';
import { Button } from '../../ui/Button';
import { radii } from '../../ui/theme';
import { useEventQueue } from '../events/EventQueue';
import { useGrill } from '../Grill';
import { QuickStartButtons } from './QuickStartButtons';
import { RestingChip } from './RestingChip';

/** A row of responses to an alarm, resting food and, with `hasQuickStart`, recent foods. */
export function GrillStrip({ hasQuickStart }: { hasQuickStart: boolean }) {
  const [nextEvent] = useStore(useEventQueue());
  const { items, restingItems } = useGrill();
  const { silenceAlarms } = useAlarms();
  const isRinging = useIsRinging();
  const latestRestingFirst = [...useStore(restingItems)].sort(
    (a, b) => b.restedAtMs - a.restedAtMs,
  );
  const dueItemId = nextEvent?.isDue ? nextEvent.itemId : undefined;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isRinging) scrollRef.current?.scrollTo({ x: 0 });
  }, [isRinging]);

  if (!isRinging && dueItemId === undefined && latestRestingFirst.length === 0 && !hasQuickStart)
    return null;
  return (
    <ScrollView
      ref={scrollRef}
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

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderRadius: radii.medium },
  stripContent: { flexGrow: 1, gap: 8 },
  stripButton: { borderRadius: radii.medium },
});
