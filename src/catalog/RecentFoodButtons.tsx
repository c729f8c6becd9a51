import { StyleSheet } from 'react-native';
import { useStore } from '../core/Store';
import { useUnits } from '../settings/units';
import { layout } from '../ui/layout';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { colors, radii, sizes } from '../ui/theme';
import { useCatalog } from './Catalog';
import { FoodImage } from './FoodImage';
import { formatChangedOptions } from './foodNames';
import type { FoodSelection } from './FoodSelection';

interface Props {
  /** Starts each button's accessible name: "Start Steak". */
  labelPrefix: string;
  /** `tile` buttons share the row's width; `chip` buttons are as wide as their content. */
  appearance: 'tile' | 'chip';
  onPress: (selection: FoodSelection) => void;
}

/** One button per recent food, for a row that the caller provides. */
export function RecentFoodButtons({ labelPrefix, appearance, onPress }: Props) {
  const catalog = useCatalog();
  const units = useUnits();
  return useStore(catalog.recentFoods).map((selection) => {
    const food = catalog.getFood(selection.foodId);
    const name = catalog.getName(selection);
    const options = formatChangedOptions(food, selection, units);
    return (
      <Pressable
        key={food.id}
        aria-label={[`${labelPrefix} ${name}`, options].filter(Boolean).join(', ')}
        onPress={() => onPress(selection)}
        style={[layout.centered, styles.button, styles[appearance]]}
      >
        <FoodImage artId={food.artId} width={appearance === 'tile' ? 52 : 40} />
        <Text variant="smallLabel" size={13} maxScale={1.1} isCentered numberOfLines={2}>
          {name}
          {options !== '' && (
            <Text variant="caption" size={12} maxScale={1.1} color="textSecondary">
              {`\n${options}`}
            </Text>
          )}
        </Text>
      </Pressable>
    );
  });
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.medium, backgroundColor: colors.surface },
  tile: { flex: 1, minHeight: 68, padding: 4 },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 4,
    paddingLeft: 8,
    paddingRight: 12,
  },
});
