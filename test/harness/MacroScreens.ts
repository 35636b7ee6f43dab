import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import type { Step } from '../../src/types/macro';
import { buildMacro } from '../builders';
import { openFromSettings } from './deck';
import type { LaunchOptions, PreviewApp } from './PreviewApp';
import { getCenter, Touchscreen } from './touch';

const DRAG_MOVE_DISTANCE = 5;

/** The macro list and the macro editor. */
export class MacroScreens {
  readonly steps;
  readonly sheet;

  constructor(
    private readonly app: PreviewApp,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {
    this.steps = app.page.getByTestId('macro-step');
    this.sheet = app.page.getByRole('dialog');
  }

  /** Goes from the deck to the list. */
  async openList() {
    await openFromSettings(this.app.page, this.t, 'macros');
  }

  async openMacro(name: string) {
    await this.app.page.getByRole('button', { name }).first().click();
  }

  /** Starts the paired app with one macro, and opens it in the editor. */
  async launchEditor(steps: Step[], options: LaunchOptions = {}) {
    const macro = buildMacro({ name: 'Export for web', steps });
    await this.app.launchPaired({ macros: [macro], ...options });
    await this.openList();
    await this.openMacro(macro.name);
  }

  async addStep(type: 'key' | 'text' | 'pause' | 'action' | 'if') {
    await this.app.getButton(this.t(`macros.types.${type}.short`)).click();
  }

  async pressButtons(...names: string[]) {
    for (const name of names) {
      await this.app.getButton(name).click();
    }
  }

  /** Presses a button of the open sheet, and waits until the sheet has closed. */
  async closeSheet(buttonName: string = this.t('common.done')) {
    await this.sheet
      .getByRole('button', { name: buttonName, exact: true })
      .click();
    await expect(this.sheet).toHaveCount(0);
  }

  /** Opens a step's inspector sheet, and presses a button that closes it. */
  async applyCommand(index: number, buttonName: string) {
    await this.steps.nth(index).click();
    await this.closeSheet(buttonName);
  }

  async addTextStep(text: string) {
    await this.addStep('text');
    await this.sheet.getByRole('textbox').fill(text);
    await this.closeSheet();
  }

  /** Puts a finger on a step's handle, and returns it once the step is lifted. */
  async liftStep(index: number) {
    const { page } = this.app;
    await page.evaluate(() => (window.fakeDevice.hapticEffects = []));
    const finger = await (
      await Touchscreen.open(page)
    ).press(page.getByTestId('drag-handle').nth(index));
    await page.waitForFunction(() =>
      window.fakeDevice.hapticEffects.includes('press'),
    );
    return finger;
  }

  /** Drags a step over another one, and returns the finger, which is still down. */
  async dragStep(fromIndex: number, toIndex: number) {
    const distance =
      (await getCenter(this.steps.nth(toIndex))).y -
      (await getCenter(this.steps.nth(fromIndex))).y;
    const finger = await this.liftStep(fromIndex);
    await finger.moveBy(
      { y: distance },
      Math.ceil(Math.abs(distance) / DRAG_MOVE_DISTANCE),
    );
    return finger;
  }

  /** Checks every card, in order, for a part of its text. */
  async expectSteps(...texts: string[]) {
    await expect(this.steps).toHaveCount(texts.length);
    await expect(this.steps).toContainText(texts);
  }

  async expectStatus(index: number, status: string) {
    await expect(
      this.steps.nth(index).getByRole('img', { name: status }),
    ).toBeVisible();
  }
}
