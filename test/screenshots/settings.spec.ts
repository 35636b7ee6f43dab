import { openFromToolbar } from '../harness/deck';
import { expect, test } from '../harness/fixtures';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  test('settings', async ({ app, page, computer }) => {
    await app.launchPaired();
    await openFromToolbar(page, t('deck.toolbar.settings'));
    await captureScreen(page, 'settings');

    await page.getByRole('button', { name: computer.name }).click();
    await captureScreen(page, 'settings-computer');
    await app.getButton(t('settings.computers.forget')).click();
    await captureScreen(page, 'settings-forget');
    await app.getButton(t('common.cancel')).click();

    await app.getButton(t('settings.links.about')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-end');
    await app.getButton(t('settings.links.about')).click();
    await captureScreen(page, 'about');

    await app.getButton(t('common.back')).click();
    await page
      .getByRole('button', { name: t('settings.language.title') })
      .click();
    await captureScreen(page, 'settings-language');
  });

  test('unreadable stored data', async ({ app, page }) => {
    await app.launch({ records: { 'layouts/damaged': { rows: 100 } } });
    await expect(
      page.getByText(t('common.storage.unreadableTitle')),
    ).toBeVisible();
    await captureScreen(page, 'storage-unreadable');
  });
});
