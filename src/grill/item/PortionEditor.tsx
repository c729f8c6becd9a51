import { ScrollView, StyleSheet, View } from 'react-native';
import {
  type FoodSelection,
  MAX_QUANTITY,
  normalizeText,
  validateLabel,
} from '../../catalog/FoodSelection';
import { LabelField } from '../../catalog/LabelField';
import { Button } from '../../ui/Button';
import { LabeledRow } from '../../ui/LabeledRow';
import { layout } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';

export type Portion = Pick<FoodSelection, 'label' | 'quantity'>;

interface Props {
  portion: Portion;
  onChange: (portion: Portion) => void;
  onSave: (portion: Portion) => void;
  onCancel: () => void;
}

export function PortionEditor({ portion, onChange, onSave, onCancel }: Props) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View style={styles.fields}>
        <LabelField value={portion.label} onChange={(label) => onChange({ ...portion, label })} />
        <LabeledRow label="Quantity">
          <Stepper
            label="quantity"
            value={portion.quantity}
            min={1}
            max={MAX_QUANTITY}
            onChange={(quantity) => onChange({ ...portion, quantity })}
          />
        </LabeledRow>
      </View>
      <View style={layout.actionRow}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={layout.fill} />
        <Button
          label="Save"
          isDisabled={validateLabel(portion.label) !== undefined}
          onPress={() => onSave({ ...portion, label: normalizeText(portion.label) })}
          style={layout.fill}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
});
