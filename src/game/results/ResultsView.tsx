import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import celebration from '../../../assets/lottie/celebration.json';
import glowImage from '../../../assets/scene/glow.webp';
import { useCore } from '../../core/Core';
import { useNavigator } from '../../core/ScreenContext';
import { useFoldLayout } from '../../posture/useFoldLayout';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { LottieLayer } from '../../ui/LottieLayer';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsTwoColumn } from '../../ui/useIsTwoColumn';
import { useGame } from '../Game';
import type { RoundResult } from '../GameScores';
import { ScoreBreakdown } from '../ScoreBreakdown';
import { FinalScore } from './FinalScore';
import { Platter } from './Platter';

/** The buttons appear where the bell was, so they ignore a tap that was aimed at it. */
const INPUT_DELAY_MS = 500;

function ResultsBackground({
  isNewBest,
  isTwoColumn,
}: {
  isNewBest: boolean;
  isTwoColumn: boolean;
}) {
  const { width, height } = useSafeAreaFrame();
  const centerX = width * (isTwoColumn ? 0.3 : 0.5);
  const frame = { width: height, height, left: centerX - height / 2, top: -height * 0.12 };
  return (
    <View aria-hidden style={layout.decorativeLayer}>
      <Image source={glowImage} style={[frame, styles.glow]} />
      {isNewBest && <LottieLayer source={celebration} style={frame} />}
    </View>
  );
}

export function ResultsView({ result }: { result: RoundResult }) {
  const { clock } = useCore();
  const { sendEvent } = useGame();
  const { closeScreen } = useNavigator();
  const foldLayout = useFoldLayout();
  const isTwoColumn = useIsTwoColumn() && foldLayout === null;
  const [shownAtMs] = useState(clock.getNowMs);

  function handlePress(performAction: () => void): void {
    if (clock.getNowMs() - shownAtMs >= INPUT_DELAY_MS) performAction();
  }

  function restartRound(): void {
    sendEvent({ type: 'RESET' });
    sendEvent({ type: 'RING_BELL' });
  }

  const buttons = (
    <View style={layout.actionRow}>
      <Button
        label="Done"
        variant="secondary"
        onPress={() => handlePress(closeScreen)}
        style={layout.fill}
      />
      <Button
        label="Play again"
        onPress={() => handlePress(restartRound)}
        style={styles.mainButton}
      />
    </View>
  );

  return (
    <Screen
      isFullWidth={isTwoColumn}
      background={<ResultsBackground isNewBest={result.isNewBest} isTwoColumn={isTwoColumn} />}
    >
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isTwoColumn && styles.columns]}
      >
        <View
          style={[
            layout.centered,
            styles.summary,
            isTwoColumn && layout.fill,
            { maxHeight: foldLayout?.upperHeight },
          ]}
        >
          <Text role="heading" variant="heading" maxScale={1.2}>
            Results
          </Text>
          <Platter />
          <FinalScore result={result} />
        </View>
        <View style={(isTwoColumn || foldLayout !== null) && styles.detailPane}>
          <View style={styles.breakdown}>
            <ScoreBreakdown />
          </View>
          {isTwoColumn && buttons}
        </View>
      </ScrollView>
      {!isTwoColumn && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { opacity: 0.7, transform: [{ scale: 1.3 }] },
  content: { flexGrow: 1 },
  columns: { flexDirection: 'row', width: '100%', maxWidth: 960, alignSelf: 'center' },
  summary: { flexGrow: 1, gap: 4, padding: 16, paddingTop: 8 },
  detailPane: { flex: 1, justifyContent: 'center' },
  breakdown: { paddingHorizontal: 16 },
  mainButton: { flex: 2 },
});
