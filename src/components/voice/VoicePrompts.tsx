import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { runSpokenCommand } from '../../store/voice/runSpokenCommand';
import { selectVoiceSession } from '../../store/voice/selectors';
import { setVoiceSession } from '../../store/voice/sessionSlice';
import { setAllowsOnlineRecognition } from '../../store/voice/settingsSlice';
import ConfirmSheet from '../ConfirmSheet';

/** Asks before a confirm key runs, and before any audio leaves the device. */
const VoicePrompts = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectVoiceSession);
  const pendingCommand =
    session.phase === 'needsConfirmation' ? session.command : null;

  const handleCancel = () => dispatch(setVoiceSession({ phase: 'idle' }));
  const handleConsent = () => {
    dispatch(setAllowsOnlineRecognition(true));
    dispatch(setVoiceSession({ phase: 'noSpeech' }));
  };

  return (
    <>
      <ConfirmSheet
        isOpen={pendingCommand !== null}
        title={t('voice.confirm.title', { name: pendingCommand?.name })}
        message={t('voice.confirm.message')}
        confirmLabel={t('voice.confirm.run')}
        onConfirm={() =>
          pendingCommand && dispatch(runSpokenCommand(pendingCommand))
        }
        onCancel={handleCancel}
      />
      <ConfirmSheet
        isOpen={session.phase === 'needsConsent'}
        tone="accent"
        title={t('voice.consent.title')}
        message={t('voice.consent.message')}
        confirmLabel={t('voice.consent.allow')}
        cancelLabel={t('voice.consent.refuse')}
        onConfirm={handleConsent}
        onCancel={handleCancel}
      />
    </>
  );
};

export default VoicePrompts;
