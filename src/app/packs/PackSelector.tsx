import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FoodImage } from '../../catalog/FoodImage';
import type { PackStatus, PackWithStatus } from '../../packs/PackStatuses';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii } from '../../ui/theme';

const STATUS_APPEARANCES: Record<
  PackStatus,
  { label: string; Icon: LucideIcon; color: ColorName }
> = {
  owned: { label: 'Owned', Icon: Check, color: 'ready' },
  pending: { label: 'Waiting', Icon: Hourglass, color: 'flipDue' },
  locked: { label: 'Locked', Icon: Lock, color: 'textSecondary' },
};

interface Props {
  packs: PackWithStatus[];
  selectedPackId: string;
  onSelect: (packId: string) => void;
}

export function PackSelector({ packs, selectedPackId, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label="Food pack">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {packs.map(({ id, name, artId, status }) => {
          const { label, Icon, color } = STATUS_APPEARANCES[status];
          return (
            <Pressable
              key={id}
              role="radio"
              aria-label={`${name}, ${label}`}
              aria-checked={id === selectedPackId}
              onPress={() => onSelect(id)}
              style={[layout.centered, styles.option, id === selectedPackId && styles.selected]}
            >
              <FoodImage artId={artId} width={52} />
              <Text variant="smallLabel" size={13} maxScale={1.3}>
                {name}
              </Text>
              <View style={[layout.row, styles.status]}>
                <Icon size={12} color={colors[color]} />
                <Text variant="caption" size={13} maxScale={1.3} color={color}>
                  {label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 1, gap: 8 },
  option: {
    flexGrow: 1,
    minWidth: 108,
    padding: 4,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  status: { gap: 4 },
});
