import { DECK_WIDGET_KINDS } from '../../src/types/layout';
import { WIDGET_KINDS } from '../../src/types/widget';
import { buildControl, buildLayout } from '../builders';
import { setSafeAreaInsets } from '../harness/safeArea';
import { APPS } from '../harness/StandInComputer';
import { describeVariants } from '../harness/variants';
import { expect, test } from '../harness/widgetFixtures';
import { buildWidgetSettings } from '../widgetBuilders';

const ALL_WIDGETS = { widgetSettings: buildWidgetSettings(WIDGET_KINDS) };
/** Long enough for the stats graph to have a shape. */
const STATS_HISTORY_DURATION_MS = 16_000;

describeVariants(({ t, captureScreen }) => {
  test('screensaver with data', async ({
    app,
    page,
    computer,
    server,
    widgets,
  }) => {
    await app.launchPaired({
      apiUrl: server.url,
      records: ALL_WIDGETS,
    });
    await widgets.openSettings();
    await expect(widgets.getWidget('weather')).toContainText('°');
    await captureScreen(page, 'widgets');

    await widgets.openPreview();
    await page.waitForTimeout(STATS_HISTORY_DURATION_MS);
    await captureScreen(page, 'screensaver');

    await widgets.wakeDeck();
    await computer.setConnectivity('offline');
    await page.route('**/weather?*', route => route.abort());
    await widgets.openPreview();
    const stats = widgets.getWidget('stats');
    const age = t('common.elapsed.now');
    // A narrow card has the full age only as an accessibility label.
    await expect(
      stats.getByText(age).or(stats.getByLabel(age)).first(),
    ).toBeVisible();
    await widgets.wakeDeck();
    await page.clock.setSystemTime(Date.now() + 21 * 60_000);
    await widgets.openPreview();
    await captureScreen(page, 'screensaver-offline');

    const { width, height } = page.viewportSize()!;
    await setSafeAreaInsets(page, {});
    await page.setViewportSize({ width: height, height: width });
    await captureScreen(page, 'screensaver-rotated');
  });

  test('screensaver without data', async ({ app, page, computer, widgets }) => {
    await computer.applyControl('permissions', { calendars: false });
    await computer.applyControl('calendar', { isEmpty: true });
    await app.launchPaired({
      records: { widgetSettings: buildWidgetSettings(WIDGET_KINDS, null) },
    });
    await widgets.openSettings();
    const sourceHost = new URL(await computer.readValue('rate-source')).host;
    await app
      .getButton(t('widgets.sources.remove', { name: sourceHost }))
      .click();
    await captureScreen(page, 'widgets-no-source');

    await app.getButton(t('widgets.sources.add')).click();
    await page.getByRole('textbox').fill(computer.controlUrl);
    await app.getButton(t('widgets.sources.submit')).click();
    await expect(page.getByText(t('widgets.sources.invalid'))).toBeVisible();
    await captureScreen(page, 'widgets-add-source');

    await page.touchscreen.tap(5, 5);
    await widgets.openPreview();
    await captureScreen(page, 'screensaver-empty');
  });

  test('screensaver with an ad and with fewer widgets', async ({
    app,
    page,
    server,
    widgets,
  }) => {
    await app.launchPaired({
      apiUrl: server.url,
      records: {
        widgetSettings: buildWidgetSettings(WIDGET_KINDS),
        entitlement: { hasTrialEnded: true },
      },
    });
    await widgets.openSettings();
    await widgets.openPreview();
    await expect(widgets.getWidget('weather')).toContainText('°');
    await captureScreen(page, 'screensaver-ad');

    for (const [name, kinds] of [
      ['screensaver-default', ['weather', 'prayer', 'rates']],
      ['screensaver-two', ['events', 'stats', 'reminders', 'prayer']],
    ] as const) {
      await widgets.wakeDeck();
      for (const kind of kinds) {
        await widgets.toggleWidget(kind);
      }
      await widgets.openPreview();
      await captureScreen(page, name);
    }
  });

  test.describe('with a 12-hour clock and Fahrenheit', () => {
    test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

    test('deck and screensaver', async ({ app, page, server, widgets }) => {
      await app.launchPaired({ apiUrl: server.url, records: ALL_WIDGETS });
      await captureScreen(page, 'deck-12-hour');

      await widgets.openSettings();
      await widgets.openPreview();
      await expect(widgets.getWidget('weather')).toContainText('61°');
      await captureScreen(page, 'screensaver-12-hour');
    });
  });

  test('widget settings', async ({ app, page, server, widgets }) => {
    await app.launchPaired({ apiUrl: server.url });
    await widgets.openSettings();
    await page.evaluate(
      () => (window.fakeDevice.locationResult = { status: 'denied' }),
    );
    await widgets.toggleWidget('weather');
    await widgets.enterCity('Atlantis');
    await expect(
      page.getByText(t('widgets.city.errors.cityNotFound')),
    ).toBeVisible();
    await captureScreen(page, 'widgets-city');

    await widgets.enterCity('sao paulo');
    await expect(widgets.getWidget('weather')).toContainText('°');
    await captureScreen(page, 'widgets-city-found');

    await app.getButton(t('common.done')).click();
    await widgets.toggleWidget('rates');
    await page
      .getByText(t('widgets.prayer.highLatitudeRule'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'widgets-options');

    await page
      .getByText(t('widgets.rates.currencies'), { exact: true })
      .click();
    await captureScreen(page, 'widgets-currencies');
  });

  test('widgets on the deck', async ({ app, page }) => {
    const controls = DECK_WIDGET_KINDS.flatMap((widget, index) =>
      [
        { row: index, col: 0, w: 1, h: 1 },
        { row: index, col: 1, w: 3, h: 1 },
        widget === 'prayer'
          ? { row: 2, col: 4, w: 4, h: 2 }
          : { row: 0, col: 4 + 2 * index, w: 2, h: 2 },
      ].map(area =>
        buildControl({
          ...area,
          id: `${widget}-${area.w}`,
          type: 'widget',
          widget,
          label: '',
          action: undefined,
        }),
      ),
    );
    await app.launchPaired({
      layouts: [
        buildLayout({ appBundleIds: [APPS.stickies.bundleId], controls }),
      ],
      records: ALL_WIDGETS,
    });
    await page.waitForTimeout(STATS_HISTORY_DURATION_MS / 4);
    await captureScreen(page, 'deck-widgets');
  });
});
