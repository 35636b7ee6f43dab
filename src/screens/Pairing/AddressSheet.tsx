import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import type { Address } from '../../types/computer';
import { parseAddress, type AddressError } from '../../utils/address';

interface AddressSheetProps {
  isOpen: boolean;
  onSubmit(address: Address): void;
  onClose(): void;
}

const EXAMPLE_ADDRESS = '192.168.1.20';

const AddressSheet = ({ isOpen, onSubmit, onClose }: AddressSheetProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<AddressError | null>(null);

  const handleChangeText = (nextText: string) => {
    setText(nextText);
    setError(null);
  };

  const handleSubmit = () => {
    const parsed = parseAddress(text);
    if (parsed.ok) {
      onSubmit(parsed.address);
    } else {
      setError(parsed.error);
    }
  };

  return (
    <Sheet isOpen={isOpen} title={t('pairing.address.open')} onClose={onClose}>
      <TextField
        label={t('pairing.address.label')}
        hint={t('pairing.address.hint')}
        error={error && t(`pairing.address.${error}`)}
        placeholder={EXAMPLE_ADDRESS}
        defaultValue={text}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="go"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button label={t('pairing.address.connect')} onPress={handleSubmit} />
      </ButtonRow>
    </Sheet>
  );
};

export default AddressSheet;
