import type { ActionKind } from '../../src/types/action';
import { ActionPicker } from '../harness/ActionPicker';
import { expect, test } from '../harness/fixtures';
import { describeVariants } from '../harness/variants';

describeVariants(({ t, captureScreen }) => {
  async function switchKind(picker: ActionPicker, kind: ActionKind) {
    await picker.pressButtons(t('common.back'));
    await picker.openKind(kind);
  }

  test('shortcut recorder', async ({ app, page }) => {
    const picker = new ActionPicker(app, t);
    await picker.launchEditor();
    await picker.addControl('key');
    await captureScreen(page, 'action-picker');

    await picker.openKind('shortcut');
    await picker.pressButtons(
      t('actions.keys.shift'),
      t('actions.keys.cmd'),
      'K',
    );
    await captureScreen(page, 'action-picker-shortcut');

    await picker.pressButtons(t('actions.recorder.addStroke'));
    await picker.selectTab(t('actions.recorder.pages.function'));
    await picker.pressButtons('F12', t('actions.try.label'));
    await captureScreen(page, 'action-picker-chord');

    await picker.pressButtons(t('actions.use'));
    await picker.addControl('pad', 3);
    await picker.openKind('shortcut');
    await picker.selectTab(t('actions.recorder.pages.keypad'));
    await picker.pressButtons('Num 4');
    await captureScreen(page, 'action-picker-pad');
  });

  test('action lists', async ({ app, page, computer }) => {
    const picker = new ActionPicker(app, t);
    await picker.launchEditor();
    await picker.addControl('key');
    await picker.openKind('menu');
    await picker.getChoice('File').click();
    await picker.getChoice('Export Text…').click();
    await captureScreen(page, 'action-picker-menu');

    for (const kind of [
      'scroll',
      'launch',
      'scene',
      'appCommand',
      'clickText',
      'macro',
    ] as const) {
      await switchKind(picker, kind);
      await captureScreen(page, `action-picker-${kind.toLowerCase()}`);
    }

    await computer.applyControl('obs-mode', 'stopped');
    await switchKind(picker, 'scene');
    await captureScreen(page, 'action-picker-error');

    await computer.setConnectivity('offline');
    await switchKind(picker, 'menu');
    await expect(
      picker.sheet.getByText(t('actions.list.offlineTitle')),
    ).toBeVisible();
    await captureScreen(page, 'action-picker-offline');
  });
});
