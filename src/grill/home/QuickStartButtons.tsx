import { memo } from 'react';
import { RecentFoodButtons } from '../../catalog/RecentFoodButtons';
import { useGrill } from '../Grill';

/** One button per recent food, which places and starts it. */
export const QuickStartButtons = memo(function QuickStartButtons({
  appearance,
}: {
  appearance: 'tile' | 'chip';
}) {
  const { addFood } = useGrill();
  return (
    <RecentFoodButtons
      labelPrefix="Start"
      appearance={appearance}
      onPress={(selection) => addFood(selection, true)}
    />
  );
});
