import fc from 'fast-check';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../src/constants/limits';
import type { Layout } from '../src/types/layout';
import { placeControl } from '../src/utils/layouts/layoutEdits';
import { buildControl, buildLayout } from './builders';

export const gridSizeArbitrary = fc.record({
  rows: fc.integer({ min: 1, max: MAX_ROW_COUNT }),
  cols: fc.integer({ min: 1, max: MAX_COLUMN_COUNT }),
});

export const areaArbitrary = fc.record({
  row: fc.nat(MAX_ROW_COUNT - 1),
  col: fc.nat(MAX_COLUMN_COUNT - 1),
  w: fc.integer({ min: 1, max: 3 }),
  h: fc.integer({ min: 1, max: 3 }),
});

/** Valid layouts with at least one control, from sparse to full. */
export const layoutArbitrary = fc
  .tuple(
    gridSizeArbitrary,
    fc.array(areaArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  )
  .map(([{ rows, cols }, areas]) =>
    areas.reduce(
      (layout, { row, col, w, h }, index) =>
        placeControl(
          layout,
          buildControl({ w, h }),
          { row: row % rows, col: col % cols },
          `control-${index}`,
        ) ?? layout,
      buildLayout({ rows, cols, controls: [] }),
    ),
  );

/** Returns "row,col" once for each control that covers the cell. It shares no code with the app's geometry. */
export function listCoveredCells({ controls }: Layout): string[] {
  return controls.flatMap(({ row, col, w, h }) =>
    Array.from(
      { length: w * h },
      (_, index) => `${row + Math.floor(index / w)},${col + (index % w)}`,
    ),
  );
}
