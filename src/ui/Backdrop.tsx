import { Pressable, StyleSheet } from 'react-native';
import { colors } from './theme';

/** Dims the screen. Screen readers skip it, because the content above has its own close button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
