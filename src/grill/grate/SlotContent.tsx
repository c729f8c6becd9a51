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
const FOOD_OVERLAP = 0.2;
const MAX_SHORT_NAME_LENGTH = 24;
const MAX_SHORT_HEADLINE_LENGTH = 6;

function getExposedHeight(foodWidth: number): number {
  return (foodWidth / FOOD_ASPECT_RATIO) * (1 - FOOD_OVERLAP);
}

interface Props {
  grid: SlotGrid;
  renderFood: (width: number) => ReactNode;
  /** Lets the food grow into the free slot above. */
  hasRoomAbove?: boolean;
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
export function SlotContent({
  grid,
  hasRoomAbove = false,
  renderFood,
  name,
  headline,
  detail,
  dueColor,
  footer,
}: Props) {
  const shouldPulse = useShouldAnimate(dueColor !== undefined);
  const scale = Math.min(
    (grid.slotWidth - 4) / LABEL_SIZE.width,
    clamp(grid.slotHeight / (2 * LABEL_SIZE.height), 0.88, 1.5),
  );
  const labelHeight = LABEL_SIZE.height * scale;
  const freeHeight = Math.max(0, grid.slotHeight - labelHeight - 2);
  const fittedWidth = Math.min(
    (freeHeight / (1 - FOOD_OVERLAP)) * FOOD_ASPECT_RATIO,
    grid.slotWidth,
  );
  const foodWidth = hasRoomAbove ? Math.min(fittedWidth * 1.5, grid.slotWidth * 1.1) : fittedWidth;
  const margin = (grid.slotHeight - labelHeight - getExposedHeight(fittedWidth)) / 2;
  const foodTop = margin + getExposedHeight(fittedWidth) - getExposedHeight(foodWidth);
  const isLongName = name.length > MAX_SHORT_NAME_LENGTH;
  const isLongHeadline =
    typeof headline === 'string' && headline.length > MAX_SHORT_HEADLINE_LENGTH;
  const textColor = dueColor ? 'textOnAccent' : 'textPrimary';

  return (
    <View style={styles.content}>
      <View style={{ top: foodTop }}>{renderFood(foodWidth)}</View>
      <Animated.View
        style={[
          styles.label,
          { bottom: margin, width: LABEL_SIZE.width * scale, minHeight: labelHeight },
          dueColor && {
            backgroundColor: colors[dueColor],
            borderColor: colors[dueColor],
            boxShadow: `0 0 16px ${colors[dueColor]}88`,
          },
          shouldPulse && pulse,
        ]}
      >
        <View style={{ paddingHorizontal: 6 * scale }}>
          <Text
            variant="smallLabel"
            size={(isLongName ? 10 : 12) * scale}
            maxScale={1}
            color={textColor}
            numberOfLines={3}
          >
            {name}
          </Text>
          <View style={styles.values}>
            <Text
              variant="heading"
              size={(isLongHeadline ? 15 : 22) * scale}
              maxScale={1}
              color={textColor}
            >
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
