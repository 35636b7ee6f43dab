import type { AssetReader } from '../../src/services/platform';

interface ModuleContext {
  (path: string): unknown;
  keys(): string[];
}

declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    pattern: RegExp,
  ): ModuleContext;
};

const DIRECTORIES = {
  layouts: require.context('../../assets/layouts', false, /\.json$/),
  themes: require.context('../../assets/themes', false, /\.json$/),
};

export const bundledAssets: AssetReader = {
  async readJsonFiles(directory) {
    const context = DIRECTORIES[directory];
    return context
      .keys()
      .sort()
      .map(path => JSON.stringify(context(path)));
  },
};
