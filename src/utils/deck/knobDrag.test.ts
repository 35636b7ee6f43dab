import fc from 'fast-check';
import type { Point } from '../../types/deck';
import { moveKnobDrag, startKnobDrag } from './knobDrag';

const RADIUS = 60;

function measureRotation([start, ...points]: Point[]): number {
  return points.reduce(
    (drag, point) => moveKnobDrag(drag, point, RADIUS),
    startKnobDrag(start),
  ).rotationDegrees;
}

function tracePath(getPoint: (ratio: number) => Point): Point[] {
  return Array.from({ length: 201 }, (_, index) => getPoint(index / 200));
}

function traceArc(
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
): Point[] {
  return tracePath(ratio => {
    const radians = ((startDegrees + sweepDegrees * ratio) * Math.PI) / 180;
    return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
  });
}

function traceLine(from: Point, dx: number, dy: number): Point[] {
  return tracePath(ratio => ({
    x: from.x + dx * ratio,
    y: from.y + dy * ratio,
  }));
}

test('any circular drag turns the knob by its own angle, across the 180° boundary too', () => {
  const sweepArbitrary = fc
    .integer({ min: -900, max: 900 })
    .filter(degrees => Math.abs(degrees) > 15);
  fc.assert(
    fc.property(
      fc.integer({ min: 25, max: 150 }),
      fc.nat(359),
      sweepArbitrary,
      (radius, startDegrees, sweepDegrees) => {
        expect(
          measureRotation(traceArc(radius, startDegrees, sweepDegrees)),
        ).toBeCloseTo(sweepDegrees);
      },
    ),
  );
});

test('no move of any path turns the knob by more than 3° for each dp, even through the center', () => {
  const createPointArbitrary = (limit: number) => {
    const coordinate = fc.integer({ min: -limit, max: limit });
    return fc.record({ x: coordinate, y: coordinate });
  };
  fc.assert(
    fc.property(
      createPointArbitrary(30),
      fc.array(createPointArbitrary(8), { minLength: 60 }),
      (start, moves) => {
        let drag = startKnobDrag(start);
        for (const { x, y } of moves) {
          const next = moveKnobDrag(
            drag,
            { x: drag.point.x + x, y: drag.point.y + y },
            RADIUS,
          );
          expect(
            Math.abs(next.rotationDegrees - drag.rotationDegrees),
          ).toBeLessThanOrEqual(3 * Math.hypot(x, y));
          drag = next;
        }
      },
    ),
  );
});

test('a finger that settles after touch-down turns nothing', () => {
  expect(measureRotation(traceLine({ x: 40, y: 20 }, 2, 3))).toBe(0);
});

test.each([
  ['up', 0, -100, 100],
  ['down', 0, 100, -100],
  ['right', 100, 0, 100],
  ['left', -100, 0, -100],
])(
  'a straight drag %s from the center turns 1° for each dp',
  (_direction, dx, dy, expectedDegrees) => {
    expect(measureRotation(traceLine({ x: 0, y: 0 }, dx, dy))).toBeCloseTo(
      expectedDegrees,
    );
  },
);

test('a straight drag across the center does not reverse there', () => {
  expect(measureRotation(traceLine({ x: 1, y: 50 }, 0, -100))).toBeCloseTo(100);
});

test('a straight drag that starts along the rim keeps turning past a quarter turn', () => {
  expect(measureRotation(traceLine({ x: -45, y: 0 }, 0, -300))).toBeGreaterThan(
    280,
  );
});

test('a drag that starts at the center and then circles becomes circular', () => {
  const measureRevolutions = (count: number) =>
    measureRotation([
      ...traceLine({ x: 0, y: 0 }, 0, -50),
      ...traceArc(50, 0, 360 * count),
    ]);
  expect(
    Math.abs(measureRevolutions(2) - measureRevolutions(1) - 360),
  ).toBeLessThan(10);
});

test('the same arc length turns the knob half as far at twice the radius', () => {
  const measureArc = (radius: number) =>
    measureRotation(traceArc(radius, 0, ((80 / radius) * 180) / Math.PI));
  expect(measureArc(100)).toBeCloseTo(measureArc(50) / 2);
});
