import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import type { ColorRole } from '../../src/types/theme';
import { openFromSettings, openFromToolbar } from './deck';
import type { PreviewApp } from './PreviewApp';

/** The theme gallery, the theme editor and the Backup screen of one device. */
export class ThemeScreens {
  constructor(
    readonly app: PreviewApp,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {}

  get cards() {
    return this.app.page
      .getByTestId('theme-list')
      .locator('[role=button][aria-label]');
  }

  get preview() {
    return this.app.page
      .getByTestId('theme-preview')
      .filter({ visible: true })
      .first();
  }

  get hexField() {
    return this.getField(this.t('themes.editor.hex'));
  }

  getCard(name: string) {
    return this.cards.and(this.app.getButton(name));
  }

  getField(name: string) {
    return this.app.page.getByRole('textbox', { name, exact: true });
  }

  getChoice(name: string) {
    return this.app.page.getByRole('radio', { name, exact: true });
  }

  async openGallery(filter?: 'yours') {
    await openFromToolbar(this.app.page, this.t('deck.toolbar.themes'));
    if (filter) {
      await this.app.getButton(this.t(`themes.filter.${filter}`)).click();
    }
  }

  async openBackup() {
    await openFromSettings(this.app.page, this.t, 'backup');
  }

  searchThemes(query: string) {
    return this.getField(this.t('themes.search')).fill(query);
  }

  /** Previews the theme `name` and presses the button `label`. */
  async runCommand(name: string, label: string) {
    await this.getCard(name).click();
    await this.app.getButton(label).click();
    await expect(this.app.page.getByRole('dialog')).toBeHidden();
  }

  async typeColor(role: ColorRole, text: string) {
    await this.getChoice(this.t(`themes.editor.role.${role}`)).click();
    await this.hexField.fill(text);
  }

  async saveAs(name: string) {
    await this.getField(this.t('common.name')).fill(name);
    await this.app.getButton(this.t('common.save')).click();
  }
}
