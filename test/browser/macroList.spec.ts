import {
  buildControl,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../builders';
import { expect, test } from '../harness/macroFixtures';
import { APPS } from '../harness/StandInComputer';

const MACRO_ACTION = buildMacroAction();

test.describe('with saved macros', () => {
  test.beforeEach(async ({ app, macros }) => {
    await app.launchPaired({
      macros: [
        buildMacro({ name: 'Export' }),
        buildMacro({ id: 'macro-2', name: 'Café order' }),
      ],
      layouts: [
        buildLayout({
          appBundleIds: [APPS.stickies.bundleId],
          controls: [buildControl({ label: 'Ship', action: MACRO_ACTION })],
        }),
      ],
      records: {
        'voiceCommands/command-1': {
          id: 'command-1',
          phrase: 'ship it',
          action: MACRO_ACTION,
        },
      },
    });
    await macros.openList();
  });

  test('the list says where each macro is used', async ({ page }) => {
    await expect(page.getByText('Used in My layout, “ship it”')).toBeVisible();
    await expect(page.getByText('Not used yet')).toBeVisible();
  });

  test('search ignores case, accents and spaces', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Search macros' }).fill(' CAFE ');

    await expect(app.getButton('Options for Export')).toBeHidden();
    await expect(app.getButton('Options for Café order')).toBeVisible();
  });

  test('a macro is renamed', async ({ app, page, macros }) => {
    await macros.pressButtons('Options for Export', 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill(' Publish ');
    await macros.closeSheet();

    await expect(app.getButton('Options for Publish')).toBeVisible();
  });

  test('a macro is duplicated', async ({ app, macros }) => {
    await macros.pressButtons('Options for Export', 'Duplicate');

    await expect(app.getButton('Options for Export copy')).toBeVisible();
  });

  test('Undo restores a deleted macro with its uses', async ({
    app,
    page,
    macros,
  }) => {
    await macros.pressButtons('Options for Export', 'Delete');
    await expect(app.getButton('Options for Export')).toBeHidden();

    await macros.pressButtons('Undo');

    await expect(page.getByText('Used in My layout, “ship it”')).toBeVisible();
  });

  test('the key of a deleted macro says so', async ({ page, macros }) => {
    await macros.pressButtons('Options for Export', 'Delete', 'Back', 'Back');

    await expect(page.getByText('Macro deleted')).toBeVisible();
  });

  test("a deleted macro leaves the key's action picker", async ({
    page,
    macros,
  }) => {
    await macros.pressButtons(
      'Options for Export',
      'Delete',
      'Back',
      'Back',
      'Edit layout',
    );
    await page.getByRole('button', { name: 'Ship' }).click();
    await macros.pressButtons('Edit');
    await page.getByRole('button', { name: 'Macro deleted' }).click();
    await macros.sheet.getByRole('button', { name: 'Several steps' }).click();

    const picker = page.getByRole('dialog', { name: 'Macro' });
    await expect(picker).toContainText('Café order');
    await expect(picker).not.toContainText('Export');
  });
});

test.describe('without macros', () => {
  test.beforeEach(async ({ app, macros }) => {
    await app.launchPaired();
    await macros.openList();
  });

  test('a template is saved as it is', async ({ app, macros }) => {
    await macros.openMacro('Save and export');

    await macros.pressButtons('Save');

    await expect(app.getButton('Options for Save and export')).toBeVisible();
  });

  test('Save asks a new macro for a name', async ({ app, macros }) => {
    await macros.pressButtons('New macro');
    await macros.addTextStep('hello');
    await macros.pressButtons('Save', 'Done');
    await expect(macros.sheet).toContainText('Enter a name.');

    await macros.sheet.getByRole('textbox').fill('Greeting');
    await macros.closeSheet();

    await expect(app.getButton('Options for Greeting')).toBeVisible();
  });
});
