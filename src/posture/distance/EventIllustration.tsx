import Flame from 'lucide-react-native/icons/flame';
import { FoodImage } from '../../catalog/FoodImage';
import { IllustrationArea } from '../../catalog/IllustrationArea';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { ItemFood } from '../../grill/item/ItemFood';
import { useItem } from '../../grill/item/useItem';
import { colors } from '../../ui/theme';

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
  return (
    <IllustrationArea minWidth={MIN_WIDTH}>
      {(width) => <Illustration event={event} width={width} />}
    </IllustrationArea>
  );
}
