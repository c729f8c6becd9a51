import { StyleSheet, View } from 'react-native';
import { AddFoodButton } from './AddFoodButton';
import { GrillStrip } from './GrillStrip';

/** For layouts in which the + button is not beside the next-action bar. */
export function StripWithAddButton() {
  return (
    <View style={styles.row}>
      <GrillStrip hasQuickStart style={styles.strip} />
      <AddFoodButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  strip: { flexGrow: 1, flexShrink: 1 },
});
