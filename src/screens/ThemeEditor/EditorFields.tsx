import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useStableCallback } from '../../hooks/useStableCallback';
import ColorFields from './ColorFields';
import StyleFields from './StyleFields';
import type { ThemeEditor } from './useThemeEditor';

interface EditorFieldsProps {
  editor: ThemeEditor;
}

const EditorFields = ({ editor }: EditorFieldsProps) => {
  const { t } = useTranslation();
  const { draft } = editor;
  const deferredDraft = useDeferredValue(draft);
  const updateDraft = useStableCallback(editor.updateDraft);
  return (
    <>
      <ColorFields editor={editor} />
      <StyleFields draft={deferredDraft} onChange={updateDraft} />
      <TextField
        label={t('common.name')}
        value={draft.name}
        maxLength={MAX_NAME_LENGTH}
        error={draft.name.trim() === '' ? t('common.nameRequired') : null}
        enterKeyHint="done"
        onChangeText={name => updateDraft({ name }, 'name')}
      />
    </>
  );
};

export default EditorFields;
