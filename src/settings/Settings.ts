import * as v from 'valibot';
import { buildUpsert } from '../core/buildUpsert';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import type { SqlValue } from '../core/Database';
import { sqlBooleanSchema, type Schema } from '../core/schemas';
import { createStore, type Store } from '../core/Store';

export type Settings = ReturnType<typeof createSettings>;

/** One store per setting. Only a changed setting has a row, so the others follow their default. */
export function createSettings({ storage, device }: Core) {
  function createSetting<Value extends SqlValue>(
    id: string,
    schema: Schema<Value>,
    defaultValue: NoInfer<Value>,
  ): Store<Value> {
    const [row] = storage.readRows(v.object({ value: schema }), {
      sql: 'SELECT value FROM settings WHERE id = ?',
      params: [id],
    });
    const store = createStore(row?.value ?? defaultValue);

    function setValue(value: Value): void {
      const previousValue = store.get();
      storage.persistChange(buildUpsert('settings', { id, value }), () => setValue(previousValue));
      store.set(value);
    }

    return { ...store, set: setValue };
  }

  return {
    units: createSetting('units', v.picklist(['C', 'F']), device.getPreferredUnits()),
    grillType: createSetting('grillType', v.picklist(['gas', 'charcoal']), 'gas'),
    alarmVolume: createSetting('alarmVolume', v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 1),
    shouldPlayAmbientSound: createSetting('ambientSound', sqlBooleanSchema, true),
    shouldVibrate: createSetting('vibration', sqlBooleanSchema, true),
    shouldKeepAwake: createSetting('keepAwake', sqlBooleanSchema, true),
    shouldSpeakAlerts: createSetting('spokenAlerts', sqlBooleanSchema, false),
    shouldRingInSilentMode: createSetting('ringInSilentMode', sqlBooleanSchema, false),
    hasRequestedPermission: createSetting('requestedPermission', sqlBooleanSchema, false),
    hasAnsweredSilentModeOffer: createSetting('answeredSilentModeOffer', sqlBooleanSchema, false),
  };
}

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
