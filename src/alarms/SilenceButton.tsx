import BellOff from 'lucide-react-native/icons/bell-off';
import { Button, type ButtonAppearance } from '../ui/Button';
import { useAlarms } from './Alarms';
import { useIsRinging } from './useIsRinging';

/** Renders nothing unless an alarm is ringing. */
export function SilenceButton({
  onSilenced,
  ...appearance
}: ButtonAppearance & { onSilenced?: () => void }) {
  const { silenceAlarms } = useAlarms();
  const isRinging = useIsRinging();
  if (!isRinging) return null;

  function handlePress(): void {
    silenceAlarms();
    onSilenced?.();
  }

  return <Button label="Silence" icon={BellOff} onPress={handlePress} {...appearance} />;
}
