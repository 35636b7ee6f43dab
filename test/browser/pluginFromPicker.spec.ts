import { ActionPicker } from '../harness/ActionPicker';
import { expect, test } from '../harness/macroFixtures';
import { PluginScreens } from '../harness/PluginScreens';
import type { PreviewApp } from '../harness/PreviewApp';

/** Goes from the picker's kinds through the installation of Webhook, and back to the editor. */
async function installWebhook(app: PreviewApp) {
  const picker = new ActionPicker(app);
  const plugins = new PluginScreens(app);
  await picker.openKind('plugin');
  await picker.pressButtons('Install a plugin');
  await expect(picker.sheet).toBeHidden();
  await plugins.openSources('examples');
  await plugins.reviewSource('Webhook');
  await plugins.installReviewed();
  await plugins.goBack(2);
}

test.describe("a new key's picker", () => {
  test.beforeEach(async ({ app }) => {
    const picker = new ActionPicker(app);
    await picker.launchEditor();
    await picker.addControl('key');
    await installWebhook(app);
  });

  test('offers the action of the installed plugin', async ({ app }) => {
    const picker = new ActionPicker(app);

    await picker.getChoice('Send message').click();
    await picker.saveToDeck();

    await expect(app.getButton('Send message')).toBeVisible();
  });

  test('leads to the installation of a second plugin', async ({
    app,
    page,
  }) => {
    await new ActionPicker(app).pressButtons('Install a plugin');

    await expect(
      page.getByRole('heading', { name: 'Plugins', exact: true }),
    ).toBeVisible();
  });

  test.describe("after a failed trial and the plugin's settings", () => {
    test.beforeEach(async ({ app }) => {
      const picker = new ActionPicker(app);
      await picker.getChoice('Send message').click();
      await picker.pressButtons('Try it', 'Go to settings');
      await expect(picker.sheet).toBeHidden();
      await new PluginScreens(app).goBack();
      await expect(picker.sheet).toBeVisible();
    });

    test('keeps its selection', async ({ app }) => {
      await expect(app.getButton('Use this')).toBeEnabled();
    });

    test('no longer shows the failure', async ({ app }) => {
      await expect(new ActionPicker(app).sheet.getByRole('alert')).toBeHidden();
    });
  });
});

test("the picker inside a macro step's sheet returns after an installation", async ({
  app,
  macros,
}) => {
  const picker = new ActionPicker(app);
  await macros.launchEditor([
    {
      type: 'action',
      action: { kind: 'shortcut', payload: { keys: 'cmd+c' } },
    },
  ]);
  await macros.steps.first().click();
  await picker.getChoice('Shortcut').click();

  await installWebhook(app);
  await picker.getChoice('Send message').click();
  await picker.pressButtons('Use this');

  await macros.expectSteps('Send message');
});
