import { formatStreamDuration } from './streamDuration';

test.each([
  [-5000, '00:00'],
  [2_530_000, '42:10'],
  [3_723_000, '1:02:03'],
])('%d ms reads %s', (durationMs, expectedText) => {
  expect(formatStreamDuration(durationMs)).toBe(expectedText);
});
