import { useState } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import type { Failure, Result } from '../../types/result';

interface RateSourceFormProps {
  onSubmit(url: string): Promise<Result>;
}

const SCHEME_PATTERN = /^[a-z]+:\/\//i;

export function describeSourceFailure(
  t: TFunction,
  { error }: Failure,
): string {
  if (error === 'disconnected') {
    return t('results.disconnected');
  }
  return t(
    error === 'invalid'
      ? 'widgets.sources.invalid'
      : 'widgets.sources.unreachable',
  );
}

const RateSourceForm = ({ onSubmit }: RateSourceFormProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isChecking, setIsChecking] = useState(false);

  const handleSubmit = async () => {
    const address = text.trim();
    setIsChecking(true);
    const result = await onSubmit(
      SCHEME_PATTERN.test(address) ? address : `https://${address}`,
    );
    setIsChecking(false);
    setFailure(result.ok ? null : result);
  };

  return (
    <>
      <TextField
        label={t('widgets.sources.address')}
        placeholder="https://"
        hint={t('widgets.sources.formats')}
        error={failure && describeSourceFailure(t, failure)}
        value={text}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changedText => {
          setText(changedText);
          setFailure(null);
        }}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={t('widgets.sources.submit')}
        isBusy={isChecking}
        onPress={handleSubmit}
      />
    </>
  );
};

export default RateSourceForm;
