import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import { selectBuiltInLayouts } from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import type { ComputerApp } from '../../types/query';
import type { Failure, Result } from '../../types/result';

export interface AppList {
  /** Sorted by name. */
  apps: ComputerApp[];
  /** null while loading, and never a failure, because the known apps replace the computer's. */
  result: Result | null;
  /** Why `apps` holds the known apps instead of the computer's. */
  failure: Failure | null;
  reload(): void;
}

function listKnownApps(layouts: readonly Layout[]): ComputerApp[] {
  return layouts.flatMap(({ name, appBundleIds: [bundleId] }) =>
    bundleId ? [{ bundleId, name }] : [],
  );
}

/** Lists the computer's apps, or the apps that have a built-in layout when it cannot answer. */
export function useAppList(): AppList {
  const { result, reload } = useComputerQuery('apps');
  const layouts = useAppSelector(selectBuiltInLayouts);
  const apps = useMemo(() => {
    if (!result) {
      return [];
    }
    const collator = new Intl.Collator();
    return (result.ok ? [...result.data] : listKnownApps(layouts)).sort(
      (first, second) => collator.compare(first.name, second.name),
    );
  }, [result, layouts]);
  return {
    apps,
    result: result && { ok: true, data: apps },
    failure: result?.ok === false ? result : null,
    reload,
  };
}
