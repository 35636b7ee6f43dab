import { DAY_MS, HOUR_MS, SECOND_MS } from './time';

export const TRIAL_DAY_COUNT = 14;
export const DEVICE_SLOT_COUNT = 2;
export const VERIFICATION_INTERVAL_MS = 3 * DAY_MS;
export const OFFLINE_GRACE_PERIOD_MS = 30 * DAY_MS;
/** A store does not report that a pending purchase was declined, so the app stops asking after this. */
export const PENDING_PURCHASE_TIMEOUT_MS = 7 * DAY_MS;

export const MAX_FULLSCREEN_ADS_PER_DAY = 3;
export const MIN_FULLSCREEN_AD_INTERVAL_MS = 2 * HOUR_MS;
/** Keeps an ad from opening under a finger that is between two presses. */
export const MIN_IDLE_BEFORE_FULLSCREEN_AD_MS = 30 * SECOND_MS;
export const FULLSCREEN_AD_CLOSE_DELAY_SECONDS = 5;
