import { MINUTE_MS } from '../../constants/time';
import { calculateBurnInShift, MAX_BURN_IN_SHIFT } from './burnIn';

const shiftsOfEightHours = Array.from({ length: 8 * 60 }, (_, minute) =>
  calculateBurnInShift(minute * MINUTE_MS),
);

test('the content never stays at one position for three minutes', () => {
  const positions = shiftsOfEightHours.map(({ x, y }) => `${x},${y}`);

  expect(
    positions
      .slice(3)
      .filter((position, index) =>
        positions
          .slice(index, index + 3)
          .every(earlier => earlier === position),
      ),
  ).toEqual([]);
});

test('the shift stays within the margin that the screen reserves', () => {
  expect(
    Math.max(
      ...shiftsOfEightHours.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]),
    ),
  ).toBe(MAX_BURN_IN_SHIFT);
});
