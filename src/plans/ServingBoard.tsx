import { Image, StyleSheet, View } from 'react-native';
import glowImage from '../../assets/scene/glow.webp';
import { FoodImage } from '../catalog/FoodImage';
import { BOARD_ASPECT_RATIO, BoardImage } from '../ui/BoardImage';
import { layout } from '../ui/layout';
import { useLayoutSize } from '../ui/useLayoutSize';
import { FoodGrid } from './FoodGrid';

const GLOW_SCALE = 2.2;
/** The share of the board inside its groove. */
const INNER_FRACTION = 0.86;

/** Cooked food on a wooden board. It shrinks from `maxWidth` to fit the space that is left. */
export function ServingBoard({ artIds, maxWidth }: { artIds: string[]; maxWidth: number }) {
  const [size, handleLayout] = useLayoutSize();
  const width = size ? Math.min(size.width, size.height * BOARD_ASPECT_RATIO) : 0;
  const scaleBoard = (scale: number) => ({
    width: width * scale,
    height: (width * scale) / BOARD_ASPECT_RATIO,
  });
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[layout.centered, styles.area, { maxHeight: maxWidth / BOARD_ASPECT_RATIO }]}
    >
      <Image
        source={glowImage}
        resizeMode="stretch"
        style={[styles.layer, scaleBoard(GLOW_SCALE)]}
      />
      <View style={[layout.centered, styles.layer, styles.board, scaleBoard(1)]}>
        <BoardImage width={width} />
        <FoodGrid size={scaleBoard(INNER_FRACTION)} foodCount={artIds.length}>
          {(foodWidth) =>
            artIds.map((artId, index) => <FoodImage key={index} artId={artId} width={foodWidth} />)
          }
        </FoodGrid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 96, alignSelf: 'stretch', pointerEvents: 'none' },
  layer: { position: 'absolute' },
  board: { transform: [{ rotate: '-3deg' }] },
});
