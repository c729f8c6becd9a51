import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { pulse, useShouldAnimate } from '../../ui/motion';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { type ColorName, colors } from '../../ui/theme';
import { computeCardLayout } from './computeCardLayout';
import type { Frame } from './slots';

const MAX_SHORT_NAME_LENGTH = 24;
const MAX_SHORT_HEADLINE_LENGTH = 6;

interface Props extends Omit<ComponentProps<typeof Pressable>, 'children' | 'style'> {
  frame: Frame;
  renderFood: (width: number) => ReactNode;
  /** True when the food may extend above `frame`. */
  canFoodOverflow: boolean;
  name: string;
  /** The countdown, or a word such as "FLIP". */
  headline: ReactNode;
  detail: ReactNode;
  /** Fills the label and makes it pulse. */
  dueColor?: ColorName;
  /** A progress bar along the label's lower edge. */
  footer?: ReactNode;
}

/** A button on the grate: a food and its label. The text scales with `frame`. */
export function FoodCard({
  frame,
  canFoodOverflow,
  renderFood,
  name,
  headline,
  detail,
  dueColor,
  footer,
  ...pressableProps
}: Props) {
  const shouldPulse = useShouldAnimate(dueColor !== undefined);
  const { textScale, foodWidth, foodTop, labelStyle } = computeCardLayout(frame, canFoodOverflow);
  const isLongName = name.length > MAX_SHORT_NAME_LENGTH;
  const isLongHeadline =
    typeof headline === 'string' && headline.length > MAX_SHORT_HEADLINE_LENGTH;
  const textColor = dueColor ? 'textOnAccent' : 'textPrimary';

  return (
    <Pressable style={[styles.card, frame]} {...pressableProps}>
      <View style={{ top: foodTop }}>{renderFood(foodWidth)}</View>
      <Animated.View
        style={[
          styles.label,
          labelStyle,
          dueColor && {
            backgroundColor: colors[dueColor],
            borderColor: colors[dueColor],
            boxShadow: `0 0 16px ${colors[dueColor]}88`,
          },
          shouldPulse && pulse,
        ]}
      >
        <Text
          variant="smallLabel"
          size={(isLongName ? 10 : 12) * textScale}
          maxScale={1}
          color={textColor}
          numberOfLines={3}
        >
          {name}
        </Text>
        <View style={styles.values}>
          <Text
            variant="heading"
            size={(isLongHeadline ? 15 : 22) * textScale}
            maxScale={1}
            color={textColor}
          >
            {headline}
          </Text>
          <Text
            variant="smallLabel"
            size={11 * textScale}
            maxScale={1}
            color={dueColor ? textColor : 'textSecondary'}
          >
            {detail}
          </Text>
        </View>
        {footer}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', alignItems: 'center' },
  label: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  values: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginVertical: -2,
  },
});
