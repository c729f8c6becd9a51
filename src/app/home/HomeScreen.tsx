import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GrillControls } from '../../grill/home/GrillControls';
import { GrillGrate } from '../../grill/home/GrillGrate';
import { UpcomingEvents } from '../../grill/home/UpcomingEvents';
import { Screen } from '../../ui/Screen';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { HomeHeader } from './HomeHeader';

const MIN_TABLET_WIDTH = 740;

export function HomeScreen() {
  const { width } = useSafeAreaFrame();
  const hasSidebar = useIsTwoColumn() || width >= MIN_TABLET_WIDTH;
  return (
    <Screen isFullWidth>
      <View style={[styles.content, hasSidebar && styles.columns]}>
        {!hasSidebar && <HomeHeader />}
        <GrillGrate />
        <View style={hasSidebar && styles.sidebar}>
          {hasSidebar && <HomeHeader />}
          {hasSidebar && <UpcomingEvents />}
          <GrillControls />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8, padding: 8 },
  columns: { flexDirection: 'row' },
  sidebar: { width: '34%', minWidth: 312, maxWidth: 380, gap: 8 },
});
