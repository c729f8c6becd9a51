import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { formatDegrees, useUnits } from '../../settings/units';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import type { Doneness, Food } from '../Food';
import { DONENESS_NAMES } from '../foodNames';
import { getTargetTempC } from '../foodSafety';

const CRUST_COLOR = '#6B3513';
const COOKED_COLOR = '#A9806A';
/** The centre's colour, and the share of the radius that has it. */
const CENTER_GRADIENTS: Record<Doneness, { color: string; extent: number }> = {
  rare: { color: '#B81E32', extent: 0.7 },
  medium_rare: { color: '#DB4650', extent: 0.55 },
  medium: { color: '#E88585', extent: 0.4 },
  well_done: { color: '#B8937D', extent: 0.3 },
  done: { color: '#B8937D', extent: 0.3 },
};

function CrossSection({ doneness }: { doneness: Doneness }) {
  const gradientId = useId();
  const { color, extent } = CENTER_GRADIENTS[doneness];
  return (
    <Svg aria-hidden width={54} height={24}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={extent} stopColor={color} />
          <Stop offset={1} stopColor={COOKED_COLOR} />
        </RadialGradient>
      </Defs>
      <Rect
        x={1.5}
        y={1.5}
        width={51}
        height={21}
        rx={8}
        fill={`url(#${gradientId})`}
        stroke={CRUST_COLOR}
        strokeWidth={3}
      />
    </Svg>
  );
}

interface Props {
  food: Food;
  value: Doneness;
  onChange: (doneness: Doneness) => void;
}

export function DonenessPicker({ food, value, onChange }: Props) {
  const units = useUnits();
  return (
    <View role="radiogroup" aria-label="Doneness" style={styles.group}>
      {food.donenessTargets.map((doneness) => (
        <Pressable
          key={doneness}
          role="radio"
          aria-checked={doneness === value}
          onPress={() => onChange(doneness)}
          style={[styles.option, doneness === value && styles.selected]}
        >
          <CrossSection doneness={doneness} />
          <Text variant="smallLabel" size={13} maxScale={1.2} isCentered style={styles.name}>
            {DONENESS_NAMES[doneness]}
          </Text>
          <Text variant="caption" size={13} maxScale={1.2} color="textSecondary">
            {formatDegrees(getTargetTempC(food, doneness), units)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  option: {
    minWidth: 66,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent },
  name: { marginTop: 4, marginBottom: 'auto' },
});
