import {
  buildExportSteps,
  buildKeyStep,
  ELSE_STEP,
  END_STEP,
  IF_STEP,
} from '../../../test/macroSteps';
import type { Step } from '../../types/macro';
import { analyzeNesting, getStepGroup } from './macroBlocks';

const KEY_STEP = buildKeyStep();

function listDepths(steps: Step[]) {
  return analyzeNesting(steps).map(({ depth }) => depth);
}

describe('analyzeNesting', () => {
  test('indents the steps of a block but not its if, else and end', () => {
    const steps = [
      IF_STEP,
      IF_STEP,
      KEY_STEP,
      END_STEP,
      ELSE_STEP,
      KEY_STEP,
      END_STEP,
    ];

    expect(listDepths(steps)).toEqual([0, 1, 2, 1, 0, 1, 0]);
  });

  test('indents every step after an unclosed if', () => {
    expect(listDepths([IF_STEP, KEY_STEP, KEY_STEP])).toEqual([0, 1, 1]);
  });

  test('keeps depth 0 after an unmatched else or end', () => {
    expect(listDepths([ELSE_STEP, END_STEP, KEY_STEP])).toEqual([0, 0, 0]);
  });
});

describe('getStepGroup', () => {
  const steps = buildExportSteps(500);

  test('returns the whole block of an if', () => {
    expect(getStepGroup(steps, 1)).toEqual(steps.slice(1));
  });

  test('returns an else alone', () => {
    expect(getStepGroup(steps, 5)).toEqual([ELSE_STEP]);
  });

  test('returns an unclosed if alone', () => {
    expect(getStepGroup([IF_STEP, KEY_STEP], 0)).toEqual([IF_STEP]);
  });
});
