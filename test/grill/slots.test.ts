import { canFoodOverflow, getCardScale } from '../../src/grill/grate/cardOverlap';
import {
  computeSlotGrid,
  findFreeSlotIndex,
  getSlotFrame,
  SLOT_COUNT,
} from '../../src/grill/grate/slots';

function fillSlots(itemCount) {
  const items = [];
  while (items.length < itemCount) items.push({ slotIndex: findFreeSlotIndex(items) });
  return items;
}

describe.each([
  ['portrait', { width: 366, height: 508 }],
  ['landscape', { width: 430, height: 296 }],
])('a %s grate', (_, size) => {
  const grid = computeSlotGrid(size);

  it.each([1, 2, 3])('enlarges the cards of the first %i items', (itemCount) => {
    expect(getCardScale(grid, fillSlots(itemCount))).toBe(1.5);
  });

  it('does not enlarge the cards of the first 4 items', () => {
    expect(getCardScale(grid, fillSlots(4))).toBe(1);
  });

  it('does not enlarge cards in adjacent slots', () => {
    expect(getCardScale(grid, [{ slotIndex: 4 }, { slotIndex: 5 }])).toBe(1);
  });

  it('allows food overflow for the only card', () => {
    const cards = fillSlots(1);
    expect(canFoodOverflow(grid, cards[0], cards, 1.5)).toBe(true);
  });

  it('prevents food overflow below an enlarged card', () => {
    const cards = fillSlots(3);
    expect(canFoodOverflow(grid, cards[2], cards, 1.5)).toBe(false);
  });

  it('contains the enlarged frame of every slot', () => {
    for (let slotIndex = 0; slotIndex < SLOT_COUNT; slotIndex++) {
      const { left, top, width, height } = getSlotFrame(grid, slotIndex, 1.5);
      const margins = [left, top, size.width - left - width, size.height - top - height];
      expect(Math.min(...margins)).toBeGreaterThan(0);
    }
  });
});
