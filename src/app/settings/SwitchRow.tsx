import { StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { useCore } from '../../core/Core';
import { type Store, useStore } from '../../core/Store';
import { useShouldAnimate } from '../../ui/motion';
import { Pressable } from '../../ui/Pressable';
import { colors, radii } from '../../ui/theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

const thumbTransition = {
  transitionProperty: 'transform',
  transitionDuration: 160,
} satisfies CSSTransitionProperties;

interface Props extends SettingsRowProps {
  setting: Store<boolean>;
  /** Replaces `setting.set`. */
  onChange?: (isEnabled: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ setting, onChange = setting.set, ...rowProps }: Props) {
  const { device } = useCore();
  const isEnabled = useStore(setting);
  const shouldAnimate = useShouldAnimate();
  const transform = [{ translateX: isEnabled ? THUMB_TRAVEL : 0 }];

  function toggleSetting(): void {
    device.playHaptic('selection');
    onChange(!isEnabled);
  }

  return (
    <Pressable role="switch" aria-checked={isEnabled} onPress={toggleSetting}>
      <SettingsRow {...rowProps}>
        <View style={[styles.track, isEnabled && styles.enabledTrack]}>
          <Animated.View style={[styles.thumb, { transform }, shouldAnimate && thumbTransition]} />
        </View>
      </SettingsRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.steel,
  },
  enabledTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
