import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from './KeyboardAvoidingView';
import { layout } from './layout';
import { colors } from './theme';
import { useSafeAreaPadding } from './useSafeAreaPadding';

interface Props {
  children: ReactNode;
  /** Lets the content exceed the readable width. */
  isFullWidth?: boolean;
  /** Drawn behind the content, under the system bars too. */
  background?: ReactNode;
}

/** Keeps its content clear of the system bars and the keyboard. */
export function Screen({ children, isFullWidth = false, background }: Props) {
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <KeyboardAvoidingView style={styles.screen}>
      {background}
      <View style={[layout.fill, safeAreaPadding]}>
        <View style={[layout.fill, !isFullWidth && layout.readableColumn]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
