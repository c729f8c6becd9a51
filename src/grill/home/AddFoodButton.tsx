import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../core/ScreenContext';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { colors, radii, sizes } from '../../ui/theme';
import { useGrill } from '../Grill';

export const AddFoodButton = memo(function AddFoodButton() {
  const { items } = useGrill();
  const { openScreen } = useNavigator();

  function openPicker(): void {
    if (items.requireFreeSlot() !== null) openScreen('addFood', {});
  }

  return (
    <Pressable aria-label="Add food" onPress={openPicker} style={[layout.centered, styles.button]}>
      <Plus size={34} color={colors.textOnAccent} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: sizes.largeTouchTarget,
    borderRadius: radii.medium,
    backgroundColor: colors.accent,
  },
});
