import type { Locator } from '@playwright/test';
import photoshop from '../../assets/layouts/photoshop.json';
import { openFromToolbar } from '../harness/deck';
import { VIEWPORTS } from '../harness/environment';
import { expect, test } from '../harness/layoutFixtures';
import { setSafeAreaInsets } from '../harness/safeArea';
import { APPS } from '../harness/StandInComputer';

const PHONES = [
  { name: 'phone', insets: { top: 47, bottom: 34 } },
  { name: 'smallPhone', insets: { top: 20 } },
  { name: 'phoneLandscape', insets: { left: 47, right: 47, bottom: 21 } },
] as const;

/** Returns the texts in `grid` that are drawn in full. */
function listUncutTexts(grid: Locator) {
  return grid.locator('[dir="auto"]').evaluateAll(elements =>
    elements
      .filter(element => {
        // A range has the width of the whole text, even where an ellipsis replaces its end.
        const range = document.createRange();
        range.selectNodeContents(element);
        const overflowWidth =
          range.getBoundingClientRect().width -
          element.getBoundingClientRect().width;
        return (
          overflowWidth < 0.1 &&
          element.scrollHeight - element.clientHeight <= 2
        );
      })
      .map(element => element.textContent),
  );
}

for (const { name, insets } of PHONES) {
  test(`no built-in label is cut in the ${name} viewport`, async ({
    app,
    page,
    computer,
    builtInLayouts,
  }) => {
    test.slow();
    await page.setViewportSize(VIEWPORTS[name]);
    await setSafeAreaInsets(page, insets);
    await app.launchPaired();
    const grid = page.getByTestId('deck-grid');

    const cutControlIds: string[] = [];
    for (const layout of builtInLayouts) {
      const [pattern = APPS.stickies.bundleId] = layout.appBundleIds;
      await computer.setFrontApp({
        bundleId: pattern.replace('*', ''),
        name: layout.name,
      });
      await page.getByTestId(`control-${layout.controls[0].id}`).waitFor();
      const uncutTexts = await listUncutTexts(grid);
      cutControlIds.push(
        ...layout.controls
          // A scene key shows its scene's name, and a widget shows no label.
          .filter(({ type }) => type !== 'sceneKey' && type !== 'widget')
          .filter(({ label }) => !uncutTexts.includes(label))
          .map(({ id }) => id),
      );
    }
    expect(cutControlIds).toEqual([]);
  });

  test(`no Photoshop label is cut in a split in the ${name} viewport`, async ({
    app,
    page,
    computer,
  }) => {
    await page.setViewportSize(VIEWPORTS[name]);
    await setSafeAreaInsets(page, insets);
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired();

    await openFromToolbar(page, 'Split');
    await page
      .getByTestId('pane-1')
      .getByTestId(/^control-/)
      .first()
      .waitFor();

    expect(await listUncutTexts(page.getByTestId('pane-0'))).toEqual(
      expect.arrayContaining(photoshop.controls.map(({ label }) => label)),
    );
  });
}
