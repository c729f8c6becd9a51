import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCountdown } from '../../core/duration';
import { formatThickness, type Units, useUnits } from '../../settings/units';
import { formatCount } from '../../ui/formatCount';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { layout } from '../../ui/layout';
import { RadioGroup } from '../../ui/RadioGroup';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { computeCookTime } from '../cookTime';
import { type Food, thicknessSchema } from '../Food';
import { THICKNESS_NAMES } from '../foodNames';
import { getDonenessWarning } from '../foodSafety';
import { type FoodSelection, MAX_QUANTITY, validateLabel } from '../FoodSelection';
import { formatAdjustment } from '../TimeAdjustments';
import { DonenessPicker } from './DonenessPicker';
import { MoreOptions } from './MoreOptions';
import { useTimePercent } from './useTimePercent';

function getThicknessOptions(food: Food, units: Units) {
  return thicknessSchema.options
    .filter((thickness) => food.secondsPerSide[thickness] !== null)
    .map((value) => {
      const thicknessMm = food.thicknessMm[value];
      const sizeSuffix = thicknessMm === undefined ? '' : ` ${formatThickness(thicknessMm, units)}`;
      return { value, label: THICKNESS_NAMES[value] + sizeSuffix };
    });
}

interface Props {
  food: Food;
  selection: FoodSelection;
  onChange: (changes: Partial<FoodSelection>) => void;
  /** Further options, shown last. */
  children?: ReactNode;
}

export function FoodOptions({ food, selection, onChange, children }: Props) {
  const units = useUnits();
  const timePercent = useTimePercent(food);
  const [isMoreRequested, setIsMoreRequested] = useState(selection.label !== '');
  const isExpanded = isMoreRequested || validateLabel(selection.label) !== undefined;
  const thicknessOptions = getThicknessOptions(food, units);
  const note = getDonenessWarning(food, selection.doneness, units) ?? food.tip;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={layout.contentSized}
      contentContainerStyle={styles.content}
    >
      <View>
        <View style={layout.row}>
          <Text role="heading" variant="heading" maxScale={1.2} style={layout.fill}>
            {food.name}
          </Text>
          <IconButton
            icon={SlidersHorizontal}
            label={isExpanded ? 'Hide label and time' : 'Label and time'}
            color={isExpanded ? 'textOnAccent' : 'textPrimary'}
            background={isExpanded ? 'textPrimary' : 'surfaceRaised'}
            onPress={() => setIsMoreRequested(!isExpanded)}
          />
          <Stepper
            label="quantity"
            value={selection.quantity}
            min={1}
            max={MAX_QUANTITY}
            onChange={(quantity) => onChange({ quantity })}
          />
        </View>
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          {joinDetails(
            `${formatCountdown(computeCookTime(food, selection, timePercent).totalMs)} total`,
            timePercent !== 100 && formatAdjustment(timePercent),
            formatCount(food.flipsRequired, 'flip'),
            `${food.heat} heat`,
          )}
        </Text>
      </View>
      {isExpanded && (
        <MoreOptions
          food={food}
          label={selection.label}
          onLabelChange={(label) => onChange({ label })}
        />
      )}
      {thicknessOptions.length > 1 && (
        <RadioGroup
          label="Thickness"
          isFullWidth
          options={thicknessOptions}
          value={selection.thickness}
          onChange={(thickness) => onChange({ thickness })}
        />
      )}
      {food.donenessTargets.length > 1 && (
        <DonenessPicker
          food={food}
          value={selection.doneness}
          onChange={(doneness) => onChange({ doneness })}
        />
      )}
      {note !== '' && (
        <Text variant="caption" maxScale={1.5} color="textSecondary">
          {note}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingTop: 12 },
});
