import { clamp } from '../../core/clamp';
import type { Size } from '../../ui/useLayoutSize';

export const SLOT_COUNT = 12;

/** Fills the middle of the grate first. */
const SLOT_FILL_ORDER = [4, 7, 5, 6, 3, 8, 1, 10, 2, 9, 0, 11];
const COLUMN_COUNTS = [2, 3, 4, 6];
const GRATE_PADDING = 8;
/** The size of a slot at scale 1. */
const BASE_SLOT_SIZE = { width: 112, height: 104 };

export function findFreeSlotIndex(items: { slotIndex: number }[]): number | null {
  return (
    SLOT_FILL_ORDER.find((index) => !items.some(({ slotIndex }) => slotIndex === index)) ?? null
  );
}

export interface SlotGrid {
  columnCount: number;
  slotWidth: number;
  slotHeight: number;
  /** How much larger than on a typical phone a card can be. */
  scale: number;
}

/** Chooses the grid that gives all slots the largest cards within `size`. */
export function computeSlotGrid({ width, height }: Size): SlotGrid {
  const grids = COLUMN_COUNTS.map((columnCount) => {
    const slotWidth = (width - 2 * GRATE_PADDING) / columnCount;
    const slotHeight = (height - 2 * GRATE_PADDING) / (SLOT_COUNT / columnCount);
    const scale = Math.min(slotWidth / BASE_SLOT_SIZE.width, slotHeight / BASE_SLOT_SIZE.height);
    return { columnCount, slotWidth, slotHeight, scale };
  });
  return grids.reduce((best, grid) => (grid.scale > best.scale ? grid : best));
}

export function getSlotFrame({ columnCount, slotWidth, slotHeight }: SlotGrid, slotIndex: number) {
  return {
    left: GRATE_PADDING + (slotIndex % columnCount) * slotWidth,
    top: GRATE_PADDING + Math.floor(slotIndex / columnCount) * slotHeight,
    width: slotWidth,
    height: slotHeight,
  };
}

/** Returns the slot nearest to `slotIndex` after moving it by `deltaX` and `deltaY` points. */
export function findDropSlotIndex(
  grid: SlotGrid,
  slotIndex: number,
  deltaX: number,
  deltaY: number,
): number {
  const { columnCount, slotWidth, slotHeight } = grid;
  const columnIndex = (slotIndex % columnCount) + Math.round(deltaX / slotWidth);
  const rowIndex = Math.floor(slotIndex / columnCount) + Math.round(deltaY / slotHeight);
  const lastRowIndex = SLOT_COUNT / columnCount - 1;
  return clamp(rowIndex, 0, lastRowIndex) * columnCount + clamp(columnIndex, 0, columnCount - 1);
}
