import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { useNavigator } from '../../core/ScreenContext';
import { useTick } from '../../core/useTick';
import { useGrill } from '../../grill/Grill';
import type { GrillItem } from '../../grill/GrillItem';
import { useItem } from '../../grill/item/useItem';
import { getProgress } from '../../grill/timer/doneness';
import { isRunning } from '../../grill/timer/ItemTimer';
import type { DialogContent } from '../../ui/Dialog';
import { useShowDialog } from '../../ui/DialogHost';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TickingString } from '../../ui/TickingString';
import { usePlans } from '../Plans';
import { useFormatTime } from '../schedule/useFormatTime';
import { isPending, type PlanRun, type RunStep } from './PlanRun';

function StepProgressBar({ step }: { step: RunStep }) {
  const item = useItem(step.itemId);
  const percent = useTick((nowMs) => (item ? Math.round(100 * getProgress(item, nowMs)) : 0));
  return <ProgressBar fraction={step.endedAtMs === null ? percent / 100 : 1} style={layout.fill} />;
}

/** The run's name, progress, projected dinner time and menu. `item` is the one in focus. */
export function RunHeader({ run, item }: { run: PlanRun; item: GrillItem | undefined }) {
  const { runner, endRun } = usePlans();
  const { items } = useGrill();
  const catalog = useCatalog();
  const { closeScreen } = useNavigator();
  const showDialog = useShowDialog();
  const formatTime = useFormatTime();
  const progress = `${run.steps.filter((step) => !isPending(step)).length} of ${run.steps.length}`;

  const formatSubtitle = (nowMs: number) =>
    joinDetails(
      run.mode === 'sequential' ? `Step ${progress}` : `${progress} started`,
      `dinner at ${formatTime(runner.getSchedule(run, nowMs).dinnerAtMs)}`,
    );

  function confirmAbandon(): void {
    showDialog({
      title: `Abandon ${run.name}?`,
      message: 'The remaining steps won’t start. Food on the grill keeps its timer.',
      actions: [{ label: 'Abandon', variant: 'danger', onPress: endRun }],
      cancelLabel: 'Keep cooking',
    });
  }

  function openMenu(): void {
    const actions: DialogContent['actions'] = [
      { label: 'Abandon plan', icon: X, variant: 'destructive', onPress: confirmAbandon },
    ];
    if (item && isRunning(item) && item.state !== 'overdone') {
      actions.unshift({
        label: `Pause ${catalog.getName(item)}`,
        icon: Pause,
        variant: 'secondary',
        onPress: () => items.pauseItem(item.id),
      });
    }
    showDialog({ title: run.name, actions });
  }

  return (
    <>
      <ScreenHeader
        title={run.name}
        subtitle={<TickingString format={formatSubtitle} />}
        onBack={closeScreen}
      >
        <IconButton icon={Ellipsis} label="More" onPress={openMenu} />
      </ScreenHeader>
      <View style={styles.progress}>
        {run.steps.map((step) => (
          <StepProgressBar key={step.id} step={step} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 4, paddingHorizontal: 16, paddingBottom: 12 },
});
