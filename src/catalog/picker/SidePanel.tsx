import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radii, colors } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { Food } from '../Food';
import { FOOD_ASPECT_RATIO, FoodImage } from '../FoodImage';

const MIN_IMAGE_WIDTH = 96;
const MAX_IMAGE_WIDTH = 320;

function Illustration({ artId }: { artId: string }) {
  const [size, handleLayout] = useLayoutSize();
  const width = Math.min((size?.height ?? 0) * FOOD_ASPECT_RATIO, MAX_IMAGE_WIDTH);
  return (
    <View onLayout={handleLayout} style={styles.illustration}>
      <View style={[layout.decorativeLayer, layout.centered]}>
        {width >= MIN_IMAGE_WIDTH && <FoodImage artId={artId} width={width} />}
      </View>
    </View>
  );
}

function EmptyState() {
  return (
    <View style={[layout.fill, layout.centered, styles.emptyState]}>
      <FoodImage artId="steak" appearance="raw" width={140} />
      <Text variant="heading" isCentered>
        What’s going on the grill?
      </Text>
      <Text maxScale={1.5} color="textSecondary" isCentered>
        Choose a food to see its times.
      </Text>
    </View>
  );
}

/** The picker's second column. It is always present, so that a selection does not move the list. */
export function SidePanel({ food, children }: { food: Food | undefined; children: ReactNode }) {
  return (
    <View style={styles.panel}>
      {food ? <Illustration artId={food.artId} /> : <EmptyState />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 380,
    marginVertical: 8,
    marginRight: 8,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  // With a height of 0, useLayoutSize would keep the previous size.
  illustration: { flex: 1, minHeight: 1 },
  emptyState: { gap: 4, padding: 16 },
});
