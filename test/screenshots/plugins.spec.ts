import { buildFrontLayout } from '../deckLayouts';
import { expect, test } from '../harness/fixtures';
import {
  NEW_NOTE_KEY,
  PluginScreens,
  SAMPLE_FILE_NAME,
  writeDownload,
} from '../harness/PluginScreens';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  test('plugins', async ({ app, page, computer }) => {
    const screens = new PluginScreens(app, t);
    writeDownload(
      computer,
      'desk-lamp.json',
      '{"id": "desk-lamp", "name": "Desk lamp"}',
    );
    await app.launchPaired({ layouts: [buildFrontLayout([NEW_NOTE_KEY])] });
    await screens.openList();
    await captureScreen(page, 'plugins-empty');

    await screens.openSources('link');
    await captureScreen(page, 'plugins-link');

    await screens.selectSourceTab('file');
    await screens.reviewSource('desk-lamp.json');
    await captureScreen(page, 'plugins-invalid');

    await screens.reviewSource(SAMPLE_FILE_NAME);
    await captureScreen(page, 'plugins-review');

    await screens.installReviewed();
    await screens.grantPermission(t('plugins.permissions.shortcut'));
    await captureScreen(page, 'plugin-detail');

    await screens.goBack();
    await page.getByRole('button', { name: 'Home Assistant' }).click();
    await screens.installReviewed();
    await screens.saveSetting('Access token', 'sample-token');
    await captureScreen(page, 'plugin-settings');

    await screens.goBack();
    await expect(page.getByText(t('plugins.settings.saved'))).toBeHidden();
    await captureScreen(page, 'plugins');

    await screens.goBack(2);
    await app.getButton(NEW_NOTE_KEY.label).tap();
    await captureScreen(page, 'plugin-prompt');

    await app.getButton(t('plugins.prompt.openPermission')).click();
    await computer.setConnectivity('offline');
    await expect(page.getByText(t('plugins.offline'))).toBeVisible();
    await captureScreen(page, 'plugin-offline');
  });
});
