import { Button, type ButtonAppearance } from '../../ui/Button';
import { useGrill } from '../Grill';
import { joinSubjects } from './eventAppearances';
import { listDueItemIds, type EventBatch } from './EventBatch';

interface Props extends ButtonAppearance {
  batch: EventBatch;
  onExtended?: () => void;
}

/** "+1 min" for every due item of `batch`. Renders nothing when it has none. */
export function ExtendButton({ batch, onExtended, ...appearance }: Props) {
  const { extendItem } = useGrill().items;
  const dueItemIds = listDueItemIds(batch);
  if (dueItemIds.length === 0) return null;

  function extendItems(): void {
    dueItemIds.forEach(extendItem);
    onExtended?.();
  }

  return (
    <Button
      label="+1 min"
      accessibilityLabel={`+1 min for ${joinSubjects(batch)}`}
      onPress={extendItems}
      {...appearance}
    />
  );
}
