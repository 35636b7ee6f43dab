import fc from 'fast-check';
import { calculateSimilarity } from './similarity';

test.each([
  ['start streaming', 'stop streaming', 80],
  ['camera 1', 'camera 2', 87.5],
  ['flaw', 'lawn', 50],
  ['', '', 100],
])(
  '"%s" and "%s" have a similarity of %d percent',
  (first, second, expected) => {
    expect(calculateSimilarity(first, second, 0)).toBe(expected);
  },
);

test('a minimum changes no similarity that reaches it', () => {
  const anyText = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 12 });
  fc.assert(
    fc.property(anyText, anyText, fc.nat(100), (first, second, minPercent) => {
      const unbounded = calculateSimilarity(first, second, 0);

      expect(calculateSimilarity(first, second, minPercent)).toBe(
        unbounded >= minPercent ? unbounded : 0,
      );
    }),
    { numRuns: 2000 },
  );
});
