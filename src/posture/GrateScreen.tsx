import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../ui/Screen';
import { Hinge } from './Hinge';
import { useFoldLayout } from './useFoldLayout';
import { useLayoutKind } from './useLayoutKind';

interface Props {
  /** Fills the pane above the hinge while the screen is half-folded. */
  lid: ReactNode;
  children: ReactNode;
}

/** The panes of Home and the game. `children` form a column in the stacked layout, else a row. */
export function GrateScreen({ lid, children }: Props) {
  const foldLayout = useFoldLayout();
  const layoutKind = useLayoutKind();

  return (
    <Screen isFullWidth>
      {foldLayout && (
        <>
          <View style={[styles.upperPane, { height: foldLayout.upperHeight }]}>{lid}</View>
          <Hinge height={foldLayout.hingeHeight} />
        </>
      )}
      <View style={[styles.mainPane, styles[layoutKind]]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // zIndex draws the lid's smoke over the hinge and the grate.
  upperPane: { zIndex: 1, paddingHorizontal: 8 },
  mainPane: { flex: 1, gap: 8, padding: 8 },
  stacked: { flexDirection: 'column' },
  sidebar: { flexDirection: 'row' },
  folded: { flexDirection: 'row', paddingTop: 0 },
});
