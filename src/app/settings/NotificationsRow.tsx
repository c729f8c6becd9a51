import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { PERMISSION_WARNINGS } from '../../alarms/AlarmNotice';
import { useAlarms } from '../../alarms/Alarms';
import { useStore } from '../../core/Store';
import { Button } from '../../ui/Button';
import { SettingsRow } from './SettingsRow';

const PERMISSION_APPEARANCES = {
  granted: {
    icon: Bell,
    iconColor: 'ready',
    description: 'On. Alarms sound when the app is closed',
  },
  undetermined: { icon: Bell, description: 'Not set up. Needed when the app is closed' },
  inexact: { icon: Bell, iconColor: 'flipDue', description: PERMISSION_WARNINGS.inexact },
  denied: {
    icon: BellOff,
    iconColor: 'flipDue',
    description: `Off. ${PERMISSION_WARNINGS.denied}`,
  },
} as const;

/** The notification permission, and a button that leads to the system's prompt or setting. */
export function NotificationsRow() {
  const alarms = useAlarms();
  const permission = useStore(alarms.permission);
  const isGranted = permission === 'granted';
  const actionLabel = isGranted ? 'Change' : 'Allow';
  return (
    <SettingsRow label="Notifications" {...PERMISSION_APPEARANCES[permission]}>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} notifications`}
        variant={isGranted ? 'secondary' : 'primary'}
        isCompact
        onPress={alarms.changePermission}
      />
    </SettingsRow>
  );
}
