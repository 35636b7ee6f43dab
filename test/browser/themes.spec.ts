import { buildTheme } from '../builders';
import { openFromToolbar } from '../harness/deck';
import { VIEWPORTS } from '../harness/environment';
import { expect, test as base } from '../harness/fixtures';
import { APPS } from '../harness/StandInComputer';
import { ThemeScreens } from '../harness/ThemeScreens';
import { Touchscreen } from '../harness/touch';

const OWN_THEME = buildTheme();

const test = base.extend<{ screens: ThemeScreens }>({
  screens: async ({ app, computer }, provide) => {
    const screens = new ThemeScreens(app);
    await computer.setFrontApp(APPS.photoshop);
    await app.launchPaired({ themes: [OWN_THEME] });
    await screens.openGallery();
    await provide(screens);
  },
});

test.describe('gallery', () => {
  test('a preview shows the current layout in the theme, and steps to the next theme', async ({
    app,
    page,
    screens,
  }) => {
    await screens.getCard('Aluminium').click();
    await expect(screens.preview).toContainText('Lasso');

    await app.getButton('Next theme').click();

    await expect(page.getByRole('dialog', { name: 'Workshop' })).toBeVisible();
    await expect(screens.preview).toHaveCSS(
      'background-color',
      'rgb(43, 41, 37)',
    );
    await expect(screens.getCard('Graphite')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });

  test('an applied theme reaches the deck and other screens, also after a restart', async ({
    app,
    page,
    screens,
  }) => {
    await screens.searchThemes(' MAINFR');
    await screens.runCommand('Mainframe', 'Apply');
    await expect(app.getButton('Lasso').getByText('Lasso')).toHaveCSS(
      'font-family',
      'JetBrainsMono-SemiBold',
    );

    await page.reload();
    await openFromToolbar(page, 'Settings');

    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(255, 194, 102)',
    );
  });

  test('a search without a match offers all themes again', async ({
    app,
    screens,
  }) => {
    await app.getButton('Light').click();
    await screens.searchThemes('Graphite');

    await app.getButton('Show all themes').click();

    await expect(screens.getCard('Graphite')).toBeVisible();
  });

  test('a duplicate is saved beside its original', async ({ app, screens }) => {
    await screens.runCommand(OWN_THEME.name, 'Duplicate');
    await app.getButton('Save').click();
    await app.getButton('Yours').click();

    await expect(screens.cards).toHaveText(['My theme', 'My theme copy']);
  });

  test('a deletion can be undone', async ({ app, screens }) => {
    await screens.runCommand(OWN_THEME.name, 'Delete');
    await expect(screens.getCard(OWN_THEME.name)).toBeHidden();

    await app.getButton('Undo').click();

    await expect(screens.getCard(OWN_THEME.name)).toBeVisible();
  });
});

test.describe('editor', () => {
  test.beforeEach(async ({ app, screens }) => {
    await app.getButton('New theme').click();
    await expect(screens.hexField).toHaveValue('2ED373');
  });

  test('a new theme is sent with every choice, and applied', async ({
    screens,
    computer,
  }) => {
    await screens.typeColor('bg', '#012');
    await screens.typeColor('key', '1A2B3C');
    await screens.typeColor('keyText', 'FfE');
    for (const choice of ['Accent', '#ff9d2e', 'Keycap', 'Glass', 'Fraunces']) {
      await screens.getChoice(choice).click();
    }
    await screens.saveAs(' Harbour ');

    await expect(screens.getCard('Harbour')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expect
      .poll(
        async () =>
          (await computer.listMessages('pushThemes')).at(-1).records[0].design,
      )
      .toEqual({
        name: 'Harbour',
        colors: {
          bg: '#001122',
          key: '#1a2b3c',
          keyText: '#ffffee',
          accent: '#ff9d2e',
        },
        shape: 'keycap',
        material: 'glass',
        font: 'Fraunces',
      });
  });

  test('a drag in the picker is one step of undo and redo', async ({
    app,
    page,
    screens,
  }) => {
    const touchscreen = await Touchscreen.open(page);
    await touchscreen.drag(page.getByRole('slider', { name: 'Saturation' }), {
      x: -180,
      y: -80,
    });
    await expect(screens.hexField).toHaveValue('FFFFFF');

    await app.getButton('Undo').click();
    await expect(screens.hexField).toHaveValue('2ED373');

    await app.getButton('Redo').click();
    await expect(screens.hexField).toHaveValue('FFFFFF');
  });

  test('a hue that is chosen while the color is black applies once it brightens', async ({
    page,
    screens,
  }) => {
    const touchscreen = await Touchscreen.open(page);
    await screens.getChoice('Background').click();

    await touchscreen.tap(page.getByRole('slider', { name: 'Hue' }));
    await touchscreen.drag(page.getByRole('slider', { name: 'Saturation' }), {
      x: 180,
      y: -80,
    });

    await expect(screens.preview).toHaveCSS(
      'background-color',
      'rgb(0, 255, 255)',
    );
  });

  test("the preview's controls respond to touch and send nothing", async ({
    app,
    page,
    screens,
    computer,
  }) => {
    const touchscreen = await Touchscreen.open(page);

    await touchscreen.tap(screens.preview.locator(app.getButton('Play')));
    for (const name of ['Opacity', 'Level']) {
      const control = screens.preview.getByRole('slider', { name });
      await touchscreen.drag(control, { y: 400 });
      await expect(control).toHaveAttribute('aria-valuetext', /^[1-5]?\d$/);
    }

    expect(await computer.listMessages('action')).toEqual([]);
    expect(await computer.listMessages('value')).toEqual([]);
  });

  test('an invalid code is explained and changes nothing', async ({
    app,
    page,
    screens,
  }) => {
    await screens.hexField.fill('orange');

    await expect(page.getByText('Use 3 or 6 characters')).toBeVisible();
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('one tap fixes low contrast', async ({ app, page, screens }) => {
    await screens.typeColor('keyText', '333');
    await expect(page.getByText('Text 1.3:1')).toBeVisible();

    await app.getButton('Fix low contrast: Text').click();

    await expect(page.getByText(/Text 4\.[5-9]:1/)).toBeVisible();
  });

  test('a theme without a name is not saved', async ({ page, screens }) => {
    await screens.saveAs('  ');

    await expect(page.getByText('Enter a name.').first()).toBeVisible();
    await expect(
      page.getByRole('heading', { name: 'New theme' }),
    ).toBeVisible();
  });

  test('leaving with changes asks first, also after a rotation', async ({
    app,
    page,
    screens,
  }) => {
    await screens.getChoice('Round').click();
    await page.setViewportSize(VIEWPORTS.phoneLandscape);

    await app.getButton('Back').click();
    await app.getButton('Keep editing').click();

    await expect(screens.getChoice('Round')).toBeChecked();
  });
});
