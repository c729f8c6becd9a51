import Maximize from 'lucide-react-native/icons/maximize';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AlarmNotice } from '../../alarms/AlarmNotice';
import { useCore } from '../../core/Core';
import { useNavigator } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { ModeToggle } from '../../game/ModeToggle';
import { usePlans } from '../../plans/Plans';
import { useSettings } from '../../settings/Settings';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { colors, radii, sizes } from '../../ui/theme';

/** The mode toggle, the units chip, the Plan and Distance View buttons, and any warnings. */
export function HomeHeader() {
  const { storage } = useCore();
  const settings = useSettings();
  const { openScreen } = useNavigator();
  const units = useStore(settings.units);
  const hasRun = useStore(usePlans().hasRun);
  const otherUnits = units === 'C' ? 'F' : 'C';

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <ModeToggle mode="real_time" onSwitch={() => openScreen('game', {})} />
        <View style={layout.fill} />
        <Pressable
          aria-label={`°${units}, switch to °${otherUnits}`}
          onPress={() => settings.units.set(otherUnits)}
          style={[layout.centered, styles.chip]}
        >
          <Text variant="label" size={15} maxScale={1}>
            °{units}
          </Text>
        </Pressable>
        <Pressable
          onPress={() => openScreen(hasRun ? 'planRun' : 'plans', {})}
          style={[layout.centered, styles.chip, hasRun && styles.activeChip]}
        >
          <Text
            variant="label"
            size={15}
            maxScale={1}
            color={hasRun ? 'textOnAccent' : 'textPrimary'}
          >
            Plan
          </Text>
        </Pressable>
        <IconButton
          icon={Maximize}
          label="Distance View"
          onPress={() => openScreen('distance', {})}
        />
      </View>
      {!storage.isAvailable && (
        <Notice
          icon={TriangleAlert}
          color="danger"
          message="Your saved timers and plans couldn’t be opened. They have been kept, but nothing new will be saved. Try restarting the app."
        />
      )}
      <AlarmNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  row: { flexDirection: 'row', gap: 4 },
  chip: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeChip: { backgroundColor: colors.accent },
});
