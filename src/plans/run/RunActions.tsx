import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import type { QueuedEvent } from '../../grill/events/CookEvent';
import { EVENT_APPEARANCES } from '../../grill/events/eventAppearances';
import { useGrill } from '../../grill/Grill';
import type { GrillItem } from '../../grill/GrillItem';
import { Button, type ButtonVariant } from '../../ui/Button';
import { layout } from '../../ui/layout';
import type { PlanMode } from '../Plan';
import { usePlans } from '../Plans';

const TAKE_OFF_VARIANTS: Partial<Record<GrillItem['state'], ButtonVariant>> = {
  ready: 'ready',
  overdone: 'danger',
};

interface Props {
  mode: PlanMode;
  /** The item in focus, or undefined when the next action is to put food on. */
  item: GrillItem | undefined;
  event: QueuedEvent | undefined;
  performAction: (action: () => void) => void;
}

export function RunActions({ mode, item, event, performAction }: Props) {
  const { items } = useGrill();
  const { runner } = usePlans();

  if (!item) {
    const isEarly = event?.isDue === false;
    return (
      <Button
        label={isEarly ? 'Put it on now' : EVENT_APPEARANCES.put_on.confirmLabel}
        icon={Flame}
        variant={isEarly ? 'secondary' : 'primary'}
        onPress={() => performAction(runner.putOnNextSteps)}
      />
    );
  }

  // In a `together` run, a prominent button would suggest that the item is ready.
  const isMainAction = mode === 'sequential' && item.state === 'cooking';
  const bindAction = (action: (itemId: string) => void) => () =>
    performAction(() => action(item.id));

  return (
    <>
      <View style={layout.row}>
        {item.state === 'paused' ? (
          <Button
            label="Resume"
            icon={Play}
            onPress={bindAction(items.resumeItem)}
            style={layout.fill}
          />
        ) : (
          <Button
            label="Flip"
            icon={RefreshCw}
            variant={item.state === 'flip_due' ? 'flipDue' : 'secondary'}
            isDisabled={item.state === 'ready' || item.state === 'overdone'}
            onPress={bindAction(items.flipItem)}
            style={layout.fill}
          />
        )}
        <Button
          label="+1 min"
          variant="secondary"
          onPress={bindAction(items.extendItem)}
          style={layout.fill}
        />
      </View>
      <Button
        label="Took it off"
        icon={Check}
        variant={TAKE_OFF_VARIANTS[item.state] ?? (isMainAction ? 'primary' : 'secondary')}
        onPress={bindAction(items.takeOffItem)}
      />
    </>
  );
}
