import fc from 'fast-check';
import {
  changePadFingers,
  isPadTap,
  movePadDrag,
  SCROLL_GAIN,
  startPadDrag,
} from './padDrag';

const TOUCH = startPadDrag({ x: 0, y: 0 }, 1, 0);

test('scrolling loses no fraction of a point on any path', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: -300, max: 300, noNaN: true })),
      positions => {
        let drag = TOUCH;
        let outputSum = 0;
        for (const y of [20, ...positions]) {
          drag = movePadDrag(drag, 'scroll', { x: 0, y }, 0);
          outputSum += drag.output.y;
        }
        expect(Math.abs(outputSum + drag.point.y * SCROLL_GAIN)).toBeLessThan(
          1 + 1e-6,
        );
      },
    ),
  );
});

test('a fast move takes the pointer farther than a slow one', () => {
  const measureOutput = (durationMs: number) =>
    movePadDrag(TOUCH, 'trackpad', { x: 20, y: 0 }, durationMs).output.x;
  expect(measureOutput(16)).toBeGreaterThan(3 * measureOutput(500));
});

test('a second finger that lands does not count as movement', () => {
  const point = { x: 40, y: 0 };
  expect(
    movePadDrag(changePadFingers(TOUCH, point, 2), 'trackpad', point, 16)
      .output,
  ).toEqual({ x: 0, y: 0 });
});

test('the sideways drift of a long swipe never becomes a step', () => {
  let drag = TOUCH;
  for (let moveIndex = 1; moveIndex <= 10; moveIndex++) {
    drag = movePadDrag(
      drag,
      'steps',
      { x: moveIndex * 8, y: moveIndex * 25 },
      0,
    );
    expect(drag.output).toEqual({ x: 0, y: 1 });
  }
});

test.each([
  [2, 100, true],
  [2, 800, false],
  [30, 100, false],
])('a touch of %d dp and %d ms is a tap: %s', (x, durationMs, expected) => {
  expect(
    isPadTap(movePadDrag(TOUCH, 'trackpad', { x, y: 0 }, 50), durationMs),
  ).toBe(expected);
});
