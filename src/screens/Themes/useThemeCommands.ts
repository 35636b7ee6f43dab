import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useUndoToast } from '../../hooks/useUndoToast';
import { getThemeName } from '../../i18n/getThemeName';
import { updateSettings } from '../../store/settings/slice';
import { deleteTheme } from '../../store/themes/thunks';
import type { ScreenProps } from '../../types/navigation';
import type { Theme } from '../../types/theme';

export type ThemeCommandName =
  | 'applyTheme'
  | 'editTheme'
  | 'editCopy'
  | 'deleteTheme';

export function useThemeCommands(
  navigation: ScreenProps<'Themes'>['navigation'],
): Record<ThemeCommandName, (theme: Theme) => void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return {
    applyTheme({ id }) {
      dispatch(updateSettings({ themeId: id }));
      navigation.popTo('Deck');
    },
    editTheme: ({ id }) => navigation.navigate('ThemeEditor', { themeId: id }),
    editCopy: ({ id }) =>
      navigation.navigate('ThemeEditor', { baseThemeId: id }),
    deleteTheme(theme) {
      const restoreTheme = dispatch(deleteTheme(theme));
      showUndoToast(
        t('common.deleted', { name: getThemeName(t, theme) }),
        restoreTheme,
      );
    },
  };
}
