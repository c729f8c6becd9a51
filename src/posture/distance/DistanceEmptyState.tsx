import { StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import { QuickStartButtons } from '../../grill/home/QuickStartButtons';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useDistanceLayout } from './useDistanceLayout';

export function DistanceEmptyState() {
  const { isLandscape, scale } = useDistanceLayout();
  const isCentered = !isLandscape;
  return (
    <>
      <View style={[layout.fill, layout.centered, isLandscape && layout.row, { gap: 24 * scale }]}>
        <FoodImage artId="steak" appearance="raw" width={200 * scale} />
        <View style={styles.message}>
          <Text
            role="heading"
            variant="title"
            size={(isLandscape ? 56 : 44) * scale}
            maxScale={1}
            isCentered={isCentered}
          >
            Nothing on the grill
          </Text>
          <Text size={18 * scale} maxScale={1.3} color="textSecondary" isCentered={isCentered}>
            Start a food to see its countdown here.
          </Text>
        </View>
      </View>
      <View style={[layout.actionRow, layout.readableColumn]}>
        <QuickStartButtons appearance="tile" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1, gap: 4 },
});
