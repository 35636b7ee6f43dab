import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { Settings } from '../../src/types/settings';
import { PreviewApp } from './PreviewApp';
import { StandInComputer } from './StandInComputer';

interface Fixtures {
  /** Settings that every launch starts with. */
  defaultSettings: Partial<Settings>;
  computer: StandInComputer;
  app: PreviewApp;
  /** Returns the app on another device, with its own storage. */
  createApp(): Promise<PreviewApp>;
}

function collectUncaughtErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  return errors;
}

export const test = base.extend<Fixtures>({
  defaultSettings: [{}, { option: true }],

  computer: async ({}, provide) => {
    const computer = await StandInComputer.start();
    await provide(computer);
    await computer.stop();
  },

  app: async ({ page, computer, defaultSettings }, provide) => {
    const uncaughtErrors = collectUncaughtErrors(page);
    await provide(new PreviewApp(page, computer, defaultSettings));
    expect(uncaughtErrors).toEqual([]);
  },

  createApp: async ({ browser, computer, defaultSettings }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new PreviewApp(await context.newPage(), computer, defaultSettings);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
