import fc from 'fast-check';
import sharedTable from '../../../companion/internal/macro/testdata/macros.json';
import { balancedStepsArbitrary } from '../../../test/macroArbitraries';
import { END_STEP, IF_STEP } from '../../../test/macroSteps';
import type { Step } from '../../types/macro';
import { listMacroProblems } from './macroValidation';

describe('listMacroProblems', () => {
  test.each(sharedTable)(
    'agrees with the companion on $name',
    ({ steps, stepRepeatCount = 1, textRepeatCount = 1, expectedProblems }) => {
      const expandedSteps = (steps as Step[]).map(step =>
        step.type === 'text'
          ? { ...step, value: step.value.repeat(textRepeatCount) }
          : step,
      );

      const problems = listMacroProblems(
        Array(stepRepeatCount).fill(expandedSteps).flat(),
      );

      expect(problems).toEqual(expectedProblems);
    },
  );

  test('accepts any balanced macro', () => {
    fc.assert(
      fc.property(balancedStepsArbitrary, steps => {
        expect(listMacroProblems(steps)).toEqual([]);
      }),
    );
  });

  test('rejects a balanced macro with one more if or end at any index', () => {
    fc.assert(
      fc.property(
        balancedStepsArbitrary,
        fc.constantFrom(IF_STEP, END_STEP),
        fc.nat(),
        (steps, extraStep, seed) => {
          const unbalancedSteps = [...steps];
          unbalancedSteps.splice(seed % (steps.length + 1), 0, extraStep);

          expect(listMacroProblems(unbalancedSteps)).not.toEqual([]);
        },
      ),
    );
  });
});
