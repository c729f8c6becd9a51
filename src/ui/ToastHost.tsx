import { useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useCore } from '../core/Core';
import { useStore } from '../core/Store';
import { Button } from './Button';
import { layout } from './layout';
import { fadeIn } from './motion';
import { Text } from './Text';
import { colors, radii } from './theme';

const TOAST_DURATION_MS = 5000;

/** Shows the current toast, and clears it after a few seconds. */
export function ToastHost({ style }: { style?: StyleProp<ViewStyle> }) {
  const core = useCore();
  const toast = useStore(core.toast);

  useEffect(() => {
    if (toast === null) return;
    core.device.announceText(toast.message);
    return core.clock.scheduleTimeout(() => core.toast.set(null), TOAST_DURATION_MS);
  }, [core, toast]);

  if (toast === null) return null;
  return (
    <Animated.View style={[layout.row, styles.toast, style, fadeIn]}>
      <View style={styles.message}>
        <Text role="status" variant="smallLabel" size={15} maxScale={1.5} color="textOnAccent">
          {toast.message}
        </Text>
      </View>
      {toast.action && <Button {...toast.action} variant="inverse" isCompact />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    maxWidth: 420,
    alignSelf: 'center',
    gap: 0,
    marginTop: 6,
    marginHorizontal: 12,
    padding: 2,
    borderRadius: radii.large,
    backgroundColor: colors.textPrimary,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.7)',
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 4, pointerEvents: 'none' },
});
