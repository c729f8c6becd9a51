import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCatalog } from '../../catalog/Catalog';
import { formatOptions } from '../../catalog/foodNames';
import { clamp } from '../../core/clamp';
import type { RouteParams } from '../../core/Navigator';
import { useAutoClose } from '../../core/ScreenContext';
import { useUnits } from '../../settings/units';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { LowerPaneTopContext } from '../../ui/LowerPaneTopContext';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { useGrill } from '../Grill';
import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { type Portion, PortionEditor } from './PortionEditor';
import { TimerRing } from './TimerRing';
import { useItem } from './useItem';

/** The height that the sheet needs besides the ring. */
const FIXED_HEIGHT = { oneColumn: 460, twoColumn: 204 };
const TWO_COLUMN_WIDTH = 700;

export function ItemSheet({ itemId }: RouteParams['item']) {
  const item = useItem(itemId);
  const catalog = useCatalog();
  const { updatePortion } = useGrill().items;
  const units = useUnits();
  // On a half-folded screen the two-column layout fits below the hinge.
  const lowerPaneTop = useContext(LowerPaneTopContext);
  const isTwoColumn = useIsTwoColumn(lowerPaneTop);
  const { height } = useSafeAreaFrame();
  const [editedPortion, setEditedPortion] = useState<Portion | null>(null);
  const requestClose = useDiscardConfirmation(
    editedPortion !== null && editedPortion.label !== item?.label,
  );

  useAutoClose(item === undefined);
  if (item === undefined) return null;

  const food = catalog.getFood(item.foodId);
  const reservedHeight = isTwoColumn
    ? lowerPaneTop + FIXED_HEIGHT.twoColumn
    : FIXED_HEIGHT.oneColumn;
  const ringDiameter = clamp(height - reservedHeight, 168, 260);

  function savePortion(portion: Portion): void {
    updatePortion(itemId, portion);
    setEditedPortion(null);
  }

  const header = (
    <ScreenHeader
      title={catalog.getName(item)}
      subtitle={joinDetails(formatOptions(food, item, units), `${food.heat} heat`)}
    >
      {editedPortion === null && (
        <IconButton
          icon={Pencil}
          label="Edit label and quantity"
          onPress={() => setEditedPortion({ label: item.label, quantity: item.quantity })}
        />
      )}
      <IconButton icon={X} label="Close" onPress={requestClose} />
    </ScreenHeader>
  );

  return (
    <Sheet
      header={header}
      onClose={requestClose}
      maxWidth={isTwoColumn ? TWO_COLUMN_WIDTH : undefined}
    >
      {editedPortion ? (
        <PortionEditor
          portion={editedPortion}
          onChange={setEditedPortion}
          onSave={savePortion}
          onCancel={() => setEditedPortion(null)}
        />
      ) : (
        <>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isTwoColumn && styles.columns]}
          >
            <TimerRing item={item} diameter={ringDiameter} />
            <View style={[styles.facts, isTwoColumn && styles.factsColumn]}>
              <ItemFacts item={item} food={food} />
            </View>
          </ScrollView>
          <ItemActions item={item} isSingleRow={isTwoColumn} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 16, paddingHorizontal: 16 },
  columns: { flexDirection: 'row' },
  facts: { width: '100%', gap: 12 },
  factsColumn: { flexShrink: 1 },
});
