import { CONTROLS } from '../deckLayouts';
import { openFromToolbar } from '../harness/deck';
import { expect, test } from '../harness/deckFixtures';
import { VIEWPORTS } from '../harness/environment';
import { APPS } from '../harness/StandInComputer';

test('the deck follows the front app without a tap', async ({
  app,
  page,
  computer,
}) => {
  await app.launchPaired();
  await computer.setFrontApp(APPS.photoshop);

  await expect(page.getByRole('heading', { name: 'Photoshop' })).toBeVisible();
  await expect(app.getButton('Lasso')).toBeVisible();
});

test('without Wi-Fi the keys are disabled and a tap is dropped, until the link returns', async ({
  app,
  deck,
  page,
  touchscreen,
  computer,
}) => {
  const [droppedKey, sentKey] = await deck.showControls([
    CONTROLS.repeatKey,
    CONTROLS.pressKey,
  ]);
  await page.evaluate(() => window.fakeDevice.network.setIsOnWifi(false));
  await computer.setConnectivity('offline');
  await expect(page.getByRole('alert')).toContainText('Reconnecting…');
  await expect(droppedKey).toBeDisabled();
  await touchscreen.tap(droppedKey);

  await computer.setConnectivity('online');
  await page.evaluate(() => window.fakeDevice.network.setIsOnWifi(true));
  await app.waitUntilConnected();
  await touchscreen.tap(sentKey);

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
});

test('a knob works again after a reconnection', async ({
  app,
  deck,
  page,
  computer,
}) => {
  await deck.showControls([CONTROLS.endlessKnob]);
  await computer.setConnectivity('offline');
  await expect(page.getByRole('alert')).toContainText('Retry now');
  await computer.setConnectivity('online');
  await app.waitUntilConnected();
  await deck.turnKnob('Size', 10);

  await expect.poll(() => computer.listEvents('shortcut')).toEqual([']']);
});

test('a computer that no longer knows this device leads to pairing', async ({
  app,
  deck,
  page,
  computer,
}) => {
  await app.launchPaired();
  await deck.restartWithRefusal('unknownPairing');
  await app.getButton('Pair again').click();

  await expect(page.getByRole('button', { name: computer.name })).toBeVisible();
});

test('a pinned layout stays while another app is in front, until it is unpinned', async ({
  app,
  computer,
}) => {
  await app.launchPaired();
  await computer.setFrontApp(APPS.obs);
  await expect(app.getButton('Screen')).toBeVisible();
  await app.getButton('Pin layout').click();
  await computer.setFrontApp(APPS.photoshop);
  await app.getButton('Screen').tap();
  await expect(app.getButton('Screen')).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await app.getButton('Unpin layout').click();
  await expect(app.getButton('Lasso')).toBeVisible();
});

test('a long press on an empty area opens the editor', async ({
  app,
  deck,
  page,
  touchscreen,
}) => {
  await deck.showControls([CONTROLS.pressKey]);
  await touchscreen.press(page.getByTestId('deck-grid'));

  await expect(app.getButton('Save')).toBeVisible();
});

test('only an app without a layout has the offer to make one', async ({
  app,
  computer,
}) => {
  await app.launchPaired();
  const offer = app.getButton('Make a layout from its menus');
  await expect(offer).toBeVisible();

  await computer.setFrontApp(APPS.photoshop);
  await expect(offer).toBeHidden();
});

test('the collapsed toolbar of a phone in landscape opens Settings', async ({
  app,
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await app.launchPaired();
  await openFromToolbar(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the collapsed toolbar shows every command without scrolling', async ({
  app,
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await app.launchPaired();
  await app.getButton('More').click();

  await expect(app.getButton('Make a layout from its menus')).toBeInViewport({
    ratio: 1,
  });
});

test('the offer names the app when the title does not', async ({
  app,
  page,
  computer,
}) => {
  await computer.setFrontApp(APPS.obs);
  await app.launchPaired();
  await expect(app.getButton('Camera')).toBeVisible();
  await openFromToolbar(page, 'Split');
  await computer.setFrontApp(APPS.stickies);

  await expect(app.getButton('Make a layout for Stickies')).toBeVisible();
});

test('a scene key says how to connect OBS while it is unreachable', async ({
  app,
  page,
  computer,
}) => {
  await computer.applyControl('obs-mode', 'stopped');
  await computer.setFrontApp(APPS.obs);
  await app.launchPaired();
  await app.getButton('No scene').first().tap();

  await expect(page.getByRole('alert')).toContainText('WebSocket server');
});

test('a Zoom key outside a meeting says so', async ({
  app,
  page,
  computer,
}) => {
  await computer.setFrontApp(APPS.zoom);
  await app.launchPaired();
  await app.getButton('Video').tap();

  await expect(page.getByRole('alert')).toHaveText(
    'You are not in a Zoom meeting',
  );
});

test('the connection dot is green in a theme with a red accent', async ({
  app,
  page,
}) => {
  await app.launchPaired({ settings: { themeId: 'paper' } });

  const color = await page
    .getByTestId('connection-dot')
    .evaluate(dot => getComputedStyle(dot).backgroundColor);

  const [red, green] = (color.match(/\d+/g) ?? []).map(Number);
  expect(green).toBeGreaterThan(red);
});

test.describe('with Photoshop and OBS side by side', () => {
  test.use({ viewport: VIEWPORTS.tablet });

  test.beforeEach(async ({ app, page, computer }) => {
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired();
    await expect(app.getButton('Lasso')).toBeVisible();
    await openFromToolbar(page, 'Split');
    await computer.setFrontApp(APPS.obs);
    await expect(page.getByRole('tab')).toHaveText(['Photoshop', 'OBS Studio']);
  });

  test('a key in the background pane reaches its app', async ({
    app,
    page,
    computer,
  }) => {
    await app.getButton('Lasso').tap();

    await expect.poll(() => computer.listEvents('shortcut')).toEqual(['l']);
    expect(await computer.listEvents('activate')).toEqual([
      APPS.photoshop.bundleId,
    ]);
    await expect(page.getByRole('tab')).toHaveText(['Photoshop', 'OBS Studio']);
  });

  test('the pane that was touched last follows the front app', async ({
    app,
    page,
    computer,
  }) => {
    await app.getButton('Lasso').tap();
    await expect.poll(() => computer.listEvents('shortcut')).toEqual(['l']);
    await expect(page.getByRole('tab', { selected: true })).toHaveText(
      'Photoshop',
    );
    await computer.setFrontApp(APPS.zoom);

    await expect(page.getByRole('tab')).toHaveText(['Zoom', 'OBS Studio']);
  });
});
