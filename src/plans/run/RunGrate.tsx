import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { Grate } from '../../grill/grate/Grate';
import { useGrill } from '../../grill/Grill';
import { ItemFood } from '../../grill/item/ItemFood';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { FoodGrid } from '../FoodGrid';
import type { PlanRun } from './PlanRun';

function EmptyLabel() {
  return (
    <View style={[layout.fill, layout.centered]}>
      <View style={styles.emptyLabel}>
        <Text variant="smallLabel" maxScale={1.3} color="textSecondary">
          Waiting for the next food
        </Text>
      </View>
    </View>
  );
}

/** The run's food that is cooking. Tapping one opens its Item Sheet. */
export function RunGrate({ run }: { run: PlanRun }) {
  const catalog = useCatalog();
  const { openScreen } = useNavigator();
  const items = useStore(useGrill().items).filter(({ id }) =>
    run.steps.some(({ itemId }) => itemId === id),
  );

  const renderItems = (foodWidth: number) =>
    items.map((item) => (
      <Pressable
        key={item.id}
        aria-label={`Details of ${catalog.getName(item)}`}
        onPress={() => openScreen('item', { itemId: item.id })}
      >
        <ItemFood item={item} width={foodWidth} />
      </Pressable>
    ));

  return (
    <Grate itemCount={items.length} style={styles.grate}>
      {(size) => (
        // Out of the layout flow, so that the food's size does not keep the grate from shrinking.
        <View style={StyleSheet.absoluteFill}>
          {items.length === 0 ? (
            <EmptyLabel />
          ) : (
            <FoodGrid size={size} foodCount={items.length}>
              {renderItems}
            </FoodGrid>
          )}
        </View>
      )}
    </Grate>
  );
}

const styles = StyleSheet.create({
  grate: { minHeight: 88 },
  emptyLabel: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
