import * as v from 'valibot';
import { type AlarmSource, buildSingleAlarmGroup } from '../alarms/AlarmSource';
import type { Core } from '../core/Core';
import { MINUTE_MS } from '../core/duration';
import { integerSchema } from '../core/schemas';
import { deriveStore } from '../core/Store';
import { createTableStore } from '../core/TableStore';
import type { Settings } from '../settings/Settings';
import type { CookEventSource } from './events/CookEvent';
import type { GrillItems } from './GrillItems';
import { isRunning } from './timer/ItemTimer';

export const PREHEAT_MINUTES = { gas: 15, charcoal: 30 };

const PREHEAT_ID = 'preheat';

/** The countdown from lighting the grill until it is hot. Starting any food ends it. */
export function createPreheat({ storage, clock }: Core, settings: Settings, items: GrillItems) {
  const countdowns = createTableStore(
    storage,
    'preheat',
    v.object({ id: v.string(), readyAtMs: integerSchema }),
  );
  const getDurationMs = () => PREHEAT_MINUTES[settings.grillType.get()] * MINUTE_MS;
  const stopPreheat = () => countdowns.deleteRow(PREHEAT_ID);

  items.subscribe(() => {
    if (items.get().some(isRunning)) stopPreheat();
  });

  const alarmSource: AlarmSource = deriveStore([countdowns], () =>
    countdowns.get().map(({ id, readyAtMs }) =>
      buildSingleAlarmGroup(id, readyAtMs, {
        title: 'The grill is hot',
        body: 'Time to put the food on.',
        spokenText: 'The grill is hot',
        countdownTitle: 'Preheating the grill',
        soundName: 'alarm_ready',
        isRepeating: true,
      }),
    ),
  );

  const eventSource: CookEventSource = deriveStore([countdowns], () =>
    countdowns.get().map(({ id, readyAtMs }) => ({
      id,
      kind: 'preheat' as const,
      subject: 'Grill',
      dueAtMs: readyAtMs,
      onConfirm: stopPreheat,
    })),
  );

  return {
    isActive: deriveStore([countdowns], () => countdowns.get().length > 0),
    alarmSource,
    eventSource,
    getDurationMs,
    stopPreheat,
    startPreheat(): void {
      countdowns.putRow({ id: PREHEAT_ID, readyAtMs: clock.getNowMs() + getDurationMs() });
    },
  };
}
