import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GameLayout, useGameLayoutKind } from '../GameLayout';
import { ScoreBreakdown } from '../ScoreBreakdown';
import { AnimatedRoundTimeProvider } from './AnimatedRoundTime';
import { GameGrate } from './GameGrate';
import { OrderRail } from './OrderRail';
import { RoundControls } from './RoundControls';
import { Scoreboard } from './Scoreboard';

const MIN_TALL_HEIGHT = 700;

const SIZES = {
  short: { scoreboard: 36, bell: 60 },
  stacked: { scoreboard: 40, bell: 80 },
  folded: { scoreboard: 50, bell: 64 },
  sidebar: { scoreboard: 48, bell: 160 },
};

/** The round, playing or paused. */
export function PlayView() {
  const layoutKind = useGameLayoutKind();
  const isTall = useSafeAreaFrame().height >= MIN_TALL_HEIGHT;
  const sizes = SIZES[isTall ? layoutKind : 'short'];
  return (
    <AnimatedRoundTimeProvider>
      <GameLayout
        header={
          <>
            <Scoreboard size={sizes.scoreboard} />
            <OrderRail />
            {isTall && layoutKind === 'sidebar' && (
              <View style={styles.breakdown}>
                <ScoreBreakdown />
              </View>
            )}
          </>
        }
        grate={<GameGrate />}
        footer={<RoundControls bellHeight={sizes.bell} />}
      />
    </AnimatedRoundTimeProvider>
  );
}

const styles = StyleSheet.create({
  breakdown: { flex: 1, justifyContent: 'center' },
});
