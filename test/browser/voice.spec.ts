import { buildFrontLayout, CONTROLS } from '../deckLayouts';
import { APPS } from '../harness/StandInComputer';
import { expect, test } from '../harness/widgetFixtures';
import { buildVoiceCommand } from '../widgetBuilders';

test("the first use asks for the microphone, and then a key's label runs on release", async ({
  app,
  page,
  computer,
  voice,
}) => {
  await app.launchPaired();
  expect(await page.evaluate(() => window.fakeDevice.speech.permission)).toBe(
    'undetermined',
  );
  const finger = await voice.startSpeaking('');
  await expect(page.getByText('Hold the mic while you speak')).toBeVisible();
  await finger.lift();

  await voice.speakPhrase('Copy.');

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
});

test('an opposite or another number is not understood', async ({
  page,
  computer,
  voice,
}) => {
  await voice.launchWithCommands(
    ['start streaming', 'mute microphone', 'camera 1'].map(phrase =>
      buildVoiceCommand(phrase),
    ),
  );

  for (const transcript of [
    'stop streaming',
    'unmute microphone',
    'camera 2',
  ]) {
    await voice.speakPhrase(transcript);
    await expect(page.getByText('Not understood')).toBeVisible();
  }

  expect(await computer.listMessages('action')).toEqual([]);
});

test('"launch" opens an app of the computer', async ({ computer, voice }) => {
  await voice.launchWithCommands();

  await voice.speakPhrase('launch OBS');

  await expect
    .poll(() => computer.listEvents('launch'))
    .toEqual([APPS.obs.bundleId]);
});

test('sliding away from the mic discards the command', async ({
  page,
  computer,
  voice,
}) => {
  await voice.launchWithCommands();
  const finger = await voice.startSpeaking('cut');
  await expect(page.getByText('Release to run: Cut')).toBeVisible();

  await finger.moveBy({ y: -150 });
  await finger.lift();
  await voice.speakPhrase('copy');

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
});

test('a confirm key runs only after it is confirmed', async ({
  app,
  page,
  computer,
  voice,
}) => {
  await voice.launchWithCommands();
  await voice.speakPhrase('lock');
  await expect(page.getByText('Run “Lock”?')).toBeVisible();
  expect(await computer.listMessages('action')).toEqual([]);

  await app.getButton('Run').click();

  await expect.poll(() => computer.listMessages('action')).toHaveLength(1);
});

test('a denied microphone is replaced by a link to Settings', async ({
  app,
  page,
  voice,
}) => {
  await app.launchPaired();
  await page.evaluate(
    () => (window.fakeDevice.speech.permissionResponse = 'denied'),
  );

  const finger = await voice.startSpeaking('');
  await expect(voice.getMic()).toBeHidden();
  await finger.moveBy({ y: 40 });
  await finger.lift();
  await page
    .getByRole('link', { name: 'Allow the microphone in Settings' })
    .click();

  expect(await page.evaluate(() => window.fakeDevice.openSettingsCount)).toBe(
    1,
  );
});

test('a device without its own recognition works after the user allows the online service', async ({
  app,
  page,
  computer,
  voice,
}) => {
  await voice.launchWithCommands();
  await page.evaluate(
    () => (window.fakeDevice.speech.supportsOnDevice = false),
  );
  const finger = await voice.startSpeaking('copy');
  await app.getButton('Allow').click();
  await finger.lift();

  await voice.speakPhrase('copy');

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+c']);
});

test('a new phrase survives a restart and runs its action', async ({
  app,
  page,
  computer,
  voice,
}) => {
  await voice.launchWithCommands();
  await voice.startNewPhrase(' Take  2 ');
  await page.getByRole('button', { name: 'Choose an action' }).click();
  await page.getByRole('button', { name: 'Shortcut' }).first().click();
  await app.getButton('Command').click();
  await app.getButton('S').click();
  await app.getButton('Use this').click();
  await app.getButton('Save').click();
  await expect(page.getByText('“Take 2”')).toBeVisible();

  await page.reload();
  await app.waitUntilConnected();
  await voice.speakPhrase('take two');

  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+s']);
});

test('closing a changed phrase asks first and keeps the text', async ({
  app,
  voice,
}) => {
  await voice.launchWithCommands();
  await voice.startNewPhrase('Lights on');

  await app.getButton('Cancel').click();
  await app.getButton('Keep editing').click();

  await expect(app.getButton('Keep editing')).toBeHidden();
  await expect(voice.getPhraseField()).toHaveValue('Lights on');
});

test('a deleted phrase can be restored', async ({ app, page, voice }) => {
  await voice.launchWithCommands([buildVoiceCommand('Lights on')]);
  await voice.openCommands();
  await page.getByRole('button', { name: 'Lights on' }).click();
  await app.getButton('Delete').click();
  await expect(page.getByText('No phrases yet')).toBeVisible();

  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Lights on' })).toBeVisible();
});

test('a suggested key gives its action to a new phrase', async ({
  app,
  page,
  voice,
}) => {
  await voice.launchWithCommands();

  await voice.startNewPhrase('Grab this', 'Copy');
  await app.getButton('Save').click();

  await expect(page.getByRole('button', { name: 'Grab this' })).toContainText(
    '⌘C',
  );
});

test('the examples of spoken keys omit a hold key', async ({
  app,
  page,
  voice,
}) => {
  await app.launchPaired({
    layouts: [
      buildFrontLayout([
        CONTROLS.pressKey,
        CONTROLS.holdKey,
        CONTROLS.repeatKey,
      ]),
    ],
  });

  await voice.openCommands();

  await expect(page.getByText('“Copy” · “Nudge”')).toBeVisible();
});
