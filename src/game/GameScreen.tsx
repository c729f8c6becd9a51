import { useEffect } from 'react';
import { useIsFocused } from '../core/ScreenContext';
import { useStore } from '../core/Store';
import { useGame, useRound } from './Game';
import { IntroView } from './intro/IntroView';
import { PlayView } from './play/PlayView';
import { ResultsView } from './results/ResultsView';

export function GameScreen() {
  const game = useGame();
  const isFocused = useIsFocused();
  const isIdle = useRound(({ state }) => state === 'idle');
  const result = useStore(game.result);

  useEffect(() => {
    if (!isFocused) game.sendEvent({ type: 'PAUSE' });
  }, [game, isFocused]);

  // A round never outlives its screen.
  useEffect(() => () => game.sendEvent({ type: 'RESET' }), [game]);

  if (result) return <ResultsView result={result} />;
  return isIdle ? <IntroView /> : <PlayView />;
}
