import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import type { PlanStep } from '../Plan';

const THUMBNAIL_WIDTH = 62;
/** The horizontal padding of the list and the card together. */
const HORIZONTAL_INSET = 68;

/** As many of the steps' foods as fit in one row, then a count of the others. */
export function Thumbnails({ steps }: { steps: PlanStep[] }) {
  const catalog = useCatalog();
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  const columnWidth = useIsTwoColumn()
    ? (width - left - right) / 2
    : Math.min(width, sizes.readableWidth);
  const capacity = Math.floor((columnWidth - HORIZONTAL_INSET) / THUMBNAIL_WIDTH);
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
