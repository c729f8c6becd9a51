import { ScrollView, StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import { useStore } from '../../core/Store';
import { layout } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import { EVENT_APPEARANCES, formatEventTime, formatEventTitle } from '../events/eventAppearances';
import { useEventQueue } from '../events/EventQueue';

export function UpcomingEvents() {
  const events = useStore(useEventQueue());
  return (
    <ScrollView
      testID="upcoming-events"
      tabIndex={0}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <SectionLabel>Coming up</SectionLabel>
      {events.length === 0 && (
        <Text color="textSecondary">Every flip and finish will line up here.</Text>
      )}
      {events.map((event) => {
        const color = event.isDue ? EVENT_APPEARANCES[event.kind].color : 'textPrimary';
        return (
          <View key={event.id} accessible style={[layout.row, styles.event]}>
            {event.artId !== undefined && <FoodImage artId={event.artId} width={48} />}
            <Text variant="label" size={16} maxScale={1.4} color={color} style={layout.fill}>
              {formatEventTitle(event)}
            </Text>
            <Text variant="heading" maxScale={1.2} color={color}>
              <TickingString format={(nowMs) => formatEventTime(event, nowMs)} />
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.medium, backgroundColor: colors.surface },
  content: { gap: 4, padding: 12 },
  event: { minHeight: 40 },
});
