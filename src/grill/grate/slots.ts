import { clamp } from '../../core/clamp';
import type { Size } from '../../ui/useLayoutSize';

export const SLOT_COUNT = 12;

/** On a phone this spreads the first items out from the middle, which leaves them room. */
const SLOT_FILL_ORDER = [4, 6, 8, 10, 0, 2, 3, 5, 1, 7, 9, 11];
const COLUMN_COUNTS = [2, 3, 4, 6];
const GRATE_PADDING = 8;
/** The slot at scale 1. It is wide, so that a banner on a phone does not change the columns. */
const BASE_SLOT_SIZE = { width: 112, height: 80 };

export function findFreeSlotIndex(items: { slotIndex: number }[]): number | null {
  return (
    SLOT_FILL_ORDER.find((index) => !items.some(({ slotIndex }) => slotIndex === index)) ?? null
  );
}

export interface SlotGrid {
  columnCount: number;
  slotWidth: number;
  slotHeight: number;
  /** The slot's size as a multiple of BASE_SLOT_SIZE. */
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

export function isSlotAboveFree(
  grid: SlotGrid,
  slotIndex: number,
  items: { slotIndex: number }[],
): boolean {
  const aboveIndex = slotIndex - grid.columnCount;
  return aboveIndex >= 0 && !items.some((item) => item.slotIndex === aboveIndex);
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
