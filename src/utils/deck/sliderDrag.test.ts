import { calculateStepLength, measureSliderMove } from './sliderDrag';

const TRACK = { isVertical: true, breadth: 80, stepLength: 2 };

test('up increases a vertical slider', () => {
  expect(measureSliderMove(TRACK, { x: 0, y: 10 }, { x: 5, y: -10 })).toBe(10);
});

test('right increases a horizontal slider', () => {
  expect(
    measureSliderMove(
      { ...TRACK, isVertical: false },
      { x: 0, y: 0 },
      { x: 20, y: 5 },
    ),
  ).toBe(10);
});

test('a finger off the track moves the slider more finely', () => {
  expect(measureSliderMove(TRACK, { x: 100, y: 10 }, { x: 100, y: -10 })).toBe(
    5,
  );
});

test('the thumb of a long slider stays under the finger', () => {
  expect(calculateStepLength(300, 100)).toBe(3);
});

test('a short slider keeps steps that a finger can select', () => {
  expect(calculateStepLength(50, 100)).toBe(1.6);
});
