import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCatalog } from '../../catalog/Catalog';
import { useCore } from '../../core/Core';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { layout } from '../../ui/layout';
import { RadioGroup } from '../../ui/RadioGroup';
import { TextField } from '../../ui/TextField';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { MAX_STEP_COUNT, MODE_NAMES, type Plan, planModeSchema } from '../Plan';
import { usePlans } from '../Plans';
import { computeDurationMs } from '../schedule/computeSchedule';
import { useEatAtMs } from '../schedule/useEatAtMs';
import { ServingBoard } from '../ServingBoard';
import { hasErrors, validatePlan } from '../validatePlan';
import type { SaveResult } from './PlanEditor';
import { PlanTimes } from './PlanTimes';
import { SetTimeButton } from './SetTimeButton';
import { StepList } from './StepList';
import { useHasAddedStep } from './useHasAddedStep';

const MIN_BOARD_SCREEN_HEIGHT = 700;
const MODE_OPTIONS = planModeSchema.options.map((value) => ({ value, label: MODE_NAMES[value] }));

export function PlanForm({ draft, onPickTime }: { draft: Plan; onPickTime: () => void }) {
  const { clock, device } = useCore();
  const catalog = useCatalog();
  const { editor, stepResolver } = usePlans();
  const { openScreen, closeScreen } = useNavigator();
  const isTwoColumn = useIsTwoColumn();
  const hasAddedStep = useHasAddedStep(draft);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);
  const steps = useStore(stepResolver)(draft.steps);
  const durationMs = computeDurationMs(draft.mode, steps);
  const eatAtMs = useEatAtMs(draft);
  const hasBoard = useSafeAreaFrame().height >= MIN_BOARD_SCREEN_HEIGHT && steps.length > 0;
  // After the first attempt to save, the messages follow each edit.
  const errors = saveResult === null ? {} : validatePlan(draft, steps, clock.getWallMs());

  function addStep(): void {
    Keyboard.dismiss();
    openScreen('planStep', {});
  }

  function scrollToAddedStep(): void {
    if (hasAddedStep && !hasErrors(errors)) scrollRef.current?.scrollToEnd();
  }

  function saveDraft(): void {
    const result = editor.savePlan(draft);
    Keyboard.dismiss();
    if (result.type === 'saved') return closeScreen();
    setSaveResult(result);
    device.playHaptic('error');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    style: layout.fill,
    contentContainerStyle: styles.content,
  } as const;
  const formFields = (
    <>
      <TextField
        testID="plan-name"
        label="Name"
        placeholder="Name this dinner"
        variant="heading"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => editor.updateDraft({ name })}
      />
      <RadioGroup
        label="Plan mode"
        isFullWidth
        options={MODE_OPTIONS}
        value={draft.mode}
        onChange={(mode) => editor.updateDraft({ mode })}
      />
      {eatAtMs === null ? (
        <SetTimeButton onPress={onPickTime} />
      ) : (
        <PlanTimes
          eatAtMs={eatAtMs}
          durationMs={durationMs}
          onPickTime={onPickTime}
          onClearTime={() => editor.updateDraft({ eatAtWallMs: null })}
        />
      )}
      <FieldError message={errors.eatAt} />
    </>
  );

  return (
    <View style={styles.columns}>
      {isTwoColumn && (
        <ScrollView {...scrollProps}>
          {formFields}
          {hasBoard && (
            <View style={styles.board}>
              <ServingBoard
                artIds={steps.map(({ foodId }) => catalog.getFood(foodId).artId)}
                maxWidth={340}
              />
            </View>
          )}
        </ScrollView>
      )}
      <View style={layout.fill}>
        <Animated.ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToAddedStep}
          {...scrollProps}
        >
          {!isTwoColumn && formFields}
          <StepList
            mode={draft.mode}
            steps={steps}
            startAtMs={eatAtMs === null ? null : eatAtMs - durationMs}
            error={errors.steps}
            scrollRef={scrollRef}
          />
        </Animated.ScrollView>
        <View style={[layout.actionRow, styles.actions]}>
          {saveResult?.type === 'write_failed' && (
            <FieldError message="The plan couldn’t be saved. Free some storage and try again." />
          )}
          <View style={layout.row}>
            <Button
              label="Add step"
              variant="secondary"
              icon={Plus}
              isDisabled={steps.length >= MAX_STEP_COUNT}
              onPress={addStep}
              style={styles.button}
            />
            <Button label="Save" onPress={saveDraft} style={styles.button} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { gap: 12, paddingHorizontal: 16, paddingBottom: 4 },
  board: { height: 380, justifyContent: 'center' },
  actions: { flexDirection: 'column' },
  button: { flexGrow: 1, minWidth: '38%' },
});
