import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { FOOD_ASPECT_RATIO, FoodImage } from '../../catalog/FoodImage';
import { clamp } from '../../core/clamp';
import { useStore } from '../../core/Store';
import { useSettings } from '../../settings/Settings';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import type { Size } from '../../ui/useLayoutSize';
import { useGrill } from '../Grill';
import { PREHEAT_MINUTES } from '../Preheat';

/** The height that the panel's text and button need. */
const PANEL_HEIGHT = 210;

export function EmptyGrate({ size }: { size: Size }) {
  const { preheat } = useGrill();
  const isPreheating = useStore(preheat.isActive);
  const grillType = useStore(useSettings().grillType);
  const imageHeight = clamp(size.height - PANEL_HEIGHT, 0, 132);
  return (
    <View style={[layout.fill, layout.centered]}>
      <FoodImage
        artId="steak"
        appearance="raw"
        width={imageHeight * FOOD_ASPECT_RATIO}
        style={styles.image}
      />
      <View
        style={[styles.panel, { marginTop: -imageHeight / 2, paddingTop: imageHeight / 2 + 8 }]}
      >
        <Text variant="heading" size={28} maxScale={1.1} isCentered style={styles.message}>
          Tap + to put food on the grill
        </Text>
        <Text maxScale={1.2} color="textSecondary" isCentered>
          We’ll call every flip.
        </Text>
        <Button
          label={isPreheating ? 'Stop preheating' : `Preheat · ${PREHEAT_MINUTES[grillType]} min`}
          variant="secondary"
          icon={Flame}
          isCompact
          onPress={isPreheating ? preheat.stopPreheat : preheat.startPreheat}
          style={styles.preheatButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { zIndex: 1 },
  panel: {
    width: 260,
    maxWidth: '94%',
    alignItems: 'center',
    gap: 4,
    padding: 16,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  message: { maxWidth: 196 },
  preheatButton: { marginTop: 8 },
});
