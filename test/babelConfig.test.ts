import { execFileSync } from 'node:child_process';

const COMPILE_SCRIPT = `require('@babel/core').transformSync(process.argv[1], { filename: 'index.js' }).code`;

/** Babel reads the environment when it loads its configuration, so each call needs its own process. */
function compileSource(source, variables) {
  return execFileSync('node', ['--print', COMPILE_SCRIPT, source], {
    env: { ...process.env, ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

test("the server's address is compiled into the app", () => {
  const code = compileSource('use(process.env.API_BASE_URL)', {
    API_BASE_URL: 'https://api.test',
  });

  expect(code).toContain('https://api.test');
});

test('no other variable of the build machine is compiled into the app', () => {
  const code = compileSource('use(process.env.ANDROID_KEY_PASSWORD)', {
    ANDROID_KEY_PASSWORD: 'secret',
  });

  expect(code).not.toContain('secret');
});

test('an address without HTTPS fails the build', () => {
  expect(() =>
    compileSource('use()', { API_BASE_URL: 'http://api.test' }),
  ).toThrow('API_BASE_URL must start with https://');
});
