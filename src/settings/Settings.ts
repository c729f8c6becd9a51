import { z, type ZodType } from 'zod';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import type { SqlValue } from '../core/Database';
import { buildUpsert } from '../core/buildUpsert';
import { createStore, type Store } from '../core/Store';
import { sqlBooleanSchema } from '../core/TableStore';

export type Settings = ReturnType<typeof createSettings>;

/** One store per setting. Only a changed setting has a row, so the others follow their default. */
export function createSettings({ storage, device }: Core) {
  function createSetting<Value extends SqlValue>(
    id: string,
    schema: ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): Store<Value> {
    const [row] = storage.readRows(z.object({ value: schema }), {
      sql: 'SELECT value FROM settings WHERE id = ?',
      params: [id],
    });
    const store = createStore(row?.value ?? defaultValue);

    function setValue(value: Value): void {
      const previousValue = store.get();
      storage.write(buildUpsert('settings', { id, value }), () => setValue(previousValue));
      store.set(value);
    }

    return { ...store, set: setValue };
  }

  return {
    units: createSetting('units', z.enum(['C', 'F']), device.getPreferredUnits()),
    grillType: createSetting('grillType', z.enum(['gas', 'charcoal']), 'gas'),
    alarmVolume: createSetting('alarmVolume', z.number().min(0).max(1), 1),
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
