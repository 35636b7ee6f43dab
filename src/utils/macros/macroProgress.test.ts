import {
  buildKeyStep,
  ELSE_STEP,
  END_STEP,
  IF_STEP,
} from '../../../test/macroSteps';
import type { Result } from '../../types/result';
import { analyzeNesting } from './macroBlocks';
import { listStepStatuses } from './macroProgress';

const KEY_STEP = buildKeyStep();
const NESTING = analyzeNesting([
  IF_STEP,
  KEY_STEP,
  ELSE_STEP,
  KEY_STEP,
  END_STEP,
]);

describe('listStepStatuses', () => {
  test.each([
    [
      'no branch before the condition is decided',
      [0],
      'running pending pending pending pending',
    ],
    [
      'the second branch once the first starts',
      [0, 1],
      'done running pending skipped pending',
    ],
    [
      'the first branch once the else is reached',
      [0, 2, 3],
      'done skipped done running pending',
    ],
  ])('skips %s', (_description, reachedIndexes, expectedStatuses) => {
    const statuses = listStepStatuses(NESTING, {
      reachedIndexes,
      result: null,
    });

    expect(statuses.join(' ')).toBe(expectedStatuses);
  });

  test('skips the nested blocks of a false condition without an else', () => {
    const nesting = analyzeNesting([IF_STEP, IF_STEP, END_STEP, END_STEP]);

    const statuses = listStepStatuses(nesting, {
      reachedIndexes: [0, 3],
      result: null,
    });

    expect(statuses).toEqual(['done', 'skipped', 'skipped', 'running']);
  });

  test.each<[string, Result]>([
    ['done', { ok: true, data: undefined }],
    ['failed', { ok: false, error: 'locked', detail: '' }],
    ['stopped', { ok: false, error: 'cancelled', detail: '' }],
  ])('marks the last reached step as %s after %j', (expectedStatus, result) => {
    const statuses = listStepStatuses(NESTING, {
      reachedIndexes: [0, 1],
      result,
    });

    expect(statuses[1]).toBe(expectedStatus);
  });
});
