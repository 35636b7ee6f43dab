import fc from 'fast-check';
import {
  createStepScale,
  findNearestStepIndex,
  formatStep,
  getStepValue,
} from './stepScale';

const scaleArbitrary = fc
  .tuple(
    fc.integer({ min: -9999, max: 9999 }),
    fc.integer({ min: 1, max: 9999 }),
    fc.integer({ min: 1, max: 500 }),
  )
  .map(
    ([min, length, step]) =>
      createStepScale({
        min: min / 100,
        max: (min + length) / 100,
        step: step / 100,
      })!,
  );

test('three steps of 0.1 are exactly 0.3', () => {
  expect(getStepValue(createStepScale({ min: 0, max: 1, step: 0.1 })!, 3)).toBe(
    0.3,
  );
});

test('the first and last steps of any scale are its minimum and maximum', () => {
  fc.assert(
    fc.property(scaleArbitrary, scale => {
      expect([
        getStepValue(scale, 0),
        getStepValue(scale, scale.stepCount),
      ]).toEqual([scale.min, scale.max]);
    }),
  );
});

test('the value of any step maps back to that step', () => {
  fc.assert(
    fc.property(scaleArbitrary, fc.nat(), (scale, seed) => {
      const stepIndex = seed % (scale.stepCount + 1);
      expect(findNearestStepIndex(scale, getStepValue(scale, stepIndex))).toBe(
        stepIndex,
      );
    }),
  );
});

test('a reported value outside the range maps to the nearer end', () => {
  const scale = createStepScale({ min: 10, max: 20 })!;
  expect([-5, 99].map(value => findNearestStepIndex(scale, value))).toEqual([
    0, 10,
  ]);
});

test.each([{}, { min: 0 }, { min: 5, max: 5 }, { min: 9, max: 1 }])(
  'the range %j has no scale',
  range => {
    expect(createStepScale(range)).toBeNull();
  },
);

test.each([
  [5, '+5'],
  [-2, '−2'],
  [0, ''],
])('%d steps of an endless control read "%s"', (stepIndex, expectedText) => {
  expect(formatStep(null, stepIndex)).toBe(expectedText);
});
