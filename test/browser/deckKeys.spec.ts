import { buildMacro } from '../builders';
import { CONTROLS } from '../deckLayouts';
import { openFromToolbar } from '../harness/deck';
import { expect, test } from '../harness/deckFixtures';
import { VIEWPORTS } from '../harness/environment';
import { APPS } from '../harness/StandInComputer';

test('a key fires on touch-down, with a haptic', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey]);
  await touchscreen.press(key);

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
  expect(await deck.listHaptics()).toEqual(['press']);
});

test('a key plays no haptic when haptics are off', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey], {
    settings: { hapticStrength: 'off' },
  });
  await touchscreen.tap(key);

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
  expect(await deck.listHaptics()).toEqual([]);
});

test('two taps 80 ms apart are two actions', async ({
  deck,
  page,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey]);
  await touchscreen.tap(key);
  await page.waitForTimeout(80);
  await touchscreen.tap(key);

  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['cmd+c', 'cmd+c']);
});

const HOLD_ENDINGS = {
  'the finger leaves it and lifts': async ({ finger }) => {
    await finger.moveBy({ x: 150, y: 200 });
    await finger.lift();
  },
  'the app goes to the background': ({ page }) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
  'the device rotates': ({ page }) =>
    page.setViewportSize(VIEWPORTS.phoneLandscape),
  'the link is lost': ({ computer }) => computer.setConnectivity('offline'),
  'another screen opens': ({ page }) => openFromToolbar(page, 'Settings'),
  'the layout changes': ({ computer }) => computer.setFrontApp(APPS.photoshop),
};

for (const [cause, endHold] of Object.entries(HOLD_ENDINGS)) {
  test(`a held key goes down and up once when ${cause}`, async ({
    deck,
    page,
    touchscreen,
    computer,
  }) => {
    const [key] = await deck.showControls([CONTROLS.holdKey]);
    const finger = await touchscreen.press(key);
    await expect.poll(() => computer.listEvents('keyDown')).toHaveLength(1);
    expect(await computer.listEvents('keyUp')).toEqual([]);

    await endHold({ finger, page, computer });

    await expect.poll(() => computer.listEvents('keyUp')).toHaveLength(1);
    expect(await computer.listEvents('keyDown')).toHaveLength(1);
  });
}

test('a key that appears under a resting finger does not fire', async ({
  app,
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey]);
  const finger = await touchscreen.press(key);
  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
  await computer.setFrontApp(APPS.photoshop);
  await expect(app.getButton('Lasso')).toBeVisible();
  await finger.lift();
  await touchscreen.tap(app.getButton('Lasso'));

  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['cmd+c', 'l']);
});

test('a repeat key repeats while it is held', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.repeatKey]);
  await touchscreen.press(key);

  await expect
    .poll(async () => (await computer.listEvents('shortcut')).length)
    .toBeGreaterThan(3);
});

test('a confirm key fires after it has been held', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.confirmKey]);
  await touchscreen.press(key);

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+w']);
  expect(await deck.listHaptics()).toEqual(['press', 'success']);
});

test('a tap on a confirm key explains it and sends nothing', async ({
  deck,
  page,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.confirmKey]);
  await key.tap();

  await expect(page.getByRole('alert')).toHaveText(
    'Keep holding “Leave” to confirm',
  );
  expect(await computer.listMessages('action')).toEqual([]);
});

test('the key of a running macro offers Stop instead of a second run', async ({
  app,
  deck,
  computer,
}) => {
  const macro = buildMacro({ steps: [{ type: 'pause', ms: 60_000 }] });
  const [key] = await deck.showControls([CONTROLS.macroKey], {
    macros: [macro],
  });
  await key.tap();
  await expect(key).toHaveAttribute('aria-busy', 'true');
  await key.tap();
  await app.getButton('Stop').tap();

  await expect(key).toHaveAttribute('aria-busy', 'false');
  expect(await computer.listMessages('action')).toHaveLength(1);
});

test('a missing permission is reported without moving a key', async ({
  deck,
  page,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey]);
  const expectedBounds = await key.boundingBox();
  await computer.applyControl('permissions', { accessibility: false });
  await key.tap();

  await expect(page.getByRole('alert')).toHaveText(
    'Allow accessibility on the computer',
  );
  expect(await key.boundingBox()).toEqual(expectedBounds);
});

test('a mute key shows the reported state, and then that it is unknown', async ({
  deck,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.muteKey]);
  await computer.applyControl('zoom', { inMeeting: true, muted: true });
  await expect(key).toHaveAttribute('aria-valuetext', 'On');

  await computer.applyControl('zoom', { unreadable: true });
  await expect(key).toHaveAttribute('aria-valuetext', 'Unknown');
});

test('a scene key is highlighted only after the computer confirms it', async ({
  app,
  computer,
}) => {
  await app.launchPaired();
  await computer.setFrontApp(APPS.obs);
  const [camera, screen] = ['Camera', 'Screen'].map(name =>
    app.getButton(name),
  );
  await expect(camera).toHaveAttribute('aria-selected', 'true');

  await computer.applyControl('obs-delay', test.info().timeout);
  await screen.tap();
  await expect
    .poll(() => computer.listMessages('action'))
    .toMatchObject([{ action: { payload: { scene: 'Screen' } } }]);
  expect(await screen.getAttribute('aria-selected')).toBe('false');

  await computer.applyControl('obs-scene', 'Screen');

  await expect(screen).toHaveAttribute('aria-selected', 'true');
  await expect(camera).toHaveAttribute('aria-selected', 'false');
});

test('a key does not stay lit after a quick double tap', async ({
  deck,
  page,
  computer,
}) => {
  const [key] = await deck.showControls([CONTROLS.pressKey]);
  const glow = key.getByTestId('key-glow');
  await key.dblclick();
  await expect.poll(() => computer.listEvents('shortcut')).toHaveLength(2);
  // The glow is drawn in the frame after the press, and is also 0 before that.
  await page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

  await expect(glow).toHaveCSS('opacity', '0');
});
