import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../harness/goProgram';

const OBS_SETTINGS_DIRECTORY = 'companion/test/desktop/testdata/obs-studio';

export interface Program {
  getOutput(): string;
  /** Resolves with the first group of `pattern` in the program's standard output. */
  waitForOutput(pattern: RegExp): Promise<string>;
  stop(): Promise<unknown>;
}

/** An X server with a window manager. Its programs see only its own home directory, sound server and message buses. */
export class LinuxDesktop {
  private readonly homeDirectory = createTemporaryDirectory();
  private readonly programs: Program[] = [];
  private display = '';

  async start() {
    if (!process.env.ISOLATED_DESKTOP) {
      throw new Error(
        'desktop tests start OBS, so they must run through scripts/run-isolated.sh',
      );
    }
    const server = this.startProgram(
      'Xvfb',
      '-displayfd 1 -screen 0 1024x640x24 -nolisten tcp -noreset'.split(' '),
    );
    this.display = `:${await server.waitForOutput(/(\d+)\n/)}`;
    const windowManager = this.startProgram('openbox', [
      '--startup',
      'echo ready',
    ]);
    await windowManager.waitForOutput(/(ready)/);
  }

  async stop() {
    for (const program of this.programs.reverse()) {
      await program.stop();
    }
  }

  startProgram(command: string, args: string[]) {
    const child = spawn(command, args, {
      ...this.createProcessOptions(),
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const exit = once(child, 'exit');
    let output = '';
    child.stdout.setEncoding('utf8').on('data', text => (output += text));
    const program: Program = {
      getOutput: () => output,
      async waitForOutput(pattern) {
        await expect.poll(() => output).toMatch(pattern);
        return pattern.exec(output)![1];
      },
      stop() {
        child.kill('SIGKILL');
        return exit;
      },
    };
    this.programs.push(program);
    return program;
  }

  /** Starts OBS with the scenes Camera, Screen and Break. */
  startObs() {
    cpSync(OBS_SETTINGS_DIRECTORY, this.getPath('.config/obs-studio'), {
      recursive: true,
    });
    return this.startProgram('obs', [
      '--multi',
      '--disable-missing-files-check',
    ]);
  }

  /** Applies an xdotool command to the window that has `title`. */
  changeWindow(title: string, command: string[]) {
    execFileSync(
      'xdotool',
      ['search', '--sync', '--onlyvisible', '--name', title, ...command],
      this.createProcessOptions(),
    );
  }

  setKeyboardLayout(layout: string) {
    execFileSync('setxkbmap', [layout], this.createProcessOptions());
  }

  writeExecutable(relativePath: string, content: string) {
    const filePath = this.getPath(relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content, { mode: 0o700 });
  }

  getPath(relativePath: string) {
    return path.join(this.homeDirectory, relativePath);
  }

  private createProcessOptions() {
    return {
      cwd: this.homeDirectory,
      env: {
        PATH: process.env.PATH,
        LANG: 'C.UTF-8',
        DISPLAY: this.display,
        HOME: this.homeDirectory,
        XDG_RUNTIME_DIR: this.homeDirectory,
        PULSE_SERVER: `unix:${this.getPath('sound')}`,
        DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${this.getPath('system-bus')}`,
        DBUS_SESSION_BUS_ADDRESS: `unix:path=${this.getPath('session-bus')}`,
      },
    };
  }
}
