import {
  OFFLINE_GRACE_PERIOD_MS,
  TRIAL_DAY_COUNT,
  VERIFICATION_INTERVAL_MS,
} from '../../constants/entitlement';
import { DAY_MS } from '../../constants/time';
import type { Entitlement } from '../../types/entitlement';
import { clamp } from '../number';

/** Only the `free` plan shows ads. */
export type Plan = 'trial' | 'free' | 'pro';

/** Counts a started day as a whole one, so the result is 0 only when the trial has ended. */
export function calculateTrialDaysLeft(
  { trialStart, hasTrialEnded }: Entitlement,
  nowMs: number,
): number {
  if (hasTrialEnded) {
    return 0;
  }
  const elapsedMs = trialStart === null ? 0 : nowMs - Date.parse(trialStart);
  const elapsedDays = Math.floor(elapsedMs / DAY_MS);
  return clamp(TRIAL_DAY_COUNT - elapsedDays, 0, TRIAL_DAY_COUNT);
}

/** Returns when Pro ends, in epoch milliseconds, unless the server grants it again. */
export function calculateProExpiry(lastVerified: string): number {
  return Date.parse(lastVerified) + OFFLINE_GRACE_PERIOD_MS;
}

export function calculatePlan(entitlement: Entitlement, nowMs: number): Plan {
  const { pro, lastVerified } = entitlement;
  if (
    pro &&
    lastVerified !== null &&
    nowMs < calculateProExpiry(lastVerified)
  ) {
    return 'pro';
  }
  return calculateTrialDaysLeft(entitlement, nowMs) > 0 ? 'trial' : 'free';
}

export function hasSession({ email, refusal }: Entitlement): boolean {
  return email !== null && refusal !== 'sessionEnded';
}

export function isVerificationDue(
  entitlement: Entitlement,
  nowMs: number,
): boolean {
  if (!hasSession(entitlement)) {
    return false;
  }
  const { unverifiedReceipt, lastChecked } = entitlement;
  if (unverifiedReceipt !== null || lastChecked === null) {
    return true;
  }
  const elapsedMs = nowMs - Date.parse(lastChecked);
  const wasClockSetBack = elapsedMs < 0;
  return wasClockSetBack || elapsedMs >= VERIFICATION_INTERVAL_MS;
}
