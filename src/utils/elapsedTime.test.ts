import { calculateElapsedTime } from './elapsedTime';

test.each([
  [-5000, 'now', 0],
  [59_999, 'now', 0],
  [60_000, 'minutes', 1],
  [3_599_999, 'minutes', 59],
  [3_600_000, 'hours', 1],
  [86_400_000, 'days', 1],
])('%i ms is reported in %s', (elapsedMs, unit, count) => {
  expect(calculateElapsedTime(0, elapsedMs)).toEqual({ unit, count });
});
