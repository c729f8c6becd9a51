import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrateScreen } from '../posture/GrateScreen';
import { Lid } from '../posture/Lid';
import { useLayoutKind } from '../posture/useLayoutKind';
import { sidebarStyle } from '../ui/sidebar';
import { useRound } from './Game';

function GameLid({ children }: { children: ReactNode }) {
  const itemCount = useRound(({ items }) => items.length);
  return (
    <Lid itemCount={itemCount}>
      <View style={styles.lidContent}>{children}</View>
    </Lid>
  );
}

interface Props {
  /** Above the grate, at the top of the sidebar, or on the lid. */
  header: ReactNode;
  grate: ReactNode;
  /** Below the grate, or at the bottom of the sidebar. */
  footer?: ReactNode;
}

export function GameLayout({ header, grate, footer }: Props) {
  const layoutKind = useLayoutKind();
  const hasSidebar = layoutKind === 'sidebar';

  return (
    <GrateScreen lid={<GameLid>{header}</GameLid>}>
      <View style={styles.grateColumn}>
        {layoutKind === 'stacked' && header}
        {grate}
        {!hasSidebar && footer}
      </View>
      {hasSidebar && (
        <View style={sidebarStyle}>
          {header}
          {footer}
        </View>
      )}
    </GrateScreen>
  );
}

const styles = StyleSheet.create({
  lidContent: { flex: 1, justifyContent: 'space-evenly', padding: 16, paddingTop: 20 },
  grateColumn: { flex: 1, gap: 8 },
});
