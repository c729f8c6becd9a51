import { clamp } from '../../core/clamp';
import type { Size } from '../../ui/useLayoutSize';

export const SLOT_COUNT = 12;

/** The first three slots are far enough apart for enlarged cards. */
const SLOT_FILL_ORDER = [4, 9, 11, 7, 0, 2, 3, 5, 6, 8, 1, 10];
const COLUMN_COUNTS = [2, 3, 4, 6];
const GRATE_PADDING = 8;
/** The preferred shape. It is wide, so that a banner on a phone does not change the columns. */
const SLOT_ASPECT_RATIO = 1.24;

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
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** Chooses the grid that gives all slots the largest cards within `size`. */
export function computeSlotGrid({ width, height }: Size): SlotGrid {
  const grids = COLUMN_COUNTS.map((columnCount) => {
    const rowCount = SLOT_COUNT / columnCount;
    const slotWidth = (width - 2 * GRATE_PADDING) / columnCount;
    const slotHeight = (height - 2 * GRATE_PADDING) / rowCount;
    return { columnCount, rowCount, slotWidth, slotHeight };
  });
  const getCardWidth = ({ slotWidth, slotHeight }: SlotGrid) =>
    Math.min(slotWidth, slotHeight * SLOT_ASPECT_RATIO);
  return grids.reduce((best, grid) => (getCardWidth(grid) > getCardWidth(best) ? grid : best));
}

/** A wide grid is the transpose of a tall one, so items keep their neighbours when the phone turns. */
export function getSlotCell({ columnCount, rowCount }: SlotGrid, slotIndex: number) {
  return columnCount < rowCount
    ? { columnIndex: slotIndex % columnCount, rowIndex: Math.floor(slotIndex / columnCount) }
    : { columnIndex: Math.floor(slotIndex / rowCount), rowIndex: slotIndex % rowCount };
}

/** With a `scale` above 1, the frame grows from the slot's centre and stays within the grid. */
export function getSlotFrame(grid: SlotGrid, slotIndex: number, scale = 1): Frame {
  const { columnIndex, rowIndex } = getSlotCell(grid, slotIndex);
  const getOffset = (index: number, count: number) =>
    clamp(index - (scale - 1) / 2, 0, count - scale);
  return {
    left: GRATE_PADDING + getOffset(columnIndex, grid.columnCount) * grid.slotWidth,
    top: GRATE_PADDING + getOffset(rowIndex, grid.rowCount) * grid.slotHeight,
    width: grid.slotWidth * scale,
    height: grid.slotHeight * scale,
  };
}

export function containsPoint({ left, top, width, height }: Frame, x: number, y: number): boolean {
  return x >= left && x < left + width && y >= top && y < top + height;
}

/** Returns the slot nearest to `slotIndex` after moving it by `deltaX` and `deltaY` points. */
export function findDropSlotIndex(
  grid: SlotGrid,
  slotIndex: number,
  deltaX: number,
  deltaY: number,
): number {
  const { columnCount, rowCount, slotWidth, slotHeight } = grid;
  const cell = getSlotCell(grid, slotIndex);
  const columnIndex = clamp(cell.columnIndex + Math.round(deltaX / slotWidth), 0, columnCount - 1);
  const rowIndex = clamp(cell.rowIndex + Math.round(deltaY / slotHeight), 0, rowCount - 1);
  return columnCount < rowCount
    ? rowIndex * columnCount + columnIndex
    : columnIndex * rowCount + rowIndex;
}
