import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { buildMacro } from '../builders';
import { buildFrontLayout, CONTROLS } from '../deckLayouts';
import { ActionPicker } from '../harness/ActionPicker';
import { test as base, expect } from '../harness/fixtures';
import { LayoutScreens } from '../harness/LayoutScreens';
import {
  NEW_NOTE_KEY,
  PluginScreens,
  writeDownload,
} from '../harness/PluginScreens';

/** A loopback server that answers as a Key Light does. */
interface KeyLight {
  host: string;
  requests: { method?: string; body: string }[];
}

const test = base.extend<{ screens: PluginScreens; light: KeyLight }>({
  screens: async ({ app }, provide) => {
    await app.launchPaired({
      layouts: [buildFrontLayout([NEW_NOTE_KEY, CONTROLS.macroKey])],
      macros: [
        buildMacro({
          steps: [
            {
              type: 'action',
              action: {
                kind: 'plugin',
                payload: { pluginId: 'meeting-notes', actionId: 'prepare' },
              },
            },
          ],
        }),
      ],
    });
    await provide(new PluginScreens(app));
  },

  light: async ({}, provide) => {
    const requests: KeyLight['requests'] = [];
    const server = createServer(async (request, response) => {
      requests.push({ method: request.method, body: await text(request) });
      response.end('{"lights":[{"on":1,"brightness":60,"temperature":213}]}');
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide({
      host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
      requests,
    });
    server.close();
  },
});

test('an installed plugin shows every permission off, each with its reason', async ({
  screens,
  page,
}) => {
  await screens.installSample();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);
  for (const reason of [
    'Presses ⌘N to start a new note.',
    'Types your heading into the note.',
    'Opens your team’s agenda in the browser.',
    'Runs Start Focus to silence notifications.',
  ]) {
    await expect(page.getByText(reason)).toBeVisible();
  }
});

test('a key does nothing until its prompt has led to the toggles', async ({
  screens,
  app,
  page,
  computer,
}) => {
  await screens.installSample();
  await screens.returnToDeck();
  await app.getButton('New note').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'Presses ⌘N to start a new note.',
  );
  expect(await computer.listEvents('keyDown')).toEqual([]);

  await app.getButton('Go to permission').click();
  await screens.grantPermission('Press keys');
  await screens.grantPermission('Type text');
  await screens.goBack();
  await app.getButton('New note').tap();
  await expect.poll(() => computer.listEvents('text')).toEqual(['Weekly sync']);
  expect(await computer.listEvents('shortcut')).toEqual(['cmd+n']);
});

test('a macro step without its permission shows the prompt', async ({
  screens,
  app,
  page,
  computer,
}) => {
  await screens.installSample();
  await screens.returnToDeck();
  await app.getButton(CONTROLS.macroKey.label).tap();
  await expect(page.getByRole('dialog')).toContainText('Runs Start Focus');
  expect(await computer.listEvents('automation')).toEqual([]);
});

test('no request reaches a host whose permission is off', async ({
  screens,
  app,
  page,
  light,
}) => {
  const picker = new ActionPicker(app);
  await screens.installFrom('examples', 'Elgato Key Light');
  await screens.saveSetting('Light’s address', light.host);
  await expect(
    page.getByRole('switch', { name: light.host }),
  ).not.toBeChecked();
  await screens.returnToDeck();
  await new LayoutScreens(page).openEditor();
  await picker.addControl('key');
  await picker.openKind('plugin');
  await picker.getChoice('Light on or off').click();
  await picker.pressButtons('Try it');
  await expect(page.getByText(`Connect to ${light.host}`)).toBeVisible();
  expect(light.requests).toEqual([]);
});

test('a ready-made slider shows the brightness that the light reports', async ({
  screens,
  app,
  page,
  light,
}) => {
  const editor = new LayoutScreens(page);
  await screens.installFrom('examples', 'Elgato Key Light');
  await screens.saveSetting('Light’s address', light.host);
  await screens.grantPermission(light.host);
  await screens.returnToDeck();
  await editor.openEditor();
  await editor.getFreeCell(2, 1).click();
  await page.getByRole('button', { name: /^Brightness/ }).click();
  await app.getButton('Save').click();
  await expect(
    page.getByRole('slider', { name: 'Brightness' }),
  ).toHaveAttribute('aria-valuetext', /60/);
});

test('an action with an empty setting leads from the picker to that setting', async ({
  screens,
  app,
  page,
}) => {
  const picker = new ActionPicker(app);
  await screens.installFrom('examples', 'Webhook');
  await screens.returnToDeck();
  await new LayoutScreens(page).openEditor();
  await picker.addControl('knob');
  await picker.openKind('plugin');
  await picker.getChoice('Send value').click();
  await picker.pressButtons('Try it', 'Go to settings');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Webhook address')).toBeVisible();
});

test('a saved secret is neither shown nor stored on the device', async ({
  screens,
  page,
}) => {
  await screens.installFrom('examples', 'Home Assistant');
  await screens.saveSetting('Access token', 's3cret-token');
  await expect(page.getByPlaceholder('Saved on the computer')).toHaveValue('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    's3cret-token',
  );
});

test('an invalid address keeps its text and shows the error beside it', async ({
  screens,
  page,
}) => {
  await screens.installFrom('examples', 'Elgato Key Light');
  await screens.saveSetting('Light’s address', 'my light');
  await expect(page.getByRole('alert')).toContainText('Enter an address');
  await expect(page.getByLabel('Light’s address')).toHaveValue('my light');
});

test('an invalid file names the field at fault', async ({
  screens,
  page,
  computer,
}) => {
  writeDownload(computer, 'lamp.json', '{"id": "lamp", "name": "Lamp"}');
  await screens.openList();
  await screens.openSources('file');
  await screens.reviewSource('lamp.json');
  await expect(page.getByRole('alert')).toContainText('version: is required');
});

test('a link without HTTPS is refused', async ({
  screens,
  app,
  page,
  light,
}) => {
  await screens.openList();
  await screens.openSources('link');
  await page.getByRole('textbox').fill(`http://${light.host}/plugin.json`);
  await app.getButton('Review').click();
  await expect(page.getByRole('alert')).toContainText('Enter a secure link');
  expect(light.requests).toEqual([]);
});

test('the key of a removed plugin says so', async ({ screens, app, page }) => {
  await screens.installSample();
  await app.getButton('Remove').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByText('No plugins yet')).toBeVisible();
  await screens.goBack(2);
  await expect(page.getByTestId('control-new-note')).toContainText(
    'Plugin removed',
  );
});

test('the plugin list is available after an offline restart', async ({
  screens,
  app,
  page,
  computer,
}) => {
  await screens.installSample();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Meeting Notes'),
  );
  await computer.setConnectivity('offline');
  await page.reload();
  await screens.openList();
  await expect(page.getByText('Meeting Notes')).toBeVisible();
  await expect(app.getButton('Install a plugin')).toBeDisabled();
});
