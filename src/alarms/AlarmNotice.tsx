import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useStore } from '../core/Store';
import { useSettings } from '../settings/Settings';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { useAlarms } from './Alarms';

export const PERMISSION_WARNINGS = {
  denied: 'Alarms only sound while the app is open',
  inexact: 'Alarms may be late until you allow exact alarms',
};

/** Warns about a missing permission, or offers once to ring in silent mode. */
export function AlarmNotice() {
  const alarms = useAlarms();
  const settings = useSettings();
  const permission = useStore(alarms.permission);
  const hasRequestedPermission = useStore(settings.hasRequestedPermission);
  const hasAnsweredOffer = useStore(settings.hasAnsweredSilentModeOffer);

  if (!hasRequestedPermission || permission === 'undetermined') return null;
  if (permission !== 'granted') {
    return (
      <Notice icon={BellOff} message={PERMISSION_WARNINGS[permission]}>
        <Button
          label="Allow"
          accessibilityLabel="Allow in system settings"
          variant="plain"
          isCompact
          onPress={alarms.changePermission}
        />
      </Notice>
    );
  }
  if (!alarms.canRingInSilentMode || hasAnsweredOffer) return null;
  return (
    <Notice icon={BellRing} message="Ring in silent mode too?">
      <Button
        label="Turn on"
        variant="plain"
        isCompact
        onPress={() => alarms.setRingInSilentMode(true)}
      />
      <IconButton
        icon={X}
        label="Not now"
        color="textSecondary"
        onPress={() => alarms.setRingInSilentMode(false)}
      />
    </Notice>
  );
}
