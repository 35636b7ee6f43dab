import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useEditHistory, type EditHistory } from '../../hooks/useEditHistory';
import { getThemeName } from '../../i18n/getThemeName';
import {
  selectActiveTheme,
  selectThemeById,
} from '../../store/themes/selectors';
import type { RootState } from '../../store/types';
import type { RouteParameters } from '../../types/navigation';
import type { ColorRole, Theme, ThemeDesign } from '../../types/theme';
import { formatCanonicalJson } from '../../utils/canonicalJson';
import { truncateText } from '../../utils/text';

export interface ThemeEditor {
  draft: Theme;
  /** The custom theme as it was when the editor opened. Null for a new theme. */
  original: Theme | null;
  isChanged: boolean;
  history: EditHistory<Theme>;
  /** Consecutive changes with the same `mergeKey` are undone together. */
  updateDraft(changes: Partial<ThemeDesign>, mergeKey?: string): void;
  setColor(role: ColorRole, color: string, mergeKey?: string): void;
}

function areThemesEqual(first: Theme, second: Theme): boolean {
  return formatCanonicalJson(first) === formatCanonicalJson(second);
}

/** Returns `draft` itself if nothing changes, which adds no step to the history. */
function applyChanges(draft: Theme, changes: Partial<ThemeDesign>): Theme {
  const changed = { ...draft, ...changes };
  return areThemesEqual(draft, changed) ? draft : changed;
}

export function useThemeEditor(
  parameters: RouteParameters['ThemeEditor'],
): ThemeEditor {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const [{ original, initialDraft }] = useState(() => {
    const isNew = 'baseThemeId' in parameters;
    const source =
      selectThemeById(
        store.getState(),
        isNew ? parameters.baseThemeId : parameters.themeId,
      ) ?? selectActiveTheme(store.getState());
    const name = getThemeName(t, source);
    if (!isNew && !source.builtIn) {
      return { original: source, initialDraft: { ...source, name } };
    }
    const copyName = t(
      source.builtIn ? 'themes.editor.ownName' : 'common.copyName',
      { name },
    );
    return {
      original: null,
      initialDraft: {
        ...source,
        name: truncateText(copyName, MAX_NAME_LENGTH),
      },
    };
  });
  const history = useEditHistory(() => initialDraft);

  return {
    draft: history.value,
    original,
    isChanged: !areThemesEqual(history.value, initialDraft),
    history,
    updateDraft: (changes, mergeKey) =>
      history.applyEdit(draft => applyChanges(draft, changes), mergeKey),
    setColor: (role, color, mergeKey) =>
      history.applyEdit(
        draft =>
          applyChanges(draft, { colors: { ...draft.colors, [role]: color } }),
        mergeKey,
      ),
  };
}
