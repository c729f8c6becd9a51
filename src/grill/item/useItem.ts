import { useStoreSelector } from '../../core/Store';
import { useGrill } from '../Grill';
import type { GrillItem } from '../GrillItem';

export function useItem(itemId: string | null): GrillItem | undefined {
  return useStoreSelector(useGrill().items, (items) => items.find(({ id }) => id === itemId));
}
