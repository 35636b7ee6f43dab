import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionPickerSheet from '../../components/actions/ActionPickerSheet';
import ActionRow from '../../components/actions/ActionRow';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import DiscardSheet from '../../components/DiscardSheet';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useUndoToast } from '../../hooks/useUndoToast';
import { getCurrentVocabulary } from '../../i18n/getCurrentVocabulary';
import { selectVoiceCommands } from '../../store/voice/selectors';
import { deleteVoiceCommand, saveVoiceCommand } from '../../store/voice/slice';
import type { VoiceCommand } from '../../types/voiceCommand';
import { collapseWhiteSpace } from '../../utils/text';
import {
  validateDraft,
  type CommandDraft,
  type DraftError,
} from './validateDraft';

interface CommandEditorProps {
  original: CommandDraft;
}

/** Opens when it mounts. Its owner mounts a new one for each edit. */
const CommandEditor = ({ original }: CommandEditorProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const commands = useAppSelector(selectVoiceCommands);
  const [draft, setDraft] = useState(original);
  const [error, setError] = useState<DraftError | null>(null);
  const [step, setStep] = useState<'form' | 'picker' | 'discard' | 'closed'>(
    'form',
  );
  const [storedCommand] = useState(() =>
    commands.find(({ id }) => id === original.id),
  );

  const applyChange = (change: Partial<CommandDraft>) => {
    setDraft(current => ({ ...current, ...change }));
    setError(null);
  };

  const handleSave = () => {
    const draftError = validateDraft(draft, commands, getCurrentVocabulary());
    setError(draftError);
    if (!draftError && draft.action) {
      dispatch(
        saveVoiceCommand({
          id: draft.id,
          phrase: collapseWhiteSpace(draft.phrase),
          action: draft.action,
        }),
      );
      setStep('closed');
    }
  };

  const handleDelete = (command: VoiceCommand) => {
    dispatch(deleteVoiceCommand(command.id));
    setStep('closed');
    showUndoToast(t('common.deleted', { name: command.phrase }), () =>
      dispatch(saveVoiceCommand(command)),
    );
  };

  const handleClose = () =>
    setStep(
      draft.phrase === original.phrase && draft.action === original.action
        ? 'closed'
        : 'discard',
    );

  return (
    <>
      <Sheet
        isOpen={step === 'form' || step === 'picker'}
        title={t(
          storedCommand ? 'voice.editor.editTitle' : 'voice.list.create',
        )}
        onClose={handleClose}
      >
        <TextField
          label={t('voice.editor.phrase')}
          placeholder={t('voice.editor.placeholder')}
          hint={t('voice.editor.hint')}
          error={
            error && error !== 'actionRequired'
              ? t(`voice.editor.${error}`)
              : null
          }
          // SheetProvider renders one pass later, which would move the caret of a controlled field.
          defaultValue={draft.phrase}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={phrase => applyChange({ phrase })}
        />
        <ActionRow action={draft.action} onPress={() => setStep('picker')} />
        {error === 'actionRequired' && (
          <Notice tone="danger" message={t('voice.editor.actionRequired')} />
        )}
        <ButtonRow>
          {storedCommand ? (
            <Button
              variant="outlined"
              tone="danger"
              label={t('common.delete')}
              onPress={() => handleDelete(storedCommand)}
            />
          ) : (
            <Button
              variant="outlined"
              label={t('common.cancel')}
              onPress={handleClose}
            />
          )}
          <Button label={t('common.save')} onPress={handleSave} />
        </ButtonRow>
      </Sheet>
      <ActionPickerSheet
        isOpen={step === 'picker'}
        usage="voice"
        action={draft.action}
        onSelect={action => applyChange({ action })}
        onClose={() => setStep('form')}
      />
      <DiscardSheet
        isOpen={step === 'discard'}
        onConfirm={() => setStep('closed')}
        onCancel={() => setStep('form')}
      />
    </>
  );
};

export default CommandEditor;
