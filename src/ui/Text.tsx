import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors } from './theme';
import { type TypographyProps, useFontStyle } from './typography';

interface Props extends TextProps, TypographyProps {
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant,
  size,
  maxScale,
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const fontStyle = useFontStyle({ variant, size, maxScale });
  return (
    <NativeText
      // fontStyle is already scaled.
      allowFontScaling={false}
      style={[
        styles.text,
        isCentered && styles.centered,
        fontStyle,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  centered: { textAlign: 'center' },
});
