import { Image, StyleSheet, View } from 'react-native';
import glowImage from '../../../assets/scene/glow.webp';
import { FoodImage } from '../../catalog/FoodImage';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, sizes } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import { Bell } from '../Bell';

const LABEL = 'Ring the bell to start';

/** On a shorter grate the lower foods would lie under the bell's caption. */
const MIN_HEIGHT_FOR_LOWER_FOODS = 370;

const UPPER_FOODS = [
  { artId: 'steak', position: { top: '5%', left: '3%' }, rotate: '-14deg' },
  { artId: 'corn', position: { top: '7%', right: '3%' }, rotate: '40deg' },
] as const;
const LOWER_FOODS = [
  { artId: 'chicken_kebab', position: { bottom: '5%', left: '3%' }, rotate: '24deg' },
  { artId: 'salmon', position: { bottom: '4%', right: '3%' }, rotate: '-12deg' },
] as const;

/** The bell among some food, on a grate of `size`. */
export function StartBell({ size }: { size: Size }) {
  const bellHeight = Math.min(size.width * 0.45, size.height * 0.38);
  const glowSize = Math.min(size.width, size.height);
  const foods = [...UPPER_FOODS, ...(size.height < MIN_HEIGHT_FOR_LOWER_FOODS ? [] : LOWER_FOODS)];
  return (
    <View style={[layout.fill, layout.centered]}>
      <Image
        aria-hidden
        source={glowImage}
        style={[styles.decoration, { width: glowSize, height: glowSize }]}
      />
      {foods.map(({ artId, position, rotate }) => (
        <FoodImage
          key={artId}
          artId={artId}
          width={bellHeight * 0.85}
          style={[styles.decoration, position, { transform: [{ rotate }] }]}
        />
      ))}
      <Bell label={LABEL} height={bellHeight}>
        <View style={[layout.centered, styles.caption]}>
          <Text variant="label" size={19} maxScale={1.2} color="textOnAccent">
            {LABEL}
          </Text>
        </View>
      </Bell>
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute' },
  caption: {
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: 24,
    borderRadius: radii.medium,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.6)',
  },
});
