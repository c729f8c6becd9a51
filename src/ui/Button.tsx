import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { type ColorName, colors, radii, sizes } from './theme';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'textOnAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  plain: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'surfaceRaised', foreground: 'danger' },
  flipDue: { background: 'flipDue', foreground: 'textOnAccent' },
  ready: { background: 'ready', foreground: 'textOnAccent' },
  danger: { background: 'danger', foreground: 'textOnAccent' },
  /** For use on a background that has a due colour. */
  inverse: { background: 'textOnAccent', foreground: 'textPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonAppearance {
  variant?: ButtonVariant;
  /** A 44 pt pill instead of a 56 pt button. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends ButtonAppearance {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: Props) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isLoading && <Icon size={isCompact ? 18 : 22} color={colors[foreground]} />}
      <Text
        variant="label"
        size={isCompact ? 16 : 19}
        maxScale={1.4}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeTouchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.medium,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.large },
  label: { flexShrink: 1 },
});
