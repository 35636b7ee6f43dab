import { loadBuiltIns } from '../../src/services/builtIns';
import type { Layout } from '../../src/types/layout';
import { diskAssets } from '../fakes/assets';
import { ActionPicker } from './ActionPicker';
import { test as base, expect } from './deckFixtures';
import { LayoutScreens } from './LayoutScreens';

interface LayoutFixtures {
  screens: LayoutScreens;
  picker: ActionPicker;
  builtInLayouts: Layout[];
  /** Starts the app in the editor of `layout`, which must be assigned to the front app. */
  launchEditor(layout: Layout): Promise<void>;
  /** Presses Save, and returns the stored form of the changed `layout`. */
  saveEditor(layout: Layout): Promise<Layout>;
}

export const test = base.extend<LayoutFixtures>({
  screens: ({ page }, provide) => provide(new LayoutScreens(page)),
  picker: ({ app }, provide) => provide(new ActionPicker(app)),
  builtInLayouts: async ({}, provide) =>
    provide((await loadBuiltIns(diskAssets)).layouts),
  launchEditor: ({ app, page, screens }, provide) =>
    provide(async layout => {
      await app.launchPaired({ layouts: [layout] });
      await page.getByTestId(`control-${layout.controls[0].id}`).waitFor();
      await screens.openEditor();
    }),
  saveEditor: ({ app, page }, provide) =>
    provide(async ({ id, updatedAt }) => {
      const readLayout = () =>
        page.evaluate(
          key => JSON.parse(localStorage[key]).data,
          `layouts/${id}`,
        );
      await app.getButton('Save').click();
      await expect.poll(readLayout).not.toMatchObject({ updatedAt });
      return readLayout();
    }),
});

export { expect };
