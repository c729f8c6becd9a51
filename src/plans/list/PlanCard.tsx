import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core/Core';
import { useStore, useStoreSelector } from '../../core/Store';
import { useTick } from '../../core/useTick';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';
import { MODE_NAMES, type Plan } from '../Plan';
import { usePlans } from '../Plans';
import { computeDurationMs } from '../schedule/computeSchedule';
import { useEatAtMs } from '../schedule/useEatAtMs';
import { useFormatTime } from '../schedule/useFormatTime';
import { useLateStartMessage } from '../schedule/useLateStartMessage';
import { formatMinutes, isAfterToday } from '../schedule/wallTime';
import { Thumbnails } from './Thumbnails';
import { usePlanActions } from './usePlanActions';

interface StatusProps {
  plan: Plan;
  durationMs: number;
  isRunning: boolean;
}

function PlanStatus({ plan, durationMs, isRunning }: StatusProps) {
  const { clock } = useCore();
  const formatTime = useFormatTime();
  const eatAtMs = useEatAtMs(plan);
  const lateMessage = useLateStartMessage(eatAtMs, durationMs);
  const status = useTick((nowMs) => {
    if (isRunning) return 'Running';
    if (eatAtMs === null || eatAtMs <= nowMs) return null;
    if (lateMessage !== null) return lateMessage;
    const startAtMs = eatAtMs - durationMs;
    const isTomorrow = isAfterToday(clock.toWallMs(startAtMs), clock.toWallMs(nowMs));
    return `Start ${isTomorrow ? 'tomorrow ' : ''}at ${formatTime(startAtMs)}`;
  });
  return (
    <Text variant="label" size={15} maxScale={1.5} color={status ? 'accent' : 'textSecondary'}>
      {status ?? 'Start any time'}
    </Text>
  );
}

export function PlanCard({ plan }: { plan: Plan }) {
  const { runner, stepResolver } = usePlans();
  const isLargeText = useIsLargeText();
  const steps = useStore(stepResolver)(plan.steps);
  const isRunning = useStoreSelector(
    runner,
    (run) => run?.state === 'running' && run.planId === plan.id,
  );
  const lockedStep = steps.find(({ isLocked }) => isLocked);
  const { editPlan, runPlan, openMenu } = usePlanActions(plan, lockedStep);
  const durationMs = computeDurationMs(plan.mode, steps);
  const runButton = isRunning
    ? ({ label: 'Open', icon: Flame, variant: 'primary' } as const)
    : ({ label: 'Run', icon: lockedStep ? Lock : Play, variant: 'secondary' } as const);

  return (
    <View testID="plan-card" style={[layout.card, styles.card, isRunning && styles.runningCard]}>
      <Pressable accessibilityHint="Edits the plan" onPress={editPlan}>
        <Text variant="heading" maxScale={1.3}>
          {plan.name}
        </Text>
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          {joinDetails(
            formatCount(steps.length, 'step'),
            formatMinutes(durationMs),
            MODE_NAMES[plan.mode],
          )}
        </Text>
        <Thumbnails steps={steps} />
      </Pressable>
      <View style={[layout.row, styles.footer]}>
        <View style={isLargeText ? styles.fullWidth : layout.fill}>
          <PlanStatus plan={plan} durationMs={durationMs} isRunning={isRunning} />
        </View>
        <IconButton icon={Ellipsis} label={`More for ${plan.name}`} onPress={openMenu} />
        <Button
          {...runButton}
          accessibilityLabel={`${runButton.label} ${plan.name}`}
          isCompact
          onPress={runPlan}
          style={isLargeText && layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 4,
    marginHorizontal: 6,
    marginBottom: 12,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  runningCard: { borderColor: colors.accent },
  footer: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
});
