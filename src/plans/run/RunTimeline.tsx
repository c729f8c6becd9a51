import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { clamp } from '../../core/clamp';
import { formatCountdown, SECOND_MS } from '../../core/duration';
import { useStore } from '../../core/Store';
import { useCoarseTimeMs, useTick } from '../../core/useTick';
import { useGrill } from '../../grill/Grill';
import type { GrillItem } from '../../grill/GrillItem';
import { DUE_APPEARANCES, formatItemTime } from '../../grill/item/itemDisplay';
import { isLastSide } from '../../grill/timer/ItemTimer';
import { layout } from '../../ui/layout';
import { colors } from '../../ui/theme';
import { usePlans } from '../Plans';
import type { Schedule, ScheduleEntry } from '../schedule/computeSchedule';
import { StepHeading } from '../schedule/StepHeading';
import { TimelineBar } from '../schedule/TimelineBar';
import { TimelineCard } from '../schedule/TimelineCard';
import { useFormatTime } from '../schedule/useFormatTime';
import { isPending, type PlanRun, type RunStep } from './PlanRun';

/** The bars move too slowly to be worth rendering on every tick. */
const REDRAW_INTERVAL_MS = 10 * SECOND_MS;

function formatItemStatus(item: GrillItem, nowMs: number): string {
  if (item.state === 'paused') return 'paused';
  const prefix =
    DUE_APPEARANCES[item.state]?.keyword ?? (isLastSide(item) ? 'ready in' : 'flip in');
  return `${prefix} ${formatItemTime(item, nowMs)}`;
}

interface RowProps {
  entry: ScheduleEntry<RunStep>;
  item: GrillItem | undefined;
  schedule: Schedule<RunStep>;
  /** The share of the schedule that has passed. */
  elapsedFraction: number;
}

function TimelineRow({ entry, item, schedule, elapsedFraction }: RowProps) {
  const catalog = useCatalog();
  const formatTime = useFormatTime();
  const { step, onAtMs, restedAtMs } = entry;
  const isResting = useTick((nowMs) => step.endedAtMs !== null && nowMs < restedAtMs);
  const offGrateColor = isResting ? 'resting' : 'textSecondary';

  function formatStatus(nowMs: number): string {
    if (item) return formatItemStatus(item, nowMs);
    if (isPending(step)) return `on at ${formatTime(onAtMs)}`;
    return isResting ? `resting ${formatCountdown(restedAtMs - nowMs)}` : 'done';
  }

  return (
    <View accessible testID="timeline-step" style={[layout.row, styles.row]}>
      <FoodImage
        artId={catalog.getFood(step.foodId).artId}
        appearance={isPending(step) || item?.flips === 0 ? 'raw' : 'cooked'}
        width={48}
      />
      <View style={styles.details}>
        <StepHeading
          name={catalog.getName(item ?? step)}
          formatStatus={formatStatus}
          statusColor={item ? (DUE_APPEARANCES[item.state]?.color ?? 'textPrimary') : offGrateColor}
        />
        <TimelineBar entry={entry} startMs={schedule.startAtMs} endMs={schedule.dinnerAtMs}>
          {elapsedFraction > 0 && (
            <View style={[styles.elapsed, { width: `${100 * elapsedFraction}%` }]} />
          )}
        </TimelineBar>
      </View>
    </View>
  );
}

/** Every step's projected cooking, flips and rest, with the elapsed part dimmed. */
export function RunTimeline({ run }: { run: PlanRun }) {
  const items = useStore(useGrill().items);
  const asOfMs = useCoarseTimeMs(REDRAW_INTERVAL_MS);
  const schedule = usePlans().runner.getSchedule(run, asOfMs);
  const { startAtMs, dinnerAtMs } = schedule;
  return (
    <TimelineCard title="Timeline">
      {schedule.entries.map((entry) => (
        <TimelineRow
          key={entry.step.id}
          entry={entry}
          item={items.find(({ id }) => id === entry.step.itemId)}
          schedule={schedule}
          elapsedFraction={clamp((asOfMs - startAtMs) / (dinnerAtMs - startAtMs), 0, 1)}
        />
      ))}
    </TimelineCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 16, paddingBottom: 10 },
  details: { flex: 1, gap: 3 },
  elapsed: {
    position: 'absolute',
    height: '100%',
    borderRightWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: `${colors.surface}99`,
  },
});
