import { StyleSheet, View } from 'react-native';
import {
  convertTemperature,
  formatDegrees,
  formatTemperature,
  useUnits,
} from '../../settings/units';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/theme';
import { DialFace } from './DialFace';
import { DIAL_SIDE, getDialAngle, REST_ANGLE } from './dialScale';
import { Needle } from './Needle';
import { useHottestItem } from './useHottestItem';

/** A dial for the hottest item's estimate, with a green mark at its target. */
export function Thermometer({ diameter }: { diameter: number }) {
  const units = useUnits();
  const hottestItem = useHottestItem();
  const scale = diameter / DIAL_SIDE;
  const getAngle = (celsius: number) => getDialAngle(convertTemperature(celsius, units), units);
  const description = hottestItem
    ? `${hottestItem.foodName}, estimated ${formatTemperature(hottestItem.tempC, units)}, target ${formatTemperature(hottestItem.targetTempC, units)}`
    : 'no food on the grill';

  return (
    <View
      accessible
      role="img"
      aria-label={`Thermometer: ${description}`}
      testID="thermometer"
      style={styles.dial}
    >
      <DialFace
        diameter={diameter}
        units={units}
        targetAngle={hottestItem && getAngle(hottestItem.targetTempC)}
      />
      <View style={styles.reading}>
        <Text variant="title" size={32 * scale} maxScale={1} color="textOnAccent" isCentered>
          {hottestItem ? formatDegrees(hottestItem.tempC, units) : '– –'}
        </Text>
        <Text
          variant="smallLabel"
          size={11 * scale}
          maxScale={1}
          color="steel"
          isCentered
          numberOfLines={1}
          style={{ marginTop: -2 * scale }}
        >
          {hottestItem?.foodName ?? 'No food on'}
        </Text>
      </View>
      <Needle diameter={diameter} angle={hottestItem ? getAngle(hottestItem.tempC) : REST_ANGLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.pill, boxShadow: '0 4px 20px rgba(0, 0, 0, 0.75)' },
  reading: { position: 'absolute', top: '59%', left: '24%', right: '24%' },
});
