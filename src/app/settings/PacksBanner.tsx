import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Image, StyleSheet, View } from 'react-native';
import glowImage from '../../../assets/scene/glow.webp';
import { BUNDLED_FOODS } from '../../catalog/bundledFoods';
import { FoodImage } from '../../catalog/FoodImage';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { isPackUnlocked, PAID_PACKS } from '../../packs/FoodPack';
import { usePacks } from '../../packs/Packs';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';

/** Opens the food packs. */
export function PacksBanner() {
  const { openScreen } = useNavigator();
  const isLargeText = useIsLargeText();
  const ownedPacks = useStore(usePacks().ownedPacks);
  const lockedFoods = BUNDLED_FOODS.filter(({ packId }) => !isPackUnlocked(packId, ownedPacks));
  const ownershipText = `${ownedPacks.length} of ${PAID_PACKS.length} owned`;

  return (
    <Pressable
      onPress={() => openScreen('packs', {})}
      style={[layout.card, styles.banner, !isLargeText && styles.columns]}
    >
      <View aria-hidden style={styles.illustration}>
        <Image source={glowImage} fadeDuration={0} style={styles.glow} />
        <FoodImage artId="halloumi" width={84} style={styles.topFood} />
        <FoodImage artId="t_bone" width={104} style={styles.leftFood} />
        <FoodImage artId="lobster_tail" width={104} style={styles.rightFood} />
      </View>
      <View style={[styles.text, !isLargeText && layout.fill]}>
        <Text variant="heading" size={30}>
          Food packs
        </Text>
        <Text variant="caption" color="textSecondary">
          {lockedFoods.length === 0
            ? 'Every food is unlocked'
            : `${lockedFoods.length} more foods to grill`}
        </Text>
        <View style={[layout.row, styles.link]}>
          <Text variant="smallLabel" color="accent">
            {ownershipText}
          </Text>
          <ChevronRight size={16} color={colors.accent} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 4, overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  columns: { flexDirection: 'row-reverse', alignItems: 'center' },
  text: { gap: 2 },
  link: { gap: 2, marginTop: 6 },
  illustration: { width: 148, height: 96 },
  glow: { position: 'absolute', top: -132, left: -90, width: 360, height: 360, opacity: 0.8 },
  topFood: { position: 'absolute', top: -10, right: -2 },
  leftFood: { position: 'absolute', top: 6, left: -6 },
  rightFood: { position: 'absolute', bottom: -12, right: -10 },
});
