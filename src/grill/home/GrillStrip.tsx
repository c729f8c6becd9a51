import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SilenceButton } from '../../alarms/SilenceButton';
import { useIsRinging } from '../../alarms/useIsRinging';
import { useCore } from '../../core/Core';
import { useStore } from '../../core/Store';
import { DOUBLE_TAP_INTERVAL_MS } from '../../core/throttleTaps';
import { radii } from '../../ui/theme';
import { groupEvents } from '../events/EventBatch';
import { useEventQueue } from '../events/EventQueue';
import { ExtendButton } from '../events/ExtendButton';
import { useGrill } from '../Grill';
import { QuickStartButtons } from './QuickStartButtons';
import { RestingChip } from './RestingChip';

/** A row of responses to an alarm, resting food and, with `hasQuickStart`, recent foods. */
export function GrillStrip({
  hasQuickStart,
  style,
}: {
  hasQuickStart: boolean;
  style?: ViewStyle;
}) {
  const [nextBatch] = groupEvents(useStore(useEventQueue()));
  const { clock } = useCore();
  const { restingItems } = useGrill();
  const isRinging = useIsRinging();
  const latestRestingFirst = [...useStore(restingItems)].sort(
    (a, b) => b.restedAtMs - a.restedAtMs,
  );
  const hasDueItem = nextBatch?.some(({ isDue, itemId }) => isDue && itemId !== undefined);
  const buttonAppearance = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isRinging) scrollRef.current?.scrollTo({ x: 0 });
  }, [isRinging]);

  // Silence and +1 min unmount on a tap, so a double tap would also press the control after them.
  function ignoreSecondTap(): void {
    setIsIgnoringTaps(true);
    clock.scheduleTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_INTERVAL_MS);
  }

  if (!isRinging && !hasDueItem && latestRestingFirst.length === 0 && !hasQuickStart) return null;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.stripContent}
    >
      <SilenceButton onSilenced={ignoreSecondTap} {...buttonAppearance} />
      {nextBatch && (
        <ExtendButton batch={nextBatch} onExtended={ignoreSecondTap} {...buttonAppearance} />
      )}
      {latestRestingFirst.map((item) => (
        <RestingChip key={item.id} item={item} />
      ))}
      {hasQuickStart && <QuickStartButtons appearance="chip" />}
      {isIgnoringTaps && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderRadius: radii.medium },
  stripContent: { flexGrow: 1, gap: 8 },
  button: { borderRadius: radii.medium },
});
