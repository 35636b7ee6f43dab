import type {
  Cell,
  CellArea,
  Control,
  ControlTemplate,
  GridSize,
  Layout,
} from '../../types/layout';
import {
  areAreasOverlapping,
  findNearestArea,
  isAreaFree,
  isAreaInGrid,
  listFreeAreas,
  SINGLE_CELL,
} from './cellAreas';

// Each edit returns a new layout. null means that the edit would overlap a control or leave the grid.

export interface GridResize {
  layout: Layout;
  /** The controls that the smaller grid has no cell for. They are not in `layout`. */
  droppedControls: Control[];
}

function appendControl(layout: Layout, control: Control): Layout {
  return { ...layout, controls: [...layout.controls, control] };
}

export function updateControl(
  layout: Layout,
  controlId: string,
  changes: Partial<Control>,
): Layout {
  return {
    ...layout,
    controls: layout.controls.map(control =>
      control.id === controlId ? { ...control, ...changes } : control,
    ),
  };
}

export function removeControl(layout: Layout, controlId: string): Layout {
  return {
    ...layout,
    controls: layout.controls.filter(({ id }) => id !== controlId),
  };
}

/** Adds a control that covers `cell`. It gets a single cell if the template's span does not fit. */
export function placeControl(
  layout: Layout,
  template: ControlTemplate,
  cell: Cell,
  id: string,
): Layout | null {
  const cellArea = { row: cell.row, col: cell.col, ...SINGLE_CELL };
  const coveringAreas = listFreeAreas(layout, template).filter(area =>
    areAreasOverlapping(area, cellArea),
  );
  const area = findNearestArea(coveringAreas, cell, layout) ?? cellArea;
  return isAreaFree(layout, area)
    ? appendControl(layout, { ...template, ...area, id })
    : null;
}

/** Adds `control` at its full span, in the free area nearest to its position. */
export function insertControl(layout: Layout, control: Control): Layout | null {
  const area = findNearestArea(listFreeAreas(layout, control), control, layout);
  return area ? appendControl(layout, { ...control, ...area }) : null;
}

/** A control that moves by less than its `span` vacates only the strip at its trailing edge. */
function calculateSwapOffset(distance: number, span: number): number {
  return -Math.sign(distance) * Math.max(Math.abs(distance), span);
}

function calculateDisplacement(source: CellArea, target: Cell): Cell {
  const rowDistance = target.row - source.row;
  const colDistance = target.col - source.col;
  return rowDistance === 0 || colDistance === 0
    ? {
        row: calculateSwapOffset(rowDistance, source.h),
        col: calculateSwapOffset(colDistance, source.w),
      }
    : { row: -rowDistance, col: -colDistance };
}

/** Moves `control` to `cell`. The controls that it lands on swap into the area that it vacates. */
export function moveControl(
  layout: Layout,
  control: Control,
  cell: Cell,
): Layout | null {
  const moved = { ...control, row: cell.row, col: cell.col };
  const offset = calculateDisplacement(control, cell);
  const displaced = layout.controls
    .filter(
      other => other.id !== control.id && areAreasOverlapping(other, moved),
    )
    .map(other => ({
      ...other,
      row: other.row + offset.row,
      col: other.col + offset.col,
    }));
  const changed = [moved, ...displaced];
  const result = changed.reduce(
    (updated, other) => updateControl(updated, other.id, other),
    layout,
  );
  return changed.every(area => isAreaFree(result, area, area.id))
    ? result
    : null;
}

/** Moves `control` to the first position along `direction` that accepts it. */
export function nudgeControl(
  layout: Layout,
  control: Control,
  direction: Cell,
): Layout | null {
  for (
    let distance = 1;
    distance < Math.max(layout.rows, layout.cols);
    distance++
  ) {
    const result = moveControl(layout, control, {
      row: control.row + direction.row * distance,
      col: control.col + direction.col * distance,
    });
    if (result) {
      return result;
    }
  }
  return null;
}

export function resizeControl(
  layout: Layout,
  control: Control,
  { row, col, w, h }: CellArea,
): Layout | null {
  const area = { row, col, w, h };
  return isAreaFree(layout, area, control.id)
    ? updateControl(layout, control.id, area)
    : null;
}

/**
 * Changes the grid's size. A control across the new edge is cropped. A control beyond it moves to
 * the nearest free area, as a single cell if necessary, and is dropped only if the grid is full.
 */
export function resizeGrid(
  layout: Layout,
  { rows, cols }: GridSize,
): GridResize {
  const isOriginInGrid = (control: Control) =>
    isAreaInGrid({ ...control, ...SINGLE_CELL }, { rows, cols });
  const controls = layout.controls.filter(isOriginInGrid).map(control => ({
    ...control,
    w: Math.min(control.w, cols - control.col),
    h: Math.min(control.h, rows - control.row),
  }));
  const resize: GridResize = {
    layout: { ...layout, rows, cols, controls },
    droppedControls: [],
  };
  for (const control of layout.controls.filter(
    other => !isOriginInGrid(other),
  )) {
    const relocated =
      insertControl(resize.layout, control) ??
      insertControl(resize.layout, { ...control, ...SINGLE_CELL });
    if (relocated) {
      resize.layout = relocated;
    } else {
      resize.droppedControls.push(control);
    }
  }
  return resize;
}
