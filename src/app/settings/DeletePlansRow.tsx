import Trash from 'lucide-react-native/icons/trash';
import { useCore } from '../../core/Core';
import { useStore } from '../../core/Store';
import { usePlans } from '../../plans/Plans';
import { useShowDialog } from '../../ui/DialogHost';
import { formatCount } from '../../ui/formatCount';
import { ButtonRow } from './ButtonRow';

const RUN_WARNING = 'The plan you’re cooking will stop, but food on the grill keeps its timer.';

export function DeletePlansRow() {
  const { toast } = useCore();
  const plans = usePlans();
  const showDialog = useShowDialog();
  const planCount = useStore(plans.planCount);
  const hasRun = useStore(plans.hasRun);
  const planCountText = formatCount(planCount, 'saved plan');

  function deletePlans(): void {
    // Storage shows its own message when the write fails.
    if (plans.deleteAllPlans()) toast.set({ message: 'All plans deleted' });
  }

  function requestDeletion(): void {
    const warning = `This deletes ${planCountText} and can’t be undone.`;
    showDialog({
      title: 'Delete all plans?',
      message: hasRun ? `${warning} ${RUN_WARNING}` : warning,
      actions: [{ label: 'Delete all', variant: 'danger', onPress: deletePlans }],
    });
  }

  return (
    <ButtonRow
      icon={Trash}
      iconColor="danger"
      label="Delete all plans"
      description={planCount === 0 ? 'No saved plans' : planCountText}
      isDisabled={planCount === 0}
      onPress={requestDeletion}
    />
  );
}
