import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DiscardGuard from '../../components/DiscardGuard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import { useToast } from '../../hooks/useToast';
import { commitLayout } from '../../store/layouts/thunks';
import { storeToggleName } from '../../utils/deck/toggles';
import { getControlName } from './describeControl';
import type { LayoutEditor } from './useLayoutEditor';

interface SaveButtonsProps {
  editor: LayoutEditor;
  /** A new layout is saved even without a change. */
  isNew: boolean;
}

/** Cancel asks before it discards changes. Save opens the field that has an error, if any. */
const SaveButtons = ({ editor, isNew }: SaveButtonsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSaved, closeAfterSave] = useCloseAfterSave();
  const { layout, invalidControl, isChanged } = editor;

  const handleSave = () => {
    const name = layout.name.trim();
    if (invalidControl) {
      showToast({
        message: t('layoutEditor.invalidRange', {
          name: getControlName(t, invalidControl),
        }),
      });
      editor.inspectControl(invalidControl.id);
    } else if (name === '') {
      editor.inspectControl(null);
    } else {
      if (isNew || isChanged) {
        const controls = layout.controls.map(storeToggleName);
        dispatch(commitLayout({ ...layout, name, controls }));
      }
      showToast(null);
      closeAfterSave();
    }
  };

  return (
    <>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
        <Button label={t('common.save')} onPress={handleSave} />
      </ButtonRow>
      <DiscardGuard hasUnsavedChanges={isChanged && !isSaved} />
    </>
  );
};

export default SaveButtons;
