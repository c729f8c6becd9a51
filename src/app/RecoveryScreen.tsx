import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FoodImage } from '../catalog/FoodImage';
import { useNavigator } from '../core/ScreenContext';
import { useStore } from '../core/Store';
import { EventBar } from '../grill/events/EventBar';
import { useEventQueue } from '../grill/events/EventQueue';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Replaces a screen that failed to render. The services are outside React and keep running. */
export function RecoveryScreen({
  isClosable,
  onRetry,
}: {
  isClosable: boolean;
  onRetry: () => void;
}) {
  const { closeScreen } = useNavigator();
  const events = useStore(useEventQueue());
  const [nextEvent] = events;
  const imageWidth = Math.min(200, useSafeAreaFrame().height * 0.3);
  return (
    <Screen>
      <ScrollView contentContainerStyle={[layout.centered, styles.content]}>
        <FoodImage artId="sausages" appearance="burnt" width={imageWidth} />
        <Text role="heading" variant="title" isCentered>
          Something went wrong
        </Text>
        <Text color="textSecondary" isCentered>
          Your timers and alarms are still running.
        </Text>
      </ScrollView>
      {nextEvent && (
        <EventBar testID="next-action" event={nextEvent} events={events} style={styles.eventBar} />
      )}
      <View style={layout.actionRow}>
        {isClosable && (
          <Button label="Close" variant="secondary" onPress={closeScreen} style={layout.fill} />
        )}
        <Button label="Try again" onPress={onRetry} style={layout.fill} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, padding: 16 },
  eventBar: { marginHorizontal: 16 },
});
