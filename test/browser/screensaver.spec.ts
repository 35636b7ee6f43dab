import { getBounds, getCenter } from '../harness/touch';
import { expect, test } from '../harness/widgetFixtures';

test.describe('after the idle timeout', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await app.launchPaired();
  });

  test('the tap that wakes the deck does not press the key below it', async ({
    app,
    page,
    computer,
    widgets,
  }) => {
    const keyCenter = await getCenter(app.getButton('Cut'));
    await page.clock.fastForward('08:00:00');
    await expect(widgets.getWidget('reminders')).toContainText(
      'Send the invoice',
    );

    await page.touchscreen.tap(keyCenter.x, keyCenter.y);
    await expect(widgets.getWakeButton()).toBeHidden();
    await app.waitUntilConnected();
    await app.getButton('Copy').tap();

    await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
  });

  test('the screensaver dims and shifts its content', async ({
    page,
    widgets,
  }) => {
    await page.clock.fastForward('05:01');
    const initialBounds = await getBounds(widgets.getWidget('clock'));

    await page.clock.fastForward('08:00:00');

    await expect(page.getByTestId('screensaver-dimmer')).toHaveCSS(
      'opacity',
      '0.6',
    );
    expect(await getBounds(widgets.getWidget('clock'))).not.toEqual(
      initialBounds,
    );
  });
});

test('the screensaver closes when a call starts', async ({
  app,
  computer,
  widgets,
}) => {
  await app.launchPaired();
  await widgets.openSettings();
  await widgets.openPreview();

  await computer.applyControl('zoom', { inMeeting: true });

  await expect(widgets.getWakeButton()).toBeHidden();
});

test('after the trial, the ad strip is below the widgets', async ({
  app,
  page,
  server,
  widgets,
}) => {
  await app.launchPaired({
    apiUrl: server.url,
    records: { entitlement: { hasTrialEnded: true } },
  });
  await widgets.openSettings();

  await widgets.openPreview();

  await expect(async () => {
    const ad = await getBounds(
      page.getByTestId('ad-strip').filter({ visible: true }),
    );
    const lastWidget = await getBounds(widgets.getWidget('reminders'));
    expect(ad.y).toBeGreaterThan(lastWidget.y + lastWidget.height);
  }).toPass();
});
