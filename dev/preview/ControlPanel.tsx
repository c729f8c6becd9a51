import { MINUTE_MS } from '../../src/core/duration';
import { useStore } from '../../src/core/Store';
import { STORE_BEHAVIORS } from '../FakePackStore';
import { FAKE_POSTURES } from '../FakePostureSensor';
import type { Preview } from './createPreview';
import { DEVICE_NAMES } from './devices';

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

function Notifications({ alarmSystem }: Pick<Preview, 'alarmSystem'>) {
  const delivered = useStore(alarmSystem.delivered);
  const pending = useStore(alarmSystem.pending);
  return (
    <>
      {delivered.map((notification) => (
        <article key={notification.id}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          {alarmSystem.findTemplate(notification)?.actions.map(({ type, title }) => (
            <button key={type} onClick={() => alarmSystem.selectAction(notification, type)}>
              {title}
            </button>
          ))}
        </article>
      ))}
      <h2>Scheduled alarms: {pending.length}</h2>
      {pending.map(({ id, title, fireAtWallMs }) => (
        <p key={id}>
          {new Date(fireAtWallMs).toLocaleTimeString('en-GB')} {title}
        </p>
      ))}
    </>
  );
}

/** Controls for the fakes, beside the phone frame. */
export function ControlPanel({ preview }: { preview: Preview }) {
  const { clock, appState, deviceName, posture, packStore, alarmSystem } = preview;
  const isLocked = useStore(appState) === 'background';

  return (
    <aside>
      <h2>Preview controls</h2>
      <Select
        label="Clock speed"
        values={['0', '1', '10', '30']}
        initialValue={String(clock.getSpeed())}
        onChange={(speed) => clock.setSpeed(Number(speed))}
      />
      <Select
        label="Device"
        values={DEVICE_NAMES}
        initialValue={deviceName.get() ?? 'phone'}
        onChange={deviceName.set}
      />
      <Select
        label="Posture"
        values={FAKE_POSTURES}
        initialValue={posture.get()}
        onChange={posture.set}
      />
      <Select
        label="Notifications"
        values={['granted', 'denied']}
        initialValue={alarmSystem.permissions.allowsNotifications ? 'granted' : 'denied'}
        onChange={(permission) => preview.setNotificationsAllowed(permission === 'granted')}
      />
      <Select
        label="Store"
        values={STORE_BEHAVIORS}
        initialValue={preview.storeBehavior}
        onChange={packStore.setBehavior}
      />
      <button onClick={() => clock.skipAhead(MINUTE_MS)}>Skip one minute</button>
      <button onClick={() => appState.set(isLocked ? 'active' : 'background')}>
        {isLocked ? 'Unlock the phone' : 'Lock the phone'}
      </button>
      <button onClick={packStore.approvePendingPurchases}>Approve pending purchases</button>
      <Notifications alarmSystem={alarmSystem} />
    </aside>
  );
}
