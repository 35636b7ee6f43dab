import type { Refusal } from '../../src/types/handshake';
import type { Control } from '../../src/types/layout';
import { buildFrontLayout } from '../deckLayouts';
import { test as base, expect } from './fixtures';
import type { LaunchOptions, PreviewApp } from './PreviewApp';
import type { StandInComputer } from './StandInComputer';
import { getCenter, Touchscreen } from './touch';

const MAX_EVENT_DEGREES = 10;

/** The deck screen, and the observations that its tests share. */
class Deck {
  constructor(
    private readonly app: PreviewApp,
    private readonly computer: StandInComputer,
    private readonly touchscreen: Touchscreen,
  ) {}

  /** Starts the app on a layout of `controls`, and returns their locators. */
  async showControls(controls: Control[], options: LaunchOptions = {}) {
    await this.app.launchPaired({
      layouts: [buildFrontLayout(controls)],
      ...options,
    });
    const locators = controls.map(({ id }) =>
      this.app.page.getByTestId(`control-${id}`),
    );
    await locators[0].click({ trial: true });
    await this.app.page.evaluate(() => (window.fakeDevice.hapticEffects = []));
    return locators;
  }

  /** Restarts the app against a computer that refuses each handshake, or never answers if `refusal` is null. */
  async restartWithRefusal(refusal: Refusal | null) {
    const { page } = this.app;
    await page.routeWebSocket(`ws://${this.computer.linkAddress}/`, socket =>
      socket.onMessage(
        () =>
          refusal &&
          socket.send(JSON.stringify({ t: 'error', error: refusal })),
      ),
    );
    await page.reload();
    await page.getByRole('alert').waitFor();
  }

  getSlider(name: string) {
    return this.app.page.getByRole('slider', { name, exact: true });
  }

  /** Drags a knob along a circle, clockwise from the top, and returns the finger, which is still down. */
  async turnKnob(name: string, degrees: number, radius = 40) {
    const center = await getCenter(this.getSlider(name).locator('svg').first());
    const getPoint = (angleDegrees: number) => ({
      x: center.x + radius * Math.sin((angleDegrees * Math.PI) / 180),
      y: center.y - radius * Math.cos((angleDegrees * Math.PI) / 180),
    });
    const finger = await this.touchscreen.press(getPoint(0));
    const eventCount = Math.ceil(Math.abs(degrees) / MAX_EVENT_DEGREES);
    for (let eventIndex = 1; eventIndex <= eventCount; eventIndex++) {
      await finger.moveTo(getPoint((degrees * eventIndex) / eventCount));
    }
    return finger;
  }

  /** Stops `Date.now` and leaves timers running, so that a slow machine cannot stretch a tap past its time limit. */
  freezeClock() {
    return this.app.page.clock.setFixedTime(Date.now());
  }

  listHaptics() {
    return this.app.page.evaluate(() => window.fakeDevice.hapticEffects);
  }

  async sumDeltas() {
    const messages = await this.computer.listMessages('knob');
    return messages.reduce((sum, { delta }) => sum + delta, 0);
  }

  async getLastValue(controlId: string) {
    const messages = await this.computer.listMessages('value');
    return messages.findLast(message => message.controlId === controlId)?.value;
  }
}

export const test = base.extend<{ touchscreen: Touchscreen; deck: Deck }>({
  // A new DevTools session resets the safe-area override, so this one opens before any hook.
  touchscreen: [
    async ({ page }, provide) => provide(await Touchscreen.open(page)),
    { auto: true },
  ],
  deck: ({ app, computer, touchscreen }, provide) =>
    provide(new Deck(app, computer, touchscreen)),
});

export { expect };
