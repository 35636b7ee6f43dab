import type { Size } from '../../types/common';
import type { CellArea, GridSize } from '../../types/layout';
import { clamp } from '../number';

type Grid = GridSize & { controls: CellArea[] };

export interface Frame extends Size {
  left: number;
  top: number;
}

/** The cells of a layout, centered in the available size. */
export interface GridGeometry extends Frame {
  cellWidth: number;
  cellHeight: number;
  gap: number;
  /** Columns from this index on are drawn below the others. Null if the layout does not wrap. */
  wrapColumnIndex: number | null;
  /** The row count of the layout before wrapping. */
  rowCount: number;
}

const MAX_GAP = 10;
const GAP_RATIO = 0.105;
const MAX_WIDTH_TO_HEIGHT = 1.75;
const MAX_HEIGHT_TO_WIDTH = 1.5;

/** Returns the column boundary nearest the middle that no control crosses, or null if each is crossed. */
export function findWrapColumnIndex({ cols, controls }: Grid): number | null {
  const getDistance = (columnIndex: number) => Math.abs(columnIndex - cols / 2);
  const boundaries = Array.from({ length: cols - 1 }, (_, index) => index + 1)
    .filter(boundary =>
      controls.every(({ col, w }) => col >= boundary || col + w <= boundary),
    )
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) || second - first,
    );
  return boundaries[0] ?? null;
}

function fitCells(
  { rows, cols }: Grid,
  size: Size,
  wrapColumnIndex: number | null,
): GridGeometry {
  const [columnCount, rowCount] =
    wrapColumnIndex === null
      ? [cols, rows]
      : [Math.max(wrapColumnIndex, cols - wrapColumnIndex), rows * 2];
  const pitch = Math.min(size.width / columnCount, size.height / rowCount);
  const gap = clamp(Math.round(pitch * GAP_RATIO), 0, MAX_GAP);
  const availableWidth = (size.width + gap) / columnCount - gap;
  const availableHeight = (size.height + gap) / rowCount - gap;
  const cellWidth = Math.min(
    availableWidth,
    availableHeight * MAX_WIDTH_TO_HEIGHT,
  );
  const cellHeight = Math.min(
    availableHeight,
    availableWidth * MAX_HEIGHT_TO_WIDTH,
  );
  const width = (cellWidth + gap) * columnCount - gap;
  const height = (cellHeight + gap) * rowCount - gap;
  return {
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    width,
    height,
    cellWidth,
    cellHeight,
    gap,
    wrapColumnIndex,
    rowCount: rows,
  };
}

/** Wraps the right part of `layout` below the left part when that gives larger cells. */
export function calculateGridGeometry(layout: Grid, size: Size): GridGeometry {
  const getCellSide = ({ cellWidth, cellHeight }: GridGeometry) =>
    Math.min(cellWidth, cellHeight);
  const unwrapped = fitCells(layout, size, null);
  const wrapped = fitCells(layout, size, findWrapColumnIndex(layout));
  return getCellSide(wrapped) > getCellSide(unwrapped) ? wrapped : unwrapped;
}

export function calculateControlFrame(
  { row, col, w, h }: CellArea,
  geometry: GridGeometry,
): Frame {
  const { cellWidth, cellHeight, gap, wrapColumnIndex, rowCount } = geometry;
  const [columnIndex, rowIndex] =
    wrapColumnIndex !== null && col >= wrapColumnIndex
      ? [col - wrapColumnIndex, row + rowCount]
      : [col, row];
  return {
    left: geometry.left + columnIndex * (cellWidth + gap),
    top: geometry.top + rowIndex * (cellHeight + gap),
    width: w * (cellWidth + gap) - gap,
    height: h * (cellHeight + gap) - gap,
  };
}
