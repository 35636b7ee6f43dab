// Builds both release bundles, compiles them with Hermes, and fails if either holds a stand-in.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench)\/|^src\/.*\.test\./;

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function buildBundle(platform: string): void {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`,
  };
  execFileSync(
    'react-native',
    [
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const developmentSources = listDevelopmentSources(`${basePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} release bundle contains ${developmentSources.join(
        ', ',
      )}`,
    );
  }

  // With a source map, Hermes leaves debug information out of the bytecode, as a store build does.
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const megabytes = statSync(`${basePath}.hbc`).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(
      2,
    )} MB of bytecode, nothing from dev/ or test/`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(buildBundle);
