import type { TFunction } from 'i18next';
import { i18n } from '../../src/i18n';
import type { VoiceCommand } from '../../src/types/voiceCommand';
import type { WidgetKind } from '../../src/types/widget';
import { openFromSettings } from './deck';
import { test as base } from './DevServer';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';
import { Touchscreen } from './touch';

class WidgetScreens {
  constructor(
    private readonly app: PreviewApp,
    private readonly t: TFunction,
  ) {}

  async openSettings() {
    await openFromSettings(this.app.page, this.t, 'widgets');
  }

  async openPreview() {
    await this.app.getButton(this.t('widgets.screensaver.preview')).click();
    await expect(this.getWakeButton()).toBeVisible();
  }

  async wakeDeck() {
    await this.getWakeButton().tap();
    await expect(this.getWakeButton()).toBeHidden();
  }

  async toggleWidget(kind: WidgetKind) {
    await this.app.page
      .getByRole('switch', { name: this.t(`widgets.${kind}.name`) })
      .click();
  }

  async enterCity(city: string) {
    await this.app.page.getByRole('textbox').fill(city);
    await this.app.getButton(this.t('widgets.city.submit')).click();
  }

  getWakeButton() {
    return this.app.getButton(this.t('widgets.screensaver.wake'));
  }

  /** Returns the topmost instance: settings and sheets show widgets too. */
  getWidget(kind: WidgetKind) {
    return this.app.page
      .getByTestId(`widget-${kind}`)
      .filter({ visible: true })
      .last();
  }
}

class VoiceScreens {
  constructor(
    private readonly app: PreviewApp,
    private readonly t: TFunction,
    private readonly touchscreen: Touchscreen,
  ) {}

  async launchWithCommands(commands: VoiceCommand[] = []) {
    await this.app.page.addInitScript(() =>
      window.addEventListener(
        'fakesCreated',
        () => (window.fakeDevice.speech.permission = 'granted'),
      ),
    );
    await this.app.launchPaired({
      records: Object.fromEntries(
        commands.map(command => [`voiceCommands/${command.id}`, command]),
      ),
    });
  }

  async openCommands() {
    await openFromSettings(this.app.page, this.t, 'voiceCommands');
  }

  async startNewPhrase(
    phrase: string,
    buttonName: string = this.t('voice.list.create'),
  ) {
    await this.openCommands();
    await this.app.getButton(buttonName).click();
    await this.getPhraseField().fill(phrase);
  }

  getPhraseField() {
    return this.app.page.getByRole('textbox', {
      name: this.t('voice.editor.phrase'),
    });
  }

  getMic() {
    return this.app.getButton(this.t('voice.mic.label'));
  }

  /** Returns the finger, which is still on the mic. */
  async startSpeaking(transcript: string) {
    await this.app.page.evaluate(
      text => (window.fakeDevice.speech.transcript = text),
      transcript,
    );
    await this.getMic().hover();
    return this.touchscreen.press(this.getMic());
  }

  async speakPhrase(transcript: string) {
    const finger = await this.startSpeaking(transcript);
    await expect(this.app.page.getByRole('alert')).toContainText(
      this.t('voice.quoted', { text: transcript }),
    );
    await finger.lift();
  }
}

export const test = base.extend<{
  touchscreen: Touchscreen;
  widgets: WidgetScreens;
  voice: VoiceScreens;
}>({
  // A new DevTools session resets the safe-area override, so this one opens before any hook.
  touchscreen: [
    async ({ page }, provide) => provide(await Touchscreen.open(page)),
    { auto: true },
  ],
  widgets: ({ app, defaultSettings }, provide) =>
    provide(
      new WidgetScreens(app, i18n.getFixedT(defaultSettings.language ?? 'en')),
    ),
  voice: ({ app, defaultSettings, touchscreen }, provide) =>
    provide(
      new VoiceScreens(
        app,
        i18n.getFixedT(defaultSettings.language ?? 'en'),
        touchscreen,
      ),
    ),
});

export { expect };
