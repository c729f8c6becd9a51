import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../core/ScreenContext';
import { Button } from './Button';
import { layout } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  /** The control that selects the time. */
  children: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Presents an inline time control over the screen, with buttons to confirm and cancel. */
export function TimePickerSheet({ children, onConfirm, onCancel }: Props) {
  useBackHandler(onCancel);
  const header = (
    <Text role="heading" variant="heading" maxScale={1.2} isCentered style={styles.title}>
      Choose a time
    </Text>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Sheet header={header} onClose={onCancel}>
        <View style={[layout.centered, styles.control]}>{children}</View>
        <View style={layout.actionRow}>
          <Button label="Cancel" variant="secondary" onPress={onCancel} style={layout.fill} />
          <Button label="Set time" onPress={onConfirm} style={layout.fill} />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: 8 },
  control: { flexShrink: 1, overflow: 'hidden' },
});
