import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BUNDLED_FOODS } from '../../catalog/bundledFoods';
import { computeCookTime } from '../../catalog/cookTime';
import type { Food } from '../../catalog/Food';
import { FOOD_ASPECT_RATIO, FoodImage } from '../../catalog/FoodImage';
import { getDefaultSelection } from '../../catalog/FoodSelection';
import { formatCountdown } from '../../core/duration';
import { Grate } from '../../grill/grate/Grate';
import { layout } from '../../ui/layout';
import { fadeIn } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';
import type { Size } from '../../ui/useLayoutSize';

const GRID_PADDING = 6;
/** The height that a label adds below its illustration. */
const LABEL_HEIGHT = 32;
const IMAGE_FILL_RATIO = 0.94;
/** A narrower cell has a smaller label, which does not follow the system's font size. */
const WIDE_CELL_WIDTH = 136;

function computeGrid({ width, height }: Size, foodCount: number, columnCount: number) {
  const cellWidth = Math.floor((width - 2 * GRID_PADDING - 1) / columnCount);
  const cellHeight = (height - 2 * GRID_PADDING) / Math.ceil(foodCount / columnCount);
  const imageWidth =
    Math.min(cellWidth, (cellHeight - LABEL_HEIGHT) * FOOD_ASPECT_RATIO) * IMAGE_FILL_RATIO;
  return { cellWidth, imageWidth };
}

type Grid = ReturnType<typeof computeGrid>;

/** Prefers three columns when their labels fit and their illustrations are no smaller. */
function selectGrid(size: Size, foodCount: number, minCellWidth: number): Grid {
  const twoColumns = computeGrid(size, foodCount, 2);
  const threeColumns = computeGrid(size, foodCount, 3);
  if (threeColumns.cellWidth < minCellWidth) return twoColumns;
  return twoColumns.imageWidth > threeColumns.imageWidth ? twoColumns : threeColumns;
}

function PackFood({ food, cellWidth, imageWidth }: Grid & { food: Food }) {
  const { sideMs } = computeCookTime(food, getDefaultSelection(food));
  const font =
    cellWidth < WIDE_CELL_WIDTH ? { size: 12, maxScale: 1 } : { size: 14, maxScale: 1.2 };
  return (
    <Animated.View accessible style={[layout.centered, { width: cellWidth }, fadeIn]}>
      <FoodImage artId={food.artId} width={imageWidth} />
      <View style={styles.label}>
        <Text variant="smallLabel" {...font} isCentered>
          {food.name}
        </Text>
        <Text variant="caption" {...font} size={12} color="textSecondary" isCentered>
          {formatCountdown(sideMs)} per side
        </Text>
      </View>
    </Animated.View>
  );
}

/** The foods of one pack on the fire. */
export function PackGrate({ packId, minHeight }: { packId: string; minHeight?: number }) {
  const foods = BUNDLED_FOODS.filter((food) => food.packId === packId);
  const minCellWidth = useIsLargeText() ? WIDE_CELL_WIDTH : 0;
  return (
    <Grate itemCount={foods.length} style={{ minHeight }}>
      {(size) => (
        <>
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
          <View style={styles.grid}>
            {foods.map((food) => (
              <PackFood
                key={food.id}
                food={food}
                {...selectGrid(size, foods.length, minCellWidth)}
              />
            ))}
          </View>
        </>
      )}
    </Grate>
  );
}

const styles = StyleSheet.create({
  scrim: { borderRadius: radii.large - 4, backgroundColor: colors.backdrop, opacity: 0.6 },
  // Absolute, so that the foods follow the grate's size without contributing to it.
  grid: {
    position: 'absolute',
    inset: GRID_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  label: {
    maxWidth: '98%',
    marginTop: -10,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
});
