import { MINUTE_MS } from '../../src/constants/time';
import { AccountPage } from '../harness/AccountPage';
import { advanceClock, buildTrialRecords } from '../harness/ads';
import { test } from '../harness/DevServer';
import { expect } from '../harness/fixtures';
import { APPS } from '../harness/StandInComputer';
import { describeVariants } from '../harness/variants';

const EMAIL = 'ana@example.com';

describeVariants(({ t, captureScreen }) => {
  test('buying Pro', async ({ app, page, server }) => {
    const account = new AccountPage(app, server, t);
    await account.launch({ records: buildTrialRecords(5) });
    await captureScreen(page, 'account');

    await account.setPurchaseOutcome('pending');
    await account.pressBuy();
    await account.requestCode('ana@example');
    await page.getByText(t('account.errors.invalidEmail')).waitFor();
    await captureScreen(page, 'account-sign-in');

    await account.requestCode(EMAIL);
    await account.enterWrongCode(EMAIL);
    await page.getByText(t('account.errors.wrongCode')).waitFor();
    await captureScreen(page, 'account-code');

    await account.enterCode(await account.readLatestCode(EMAIL));
    await page.getByText(t('account.notices.pending')).waitFor();
    await captureScreen(page, 'account-pending');

    await account.setPurchaseOutcome('purchased');
    await server.setOutages({ isStoreDown: true });
    await account.pressBuy();
    await page.getByText(t('account.notices.unverified')).waitFor();
    await captureScreen(page, 'account-unverified');

    await server.setOutages({});
    await app.getButton(t('account.actions.verify')).click();
    await account.proHeading.waitFor();
    await captureScreen(page, 'account-pro');

    await account.setIsServerReachable(false);
    await app.getButton(t('account.actions.verify')).click();
    await page.getByText(t('account.errors.unreachable')).waitFor();
    await captureScreen(page, 'account-unreachable');

    await account.pressRow(t('account.confirm.delete.action'));
    await captureScreen(page, 'account-delete');
  });

  test('a third device', async ({ app, page, server }) => {
    const account = new AccountPage(app, server, t);
    await account.launch({ records: buildTrialRecords(20) });
    await account.signIn('full@example.com');
    await page.getByText(t('account.deviceLimit.message')).waitFor();
    await captureScreen(page, 'account-release-prompt');

    await account.pressInSheet(t('account.deviceLimit.dismiss'));
    await captureScreen(page, 'account-device-limit');
  });

  test('a build without a server', async ({ app, page, server }) => {
    await new AccountPage(app, server, t).launch({ apiUrl: '' });
    await captureScreen(page, 'account-no-server');
  });

  test('ads after the trial', async ({ app, page, computer, server }) => {
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired({
      apiUrl: server.url,
      records: buildTrialRecords(15),
    });
    await expect(page.getByTestId('ad-strip')).toBeVisible();
    await captureScreen(page, 'deck-ad');

    await advanceClock(page, MINUTE_MS);
    await expect(page.getByTestId('fullscreen-ad')).toBeVisible();
    await captureScreen(page, 'fullscreen-ad');
  });
});
