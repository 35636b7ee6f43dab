import fc from 'fast-check';
import {
  calculateControlFrame,
  calculateGridGeometry,
  findWrapColumnIndex,
  type Frame,
} from './gridGeometry';

function createFullGrid(rows: number, cols: number) {
  const controls = Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
    w: 1,
    h: 1,
  }));
  return { rows, cols, controls };
}

const sideArbitrary = fc.integer({ min: 60, max: 1400 });
const placementArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 8 }),
    fc.integer({ min: 1, max: 12 }),
    sideArbitrary,
    sideArbitrary,
  )
  .map(([rows, cols, width, height]) => {
    const grid = createFullGrid(rows, cols);
    const geometry = calculateGridGeometry(grid, { width, height });
    return {
      width,
      height,
      frames: grid.controls.map(control =>
        calculateControlFrame(control, geometry),
      ),
    };
  });

test('8 by 4 wraps in the middle in a pane that is taller than wide', () => {
  expect(
    calculateGridGeometry(createFullGrid(4, 8), { width: 366, height: 590 })
      .wrapColumnIndex,
  ).toBe(4);
});

test('8 by 4 does not wrap in landscape', () => {
  expect(
    calculateGridGeometry(createFullGrid(4, 8), { width: 990, height: 780 })
      .wrapColumnIndex,
  ).toBeNull();
});

test('a control across the middle moves the wrap to the nearest free boundary', () => {
  expect(
    findWrapColumnIndex({
      rows: 4,
      cols: 8,
      controls: [{ row: 0, col: 3, w: 3, h: 1 }],
    }),
  ).toBe(3);
});

test('a control across the whole width prevents wrapping', () => {
  expect(
    findWrapColumnIndex({
      rows: 4,
      cols: 8,
      controls: [{ row: 0, col: 0, w: 8, h: 1 }],
    }),
  ).toBeNull();
});

test('every control of any grid lies inside its pane', () => {
  fc.assert(
    fc.property(placementArbitrary, ({ width, height, frames }) =>
      frames.every(
        frame =>
          Math.min(
            frame.left,
            frame.top,
            width - frame.left - frame.width,
            height - frame.top - frame.height,
          ) > -1e-6,
      ),
    ),
  );
});

test('no two controls of any grid overlap', () => {
  const areSeparate = (first: Frame, second: Frame) =>
    Math.abs(first.left - second.left) >= first.width ||
    Math.abs(first.top - second.top) >= first.height;
  fc.assert(
    fc.property(placementArbitrary, ({ frames }) =>
      frames.every((frame, index) =>
        frames.slice(0, index).every(other => areSeparate(frame, other)),
      ),
    ),
  );
});
