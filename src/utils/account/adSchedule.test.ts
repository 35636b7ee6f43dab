import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { AdState } from '../../types/entitlement';
import {
  addFullscreenImpression,
  alignAdStateToClock,
  isFullscreenAdAllowed,
} from './adSchedule';

const IDLE = { idleDurationMs: MINUTE_MS, isStreamOrCallActive: false };

/** Returns a time in March 2027, in the time zone of the test run. */
function createLocalTime(day: number, hour: number): number {
  return new Date(2027, 2, day, hour).getTime();
}

function buildAdState(impressionTimes: number[]): AdState {
  return impressionTimes.reduce<AdState>(addFullscreenImpression, {
    fullscreenShownToday: 0,
    lastFullscreenAt: null,
    day: null,
  });
}

const NOON = createLocalTime(10, 12);
const MIDNIGHT = createLocalTime(11, 0);
const FULL_DAY = buildAdState(
  [8, 10, 12].map(hour => createLocalTime(10, hour)),
);

test.each([
  [
    'during a press, drag, macro or voice command',
    { idleDurationMs: 0 },
    false,
  ],
  ['just after a touch', { idleDurationMs: 30 * SECOND_MS - 1 }, false],
  ['30 s after a touch', { idleDurationMs: 30 * SECOND_MS }, true],
  ['during a stream, recording or call', { isStreamOrCallActive: true }, false],
])('the first ad depends on the user: %s', (_, activity, expected) => {
  expect(
    isFullscreenAdAllowed(buildAdState([]), { ...IDLE, ...activity }, NOON),
  ).toBe(expected);
});

test('the next ad is allowed after exactly 2 hours', () => {
  const adState = buildAdState([NOON]);

  expect(isFullscreenAdAllowed(adState, IDLE, NOON + 2 * HOUR_MS - 1)).toBe(
    false,
  );
  expect(isFullscreenAdAllowed(adState, IDLE, NOON + 2 * HOUR_MS)).toBe(true);
});

test('a fourth ad waits for local midnight', () => {
  expect(isFullscreenAdAllowed(FULL_DAY, IDLE, MIDNIGHT - 1)).toBe(false);
  expect(isFullscreenAdAllowed(FULL_DAY, IDLE, MIDNIGHT)).toBe(true);
});

test('the 2 hours also apply across midnight', () => {
  const adState = buildAdState([MIDNIGHT - MINUTE_MS]);

  expect(isFullscreenAdAllowed(adState, IDLE, MIDNIGHT + HOUR_MS)).toBe(false);
});

describe('with the clock set back', () => {
  const lastWeek = createLocalTime(3, 12);

  test('no ad is allowed at once', () => {
    expect(isFullscreenAdAllowed(buildAdState([NOON]), IDLE, lastWeek)).toBe(
      false,
    );
  });

  test('ads resume after 2 hours', () => {
    const adState = alignAdStateToClock(buildAdState([NOON]), lastWeek);

    expect(isFullscreenAdAllowed(adState, IDLE, lastWeek + 2 * HOUR_MS)).toBe(
      true,
    );
  });

  test("the day's count is kept", () => {
    const adState = alignAdStateToClock(FULL_DAY, lastWeek);

    expect(isFullscreenAdAllowed(adState, IDLE, lastWeek + 5 * HOUR_MS)).toBe(
      false,
    );
  });
});

test('no sequence of opportunities gives more than 3 ads a day, or two within 2 hours', () => {
  const delaysMinutes = fc.array(fc.integer({ min: 0, max: 300 }), {
    minLength: 40,
    maxLength: 80,
  });

  fc.assert(
    fc.property(delaysMinutes, delays => {
      const shownTimes: number[] = [];
      let nowMs = NOON;
      for (const delay of delays) {
        nowMs += delay * MINUTE_MS;
        if (isFullscreenAdAllowed(buildAdState(shownTimes), IDLE, nowMs)) {
          shownTimes.push(nowMs);
        }
      }

      const dates = shownTimes.map(time => new Date(time).toDateString());
      const intervals = shownTimes
        .slice(1)
        .map((time, index) => time - shownTimes[index]);
      expect(dates.filter((date, index) => date === dates[index + 3])).toEqual(
        [],
      );
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(2 * HOUR_MS);
    }),
  );
});
