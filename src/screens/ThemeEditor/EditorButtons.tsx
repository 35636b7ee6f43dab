import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import HistoryButtons from '../../components/HistoryButtons';
import { SPACING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import { useToast } from '../../hooks/useToast';
import { updateSettings } from '../../store/settings/slice';
import { commitTheme } from '../../store/themes/thunks';
import { getThemeDesign } from '../../utils/themes/themeRecords';
import type { ThemeEditor } from './useThemeEditor';

interface EditorButtonsProps {
  editor: ThemeEditor;
}

/** Undo, redo and Save. Saving a new theme also applies it. */
const EditorButtons = ({
  editor: { draft, original, isChanged, history },
}: EditorButtonsProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSaved, closeAfterSave] = useCloseAfterSave();

  const handleSave = () => {
    const name = draft.name.trim();
    if (name === '') {
      showToast({ message: t('common.nameRequired') });
      return;
    }
    const design = getThemeDesign({ ...draft, name });
    if (!original) {
      const { id } = dispatch(commitTheme(null, design));
      dispatch(updateSettings({ themeId: id }));
    } else if (isChanged) {
      dispatch(commitTheme(original, design));
    }
    showToast({ message: t('themes.editor.saved', { name }) });
    closeAfterSave();
  };

  return (
    <View style={styles.buttons}>
      <HistoryButtons {...history} />
      <Button
        label={t('common.save')}
        isDisabled={isSaved}
        style={styles.save}
        onPress={handleSave}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !isSaved} />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  save: { flex: 1 },
});

export default EditorButtons;
