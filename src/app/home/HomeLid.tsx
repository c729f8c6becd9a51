import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../core/Store';
import { useGrill } from '../../grill/Grill';
import { GrillStrip } from '../../grill/home/GrillStrip';
import { StripWithAddButton } from '../../grill/home/StripWithAddButton';
import { isRunning } from '../../grill/timer/ItemTimer';
import { Lid } from '../../posture/Lid';
import { LidDisplay } from '../../posture/LidDisplay';
import { SteelBar } from '../../posture/SteelBar';
import { HomeHeader } from './HomeHeader';

/** The Foldable View's upper pane. Unless `isWide`, it also holds the side shelf's buttons. */
export function HomeLid({ isWide }: { isWide: boolean }) {
  const itemCount = useStoreSelector(useGrill().items, (items) => items.filter(isRunning).length);
  return (
    <Lid itemCount={itemCount}>
      <View style={styles.content}>
        <View aria-hidden style={[styles.handle, isWide && styles.handleInHeader]}>
          <SteelBar width={180} height={16} />
        </View>
        <HomeHeader />
        <LidDisplay isWide={isWide} />
        {isWide ? <GrillStrip hasQuickStart={false} /> : <StripWithAddButton />}
      </View>
    </Lid>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8, paddingTop: 20, paddingHorizontal: 16, paddingBottom: 12 },
  handle: { alignSelf: 'center', borderRadius: 8, boxShadow: '0 5px 10px rgba(0, 0, 0, 0.7)' },
  handleInHeader: { position: 'absolute', top: 30 },
});
