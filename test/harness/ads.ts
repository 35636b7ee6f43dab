import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/constants/time';

/** Returns the stored records of a device that was first launched `dayCount` days ago. */
export function buildTrialRecords(dayCount: number) {
  const trialStart = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  return { entitlement: { trialStart } };
}

/** Sets the device's clock forward, as the user can. Timers keep their pace. */
export async function advanceClock(page: Page, durationMs: number) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(nowMs + durationMs);
}
