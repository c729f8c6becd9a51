import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../catalog/Catalog';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/DialogHost';
import { layout } from '../../ui/layout';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii } from '../../ui/theme';
import { useGrill } from '../Grill';
import type { GrillItem } from '../GrillItem';

interface ItemAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
}

const MAIN_BUTTON_VARIANTS = {
  placed: 'primary',
  cooking: 'primary',
  paused: 'primary',
  flip_due: 'flipDue',
  ready: 'ready',
  overdone: 'danger',
} as const;

function disableAction(action: ItemAction): ItemAction {
  return { ...action, isDisabled: true };
}

function ActionTile({
  label,
  icon: Icon,
  onPress,
  isDisabled,
  color = 'textPrimary',
}: ItemAction & { color?: ColorName }) {
  return (
    <Pressable disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon size={22} color={colors[color]} />
      <Text variant="smallLabel" size={13} maxScale={1.2} color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

/** An item's buttons. Those that its state does not accept are disabled. */
export function ItemActions({ item, isSingleRow }: { item: GrillItem; isSingleRow: boolean }) {
  const { items } = useGrill();
  const showDialog = useShowDialog();
  const name = useCatalog().getName(item);

  function confirmRemoval(): void {
    showDialog({
      title: `Remove ${name}?`,
      message: 'Its timer and alarms will stop.',
      actions: [{ label: 'Remove', variant: 'danger', onPress: () => items.removeItem(item.id) }],
      cancelLabel: 'Keep it',
    });
  }

  const start = { label: 'Start', icon: Flame, onPress: () => items.startItem(item.id) };
  const flip = { label: 'Flip', icon: RefreshCw, onPress: () => items.flipItem(item.id) };
  const pause = { label: 'Pause', icon: Pause, onPress: () => items.pauseItem(item.id) };
  const resume = { label: 'Resume', icon: Play, onPress: () => items.resumeItem(item.id) };
  const extend = { label: '+1 min', icon: ClockPlus, onPress: () => items.extendItem(item.id) };
  const takeOff = { label: 'Took it off', icon: Check, onPress: () => items.takeOffItem(item.id) };
  // Every state has as many tiles, so that a second tap on "+1 min" cannot hit another action.
  const { mainAction, otherActions } = {
    placed: { mainAction: start, otherActions: [pause, extend, takeOff].map(disableAction) },
    cooking: { mainAction: flip, otherActions: [pause, extend, takeOff] },
    flip_due: { mainAction: flip, otherActions: [pause, extend, takeOff] },
    paused: { mainAction: resume, otherActions: [disableAction(pause), extend, takeOff] },
    ready: { mainAction: takeOff, otherActions: [pause, extend, disableAction(flip)] },
    overdone: {
      mainAction: takeOff,
      otherActions: [disableAction(pause), extend, disableAction(flip)],
    },
  }[item.state];

  return (
    <View style={[layout.actionRow, !isSingleRow && styles.stacked]}>
      <View style={[styles.tiles, isSingleRow && layout.fill]}>
        {otherActions.map((action) => (
          <ActionTile key={action.label} {...action} />
        ))}
        <ActionTile label="Remove" icon={Trash} color="danger" onPress={confirmRemoval} />
      </View>
      <Button
        {...mainAction}
        variant={MAIN_BUTTON_VARIANTS[item.state]}
        style={isSingleRow && styles.mainInRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 9,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceRaised,
  },
  mainInRow: { width: '40%' },
});
