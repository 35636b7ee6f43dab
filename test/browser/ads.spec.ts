import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { AccountPage } from '../harness/AccountPage';
import { advanceClock, buildTrialRecords } from '../harness/ads';
import { test } from '../harness/DevServer';
import { VIEWPORTS } from '../harness/environment';
import { expect } from '../harness/fixtures';
import { getBounds } from '../harness/touch';

const MIN_GAP_TO_GRID = 12;

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`15 days after the first launch, the strip appears beside an unchanged grid (${name})`, async ({
    app,
    page,
    server,
  }) => {
    await page.setViewportSize(viewport);
    await app.launchPaired({ apiUrl: server.url });
    const expectedGrid = await getBounds(page.getByTestId('deck-grid'));
    await expect(page.getByTestId('ad-strip')).toBeHidden();

    await advanceClock(page, 15 * DAY_MS);
    await page.reload();
    await app.waitUntilConnected();

    const strip = await getBounds(page.getByTestId('ad-strip'));
    const actualGrid = await getBounds(page.getByTestId('deck-grid'));
    const gapAbove = actualGrid.y - (strip.y + strip.height);
    const gapBeside = strip.x - (actualGrid.x + actualGrid.width);
    expect(actualGrid).toEqual(expectedGrid);
    expect(Math.max(gapAbove, gapBeside)).toBeGreaterThanOrEqual(
      MIN_GAP_TO_GRID,
    );
  });
}

test.describe('after the trial', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await app.launchPaired({
      apiUrl: server.url,
      records: buildTrialRecords(15),
    });
    await expect(page.getByTestId('ad-strip')).toBeVisible();
  });

  test('buying Pro removes the strip', async ({ app, page, server }) => {
    const account = new AccountPage(app, server);
    await account.openFromDeck();

    await account.signInAndBuy('ana@example.com');

    await expect(account.proHeading).toBeVisible();
    await expect(page.getByTestId('deck-grid')).toBeAttached();
    await expect(page.getByTestId('ad-strip')).not.toBeAttached();
  });

  test('an idle deck plays a muted full-screen video', async ({ page }) => {
    await advanceClock(page, MINUTE_MS);

    const video = page.getByTestId('fullscreen-ad').locator('video');
    await expect
      .poll(() =>
        video.evaluate(
          ({ muted, currentTime }: HTMLVideoElement) =>
            muted && currentTime > 0,
        ),
      )
      .toBe(true);
  });
});
