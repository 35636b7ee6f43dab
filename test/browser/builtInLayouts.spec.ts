import type { Locator } from '@playwright/test';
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

const CASES = PHONES.flatMap(phone => [
  { ...phone, deckMode: 'single' },
  { ...phone, deckMode: 'split' },
]);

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

for (const { name, insets, deckMode } of CASES) {
  test(`no built-in label is cut on a ${deckMode} deck in the ${name} viewport`, async ({
    app,
    page,
    computer,
    builtInLayouts,
  }) => {
    test.slow();
    await page.setViewportSize(VIEWPORTS[name]);
    await setSafeAreaInsets(page, insets);
    await app.launchPaired();
    if (deckMode === 'split') {
      await openFromToolbar(page, 'Split');
    }
    const grid = page.getByTestId('deck-grid');

    const cutControlIds: string[] = [];
    for (const layout of builtInLayouts) {
      const [pattern = APPS.stickies.bundleId] = layout.appBundleIds;
      await computer.setFrontApp({
        bundleId: pattern.replace('*', ''),
        name: layout.name,
      });
      await page
        .getByTestId(`control-${layout.controls[0].id}`)
        .first()
        .waitFor();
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
}
