import { Platform } from 'react-native';
import {
  MainBundlePath,
  readDir,
  readDirAssets,
  readFile,
  readFileAssets,
} from 'react-native-fs';
import type { AssetReader } from '../platform';

export const nativeAssets: AssetReader = {
  async readJsonFiles(directory) {
    const isAndroid = Platform.OS === 'android';
    const entries = await (isAndroid
      ? readDirAssets(directory)
      : readDir(`${MainBundlePath}/${directory}`));
    const paths = entries
      .map(({ path }) => path)
      .filter(path => path.endsWith('.json'))
      .sort();
    return Promise.all(
      paths.map(path =>
        isAndroid ? readFileAssets(path, 'utf8') : readFile(path, 'utf8'),
      ),
    );
  },
};
