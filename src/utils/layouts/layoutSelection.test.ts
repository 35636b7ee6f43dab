import { matchBundleId } from './layoutSelection';

test.each([
  ['com.adobe.illustrator', 'com.adobe.Illustrator', true],
  ['com.adobe.PremierePro*', 'com.adobe.PremierePro.25', true],
  ['com.google.Chrome', 'com.google.Chrome.app.meet', false],
  ['*', 'com.apple.Stickies', false],
])('matchBundleId(%s, %s) is %s', (pattern, bundleId, expected) => {
  expect(matchBundleId(pattern, bundleId)).toBe(expected);
});
