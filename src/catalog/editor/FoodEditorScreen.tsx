import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RouteParams } from '../../core/Navigator';
import { useNavigator } from '../../core/ScreenContext';
import { formatTemperature, useUnits } from '../../settings/units';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/DialogHost';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { LabeledRow } from '../../ui/LabeledRow';
import { layout } from '../../ui/layout';
import { RadioGroup } from '../../ui/RadioGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useCatalog } from '../Catalog';
import { type CustomFood, MAX_FLIPS } from '../CustomFood';
import { categorySchema, safetyClassSchema } from '../Food';
import { CATEGORY_NAMES, SAFETY_CLASS_NAMES } from '../foodNames';
import { MIN_SAFE_TEMP_C } from '../foodSafety';
import { RestStepper } from '../RestStepper';
import { convertToDraft, createFoodDraft, type FoodDraft, parseFoodDraft } from './foodDraft';
import { IllustrationPicker } from './IllustrationPicker';

const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));
const SAFETY_OPTIONS = safetyClassSchema.options.map((value) => ({
  value,
  label: SAFETY_CLASS_NAMES[value],
}));

export function FoodEditorScreen({ foodId, initialName = '' }: RouteParams['foodEditor']) {
  const { customFoods } = useCatalog();
  const { closeScreen } = useNavigator();
  const showDialog = useShowDialog();
  const units = useUnits();
  const scrollRef = useRef<ScrollView>(null);
  const [savedFood] = useState(() => customFoods.findRow(foodId));
  const [initialDraft] = useState(() =>
    savedFood ? convertToDraft(savedFood) : createFoodDraft(foodId, initialName),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const requestClose = useDiscardConfirmation(draft !== initialDraft);

  const result = parseFoodDraft(draft);
  const errors = hasSubmitted ? result.errors : {};
  const minSafeTempC = draft.safetyClass && MIN_SAFE_TEMP_C[draft.safetyClass];
  const updateDraft = (changes: Partial<FoodDraft>) => setDraft({ ...draft, ...changes });

  function saveAndClose(food: CustomFood): void {
    customFoods.putRow(food);
    closeScreen();
  }

  function submitDraft(): void {
    setHasSubmitted(true);
    if (result.food) saveAndClose(result.food);
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  function confirmDeletion(food: CustomFood): void {
    showDialog({
      title: `Delete ${food.name}?`,
      message: 'Plans and timers that use it keep working.',
      actions: [
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => saveAndClose({ ...food, isDeleted: true }),
        },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader title={savedFood ? 'Edit food' : 'New food'} onBack={requestClose}>
        {savedFood && (
          <IconButton
            icon={Trash}
            label="Delete food"
            color="danger"
            onPress={() => confirmDeletion(savedFood)}
          />
        )}
      </ScreenHeader>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <TextField
          label="Name"
          variant="heading"
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => updateDraft({ name })}
        />
        <TextField
          label="Time per side"
          placeholder="4:30"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={draft.sideTime}
          error={errors.sideTime}
          onChangeText={(sideTime) => updateDraft({ sideTime })}
        />
        <Field label="Kind of food" error={errors.safetyClass}>
          <RadioGroup
            label="Kind of food"
            appearance="chips"
            options={SAFETY_OPTIONS}
            value={draft.safetyClass}
            onChange={(safetyClass) => updateDraft({ safetyClass })}
          />
          {minSafeTempC !== null && (
            <Text variant="caption" color="textSecondary">
              Safe at {formatTemperature(minSafeTempC, units)} inside
            </Text>
          )}
        </Field>
        <View style={layout.card}>
          <LabeledRow label="Flips">
            <Stepper
              label="flips"
              value={draft.flipsRequired}
              min={1}
              max={MAX_FLIPS}
              onChange={(flipsRequired) => updateDraft({ flipsRequired })}
            />
          </LabeledRow>
          <RestStepper
            restMinutes={draft.restMinutes}
            onChange={(restMinutes) => updateDraft({ restMinutes })}
          />
        </View>
        <Field label="List it under">
          <RadioGroup
            label="List it under"
            appearance="chips"
            options={CATEGORY_OPTIONS}
            value={draft.category}
            onChange={(category) => updateDraft({ category })}
          />
        </Field>
        <Field label="Picture">
          <IllustrationPicker value={draft.artId} onChange={(artId) => updateDraft({ artId })} />
        </Field>
      </ScrollView>
      <View style={layout.actionRow}>
        <Button label="Save" onPress={submitDraft} style={layout.fill} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20, paddingHorizontal: 16, paddingVertical: 8 },
});
