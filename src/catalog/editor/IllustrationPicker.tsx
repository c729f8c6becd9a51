import { StyleSheet, View } from 'react-native';
import { FREE_PACK_ID } from '../../packs/FoodPack';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { colors, radii } from '../../ui/theme';
import { BUNDLED_FOODS } from '../bundledFoods';
import { FoodImage } from '../FoodImage';

const FREE_FOODS = BUNDLED_FOODS.filter(({ packId }) => packId === FREE_PACK_ID);

export function IllustrationPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (artId: string) => void;
}) {
  return (
    <View role="radiogroup" aria-label="Picture" style={styles.grid}>
      {FREE_FOODS.map(({ artId, name }) => (
        <Pressable
          key={artId}
          role="radio"
          aria-label={`${name} picture`}
          aria-checked={artId === value}
          onPress={() => onChange(artId)}
          style={[layout.centered, styles.cell, artId === value && styles.selected]}
        >
          <FoodImage artId={artId} width={60} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', height: 64, borderRadius: radii.small, borderColor: colors.accent },
  selected: { borderWidth: 2, backgroundColor: colors.surfaceRaised },
});
