import { LabeledRow } from '../ui/LabeledRow';
import { Stepper } from '../ui/Stepper';
import { MAX_REST_MINUTES } from './CustomFood';

export function RestStepper({
  restMinutes,
  onChange,
}: {
  restMinutes: number;
  onChange: (restMinutes: number) => void;
}) {
  return (
    <LabeledRow label="Rest">
      <Stepper
        label="rest"
        value={restMinutes}
        min={0}
        max={MAX_REST_MINUTES}
        formatValue={(minutes) => `${minutes} min`}
        onChange={onChange}
      />
    </LabeledRow>
  );
}
