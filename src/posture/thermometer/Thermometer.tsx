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
  const hottest = useHottestItem();
  const scale = diameter / DIAL_SIDE;
  const getAngle = (celsius: number) => getDialAngle(convertTemperature(celsius, units), units);
  const description = hottest
    ? `${hottest.foodName}, estimated ${formatTemperature(hottest.tempC, units)}, target ${formatTemperature(hottest.targetTempC, units)}`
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
        targetAngle={hottest && getAngle(hottest.targetTempC)}
      />
      <View style={styles.reading}>
        <Text variant="title" size={32 * scale} maxScale={1} color="textOnAccent" isCentered>
          {hottest ? formatDegrees(hottest.tempC, units) : '– –'}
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
          {hottest?.foodName ?? 'No food on'}
        </Text>
      </View>
      <Needle diameter={diameter} angle={hottest ? getAngle(hottest.tempC) : REST_ANGLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.pill, boxShadow: '0 4px 20px rgba(0, 0, 0, 0.75)' },
  reading: { position: 'absolute', top: '59%', left: '24%', right: '24%' },
});
