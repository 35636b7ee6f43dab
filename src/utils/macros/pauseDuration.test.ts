import fc from 'fast-check';
import { MAX_PAUSE_MS } from '../../constants/limits';
import { parsePauseDuration } from './pauseDuration';

describe('parsePauseDuration', () => {
  test.each([
    '1500',
    ' 1 500 ',
    '1,500',
    '1.500',
    '1500 MS',
    '1.5s',
    '1,5 S',
    '١٥٠٠',
  ])('reads %j as 1500 ms', text => {
    expect(parsePauseDuration(text)).toBe(1500);
  });

  test.each(['', 's', 'ms', '1.5', '1,5 ms', '1e3', 'two', '5 min'])(
    'rejects %j',
    text => {
      expect(parsePauseDuration(text)).toBeNull();
    },
  );

  test('reads any duration as each language formats it', () => {
    fc.assert(
      fc.property(
        fc.nat(MAX_PAUSE_MS),
        fc.constantFrom('en', 'es', 'de', 'ar-EG'),
        (durationMs, language) => {
          expect(parsePauseDuration(durationMs.toLocaleString(language))).toBe(
            durationMs,
          );
        },
      ),
    );
  });
});
