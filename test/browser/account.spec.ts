import { DAY_MS } from '../../src/constants/time';
import { AccountPage } from '../harness/AccountPage';
import { advanceClock } from '../harness/ads';
import { test as base } from '../harness/DevServer';
import { expect } from '../harness/fixtures';

const EMAIL = 'ana@example.com';

const test = base.extend<{
  account: AccountPage;
  /** Signs another device in to the account of EMAIL. */
  addDevice(): Promise<AccountPage>;
}>({
  account: async ({ app, server }, provide) =>
    provide(await new AccountPage(app, server).launch()),

  addDevice: ({ createApp, server }, provide) =>
    provide(async () => {
      const device = await new AccountPage(await createApp(), server).launch();
      await device.signIn(EMAIL);
      return device;
    }),
});

test.describe('signing in', () => {
  test('ignores case and spaces in the address', async ({ account, page }) => {
    await account.pressRow('Sign in');
    await account.requestCode(' Pro@Example.com ');
    await account.enterCode(await account.readLatestCode('pro@example.com'));

    await expect(account.proHeading).toBeVisible();
    await expect(
      page.getByText('pro@example.com', { exact: true }),
    ).toBeVisible();
  });

  test('offers a new code only after a countdown', async ({
    account,
    app,
    page,
  }) => {
    await page.clock.install();
    await account.pressRow('Sign in');
    await account.requestCode(EMAIL);
    await expect(page.getByText('Resend code in')).toBeVisible();
    await expect(app.getButton('Resend code')).toBeHidden();

    await page.clock.runFor(30_000);

    await expect(app.getButton('Resend code')).toBeEnabled();
  });

  test('accepts the right code after a wrong one', async ({
    account,
    page,
  }) => {
    await account.pressRow('Sign in');
    await account.requestCode(EMAIL);
    await account.enterWrongCode(EMAIL);
    await expect(page.getByText('That code is not right.')).toBeVisible();

    await account.enterCode(await account.readLatestCode(EMAIL));

    await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
  });

  test('keeps the address and offers Retry when the server is unreachable', async ({
    account,
    page,
  }) => {
    await account.setIsServerReachable(false);
    await account.pressRow('Sign in');
    await account.requestCode(EMAIL);
    await expect(page.getByText('The server is not answering.')).toBeVisible();

    await account.setIsServerReachable(true);
    await account.pressInSheet('Retry');

    await expect(page.getByText(`code sent to ${EMAIL}`)).toBeVisible();
  });
});

test.describe('buying Pro', () => {
  test('says that a cancelled purchase cost nothing', async ({
    account,
    page,
  }) => {
    await account.setPurchaseOutcome('cancelled');

    await account.signInAndBuy(EMAIL);

    await expect(
      page.getByText('You were not charged.').filter({ visible: true }),
    ).toBeVisible();
    await expect(account.proHeading).toBeHidden();
  });

  test('offers Retry after the store fails', async ({ account, app, page }) => {
    await account.setPurchaseOutcome('failed');
    await account.signInAndBuy(EMAIL);
    await expect(page.getByText('The store could not finish.')).toBeVisible();

    await account.setPurchaseOutcome('purchased');
    await app.getButton('Retry').click();

    await expect(account.proHeading).toBeVisible();
  });

  test('verifies a kept receipt after a store outage and a restart', async ({
    account,
    page,
    server,
  }) => {
    await server.setOutages({ isStoreDown: true });
    await account.signInAndBuy(EMAIL);
    await expect(page.getByText('Your receipt is saved')).toBeVisible();
    await expect(account.app.getButton('Check now')).toBeEnabled();

    await server.setOutages({});
    await page.reload();
    await account.openFromDeck();

    await expect(account.proHeading).toBeVisible();
  });
});

test.describe('with Pro', () => {
  test.beforeEach(async ({ account }) => {
    await account.signInAndBuy(EMAIL);
    await expect(account.proHeading).toBeVisible();
  });

  test('a third device is refused until it releases one', async ({
    addDevice,
  }) => {
    test.slow();
    const second = await addDevice();
    await expect(second.proHeading).toBeVisible();

    const third = await addDevice();

    const releaseButtons = third.page
      .getByRole('dialog', { name: 'Release a device' })
      .getByRole('button', { name: 'Release Preview phone' });
    await expect(releaseButtons).toHaveCount(2);
    await expect(third.proHeading).toBeHidden();

    await releaseButtons.first().click();

    await expect(third.proHeading).toBeVisible();
  });

  test('an open screen shows a new device at once', async ({
    addDevice,
    page,
  }) => {
    await expect(page.getByText('Devices · 1 of 2')).toBeVisible();

    await addDevice();

    await expect(page.getByText('Devices · 2 of 2')).toBeVisible();
  });

  test('a released device is told so, and keeps Pro for now', async ({
    account,
    addDevice,
  }) => {
    const second = await addDevice();
    await expect(account.page.getByText('Devices · 2 of 2')).toBeVisible();
    await expect(second.proHeading).toBeVisible();

    await account.app.getButton('Release Preview phone').last().click();
    await account.pressInSheet('Release');

    await expect(
      second.page.getByText('This device was released'),
    ).toBeVisible();
    await expect(
      second.page.getByText('It stays active here until'),
    ).toBeVisible();
    await expect(account.page.getByText('Devices · 1 of 2')).toBeVisible();
  });

  test('29 days offline leave Pro active', async ({ account, app, page }) => {
    await account.setIsServerReachable(false);
    await advanceClock(page, 29 * DAY_MS);

    await page.reload();
    await account.openFromDeck();

    await expect(app.getButton('Retry')).toBeVisible();
    await expect(account.proHeading).toBeVisible();
  });

  test('the purchase cannot be restored to another address', async ({
    account,
    app,
    page,
  }) => {
    await account.pressRow('Sign out');
    await account.pressInSheet('Sign out');

    await app.getButton('Restore').click();
    await account.completeSignIn('ben@example.com');

    await expect(
      page.getByText('belongs to another e-mail address'),
    ).toBeVisible();
    await expect(account.proHeading).toBeHidden();
  });

  test('the purchase can be restored after deleting the account', async ({
    account,
    app,
  }) => {
    await account.pressRow('Delete account');
    await account.pressInSheet('Delete account');
    await expect(account.proHeading).toBeHidden();

    await app.getButton('Restore').click();
    await account.completeSignIn('ben@example.com');

    await expect(account.proHeading).toBeVisible();
  });
});
