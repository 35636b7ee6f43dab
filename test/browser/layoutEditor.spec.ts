import { buildFrontLayout, CONTROLS } from '../deckLayouts';
import { ActionPicker } from '../harness/ActionPicker';
import { VIEWPORTS } from '../harness/environment';
import { expect, test } from '../harness/layoutFixtures';
import { PluginScreens, SAMPLE_FILE_NAME } from '../harness/PluginScreens';
import { APPS } from '../harness/StandInComputer';

const LAYOUT = buildFrontLayout([CONTROLS.pressKey, CONTROLS.boundedKnob]);

test.describe('editing a user layout', () => {
  test.beforeEach(({ launchEditor }) => launchEditor(LAYOUT));

  test('a key takes an icon, a tint and a named toggle', async ({
    app,
    page,
    screens,
    picker,
    saveEditor,
  }) => {
    await screens.inspectControl('Copy');
    await picker.selectTab('Purple');
    await picker.selectTab('Toggle');
    await screens.getField('Toggle name').fill('Draft');
    await app.getButton('Choose an icon').click();
    await screens.getField('Search icons').fill('ROCK');
    await page.getByRole('radio', { name: 'rocket' }).click();
    await screens.closeSheetWith('Done');
    const { controls } = await saveEditor(LAYOUT);
    expect(controls[0]).toMatchObject({
      icon: 'rocket',
      tint: 'purple',
      behavior: 'toggle',
      toggleName: 'Draft',
    });
  });

  test("saving stores a toggle's label as its name", async ({
    screens,
    picker,
    saveEditor,
  }) => {
    await screens.inspectControl('Copy');
    await picker.selectTab('Toggle');
    await screens.closeSheetWith('Done');
    const { controls } = await saveEditor(LAYOUT);
    expect(controls[0].toggleName).toBe('Copy');
  });

  test('a range accepts decimal commas', async ({ screens, saveEditor }) => {
    await screens.inspectControl('Level');
    await screens.getField('Step').fill('0,5');
    await screens.getField('Double tap resets to').fill('12,5');
    await screens.closeSheetWith('Done');
    const { controls } = await saveEditor(LAYOUT);
    expect(controls[1]).toMatchObject({
      min: 0,
      max: 100,
      step: 0.5,
      resetValue: 12.5,
    });
  });

  test('Save reopens a range whose min is above its max', async ({
    app,
    page,
    screens,
  }) => {
    await screens.inspectControl('Level');
    await screens.getField('Min').fill('120');
    await screens.closeSheetWith('Done');
    await screens.getItem('Copy').click();
    await app.getButton('Save').click();
    await expect(screens.getField('Min')).toHaveValue('120');
    await expect(page.getByText('Min must be below max.')).toBeVisible();
  });

  test('Save asks for a name that is blank', async ({ app, page, screens }) => {
    await app.getButton('Layout settings').click();
    await screens.getField('Name').fill('  ');
    await screens.closeSheetWith('Done');
    await app.getButton('Save').click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
  });

  test('a free cell takes a widget', async ({ screens, saveEditor }) => {
    await screens.getFreeCell(3, 1).click();
    await screens.closeSheetWith('Prayer times');
    const { controls } = await saveEditor(LAYOUT);
    expect(controls[2]).toMatchObject({
      type: 'widget',
      widget: 'prayer',
      row: 2,
      col: 0,
      w: 2,
    });
  });

  test('a control can be duplicated', async ({ app, screens }) => {
    await screens.getItem('Copy').click();
    await app.getButton('Duplicate').click();
    await expect(screens.getItem('Copy')).toHaveCount(2);
  });

  test('a control can be deleted', async ({ app, screens, saveEditor }) => {
    await screens.getItem('Copy').click();
    await app.getButton('Delete').click();
    expect((await saveEditor(LAYOUT)).controls).toMatchObject([
      { label: 'Level' },
    ]);
  });

  test('Cancel asks before it discards a change', async ({ app, screens }) => {
    await screens.renameControl('Copy', 'Clone');
    await app.getButton('Cancel').click();
    await screens.closeSheetWith('Discard');
    await expect(app.getButton('Copy')).toBeVisible();
  });

  test('a rotation keeps the draft and moves the inspector beside the canvas', async ({
    page,
    screens,
  }) => {
    await screens.inspectControl('Copy');
    await screens.getField('Label').fill('Clone');
    await page.setViewportSize(VIEWPORTS.phoneLandscape);
    await screens.waitUntilSheetsClose();
    await expect(screens.getField('Label')).toHaveValue('Clone');
  });

  test('the action picker stays on top after a rotation and its reversal', async ({
    app,
    page,
    screens,
  }) => {
    const picker = new ActionPicker(app);
    await screens.inspectControl('Copy');
    await picker.getChoice('Shortcut').click();

    await page.setViewportSize(VIEWPORTS.phoneLandscape);
    await expect(app.getButton('Edit')).not.toBeAttached();
    await page.setViewportSize(VIEWPORTS.phone);
    await expect(app.getButton('Edit')).toBeAttached();

    await expect(picker.sheet).toHaveAccessibleName('What should this key do?');
  });
});

