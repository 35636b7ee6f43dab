import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetReader } from '../../src/services/platform';

/** Reads the repository's assets/ directory. */
export const diskAssets: AssetReader = {
  async readJsonFiles(directory) {
    const directoryPath = path.join(__dirname, '../../assets', directory);
    return readdirSync(directoryPath)
      .sort()
      .map(fileName =>
        readFileSync(path.join(directoryPath, fileName), 'utf8'),
      );
  },
};
