import fc from 'fast-check';
import {
  advanceSteps,
  calculateFineGain,
  createStepBatch,
  HYSTERESIS_STEPS,
  mergeStepBatches,
  type StepBatch,
} from './steps';

const distanceArbitrary = fc.double({ min: -20, max: 20, noNaN: true });
const framesArbitrary = fc.array(fc.array(distanceArbitrary, { minLength: 1 }));
const sumValues = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0);

/** Returns one batch for each frame of moves, and the step after each move. */
function runDrag(frames: number[][], stepCount: number | null = null) {
  let current = { position: 0, stepIndex: 0 };
  const stepIndexes = [0];
  const batches = frames.map(distances =>
    distances
      .map((distance): StepBatch => {
        const previous = current;
        current = advanceSteps(previous, distance, stepCount);
        stepIndexes.push(current.stepIndex);
        return createStepBatch(previous.stepIndex, current.stepIndex);
      })
      .reduce(mergeStepBatches),
  );
  return { batches, stepIndexes };
}

test('the deltas of any drag sum to its net movement', () => {
  fc.assert(
    fc.property(framesArbitrary, frames => {
      const deltaSum = sumValues(
        runDrag(frames).batches.map(({ delta }) => delta),
      );
      const error = Math.abs(deltaSum - sumValues(frames.flat()));
      expect(Number.isInteger(deltaSum)).toBe(true);
      expect(error).toBeLessThanOrEqual(0.5 + HYSTERESIS_STEPS + 1e-9);
    }),
  );
});

test('any drag has one tick for each step that it passes', () => {
  fc.assert(
    fc.property(framesArbitrary, frames => {
      const { batches, stepIndexes } = runDrag(frames);
      const passedCounts = stepIndexes
        .slice(1)
        .map((stepIndex, index) => Math.abs(stepIndex - stepIndexes[index]));
      expect(sumValues(batches.map(({ tickCount }) => tickCount))).toBe(
        sumValues(passedCounts),
      );
    }),
  );
});

test('a bounded control stays within its range on any drag', () => {
  fc.assert(
    fc.property(framesArbitrary, frames =>
      runDrag(frames, 10).stepIndexes.every(
        stepIndex => stepIndex >= 0 && stepIndex <= 10,
      ),
    ),
  );
});

test('a tremor at the point of a step does not repeat it', () => {
  const { stepIndexes } = runDrag([[0.75, -0.3, 0.3, -0.3, 0.3]]);
  expect(stepIndexes).toEqual([0, 1, 1, 1, 1, 1]);
});

test('a reversal after an overshoot leaves the end at once', () => {
  expect(runDrag([[50, -1]], 10).stepIndexes).toEqual([0, 10, 9]);
});

test.each([
  [0, 1],
  [40, 1],
  [-100, 0.5],
  [5000, 0.1],
])(
  'a finger %d dp from a track of half-width 40 has gain %d',
  (offset, expectedGain) => {
    expect(calculateFineGain(offset, 40)).toBe(expectedGain);
  },
);
