import { VIEWPORTS } from '../harness/environment';
import { expect, test } from '../harness/widgetFixtures';
import { buildWidgetSettings } from '../widgetBuilders';

test('rates ask for a source, and appear once one is added', async ({
  app,
  page,
  computer,
  widgets,
}) => {
  const sourceUrl = await computer.readValue('rate-source');
  await app.launchPaired({
    records: { widgetSettings: buildWidgetSettings(['rates']) },
  });
  await widgets.openSettings();
  await app.getButton(`Remove ${new URL(sourceUrl).host}`).click();
  await expect(page.getByText('Needs a rate source')).toBeAttached();

  await app.getButton('Add a rate source').click();
  await page.getByRole('textbox').fill(` ${sourceUrl} `);
  await app.getButton('Check and add').click();

  await expect(widgets.getWidget('rates')).toContainText('EUR$1.09');
});

test('prices follow the selected base currency', async ({
  app,
  page,
  widgets,
}) => {
  await app.launchPaired({
    records: { widgetSettings: buildWidgetSettings(['rates']) },
  });
  await widgets.openSettings();

  await page.getByRole('button', { name: 'Show prices in' }).click();
  await page.getByRole('textbox').fill('euro');
  await app.getButton('EUR Euros').click();

  await expect(widgets.getWidget('rates')).toContainText('USD€0.917');
});

test("a rotation keeps a new source's typed address", async ({
  app,
  page,
  widgets,
}) => {
  await app.launchPaired({
    records: { widgetSettings: buildWidgetSettings(['rates']) },
  });
  await widgets.openSettings();
  await app.getButton('Add a rate source').click();
  await page.getByRole('textbox').fill('rates.example');

  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await expect(page.getByTestId('options-pane')).toBeAttached();

  await page.getByRole('textbox').click();
  await expect(page.getByRole('textbox')).toHaveValue('rates.example');
});
