import type {
  Cell,
  CellArea,
  CellSpan,
  GridSize,
  Layout,
} from '../../types/layout';

export const SINGLE_CELL: CellSpan = { w: 1, h: 1 };

export function areAreasOverlapping(
  first: CellArea,
  second: CellArea,
): boolean {
  return (
    first.col < second.col + second.w &&
    second.col < first.col + first.w &&
    first.row < second.row + second.h &&
    second.row < first.row + first.h
  );
}

export function areAreasEqual(first: CellArea, second: CellArea): boolean {
  return (
    first.row === second.row &&
    first.col === second.col &&
    first.w === second.w &&
    first.h === second.h
  );
}

export function isAreaInGrid(
  { row, col, w, h }: CellArea,
  { rows, cols }: GridSize,
): boolean {
  return (
    row >= 0 &&
    col >= 0 &&
    w >= 1 &&
    h >= 1 &&
    row + h <= rows &&
    col + w <= cols
  );
}

/** Reports whether `area` is in the grid and overlaps no control other than `ignoredControlId`. */
export function isAreaFree(
  layout: Layout,
  area: CellArea,
  ignoredControlId?: string,
): boolean {
  return (
    isAreaInGrid(area, layout) &&
    layout.controls.every(
      control =>
        control.id === ignoredControlId || !areAreasOverlapping(control, area),
    )
  );
}

/** Returns every cell, row by row. */
export function listCells({ rows, cols }: GridSize): Cell[] {
  return Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
  }));
}

/** Returns every free area of the given span, row by row. */
export function listFreeAreas(layout: Layout, { w, h }: CellSpan): CellArea[] {
  return listCells(layout)
    .map(cell => ({ ...cell, w, h }))
    .filter(area => isAreaFree(layout, area));
}

/**
 * Returns the area that starts nearest to `cell`. An area that crosses the middle column boundary
 * is the last choice, because a control there stops the layout from wrapping into equal halves.
 */
export function findNearestArea(
  areas: readonly CellArea[],
  cell: Cell,
  { rows, cols }: GridSize,
): CellArea | undefined {
  const middle = Math.ceil(cols / 2);
  const calculateCost = ({ row, col, w }: CellArea) =>
    Math.hypot(row - cell.row, col - cell.col) +
    (col < middle && col + w > middle ? rows + cols : 0);
  return [...areas].sort(
    (first, second) => calculateCost(first) - calculateCost(second),
  )[0];
}
