import { StyleSheet, View } from 'react-native';
import { AddFoodButton } from '../../grill/home/AddFoodButton';
import { QuickStartButtons } from '../../grill/home/QuickStartButtons';

/** The buttons that add food, beside the grate of a wide Foldable View. */
export function SideShelf() {
  return (
    <View style={styles.shelf}>
      <QuickStartButtons appearance="tile" />
      <AddFoodButton />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { width: 96, gap: 8 },
});
