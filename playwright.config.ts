import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { METRO_URL, VIEWPORTS } from './test/harness/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './test/harness/globalSetup.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      // The second flag keeps the browser itself from contacting anything but loopback.
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.*, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'desktop', testDir: 'test/desktop' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', workers: 1 },
  ],
  webServer: {
    command: 'npm start -- --no-interactive',
    url: `${METRO_URL}/status`,
    reuseExistingServer: true,
  },
});
