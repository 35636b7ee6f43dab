import {
  MAX_FULLSCREEN_ADS_PER_DAY,
  MIN_FULLSCREEN_AD_INTERVAL_MS,
  MIN_IDLE_BEFORE_FULLSCREEN_AD_MS,
} from '../constants/entitlement';
import { MINUTE_MS } from '../constants/time';
import type { AdState } from '../types/entitlement';

interface UserActivity {
  /** 0 during a press, drag, macro or voice command. */
  idleDurationMs: number;
  isStreamOrCallActive: boolean;
}

function formatLocalDate(time: number): string {
  const offsetMs = new Date(time).getTimezoneOffset() * MINUTE_MS;
  return new Date(time - offsetMs).toISOString().slice(0, 10);
}

/** Only a later date resets the count, so a clock that is set back causes no extra ads. */
function countShownToday(
  { day, fullscreenShownToday }: AdState,
  now: number,
): number {
  return day === null || formatLocalDate(now) > day ? 0 : fullscreenShownToday;
}

export function isFullscreenAdAllowed(
  adState: AdState,
  { idleDurationMs, isStreamOrCallActive }: UserActivity,
  now: number,
): boolean {
  const { lastFullscreenAt } = adState;
  const elapsedMs =
    lastFullscreenAt === null ? Infinity : now - Date.parse(lastFullscreenAt);
  return (
    !isStreamOrCallActive &&
    idleDurationMs >= MIN_IDLE_BEFORE_FULLSCREEN_AD_MS &&
    elapsedMs >= MIN_FULLSCREEN_AD_INTERVAL_MS &&
    countShownToday(adState, now) < MAX_FULLSCREEN_ADS_PER_DAY
  );
}

function createAdState(shownCount: number, lastShownAt: number): AdState {
  return {
    fullscreenShownToday: shownCount,
    lastFullscreenAt: new Date(lastShownAt).toISOString(),
    day: formatLocalDate(lastShownAt),
  };
}

export function addFullscreenImpression(
  adState: AdState,
  now: number,
): AdState {
  return createAdState(countShownToday(adState, now) + 1, now);
}

/** Moves an impression that lies in the future to `now`, so that ads resume after the clock is set back. */
export function alignAdStateToClock(adState: AdState, now: number): AdState {
  const { lastFullscreenAt, fullscreenShownToday } = adState;
  return lastFullscreenAt !== null && Date.parse(lastFullscreenAt) > now
    ? createAdState(fullscreenShownToday, now)
    : adState;
}
