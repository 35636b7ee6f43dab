import { expect, test } from '../harness/fixtures';
import { StandInComputer } from '../harness/StandInComputer';

test('a press made while the computer is frozen never runs', async ({
  app,
  page,
  computer,
}) => {
  await app.launchPaired();
  await computer.setConnectivity('frozen');

  await app.getButton('Cut').tap();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await computer.setConnectivity('online');
  await app.waitUntilConnected();
  await app.getButton('Copy').tap();

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
});

test('the deck follows its computer to a new address, and sends nothing to the one at the old address', async ({
  app,
  page,
  computer,
}) => {
  await app.launchPaired();
  await computer.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  const other = await StandInComputer.start({
    linkAddress: computer.linkAddress,
  });
  const moved = await StandInComputer.start({
    controlPort: new URL(computer.controlUrl).port,
    dataDirectory: computer.dataDirectory,
  });
  try {
    await app.waitUntilConnected();
    await app.getButton('Copy').tap();

    await expect.poll(() => moved.listEvents('shortcut')).toEqual(['cmd+c']);
    expect(await other.listEvents('message')).toEqual([]);
  } finally {
    await Promise.all([other.stop(), moved.stop()]);
  }
});

test('two decks control one computer at once', async ({
  app,
  createApp,
  computer,
}) => {
  await app.launchPaired();
  const secondApp = await createApp();
  await secondApp.launchPaired();

  await app.getButton('Copy').tap();
  await secondApp.getButton('Paste').tap();

  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['cmd+c', 'cmd+v']);
});
