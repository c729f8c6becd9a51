import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import glowImage from '../../assets/scene/glow.webp';
import lidImage from '../../assets/scene/lid.webp';
import { SLOT_COUNT } from '../grill/grate/slots';
import { Smoke } from '../grill/grate/Smoke';
import { layout } from '../ui/layout';
import { useShouldAnimate } from '../ui/motion';
import { colors, radii } from '../ui/theme';
import { useLayoutSize } from '../ui/useLayoutSize';

const TOP_RADIUS = 56;
const RIM_WIDTH = 2;
const RIM_GAP = 4;
/** How far the smoke's area extends below the lid, over the hinge and onto the grate. */
const SMOKE_OVERLAP = 160;

const flickerAnimation = {
  animationName: {
    '0%': { opacity: 0.7 },
    '30%': { opacity: 0.95 },
    '55%': { opacity: 0.78 },
    '100%': { opacity: 1 },
  },
  animationDuration: 2600,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

const LidBackground = memo(function LidBackground({ itemCount }: { itemCount: number }) {
  const shouldAnimate = useShouldAnimate();
  const glowOpacity = 0.5 + (0.3 * itemCount) / SLOT_COUNT;
  return (
    <View aria-hidden style={[layout.decorativeLayer, styles.background]}>
      <Image source={lidImage} fadeDuration={0} style={styles.lidImage} />
      <Animated.View style={[layout.decorativeLayer, shouldAnimate && flickerAnimation]}>
        <Image
          source={glowImage}
          fadeDuration={0}
          resizeMode="stretch"
          style={[styles.glow, { opacity: glowOpacity }]}
        />
      </Animated.View>
      <View style={[layout.decorativeLayer, styles.background, styles.recess]} />
    </View>
  );
});

function RisingSmoke({ itemCount }: { itemCount: number }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.smoke]}>
      {size && <Smoke size={size} itemCount={itemCount} />}
    </View>
  );
}

interface Props {
  /** The number of items that are cooking; the firelight and the smoke grow with it. */
  itemCount: number;
  children: ReactNode;
}

/** The inside of the open lid. It fills its parent. */
export function Lid({ itemCount, children }: Props) {
  return (
    <View testID="lid" style={styles.rim}>
      <View style={styles.interior}>
        <LidBackground itemCount={itemCount} />
      </View>
      <RisingSmoke itemCount={itemCount} />
      {children}
    </View>
  );
}

function getCornerRadii(inset: number) {
  return {
    borderRadius: radii.small - inset,
    borderTopLeftRadius: TOP_RADIUS - inset,
    borderTopRightRadius: TOP_RADIUS - inset,
  };
}

const styles = StyleSheet.create({
  rim: { flex: 1, borderWidth: RIM_WIDTH, borderColor: colors.steel, ...getCornerRadii(0) },
  interior: { position: 'absolute', inset: RIM_GAP },
  background: { overflow: 'hidden', ...getCornerRadii(RIM_WIDTH + RIM_GAP) },
  lidImage: { width: '100%', height: '100%' },
  glow: { position: 'absolute', top: '56%', left: '-35%', width: '170%', height: '104%' },
  recess: {
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: 'inset 0 8px 28px rgba(0, 0, 0, 0.7)',
  },
  smoke: { bottom: -SMOKE_OVERLAP, overflow: 'hidden', pointerEvents: 'none' },
});
