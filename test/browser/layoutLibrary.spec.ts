import { buildControl, buildLayout } from '../builders';
import { VIEWPORTS } from '../harness/environment';
import { expect, test } from '../harness/layoutFixtures';
import { APPS } from '../harness/StandInComputer';

const RETOUCH = buildLayout({
  id: 'retouch',
  name: 'Retouch',
  appBundleIds: [APPS.photoshop.bundleId],
  controls: [buildControl({ id: 'gradient', label: 'Dégradé' })],
});
const PAINTING = buildLayout({ id: 'painting', name: 'Painting' });

test('an edited duplicate of a built-in layout is used for its app, also after a restart', async ({
  app,
  page,
  computer,
  screens,
}) => {
  await computer.setFrontApp(APPS.photoshop);
  await app.launchPaired();
  await screens.openPreview('Photoshop');
  await screens.closeSheetWith('Duplicate');
  await screens.renameControl('Brush', 'Paint');
  await app.getButton('Save').click();
  await expect(screens.getItem('Photoshop copy')).toContainText(
    'Used for Photoshop',
  );
  await app.getButton('Back').click();
  await expect(app.getButton('Paint')).toBeVisible();

  await page.reload();
  await expect(app.getButton('Paint')).toBeVisible();
  await expect(app.getButton('Brush')).toBeHidden();
});

test('a duplicate runs only its new actions, and the original keeps the old ones', async ({
  app,
  computer,
  screens,
  picker,
  deck,
}) => {
  const operateControls = async () => {
    await computer.applyControl('clear-events');
    await app.getButton('Lasso').click();
    await (await deck.turnKnob('Brush size', 90)).lift();
  };
  const listDistinctShortcuts = async () => [
    ...new Set(await computer.listEvents('shortcut')),
  ];
  await computer.setFrontApp(APPS.photoshop);
  await app.launchPaired();
  await screens.openPreview('Photoshop');
  await screens.closeSheetWith('Duplicate');
  for (const [controlName, choice] of [
    ['Lasso', 'Mute'],
    ['Brush size', 'Volume'],
  ]) {
    await screens.inspectControl(controlName);
    await picker.sheet.getByRole('button', { name: 'Shortcut' }).click();
    await picker.openKind('volume');
    await picker.getChoice(choice).click();
    await picker.pressButtons('Use this');
    await screens.closeSheetWith('Done');
  }
  await app.getButton('Save').click();
  await screens.getItem('Photoshop copy').click();
  await screens.closeSheetWith('Show on deck');

  await operateControls();
  await expect.poll(() => computer.listMessages('value')).not.toEqual([]);
  const [{ controlId }] = await computer.listMessages('value');
  expect(controlId).not.toBe('photoshop.brush-size');
  expect(await computer.listMessages('action')).toMatchObject([
    { action: { kind: 'volume' } },
  ]);
  expect(await listDistinctShortcuts()).toEqual([]);

  await screens.openPreview('Photoshop');
  await screens.closeSheetWith('Show on deck');
  await operateControls();
  await expect.poll(listDistinctShortcuts).toEqual(['l', ']']);
});

test('search finds a label without its case and accents', async ({
  app,
  screens,
}) => {
  await app.launchPaired({ layouts: [RETOUCH, PAINTING] });
  await screens.openLibrary();
  await screens.searchLibrary(' DEGRADE ');
  await expect(screens.getItem('Retouch')).toContainText('Dégradé');
  await expect(screens.getItem('Painting')).toBeHidden();
});

test('a category shows only its layouts', async ({ app, screens }) => {
  await app.launchPaired();
  await screens.openLibrary();
  await app.getButton('Meetings').click();
  await expect(screens.getItem('Zoom')).toBeVisible();
  await expect(screens.getItem('Audacity')).toBeHidden();
});

test('a layout can be shown in the second pane', async ({
  app,
  page,
  screens,
}) => {
  await app.launchPaired();
  await screens.openPreview('Spotify');
  await screens.closeSheetWith('Second pane');
  await expect(
    page.getByTestId('pane-1').getByTestId('control-spotify.play'),
  ).toBeVisible();
});

test('a phone in landscape shows the whole preview beside its commands', async ({
  app,
  page,
  screens,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await app.launchPaired({ layouts: [RETOUCH] });

  await screens.openPreview('Retouch');

  await expect(page.getByRole('img', { name: 'Dégradé' })).toBeInViewport({
    ratio: 1,
  });
  await expect(app.getButton('Show on deck')).toBeInViewport({ ratio: 1 });
});

test('assigning an app takes it from the other layout', async ({
  app,
  screens,
  picker,
}) => {
  await app.launchPaired({ layouts: [RETOUCH, PAINTING] });
  await screens.openLibrary();
  await screens.getItem('Painting').click();
  await app.getButton('Assign to app').click();
  await picker.typeText('photosh');
  await picker.getChoice(APPS.photoshop.bundleId).click();
  await expect(screens.getItem('Painting')).toContainText(
    /Used for .*Photoshop/,
  );
  await expect(screens.getItem('Retouch')).toContainText(
    'Not assigned to an app',
  );
});

test('a built-in layout can be assigned to a typed bundle id', async ({
  app,
  computer,
  screens,
  picker,
}) => {
  const browser = { bundleId: 'org.example.Browser', name: 'Browser' };
  await app.launchPaired();
  await screens.openPreview('Google Chrome');
  await app.getButton('Assign to app').click();
  await picker.typeText(` ${browser.bundleId} `);
  await picker.getChoice(browser.bundleId).click();
  await screens.waitUntilSheetsClose();
  await app.getButton('Back').click();
  await computer.setFrontApp(browser);
  await expect(app.getButton('Incognito')).toBeVisible();
});

test('a replaced built-in layout can be used again', async ({
  app,
  computer,
  screens,
}) => {
  await computer.setFrontApp(APPS.photoshop);
  await app.launchPaired({ layouts: [RETOUCH] });
  await screens.openPreview('Photoshop');
  await expect(screens.getItem('Photoshop')).toContainText(
    'Replaced by “Retouch”',
  );
  await screens.closeSheetWith('Use again');
  await app.getButton('Back').click();
  await expect(app.getButton('Lasso')).toBeVisible();
});

test('a deletion can be undone', async ({ app, screens }) => {
  await app.launchPaired({ layouts: [RETOUCH] });
  await screens.openPreview('Retouch');
  await screens.closeSheetWith('Delete');
  await expect(screens.getItem('Retouch')).toBeHidden();
  await app.getButton('Undo').click();
  await expect(screens.getItem('Retouch')).toContainText('Used for Photoshop');
});

test('a built-in layout cannot be deleted', async ({ app, screens }) => {
  await app.launchPaired();
  await screens.openPreview('Figma');
  await expect(app.getButton('Show on deck')).toBeVisible();
  await expect(app.getButton('Delete')).toBeHidden();
});

test('the list scrolls to its last layout', async ({ app, page, screens }) => {
  await app.launchPaired();
  await screens.openLibrary();
  await screens.getItem('Audacity').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(screens.getItem('VLC')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("a tablet's search result shows its own controls", async ({
  app,
  page,
  screens,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.launchPaired();
  await screens.openLibrary();
  await screens.searchLibrary('Photoshop');
  await expect(screens.getItem('Photoshop')).toContainText('Brush size');
});
