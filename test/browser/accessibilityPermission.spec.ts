import { expect, test } from '../harness/fixtures';

const MESSAGE = 'Allow accessibility on the computer';

test.beforeEach(async ({ app, page, computer }) => {
  await computer.applyControl('permissions', { accessibility: false });
  await app.launch();
  await page.getByRole('button', { name: computer.name }).click();
  await page.getByRole('textbox').fill(await computer.waitForPairingCode());
});

test('a denied permission is shown before any key is pressed', async ({
  page,
}) => {
  await expect(page.getByRole('alert')).toContainText(MESSAGE);
});

test('the instructions close once the permission is granted', async ({
  app,
  page,
  computer,
}) => {
  await app.getButton('How?').click();
  await expect(page.getByRole('dialog')).toContainText('Privacy & Security');

  await computer.applyControl('permissions', { accessibility: true });

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(MESSAGE)).toBeHidden();
});

test('"Not now" restores the header', async ({ app }) => {
  await app.getButton('How?').click();
  await app.getButton('Not now').click();

  await expect(app.getButton('Edit layout')).toBeVisible();
});
