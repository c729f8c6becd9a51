import { useState } from 'react';
import { useCatalog } from '../../catalog/Catalog';
import { useCore } from '../../core/Core';
import { SECOND_MS } from '../../core/duration';
import { useTick } from '../../core/useTick';
import { CookingFood } from '../grate/CookingFood';
import type { GrillItem } from '../GrillItem';
import { getStage } from '../timer/doneness';

/** A real item's illustration at its current stage. */
export function ItemFood({ item, width }: { item: GrillItem; width: number }) {
  const { clock } = useCore();
  const { artId } = useCatalog().getFood(item.foodId);
  const stage = useTick((nowMs) => getStage(item, nowMs));
  const [isNew] = useState(
    () => item.totalElapsedMs === 0 && clock.getNowMs() - item.measuredAtMs < SECOND_MS,
  );
  return <CookingFood artId={artId} width={width} stage={stage} flips={item.flips} isNew={isNew} />;
}
