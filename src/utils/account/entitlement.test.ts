import * as v from 'valibot';
import { DAY_MS } from '../../constants/time';
import { EntitlementSchema, type Entitlement } from '../../types/entitlement';
import {
  calculatePlan,
  calculateTrialDaysLeft,
  isVerificationDue,
} from './entitlement';

const START = '2027-03-20T15:30:00.000Z';
const START_MS = Date.parse(START);

function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return v.parse(EntitlementSchema, { trialStart: START, ...overrides });
}

describe('the trial', () => {
  test.each([
    ['at the first launch', 0, 14],
    ['until the first day has passed', DAY_MS - 1, 14],
    ['after one day', DAY_MS, 13],
    ['in its last millisecond', 14 * DAY_MS - 1, 1],
    ['after 14 days', 14 * DAY_MS, 0],
    ['long afterwards', 400 * DAY_MS, 0],
    ['with the clock set back before its start', -30 * DAY_MS, 14],
  ])('counts its days %s', (_, elapsedMs, expected) => {
    expect(
      calculateTrialDaysLeft(buildEntitlement(), START_MS + elapsedMs),
    ).toBe(expected);
  });

  test('gives way to ads after exactly 14 days', () => {
    const endMs = START_MS + 14 * DAY_MS;

    expect(calculatePlan(buildEntitlement(), endMs - 1)).toBe('trial');
    expect(calculatePlan(buildEntitlement(), endMs)).toBe('free');
  });
});

describe('Pro', () => {
  const entitlement = buildEntitlement({ pro: true, lastVerified: START });

  test('lasts exactly 30 days from the last verification', () => {
    const expiryMs = START_MS + 30 * DAY_MS;

    expect(calculatePlan(entitlement, expiryMs - 1)).toBe('pro');
    expect(calculatePlan(entitlement, expiryMs)).toBe('free');
  });

  test('stays active with the clock set back', () => {
    expect(calculatePlan(entitlement, START_MS - 400 * DAY_MS)).toBe('pro');
  });
});

describe('a verification', () => {
  const signedIn = { email: 'ana@example.com', lastChecked: START };

  test.each<[string, Partial<Entitlement>, number, boolean]>([
    ['is not due before 3 days', {}, 3 * DAY_MS - 1, false],
    ['is due after 3 days', {}, 3 * DAY_MS, true],
    ['is due with the clock set back', {}, -1, true],
    ['is due after a sign-in', { lastChecked: null }, 0, true],
    [
      'is due while a receipt is unverified',
      { unverifiedReceipt: 'dev:1' },
      0,
      true,
    ],
    ['is not due when signed out', { email: null }, 9 * DAY_MS, false],
    [
      'is not due after the session ended',
      { refusal: 'sessionEnded' },
      9 * DAY_MS,
      false,
    ],
  ])('%s', (_, overrides, elapsedMs, expected) => {
    const entitlement = buildEntitlement({ ...signedIn, ...overrides });

    expect(isVerificationDue(entitlement, START_MS + elapsedMs)).toBe(expected);
  });
});
