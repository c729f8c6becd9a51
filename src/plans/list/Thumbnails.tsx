import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import type { PlanStep } from '../Plan';

const THUMBNAIL_WIDTH = 62;
/** The horizontal padding of the list and the card together. */
const HORIZONTAL_INSET = 68;

/** As many of the steps' foods as fit in one row, then a count of the others. */
export function Thumbnails({ steps }: { steps: PlanStep[] }) {
  const catalog = useCatalog();
  const rowWidth = Math.min(useSafeAreaFrame().width, sizes.readableWidth) - HORIZONTAL_INSET;
  const capacity = Math.floor(rowWidth / THUMBNAIL_WIDTH);
  const shownSteps = steps.length > capacity ? steps.slice(0, capacity - 1) : steps;
  const hiddenCount = steps.length - shownSteps.length;
  return (
    <View aria-hidden style={styles.row}>
      {shownSteps.map(({ foodId }, index) => (
        <FoodImage key={index} artId={catalog.getFood(foodId).artId} width={THUMBNAIL_WIDTH} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="heading" size={22} maxScale={1.2} color="textSecondary" style={styles.count}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: 8 },
  count: { marginLeft: 8 },
});
