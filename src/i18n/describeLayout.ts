import type { TFunction } from 'i18next';
import type { Layout } from '../types/layout';
import { listAssignedApps } from '../utils/layouts/layoutApps';

export function formatNameList(t: TFunction, names: readonly string[]): string {
  return names.join(`${t('layouts.usage.separator')} `);
}

/** Returns the sentence that names the apps of `layout`. */
export function describeLayoutApps(
  t: TFunction,
  layout: Layout,
  builtInLayouts: readonly Layout[],
): string {
  const names = listAssignedApps(layout, builtInLayouts).map(
    ({ name }) => name ?? t('layouts.usage.otherApps'),
  );
  return names.length > 0
    ? t('layouts.usage.usedFor', { apps: formatNameList(t, names) })
    : t('layouts.usage.unassigned');
}
