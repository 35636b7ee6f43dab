import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import type { ActionKind } from '../../src/types/action';
import type { ControlType } from '../../src/types/layout';
import { buildFrontLayout, CONTROLS } from '../deckLayouts';
import { expandToolbar } from './deck';
import { LayoutScreens } from './LayoutScreens';
import type { LaunchOptions, PreviewApp } from './PreviewApp';

/** The action picker as the layout editor opens it, in the language of `t`. */
export class ActionPicker {
  private readonly editor: LayoutScreens;

  constructor(
    private readonly app: PreviewApp,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {
    this.editor = new LayoutScreens(app.page, t);
  }

  get sheet() {
    return this.app.page.getByRole('dialog').last();
  }

  /** Returns a kind or a list entry by its title. */
  getChoice(title: string) {
    return this.sheet
      .getByRole('button')
      .filter({ has: this.app.page.getByText(title, { exact: true }) });
  }

  /** Starts the app in the editor of a layout whose second row is free. */
  async launchEditor(options: LaunchOptions = {}) {
    await this.app.launchPaired({
      layouts: [buildFrontLayout([CONTROLS.pressKey])],
      ...options,
    });
    await this.app.page.getByTestId('control-copy').waitFor();
    await expandToolbar(this.app.page);
    await this.editor.openEditor();
  }

  /** Adds a control, which opens the picker. */
  async addControl(type: ControlType, row = 2) {
    await this.editor.getFreeCell(row, 1).click();
    await this.app.getButton(this.t(`layoutEditor.type.${type}`)).click();
    await this.app.page
      .getByRole('dialog', { name: this.t('layoutEditor.add.title') })
      .waitFor({ state: 'detached' });
  }

  openKind(kind: ActionKind) {
    return this.getChoice(this.t(`actions.kinds.${kind}.name`)).click();
  }

  selectTab(name: string) {
    return this.sheet.getByRole('radio', { name }).click();
  }

  typeText(text: string) {
    return this.sheet.getByRole('textbox').fill(text);
  }

  async pressButtons(...names: string[]) {
    for (const name of names) {
      await this.sheet.getByRole('button', { name, exact: true }).click();
    }
  }

  /** Uses the draft and saves the layout, which returns to the deck. */
  async saveToDeck() {
    await this.editor.closeSheetWith(this.t('actions.use'));
    await this.app.getButton(this.t('common.save')).click();
  }
}
