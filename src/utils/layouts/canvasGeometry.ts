import { MIN_TOUCH_SIZE } from '../../constants/design';
import type { Size } from '../../types/common';
import type { Point } from '../../types/deck';
import type { CellArea, GridSize, Layout } from '../../types/layout';
import { isAreaInGrid, listCells } from './cellAreas';
import {
  calculateControlFrame,
  calculateGridGeometry,
  type GridGeometry,
} from '../deck/gridGeometry';
import { clamp } from '../number';

/** The part of a control that a finger drags. */
export type DragHandle = 'body' | 'topLeft' | 'bottomRight';

const ENLARGED_CELL: Size = { width: 48, height: 54 };

export function areCellsTouchable(layout: Layout, size: Size): boolean {
  const { cellWidth, cellHeight, gap } = calculateGridGeometry(layout, size);
  return Math.min(cellWidth, cellHeight) + gap >= MIN_TOUCH_SIZE;
}

/** Returns a size with touchable cells. It is wider than `viewport` only if wrapping is not enough. */
export function calculateEnlargedSize(layout: Layout, viewport: Size): Size {
  const { width, height, cellWidth, cellHeight } = calculateGridGeometry(
    layout,
    { ...viewport, height: Infinity },
  );
  return {
    width: Math.max((width * ENLARGED_CELL.width) / cellWidth, viewport.width),
    height: Math.max(
      (height * ENLARGED_CELL.height) / cellHeight,
      viewport.height,
    ),
  };
}

/** Returns the first column, and the one after the last, of the wrapped part that has `columnIndex`. */
function getColumnBounds(
  columnIndex: number,
  { cols }: GridSize,
  { wrapColumnIndex }: GridGeometry,
): [number, number] {
  const boundary = wrapColumnIndex ?? cols;
  return columnIndex < boundary ? [0, boundary] : [boundary, cols];
}

function snapMove(
  area: CellArea,
  offset: Point,
  grid: GridSize,
  geometry: GridGeometry,
): CellArea {
  const origin = calculateControlFrame(area, geometry);
  const measureDistance = (candidate: CellArea) => {
    const { left, top } = calculateControlFrame(candidate, geometry);
    return Math.hypot(
      left - origin.left - offset.x,
      top - origin.top - offset.y,
    );
  };
  return listCells(grid)
    .map(cell => ({ ...cell, w: area.w, h: area.h }))
    .filter(candidate => {
      const [, endColumnIndex] = getColumnBounds(candidate.col, grid, geometry);
      return isAreaInGrid(candidate, { rows: grid.rows, cols: endColumnIndex });
    })
    .reduce((nearest, candidate) =>
      measureDistance(candidate) < measureDistance(nearest)
        ? candidate
        : nearest,
    );
}

/**
 * Returns the cells that `area` snaps to after a drag of `handle` by `offset` dp. The result is in
 * the grid and on one side of the wrap boundary, but it can overlap other controls.
 */
export function snapDrag(
  area: CellArea,
  handle: DragHandle,
  offset: Point,
  grid: GridSize,
  geometry: GridGeometry,
): CellArea {
  if (handle === 'body') {
    return snapMove(area, offset, grid, geometry);
  }
  const { row, col, w, h } = area;
  const [startColumnIndex, endColumnIndex] = getColumnBounds(
    col,
    grid,
    geometry,
  );
  const columnOffset = Math.round(
    offset.x / (geometry.cellWidth + geometry.gap),
  );
  const rowOffset = Math.round(offset.y / (geometry.cellHeight + geometry.gap));
  if (handle === 'bottomRight') {
    return {
      row,
      col,
      w: clamp(w + columnOffset, 1, endColumnIndex - col),
      h: clamp(h + rowOffset, 1, grid.rows - row),
    };
  }
  const topRow = clamp(row + rowOffset, 0, row + h - 1);
  const leftColumn = clamp(col + columnOffset, startColumnIndex, col + w - 1);
  return {
    row: topRow,
    col: leftColumn,
    w: col + w - leftColumn,
    h: row + h - topRow,
  };
}
