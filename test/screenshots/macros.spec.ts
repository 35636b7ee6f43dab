import {
  buildControl,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../builders';
import { expect, test } from '../harness/fixtures';
import { MacroScreens } from '../harness/MacroScreens';
import { APPS } from '../harness/StandInComputer';
import { describeVariants } from '../harness/variants';
import {
  buildExportSteps,
  buildKeyStep,
  buildPauseStep,
  buildTextStep,
} from '../macroSteps';

const MACRO_ACTION = buildMacroAction();
const MACROS = [
  buildMacro({ name: 'Export for web', steps: buildExportSteps(500) }),
  buildMacro({
    id: 'macro-2',
    name: 'Stand-up notes',
    steps: [
      buildKeyStep('cmd+n'),
      buildPauseStep(250),
      buildTextStep('Yesterday\nToday'),
    ],
  }),
  buildMacro({
    id: 'macro-3',
    name: 'Flatten, sharpen and hand over to the print shop',
    steps: [buildKeyStep('shift+cmd+e'), buildKeyStep('ctrl+cmd+f')],
  }),
];

describeVariants(({ t, captureScreen }) => {
  test('the macro list', async ({ app, page }) => {
    const macros = new MacroScreens(app, t);
    await app.launchPaired({
      macros: MACROS,
      layouts: [
        buildLayout({
          name: 'Retouch',
          controls: [buildControl({ action: MACRO_ACTION })],
        }),
      ],
      records: {
        'macroDrafts/macro-2': MACROS[1],
        'voiceCommands/command-1': {
          id: 'command-1',
          phrase: 'ship it',
          action: MACRO_ACTION,
        },
      },
    });
    await macros.openList();
    await captureScreen(page, 'macros');

    const menuLabel = t('macros.list.options', { name: MACROS[0].name });
    await macros.pressButtons(menuLabel);
    await captureScreen(page, 'macros-menu');

    await macros.pressButtons(t('common.rename'));
    await captureScreen(page, 'macros-rename');

    await macros.closeSheet();
    await macros.pressButtons(menuLabel);
    await macros.closeSheet(t('common.delete'));
    await page.getByRole('textbox').fill('export');
    await captureScreen(page, 'macros-no-match');
  });

  test('macro templates', async ({ app, page }) => {
    const macros = new MacroScreens(app, t);
    await app.launchPaired();
    await macros.openList();
    await captureScreen(page, 'macros-empty');

    await macros.openMacro(t('macros.templates.goLive.name'));
    await captureScreen(page, 'macro-template');

    await macros.steps.first().click();
    await captureScreen(page, 'macro-step-action');
  });

  test('building a macro', async ({ app, page }) => {
    const macros = new MacroScreens(app, t);
    const captureInspector = async (name: string) => {
      await captureScreen(page, name);
      if (await macros.sheet.isVisible()) {
        await macros.closeSheet();
      }
    };
    await app.launchPaired({
      layouts: [
        buildLayout({
          controls: [buildControl({ behavior: 'toggle', label: 'On air' })],
        }),
      ],
    });
    await macros.openList();
    await macros.pressButtons(t('macros.list.create'));
    await captureScreen(page, 'macro-editor-empty');

    await macros.addStep('key');
    await macros.pressButtons(t('actions.keys.cmd'), 'S');
    await captureInspector('macro-step-keys');

    await macros.addStep('if');
    await captureScreen(page, 'macro-step-front-app');
    await page
      .getByRole('radio', { name: t('macros.condition.toggle.option') })
      .click();
    await macros.pressButtons('On air');
    await captureInspector('macro-step-toggle');
    await captureScreen(page, 'macro-editor-empty-branch');

    await macros.addStep('pause');
    await captureInspector('macro-step-pause');

    await macros.addStep('text');
    await page.getByRole('textbox').fill('We are live!\n');
    await captureInspector('macro-step-text');
    await captureScreen(page, 'macro-editor-insertion');

    await macros.steps.last().click();
    await macros.pressButtons(t('common.delete'));
    await captureScreen(page, 'macro-editor-problem');
  });

  test('testing a macro', async ({ app, page, computer }) => {
    const macros = new MacroScreens(app, t);
    await computer.setFrontApp(APPS.photoshop);
    await macros.launchEditor(buildExportSteps(5000));
    await macros.pressButtons(t('macros.test.start'));
    await page.waitForTimeout(2000);
    await captureScreen(page, 'macro-editor');

    await computer.applyControl('locked', true);
    await expect(page.getByText(t('results.locked'))).toBeVisible();
    await captureScreen(page, 'macro-editor-failed');

    await computer.setConnectivity('offline');
    await expect(page.getByText(t('macros.test.offline'))).toBeVisible();
    await captureScreen(page, 'macro-editor-offline');
  });

  test('dragging a block', async ({ app, page }) => {
    const macros = new MacroScreens(app, t);
    await macros.launchEditor(buildExportSteps(500));
    const finger = await macros.dragStep(1, 0);
    await captureScreen(page, 'macro-editor-drag');

    await finger.lift();
    await expect(macros.steps.first()).toContainText('Photoshop');
    await macros.pressButtons(t('macros.test.start'));
    await captureScreen(page, 'macro-editor-passed');
  });
});
