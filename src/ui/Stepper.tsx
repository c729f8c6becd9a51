import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../core/Core';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, radii } from './theme';

interface Props {
  /** Lower-case name of the value, for the buttons' accessible names: "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A number input that cannot produce a value outside `min` to `max`. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: Props) {
  const { device } = useCore();

  function changeValue(newValue: number): void {
    onChange(newValue);
    device.announceText(formatValue(newValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text variant="label" maxScale={1.4} isCentered style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  value: { minWidth: 20 },
});