test('shrinking the grid names the controls that it would remove', async ({
  app,
  page,
  screens,
  launchEditor,
}) => {
  await launchEditor({
    ...buildFrontLayout([CONTROLS.pressKey, CONTROLS.holdKey]),
    rows: 1,
    cols: 2,
  });
  await app.getButton('Layout settings').click();
  await app.getButton('Remove a column').click();
  await expect(
    page.getByText('The smaller grid has no room for: Shift.'),
  ).toBeVisible();
  await expect(screens.getItem('Shift')).toBeVisible();
  await app.getButton('Remove them').click();
  await expect(screens.getItem('Shift')).toBeHidden();
});

test('a key of a new layout runs on the computer', async ({
  app,
  computer,
  screens,
  picker,
}) => {
  await app.launchPaired();
  await screens.openLibrary();
  await app.getButton('New layout').click();
  await picker.addControl('key');
  await picker.openKind('shortcut');
  await picker.pressButtons('Command', 'S');
  await picker.saveToDeck();
  await screens.getItem('New layout').click();
  await screens.closeSheetWith('Show on deck');
  await app.getButton('⌘S').click();
  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+s']);
});

test('an edited Everyday replaces Everyday and no other layout', async ({
  app,
  computer,
  screens,
}) => {
  await app.launchPaired();
  await screens.openEditor();
  await screens.renameControl('Emoji', 'Symbols');
  await app.getButton('Save').click();
  await expect(app.getButton('Symbols')).toBeVisible();
  await computer.setFrontApp(APPS.photoshop);
  await expect(app.getButton('Lasso')).toBeVisible();
});

test('a free cell takes a ready-made control of a plugin', async ({
  app,
  screens,
  picker,
  saveEditor,
}) => {
  const plugins = new PluginScreens(app);
  await app.launchPaired({ layouts: [LAYOUT] });
  await plugins.installFrom('file', SAMPLE_FILE_NAME);
  await plugins.returnToDeck();
  await screens.openEditor();
  await screens.getFreeCell(3, 1).click();
  await picker.getChoice('New note').click();
  const { controls } = await saveEditor(LAYOUT);
  expect(controls[2]).toMatchObject({
    label: 'New note',
    action: { kind: 'plugin' },
  });
});

test.describe('a layout from menus', () => {
  test.beforeEach(({ app }) => app.launchPaired());

  test('is used for the app and runs its commands', async ({
    app,
    computer,
    screens,
  }) => {
    await screens.openMenuDraft();
    await app.getButton('Save').click();
    await app.getButton('New Note').click();
    await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+n']);
  });

  test('names a missing permission, and loads on Retry', async ({
    app,
    page,
    computer,
    screens,
  }) => {
    await computer.applyControl('permissions', { accessibility: false });
    await screens.openMenuDraft();
    await expect(
      page
        .getByText('Allow accessibility on the computer')
        .filter({ visible: true }),
    ).toBeVisible();
    await computer.applyControl('permissions', { accessibility: true });
    await app.getButton('Retry').click();
    await expect(screens.getItem('New Note')).toBeVisible();
  });

  test('keeps its edits when the connection is lost', async ({
    page,
    computer,
    screens,
  }) => {
    await screens.openMenuDraft();
    await screens.renameControl('New Note', 'Jot');
    await computer.setConnectivity('offline');
    await expect(page.getByText('Reconnecting…')).toBeAttached();
    await expect(screens.getItem('Jot')).toBeVisible();
  });
});

test('a full grid offers another row', async ({ app, screens }) => {
  await app.launchPaired();
  await screens.openEditor();
  await screens.getButton('Add a row').click();
  await expect(screens.getFreeCell(5, 1)).toBeVisible();
});
