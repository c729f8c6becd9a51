export const POINTS = { served: 100, perfect_flip: 20, burnt: -50, order_timeout: -30 };

export type ScoringKind = keyof typeof POINTS;

export type OutcomeKind =
  | ScoringKind
  | 'order_arrived'
  | 'order_called'
  | 'order_taken'
  | 'grill_full'
  | 'early_flip'
  | 'repeated_flip'
  | 'late_flip'
  | 'cleared';

/** An entry of a round's log, from which the score, the sounds and the floating labels derive. */
export interface Outcome {
  kind: OutcomeKind;
  /** In round time. */
  atMs: number;
  /** The slot of the order on the rail, or of the item on the grate. */
  slotIndex: number;
  artId: string;
}

export const SCORING_KINDS = Object.keys(POINTS) as ScoringKind[];

export function countOutcomes(outcomes: Outcome[], kind: OutcomeKind): number {
  return outcomes.filter((outcome) => outcome.kind === kind).length;
}

export function computeScore(outcomes: Outcome[]): number {
  return SCORING_KINDS.reduce((sum, kind) => sum + POINTS[kind] * countOutcomes(outcomes, kind), 0);
}
