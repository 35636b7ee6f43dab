import { loadBuiltIns } from '../../src/services/builtIns';
import { buildTheme } from '../builders';
import { diskAssets } from '../fakes/assets';
import { test } from '../harness/fixtures';
import { APPS } from '../harness/StandInComputer';
import { ThemeScreens } from '../harness/ThemeScreens';
import { describeVariants } from '../harness/variants';

const OWN_THEME = buildTheme({ name: 'Late edit' });
const CONFLICT_COPY = buildTheme({
  id: 'theme-2',
  name: OWN_THEME.name,
  colors: { ...OWN_THEME.colors, accent: '#ff7a90' },
  shape: 'keycap',
  conflictOf: OWN_THEME.id,
});

describeVariants(({ t, captureScreen }) => {
  test('theme gallery', async ({ app, page, computer }) => {
    const screens = new ThemeScreens(app, t);
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired();
    await screens.openGallery();
    await captureScreen(page, 'themes');

    await app.getButton(t('themes.filter.yours')).click();
    await captureScreen(page, 'themes-empty');

    await screens.searchThemes('tartan');
    await captureScreen(page, 'themes-no-match');

    await app.getButton(t('themes.noMatch.showAll')).click();
    await app.getButton(t('themes.filter.glass')).click();
    await screens.getCard('Aurora').click();
    await captureScreen(page, 'themes-preview');
  });

  test('custom themes', async ({ app, page, computer }) => {
    const screens = new ThemeScreens(app, t);
    await app.launchPaired({ themes: [OWN_THEME, CONFLICT_COPY] });
    await screens.openGallery();
    await computer.setConnectivity('offline');
    await captureScreen(page, 'themes-offline');

    await screens
      .getCard(t('themes.conflictName', { name: OWN_THEME.name }))
      .click();
    await captureScreen(page, 'themes-conflict');
  });

  test('theme editor', async ({ app, page, computer }) => {
    const screens = new ThemeScreens(app, t);
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired();
    await screens.openGallery();
    await screens.searchThemes('Synthwave');
    await screens.runCommand('Synthwave', t('themes.customize'));
    await captureScreen(page, 'theme-editor');

    await screens.typeColor('keyText', '639');
    await screens.hexField.fill('plum');
    await page
      .getByText(t('themes.editor.invalidHex'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'theme-editor-low-contrast');

    await screens.getChoice(t('themes.shape.keycap')).click();
    await screens.getChoice('Oxanium').click();
    await screens.getField(t('common.name')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'theme-editor-style');
  });
});

test('the deck in every built-in theme', async ({ app, page, computer }) => {
  test.setTimeout(20 * 60_000);
  const { themes } = await loadBuiltIns(diskAssets);
  const screens = new ThemeScreens(app);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await computer.setFrontApp(APPS.photoshop);
  await app.launchPaired({ settings: { themeId: 'paper' } });
  for (const { id, name, family } of themes) {
    await screens.openGallery();
    await screens.searchThemes(name);
    await screens.runCommand(name, 'Apply');
    await page.screenshot({
      path: `build/screenshots/themes/${family}/${id}.png`,
    });
  }
});
