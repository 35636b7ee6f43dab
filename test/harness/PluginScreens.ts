import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { buildControl } from '../builders';
import { openFromSettings } from './deck';
import type { PreviewApp } from './PreviewApp';
import type { StandInComputer } from './StandInComputer';

/** The plugin file that the stand-in computer starts with. */
export const SAMPLE_FILE_NAME = 'meeting-notes.json';

export const NEW_NOTE_KEY = buildControl({
  id: 'new-note',
  label: 'New note',
  icon: 'keyboard',
  action: {
    kind: 'plugin',
    payload: { pluginId: 'meeting-notes', actionId: 'newNote' },
  },
});

export function writeDownload(
  computer: StandInComputer,
  fileName: string,
  content: string,
) {
  writeFileSync(
    path.join(computer.dataDirectory, 'Downloads', fileName),
    content,
  );
}

/** The plugin list and a plugin's detail screen, in the language of `t`. */
export class PluginScreens {
  constructor(
    private readonly app: PreviewApp,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {}

  async openList() {
    await openFromSettings(this.app.page, this.t, 'plugins');
  }

  async openSources(tab: 'examples' | 'file' | 'link') {
    await this.app.getButton(this.t('plugins.install.open')).click();
    await this.selectSourceTab(tab);
  }

  selectSourceTab(tab: 'examples' | 'file' | 'link') {
    return this.app.page
      .getByRole('radio', { name: this.t(`plugins.install.tabs.${tab}`) })
      .click();
  }

  /** Opens the review of a file or an example. */
  reviewSource(name: string) {
    return this.app.page
      .getByRole('dialog')
      .getByRole('button', { name })
      .click();
  }

  /** Ends on the plugin's detail screen. */
  async installReviewed() {
    await this.app.getButton(this.t('plugins.review.install')).click();
    await expect(this.app.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Goes from the deck to the detail screen of a newly installed plugin. */
  async installFrom(tab: 'examples' | 'file', name: string) {
    await this.openList();
    await this.openSources(tab);
    await this.reviewSource(name);
    await this.installReviewed();
  }

  installSample() {
    return this.installFrom('file', SAMPLE_FILE_NAME);
  }

  async grantPermission(name: string) {
    const toggle = this.app.page.getByRole('switch', { name });
    await toggle.click();
    await expect(toggle).toBeChecked();
  }

  async saveSetting(label: string, value: string) {
    await this.app.page.getByLabel(label, { exact: true }).fill(value);
    await this.app.getButton(this.t('common.save')).click();
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index++) {
      await this.app.getButton(this.t('common.back')).click();
    }
  }

  /** Leaves the detail screen, the list and Settings. */
  returnToDeck() {
    return this.goBack(3);
  }
}
