import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BACKUP_DEVICE } from '../harness/backupDevice';
import { test } from '../harness/fixtures';
import { ThemeScreens } from '../harness/ThemeScreens';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  test('restoring onto a fresh device', async ({
    app,
    page,
    createApp,
    computer,
  }) => {
    const snapshotRows = { name: t('backup.count.layouts', { count: 1 }) };
    await app.launchPaired();
    await new ThemeScreens(app, t).openBackup();
    await captureScreen(page, 'backup-empty');

    const oldApp = await createApp();
    await oldApp.launchPaired(BACKUP_DEVICE);
    await new ThemeScreens(oldApp, t).openBackup();
    await oldApp.page.getByRole('button', snapshotRows).waitFor();
    await app.getButton(t('common.back')).click();
    await app.getButton(t('settings.links.backup')).click();
    await page.getByRole('button', snapshotRows).click();
    await captureScreen(page, 'backup-restore');

    await app.getButton(t('backup.restore.confirm')).click();
    await captureScreen(page, 'backup-restored');

    await app.getButton(t('common.done')).click();
    await page.getByRole('button', snapshotRows).nth(1).waitFor();
    await captureScreen(page, 'backup');

    await computer.setConnectivity('offline');
    await captureScreen(page, 'backup-offline');
  });

  test('a computer that cannot store backups', async ({
    app,
    page,
    computer,
  }) => {
    writeFileSync(
      path.join(computer.dataDirectory, 'backups'),
      'a file in place of the directory',
    );
    await app.launchPaired(BACKUP_DEVICE);
    await new ThemeScreens(app, t).openBackup();
    await page.getByText(t('backup.status.failed.title')).waitFor();
    await captureScreen(page, 'backup-failed');
  });
});
