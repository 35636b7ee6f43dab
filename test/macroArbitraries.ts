import fc from 'fast-check';
import { MAX_NESTING_DEPTH } from '../src/constants/limits';
import type { Step } from '../src/types/macro';
import { buildKeyStep, ELSE_STEP, END_STEP, IF_STEP } from './macroSteps';

function createBranchArbitrary(depth: number): fc.Arbitrary<Step[]> {
  const items: fc.Arbitrary<Step[]>[] = [fc.constant([buildKeyStep()])];
  if (depth < MAX_NESTING_DEPTH) {
    const branch = createBranchArbitrary(depth + 1);
    const elseBranch = fc.option(branch.map(steps => [ELSE_STEP, ...steps]));
    items.push(
      fc
        .tuple(branch, elseBranch)
        .map(([first, second]) => [
          IF_STEP,
          ...first,
          ...(second ?? []),
          END_STEP,
        ]),
    );
  }
  return fc
    .array(fc.oneof(...items), { minLength: depth === 0 ? 1 : 0, maxLength: 2 })
    .map(groups => groups.flat());
}

/** Valid steps, nested up to the limit. */
export const balancedStepsArbitrary = createBranchArbitrary(0);

/** Steps in any order, which are rarely balanced. */
export const unorderedStepsArbitrary = fc.array(
  fc.constantFrom(
    buildKeyStep(),
    buildKeyStep(''),
    IF_STEP,
    ELSE_STEP,
    END_STEP,
  ),
  { minLength: 1, maxLength: 20 },
);
