import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import CodeEntry from './CodeEntry';
import type { Pairing } from './usePairing';

interface CodeSheetProps {
  pairing: Pairing;
}

const CodeSheet = ({ pairing }: CodeSheetProps) => {
  const { t } = useTranslation();
  const { isActive, target, state, requestCode, submitCode, cancelPairing } =
    pairing;
  return (
    <Sheet
      isOpen={isActive}
      title={t('pairing.code.title', { name: target.name })}
      onClose={cancelPairing}
    >
      {state.step === 'requesting' && (
        <LoadingState message={t('pairing.code.requesting')} />
      )}
      {(state.step === 'entering' || state.step === 'verifying') && (
        <CodeEntry
          isVerifying={state.step === 'verifying'}
          isCodeWrong={state.step === 'entering' && state.isCodeWrong}
          onSubmit={submitCode}
        />
      )}
      {state.step === 'failed' && (
        <Notice message={t(`pairing.failure.${state.failure}`)} />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={cancelPairing}
        />
        {state.step === 'failed' && (
          <Button
            label={t(
              state.failure === 'codeExpired'
                ? 'pairing.code.renew'
                : 'common.retry',
            )}
            onPress={() => requestCode(target)}
          />
        )}
      </ButtonRow>
    </Sheet>
  );
};

export default CodeSheet;
