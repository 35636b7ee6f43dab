import { buildMacro } from '../builders';
import { ActionPicker } from '../harness/ActionPicker';
import { VIEWPORTS } from '../harness/environment';
import { test as base, expect } from '../harness/fixtures';
import { LayoutScreens } from '../harness/LayoutScreens';

const test = base.extend<{ picker: ActionPicker; keyPicker: ActionPicker }>({
  picker: ({ app }, provide) => provide(new ActionPicker(app)),
  keyPicker: async ({ picker }, provide) => {
    await picker.launchEditor();
    await picker.addControl('key');
    await provide(picker);
  },
});

test('a recorded shortcut becomes a labelled key that presses it', async ({
  keyPicker: picker,
  app,
  computer,
}) => {
  await picker.openKind('shortcut');
  await picker.pressButtons('Command', 'Shift', 'Z');
  await picker.saveToDeck();
  await app.getButton('⇧⌘Z').tap();
  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['shift+cmd+z']);
});

test('the picker starts from the action that it replaces', async ({
  picker,
  page,
}) => {
  await picker.launchEditor();
  await new LayoutScreens(page).inspectControl('Copy');
  await picker.getChoice('⌘C').click();
  await page
    .getByRole('dialog', { name: 'What should this key do?' })
    .waitFor();
  await picker.openKind('shortcut');
  await expect(
    picker.sheet.getByRole('button', { name: 'Keystroke 1: Command C' }),
  ).toBeVisible();
});

test('Try it runs the entry that is chosen from each list', async ({
  keyPicker: picker,
  computer,
}) => {
  await computer.applyControl('zoom', { inMeeting: true });
  for (const [kind, title, payload] of [
    ['scroll', 'Scroll down', { direction: 'down', amount: 3 }],
    ['volume', 'Mute', { command: 'mute' }],
    ['launch', 'Safari', { bundleId: 'com.apple.Safari' }],
    ['scene', 'Be right back', { scene: 'Be right back' }],
    ['appCommand', 'Video', { app: 'zoom', command: 'toggleVideo' }],
    ['automation', 'Start Focus', { name: 'Start Focus' }],
    ['pointer', 'Right click', { command: 'click', button: 'right' }],
  ] as const) {
    await test.step(kind, async () => {
      await picker.openKind(kind);
      await picker.getChoice(title).click();
      await picker.pressButtons('Try it');
      await expect(
        picker.sheet.getByText('Done on the computer'),
      ).toBeVisible();
      expect(
        (await computer.listMessages('action')).at(-1).action,
      ).toMatchObject({ kind, payload });
      await picker.pressButtons('Back');
    });
  }
});

test('a typed path finds the real menu item', async ({
  keyPicker: picker,
  computer,
}) => {
  await picker.openKind('menu');
  await picker.getChoice('File').waitFor();
  await picker.typeText('file > export text...');
  await picker.pressButtons('Try it');
  await expect
    .poll(() => computer.listEvents('menu'))
    .toEqual([['File', 'Export Text…']]);
});

test('a menu path that is typed offline works after reconnecting', async ({
  keyPicker: picker,
  app,
  computer,
}) => {
  await computer.setConnectivity('offline');
  await picker.openKind('menu');
  await expect(picker.sheet.getByText('Not connected')).toBeVisible();
  await picker.typeText('File > Export Text...');
  await computer.setConnectivity('online');
  await picker.saveToDeck();
  await app.waitUntilConnected();
  await app.getButton('Export Text').tap();
  await expect
    .poll(() => computer.listEvents('menu'))
    .toEqual([['File', 'Export Text…']]);
});

test('a web address needs no scheme', async ({
  keyPicker: picker,
  computer,
}) => {
  await picker.openKind('launch');
  await picker.selectTab('Website');
  await picker.typeText(' Docs.example/start ');
  await picker.pressButtons('Try it');
  await expect
    .poll(() => computer.listEvents('openUrl'))
    .toEqual(['https://docs.example/start']);
});

test('Try it shows why an action failed', async ({ keyPicker: picker }) => {
  await picker.openKind('clickText');
  await picker.typeText('Reply');
  await picker.pressButtons('Try it');
  await expect(picker.sheet.getByRole('alert')).toHaveText(
    '“Reply” appears more than once',
  );
});

test('a failed list names the cause and can be retried', async ({
  keyPicker: picker,
  computer,
}) => {
  await computer.applyControl('obs-mode', 'stopped');
  await picker.openKind('scene');
  await expect(
    picker.sheet.getByText('OBS Studio is not running'),
  ).toBeVisible();
  await computer.applyControl('obs-mode', 'running');
  await picker.pressButtons('Retry');
  await expect(picker.getChoice('Camera')).toBeVisible();
});

test('a knob is offered only the kinds that it can turn', async ({
  picker,
}) => {
  await picker.launchEditor();
  await picker.addControl('knob');
  await expect(picker.sheet.getByRole('button')).toHaveText([
    /^Shortcut/,
    /^Scroll/,
    /^Volume/,
    /^Scene/,
    /^App command/,
    /^Plugin/,
  ]);
});

test('a knob needs a shortcut for both directions', async ({
  picker,
  app,
  computer,
}) => {
  await picker.launchEditor();
  await picker.addControl('knob');
  await picker.openKind('shortcut');
  await picker.pressButtons('J');
  await expect(app.getButton('Use this')).toBeDisabled();
  await picker.selectTab('Increase');
  await picker.pressButtons('L', 'Try it');
  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['l']);
});

test('a slider takes the volume of a real audio input', async ({
  picker,
  page,
}) => {
  await picker.launchEditor();
  await picker.addControl('slider');
  await picker.openKind('scene');
  await picker.getChoice('Music').click();
  await picker.saveToDeck();
  await expect(page.getByRole('slider', { name: 'Music' })).toBeVisible();
});

test('Try it runs a chosen macro', async ({ picker, computer }) => {
  await picker.launchEditor({ macros: [buildMacro()] });
  await picker.addControl('key');
  await picker.openKind('macro');
  await picker.getChoice('My macro').click();
  await picker.pressButtons('Try it');
  await expect.poll(() => computer.listEvents('shortcut')).toEqual(['cmd+s']);
});

test('a macro that is being tried can be stopped', async ({ picker }) => {
  await picker.launchEditor({
    macros: [buildMacro({ steps: [{ type: 'pause', ms: 60_000 }] })],
  });
  await picker.addControl('key');
  await picker.openKind('macro');
  await picker.pressButtons('My macro', 'Try it', 'Stop');
  await expect(picker.sheet.getByRole('alert')).toHaveText('Stopped');
});

test('an empty plugin list leads to its screen', async ({
  keyPicker: picker,
  page,
}) => {
  await picker.openKind('plugin');
  await picker.pressButtons('Install a plugin');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    page.getByRole('heading', { name: 'Plugins', exact: true }),
  ).toBeVisible();
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: VIEWPORTS.phoneLandscape });

  test("the recorder's tabs are visible without scrolling", async ({
    keyPicker: picker,
  }) => {
    await picker.openKind('shortcut');
    await expect(
      picker.sheet.getByRole('radiogroup', { name: 'Keys shown' }),
    ).toBeInViewport({ ratio: 1 });
  });
});
