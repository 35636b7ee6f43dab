import { findAppsByName } from './launch';
import { getVocabulary } from './vocabulary';

const APPS = [
  'Adobe Photoshop 2025',
  'Adobe Photoshop 2026',
  'Adobe Premiere Pro',
  'FaceTime',
  'Safari',
  'Safari Technology Preview',
  'zoom.us',
].map(name => ({ bundleId: name, name }));

test.each([
  ['safari', ['Safari']],
  ['face time', ['FaceTime']],
  ['Zoom', ['zoom.us']],
  ['Photoshop', ['Adobe Photoshop 2026']],
  ['safary', ['Safari']],
  ['Adobe', ['Adobe Photoshop 2026', 'Adobe Premiere Pro']],
  ['Blender', []],
])('"%s" can mean %j', (spokenName, expectedNames) => {
  expect(
    findAppsByName(APPS, spokenName, getVocabulary('en')).map(
      ({ name }) => name,
    ),
  ).toEqual(expectedNames);
});
