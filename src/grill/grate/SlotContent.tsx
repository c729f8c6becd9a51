import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { FOOD_ASPECT_RATIO } from '../../catalog/FoodImage';
import { clamp } from '../../core/clamp';
import { pulse, useShouldAnimate } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { type ColorName, colors } from '../../ui/theme';
import type { SlotGrid } from './slots';

/** The label's size at text scale 1. */
const LABEL_SIZE = { width: 106, height: 48 };
/** The share of the food's height that lies under the label. */
const FOOD_OVERLAP = 0.16;

interface Props {
  grid: SlotGrid;
  renderFood: (width: number) => ReactNode;
  name: string;
  /** The countdown, or a word such as "FLIP". */
  headline: ReactNode;
  detail: ReactNode;
  /** Fills the label and makes it pulse. */
  dueColor?: ColorName;
  /** A progress bar along the label's lower edge. */
  footer?: ReactNode;
}

/** The food and its label in one slot of the grate. The text scales with the slot. */
export function SlotContent({ grid, renderFood, name, headline, detail, dueColor, footer }: Props) {
  const shouldAnimate = useShouldAnimate();
  const scale = Math.min((grid.slotWidth - 4) / LABEL_SIZE.width, clamp(grid.scale * 0.9, 1, 1.5));
  const labelHeight = LABEL_SIZE.height * scale;
  const maxFoodHeight = (grid.slotHeight - labelHeight - 2) / (1 - FOOD_OVERLAP);
  const foodWidth = clamp(maxFoodHeight * FOOD_ASPECT_RATIO, 0, grid.slotWidth);
  const contentHeight = (foodWidth / FOOD_ASPECT_RATIO) * (1 - FOOD_OVERLAP) + labelHeight;
  const margin = (grid.slotHeight - contentHeight) / 2;
  const textColor = dueColor ? 'textOnAccent' : 'textPrimary';

  return (
    <View style={[styles.content, { paddingTop: margin }]}>
      {renderFood(foodWidth)}
      <Animated.View
        style={[
          styles.label,
          { bottom: margin, width: LABEL_SIZE.width * scale, minHeight: labelHeight },
          dueColor && {
            backgroundColor: colors[dueColor],
            borderColor: colors[dueColor],
            boxShadow: `0 0 16px ${colors[dueColor]}88`,
          },
          dueColor && shouldAnimate && pulse,
        ]}
      >
        <View style={{ paddingHorizontal: 6 * scale }}>
          <Text
            variant="smallLabel"
            size={12 * scale}
            maxScale={1}
            color={textColor}
            numberOfLines={2}
          >
            {name}
          </Text>
          <View style={styles.values}>
            <Text variant="heading" size={22 * scale} maxScale={1} color={textColor}>
              {headline}
            </Text>
            <Text
              variant="smallLabel"
              size={11 * scale}
              maxScale={1}
              color={dueColor ? textColor : 'textSecondary'}
            >
              {detail}
            </Text>
          </View>
        </View>
        <View style={[styles.footer, { marginHorizontal: 6 * scale }]}>{footer}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center' },
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingTop: 2,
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
  footer: { paddingBottom: 3 },
});
