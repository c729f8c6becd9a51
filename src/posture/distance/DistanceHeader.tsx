import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../core/ScreenContext';
import { isActionable } from '../../grill/events/CookEvent';
import {
  EVENT_APPEARANCES,
  formatEventTitle,
  joinSubjects,
} from '../../grill/events/eventAppearances';
import type { EventBatch } from '../../grill/events/EventBatch';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { fitTitleSize } from '../fitTitleSize';
import { AlarmButtons } from './AlarmButtons';
import { useDistanceLayout } from './useDistanceLayout';

const HEADER_HEIGHT = 66;
const MAX_TITLE_SIZE = 54;

function Title({ batch, width }: { batch: EventBatch; width: number }) {
  const { isLandscape, scale } = useDistanceLayout();
  const [event] = batch;
  const { keyword, color } = EVENT_APPEARANCES[event.kind];
  const isAboutFood = event.artId !== undefined;
  // The keyword of an actionable event is the headline.
  const prefix = isAboutFood && !isActionable(event) ? `${keyword} ` : '';
  const title = isAboutFood ? joinSubjects(batch) : formatEventTitle(event);
  const maxSize = MAX_TITLE_SIZE * scale;
  const minSize = maxSize * (isLandscape ? 0.5 : 0.7);
  const size = fitTitleSize(prefix + title, width, minSize, maxSize);
  const typography = { variant: 'title', size, maxScale: 1 } as const;
  return (
    <Text
      role="heading"
      {...typography}
      color={event.isDue ? 'textOnAccent' : 'textPrimary'}
      numberOfLines={isLandscape ? 2 : 3}
    >
      <Text {...typography} color={color}>
        {prefix}
      </Text>
      {title}
    </Text>
  );
}

export function DistanceHeader({ batch }: { batch: EventBatch | undefined }) {
  const { closeScreen } = useNavigator();
  const { isLandscape, scale } = useDistanceLayout();
  const [titleSize, handleTitleLayout] = useLayoutSize();
  return (
    <View style={[layout.row, styles.header]}>
      <View
        onLayout={handleTitleLayout}
        style={[styles.title, { minHeight: HEADER_HEIGHT * scale }]}
      >
        {batch && <Title batch={batch} width={titleSize?.width ?? Infinity} />}
      </View>
      {isLandscape && <AlarmButtons batch={batch} />}
      <IconButton
        icon={X}
        label="Close"
        background={batch?.[0].isDue ? 'textOnAccent' : 'surfaceRaised'}
        onPress={closeScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  title: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
