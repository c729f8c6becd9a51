import { memo } from 'react';
import { View } from 'react-native';
import smoke from '../../../assets/lottie/smoke.json';
import smokePuff from '../../../assets/lottie/smoke_puff.json';
import { formatCountdown } from '../../core/duration';
import { CookingFood } from '../../grill/grate/CookingFood';
import { FoodCard } from '../../grill/grate/FoodCard';
import { type SlotGrid, getSlotFrame } from '../../grill/grate/slots';
import { getStage } from '../../grill/timer/doneness';
import { LottieLayer } from '../../ui/LottieLayer';
import type { ColorName } from '../../ui/theme';
import { useGame, useRoundTick } from '../Game';
import {
  type GameItem,
  getItemPhase,
  getTapWindow,
  type ItemPhase,
  toCookingMs,
} from '../round/GameItem';
import { RoundTimeString } from './RoundTimeString';
import { TimingBar } from './TimingBar';

const PROMPTS: Record<ItemPhase, { headline: string; detail: string; color: ColorName } | null> = {
  waiting: null,
  flip: { headline: 'FLIP', detail: 'now', color: 'flipDue' },
  late: { headline: 'FLIP', detail: 'hurry!', color: 'accent' },
  serve: { headline: 'SERVE', detail: 'now', color: 'ready' },
  burnt: { headline: 'BURNT', detail: 'clear', color: 'danger' },
};

const GameFood = memo(function GameFood({ item, width }: { item: GameItem; width: number }) {
  const stage = useRoundTick((elapsedMs) => getStage(item, toCookingMs(elapsedMs)));
  const smokeFrame = { width: width * 1.5, height: width * 1.5, left: -width / 4, top: -width / 2 };
  return (
    <View>
      <CookingFood artId={item.food.artId} width={width} stage={stage} flips={item.flips} isNew />
      {stage === 'overdone' && (
        <>
          <LottieLayer source={smokePuff} isLooping speed={0.7} style={smokeFrame} />
          <LottieLayer source={smoke} isLooping speed={2} style={[smokeFrame, { top: -width }]} />
        </>
      )}
    </View>
  );
});

interface Props {
  item: GameItem;
  grid: SlotGrid;
  canFoodOverflow: boolean;
  isDisabled: boolean;
}

export const GameItemCard = memo(function GameItemCard({
  item,
  grid,
  canFoodOverflow,
  isDisabled,
}: Props) {
  const { sendEvent } = useGame();
  const phase = useRoundTick((elapsedMs) => getItemPhase(item, elapsedMs));
  const tapWindow = getTapWindow(item);
  const prompt = PROMPTS[phase];
  const countdown = (
    <RoundTimeString format={(elapsedMs) => formatCountdown(tapWindow.opensAtMs - elapsedMs)} />
  );

  return (
    <FoodCard
      testID="game-item"
      disabled={isDisabled}
      onPress={() => sendEvent({ type: 'TAP_ITEM', itemId: item.id })}
      frame={getSlotFrame(grid, item.slotIndex)}
      canFoodOverflow={canFoodOverflow}
      renderFood={(width) => <GameFood item={item} width={width} />}
      name={item.food.name}
      headline={prompt?.headline ?? countdown}
      detail={prompt?.detail ?? `to ${tapWindow.action}`}
      dueColor={prompt?.color}
      footer={phase !== 'burnt' && <TimingBar tapWindow={tapWindow} isLate={phase === 'late'} />}
    />
  );
});
