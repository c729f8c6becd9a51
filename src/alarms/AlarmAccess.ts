import type { Core } from '../core/Core';
import { createStore } from '../core/Store';
import type { Settings } from '../settings/Settings';
import type { AlarmPermission, AlarmScheduler } from './AlarmScheduler';

/** The permissions that background alarms depend on. */
export function createAlarmAccess(core: Core, settings: Settings, scheduler: AlarmScheduler) {
  /** `undetermined` until the user has been asked, and until the first check after launch. */
  const permission = createStore<AlarmPermission | 'undetermined'>('undetermined');
  const logFailure = (cause: unknown) => core.logError('Alarm permission call failed', cause);
  let isRequesting = false;

  async function checkPermission(): Promise<void> {
    const result = await scheduler.getPermission();
    const isUndetermined = result === 'denied' && !settings.hasRequestedPermission.get();
    permission.set(isUndetermined ? 'undetermined' : result);
  }

  /** Shows the system prompt, the first time only. */
  function requestPermission(): void {
    if (isRequesting || settings.hasRequestedPermission.get()) return;
    isRequesting = true;
    scheduler
      .requestPermission()
      .catch(logFailure)
      .then(() => {
        settings.hasRequestedPermission.set(true);
        return checkPermission();
      })
      .catch(logFailure);
  }

  async function enableSilentModeOverride(): Promise<void> {
    const isGranted = (await scheduler.requestSilentModeAccess?.()) ?? false;
    settings.shouldRingInSilentMode.set(isGranted);
    if (!isGranted)
      core.toast.set({ message: 'Allow Alarms for Grill Timer in your phone’s Settings' });
  }

  core.appState.subscribe(() => {
    if (core.appState.get() === 'active') checkPermission().catch(logFailure);
  });
  checkPermission().catch(logFailure);

  return {
    permission,
    requestPermission,
    /** Shows the system prompt, or the system setting once the prompt has been answered. */
    changePermission(): void {
      const currentPermission = permission.get();
      if (currentPermission === 'undetermined') requestPermission();
      else scheduler.openPermissionSettings(currentPermission);
    },
    canRingInSilentMode: scheduler.requestSilentModeAccess !== null,
    setRingInSilentMode(isEnabled: boolean): void {
      settings.hasAnsweredSilentModeOffer.set(true);
      if (isEnabled) enableSilentModeOverride().catch(logFailure);
      else settings.shouldRingInSilentMode.set(false);
    },
  };
}
