import { ActionPicker } from '../harness/ActionPicker';
import { VIEWPORTS } from '../harness/environment';
import { expect, test } from '../harness/macroFixtures';
import {
  buildKeyStep,
  buildPauseStep,
  buildTextStep,
  END_STEP,
  IF_STEP,
} from '../macroSteps';

const [FIRST, INNER, LAST] = ['first', 'inner', 'last'].map(buildTextStep);

test.describe('validation', () => {
  test('an if without an end disables Save until its fix is tapped', async ({
    app,
    page,
    macros,
  }) => {
    await macros.launchEditor([FIRST, IF_STEP, INNER, END_STEP]);

    await macros.applyCommand(3, 'Delete');

    await expect(app.getButton('Save')).toBeDisabled();
    await expect(
      page.getByText('Step 2: This If has no End if.'),
    ).toBeVisible();
    await expect(macros.steps.nth(1)).toContainText('This If has no End if.');

    await macros.pressButtons('Add End if');

    await macros.expectSteps('first', 'Photoshop', 'inner', 'End if');
    await expect(app.getButton('Save')).toBeEnabled();
  });

  test('a typed pause over 60 s is refused', async ({ app, macros }) => {
    await macros.launchEditor([buildPauseStep(500)]);
    await macros.steps.first().click();

    await macros.sheet.getByRole('textbox').fill('60001');

    await expect(macros.sheet).toContainText(
      'Enter a whole number from 0 to 60,000.',
    );
    await macros.closeSheet();
    await expect(app.getButton('Save')).toBeDisabled();
  });

  test('the step after the 200th is marked, and Show reveals it', async ({
    app,
    macros,
  }) => {
    await macros.launchEditor([...Array(199).fill(buildKeyStep()), LAST]);

    await macros.applyCommand(0, 'Duplicate');
    await macros.pressButtons('Show');
    await macros.closeSheet();

    await expect(app.getButton('Save')).toBeDisabled();
    await expect(
      macros.steps.filter({ hasText: 'at most 200 steps' }),
    ).toBeInViewport();
  });
});

test.describe('editing', () => {
  test('a new step goes after the selected one', async ({ macros }) => {
    await macros.launchEditor([FIRST, LAST]);

    await macros.applyCommand(0, 'Done');
    await macros.addTextStep('added');

    await macros.expectSteps('first', 'added', 'last');
  });

  test('Add above inserts at the start', async ({ macros }) => {
    await macros.launchEditor([FIRST]);

    await macros.applyCommand(0, 'Add above');
    await macros.addTextStep('added');

    await macros.expectSteps('added', 'first');
  });

  test('duplicating an if copies its block', async ({ macros }) => {
    await macros.launchEditor([IF_STEP, INNER, END_STEP]);

    await macros.applyCommand(0, 'Duplicate');

    await macros.expectSteps(
      'Photoshop',
      'inner',
      'End if',
      'Photoshop',
      'inner',
      'End if',
    );
  });

  test('Undo restores a deleted block, and Redo deletes it again', async ({
    macros,
  }) => {
    await macros.launchEditor([IF_STEP, INNER, END_STEP, LAST]);
    await macros.applyCommand(0, 'Delete with its steps');

    await macros.pressButtons('Undo');
    await macros.expectSteps('Photoshop', 'inner', 'End if', 'last');

    await macros.pressButtons('Redo');
    await macros.expectSteps('last');
  });

  test('typing in the middle of a text keeps the cursor there', async ({
    page,
    macros,
  }) => {
    await macros.launchEditor([LAST]);
    await macros.steps.first().click();

    await macros.sheet.getByRole('textbox').press('Home');
    await page.keyboard.type('at ');

    await macros.expectSteps('at last');
  });

  test('a tablet edits the selected step in a second pane', async ({
    page,
    macros,
  }) => {
    await page.setViewportSize(VIEWPORTS.tablet);
    await macros.launchEditor([FIRST, buildPauseStep(500)]);

    await macros.steps.last().click();
    await macros.pressButtons('2 s');

    await macros.expectSteps('first', '2 s');
    await expect(macros.sheet).toHaveCount(0);
  });
});

test.describe('a draft', () => {
  test.beforeEach(async ({ macros }) => {
    await macros.launchEditor([FIRST]);
    await macros.addTextStep('unsaved');
  });

  test('survives rotation with its history', async ({ page, macros }) => {
    await page.setViewportSize(VIEWPORTS.phoneLandscape);
    await macros.expectSteps('first', 'unsaved');

    await macros.pressButtons('Undo');

    await macros.expectSteps('first');
  });

  test('is offered again after the system ends the app', async ({
    page,
    macros,
  }) => {
    await page.reload();
    await macros.openList();

    await macros.pressButtons('Continue');

    await macros.expectSteps('first', 'unsaved');
  });

  test('is removed by Discard', async ({ app, macros }) => {
    await macros.pressButtons('Back', 'Discard');

    await expect(app.getButton('New macro')).toBeVisible();
    await expect(app.getButton('Continue')).toBeHidden();
    await macros.openMacro('Export for web');
    await macros.expectSteps('first');
  });

  test('becomes the macro on Save', async ({ app, page, macros }) => {
    await macros.pressButtons('Save');

    await expect(page.getByText('2 steps')).toBeVisible();
    await expect(app.getButton('Continue')).toBeHidden();
  });
});

test('a rotation keeps the picker of a new action step', async ({
  app,
  page,
  macros,
}) => {
  const picker = new ActionPicker(app);
  await macros.launchEditor([FIRST]);
  await macros.addStep('action');
  await picker.getChoice('Click text').click();
  await picker.typeText('Publish');

  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await picker.pressButtons('Use this');

  await macros.expectSteps('first', 'Publish');
});
