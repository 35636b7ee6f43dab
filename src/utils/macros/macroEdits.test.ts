import fc from 'fast-check';
import {
  balancedStepsArbitrary,
  unorderedStepsArbitrary,
} from '../../../test/macroArbitraries';
import { buildTextStep, END_STEP, IF_STEP } from '../../../test/macroSteps';
import {
  assignStepIds,
  getAdjacentIndex,
  moveStep,
  removeStepIds,
} from './macroEdits';
import { listMacroProblems } from './macroValidation';

const [FIRST, INNER, LAST] = ['first', 'inner', 'last'].map(buildTextStep);
const STEPS = assignStepIds([FIRST, IF_STEP, INNER, END_STEP, LAST]);

describe('moveStep', () => {
  test.each([
    ['a step into a block', 0, 1, [IF_STEP, FIRST, INNER, END_STEP, LAST]],
    ['an if up with its block', 1, 0, [IF_STEP, INNER, END_STEP, FIRST, LAST]],
    [
      'an if down with its block',
      1,
      4,
      [FIRST, LAST, IF_STEP, INNER, END_STEP],
    ],
    ['an end alone', 3, 4, [FIRST, IF_STEP, INNER, LAST, END_STEP]],
  ])('moves %s', (_description, fromIndex, toIndex, expectedSteps) => {
    expect(removeStepIds(moveStep(STEPS, fromIndex, toIndex))).toEqual(
      expectedSteps,
    );
  });

  test.each([-1, 1, 2, 3, 5])(
    'returns the same array when a block cannot move to index %d',
    toIndex => {
      expect(moveStep(STEPS, 1, toIndex)).toBe(STEPS);
    },
  );

  test('never loses or repeats a step', () => {
    fc.assert(
      fc.property(
        unorderedStepsArbitrary.map(assignStepIds),
        fc.nat(),
        fc.nat(),
        (steps, fromSeed, toSeed) => {
          const movedSteps = moveStep(
            steps,
            fromSeed % steps.length,
            toSeed % steps.length,
          );

          expect(movedSteps.map(({ id }) => id).sort()).toEqual(
            steps.map(({ id }) => id).sort(),
          );
        },
      ),
    );
  });

  test('keeps a macro balanced wherever an if is moved', () => {
    fc.assert(
      fc.property(
        balancedStepsArbitrary.map(assignStepIds),
        fc.nat(),
        fc.nat(),
        (steps, fromSeed, toSeed) => {
          const fromIndex = fromSeed % steps.length;
          fc.pre(steps[fromIndex].type === 'if');

          const problems = listMacroProblems(
            moveStep(steps, fromIndex, toSeed % steps.length),
          );

          expect(problems.filter(({ kind }) => kind !== 'tooDeep')).toEqual([]);
        },
      ),
    );
  });
});

describe('getAdjacentIndex', () => {
  test('skips the block of an if that moves down', () => {
    expect(getAdjacentIndex(STEPS, 1, 'down')).toBe(4);
  });
});
