import { StyleSheet, View } from 'react-native';
import { isActionable } from '../../grill/events/CookEvent';
import { EVENT_APPEARANCES, formatEventTime } from '../../grill/events/eventAppearances';
import type { EventBatch } from '../../grill/events/EventBatch';
import { ConfirmButton } from '../ConfirmButton';
import { Headline } from '../Headline';
import { AlarmButtons } from './AlarmButtons';
import { EventIllustration } from './EventIllustration';
import { useDistanceLayout } from './useDistanceLayout';

/** The headline's glyph height, as a fraction of the screen's short side. */
const HEADLINE_FRACTIONS = { landscape: 0.56, portrait: 0.42 };
/** Lets "12:00" keep its height on a landscape screen as square as 6:5. */
const COUNTDOWN_MIN_SCALE_X = 0.6;
const KEYWORD_MIN_SCALE_X = 0.8;
const BUTTON_SIZE = { width: 208, height: 76 };
const GAP = 12;

/** The countdown, or the keyword with its button, beside or above the food. */
export function DistanceBody({ batch }: { batch: EventBatch }) {
  const { isLandscape, shortSide, contentWidth, scale } = useDistanceLayout();
  const [event] = batch;
  const { keyword, color } = EVENT_APPEARANCES[event.kind];
  const hasButton = isActionable(event);
  const gap = GAP * scale;
  const maxHeight = shortSide * HEADLINE_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];

  return (
    <View style={[styles.body, isLandscape && styles.landscapeBody, { gap, paddingVertical: gap }]}>
      {hasButton ? (
        <Headline
          format={() => keyword}
          maxWidth={isLandscape ? contentWidth - BUTTON_SIZE.width * scale - gap : contentWidth}
          maxHeight={maxHeight}
          minScaleX={KEYWORD_MIN_SCALE_X}
          color={event.isDue ? 'textOnAccent' : color}
        />
      ) : (
        <Headline
          format={(nowMs) => formatEventTime(event, nowMs)}
          maxWidth={contentWidth}
          maxHeight={maxHeight}
          minScaleX={COUNTDOWN_MIN_SCALE_X}
          color="textPrimary"
        />
      )}
      <View style={styles.actionColumn}>
        <EventIllustration event={event} />
        {!isLandscape && <AlarmButtons batch={batch} />}
        {hasButton && (
          <ConfirmButton
            batch={batch}
            height={BUTTON_SIZE.height * scale}
            isInverse={event.isDue}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  landscapeBody: { flexDirection: 'row' },
  // With a width of 0, useLayoutSize would keep the illustration's previous size.
  actionColumn: { flex: 1, minWidth: 1, alignSelf: 'stretch', gap: 8, pointerEvents: 'box-none' },
});
