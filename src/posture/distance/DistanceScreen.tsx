import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core/Core';
import type { RouteParams } from '../../core/Navigator';
import { EVENT_APPEARANCES } from '../../grill/events/eventAppearances';
import { Pressable } from '../../ui/Pressable';
import { colors } from '../../ui/theme';
import { DistanceBody } from './DistanceBody';
import { DistanceEmptyState } from './DistanceEmptyState';
import { DistanceFooter } from './DistanceFooter';
import { DistanceHeader } from './DistanceHeader';
import { useDistanceLayout } from './useDistanceLayout';
import { useSelectedBatch } from './useSelectedBatch';
import { useTentLifecycle } from './useTentLifecycle';

/** The next event, large enough to read from several metres. */
export function DistanceScreen({ isOpenedByPosture = false }: RouteParams['distance']) {
  const { wakeLock } = useCore();
  const { padding } = useDistanceLayout();
  const { batches, batchIndex, selectNextBatch } = useSelectedBatch();
  const batch = batches[batchIndex];
  const otherDueBatch = batches.find((other) => other !== batch && other[0].isDue);
  // Pure black gives the most contrast in sunlight.
  const backgroundColor = batch?.[0].isDue
    ? colors[EVENT_APPEARANCES[batch[0].kind].color]
    : 'black';

  useTentLifecycle(isOpenedByPosture);
  useEffect(() => {
    wakeLock.setHeld('distance', true);
    return () => wakeLock.setHeld('distance', false);
  }, [wakeLock]);

  return (
    <View testID="distance-view" style={[styles.screen, padding, { backgroundColor }]}>
      {batches.length > 1 && (
        <Pressable
          aria-label="Show next timer"
          onPress={selectNextBatch}
          style={StyleSheet.absoluteFill}
        />
      )}
      <DistanceHeader batch={batch} />
      {batch ? (
        <>
          <DistanceBody batch={batch} />
          <DistanceFooter
            batch={batch}
            followingEvent={(otherDueBatch ?? batches[batchIndex + 1])?.[0]}
            position={batches.length > 1 ? `${batchIndex + 1} of ${batches.length}` : null}
          />
        </>
      ) : (
        <DistanceEmptyState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
