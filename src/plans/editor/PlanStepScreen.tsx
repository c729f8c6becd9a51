import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useCatalog } from '../../catalog/Catalog';
import { type FoodSelection, pickSelection } from '../../catalog/FoodSelection';
import { FoodPicker } from '../../catalog/picker/FoodPicker';
import { RestStepper } from '../../catalog/RestStepper';
import type { RouteParams } from '../../core/Navigator';
import { useNavigator } from '../../core/ScreenContext';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { usePlans } from '../Plans';

export function PlanStepScreen({ stepId }: RouteParams['planStep']) {
  const catalog = useCatalog();
  const { editor } = usePlans();
  const { closeScreen } = useNavigator();
  const [initialStep] = useState(() => editor.draft.get()?.steps.find(({ id }) => id === stepId));
  // The id is fixed, so that a second tap during the closing transition adds no second step.
  const [id] = useState(() => stepId ?? generateUuid());
  const [restMinutesByFoodId, setRestMinutesByFoodId] = useState(
    initialStep ? { [initialStep.foodId]: initialStep.restMinutes } : {},
  );

  function getRestMinutes({ foodId }: FoodSelection): number {
    return restMinutesByFoodId[foodId] ?? Math.ceil(catalog.getFood(foodId).restSeconds / 60);
  }

  function confirmStep(selection: FoodSelection): void {
    editor.putStep({ ...pickSelection(selection), id, restMinutes: getRestMinutes(selection) });
    closeScreen();
  }

  return (
    <FoodPicker
      title={initialStep ? 'Edit step' : 'Add step'}
      initialSelection={initialStep}
      renderOptions={(selection) => (
        <RestStepper
          restMinutes={getRestMinutes(selection)}
          onChange={(restMinutes) =>
            setRestMinutesByFoodId({ ...restMinutesByFoodId, [selection.foodId]: restMinutes })
          }
        />
      )}
      renderActions={(selection, isValid) => (
        <Button
          label={initialStep ? 'Update step' : 'Add to plan'}
          isDisabled={!isValid}
          onPress={() => confirmStep(selection)}
          style={layout.fill}
        />
      )}
    />
  );
}
