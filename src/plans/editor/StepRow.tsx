import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { formatChangedOptions } from '../../catalog/foodNames';
import { formatCountdown } from '../../core/duration';
import { useNavigator } from '../../core/ScreenContext';
import { useUnits } from '../../settings/units';
import { Button } from '../../ui/Button';
import type { DialogContent } from '../../ui/Dialog';
import { useShowDialog } from '../../ui/DialogHost';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { usePlans } from '../Plans';
import type { ScheduleEntry } from '../schedule/computeSchedule';
import { StepHeading } from '../schedule/StepHeading';
import type { TimedStep } from '../schedule/TimedStep';
import { TimelineBar } from '../schedule/TimelineBar';
import { useFormatTime } from '../schedule/useFormatTime';
import { formatMinutes } from '../schedule/wallTime';
import { UNLOCK_PACK_MESSAGE } from '../validatePlan';

interface Props {
  /** Its times are offsets from the plan's start. */
  entry: ScheduleEntry<TimedStep>;
  index: number;
  stepCount: number;
  durationMs: number;
  startAtMs: number | null;
}

export function StepRow({ entry, index, stepCount, durationMs, startAtMs }: Props) {
  const catalog = useCatalog();
  const { moveStep, removeStep } = usePlans().editor;
  const { openScreen } = useNavigator();
  const showDialog = useShowDialog();
  const formatTime = useFormatTime();
  const units = useUnits();
  const { step, onAtMs } = entry;
  const food = catalog.getFood(step.foodId);
  const name = catalog.getName(step);

  const moves = [
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < stepCount);
  const actions: DialogContent['actions'] = [
    ...moves.map(({ toIndex, ...move }) => ({
      ...move,
      variant: 'secondary' as const,
      onPress: () => moveStep(index, toIndex),
    })),
    { label: 'Remove', icon: Trash, variant: 'destructive', onPress: () => removeStep(step.id) },
  ];

  function formatOnTime(nowMs: number): string {
    if (startAtMs !== null) return `on at ${formatTime(Math.max(startAtMs, nowMs) + onAtMs)}`;
    return onAtMs === 0 ? 'on first' : `after ${formatMinutes(onAtMs)}`;
  }

  return (
    <View testID="plan-step" style={styles.step}>
      <View style={styles.row}>
        <Sortable.Handle>
          <View testID="drag-handle" style={[styles.row, styles.handle]}>
            <GripVertical size={16} color={colors.textSecondary} />
            <FoodImage artId={food.artId} width={56} />
          </View>
        </Sortable.Handle>
        <Pressable
          accessibilityHint="Edits the step"
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => openScreen('planStep', { stepId: step.id })}
          style={styles.details}
        >
          <StepHeading name={name} formatStatus={formatOnTime} />
          <TimelineBar entry={entry} startMs={0} endMs={durationMs} />
          <Text variant="caption" size={12} maxScale={1.5} color="textSecondary">
            {joinDetails(
              formatChangedOptions(food, step, units),
              `${formatCountdown(step.totalMs)} cook`,
              step.restMinutes > 0 && `${step.restMinutes} min rest`,
            )}
          </Text>
        </Pressable>
        <IconButton
          icon={EllipsisVertical}
          label={`Move or remove ${name}`}
          color="textSecondary"
          background="transparent"
          onPress={() => showDialog({ title: name, actions })}
        />
      </View>
      {step.isLocked && (
        <Button
          label={UNLOCK_PACK_MESSAGE}
          accessibilityLabel={`${UNLOCK_PACK_MESSAGE} for ${name}`}
          variant="secondary"
          icon={Lock}
          isCompact
          onPress={() => openScreen('packs', { packId: food.packId })}
          style={styles.unlockButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { borderTopWidth: 1, borderColor: colors.surfaceRaised, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { minHeight: 64, paddingLeft: 6, paddingRight: 8, pointerEvents: 'box-only' },
  details: { flex: 1, gap: 3, paddingVertical: 7 },
  unlockButton: { marginHorizontal: 16, marginBottom: 12 },
});
