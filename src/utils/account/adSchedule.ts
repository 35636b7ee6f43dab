import {
  MAX_FULLSCREEN_ADS_PER_DAY,
  MIN_FULLSCREEN_AD_INTERVAL_MS,
  MIN_IDLE_BEFORE_FULLSCREEN_AD_MS,
} from '../../constants/entitlement';
import { MINUTE_MS } from '../../constants/time';
import type { AdState } from '../../types/entitlement';

interface UserActivity {
  /** 0 during a press, drag, macro or voice command. */
  idleDurationMs: number;
  isStreamOrCallActive: boolean;
}

function formatLocalDate(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 10);
}

/** Only a later date resets the count, so a clock that is set back causes no extra ads. */
function countShownToday(
  { day, fullscreenShownToday }: AdState,
  nowMs: number,
): number {
  return day === null || formatLocalDate(nowMs) > day
    ? 0
    : fullscreenShownToday;
}

export function isFullscreenAdAllowed(
  adState: AdState,
  { idleDurationMs, isStreamOrCallActive }: UserActivity,
  nowMs: number,
): boolean {
  const { lastFullscreenAt } = adState;
  const elapsedMs =
    lastFullscreenAt === null ? Infinity : nowMs - Date.parse(lastFullscreenAt);
  return (
    !isStreamOrCallActive &&
    idleDurationMs >= MIN_IDLE_BEFORE_FULLSCREEN_AD_MS &&
    elapsedMs >= MIN_FULLSCREEN_AD_INTERVAL_MS &&
    countShownToday(adState, nowMs) < MAX_FULLSCREEN_ADS_PER_DAY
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
  nowMs: number,
): AdState {
  return createAdState(countShownToday(adState, nowMs) + 1, nowMs);
}

/** Moves an impression that lies in the future to `nowMs`, so that ads resume after the clock is set back. */
export function alignAdStateToClock(adState: AdState, nowMs: number): AdState {
  const { lastFullscreenAt, fullscreenShownToday } = adState;
  return lastFullscreenAt !== null && Date.parse(lastFullscreenAt) > nowMs
    ? createAdState(fullscreenShownToday, nowMs)
    : adState;
}
