import { buildTheme } from '../builders';
import { expect, test as base } from '../harness/fixtures';
import { ThemeScreens } from '../harness/ThemeScreens';

const SHARED_THEME = buildTheme({ name: 'Shared' });

/** Both devices show their custom themes. Only the first had SHARED_THEME before they connected. */
const test = base.extend<{ devices: ThemeScreens[] }>({
  devices: async ({ app, createApp }, provide) => {
    const secondApp = await createApp();
    await app.launchPaired({ themes: [SHARED_THEME] });
    await secondApp.launchPaired();
    const devices = [new ThemeScreens(app), new ThemeScreens(secondApp)];
    for (const device of devices) {
      await device.openGallery('yours');
    }
    await provide(devices);
  },
});

async function renameSharedTheme(device: ThemeScreens, name: string) {
  await device.runCommand(SHARED_THEME.name, 'Edit');
  await device.saveAs(name);
  await expect(device.getCard(name)).toBeVisible();
}

/** A restart connects without waiting for the backoff. */
async function restartDevice(device: ThemeScreens) {
  await device.app.page.reload();
  await device.app.waitUntilConnected();
  await device.openGallery('yours');
}

test('a theme and its edits move between connected devices', async ({
  devices: [first, second],
}) => {
  await renameSharedTheme(second, 'Sunset');

  await expect(first.cards).toHaveText(['Sunset']);
});

test('two devices that edit one theme offline end with both versions', async ({
  devices,
  computer,
}) => {
  const [first, second] = devices;
  await computer.setConnectivity('offline');
  await renameSharedTheme(first, 'Dawn');
  await renameSharedTheme(second, 'Dusk');

  await computer.setConnectivity('online');
  await restartDevice(first);
  await restartDevice(second);

  for (const device of devices) {
    await expect(device.cards).toHaveText(['Dawn (other version)', 'Dusk']);
  }
});

test('an edit that arrives while the editor is open is kept too', async ({
  devices,
}) => {
  const [first, second] = devices;
  await first.runCommand(SHARED_THEME.name, 'Edit');
  await renameSharedTheme(second, 'Dawn');

  await first.saveAs('Dusk');

  for (const device of devices) {
    await expect(device.cards).toHaveText(['Dawn (other version)', 'Dusk']);
  }
});

test('a device that was closed during a deletion does not bring the theme back', async ({
  devices: [first, second],
}) => {
  const secondUrl = second.app.page.url();
  await expect(second.cards).toHaveText([SHARED_THEME.name]);
  await second.app.page.goto('about:blank');

  await first.runCommand(SHARED_THEME.name, 'Delete');
  await second.app.page.goto(secondUrl);
  await second.openGallery('yours');

  await expect(
    second.app.page.getByText('No themes of your own yet'),
  ).toBeVisible();
  await expect(first.cards).toHaveCount(0);
});
