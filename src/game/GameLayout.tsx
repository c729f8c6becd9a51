import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hinge } from '../posture/Hinge';
import { Lid } from '../posture/Lid';
import { useFoldLayout } from '../posture/useFoldLayout';
import { Screen } from '../ui/Screen';
import { sidebarStyle, useHasSidebar } from '../ui/sidebar';
import { useRound } from './Game';

export function useGameLayoutKind(): 'stacked' | 'sidebar' | 'folded' {
  const isFolded = useFoldLayout() !== null;
  const hasSidebar = useHasSidebar();
  if (isFolded) return 'folded';
  return hasSidebar ? 'sidebar' : 'stacked';
}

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

/** The spacing matches Home's, so that the mode toggle stays in position. */
export function GameLayout({ header, grate, footer }: Props) {
  const foldLayout = useFoldLayout();
  const layoutKind = useGameLayoutKind();
  const hasSidebar = layoutKind === 'sidebar';
  return (
    <Screen isFullWidth>
      {foldLayout && (
        <>
          <View style={[styles.upperPane, { height: foldLayout.upperHeight }]}>
            <GameLid>{header}</GameLid>
          </View>
          <Hinge height={foldLayout.hingeHeight} />
        </>
      )}
      <View style={[styles.mainPane, styles[layoutKind]]}>
        {layoutKind === 'stacked' && header}
        {grate}
        {hasSidebar ? (
          <View style={sidebarStyle}>
            {header}
            {footer}
          </View>
        ) : (
          footer
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upperPane: { paddingHorizontal: 8 },
  lidContent: { flex: 1, justifyContent: 'space-evenly', padding: 16, paddingTop: 20 },
  mainPane: { flex: 1, gap: 8, padding: 8 },
  stacked: { flexDirection: 'column' },
  sidebar: { flexDirection: 'row' },
  folded: { paddingTop: 0 },
});
