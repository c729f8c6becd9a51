import { useCatalog } from '../../catalog/Catalog';
import { getTargetTempC } from '../../catalog/foodSafety';
import { useStore } from '../../core/Store';
import { useTick } from '../../core/useTick';
import { useGrill } from '../../grill/Grill';
import { estimateTempC } from '../../grill/timer/doneness';

/** Returns the food with the highest estimate, in whole °C, or null when the grill is empty. */
export function useHottestItem() {
  const catalog = useCatalog();
  const candidates = useStore(useGrill().items).map((item) => {
    const food = catalog.getFood(item.foodId);
    return { item, foodName: food.name, targetTempC: getTargetTempC(food, item.doneness) };
  });

  function findMaximum(nowMs: number) {
    const tempsC = candidates.map(({ item, targetTempC }) =>
      estimateTempC(item, targetTempC, nowMs),
    );
    const tempC = Math.max(...tempsC);
    return { index: tempsC.indexOf(tempC), tempC };
  }

  const hottestItem = candidates[useTick((nowMs) => findMaximum(nowMs).index)];
  const tempC = useTick((nowMs) => Math.round(findMaximum(nowMs).tempC));
  return hottestItem
    ? { foodName: hottestItem.foodName, targetTempC: hottestItem.targetTempC, tempC }
    : null;
}
