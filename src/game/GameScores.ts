import { v4 as generateUuid } from 'uuid';
import * as v from 'valibot';
import { buildUpsert } from '../core/buildUpsert';
import type { Core } from '../core/Core';
import { integerSchema } from '../core/schemas';

const scoreRowSchema = v.object({ score: integerSchema });

export const BEST_SCORE_SQL = 'SELECT score FROM game_scores ORDER BY score DESC LIMIT 1';

export interface RoundResult {
  score: number;
  /** Null for the first round on this device. */
  previousBestScore: number | null;
  /** A score of 0 or less is never a new best. */
  isNewBest: boolean;
}

/** The table is unbounded, so only its best row is read, on first use. */
export function createGameScores({ storage, clock }: Core) {
  /** Includes a score whose write has failed and is still pending. */
  let bestScore: number | null = null;

  /** Returns null until a round has been finished. */
  function getBestScore(): number | null {
    bestScore ??= storage.readRows(scoreRowSchema, { sql: BEST_SCORE_SQL })[0]?.score ?? null;
    return bestScore;
  }

  function recordScore(score: number, burnt: number): RoundResult {
    const previousBestScore = getBestScore();
    const row = { id: generateUuid(), score, burnt, playedAtWallMs: clock.getWallMs() };
    // A score is never part of an undoable transaction, so it needs no inverse.
    storage.persistChange(buildUpsert('game_scores', row), () => {});
    bestScore = Math.max(score, previousBestScore ?? score);
    const isNewBest = score > Math.max(0, previousBestScore ?? 0);
    return { score, previousBestScore, isNewBest };
  }

  return { getBestScore, recordScore };
}
