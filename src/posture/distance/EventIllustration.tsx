import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { FOOD_ASPECT_RATIO, FoodImage } from '../../catalog/FoodImage';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { ItemFood } from '../../grill/item/ItemFood';
import { useItem } from '../../grill/item/useItem';
import { layout } from '../../ui/layout';
import { colors } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';

const MIN_WIDTH = 88;

function Illustration({ event, width }: { event: QueuedEvent; width: number }) {
  const item = useItem(event.itemId ?? null);
  // The key prevents a flip animation when another item is selected.
  if (item) return <ItemFood key={item.id} item={item} width={width} />;
  if (event.artId) return <FoodImage artId={event.artId} appearance="raw" width={width} />;
  const color = colors[event.isDue ? 'textOnAccent' : 'accent'];
  return <Flame size={width * 0.65} color={color} fill={color} />;
}

/** The event's food, or a flame, as large as the remaining space allows. */
export function EventIllustration({ event }: { event: QueuedEvent }) {
  const [size, handleLayout] = useLayoutSize();
  const width = size ? Math.min(size.width, size.height * FOOD_ASPECT_RATIO) : 0;
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <View style={[layout.decorativeLayer, layout.centered]}>
        {width >= MIN_WIDTH && <Illustration event={event} width={width} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'none' },
});
