import fc from 'fast-check';
import { buildLayout } from '../../../test/builders';
import { layoutArbitrary } from '../../../test/layoutArbitraries';
import { calculateEnlargedSize, snapDrag } from './canvasGeometry';
import { isAreaInGrid } from './cellAreas';
import { calculateGridGeometry } from '../deck/gridGeometry';

const PHONE_CANVAS = { width: 346, height: 540 };
const LAYOUT = buildLayout();
const GEOMETRY = calculateGridGeometry(LAYOUT, PHONE_CANVAS);
const handleArbitrary = fc.constantFrom('body', 'topLeft', 'bottomRight');

test.each([
  ['body', 0.4, 0.6, { row: 2, col: 1, w: 1, h: 1 }],
  ['body', 0, 4, { row: 1, col: 5, w: 1, h: 1 }],
  ['bottomRight', 1, 1, { row: 1, col: 1, w: 2, h: 2 }],
  ['bottomRight', 9, -9, { row: 1, col: 1, w: 3, h: 1 }],
  ['topLeft', -1, -9, { row: 0, col: 0, w: 2, h: 2 }],
] as const)(
  'in a wrapped grid, a drag of %s by %d and %d cells snaps to %j',
  (handle, columnCount, rowCount, expected) => {
    const offset = {
      x: columnCount * (GEOMETRY.cellWidth + GEOMETRY.gap),
      y: rowCount * (GEOMETRY.cellHeight + GEOMETRY.gap),
    };
    expect(
      snapDrag(
        { row: 1, col: 1, w: 1, h: 1 },
        handle,
        offset,
        LAYOUT,
        GEOMETRY,
      ),
    ).toEqual(expected);
  },
);

test('any drag snaps to an area in the grid', () => {
  const distanceArbitrary = fc.integer({ min: -900, max: 900 });
  fc.assert(
    fc.property(
      layoutArbitrary,
      handleArbitrary,
      distanceArbitrary,
      distanceArbitrary,
      (layout, handle, x, y) => {
        const geometry = calculateGridGeometry(layout, PHONE_CANVAS);
        expect(
          isAreaInGrid(
            snapDrag(layout.controls[0], handle, { x, y }, layout, geometry),
            layout,
          ),
        ).toBe(true);
      },
    ),
  );
});

test('a drag without movement snaps to the same area', () => {
  fc.assert(
    fc.property(layoutArbitrary, handleArbitrary, (layout, handle) => {
      const [control] = layout.controls;
      const geometry = calculateGridGeometry(layout, PHONE_CANVAS);
      expect(control).toMatchObject(
        snapDrag(control, handle, { x: 0, y: 0 }, layout, geometry),
      );
    }),
  );
});

test('the enlarged cells of any grid are at least 44 dp', () => {
  fc.assert(
    fc.property(layoutArbitrary, layout => {
      const { cellWidth, cellHeight } = calculateGridGeometry(
        layout,
        calculateEnlargedSize(layout, PHONE_CANVAS),
      );
      expect(Math.min(cellWidth, cellHeight)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('the largest grid needs no horizontal scrolling on a phone', () => {
  expect(
    calculateEnlargedSize(buildLayout({ rows: 8, cols: 12 }), PHONE_CANVAS)
      .width,
  ).toBe(PHONE_CANVAS.width);
});
