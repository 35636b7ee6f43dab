import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import { expandToolbar, openFromToolbar } from './deck';
import { getCenter, Touchscreen } from './touch';

/** The layout library and the layout editor, in the language of `t`. */
export class LayoutScreens {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {}

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Returns a card of the library or a control of the canvas. Both are labeled "<name>, <details>". */
  getItem(name: string) {
    return this.page.getByRole('button', {
      name: new RegExp(`^\u200f?${name}[,،] `),
    });
  }

  /** `row` and `column` count from 1, as the app announces them. */
  getFreeCell(row: number, column: number) {
    return this.getButton(this.t('layoutEditor.canvas.addAt', { row, column }));
  }

  openLibrary() {
    return openFromToolbar(this.page, this.t('deck.toolbar.layouts'));
  }

  searchLibrary(query: string) {
    return this.getField(this.t('layouts.search')).fill(query);
  }

  async openPreview(layoutName: string) {
    await this.openLibrary();
    await this.searchLibrary(layoutName);
    await this.getItem(layoutName).click();
  }

  /** Opens the editor on the layout that the deck shows. */
  openEditor() {
    return this.getButton(this.t('deck.edit')).click();
  }

  async openMenuDraft() {
    await expandToolbar(this.page);
    await this.page
      .getByRole('button', { name: this.t('deck.makeLayout') })
      .click();
  }

  /** Presses a button that closes every sheet, and waits until they are gone. */
  async closeSheetWith(buttonName: string) {
    await this.page
      .getByRole('dialog')
      .locator(this.getButton(buttonName))
      .click();
    await this.waitUntilSheetsClose();
  }

  waitUntilSheetsClose() {
    return expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  /** The first tap selects the control, and the second opens its inspector. */
  async inspectControl(name: string) {
    await this.getItem(name).click();
    await this.getItem(name).click();
  }

  async renameControl(name: string, newName: string) {
    await this.inspectControl(name);
    await this.getField(this.t('layoutEditor.field.label')).fill(newName);
    await this.closeSheetWith(this.t('common.done'));
  }

  /** Drags from the center of `source` to the center of `target`, and returns the finger, still down. */
  async startDrag(source: Locator, target: Locator) {
    // A trial click waits until the element has stopped moving.
    await target.click({ trial: true });
    const [from, to] = [await getCenter(source), await getCenter(target)];
    const finger = await (await Touchscreen.open(this.page)).press(from);
    await finger.moveBy({ x: to.x - from.x, y: to.y - from.y }, 20);
    // In a browser, Gesture Handler skips a move that enters or leaves the view, so the finger ends slowly.
    await finger.moveBy({ x: 4 }, 4);
    return finger;
  }

  async dragTo(source: Locator, target: Locator) {
    await (await this.startDrag(source, target)).lift();
  }
}
