import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radii, colors } from '../../ui/theme';
import type { Food } from '../Food';
import { FoodImage } from '../FoodImage';
import { IllustrationArea } from '../IllustrationArea';

const MIN_IMAGE_WIDTH = 96;
const MAX_IMAGE_WIDTH = 320;

function Illustration({ artId }: { artId: string }) {
  return (
    <IllustrationArea minWidth={MIN_IMAGE_WIDTH} maxWidth={MAX_IMAGE_WIDTH}>
      {(width) => <FoodImage artId={artId} width={width} />}
    </IllustrationArea>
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
  emptyState: { gap: 4, padding: 16 },
});
