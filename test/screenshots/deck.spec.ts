import { buildLayout, buildMacro } from '../builders';
import { buildShowcaseLayout } from '../deckLayouts';
import { openFromToolbar } from '../harness/deck';
import { expect, test } from '../harness/deckFixtures';
import { VIEWPORTS } from '../harness/environment';
import { APPS } from '../harness/StandInComputer';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  test('deck following the front app', async ({ app, page, computer }) => {
    await app.launchPaired();
    await captureScreen(page, 'deck-everyday');

    await computer.setFrontApp(APPS.photoshop);
    await expect(app.getButton('Lasso')).toBeVisible();
    await captureScreen(page, 'deck');

    await openFromToolbar(page, t('deck.toolbar.split'));
    await computer.setFrontApp(APPS.obs);
    await expect(app.getButton('Screen')).toBeVisible();
    await captureScreen(page, 'deck-split');

    await openFromToolbar(page, t('deck.toolbar.split'));
    await computer.applyControl('obs-scenes', [
      'Camera',
      'Screen',
      'Be right back',
    ]);
    await computer.applyControl('obs-request', { request: 'ToggleStream' });
    await app.getButton('Mute').click();
    await captureScreen(page, 'deck-live');

    await computer.setConnectivity('offline');
    await expect(page.getByText(t('deck.reconnecting'))).toBeVisible();
    await captureScreen(page, 'deck-reconnecting');
  });

  test('deck with every kind of control and message', async ({
    app,
    page,
    computer,
  }) => {
    const macro = buildMacro({
      name: 'Publish',
      steps: [{ type: 'pause', ms: 60_000 }],
    });
    const emptyLayout = buildLayout({
      id: 'empty',
      appBundleIds: [APPS.zoom.bundleId],
      controls: [],
    });
    await app.launchPaired({
      layouts: [buildShowcaseLayout(), emptyLayout],
      macros: [macro],
    });
    await app.getButton('Draft').click();
    await app.getButton('Publish').dblclick();
    await captureScreen(page, 'deck-controls');

    await computer.applyControl('permissions', { accessibility: false });
    await app.getButton('Copy').click();
    await captureScreen(page, 'deck-permission');

    await computer.setFrontApp(APPS.zoom);
    await app.waitUntilConnected();
    await captureScreen(page, 'deck-empty');
  });

  test('deck with a held confirm key', async ({ app, page, touchscreen }) => {
    await app.launchPaired({ layouts: [buildShowcaseLayout()] });
    await app.getButton('Leave').click();
    await touchscreen.press(app.getButton('Leave'));
    await captureScreen(page, 'deck-confirm');
  });

  test('deck that cannot connect', async ({ app, deck, page }) => {
    await app.launchPaired();
    for (const [refusal, name] of [
      [null, 'deck-connecting'],
      ['unknownPairing', 'deck-unpaired'],
      ['unsupportedVersion', 'deck-outdated'],
    ] as const) {
      await deck.restartWithRefusal(refusal);
      await captureScreen(page, name);
    }
  });
});

/** A built-in theme for each shape and material that the variants lack. */
for (const themeId of ['retro-beige', 'synthwave', 'deep-sea', 'terminal']) {
  test(`deck under three fingers in ${themeId}`, async ({
    app,
    deck,
    page,
    touchscreen,
    computer,
  }) => {
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired({ settings: { themeId } });
    for (const viewportName of [
      'phone',
      'phoneLandscape',
      'tabletPortrait',
    ] as const) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      await page.waitForTimeout(600);
      const fingers = [
        await touchscreen.press(app.getButton('Pan')),
        await touchscreen.press(page.getByRole('group', { name: 'Canvas' })),
        await deck.turnKnob('Brush size', 50),
      ];
      await page.screenshot({
        path: `build/screenshots/themes/deck-${themeId}-${viewportName}.png`,
      });
      await Promise.all(fingers.map(finger => finger.lift()));
    }
  });
}
