import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FoodSelection } from '../catalog/FoodSelection';
import { FoodPicker } from '../catalog/picker/FoodPicker';
import { useNavigator } from '../core/ScreenContext';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { useGrill } from './Grill';

export function AddFoodScreen() {
  const { addFood } = useGrill();
  const { closeScreen } = useNavigator();
  // The screen still receives taps during its closing transition.
  const [isPlaced, setIsPlaced] = useState(false);

  function placeFood(selection: FoodSelection, shouldStart: boolean): void {
    if (isPlaced || !addFood(selection, shouldStart)) return;
    setIsPlaced(true);
    closeScreen();
  }

  return (
    <FoodPicker
      title="Add food"
      renderActions={(selection, isValid) => (
        <>
          <Button
            label="Place"
            variant="secondary"
            isDisabled={!isValid}
            onPress={() => placeFood(selection, false)}
            style={styles.placeButton}
          />
          <Button
            label="Place and start"
            icon={Flame}
            isDisabled={!isValid}
            onPress={() => placeFood(selection, true)}
            style={layout.fill}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  placeButton: { minWidth: '32%' },
});
