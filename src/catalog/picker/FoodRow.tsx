import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../../core/duration';
import { PAID_PACKS } from '../../packs/FoodPack';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { useIsLargeText } from '../../ui/typography';
import { computeCookTime } from '../cookTime';
import type { Food } from '../Food';
import { FoodImage } from '../FoodImage';
import { getDefaultSelection } from '../FoodSelection';
import { formatAdjustment } from '../TimeAdjustments';
import { useTimePercent } from './useTimePercent';

interface Props {
  food: Food;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: (food: Food) => void;
}

export const FoodRow = memo(function FoodRow({ food, isSelected, isLocked, onSelect }: Props) {
  const timePercent = useTimePercent(food);
  const imageWidth = useIsLargeText() ? 48 : 72;
  const { sideMs } = computeCookTime(food, getDefaultSelection(food), timePercent);
  const details = joinDetails(
    `${formatCountdown(sideMs)} per side`,
    timePercent !== 100 && `${formatAdjustment(timePercent)} for your grill`,
    isLocked && PAID_PACKS.find(({ id }) => id === food.packId)?.name,
  );
  return (
    <Pressable
      aria-label={`${food.name}, ${details}${isLocked ? ', locked' : ''}${isSelected ? ', selected' : ''}`}
      onPress={() => onSelect(food)}
      style={[layout.row, styles.row, isSelected && styles.selected]}
    >
      <FoodImage artId={food.artId} width={imageWidth} style={isLocked && styles.lockedImage} />
      <View style={layout.fill}>
        <Text variant="label">{food.name}</Text>
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          {details}
        </Text>
      </View>
      {isLocked && <Lock size={20} color={colors.textSecondary} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 12,
    paddingVertical: 4,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  lockedImage: { opacity: 0.55 },
});
