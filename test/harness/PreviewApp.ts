import { expect, type Page } from '@playwright/test';
import type { Layout } from '../../src/types/layout';
import type { Macro } from '../../src/types/macro';
import type { Settings } from '../../src/types/settings';
import type { Theme } from '../../src/types/theme';
import { buildSettings } from '../builders';
import { PREVIEW_URL } from './environment';
import type { StandInComputer } from './StandInComputer';

/** What the device holds before the app's first start, and where the app finds its peers. */
export interface LaunchOptions {
  settings?: Partial<Settings>;
  layouts?: Layout[];
  macros?: Macro[];
  themes?: Theme[];
  /** Other stored records, by storage key. */
  records?: Record<string, unknown>;
  /** The computers that discovery finds. The default is the test's computer. */
  computers?: StandInComputer[];
  apiUrl?: string;
  /** Loads the bundle without development checks. */
  isOptimized?: boolean;
}

function listStoredRecords({
  settings,
  layouts = [],
  macros = [],
  themes = [],
  records = {},
}: LaunchOptions) {
  const entities = Object.entries({ layouts, macros, themes }).flatMap(
    ([slice, values]) => values.map(value => [`${slice}/${value.id}`, value]),
  );
  return [
    ['settings', buildSettings(settings)],
    ...entities,
    ...Object.entries(records),
  ].map(([key, data]) => [key, JSON.stringify({ formatVersion: 1, data })]);
}

/** The app in one browser context, which stands for one device. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly computer: StandInComputer,
    private readonly defaultSettings: Partial<Settings> = {},
  ) {}

  /** Starts the app unpaired. `page.reload()` restarts it with what it has stored since. */
  async launch(options: LaunchOptions = {}) {
    const { computers = [this.computer], apiUrl = '', isOptimized } = options;
    await this.page.addInitScript(records => {
      if (localStorage.getItem('settings') === null) {
        records.forEach(([key, text]) => localStorage.setItem(key, text));
      }
    }, listStoredRecords({ ...options, settings: { ...this.defaultSettings, ...options.settings } }));
    const query = new URLSearchParams([
      ['api', apiUrl],
      ['computer', ''],
      ...computers.map(({ controlUrl }) => ['computer', controlUrl]),
    ]);
    await this.page.goto(
      `${PREVIEW_URL}?${query}${isOptimized ? '&optimized' : ''}`,
    );
  }

  /** Starts the app and pairs it, which ends on the connected deck. */
  async launchPaired(options: LaunchOptions = {}) {
    await this.launch(options);
    await this.pairWith(this.computer);
  }

  async pairWith(computer: StandInComputer) {
    await this.page.getByRole('button', { name: computer.name }).click();
    await this.page
      .getByRole('textbox')
      .fill(await computer.waitForPairingCode());
    await this.waitUntilConnected();
  }

  async waitUntilConnected() {
    await expect(this.page.getByTestId('connection-dot').first()).toBeVisible();
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }
}
