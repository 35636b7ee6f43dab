import { expect, test } from '../harness/macroFixtures';
import { Touchscreen } from '../harness/touch';

test.beforeEach(async ({ macros }) => {
  await macros.launchEditor([{ type: 'text', value: 'first' }]);
  await macros.steps.first().click();
  // A trial click waits until the sheet has stopped moving.
  await macros.sheet.getByRole('heading').first().click({ trial: true });
});

test('a tap above a sheet closes it', async ({ page, macros }) => {
  await page.touchscreen.tap(100, 20);

  await expect(macros.sheet).toHaveCount(0);
});

test('dragging a sheet down closes it', async ({ page, macros }) => {
  const touchscreen = await Touchscreen.open(page);

  await touchscreen.drag(page.getByTestId('sheet-handle'), { y: 300 });

  await expect(macros.sheet).toHaveCount(0);
});

test('a double tap runs the command of a sheet once', async ({
  app,
  macros,
}) => {
  await app.getButton('Duplicate').dblclick();

  await macros.expectSteps('first', 'first');
});

test('a sheet that scrolls keeps its buttons in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 340 });

  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
});
