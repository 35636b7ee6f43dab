import photoshop from '../../assets/layouts/photoshop.json';
import type { Layout } from '../../src/types/layout';
import { expect, test } from '../harness/fixtures';
import { LayoutScreens } from '../harness/LayoutScreens';
import { describeVariants } from '../harness/variants';

const RETOUCH = {
  ...photoshop,
  id: 'retouch',
  name: 'Photoshop retouch',
  builtIn: false,
  controls: photoshop.controls.filter(
    ({ label }) => !['Export', 'Save', 'Volume'].includes(label),
  ),
} as Layout;

describeVariants(({ t, captureScreen }) => {
  test('layout library', async ({ app, page }) => {
    const screens = new LayoutScreens(page, t);
    await app.launchPaired({ layouts: [RETOUCH] });
    await screens.openPreview(RETOUCH.name);
    await screens.closeSheetWith(t('layouts.action.show'));
    await screens.openLibrary();
    await expect(screens.getItem('Audacity')).toBeAttached();
    await expect(page.getByTestId('preview-placeholder')).toHaveCount(0);
    await captureScreen(page, 'library');

    await screens.searchLibrary('zoom');
    await expect(screens.getItem('Zoom')).toBeVisible();
    await expect(page.getByTestId('preview-placeholder')).toHaveCount(0);
    await captureScreen(page, 'library-search');

    await screens.searchLibrary('Harmonium');
    await captureScreen(page, 'library-no-results');

    await screens.searchLibrary('Photoshop');
    await screens.getItem(RETOUCH.name).click();
    await captureScreen(page, 'library-preview');

    await screens.closeSheetWith(t('common.delete'));
    await screens.searchLibrary('');
    await app.getButton(t('layouts.group.yours')).click();
    await captureScreen(page, 'library-empty');
  });

  test('layout editor', async ({ app, page, viewport }) => {
    const screens = new LayoutScreens(page, t);
    const hasInspectorSheet = (viewport?.width ?? 0) < 600;
    const closeInspector = () =>
      hasInspectorSheet && screens.closeSheetWith(t('common.done'));
    await app.launchPaired({ layouts: [RETOUCH] });
    await screens.openPreview(RETOUCH.name);
    await screens.closeSheetWith(t('common.edit'));
    await screens.getItem('Clone').click();
    await captureScreen(page, 'layout-editor');

    await screens.getItem('Clone').click();
    await captureScreen(page, 'layout-editor-key');

    await app.getButton(t('layoutEditor.icon.choose')).click();
    await captureScreen(page, 'layout-editor-icons');

    await page.getByRole('radio', { name: 'stamp' }).click();
    await closeInspector();
    await screens.inspectControl('Layer opacity');
    await screens.getField(t('layoutEditor.range.min')).fill('120');
    await captureScreen(page, 'layout-editor-range');

    await closeInspector();
    const finger = await screens.startDrag(
      screens.getItem('Pan'),
      screens.getItem('Canvas'),
    );
    await captureScreen(page, 'layout-editor-refused');

    await finger.lift();
    await screens.getFreeCell(4, 3).click();
    await captureScreen(page, 'layout-editor-add');

    await screens.closeSheetWith(t('layoutEditor.widget.clock'));
    await app.getButton(t('layoutEditor.settings')).click();
    await captureScreen(page, 'layout-editor-settings');

    await app.getButton(t('layoutEditor.grid.rows.decrease')).click();
    await captureScreen(page, 'layout-editor-shrink');
  });

  test('layout editor with the largest grid', async ({ app, page }) => {
    const screens = new LayoutScreens(page, t);
    await app.launchPaired({ layouts: [{ ...RETOUCH, rows: 8, cols: 12 }] });
    await screens.openPreview(RETOUCH.name);
    await screens.closeSheetWith(t('common.edit'));
    await captureScreen(page, 'layout-editor-large');
  });

  test('layout from menus', async ({ app, page, computer }) => {
    await app.launchPaired();
    const screens = new LayoutScreens(page, t);
    await computer.applyControl('permissions', { accessibility: false });
    await screens.openMenuDraft();
    await expect(page.getByText(t('layoutEditor.menus.failed'))).toBeVisible();
    await captureScreen(page, 'layout-from-menus-failed');

    await computer.applyControl('permissions', { accessibility: true });
    await app.getButton(t('common.retry')).click();
    await expect(screens.getItem('New Note')).toBeVisible();
    await captureScreen(page, 'layout-from-menus');
  });
});
