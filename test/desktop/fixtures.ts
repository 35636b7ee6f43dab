import type { Action } from '../../src/types/action';
import { buildControl, buildLayout } from '../builders';
import { test as base } from '../harness/fixtures';
import { buildGoProgram } from '../harness/goProgram';
import type { LaunchOptions } from '../harness/PreviewApp';
import { LinuxDesktop, type Program } from './LinuxDesktop';

interface Fixtures {
  desktop: LinuxDesktop;
  /** The focused window "Editor", which prints each key event that it receives. */
  editor: Program;
  /** Starts the real companion and the app, and pairs them. */
  pairWithDesktop(options?: LaunchOptions): Promise<void>;
}

export const test = base.extend<Fixtures>({
  desktop: async ({}, provide) => {
    const desktop = new LinuxDesktop();
    try {
      await desktop.start();
      await provide(desktop);
    } finally {
      await desktop.stop();
    }
  },

  editor: async ({ desktop }, provide) => {
    const editor = desktop.startProgram(
      'xev',
      '-name Editor -event keyboard -event focus'.split(' '),
    );
    await editor.waitForOutput(/(FocusIn)/);
    desktop.changeWindow('Editor', [
      'set_window',
      '--classname',
      'editor',
      '--class',
      'Editor',
    ]);
    await provide(editor);
  },

  pairWithDesktop: async ({ app, page, desktop, editor: _editor }, provide) => {
    await provide(async options => {
      const companion = desktop.startProgram(
        await buildGoProgram('companion/cmd/companion'),
        ['--listen', '127.0.0.1:0', '--data-directory', 'data'],
      );
      await app.launch({ ...options, computers: [] });
      await app.getButton('Enter IP address').click();
      await page
        .getByLabel('Computer’s address')
        .fill(await companion.waitForOutput(/Listening on (\S+)\n/));
      await app.getButton('Connect').click();
      await page
        .getByLabel('Pairing code')
        .fill(await companion.waitForOutput(/Pairing code: (\d{6})/));
      await app.waitUntilConnected();
    });
  },
});

/** Returns a layout for the Editor window whose one key, "Run", has `action`. */
export function buildEditorLayout(action: Action) {
  return buildLayout({
    appBundleIds: ['editor'],
    controls: [buildControl({ label: 'Run', action })],
  });
}

export { expect } from '@playwright/test';
