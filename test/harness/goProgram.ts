import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const executablePaths = new Map<string, Promise<string>>();

/** Returns a directory that is removed when this process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'mac-control-pad-'));
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}

/** Compiles a main package, such as `companion/dev`, once for each test worker. */
export function buildGoProgram(packageDirectory: string) {
  if (!executablePaths.has(packageDirectory)) {
    const executablePath = path.join(createTemporaryDirectory(), 'program');
    const build = promisify(execFile)('go', [
      '-C',
      packageDirectory,
      'build',
      '-buildvcs=false',
      '-o',
      executablePath,
    ]);
    executablePaths.set(
      packageDirectory,
      build.then(() => executablePath),
    );
  }
  return executablePaths.get(packageDirectory)!;
}

interface ProgramOptions {
  args?: string[];
  env?: Record<string, string>;
  /** The program is ready when its standard output matches. */
  readyPattern: RegExp;
}

export async function startGoProgram(
  packageDirectory: string,
  { args = [], env, readyPattern }: ProgramOptions,
) {
  const child = spawn(await buildGoProgram(packageDirectory), args, {
    env: { ...process.env, ...env },
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const readyMatch = await new Promise<RegExpExecArray>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      output += chunk;
      const match = readyPattern.exec(output);
      if (match) {
        resolve(match);
      }
    });
    exit.then(
      () =>
        reject(
          new Error(
            `${packageDirectory} exited before it was ready:\n${output}`,
          ),
        ),
      reject,
    );
  });

  return {
    readyMatch,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
