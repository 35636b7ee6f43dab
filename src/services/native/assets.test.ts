import { Platform } from 'react-native';
import { nativeAssets } from './assets';

jest.mock('react-native-fs', () => {
  const listEntries = async directory =>
    ['b.json', '.DS_Store', 'a.json'].map(name => ({
      path: `${directory}/${name}`,
    }));
  return {
    MainBundlePath: '/bundle',
    readDir: listEntries,
    readDirAssets: listEntries,
    readFile: async path => `file ${path}`,
    readFileAssets: async path => `asset ${path}`,
  };
});

test.each([
  ['ios', ['file /bundle/themes/a.json', 'file /bundle/themes/b.json']],
  ['android', ['asset themes/a.json', 'asset themes/b.json']],
])(
  'reads the bundled JSON files in order on %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await nativeAssets.readJsonFiles('themes')).toEqual(expected);
  },
);
