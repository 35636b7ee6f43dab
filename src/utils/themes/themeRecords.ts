import type {
  Theme,
  ThemeDesign,
  ThemeRecord,
  ThemeRevision,
} from '../../types/theme';
import { createId } from '../id';

export function getThemeDesign({
  name,
  colors,
  shape,
  font,
  material,
}: Theme): ThemeDesign {
  return { name, colors, shape, font, material };
}

export function createThemeRecord(theme: Theme): ThemeRecord {
  const { id, version, savedBy, seenVersions, conflictOf } = theme;
  return {
    id,
    version,
    savedBy,
    seenVersions,
    conflictOf,
    design: getThemeDesign(theme),
  };
}

/** Returns the revision that follows `base`, or the first revision of a new theme if `base` is null. */
export function createNextRevision(
  base: ThemeRevision | null,
  installationId: string,
): ThemeRevision {
  if (!base) {
    return { id: createId(), version: 1, savedBy: installationId };
  }
  return {
    id: base.id,
    version: base.version + 1,
    savedBy: installationId,
    seenVersions: { ...base.seenVersions, [base.savedBy ?? '']: base.version },
  };
}
