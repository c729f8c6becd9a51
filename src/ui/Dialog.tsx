import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBackHandler } from '../core/ScreenContext';
import { Backdrop } from './Backdrop';
import { Button, type ButtonVariant } from './Button';
import { layout } from './layout';
import { fadeIn } from './motion';
import { Text } from './Text';
import { colors, radii } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useSafeAreaPadding } from './useSafeAreaPadding';

export interface DialogContent {
  title: string;
  message?: string;
  /** One action for a confirmation, several for a menu. Each closes the dialog. */
  actions: { label: string; variant?: ButtonVariant; icon?: LucideIcon; onPress(): void }[];
  cancelLabel?: string;
}

export function Dialog({ content, onClose }: { content: DialogContent; onClose: () => void }) {
  const { title, message, actions, cancelLabel = 'Cancel' } = content;
  const safeAreaPadding = useSafeAreaPadding(20);
  useBackHandler(onClose);
  useAnnouncement(title);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layout.centered, safeAreaPadding, fadeIn]}>
      <Backdrop onPress={onClose} />
      <View
        role="alertdialog"
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </View>
          {actions.map(({ onPress, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              {...buttonProps}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, gap: 8 },
  text: { gap: 8, marginBottom: 12 },
});
