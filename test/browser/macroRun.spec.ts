import {
  buildControl,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../builders';
import { expect, test } from '../harness/macroFixtures';
import { APPS } from '../harness/StandInComputer';
import { buildExportSteps, buildPauseStep, buildTextStep } from '../macroSteps';

const LONG_PAUSE_STEPS = [
  buildTextStep('before'),
  buildPauseStep(60_000),
  buildTextStep('after'),
];

test('Test sends a new macro of a key, a pause and text in order', async ({
  app,
  page,
  computer,
  macros,
}) => {
  await app.launchPaired();
  await macros.openList();
  await macros.pressButtons('New macro', 'Keys', 'Command', 'S');
  await macros.closeSheet();
  await macros.pressButtons('Pause', '500 ms');
  await macros.closeSheet();
  await macros.addTextStep('héllo 🎬');

  await macros.pressButtons('Test');

  await expect(page.getByText('The test ran to the end.')).toBeVisible();
  const [message] = await computer.listMessages('action');
  expect(message.action.payload.steps).toEqual([
    { type: 'key', value: 'cmd+s' },
    { type: 'pause', ms: 500 },
    { type: 'text', value: 'héllo 🎬' },
  ]);
  const events = await computer.readValue('events');
  expect(
    events.filter(({ type }) => type === 'shortcut' || type === 'text'),
  ).toMatchObject([{ value: 'cmd+s' }, { value: 'héllo 🎬' }]);
});

test('a conditional macro built from the palette follows the front app', async ({
  app,
  page,
  computer,
  macros,
}) => {
  await app.launchPaired();
  await macros.openList();
  await macros.pressButtons('New macro', 'If', 'Choose an app');
  await macros.sheet.getByRole('button', { name: 'Photoshop' }).click();
  await expect(macros.sheet).toHaveCount(1);
  await macros.closeSheet();
  await macros.addTextStep('in Photoshop');
  await macros.pressButtons('Add Otherwise');
  await macros.addTextStep('elsewhere');

  await macros.pressButtons('Test');
  await expect(page.getByText('The test ran to the end.')).toBeVisible();
  await computer.setFrontApp(APPS.photoshop);
  await macros.pressButtons('Test');

  await expect
    .poll(() => computer.listEvents('text'))
    .toEqual(['elsewhere', 'in Photoshop']);
});

test("a toggle condition reads the deck's toggle key", async ({
  app,
  page,
  computer,
  macros,
}) => {
  const toggleKey = buildControl({
    label: 'On air',
    behavior: 'toggle',
    action: undefined,
  });
  await app.launchPaired({
    layouts: [
      buildLayout({
        appBundleIds: [APPS.stickies.bundleId],
        controls: [toggleKey],
      }),
    ],
  });
  await app.getButton('On air').tap();
  await macros.openList();
  await macros.pressButtons('New macro', 'If');
  await page.getByRole('radio', { name: 'A toggle is on' }).click();
  await macros.pressButtons('On air');
  await macros.closeSheet();
  await macros.addTextStep('live');

  await macros.pressButtons('Test');

  await expect.poll(() => computer.listEvents('text')).toEqual(['live']);
});

test('an action step from the action picker runs', async ({
  page,
  computer,
  macros,
}) => {
  await macros.launchEditor([buildPauseStep(0)]);
  await macros.addStep('action');
  await page.getByRole('button', { name: 'Launch app' }).click();
  await macros.sheet.getByRole('button', { name: 'Safari' }).click();
  await macros.closeSheet('Use this');

  await macros.pressButtons('Test');

  await expect
    .poll(() => computer.listEvents('launch'))
    .toEqual(['com.apple.Safari']);
});

test('a test marks finished, running and skipped steps, and fills the pause', async ({
  page,
  computer,
  macros,
}) => {
  await computer.setFrontApp(APPS.photoshop);
  await macros.launchEditor(buildExportSteps(60_000));

  await macros.pressButtons('Test');

  await macros.expectStatus(2, 'Finished');
  await macros.expectStatus(3, 'Running');
  await macros.expectStatus(6, 'Skipped');
  await expect(page.getByTestId('pause-fill')).toBeVisible();
});

test('a failure is shown on its step', async ({ page, computer, macros }) => {
  await macros.launchEditor([buildPauseStep(0), buildTextStep('hello')]);
  await computer.applyControl('permissions', { accessibility: false });

  await macros.pressButtons('Test');

  await expect(macros.steps.nth(1)).toContainText(
    'Allow accessibility on the computer',
  );
  await expect(page.getByText('The test failed at step 2.')).toBeVisible();
});

test.describe('during a pause', () => {
  test.beforeEach(async ({ macros }) => {
    await macros.launchEditor(LONG_PAUSE_STEPS);
    await macros.pressButtons('Test');
    await macros.expectStatus(1, 'Running');
  });

  test('Stop ends the test', async ({ computer, macros }) => {
    await macros.pressButtons('Stop test');

    await macros.expectStatus(1, 'Stopped');
    expect(await computer.listEvents('text')).toEqual(['before']);
  });

  test('an edit ends the test, so that the edited macro can run', async ({
    computer,
    macros,
  }) => {
    await macros.applyCommand(1, 'Delete');
    await macros.pressButtons('Test');

    await expect
      .poll(() => computer.listEvents('text'))
      .toEqual(['before', 'before', 'after']);
  });

  test('leaving the editor cancels the test', async ({ computer, macros }) => {
    const [{ id }] = await computer.listMessages('action');

    await macros.pressButtons('Back');

    await expect
      .poll(() => computer.listMessages('cancel'))
      .toEqual([{ t: 'cancel', id }]);
  });

  test('a disconnection ends the test, and Test says why it is off', async ({
    app,
    page,
    computer,
    macros,
  }) => {
    await computer.setConnectivity('offline');

    await macros.expectStatus(1, 'Failed');
    await expect(app.getButton('Test')).toBeDisabled();
    await expect(
      page.getByText('Test is off until the computer is connected.'),
    ).toBeVisible();
  });
});

test('a paused macro ignores a second tap and does not delay a scene key', async ({
  app,
  page,
  computer,
}) => {
  const controls = [
    buildControl({
      label: 'Intro',
      action: buildMacroAction(),
    }),
    buildControl({
      id: 'control-2',
      type: 'sceneKey',
      col: 1,
      label: 'Screen',
      action: { kind: 'scene', payload: { scene: 'Screen' } },
    }),
  ];
  await app.launchPaired({
    macros: [buildMacro({ steps: LONG_PAUSE_STEPS })],
    layouts: [
      buildLayout({ appBundleIds: [APPS.stickies.bundleId], controls }),
    ],
  });
  await app.getButton('Intro').tap();
  await expect.poll(() => computer.listEvents('text')).toEqual(['before']);

  await app.getButton('Intro').tap();
  await expect(page.getByText('is still running')).toBeVisible();
  await app.getButton('Screen').tap();

  await expect(app.getButton('Screen')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  expect(await computer.listEvents('text')).toEqual(['before']);
});
