import { memo, type ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import coalGlow from '../../../assets/lottie/coal_glow.json';
import hotSpots from '../../../assets/lottie/hot_spots.json';
import coalsImage from '../../../assets/scene/coals.webp';
import barImage from '../../../assets/scene/grate_bar.webp';
import vignetteImage from '../../../assets/scene/vignette.webp';
import { layout } from '../../ui/layout';
import { getCoveringSquare, LottieLayer } from '../../ui/LottieLayer';
import { colors, radii } from '../../ui/theme';
import { type Size, useLayoutSize } from '../../ui/useLayoutSize';
import { SLOT_COUNT } from './slots';
import { Smoke } from './Smoke';

const BAR_SPACING = 28;

const Bars = memo(function Bars({ width }: { width: number }) {
  return (
    <>
      <View style={styles.bars}>
        {Array.from({ length: Math.round(width / BAR_SPACING) }, (_, index) => (
          <Image
            key={index}
            source={barImage}
            fadeDuration={0}
            resizeMode="stretch"
            style={styles.bar}
          />
        ))}
      </View>
      <Image
        source={vignetteImage}
        fadeDuration={0}
        resizeMode="stretch"
        style={styles.fullImage}
      />
    </>
  );
});

const Fire = memo(function Fire({ width, height, itemCount }: Size & { itemCount: number }) {
  const intensity = itemCount / SLOT_COUNT;
  const layerStyle = [getCoveringSquare({ width, height }), { opacity: 0.6 + 0.4 * intensity }];
  const speed = 0.8 + 0.6 * intensity;
  return (
    <View aria-hidden style={[layout.decorativeLayer, styles.fire]}>
      <Image source={coalsImage} fadeDuration={0} style={styles.fullImage} />
      <LottieLayer source={coalGlow} isLooping speed={speed} style={layerStyle} />
      <LottieLayer source={hotSpots} isLooping speed={speed} style={layerStyle} />
      <Bars width={width} />
      <Smoke size={{ width, height }} itemCount={itemCount} />
    </View>
  );
});

interface Props {
  /** The number of items that are cooking; the fire and the smoke grow with it. */
  itemCount: number;
  /** Renders what lies on the grate, given the grate's inner size. */
  children: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The fire box with its coals and bars. It fills its parent. */
export function Grate({ itemCount, children, style }: Props) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="grate" style={[styles.rim, style]}>
      <View onLayout={handleLayout} style={layout.fill}>
        {size && <Fire {...size} itemCount={itemCount} />}
        {size && children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {
    flex: 1,
    padding: 2,
    borderRadius: radii.large,
    borderWidth: 2,
    borderColor: colors.steel,
    backgroundColor: colors.background,
  },
  fire: { borderRadius: radii.large - 4, overflow: 'hidden' },
  fullImage: { position: 'absolute', width: '100%', height: '100%' },
  bars: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  bar: { width: 16, height: '100%' },
});
