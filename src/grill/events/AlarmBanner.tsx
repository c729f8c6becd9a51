import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { useAlarms } from '../../alarms/Alarms';
import { useStore } from '../../core/Store';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { EventBar } from './EventBar';
import { useEventQueue } from './EventQueue';

/** Shows a ringing alarm over a screen that has no event display of its own. */
export function AlarmBanner() {
  const { ringingAlarms, silenceAlarms } = useAlarms();
  const alarms = useStore(ringingAlarms);
  const events = useStore(useEventQueue());
  const event = events.find(
    ({ id, isDue }) => isDue && alarms.some(({ groupId }) => groupId === id),
  );
  if (!event) return null;
  return (
    <View style={layout.readableColumn}>
      <EventBar
        testID="alarm-banner"
        event={event}
        events={events}
        accessory={
          <IconButton
            icon={BellOff}
            label="Silence"
            color="textOnAccent"
            background="transparent"
            onPress={silenceAlarms}
          />
        }
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 6, marginHorizontal: 8, boxShadow: '0 6px 24px rgba(0, 0, 0, 0.8)' },
});
