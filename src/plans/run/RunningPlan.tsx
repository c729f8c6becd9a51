import { ScrollView, StyleSheet, View } from 'react-native';
import { AlarmNotice } from '../../alarms/AlarmNotice';
import { useStore } from '../../core/Store';
import { useEventQueue } from '../../grill/events/EventQueue';
import { useItem } from '../../grill/item/useItem';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { NextStepCard } from './NextStepCard';
import { OtherAlerts } from './OtherAlerts';
import type { PlanRun } from './PlanRun';
import { RestCountdowns } from './RestCountdowns';
import { RunActions } from './RunActions';
import { RunGrate } from './RunGrate';
import { RunHeader } from './RunHeader';
import { RunTimeline } from './RunTimeline';
import { ItemTimerDisplay, PutOnTimerDisplay } from './timerDisplays';

/** The share of the scroll view above the timeline. A `together` run keeps the timeline visible. */
const TIMER_PANE_FRACTIONS = { sequential: 1, together: 0.56 };

interface Props {
  run: PlanRun;
  performAction: (action: () => void) => void;
}

/** A run in progress, centred on its most urgent step. */
export function RunningPlan({ run, performAction }: Props) {
  const isTwoColumn = useIsTwoColumn();
  const [viewportSize, handleLayout] = useLayoutSize();
  const event = useStore(useEventQueue()).find(
    ({ id }) => id === run.id || run.steps.some(({ itemId }) => itemId === id),
  );
  const item = useItem(event?.itemId ?? null);

  const timerPane = (
    <>
      <RunGrate run={run} />
      {item ? <ItemTimerDisplay item={item} /> : <PutOnTimerDisplay run={run} event={event} />}
    </>
  );
  const minHeight = isTwoColumn ? 0 : (viewportSize?.height ?? 0) * TIMER_PANE_FRACTIONS[run.mode];

  return (
    <Screen isFullWidth={isTwoColumn}>
      <View style={[layout.fill, isTwoColumn && styles.columns]}>
        {isTwoColumn && (
          <View style={layout.fill}>
            <RunHeader run={run} item={item} />
            <View style={[layout.fill, styles.content, styles.timerColumn]}>{timerPane}</View>
          </View>
        )}
        <View style={[layout.fill, isTwoColumn && styles.sideColumn]}>
          {!isTwoColumn && <RunHeader run={run} item={item} />}
          <ScrollView tabIndex={0} onLayout={handleLayout} contentContainerStyle={styles.content}>
            <View style={[styles.section, { minHeight }]}>
              <AlarmNotice />
              {!isTwoColumn && timerPane}
              {run.mode === 'sequential' && <RestCountdowns run={run} />}
              {run.mode === 'sequential' && <NextStepCard run={run} />}
            </View>
            <RunTimeline run={run} />
          </ScrollView>
          <View style={[layout.actionRow, styles.actions]}>
            <OtherAlerts shownEvent={event} />
            <RunActions mode={run.mode} item={item} event={event} performAction={performAction} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  timerColumn: { paddingBottom: 12 },
  sideColumn: { maxWidth: 440, paddingTop: 8 },
  content: { gap: 12, paddingHorizontal: 16 },
  section: { gap: 8 },
  actions: { flexDirection: 'column', paddingTop: 8 },
});
