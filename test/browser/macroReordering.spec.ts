import { expect, test } from '../harness/macroFixtures';
import { Touchscreen } from '../harness/touch';
import { buildTextStep, END_STEP, IF_STEP } from '../macroSteps';

const [FIRST, INNER, LAST] = ['first', 'inner', 'last'].map(buildTextStep);
const BLOCK_STEPS = [FIRST, IF_STEP, INNER, END_STEP, LAST];
const LONG_STEPS = [FIRST, ...Array(18).fill(INNER), LAST];

test('a step is dragged into a block, with a haptic tick', async ({
  page,
  macros,
}) => {
  await macros.launchEditor(BLOCK_STEPS);

  await (await macros.dragStep(0, 2)).lift();

  await macros.expectSteps('Photoshop', 'inner', 'first', 'End if', 'last');
  expect(await page.evaluate(() => window.fakeDevice.hapticEffects)).toContain(
    'tick',
  );
});

test('a dragged if takes its block', async ({ macros }) => {
  await macros.launchEditor(BLOCK_STEPS);

  await (await macros.dragStep(1, 4)).lift();

  await macros.expectSteps('first', 'last', 'Photoshop', 'inner', 'End if');
});

test('an if dropped inside its own block changes nothing', async ({
  app,
  macros,
}) => {
  await macros.launchEditor(BLOCK_STEPS);

  await (await macros.dragStep(1, 2)).lift();

  await expect(macros.steps.nth(1)).toHaveAttribute('aria-selected', 'true');
  await macros.expectSteps('first', 'Photoshop', 'inner', 'End if', 'last');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('Move down moves an if with its block', async ({ macros }) => {
  await macros.launchEditor(BLOCK_STEPS);
  await macros.steps.nth(1).click();

  await macros.pressButtons('Move down');

  await macros.expectSteps('first', 'last', 'Photoshop', 'inner', 'End if');
});

test('dragging a step to the edge scrolls the list', async ({ macros }) => {
  await macros.launchEditor(LONG_STEPS);

  const finger = await macros.dragStep(0, 9);
  await expect(macros.steps.filter({ hasText: 'last' })).toBeInViewport({
    ratio: 1,
  });
  await finger.lift();

  await expect(macros.steps.filter({ hasText: 'first' })).toContainText(
    /^(19|20) /,
  );
});

test('the list scrolls after a step was lifted and put back', async ({
  page,
  macros,
}) => {
  await macros.launchEditor(LONG_STEPS);
  await (await macros.liftStep(0)).lift();
  await expect(macros.steps.first()).toHaveAttribute('aria-selected', 'true');

  await (await Touchscreen.open(page)).drag(macros.steps.nth(6), { y: -300 });
  await macros.applyCommand(12, 'Delete');

  await expect(macros.steps).toHaveCount(19);
  await expect(macros.steps.first()).not.toBeInViewport();
});
