import { Button, type ButtonAppearance } from '../../ui/Button';
import { useGrill } from '../Grill';
import { joinSubjects } from './eventAppearances';
import type { EventBatch } from './EventBatch';

/** "+1 min" for every due item of `batch`. Renders nothing when it has none. */
export function ExtendButton({ batch, ...appearance }: ButtonAppearance & { batch: EventBatch }) {
  const { extendItem } = useGrill().items;
  const dueItemIds = batch.filter(({ isDue }) => isDue).flatMap(({ itemId }) => itemId ?? []);
  if (dueItemIds.length === 0) return null;

  return (
    <Button
      label="+1 min"
      accessibilityLabel={`+1 min for ${joinSubjects(batch)}`}
      onPress={() => dueItemIds.forEach(extendItem)}
      {...appearance}
    />
  );
}
