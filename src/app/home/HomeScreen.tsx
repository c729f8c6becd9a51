import { View } from 'react-native';
import { GrillControls } from '../../grill/home/GrillControls';
import { GrillGrate } from '../../grill/home/GrillGrate';
import { UpcomingEvents } from '../../grill/home/UpcomingEvents';
import { GrateScreen } from '../../posture/GrateScreen';
import { useFoldLayout } from '../../posture/useFoldLayout';
import { useLayoutKind } from '../../posture/useLayoutKind';
import { sidebarStyle } from '../../ui/sidebar';
import { HomeHeader } from './HomeHeader';
import { HomeLid } from './HomeLid';
import { SideShelf } from './SideShelf';

/** The grate has the same position in the tree in every layout, so it stays mounted. */
export function HomeScreen() {
  const layoutKind = useLayoutKind();
  const hasWideLid = useFoldLayout()?.isWide ?? false;

  return (
    <GrateScreen lid={<HomeLid isWide={hasWideLid} />}>
      {layoutKind === 'stacked' && <HomeHeader />}
      <GrillGrate />
      {layoutKind === 'stacked' && <GrillControls />}
      {hasWideLid && <SideShelf />}
      {layoutKind === 'sidebar' && (
        <View style={sidebarStyle}>
          <HomeHeader />
          <UpcomingEvents />
          <GrillControls />
        </View>
      )}
    </GrateScreen>
  );
}
