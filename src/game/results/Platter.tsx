import { StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import { BOARD_ASPECT_RATIO, BoardImage } from '../../ui/BoardImage';
import { layout } from '../../ui/layout';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useRound } from '../Game';
import { countOutcomes } from '../round/scoring';

const MIN_WIDTH = 100;

/** Sizes and offsets from the centre, as fractions of the board's width. */
const PLACEMENTS = [
  { size: 0.44, x: 0.03, y: 0.06, rotate: '-6deg' },
  { size: 0.34, x: -0.26, y: -0.14, rotate: '-24deg' },
  { size: 0.34, x: 0.26, y: -0.15, rotate: '22deg' },
  { size: 0.28, x: -0.3, y: 0.15, rotate: '18deg' },
];

/** A board with food that the round served, or with what it burnt when it served nothing. */
export function Platter() {
  const outcomes = useRound((round) => round.outcomes);
  const [area, handleLayout] = useLayoutSize();
  const width = area ? Math.min(area.width, area.height * BOARD_ASPECT_RATIO) : 0;
  const shownKind = countOutcomes(outcomes, 'served') > 0 ? 'served' : 'burnt';
  const artIds = [
    ...new Set(outcomes.filter(({ kind }) => kind === shownKind).map(({ artId }) => artId)),
  ];

  const foods = PLACEMENTS.map(({ size, x, y, rotate }, index) => {
    const artId = artIds[index];
    if (artId === undefined) return null;
    const transform = [{ translateX: x * width }, { translateY: y * width }, { rotate }];
    return (
      <FoodImage
        key={artId}
        artId={artId}
        width={size * width}
        appearance={shownKind === 'served' ? 'cooked' : 'burnt'}
        style={[styles.layer, { transform, zIndex: PLACEMENTS.length - index }]}
      />
    );
  });

  return (
    <View aria-hidden onLayout={handleLayout} style={[layout.centered, styles.area]}>
      {width >= MIN_WIDTH && (
        <>
          <BoardImage width={width} />
          {foods}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: 320, alignSelf: 'stretch' },
  layer: { position: 'absolute' },
});
