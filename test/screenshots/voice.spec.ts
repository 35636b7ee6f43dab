import type { VoiceCommand } from '../../src/types/voiceCommand';
import { describeVariants } from '../harness/variants';
import { expect, test } from '../harness/widgetFixtures';
import { buildVoiceCommand } from '../widgetBuilders';

const COMMANDS: VoiceCommand[] = [
  {
    id: 'live',
    phrase: 'Go live',
    action: { kind: 'scene', payload: { command: 'toggleStream' } },
  },
  {
    id: 'lights',
    phrase: 'Lights on',
    action: { kind: 'automation', payload: { name: 'Studio Lights On' } },
  },
  buildVoiceCommand('Grab the screen', 'shift+cmd+4'),
];

describeVariants(({ t, captureScreen }) => {
  test('speaking on the deck', async ({ app, page, voice }) => {
    await voice.launchWithCommands();
    const finger = await voice.startSpeaking('screen shots');
    await expect(page.getByRole('alert')).toContainText('Screenshot');
    await captureScreen(page, 'voice-listening');
    await finger.lift();

    await voice.speakPhrase('make it look nicer');
    await captureScreen(page, 'voice-not-understood');

    await voice.speakPhrase('lock');
    await captureScreen(page, 'voice-confirm');
    await app.getButton(t('common.cancel')).click();

    await page.evaluate(
      () => (window.fakeDevice.speech.supportsOnDevice = false),
    );
    await voice.startSpeaking('copy');
    await captureScreen(page, 'voice-consent');
  });

  test('a denied microphone', async ({ app, page, voice }) => {
    await app.launchPaired();
    await page.evaluate(
      () => (window.fakeDevice.speech.permissionResponse = 'denied'),
    );
    const finger = await voice.startSpeaking('');
    await expect(page.getByText(t('voice.permission.denied'))).toBeVisible();
    await finger.lift();
    await captureScreen(page, 'voice-denied');

    await voice.openCommands();
    await captureScreen(page, 'voice-empty');
  });

  test('managing phrases', async ({ app, page, voice }) => {
    await voice.launchWithCommands(COMMANDS);
    await voice.openCommands();
    await captureScreen(page, 'voice');

    await page.getByRole('button', { name: 'Lights on' }).click();
    await page
      .getByRole('textbox', { name: t('voice.editor.phrase') })
      .fill('go LIVE!');
    await app.getButton(t('common.save')).click();
    await captureScreen(page, 'voice-editor');
  });
});
