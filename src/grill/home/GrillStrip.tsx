import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { SilenceButton } from '../../alarms/SilenceButton';
import { useIsRinging } from '../../alarms/useIsRinging';
import { useStore } from '../../core/Store';
import { radii } from '../../ui/theme';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { getEventBatch, listDueItemIds } from '../events/EventBatch';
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
  const events = useStore(useEventQueue());
  const nextBatch = events[0] && getEventBatch(events, events[0]);
  const { restingItems } = useGrill();
  const isRinging = useIsRinging();
  const latestRestingFirst = [...useStore(restingItems)].sort(
    (a, b) => b.restedAtMs - a.restedAtMs,
  );
  const hasDueItem = nextBatch !== undefined && listDueItemIds(nextBatch).length > 0;
  const buttonAppearance = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  const { guardOverlay, startGuard } = useDoubleTapGuard();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isRinging) scrollRef.current?.scrollTo({ x: 0 });
  }, [isRinging]);

  if (!isRinging && !hasDueItem && latestRestingFirst.length === 0 && !hasQuickStart) return null;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.stripContent}
    >
      <SilenceButton onSilenced={startGuard} {...buttonAppearance} />
      {nextBatch && (
        <ExtendButton batch={nextBatch} onExtended={startGuard} {...buttonAppearance} />
      )}
      {latestRestingFirst.map((item) => (
        <RestingChip key={item.id} item={item} />
      ))}
      {hasQuickStart && <QuickStartButtons appearance="chip" />}
      {guardOverlay}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderRadius: radii.medium },
  stripContent: { flexGrow: 1, gap: 8 },
  button: { borderRadius: radii.medium },
});
