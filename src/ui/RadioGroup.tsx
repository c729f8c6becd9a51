import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { colors, radii, sizes } from './theme';

interface Props<Value extends string> {
  /** The accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `segments` is one joined row; `chips` are separate and wrap. */
  appearance?: 'segments' | 'chips';
  /** Shares the parent's width among the segments. */
  isFullWidth?: boolean;
  maxScale?: number;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  appearance = 'segments',
  isFullWidth = false,
  maxScale = 1.4,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles[appearance]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              appearance === 'segments' && styles.segment,
              isFullWidth && styles.growing,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              size={15}
              maxScale={maxScale}
              color={isSelected ? 'textOnAccent' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    borderRadius: radii.large,
    backgroundColor: colors.surfaceRaised,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.large,
    borderWidth: 3,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  segment: { flexShrink: 1, paddingHorizontal: 8 },
  growing: { flexGrow: 1 },
  selected: { backgroundColor: colors.textPrimary },
});
