import { useState } from 'react';
import type { Plan } from '../Plan';

/** True when the latest change of `draft` added a step. */
export function useHasAddedStep(draft: Plan): boolean {
  const [latest, setLatest] = useState({ draft, hasAddedStep: false });
  if (latest.draft !== draft)
    setLatest({ draft, hasAddedStep: draft.steps.length > latest.draft.steps.length });
  return latest.hasAddedStep;
}
