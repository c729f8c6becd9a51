import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { ListCell } from '../../ui/ListCell';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useCatalog } from '../Catalog';
import type { Food } from '../Food';
import { FoodImage } from '../FoodImage';
import { type FoodSelection, getDefaultSelection, normalizeText } from '../FoodSelection';
import { RecentFoodButtons } from '../RecentFoodButtons';
import { searchFoods } from '../searchFoods';
import { FoodRow } from './FoodRow';
import { buildPickerRows, type PickerRow } from './pickerRows';

interface Props {
  selectedFoodId: string | undefined;
  onSelect: (selection: FoodSelection) => void;
  onCreate: (name: string) => void;
  onSearchFocus: () => void;
}

export const FoodList = memo(function FoodList({
  selectedFoodId,
  onSelect,
  onCreate,
  onSearchFocus,
}: Props) {
  const catalog = useCatalog();
  const foods = useStore(catalog.listedFoods);
  const usableFoods = useStore(catalog.usableFoods);
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const [typedQuery, setTypedQuery] = useState('');
  const query = normalizeText(typedQuery);
  const rows = useMemo(() => buildPickerRows(searchFoods(foods, query)), [foods, query]);
  // The search field paints first; measuring the rows takes the list several layout passes.
  const hasPainted = useDeferredValue(true, false);
  const selectFood = useCallback((food: Food) => onSelect(getDefaultSelection(food)), [onSelect]);

  function changeQuery(text: string): void {
    setTypedQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderRow({ item: row }: { item: PickerRow }) {
    if (row.type === 'heading')
      return <SectionLabel style={styles.heading}>{row.title}</SectionLabel>;
    return (
      <FoodRow
        food={row.food}
        isSelected={row.food.id === selectedFoodId}
        isLocked={!usableFoods.includes(row.food)}
        onSelect={selectFood}
      />
    );
  }

  const recentSection = (
    <>
      <SectionLabel style={styles.heading}>Recent</SectionLabel>
      <View style={styles.recents}>
        <RecentFoodButtons labelPrefix="Recent:" appearance="tile" onPress={onSelect} />
      </View>
    </>
  );
  const noResults = (
    <View style={styles.noResults}>
      <FoodImage artId="chicken_kebab" appearance="raw" width={120} />
      <Text variant="heading" isCentered numberOfLines={2}>
        No foods match “{query}”
      </Text>
      <Button label="Create this food" icon={Plus} onPress={() => onCreate(query)} />
    </View>
  );
  const createButton = !hasPainted ? null : (
    <Button
      label="Create your own food"
      variant="plain"
      icon={Plus}
      onPress={() => onCreate(query)}
    />
  );

  return (
    <View style={layout.fill}>
      <View style={styles.inset}>
        <TextField
          testID="food-search"
          label="Search foods"
          placeholder="Search foods"
          icon={Search}
          autoCorrect={false}
          returnKeyType="search"
          value={typedQuery}
          onChangeText={changeQuery}
          onFocus={onSearchFocus}
          accessory={
            typedQuery !== '' && (
              <IconButton
                icon={X}
                label="Clear search"
                color="textSecondary"
                background="transparent"
                onPress={() => changeQuery('')}
              />
            )
          }
        />
      </View>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        testID="food-list"
        data={hasPainted ? rows : null}
        drawDistance={100}
        renderItem={renderRow}
        keyExtractor={(row) => (row.type === 'heading' ? row.title : row.food.id)}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListHeaderComponent={query === '' ? recentSection : null}
        ListFooterComponent={rows.length === 0 ? noResults : createButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 16, paddingBottom: 4 },
  heading: { paddingTop: 12, paddingBottom: 8 },
  recents: { flexDirection: 'row', gap: 8 },
  noResults: { alignItems: 'center', gap: 16, paddingVertical: 16 },
});
