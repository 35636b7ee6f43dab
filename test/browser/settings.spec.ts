import { openFromToolbar } from '../harness/deck';
import { expect, test } from '../harness/fixtures';
import { StandInComputer } from '../harness/StandInComputer';

test('forgetting the only computer revokes the pairing on both sides', async ({
  app,
  page,
  computer,
}) => {
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');

  await app.getButton('Studio Mac Connected').click();
  await app.getButton('Forget').click();
  await page
    .getByRole('dialog', { name: 'Forget Studio Mac?' })
    .getByRole('button', { name: 'Forget' })
    .click();

  await expect(page.getByText('Ready to pair')).toBeVisible();
  expect(await computer.listMessages('unpair')).toHaveLength(1);
  expect(
    await page.evaluate(() => Object.keys(localStorage).join()),
  ).not.toContain('pairToken');
});

test('switching computers sends presses to the selected one', async ({
  app,
  page,
  computer,
}) => {
  const laptop = await StandInComputer.start({ name: 'MacBook Air' });
  try {
    await app.launchPaired({ computers: [computer, laptop] });
    await openFromToolbar(page, 'Settings');
    await app.getButton('Add a computer').click();
    await app.pairWith(laptop);
    await openFromToolbar(page, 'Settings');

    await page.getByRole('button', { name: 'Studio Mac Last seen' }).click();
    await app.getButton('Switch to this computer').click();
    await expect(app.getButton('Studio Mac Connected')).toBeVisible();
    await app.getButton('Back').click();
    await app.getButton('Copy').tap();

    await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
    expect(await laptop.listEvents('shortcut')).toEqual([]);
  } finally {
    await laptop.stop();
  }
});

test("the active computer's menu has no switch command", async ({
  app,
  page,
}) => {
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');

  await app.getButton('Studio Mac Connected').click();

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Forget',
  ]);
});

test("a computer's menu shows its address", async ({ app, page }) => {
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');

  await app.getButton('Studio Mac Connected').click();

  await expect(page.getByRole('dialog')).toContainText('Address: 127.0.0.1');
});

test('with haptics off, a key press plays none', async ({
  app,
  page,
  computer,
}) => {
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');
  await page.getByRole('radio', { name: 'Off' }).click();
  await app.getButton('Back').click();

  await app.getButton('Copy').tap();

  await expect.poll(() => computer.listEvents('shortcut')).toHaveLength(1);
  expect(await page.evaluate(() => window.fakeDevice.hapticEffects)).toEqual(
    [],
  );
});

test('a chosen language survives a restart', async ({ app, page }) => {
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await app.getButton('Deutsch').click();
  await page.waitForFunction(() =>
    localStorage.getItem('settings').includes('"de"'),
  );

  await page.reload();

  await expect(app.getButton('Einstellungen')).toBeVisible();
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-EG' });

  test('screens are mirrored', async ({ app, page }) => {
    await app.launchPaired();

    await openFromToolbar(page, 'الإعدادات');

    const { x } = await app.getButton('رجوع').boundingBox();
    expect(x).toBeGreaterThan(page.viewportSize().width / 2);
  });

  test("the deck's grid is not mirrored", async ({ app }) => {
    await app.launchPaired();

    const [firstKey, secondKey] = await Promise.all(
      ['Copy', 'Paste'].map(label => app.getButton(label).boundingBox()),
    );

    expect(firstKey.x).toBeLessThan(secondKey.x);
  });
});
