import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { SilenceButton } from '../../alarms/SilenceButton';
import { useIsRinging } from '../../alarms/useIsRinging';
import { useStore } from '../../core/Store';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { EventBar } from '../../grill/events/EventBar';
import { useEventQueue } from '../../grill/events/EventQueue';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';

/** Replaces the alarm banner: the due events other than `shownEvent`, and Silence. */
export function OtherAlerts({ shownEvent }: { shownEvent?: QueuedEvent }) {
  const { silenceAlarms } = useAlarms();
  const isRinging = useIsRinging();
  const events = useStore(useEventQueue()).filter(
    ({ id, isDue }) => isDue && id !== shownEvent?.id,
  );
  const [event] = events;

  if (!event) return <SilenceButton variant="secondary" isCompact />;
  return (
    <View style={layout.row}>
      <EventBar testID="other-event" event={event} events={events} style={layout.fill} />
      {isRinging && <IconButton icon={BellOff} label="Silence" onPress={silenceAlarms} />}
    </View>
  );
}
