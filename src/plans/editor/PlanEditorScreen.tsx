import { useLayoutEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useCore } from '../../core/Core';
import { HOUR_MS, MINUTE_MS } from '../../core/duration';
import type { RouteParams } from '../../core/Navigator';
import { useStore } from '../../core/Store';
import { layout } from '../../ui/layout';
import { usePlatformViews } from '../../ui/PlatformViews';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { usePlans } from '../Plans';
import { getNextOccurrenceMs, type TimeOfDay } from '../schedule/wallTime';
import { PlanForm } from './PlanForm';

const SUGGESTION_INTERVAL_MS = 30 * MINUTE_MS;

/** The first half hour that is at least an hour away. */
function suggestEatAtWallMs(nowWallMs: number): number {
  return Math.ceil((nowWallMs + HOUR_MS) / SUGGESTION_INTERVAL_MS) * SUGGESTION_INTERVAL_MS;
}

export function PlanEditorScreen({ planId }: RouteParams['planEditor']) {
  const { clock, device } = useCore();
  const { editor } = usePlans();
  const { TimePicker } = usePlatformViews();
  const isTwoColumn = useIsTwoColumn();
  const [initialDraft] = useState(() => editor.createDraft(planId));
  /** The picker's initial time while it is open. */
  const [pickerWallMs, setPickerWallMs] = useState<number | null>(null);
  const draft = useStore(editor.draft) ?? initialDraft;
  const requestClose = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  useLayoutEffect(() => {
    editor.draft.set(initialDraft);
    return () => editor.draft.set(null);
  }, [editor, initialDraft]);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerWallMs(draft.eatAtWallMs ?? suggestEatAtWallMs(clock.getWallMs()));
  }

  function confirmTime(time: TimeOfDay): void {
    setPickerWallMs(null);
    editor.updateDraft({ eatAtWallMs: getNextOccurrenceMs(time, clock.getWallMs()) });
  }

  return (
    <>
      <View aria-hidden={pickerWallMs !== null} collapsable={false} style={layout.fill}>
        <Screen isFullWidth={isTwoColumn}>
          <ScreenHeader
            title={planId === undefined ? 'New plan' : 'Edit plan'}
            onBack={requestClose}
          />
          <PlanForm draft={draft} onPickTime={openPicker} />
        </Screen>
      </View>
      {pickerWallMs !== null && (
        <TimePicker
          initialWallMs={pickerWallMs}
          is24HourClock={device.is24HourClock()}
          onConfirm={confirmTime}
          onCancel={() => setPickerWallMs(null)}
        />
      )}
    </>
  );
}
