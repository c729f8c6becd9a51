import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GrillControls } from '../../grill/home/GrillControls';
import { GrillGrate } from '../../grill/home/GrillGrate';
import { UpcomingEvents } from '../../grill/home/UpcomingEvents';
import { Hinge } from '../../posture/Hinge';
import { useFoldLayout } from '../../posture/useFoldLayout';
import { Screen } from '../../ui/Screen';
import { sidebarStyle, useHasSidebar } from '../../ui/sidebar';
import { HomeHeader } from './HomeHeader';
import { HomeLid } from './HomeLid';
import { SideShelf } from './SideShelf';

const MIN_WIDE_FOLDABLE_WIDTH = 600;
const SPACING = 8;

/** The grate has the same position in the tree in every layout, so it stays mounted. */
export function HomeScreen() {
  const { width } = useSafeAreaFrame();
  const fold = useFoldLayout();
  const isWideFoldable = fold !== null && width >= MIN_WIDE_FOLDABLE_WIDTH;
  const hasSidebar = useHasSidebar() && fold === null;
  const isSingleColumn = fold === null && !hasSidebar;
  return (
    <Screen isFullWidth>
      {fold && (
        <>
          <View style={[styles.upperPane, { height: fold.upperHeight }]}>
            <HomeLid isWide={isWideFoldable} />
          </View>
          <Hinge height={fold.hingeHeight} />
        </>
      )}
      <View style={[styles.content, !isSingleColumn && styles.columns, fold && styles.lowerPane]}>
        {isSingleColumn && <HomeHeader />}
        <GrillGrate />
        {isSingleColumn && <GrillControls />}
        {isWideFoldable && <SideShelf />}
        {hasSidebar && (
          <View style={sidebarStyle}>
            <HomeHeader />
            <UpcomingEvents />
            <GrillControls />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING, padding: SPACING },
  columns: { flexDirection: 'row' },
  // zIndex draws the lid's smoke over the hinge and the grate.
  upperPane: { zIndex: 1, paddingHorizontal: SPACING },
  lowerPane: { paddingTop: 0 },
});
