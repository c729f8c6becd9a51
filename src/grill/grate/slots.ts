import { clamp } from '../../core/clamp';
import type { Size } from '../../ui/useLayoutSize';

export const SLOT_COUNT = 12;

/** Spreads the first items out from the middle, which leaves them room. */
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
  rowCount: number;
  slotWidth: number;
  slotHeight: number;
  /** The slot's size as a multiple of BASE_SLOT_SIZE. */
  scale: number;
}

/** Chooses the grid that gives all slots the largest cards within `size`. */
export function computeSlotGrid({ width, height }: Size): SlotGrid {
  const grids = COLUMN_COUNTS.map((columnCount) => {
    const rowCount = SLOT_COUNT / columnCount;
    const slotWidth = (width - 2 * GRATE_PADDING) / columnCount;
    const slotHeight = (height - 2 * GRATE_PADDING) / rowCount;
    const scale = Math.min(slotWidth / BASE_SLOT_SIZE.width, slotHeight / BASE_SLOT_SIZE.height);
    return { columnCount, rowCount, slotWidth, slotHeight, scale };
  });
  return grids.reduce((best, grid) => (grid.scale > best.scale ? grid : best));
}

/** A wide grid is the transpose of a tall one, so items keep their neighbours when the phone turns. */
function getSlotCell({ columnCount, rowCount }: SlotGrid, slotIndex: number) {
  return columnCount < rowCount
    ? { columnIndex: slotIndex % columnCount, rowIndex: Math.floor(slotIndex / columnCount) }
    : { columnIndex: Math.floor(slotIndex / rowCount), rowIndex: slotIndex % rowCount };
}

/** Returns the slot at an offset from `slotIndex`, stopping at the edges of the grid. */
function getOffsetSlotIndex(
  grid: SlotGrid,
  slotIndex: number,
  columnOffset: number,
  rowOffset: number,
): number {
  const { columnCount, rowCount } = grid;
  const cell = getSlotCell(grid, slotIndex);
  const columnIndex = clamp(cell.columnIndex + columnOffset, 0, columnCount - 1);
  const rowIndex = clamp(cell.rowIndex + rowOffset, 0, rowCount - 1);
  return columnCount < rowCount
    ? rowIndex * columnCount + columnIndex
    : columnIndex * rowCount + rowIndex;
}

export function getSlotFrame(grid: SlotGrid, slotIndex: number) {
  const { columnIndex, rowIndex } = getSlotCell(grid, slotIndex);
  return {
    left: GRATE_PADDING + columnIndex * grid.slotWidth,
    top: GRATE_PADDING + rowIndex * grid.slotHeight,
    width: grid.slotWidth,
    height: grid.slotHeight,
  };
}

export function isSlotAboveFree(
  grid: SlotGrid,
  slotIndex: number,
  items: { slotIndex: number }[],
): boolean {
  const aboveIndex = getOffsetSlotIndex(grid, slotIndex, 0, -1);
  return aboveIndex !== slotIndex && !items.some((item) => item.slotIndex === aboveIndex);
}

/** Returns the slot nearest to `slotIndex` after moving it by `deltaX` and `deltaY` points. */
export function findDropSlotIndex(
  grid: SlotGrid,
  slotIndex: number,
  deltaX: number,
  deltaY: number,
): number {
  const columnOffset = Math.round(deltaX / grid.slotWidth);
  return getOffsetSlotIndex(grid, slotIndex, columnOffset, Math.round(deltaY / grid.slotHeight));
}
