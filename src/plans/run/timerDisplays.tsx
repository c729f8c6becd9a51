import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCatalog } from '../../catalog/Catalog';
import { getTargetTempC } from '../../catalog/foodSafety';
import { clamp } from '../../core/clamp';
import { HOUR_MS } from '../../core/duration';
import { useTick } from '../../core/useTick';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { formatEventTime } from '../../grill/events/eventAppearances';
import { getTakeOffHint, type GrillItem } from '../../grill/GrillItem';
import { describeItemTime, DUE_APPEARANCES, formatItemTime } from '../../grill/item/itemDisplay';
import { estimateTempC, getStage } from '../../grill/timer/doneness';
import { isLastSide } from '../../grill/timer/ItemTimer';
import { formatDegrees, useUnits } from '../../settings/units';
import { joinDetails } from '../../ui/joinDetails';
import { joinNames } from '../../ui/joinNames';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import { useFormatTime } from '../schedule/useFormatTime';
import { formatMinutes } from '../schedule/wallTime';
import { getNextSteps, type PlanRun } from './PlanRun';

/** Longer titles use a smaller font. */
const MAX_SHORT_TITLE_LENGTH = 28;

interface Props {
  title: string;
  formatTime: (nowMs: number) => string;
  formatCaption: (nowMs: number) => string;
  dueColor?: ColorName;
}

function TimerDisplay({ title, formatTime, formatCaption, dueColor }: Props) {
  const timeSize = clamp((useSafeAreaFrame().height - 300) / 5, 68, 112);
  return (
    <View testID="current-step" collapsable={false} style={{ paddingVertical: timeSize * 0.04 }}>
      <Text
        role="heading"
        variant="heading"
        size={title.length > MAX_SHORT_TITLE_LENGTH ? 22 : 30}
        maxScale={1.1}
        isCentered
      >
        {title}
      </Text>
      <Text
        role="timer"
        variant="title"
        size={timeSize}
        maxScale={1}
        color={dueColor}
        isCentered
        style={{ marginTop: -timeSize * 0.1, marginBottom: -timeSize * 0.05 }}
      >
        <TickingString format={formatTime} />
      </Text>
      <Text
        variant={dueColor ? 'label' : 'body'}
        size={16}
        maxScale={1.3}
        color={dueColor ?? 'textSecondary'}
        isCentered
      >
        <TickingString format={formatCaption} />
      </Text>
    </View>
  );
}

/** The live timer of a step that is on the grate. */
export function ItemTimerDisplay({ item }: { item: GrillItem }) {
  const catalog = useCatalog();
  const units = useUnits();
  const food = catalog.getFood(item.foodId);

  function formatCaption(nowMs: number): string {
    if (item.state === 'ready' || item.state === 'overdone')
      return [describeItemTime(item), getTakeOffHint(item, food, units)].filter(Boolean).join('\n');
    if (item.state !== 'cooking') return describeItemTime(item);
    const tempC = estimateTempC(item, getTargetTempC(food, item.doneness), nowMs);
    return joinDetails(
      isLastSide(item) ? 'until ready' : 'until the flip',
      getStage(item, nowMs),
      `about ${formatDegrees(tempC, units)}`,
    );
  }

  return (
    <TimerDisplay
      title={catalog.getName(item)}
      formatTime={(nowMs) => formatItemTime(item, nowMs)}
      formatCaption={formatCaption}
      dueColor={DUE_APPEARANCES[item.state]?.color}
    />
  );
}

/** The countdown to the steps that go on next. Without `event` they can go on at once. */
export function PutOnTimerDisplay({ run, event }: { run: PlanRun; event?: QueuedEvent }) {
  const names = joinNames(getNextSteps(run).map(useCatalog().getName));
  const isDue = event?.isDue ?? true;
  const dueAtMs = event?.dueAtMs ?? 0;
  const shouldShowTimeOfDay = useTick((nowMs) => dueAtMs - nowMs >= HOUR_MS);
  const formatTimeOfDay = useFormatTime();

  if (shouldShowTimeOfDay) {
    return (
      <TimerDisplay
        title={`Put ${names} on at`}
        formatTime={() => formatTimeOfDay(dueAtMs)}
        formatCaption={(nowMs) => `We’ll ring in ${formatMinutes(dueAtMs - nowMs)}`}
      />
    );
  }

  return (
    <TimerDisplay
      title={isDue ? `Put ${names} on` : `Next: ${names}`}
      formatTime={(nowMs) => (event ? formatEventTime(event, nowMs) : 'Now')}
      formatCaption={() => (isDue ? 'the timer starts when you confirm' : 'until it goes on')}
      dueColor={isDue ? 'accent' : undefined}
    />
  );
}
