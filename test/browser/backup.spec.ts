import { BACKUP_DEVICE, buildFullLayouts } from '../harness/backupDevice';
import { expect, test } from '../harness/fixtures';
import type { LaunchOptions, PreviewApp } from '../harness/PreviewApp';
import { ThemeScreens } from '../harness/ThemeScreens';

const SNAPSHOT_SUMMARY = '1 layout · 1 macro · 1 voice command';

async function launchOnBackupScreen(app: PreviewApp, options?: LaunchOptions) {
  await app.launchPaired(options);
  await new ThemeScreens(app).openBackup();
}

async function restoreSnapshot(app: PreviewApp, summary: string) {
  await app.page.getByRole('button', { name: summary }).click();
  await app.getButton('Restore').click();
}

test("a fresh device restores another's automatic backup, and its key runs the macro", async ({
  app,
  page,
  createApp,
  computer,
}) => {
  await launchOnBackupScreen(app, BACKUP_DEVICE);
  await expect(page.getByText(SNAPSHOT_SUMMARY)).toBeVisible();
  const freshApp = await createApp();
  await launchOnBackupScreen(freshApp);

  await restoreSnapshot(freshApp, SNAPSHOT_SUMMARY);
  await freshApp.getButton('Done').click();
  await freshApp.page.reload();
  await freshApp.waitUntilConnected();
  await freshApp.getButton('Publish').click();

  await expect
    .poll(async () => (await computer.listEvents('text')).join(''))
    .toBe('Restored');
});

test('3 MB of layouts are backed up and restored', async ({
  app,
  page,
  createApp,
}) => {
  test.slow();
  const layouts = buildFullLayouts(200);
  expect(JSON.stringify(layouts).length).toBeGreaterThan(3_000_000);
  await launchOnBackupScreen(app, { layouts });
  await expect(page.getByText('200 layouts')).toBeVisible({ timeout: 60_000 });
  const freshApp = await createApp();
  await launchOnBackupScreen(freshApp);

  await restoreSnapshot(freshApp, '200 layouts');

  await expect(
    freshApp.page.getByRole('dialog', { name: 'Added to this device' }),
  ).toContainText('200Layouts', { timeout: 60_000 });
});

test('restoring what the device already has adds nothing', async ({
  app,
  page,
}) => {
  await launchOnBackupScreen(app, BACKUP_DEVICE);

  await restoreSnapshot(app, SNAPSHOT_SUMMARY);

  await expect(
    page.getByRole('dialog', { name: 'Nothing new to add' }),
  ).toBeVisible();
});

test('an empty device cannot back up', async ({ app, page }) => {
  await launchOnBackupScreen(app);

  await expect(page.getByText('No backups yet')).toBeVisible();
  await expect(app.getButton('Back up now')).toBeDisabled();
});

test('a restore without the computer says why it failed', async ({
  app,
  page,
  computer,
}) => {
  await launchOnBackupScreen(app, BACKUP_DEVICE);
  await page.getByText(SNAPSHOT_SUMMARY).click();
  await computer.setConnectivity('offline');

  await app.getButton('Restore').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Not connected to the computer',
  );
});
