import { expect, test } from '../harness/fixtures';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  test('pairing with a discovered computer', async ({
    app,
    page,
    computer,
  }) => {
    await app.launch();
    await expect(page.getByText(computer.name)).toBeVisible();
    await captureScreen(page, 'pairing');

    await page.getByText(computer.name).click();
    await page.getByRole('textbox').fill('042');
    await captureScreen(page, 'pairing-code');

    await page.getByRole('textbox').fill(await computer.createWrongCode());
    await expect(page.getByText(t('pairing.failure.wrongCode'))).toBeVisible();
    await captureScreen(page, 'pairing-wrong-code');

    await computer.setConnectivity('offline');
    await expect(
      page.getByText(t('pairing.failure.unreachable')),
    ).toBeVisible();
    await captureScreen(page, 'pairing-failed');
  });

  test('pairing without a computer', async ({ app, page }) => {
    await app.launch({ computers: [] });
    await expect(page.getByText(t('pairing.searching.title'))).toBeVisible();
    await captureScreen(page, 'pairing-searching');

    await expect(page.getByText(t('pairing.empty.title'))).toBeVisible();
    await captureScreen(page, 'pairing-empty');

    await page.evaluate(() => (window.fakeDevice.isLocalNetworkDenied = true));
    await expect(page.getByText(t('pairing.denied.title'))).toBeVisible();
    await captureScreen(page, 'pairing-denied');

    await app.getButton(t('pairing.address.open')).click();
    await page.getByRole('textbox').fill('192.168.1');
    await app.getButton(t('pairing.address.connect')).click();
    await captureScreen(page, 'pairing-address');
  });
});
