import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { useTick } from '../../core/useTick';
import { useGrill } from '../../grill/Grill';
import { RestingChip } from '../../grill/home/RestingChip';
import type { PlanRun } from './PlanRun';

/** The countdowns of the run's food that is still resting. */
export function RestCountdowns({ run }: { run: PlanRun }) {
  const latestFirstItems = useStore(useGrill().restingItems)
    .filter(({ id, restMs }) => restMs > 0 && run.steps.some(({ itemId }) => itemId === id))
    .sort((a, b) => b.restedAtMs - a.restedAtMs);
  const restingCount = useTick(
    (nowMs) => latestFirstItems.filter(({ restedAtMs }) => nowMs < restedAtMs).length,
  );

  if (restingCount === 0) return null;
  return (
    <View style={styles.chips}>
      {latestFirstItems.slice(0, restingCount).map((item) => (
        <RestingChip key={item.id} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
