import type { Page } from '@playwright/test';
import {
  buildControl,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../builders';
import { AccountPage } from '../harness/AccountPage';
import { APPS } from '../harness/StandInComputer';
import { expect, test } from '../harness/widgetFixtures';

const PRIVATE_DATA = /private|cmd\+f13|Stickies/i;

const macro = buildMacro({
  id: 'private-macro',
  name: 'Private macro',
  steps: [
    { type: 'key', value: 'cmd+f13' },
    { type: 'text', value: 'Private text' },
  ],
});
const layout = buildLayout({
  id: 'private-layout',
  name: 'Private layout',
  appBundleIds: [APPS.stickies.bundleId],
  controls: [
    buildControl({
      label: 'Private key',
      action: buildMacroAction(macro.id),
    }),
  ],
});

/** Records the text of everything that `page` sends to the server, and the names of its fields. */
function recordTraffic(page: Page, serverUrl: string) {
  const texts: string[] = [];
  const fieldNames = new Set<string>();
  const isServerUrl = (url: string) =>
    new URL(url).host === new URL(serverUrl).host;
  page.on('request', request => {
    if (isServerUrl(request.url())) {
      texts.push(
        decodeURIComponent(request.url()),
        request.postData() ?? '',
        ...Object.values(request.headers()),
      );
      new URL(request.url()).searchParams.forEach((_, name) =>
        fieldNames.add(name),
      );
      Object.keys(request.postDataJSON() ?? {}).forEach(name =>
        fieldNames.add(name),
      );
    }
  });
  page.on('websocket', socket => {
    if (isServerUrl(socket.url())) {
      socket.on('framesent', ({ payload }) => texts.push(String(payload)));
    }
  });
  return { texts, fieldNames };
}

test('no request to the server holds a layout, a macro or a key', async ({
  app,
  page,
  computer,
  server,
  touchscreen,
  widgets,
}) => {
  const traffic = recordTraffic(page, server.url);
  const account = new AccountPage(app, server);
  await app.launchPaired({
    apiUrl: server.url,
    layouts: [layout],
    macros: [macro],
  });

  await touchscreen.tap(app.getButton('Private key'));
  await expect
    .poll(() => computer.listEvents('text'))
    .toEqual(['Private text']);
  await account.openFromDeck();
  await account.signInAndBuy('ana@example.com');
  await account.proHeading.waitFor();
  await page.reload();
  await widgets.openSettings();
  await widgets.toggleWidget('weather');
  await widgets.openPreview();
  await expect(widgets.getWidget('weather')).toContainText('16');

  expect(traffic.texts.join('\n')).not.toMatch(PRIVATE_DATA);
  expect([...traffic.fieldNames].sort()).toEqual([
    'code',
    'deviceId',
    'deviceName',
    'email',
    'language',
    'lat',
    'lon',
    'purchaseReceipt',
  ]);
});
