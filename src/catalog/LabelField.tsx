import { TextField } from '../ui/TextField';
import { validateLabel } from './FoodSelection';

export function LabelField({
  value,
  onChange,
}: {
  value: string;
  onChange: (label: string) => void;
}) {
  return (
    <TextField
      label="Label"
      placeholder="Who is it for?"
      autoCapitalize="words"
      autoCorrect={false}
      value={value}
      error={validateLabel(value)}
      onChangeText={onChange}
    />
  );
}
