import { buildMacro } from '../builders';
import { ActionPicker } from '../harness/ActionPicker';
import { LayoutScreens } from '../harness/LayoutScreens';
import { MacroScreens } from '../harness/MacroScreens';
import type { PreviewApp } from '../harness/PreviewApp';
import { expect, test } from '../harness/widgetFixtures';

/** Goes from the open picker through the macro editor, and saves "Greet", which types "Hello". */
async function createGreetingMacro(app: PreviewApp) {
  const macros = new MacroScreens(app);
  await new ActionPicker(app).openKind('macro');
  await macros.closeSheet('New macro');
  await macros.addTextStep('Hello');
  await macros.pressButtons('Save');
  await macros.sheet.getByRole('textbox').fill('Greet');
  await macros.pressButtons('Done');
  await expect(macros.steps).toHaveCount(0);
}

test('a macro that is made from the picker becomes the action of its key', async ({
  app,
  computer,
}) => {
  const picker = new ActionPicker(app);
  await picker.launchEditor({ macros: [buildMacro()] });
  await picker.addControl('key');

  await createGreetingMacro(app);
  await app.getButton('Save').click();
  await app.getButton('Greet').tap();

  await expect.poll(() => computer.listEvents('text')).toEqual(['Hello']);
});

test('leaving a new macro without saving returns to the picker', async ({
  app,
}) => {
  const picker = new ActionPicker(app);
  await picker.launchEditor();
  await picker.addControl('key');
  await picker.openKind('macro');
  await new MacroScreens(app).closeSheet('New macro');

  await app.getButton('Back').click();

  await expect(picker.sheet).toHaveAccessibleName('Macro');
});

test('a phrase keeps its text while its macro is made', async ({
  app,
  page,
  voice,
}) => {
  await voice.launchWithCommands();
  await voice.startNewPhrase('Say hello');
  await page.getByRole('button', { name: 'Choose an action' }).click();

  await createGreetingMacro(app);

  await expect(voice.getPhraseField()).toHaveValue('Say hello');
  await expect(page.getByRole('button', { name: 'Greet' })).toBeVisible();
});

test('the picker opens the selected macro in the editor', async ({ app }) => {
  const picker = new ActionPicker(app);
  await picker.launchEditor({
    macros: [buildMacro({ steps: [{ type: 'text', value: 'Hello' }] })],
  });
  await picker.addControl('key');
  await picker.openKind('macro');

  await picker.pressButtons('My macro', 'Edit macro');

  await new MacroScreens(app).expectSteps('Hello');
});

test("a toggle key's new macro starts with a branch for each state", async ({
  app,
  page,
}) => {
  const picker = new ActionPicker(app);
  await picker.launchEditor();
  await new LayoutScreens(page).inspectControl('Copy');
  await picker.selectTab('Toggle');
  await picker.getChoice('Shortcut').click();
  await picker.openKind('macro');

  await picker.pressButtons('New macro');

  await new MacroScreens(app).expectSteps('Copy', 'Otherwise', 'End if');
});
