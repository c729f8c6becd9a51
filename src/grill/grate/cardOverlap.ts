import { type Frame, getSlotCell, getSlotFrame, type SlotGrid } from './slots';

const ENLARGED_CARD_SCALE = 1.5;
/** The free height that overflowing food needs above its frame, in slots. */
const OVERFLOW_CLEARANCE = 0.5;

interface Card {
  slotIndex: number;
}

/** The frame in units of one slot, in which adjacent frames compare without rounding errors. */
function getUnitFrame(grid: SlotGrid, { slotIndex }: Card, scale: number): Frame {
  return getSlotFrame({ ...grid, slotWidth: 1, slotHeight: 1 }, slotIndex, scale);
}

/** True when `card`, moved up by `offset` slots, would overlap another of `cards`. */
function hasOverlap(grid: SlotGrid, card: Card, cards: Card[], scale: number, offset = 0): boolean {
  const frame = getUnitFrame(grid, card, scale);
  return cards
    .filter(({ slotIndex }) => slotIndex !== card.slotIndex)
    .map((otherCard) => getUnitFrame(grid, otherCard, scale))
    .some(
      ({ left, top }) =>
        Math.abs(frame.left - left) < scale && Math.abs(frame.top - offset - top) < scale,
    );
}

/** Returns the `scale` of all `cards`: above 1 when no two enlarged cards would overlap. */
export function getCardScale(grid: SlotGrid, cards: Card[]): number {
  return cards.some((card) => hasOverlap(grid, card, cards, ENLARGED_CARD_SCALE))
    ? 1
    : ENLARGED_CARD_SCALE;
}

/** True when neither the rim nor another card is directly above `card`. */
export function canFoodOverflow(grid: SlotGrid, card: Card, cards: Card[], scale = 1): boolean {
  const { rowIndex } = getSlotCell(grid, card.slotIndex);
  return rowIndex > 0 && !hasOverlap(grid, card, cards, scale, OVERFLOW_CLEARANCE);
}
