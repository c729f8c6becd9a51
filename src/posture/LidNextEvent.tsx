import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { isActionable } from '../grill/events/CookEvent';
import {
  EVENT_APPEARANCES,
  formatEventTime,
  formatEventTitle,
  joinHints,
  joinSubjects,
} from '../grill/events/eventAppearances';
import type { EventBatch } from '../grill/events/EventBatch';
import { layout } from '../ui/layout';
import { pulse, useShouldAnimate } from '../ui/motion';
import { Text } from '../ui/Text';
import { sizes } from '../ui/theme';
import { useLayoutSize } from '../ui/useLayoutSize';
import { ConfirmButton } from './ConfirmButton';
import { fitTitleSize } from './fitTitleSize';
import { Headline } from './Headline';

const MIN_TITLE_SIZE = 20;
const MAX_TITLE_SIZE = 30;

/** The lid's form of the next-action bar: a countdown, and a button once the event is due. */
export function LidNextEvent({ batch }: { batch: EventBatch }) {
  const [size, handleLayout] = useLayoutSize();
  const shouldAnimate = useShouldAnimate();
  const [event] = batch;
  const title = formatEventTitle({ ...event, subject: joinSubjects(batch) });
  const hints = joinHints(batch);

  return (
    <View testID="next-action" onLayout={handleLayout} style={styles.event}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={layout.contentSized}
        contentContainerStyle={styles.summaryContent}
      >
        <Text
          variant="heading"
          size={fitTitleSize(title, size?.width ?? 0, MIN_TITLE_SIZE, MAX_TITLE_SIZE)}
          maxScale={1.1}
          color={EVENT_APPEARANCES[event.kind].color}
          isCentered
        >
          {title}
        </Text>
        {hints !== '' && (
          <Text variant="smallLabel" maxScale={1.2} isCentered>
            {hints}
          </Text>
        )}
        {size && event.dueAtMs !== null && hints === '' && (
          <Headline
            format={(nowMs) => formatEventTime(event, nowMs)}
            maxWidth={size.width}
            maxHeight={event.isDue ? 36 : 60}
            color="textPrimary"
          />
        )}
      </ScrollView>
      {isActionable(event) && (
        <Animated.View style={event.isDue && shouldAnimate && pulse}>
          <ConfirmButton batch={batch} height={sizes.largeTouchTarget} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexShrink: 1, gap: 4 },
  summaryContent: { alignItems: 'center', gap: 8, paddingBottom: 8, overflow: 'hidden' },
});
