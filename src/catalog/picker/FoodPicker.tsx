import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as generateUuid } from 'uuid';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { colors, radii, sizes } from '../../ui/theme';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { useCatalog } from '../Catalog';
import {
  type FoodSelection,
  getDefaultSelection,
  normalizeText,
  validateLabel,
} from '../FoodSelection';
import { FoodList } from './FoodList';
import { FoodOptions } from './FoodOptions';
import { SidePanel } from './SidePanel';

interface Props {
  title: string;
  initialSelection?: FoodSelection;
  /** Further options for the selected food. */
  renderOptions?: (selection: FoodSelection) => ReactNode;
  /** The buttons that confirm the selection. They must be disabled unless `isValid`. */
  renderActions: (selection: FoodSelection, isValid: boolean) => ReactNode;
}

/** A full screen for choosing a food and its options. */
export function FoodPicker({ title, initialSelection, renderOptions, renderActions }: Props) {
  const catalog = useCatalog();
  const { openScreen } = useNavigator();
  const isTwoColumn = useIsTwoColumn();
  const bottomInset = useSafeAreaInsets().bottom;
  const [selection, setSelection] = useState(initialSelection);
  const [isSearching, setIsSearching] = useState(false);
  const requestClose = useDiscardConfirmation(
    (selection?.label ?? '') !== (initialSelection?.label ?? ''),
  );
  // A selected food that is locked, or still being created, appears here once it becomes usable.
  const food = useStore(catalog.usableFoods).find(({ id }) => id === selection?.foodId);

  const selectFood = useCallback((newSelection: FoodSelection) => {
    Keyboard.dismiss();
    setIsSearching(false);
    setSelection((previous) => ({ ...newSelection, label: previous?.label ?? '' }));
  }, []);

  const handleSelect = useCallback(
    (newSelection: FoodSelection) => {
      selectFood(newSelection);
      const newFood = catalog.getFood(newSelection.foodId);
      if (!catalog.isUnlocked(newFood)) openScreen('packs', { packId: newFood.packId });
    },
    [catalog, openScreen, selectFood],
  );

  const handleCreate = useCallback(
    (initialName: string) => {
      const foodId = generateUuid();
      selectFood(getDefaultSelection({ id: foodId, defaultDoneness: 'done' }));
      openScreen('foodEditor', { foodId, initialName });
    },
    [openScreen, selectFood],
  );

  const handleSearchFocus = useCallback(() => setIsSearching(true), []);

  const options = food && selection && (
    <>
      <FoodOptions
        food={food}
        selection={selection}
        onChange={(changes) => setSelection({ ...selection, ...changes })}
      >
        {renderOptions?.(selection)}
      </FoodOptions>
      <View style={layout.actionRow}>
        {renderActions(
          { ...selection, label: normalizeText(selection.label) },
          validateLabel(selection.label) === undefined,
        )}
      </View>
    </>
  );

  return (
    <Screen isFullWidth={isTwoColumn}>
      <View style={[layout.fill, isTwoColumn && styles.columns]}>
        <View style={[layout.fill, styles.list]}>
          <ScreenHeader title={title}>
            <IconButton icon={X} label="Close" onPress={requestClose} />
          </ScreenHeader>
          <FoodList
            selectedFoodId={food?.id}
            onSelect={handleSelect}
            onCreate={handleCreate}
            onSearchFocus={handleSearchFocus}
          />
        </View>
        {isTwoColumn && <SidePanel food={food}>{options}</SidePanel>}
        {!isTwoColumn && !isSearching && options && (
          <View
            style={[styles.bottomPanel, { marginBottom: -bottomInset, paddingBottom: bottomInset }]}
          >
            {options}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center' },
  list: { minHeight: 60, maxWidth: sizes.readableWidth, overflow: 'hidden' },
  bottomPanel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.surface,
    boxShadow: '0 -8px 24px rgba(0, 0, 0, 0.7)',
  },
});
