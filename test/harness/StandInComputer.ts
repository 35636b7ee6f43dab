import { expect } from '@playwright/test';
import { createTemporaryDirectory, startGoProgram } from './goProgram';

export const APPS = {
  /** In front at the start. It has no layout, so the deck shows Everyday. */
  stickies: { bundleId: 'com.apple.Stickies', name: 'Stickies' },
  photoshop: { bundleId: 'com.adobe.Photoshop', name: 'Photoshop' },
  obs: { bundleId: 'com.obsproject.obs-studio', name: 'OBS Studio' },
  zoom: { bundleId: 'us.zoom.xos', name: 'Zoom' },
};

/** A running companion/dev, driven through the same API as its control page. */
export class StandInComputer {
  private constructor(
    readonly name: string,
    readonly linkAddress: string,
    readonly controlUrl: string,
    readonly dataDirectory: string,
    readonly stop: () => Promise<void>,
  ) {}

  static async start({
    name = 'Studio Mac',
    linkAddress = '127.0.0.1:0',
    controlPort = '0',
    dataDirectory = createTemporaryDirectory(),
  } = {}) {
    const { readyMatch, stop } = await startGoProgram('companion/dev', {
      args: [
        '--name',
        name,
        '--listen',
        linkAddress,
        '--control-port',
        controlPort,
        '--data-directory',
        dataDirectory,
      ],
      readyPattern: /link (\S+), control page (\S+)\n/,
    });
    return new StandInComputer(
      name,
      readyMatch[1],
      readyMatch[2],
      dataDirectory,
      stop,
    );
  }

  async readValue(name: string) {
    return (await fetch(`${this.controlUrl}/api/${name}`)).json();
  }

  async applyControl(name: string, body: unknown = {}) {
    const response = await fetch(`${this.controlUrl}/api/${name}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `control ${name} answered ${response.status}: ${await response.text()}`,
      );
    }
  }

  async waitForPairingCode(): Promise<string> {
    await expect.poll(() => this.readValue('pairing-code')).not.toBeNull();
    return this.readValue('pairing-code');
  }

  async createWrongCode() {
    return (await this.waitForPairingCode()) === '111111' ? '222222' : '111111';
  }

  setFrontApp(app: { bundleId: string; name: string }) {
    return this.applyControl('front-app', app);
  }

  setConnectivity(mode: 'online' | 'offline' | 'frozen') {
    return this.applyControl('connectivity', mode);
  }

  /** Returns the values of the fake desktop's events of `type`, such as "shortcut" or "text". */
  async listEvents(type: string) {
    const events = await this.readValue('events');
    return events
      .filter(event => event.type === type)
      .map(event => event.value);
  }

  /** Returns the link messages of `type` that decks have sent. */
  async listMessages(type: string) {
    return (await this.listEvents('message')).filter(
      message => message.t === type,
    );
  }
}
