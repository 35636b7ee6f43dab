import { expect, test } from '../harness/fixtures';
import type { PreviewApp } from '../harness/PreviewApp';
import type { StandInComputer } from '../harness/StandInComputer';

const REFUSAL_PATTERN =
  /That code is wrong|That code has expired|Pairing is locked/;

async function submitWrongCodes(
  { page }: PreviewApp,
  computer: StandInComputer,
  attemptCount: number,
) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await page.getByRole('textbox').fill('1');
    await expect(page.getByText(REFUSAL_PATTERN)).toBeHidden();
    await page.getByRole('textbox').fill(await computer.createWrongCode());
    await expect(page.getByText(REFUSAL_PATTERN)).toBeVisible();
  }
}

test('a fresh install lists the computer, and its code leads to the deck', async ({
  app,
  page,
  computer,
}) => {
  await app.launch();

  await app.getButton('Studio Mac macOS 26.1 · Ready to pair').click();
  await page
    .getByLabel('Pairing code')
    .pressSequentially(await computer.waitForPairingCode());

  await app.waitUntilConnected();
  await expect(app.getButton('Copy')).toBeVisible();
});

test('a restarted app connects without a new code', async ({ app, page }) => {
  await app.launchPaired();

  await page.reload();

  await app.waitUntilConnected();
});

test('the right code pairs after a wrong one', async ({
  app,
  page,
  computer,
}) => {
  await app.launch();
  await page.getByText(computer.name).click();
  await submitWrongCodes(app, computer, 1);

  await page.getByRole('textbox').fill(await computer.waitForPairingCode());

  await app.waitUntilConnected();
});

test('three wrong codes expire the code', async ({ app, page, computer }) => {
  await app.launch();
  await page.getByText(computer.name).click();

  await submitWrongCodes(app, computer, 3);

  await expect(page.getByText('That code has expired')).toBeVisible();
});

test('ten wrong codes lock pairing', async ({ app, page, computer }) => {
  await app.launch();
  await page.getByText(computer.name).click();
  for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
    await submitWrongCodes(app, computer, 3);
    await app.getButton('Get a new code').click();
  }

  await submitWrongCodes(app, computer, 1);

  await expect(page.getByText('Pairing is locked')).toBeVisible();
});

test('cancelling removes the code from the computer', async ({
  app,
  page,
  computer,
}) => {
  await app.launch();
  await page.getByText(computer.name).click();
  await computer.waitForPairingCode();

  await app.getButton('Cancel').click();

  await expect.poll(() => computer.readValue('pairing-code')).toBeNull();
});

test('a typed address pairs when discovery finds nothing', async ({
  app,
  page,
  computer,
}) => {
  await app.launch({ computers: [] });
  await expect(page.getByText('No computer found')).toBeVisible();

  await app.getButton('Enter IP address').click();
  await page
    .getByLabel('Computer’s address')
    .fill(` ${computer.linkAddress.replaceAll('.', ',')} `);
  await app.getButton('Connect').click();
  await page
    .getByLabel('Pairing code')
    .fill(await computer.waitForPairingCode());

  await app.waitUntilConnected();
});

test('a denied local network permission leads to the system settings', async ({
  app,
  page,
}) => {
  await app.launch({ computers: [] });
  await page.evaluate(() => (window.fakeDevice.isLocalNetworkDenied = true));

  await app.getButton('Open Settings').click();

  expect(await page.evaluate(() => window.fakeDevice.openSettingsCount)).toBe(
    1,
  );
});
