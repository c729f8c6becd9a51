import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core/Store';
import { layout } from '../../ui/layout';
import { useHasSidebar } from '../../ui/sidebar';
import { useIsLargeText } from '../../ui/typography';
import { useDoubleTapGuard } from '../../ui/useDoubleTapGuard';
import { EventBar } from '../events/EventBar';
import { useEventQueue } from '../events/EventQueue';
import { AddFoodButton } from './AddFoodButton';
import { GrillStrip } from './GrillStrip';
import { QuickStartButtons } from './QuickStartButtons';
import { StripWithAddButton } from './StripWithAddButton';

/** Home's controls: the strip, the next-action bar and the + button. */
export function GrillControls() {
  const events = useStore(useEventQueue());
  const [nextEvent] = events;
  const { guardOverlay, startGuard } = useDoubleTapGuard();
  const isLargeText = useIsLargeText();
  const hasSidebar = useHasSidebar();
  const needsFullWidthBar = nextEvent !== undefined && (isLargeText || hasSidebar);
  return (
    <View style={styles.controls}>
      {needsFullWidthBar ? (
        <StripWithAddButton />
      ) : (
        <GrillStrip hasQuickStart={nextEvent !== undefined} />
      )}
      <View style={styles.mainRow}>
        {nextEvent ? (
          <EventBar
            testID="next-action"
            event={nextEvent}
            events={events}
            onConfirmed={startGuard}
            style={layout.fill}
          />
        ) : (
          <View style={[layout.fill, styles.mainRow]}>
            <QuickStartButtons appearance="tile" />
            {guardOverlay}
          </View>
        )}
        {!needsFullWidthBar && <AddFoodButton />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  mainRow: { flexDirection: 'row', gap: 8 },
});
