import fc from 'fast-check';
import { formatRange, parseRange } from './rangeForm';

const VALID_TEXT = { min: '0', max: '10', step: '1', resetValue: '' };

test.each(['0,5', '0.5', ' .5 ', '٠٫٥'])('the step "%s" is a half', step => {
  expect(parseRange({ ...VALID_TEXT, step }).values).toEqual({
    min: 0,
    max: 10,
    step: 0.5,
  });
});

test('a step can equal a range that has a binary rounding error', () => {
  expect(
    parseRange({ ...VALID_TEXT, min: '0.1', max: '0.3', step: '0.2' }).errors,
  ).toEqual({});
});

test.each([
  ['min', '11', 'minNotBelowMax'],
  ['min', '10', 'minNotBelowMax'],
  ['min', '', 'notNumber'],
  ['max', 'ten', 'notNumber'],
  ['max', '1000001', 'tooLarge'],
  ['step', '0', 'stepTooSmall'],
  ['step', '11', 'stepTooLarge'],
  ['resetValue', '-1', 'outsideRange'],
  ['resetValue', 'x', 'notNumber'],
])('%s "%s" has the error %s on that field', (field, text, expected) => {
  expect(parseRange({ ...VALID_TEXT, [field]: text })).toEqual({
    values: null,
    errors: { [field]: expected },
  });
});

test('a formatted range parses to the same values', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9999, max: 9999 }),
      fc.integer({ min: 1, max: 999 }),
      (start, size) => {
        const values = {
          min: start / 100,
          max: (start + 2 * size) / 100,
          step: size / 100,
          resetValue: start / 100,
        };
        expect(parseRange(formatRange(values)).values).toEqual(values);
      },
    ),
  );
});
