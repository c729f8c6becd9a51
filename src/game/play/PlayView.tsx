import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLayoutKind } from '../../posture/useLayoutKind';
import { GameLayout } from '../GameLayout';
import { ScoreBreakdown } from '../ScoreBreakdown';
import { AnimatedRoundTimeProvider } from './AnimatedRoundTime';
import { GameGrate } from './GameGrate';
import { OrderRail } from './OrderRail';
import { RoundControls } from './RoundControls';
import { Scoreboard } from './Scoreboard';

/** Below this screen height the score breakdown does not fit the sidebar. */
const MIN_BREAKDOWN_HEIGHT = 700;

/** The bell's height as a fraction of the screen's. */
const BELL_FRACTIONS = { stacked: 0.09, folded: 0.07, sidebar: 0.24 };
const MAX_BELL_HEIGHT = 160;

/** The round, playing or paused. */
export function PlayView() {
  const layoutKind = useLayoutKind();
  const { height } = useSafeAreaFrame();
  const bellHeight = Math.min(height * BELL_FRACTIONS[layoutKind], MAX_BELL_HEIGHT);
  return (
    <AnimatedRoundTimeProvider>
      <GameLayout
        header={
          <>
            <Scoreboard />
            <OrderRail />
            {layoutKind === 'sidebar' && height >= MIN_BREAKDOWN_HEIGHT && (
              <View style={styles.breakdown}>
                <ScoreBreakdown />
              </View>
            )}
          </>
        }
        grate={<GameGrate />}
        footer={<RoundControls bellHeight={bellHeight} />}
      />
    </AnimatedRoundTimeProvider>
  );
}

const styles = StyleSheet.create({
  breakdown: { flex: 1, justifyContent: 'center' },
});
