import type { Core } from '../core/Core';
import type { HapticKind } from '../core/Device';
import { formatScore } from './formatScore';
import type { RoundResult } from './GameScores';
import { FINAL_COUNTDOWN_SECONDS, getRemainingSeconds } from './round/Round';
import type { Outcome, OutcomeKind } from './round/scoring';

interface Effect {
  soundName?: string;
  haptic?: HapticKind;
  hasSizzle?: boolean;
}

const EFFECTS: Record<OutcomeKind, Effect> = {
  order_arrived: { soundName: 'game_order' },
  order_called: { soundName: 'game_bell', haptic: 'impact' },
  order_taken: { haptic: 'selection', hasSizzle: true },
  order_timeout: { soundName: 'game_timeout', haptic: 'error' },
  grill_full: { haptic: 'error' },
  perfect_flip: { soundName: 'game_flip', haptic: 'impact', hasSizzle: true },
  early_flip: { haptic: 'selection', hasSizzle: true },
  repeated_flip: { haptic: 'selection', hasSizzle: true },
  late_flip: { haptic: 'selection', hasSizzle: true },
  served: { soundName: 'game_serve', haptic: 'success' },
  burnt: { soundName: 'game_burnt', haptic: 'error' },
  cleared: { haptic: 'selection' },
};

/** The game's sounds, haptics and screen reader announcements. */
export function createGameFeedback({ audio, device }: Core) {
  function playEffect({ soundName, haptic, hasSizzle }: Effect): void {
    if (soundName) audio.playSoundEffect(soundName);
    if (haptic) device.playHaptic(haptic);
    if (hasSizzle) audio.triggerSizzleBurst();
  }

  return {
    /** Simultaneous outcomes of one kind play once. */
    playOutcomes(outcomes: Outcome[]): void {
      new Set(outcomes.map(({ kind }) => kind)).forEach((kind) => playEffect(EFFECTS[kind]));
    },

    /** Ticks when one of the final seconds has begun since `previousElapsedMs`. */
    playCountdown(previousElapsedMs: number, elapsedMs: number): void {
      const seconds = getRemainingSeconds(elapsedMs);
      const isNewSecond = seconds < getRemainingSeconds(previousElapsedMs);
      if (!isNewSecond || seconds > FINAL_COUNTDOWN_SECONDS) return;
      playEffect({ soundName: 'game_tick', haptic: 'selection' });
      if (seconds === FINAL_COUNTDOWN_SECONDS) device.announceText(`${seconds} seconds left`);
    },

    playResult({ score, isNewBest }: RoundResult): void {
      playEffect({ soundName: isNewBest ? 'game_best' : 'game_end', haptic: 'success' });
      device.announceText(`Time’s up. You scored ${formatScore(score)}.`);
    },
  };
}
