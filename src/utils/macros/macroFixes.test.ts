import fc from 'fast-check';
import { unorderedStepsArbitrary } from '../../../test/macroArbitraries';
import {
  buildKeyStep,
  buildPauseStep,
  buildTextStep,
  END_STEP,
  IF_STEP,
} from '../../../test/macroSteps';
import type { Step } from '../../types/macro';
import { assignStepIds, removeStepIds } from './macroEdits';
import { fixMacroProblem, MACRO_FIXES } from './macroFixes';
import { listMacroProblems } from './macroValidation';

const KEY_STEP = buildKeyStep();

function applyAllFixes(steps: Step[]): Step[] {
  const problem = listMacroProblems(steps).find(
    ({ kind }) => MACRO_FIXES[kind],
  );
  return problem
    ? applyAllFixes(
        removeStepIds(fixMacroProblem(assignStepIds(steps), problem)),
      )
    : steps;
}

function hasContent(step: Step) {
  return step.type === 'if' || (step.type === 'key' && step.value !== '');
}

describe('fixMacroProblem', () => {
  test('closes an if after the last step', () => {
    expect(applyAllFixes([IF_STEP, KEY_STEP])).toEqual([
      IF_STEP,
      KEY_STEP,
      END_STEP,
    ]);
  });

  test('removes an end that has no if', () => {
    expect(applyAllFixes([KEY_STEP, END_STEP])).toEqual([KEY_STEP]);
  });

  test('splits a long text into consecutive steps', () => {
    expect(applyAllFixes([buildTextStep('a'.repeat(1001)), KEY_STEP])).toEqual([
      buildTextStep('a'.repeat(1000)),
      buildTextStep('a'),
      KEY_STEP,
    ]);
  });

  test('clamps a pause to the nearest limit', () => {
    expect(applyAllFixes([-5, 90_000].map(buildPauseStep))).toEqual(
      [0, 60_000].map(buildPauseStep),
    );
  });

  test('balances any macro', () => {
    fc.assert(
      fc.property(unorderedStepsArbitrary, steps => {
        const problems = listMacroProblems(applyAllFixes([KEY_STEP, ...steps]));

        expect(problems.filter(({ kind }) => kind !== 'tooDeep')).toEqual([]);
      }),
    );
  });

  test('keeps every step that has content', () => {
    fc.assert(
      fc.property(unorderedStepsArbitrary, steps => {
        expect(applyAllFixes(steps).filter(hasContent)).toEqual(
          steps.filter(hasContent),
        );
      }),
    );
  });
});
