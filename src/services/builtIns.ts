import type { Layout } from '../types/layout';
import type { Theme } from '../types/theme';
import type { AssetReader } from './platform';

export interface BuiltIns {
  layouts: Layout[];
  themes: Theme[];
}

/** Reads the bundled layouts and themes. Tests validate these files, so start-up does not. */
export async function loadBuiltIns(assets: AssetReader): Promise<BuiltIns> {
  const [layoutFiles, themeFiles] = await Promise.all([
    assets.readJsonFiles('layouts'),
    assets.readJsonFiles('themes'),
  ]);
  return {
    layouts: layoutFiles.map((text): Layout => JSON.parse(text)),
    themes: themeFiles.flatMap((text): Theme[] => JSON.parse(text)),
  };
}
