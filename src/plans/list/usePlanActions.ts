import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCatalog } from '../../catalog/Catalog';
import { useNavigator } from '../../core/ScreenContext';
import { useShowDialog } from '../../ui/DialogHost';
import type { Plan } from '../Plan';
import { usePlans } from '../Plans';
import type { TimedStep } from '../schedule/TimedStep';
import { UNLOCK_PACK_MESSAGE } from '../validatePlan';

/** The actions of a plan's card, with their confirmations. */
export function usePlanActions(plan: Plan, lockedStep: TimedStep | undefined) {
  const plans = usePlans();
  const catalog = useCatalog();
  const { openScreen } = useNavigator();
  const showDialog = useShowDialog();

  const editPlan = () => openScreen('planEditor', { planId: plan.id });
  const duplicatePlan = () => plans.editor.duplicatePlan(plan);

  function getRunningRun() {
    const run = plans.runner.get();
    return run?.state === 'running' ? run : null;
  }

  function startRun(): void {
    if (plans.startRun(plan)) openScreen('planRun', {});
  }

  function offerUnlock({ foodId }: TimedStep): void {
    const { name, packId } = catalog.getFood(foodId);
    showDialog({
      title: UNLOCK_PACK_MESSAGE,
      message: `${name} is in a food pack you don’t own. Unlock it, or take it out of the plan.`,
      actions: [
        { label: 'See the pack', icon: Lock, onPress: () => openScreen('packs', { packId }) },
      ],
    });
  }

  function runPlan(): void {
    const run = getRunningRun();
    if (run?.planId === plan.id) return openScreen('planRun', {});
    if (lockedStep) return offerUnlock(lockedStep);
    if (!run) return startRun();
    showDialog({
      title: `${run.name} is still running`,
      message: `Abandon it to start ${plan.name}? Food on the grill keeps its timer.`,
      actions: [{ label: 'Abandon and start', variant: 'danger', onPress: startRun }],
      cancelLabel: 'Keep cooking',
    });
  }

  function confirmDeletion(): void {
    showDialog({
      title: `Delete ${plan.name}?`,
      message:
        getRunningRun()?.planId === plan.id
          ? 'This plan is running and will be abandoned. Food on the grill keeps its timer.'
          : 'This can’t be undone.',
      actions: [
        { label: 'Delete plan', variant: 'danger', onPress: () => plans.deletePlan(plan.id) },
      ],
      cancelLabel: 'Keep it',
    });
  }

  function openMenu(): void {
    showDialog({
      title: plan.name,
      actions: [
        { label: 'Edit', icon: Pencil, variant: 'secondary', onPress: editPlan },
        { label: 'Duplicate', icon: Copy, variant: 'secondary', onPress: duplicatePlan },
        { label: 'Delete', icon: Trash, variant: 'destructive', onPress: confirmDeletion },
      ],
    });
  }

  return { editPlan, runPlan, openMenu };
}
