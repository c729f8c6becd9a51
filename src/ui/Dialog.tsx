import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useBackHandler } from '../core/ScreenContext';
import { Backdrop } from './Backdrop';
import { Button, type ButtonVariant } from './Button';
import { layout } from './layout';
import { LowerPaneTopContext } from './LowerPaneTopContext';
import { fadeIn } from './motion';
import { Text } from './Text';
import { colors, radii } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useSafeAreaPadding } from './useSafeAreaPadding';

/** Below this height, a wide dialog has two columns of buttons. */
const MIN_ONE_COLUMN_HEIGHT = 440;
const TWO_COLUMN_WIDTH = 500;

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
  const lowerPaneTop = useContext(LowerPaneTopContext);
  const { width, height } = useSafeAreaFrame();
  const isTwoColumn = width > TWO_COLUMN_WIDTH && height - lowerPaneTop < MIN_ONE_COLUMN_HEIGHT;
  const paddingTop = Math.max(safeAreaPadding.paddingTop, lowerPaneTop);
  useBackHandler(onClose);
  useAnnouncement(title);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, layout.centered, safeAreaPadding, { paddingTop }, fadeIn]}
    >
      <Backdrop onPress={onClose} />
      <View
        role="alertdialog"
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.dialog, isTwoColumn && styles.wideDialog]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </View>
          <View style={[styles.buttons, isTwoColumn && styles.buttonGrid]}>
            {actions.map(({ onPress, ...buttonProps }) => (
              <Button
                key={buttonProps.label}
                {...buttonProps}
                style={isTwoColumn && styles.gridButton}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={onClose}
              style={isTwoColumn && styles.gridButton}
            />
          </View>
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
  wideDialog: { maxWidth: TWO_COLUMN_WIDTH },
  buttons: { gap: 8 },
  buttonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridButton: { flexGrow: 1, flexBasis: '40%' },
  content: { padding: 20, gap: 8 },
  text: { gap: 8, marginBottom: 12 },
});
