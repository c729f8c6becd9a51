import { SECOND_MS } from '../../core/duration';
import { findFreeSlotIndex } from '../../grill/grate/slots';
import { advanceItem, applyItemEvent } from '../../grill/timer/itemMachine';
import { createItemTimer } from '../../grill/timer/ItemTimer';
import { canEarnFlipBonus, type GameItem, getItemPhase, toCookingMs } from './GameItem';
import { pickDish } from './menu';
import { MAX_ORDER_COUNT, type Order, ORDER_TIMEOUT_MS, type Round } from './Round';
import type { OutcomeKind } from './scoring';

// Each rule applies at round.elapsedMs.

const MIN_ARRIVAL_INTERVAL_MS = 8 * SECOND_MS;
const MAX_ARRIVAL_INTERVAL_MS = 15 * SECOND_MS;
const RAIL_SLOT_INDEXES = Array.from({ length: MAX_ORDER_COUNT }, (_, index) => index);

function logOutcome(round: Round, kind: OutcomeKind, { slotIndex, food }: Order | GameItem): Round {
  const outcome = { kind, atMs: round.elapsedMs, slotIndex, artId: food.artId };
  return { ...round, outcomes: [...round.outcomes, outcome] };
}

function removeOrder(round: Round, order: Order): Round {
  return { ...round, orders: round.orders.filter(({ id }) => id !== order.id) };
}

function removeItem(round: Round, item: GameItem): Round {
  return { ...round, items: round.items.filter(({ id }) => id !== item.id) };
}

function replaceItem(round: Round, item: GameItem): Round {
  return { ...round, items: round.items.map((other) => (other.id === item.id ? item : other)) };
}

/** Does nothing when the queue is full. */
export function addOrder(round: Round, kind: 'order_arrived' | 'order_called'): Round {
  const slotIndex = RAIL_SLOT_INDEXES.find((index) =>
    round.orders.every((order) => order.slotIndex !== index),
  );
  if (slotIndex === undefined) return round;
  const order = {
    ...pickDish(round.generateRandom),
    id: round.nextOrderId,
    slotIndex,
    expiresAtMs: round.elapsedMs + ORDER_TIMEOUT_MS,
  };
  const orders = [...round.orders, order];
  return logOutcome({ ...round, orders, nextOrderId: order.id + 1 }, kind, order);
}

export function scheduleArrival(round: Round): Round {
  const jitterMs = round.generateRandom() * (MAX_ARRIVAL_INTERVAL_MS - MIN_ARRIVAL_INTERVAL_MS);
  const intervalMs = MIN_ARRIVAL_INTERVAL_MS + Math.round(jitterMs);
  return { ...round, nextArrivalAtMs: round.elapsedMs + intervalMs };
}

export function takeOrder(round: Round, orderId: number): Round {
  const order = round.orders.find(({ id }) => id === orderId);
  if (!order) return round;
  const slotIndex = findFreeSlotIndex(round.items);
  if (slotIndex === null) return logOutcome(round, 'grill_full', order);

  const cookingMs = toCookingMs(round.elapsedMs);
  const timer = applyItemEvent(createItemTimer(order.cookTime, cookingMs), 'START', cookingMs);
  const items = [...round.items, { ...timer, id: order.id, food: order.food, slotIndex }];
  return logOutcome({ ...removeOrder(round, order), items }, 'order_taken', order);
}

function flipItem(round: Round, item: GameItem, kind: OutcomeKind): Round {
  const flippedItem = applyItemEvent(item, 'FLIP', toCookingMs(round.elapsedMs));
  return logOutcome(replaceItem(round, flippedItem), kind, item);
}

export function tapItem(round: Round, itemId: number): Round {
  const item = round.items.find(({ id }) => id === itemId);
  if (!item) return round;
  switch (getItemPhase(item, round.elapsedMs)) {
    case 'waiting':
      return flipItem(round, item, 'early_flip');
    case 'flip':
      return flipItem(round, item, canEarnFlipBonus(item) ? 'perfect_flip' : 'repeated_flip');
    case 'late':
      return flipItem(round, item, 'late_flip');
    case 'serve':
      return logOutcome(removeItem(round, item), 'served', item);
    case 'burnt':
      return logOutcome(removeItem(round, item), 'cleared', item);
  }
}

function cookItem(round: Round, item: GameItem): Round {
  const nextItem = advanceItem(item, toCookingMs(round.elapsedMs));
  if (nextItem === item) return round;
  const nextRound = replaceItem(round, nextItem);
  return nextItem.state === 'overdone' ? logOutcome(nextRound, 'burnt', item) : nextRound;
}

function expireOrder(round: Round, order: Order): Round {
  if (round.elapsedMs < order.expiresAtMs) return round;
  return logOutcome(removeOrder(round, order), 'order_timeout', order);
}

/** Applies the item transitions, the order timeouts and the arrival that are due. */
export function applyDeadlines(round: Round): Round {
  const cookedRound = round.items.reduce(cookItem, round);
  const nextRound = round.orders.reduce(expireOrder, cookedRound);
  if (round.elapsedMs < round.nextArrivalAtMs) return nextRound;
  return scheduleArrival(addOrder(nextRound, 'order_arrived'));
}
