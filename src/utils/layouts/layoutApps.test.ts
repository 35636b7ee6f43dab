import { buildLayout } from '../../../test/builders';
import { assignApp, listAssignedApps } from './layoutApps';

const CHROME_IDS = ['com.google.Chrome', 'com.google.Chrome.beta'];
const BUILT_IN_LAYOUTS = [
  buildLayout({
    name: 'Google Chrome',
    builtIn: true,
    appBundleIds: CHROME_IDS,
  }),
];

test('assigning an app twice lists it once, in any case', () => {
  const layout = buildLayout({ appBundleIds: ['com.example.app'] });
  expect(assignApp(layout, { bundleId: 'COM.EXAMPLE.APP', name: 'App' })).toBe(
    layout,
  );
});

test('the editions of an app are listed as one app', () => {
  expect(
    listAssignedApps(
      buildLayout({ appBundleIds: CHROME_IDS }),
      BUILT_IN_LAYOUTS,
    ),
  ).toEqual([{ name: 'Google Chrome', patterns: CHROME_IDS }]);
});

test.each([
  [
    'the name that the computer reported',
    'com.apple.Stickies',
    'Stickies',
    'Stickies',
  ],
  [
    'the built-in name of a typed bundle id',
    'com.google.chrome',
    'com.google.chrome',
    'Google Chrome',
  ],
  [
    'an unknown bundle id as its name',
    'com.example.app',
    'com.example.app',
    'com.example.app',
  ],
])('an assigned app has %s', (_name, bundleId, name, expected) => {
  const layout = assignApp(buildLayout(), { bundleId, name });
  expect(listAssignedApps(layout, BUILT_IN_LAYOUTS)).toEqual([
    { name: expected, patterns: [bundleId] },
  ]);
});
