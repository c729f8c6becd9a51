import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import { useStore } from '../../core/Store';
import { layout } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { QueuedEvent } from '../events/CookEvent';
import { EVENT_APPEARANCES, formatEventTime, formatEventTitle } from '../events/eventAppearances';
import { useEventQueue } from '../events/EventQueue';

/** The height of the label and one row. */
const MIN_PANEL_HEIGHT = 80;
const MIN_TABLET_PANEL_HEIGHT = 400;
const TABLET_ROW_SCALE = 1.1;

function EventRow({ event, scale }: { event: QueuedEvent; scale: number }) {
  const color = event.isDue ? EVENT_APPEARANCES[event.kind].color : 'textPrimary';
  const imageWidth = 48 * scale;
  return (
    <View accessible style={[layout.row, { minHeight: 40 * scale }]}>
      <View style={[layout.centered, { width: imageWidth }]}>
        {event.artId === undefined ? (
          <Flame size={imageWidth / 2} color={colors.accent} />
        ) : (
          <FoodImage artId={event.artId} width={imageWidth} />
        )}
      </View>
      <Text variant="label" size={16 * scale} maxScale={1.4} color={color} style={layout.fill}>
        {formatEventTitle(event)}
      </Text>
      <Text variant="heading" size={26 * scale} maxScale={1.2} color={color}>
        <TickingString format={(nowMs) => formatEventTime(event, nowMs)} />
      </Text>
    </View>
  );
}

/** The whole event queue, in the height that the sidebar's other content leaves. */
export function UpcomingEvents() {
  const events = useStore(useEventQueue());
  const [size, handleLayout] = useLayoutSize();
  const height = size?.height ?? 0;
  const scale = height >= MIN_TABLET_PANEL_HEIGHT ? TABLET_ROW_SCALE : 1;
  return (
    <View onLayout={handleLayout} style={layout.fill}>
      {height >= MIN_PANEL_HEIGHT && (
        <ScrollView
          testID="upcoming-events"
          tabIndex={0}
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          <SectionLabel>Coming up</SectionLabel>
          {events.length === 0 && (
            <View style={[layout.centered, styles.emptyState]}>
              <Timer size={32 * scale} color={colors.textSecondary} />
              <Text color="textSecondary" maxScale={1.4} isCentered>
                Every flip and finish will line up here.
              </Text>
            </View>
          )}
          {events.map((event) => (
            <EventRow key={event.id} event={event} scale={scale} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.medium, backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: 12 },
  emptyState: { flexGrow: 1, gap: 8 },
});
