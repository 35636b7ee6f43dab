import type { KeyBehavior } from '../../types/layout';
import {
  CONFIRM_DURATION_MS,
  REPEAT_DELAY_MS,
  REPEAT_INTERVAL_MS,
  startKeyPress,
} from './keyPress';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function pressKey(behavior: KeyBehavior, result = Promise.resolve(true)) {
  const runAction = jest.fn(() => result);
  const release = startKeyPress(behavior, {
    runAction,
    onRepeat: jest.fn(),
    onConfirm: jest.fn(),
    onAbandon: jest.fn(),
  });
  return { runAction, release };
}

test('a hold key sends down at touch-down and up at release', () => {
  const { runAction, release } = pressKey('hold');
  release();
  expect(runAction.mock.calls).toEqual([['down'], ['up']]);
});

test('a repeat key repeats after a delay, until it is released', async () => {
  const { runAction, release } = pressKey('repeat');
  await jest.advanceTimersByTimeAsync(REPEAT_DELAY_MS + 2 * REPEAT_INTERVAL_MS);
  release();
  await jest.advanceTimersByTimeAsync(5000);
  expect(runAction).toHaveBeenCalledTimes(4);
});

test.each([
  ['is still running', new Promise<boolean>(() => {})],
  ['has failed', Promise.resolve(false)],
])('a repeat key does not repeat an action that %s', async (_state, result) => {
  const { runAction } = pressKey('repeat', result);
  await jest.advanceTimersByTimeAsync(5000);
  expect(runAction).toHaveBeenCalledTimes(1);
});

test.each([
  [CONFIRM_DURATION_MS - 1, 0],
  [CONFIRM_DURATION_MS, 1],
  [5000, 1],
])(
  'a confirm key held for %d ms runs %d times',
  (durationMs, expectedCount) => {
    const { runAction, release } = pressKey('confirm');
    jest.advanceTimersByTime(durationMs);
    release();
    jest.runAllTimers();
    expect(runAction).toHaveBeenCalledTimes(expectedCount);
  },
);
