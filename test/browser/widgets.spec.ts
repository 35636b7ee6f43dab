import { HOUR_MS } from '../../src/constants/time';
import { WIDGET_KINDS } from '../../src/types/widget';
import { VIEWPORTS } from '../harness/environment';
import { getCenter } from '../harness/touch';
import { expect, test } from '../harness/widgetFixtures';
import { parseMinuteOfDay, PRAYER_REFERENCES } from '../prayerReferences';
import { buildWidgetSettings } from '../widgetBuilders';

test('with location denied, turning weather on asks for a city and shows its forecast', async ({
  app,
  page,
  server,
  widgets,
}) => {
  await app.launchPaired({ apiUrl: server.url });
  await page.evaluate(
    () => (window.fakeDevice.locationResult = { status: 'denied' }),
  );
  await widgets.openSettings();

  await widgets.toggleWidget('weather');
  for (const [typedText, city] of [
    ['sao paulo', 'São Paulo'],
    ['Paris, France', 'Paris'],
    [' São Paulo ', 'São Paulo'],
  ]) {
    await widgets.enterCity(typedText);
    await expect(
      page.getByRole('dialog').getByTestId('widget-weather'),
    ).toContainText(city);
  }
  await app.getButton('Done').click();
  await widgets.openPreview();

  await expect(widgets.getWidget('weather')).toContainText('São Paulo');
  await expect(
    widgets.getWidget('weather').getByRole('list', { name: 'Forecast' }),
  ).toContainText(/\d+°/);
});

test('a phone in landscape shows Done after a city is found', async ({
  app,
  page,
  server,
  widgets,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await app.launchPaired({ apiUrl: server.url });
  await widgets.openSettings();
  await app.getButton('Enter a city').click();

  await widgets.enterCity('sao paulo');

  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
});

test('location is asked for only when prayer times are turned on, which need no server', async ({
  app,
  page,
  widgets,
}) => {
  await app.launchPaired();
  await widgets.openSettings();
  await widgets.toggleWidget('rates');
  expect(
    await page.evaluate(() => window.fakeDevice.locationRequestCount),
  ).toBe(0);

  await widgets.toggleWidget('prayer');
  await widgets.openPreview();

  await expect(widgets.getWidget('prayer')).toContainText(
    /\d\d:\d\d\w+ · in \d/,
  );
});

test('widgets that are off request nothing', async ({
  app,
  page,
  computer,
  server,
  widgets,
}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await app.launchPaired({
    apiUrl: server.url,
    records: { widgetSettings: buildWidgetSettings(['reminders']) },
  });
  await widgets.openSettings();

  await widgets.openPreview();
  await expect(widgets.getWidget('reminders')).toContainText(
    'Send the invoice',
  );

  expect(
    (await computer.listMessages('query')).filter(
      ({ kind }) => kind === 'events' || kind === 'rates',
    ),
  ).toEqual([]);
  expect(await computer.listEvents('rateRequest')).toEqual([]);
  expect(
    requestUrls.filter(url => url.startsWith(`${server.url}/weather`)),
  ).toEqual([]);
});

test('offline after a restart, widgets show their last values and their age', async ({
  app,
  page,
  computer,
  server,
  widgets,
}) => {
  const expectedValues = [
    ['weather', '16°'],
    ['events', 'Sponsor call'],
    ['rates', '$97,410'],
  ] as const;
  await app.launchPaired({
    apiUrl: server.url,
    records: {
      widgetSettings: buildWidgetSettings(expectedValues.map(([kind]) => kind)),
    },
  });
  await widgets.openSettings();
  await widgets.openPreview();
  for (const [kind, value] of expectedValues) {
    await expect(widgets.getWidget(kind)).toContainText(value);
  }

  await Promise.all([computer.setConnectivity('offline'), server.stop()]);
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await page.reload();
  await widgets.openSettings();
  await widgets.openPreview();

  for (const [kind, value] of expectedValues) {
    await expect(widgets.getWidget(kind)).toContainText(value);
    await expect(widgets.getWidget(kind)).toContainText('2h ago');
  }
});

test('offline, a narrow widget shows both its title and its age', async ({
  app,
  page,
  computer,
  widgets,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await app.launchPaired({
    records: { widgetSettings: buildWidgetSettings(WIDGET_KINDS, null) },
  });
  await widgets.openSettings();
  await widgets.openPreview();
  const stats = widgets.getWidget('stats');
  await expect(stats).toContainText('CPU');

  await computer.setConnectivity('offline');

  await expect(stats.getByLabel('just now')).toHaveText('now');
  await expect(stats.getByRole('heading')).toHaveText('Studio Mac');
});

test('calendar widgets explain a missing permission and an unsupported computer', async ({
  app,
  computer,
  widgets,
}) => {
  await computer.applyControl('permissions', { calendars: false });
  await app.launchPaired();
  await widgets.openSettings();
  await widgets.openPreview();
  await expect(widgets.getWidget('events')).toContainText(
    'Allow calendar access on the computer',
  );

  await widgets.wakeDeck();
  await computer.applyControl('calendar', { isUnsupported: true });
  await widgets.openPreview();

  await expect(widgets.getWidget('reminders')).toContainText(
    'Reminders need a computer with macOS',
  );
});

test('dragging a handle reorders the widgets', async ({
  app,
  page,
  touchscreen,
  widgets,
}) => {
  await app.launchPaired({
    records: { widgetSettings: buildWidgetSettings(WIDGET_KINDS) },
  });
  await widgets.openSettings();
  const start = await getCenter(app.getButton('Reorder Clock'));
  const end = await getCenter(app.getButton('Reorder Prayer times'));

  const finger = await touchscreen.press(start);
  await page.waitForFunction(() =>
    window.fakeDevice.hapticEffects.includes('press'),
  );
  await finger.moveBy({ y: end.y - start.y }, 40);
  await finger.lift();

  await expect(page.getByRole('switch').first()).toHaveAccessibleName(
    'Weather',
  );
});

for (const [timezoneId, cityName] of [
  ['America/Los_Angeles', 'Singapore'],
  ['Pacific/Kiritimati', 'Raleigh'],
]) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`prayer times agree with the published times of ${cityName}`, async ({
      app,
      page,
      widgets,
    }) => {
      const { location, settings, date, minutesOfDay, toleranceMinutes } =
        PRAYER_REFERENCES.find(
          reference => reference.location.name === cityName,
        )!;
      const widgetSettings = structuredClone(
        buildWidgetSettings(['prayer'], location),
      );
      widgetSettings.configs.prayer.settings = settings;
      const solarMorningMs =
        Date.parse(date) + (8 - location.longitude / 15) * HOUR_MS;
      await page.clock.setSystemTime(Math.round(solarMorningMs));

      await app.launchPaired({ records: { widgetSettings } });
      await widgets.openSettings();

      const timetable = (await widgets.getWidget('prayer').innerText())
        .match(/\d\d:\d\d/g)!
        .slice(-6);
      const differences = minutesOfDay.map((expected, index) =>
        Math.abs(parseMinuteOfDay(timetable[index]) - expected),
      );
      expect(Math.max(...differences)).toBeLessThanOrEqual(toleranceMinutes);
    });
  });
}
