import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useNavigator } from '../../core/ScreenContext';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { LabeledRow } from '../../ui/LabeledRow';
import { Stepper } from '../../ui/Stepper';
import { useCatalog } from '../Catalog';
import type { Food } from '../Food';
import { isHighRisk } from '../foodSafety';
import { LabelField } from '../LabelField';
import {
  formatAdjustment,
  getMinTimePercent,
  MAX_TIME_PERCENT,
  TIME_PERCENT_STEP,
} from '../TimeAdjustments';
import { useTimePercent } from './useTimePercent';

interface Props {
  food: Food;
  label: string;
  onLabelChange: (label: string) => void;
}

/** The options that the default path does not need. */
export function MoreOptions({ food, label, onLabelChange }: Props) {
  const { timeAdjustments, customFoods } = useCatalog();
  const { openScreen } = useNavigator();
  const timePercent = useTimePercent(food);
  const setTimePercent = (percent: number) => timeAdjustments.setTimePercent(food, percent);
  return (
    <>
      <LabelField value={label} onChange={onLabelChange} />
      <LabeledRow
        label="Time on your grill"
        description={isHighRisk(food) ? 'Never shorter, for safety' : 'Kept for later cooks'}
      >
        {timePercent !== 100 && (
          <IconButton icon={RotateCcw} label="Reset time" onPress={() => setTimePercent(100)} />
        )}
        <Stepper
          label="time"
          value={timePercent}
          min={getMinTimePercent(food)}
          max={MAX_TIME_PERCENT}
          step={TIME_PERCENT_STEP}
          formatValue={formatAdjustment}
          onChange={setTimePercent}
        />
      </LabeledRow>
      {customFoods.findRow(food.id) && (
        <Button
          label="Edit food"
          variant="secondary"
          icon={Pencil}
          isCompact
          onPress={() => openScreen('foodEditor', { foodId: food.id })}
        />
      )}
    </>
  );
}
