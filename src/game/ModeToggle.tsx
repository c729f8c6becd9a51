import { RadioGroup } from '../ui/RadioGroup';

const MODES = [
  { value: 'real_time', label: 'Real-Time' },
  { value: 'game', label: 'Game' },
] as const;

interface Props {
  mode: (typeof MODES)[number]['value'];
  /** Called when the other mode is selected. */
  onSwitch: () => void;
}

export function ModeToggle({ mode, onSwitch }: Props) {
  return (
    <RadioGroup
      label="Mode"
      options={MODES}
      value={mode}
      maxScale={1}
      onChange={(selectedMode) => selectedMode !== mode && onSwitch()}
    />
  );
}
