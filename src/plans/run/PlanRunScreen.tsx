import { useState } from 'react';
import { useCore } from '../../core/Core';
import { useAutoClose } from '../../core/ScreenContext';
import { useStore } from '../../core/Store';
import { throttleTaps } from '../../core/throttleTaps';
import { Screen } from '../../ui/Screen';
import { usePlans } from '../Plans';
import { DinnerReady } from './DinnerReady';
import { RunningPlan } from './RunningPlan';

export function PlanRunScreen() {
  const { clock } = useCore();
  const { runner, endRun } = usePlans();
  const run = useStore(runner);
  // One throttle for all buttons: a tap can replace its button with the next step's, or with Done.
  const [performAction] = useState(() =>
    throttleTaps(clock.getNowMs, (action: () => void) => action()),
  );

  useAutoClose(run === null);

  if (run === null) return <Screen>{null}</Screen>;
  return run.state === 'finished' ? (
    <DinnerReady run={run} onDone={() => performAction(endRun)} />
  ) : (
    <RunningPlan run={run} performAction={performAction} />
  );
}
