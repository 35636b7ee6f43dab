import * as v from 'valibot';
import { MAX_NESTING_DEPTH, MAX_STEP_COUNT } from '../../constants/limits';
import { MAX_TEXT_STEP_LENGTH } from '../../constants/macros';
import { PauseDurationSchema, type Step } from '../../types/macro';
import { analyzeNesting, type StepNesting } from './macroBlocks';
import { parseShortcut } from '../actions/shortcut';

/** The companion's validator has the same kinds, and passes the same table of macros. */
export type MacroProblemKind =
  | 'noSteps'
  | 'tooManySteps'
  | 'tooDeep'
  | 'missingEnd'
  | 'elseWithoutIf'
  | 'duplicateElse'
  | 'endWithoutIf'
  | 'emptyShortcut'
  | 'emptyText'
  | 'emptyCondition'
  | 'invalidShortcut'
  | 'textTooLong'
  | 'invalidPause'
  | 'nestedMacro';

export interface MacroProblem {
  kind: MacroProblemKind;
  stepIndex: number;
}

type ProblemCheck = MacroProblemKind | false;

function checkNesting(
  { type }: Step,
  index: number,
  { depth, block }: StepNesting,
): ProblemCheck[] {
  if (!block) {
    return [
      type === 'else' && 'elseWithoutIf',
      type === 'end' && 'endWithoutIf',
    ];
  }
  return [
    type === 'if' && depth >= MAX_NESTING_DEPTH && 'tooDeep',
    type === 'if' && block.endIndex === undefined && 'missingEnd',
    type === 'else' && block.elseIndex !== index && 'duplicateElse',
  ];
}

function checkContent(step: Step): ProblemCheck {
  switch (step.type) {
    case 'key':
      return step.value.trim() === ''
        ? 'emptyShortcut'
        : !parseShortcut(step.value) && 'invalidShortcut';
    case 'text':
      return step.value === ''
        ? 'emptyText'
        : step.value.length > MAX_TEXT_STEP_LENGTH && 'textTooLong';
    case 'pause':
      return !v.is(PauseDurationSchema, step.ms) && 'invalidPause';
    case 'action':
      return step.action.kind === 'macro' && 'nestedMacro';
    case 'if':
      return step.condition.equals.trim() === '' && 'emptyCondition';
    default:
      return false;
  }
}

/** Returns everything that prevents `steps` from being saved or run, in step order. */
export function listMacroProblems(steps: readonly Step[]): MacroProblem[] {
  if (steps.length === 0) {
    return [{ kind: 'noSteps', stepIndex: 0 }];
  }
  const nesting = analyzeNesting(steps);
  return steps.flatMap((step, stepIndex) => {
    const checks: ProblemCheck[] = [
      ...checkNesting(step, stepIndex, nesting[stepIndex]),
      checkContent(step),
      stepIndex === MAX_STEP_COUNT && 'tooManySteps',
    ];
    return checks
      .filter(kind => kind !== false)
      .map(kind => ({ kind, stepIndex }));
  });
}
