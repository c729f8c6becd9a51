import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field } from './Field';
import { colors, radii, sizes } from './theme';
import { type TypographyProps, useFontStyle } from './typography';

interface Props extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  /** Replaces the visible label; `label` remains the accessible name. */
  icon?: LucideIcon;
  error?: string;
  variant?: TypographyProps['variant'];
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon: Icon,
  error,
  variant,
  accessory,
  onFocus,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  // A lineHeight moves the text of an iOS input off centre.
  const { fontFamily, fontSize } = useFontStyle({ variant });
  return (
    <Field label={Icon ? undefined : label} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          disableFullscreenUI
          keyboardAppearance="dark"
          returnKeyType="done"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize }]}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.textPrimary,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
