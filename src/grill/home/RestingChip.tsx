import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { FoodImage } from '../../catalog/FoodImage';
import { formatCountdown } from '../../core/duration';
import { useTick } from '../../core/useTick';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii, sizes } from '../../ui/theme';
import { TickingString } from '../../ui/TickingString';
import { useGrill } from '../Grill';
import type { Rating, RestingItem } from '../RestingItems';

const RATINGS: { rating: Rating; label: string }[] = [
  { rating: 'underdone', label: 'Underdone' },
  { rating: 'just_right', label: 'Just right' },
  { rating: 'overdone', label: 'Overdone' },
];

/** Counts down an item's rest, then asks how it turned out. */
export function RestingChip({ item }: { item: RestingItem }) {
  const catalog = useCatalog();
  const { rateItem, dismissItem } = useGrill().restingItems;
  const isResting = useTick((nowMs) => nowMs < item.restedAtMs);
  const name = catalog.getName(item);

  if (isResting) {
    return (
      <View accessible testID="resting-item" style={[layout.row, styles.chip, styles.resting]}>
        <FoodImage artId={catalog.getFood(item.foodId).artId} width={44} />
        <View>
          <Text variant="smallLabel" size={13} maxScale={1.2}>
            {name}
          </Text>
          <Text variant="smallLabel" size={12} maxScale={1.2} color="resting">
            resting
          </Text>
        </View>
        <Text variant="heading" maxScale={1.2} color="resting">
          <TickingString format={(nowMs) => formatCountdown(item.restedAtMs - nowMs)} />
        </Text>
      </View>
    );
  }

  return (
    <View testID="served-item" style={[styles.chip, styles.served]}>
      <Text variant="smallLabel" size={13} maxScale={1.2} style={styles.question}>
        Serve {name}. How did it turn out?
      </Text>
      <View style={styles.ratings}>
        {RATINGS.map(({ rating, label }) => (
          <Pressable
            key={rating}
            aria-label={`${label}: ${name}`}
            onPress={() => rateItem(item.id, rating)}
            style={[layout.centered, styles.rating]}
          >
            <Text variant="smallLabel" maxScale={1.2}>
              {label}
            </Text>
          </Pressable>
        ))}
        <IconButton
          icon={X}
          label={`Dismiss ${name}`}
          color="textSecondary"
          background="transparent"
          onPress={() => dismissItem(item.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  resting: { paddingLeft: 8, paddingRight: 12, borderWidth: 1, borderColor: colors.resting },
  served: { gap: 4, padding: 6, paddingRight: 0 },
  question: { paddingHorizontal: 8 },
  ratings: { flexDirection: 'row', gap: 4 },
  rating: {
    flexGrow: 1,
    paddingHorizontal: 8,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
});
