import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseWhiteSpace } from '../../../utils/text';
import TextField from '../../TextField';
import type { EditorProps } from './types';

const ClickTextEditor = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(
    draft?.kind === 'clickText' ? draft.payload.text : '',
  );

  const handleChangeText = (changed: string) => {
    setTyped(changed);
    const text = collapseWhiteSpace(changed);
    onChange(text === '' ? null : { kind: 'clickText', payload: { text } });
  };

  return (
    <TextField
      label={t('actions.clickText.label')}
      hint={t('actions.clickText.hint')}
      value={typed}
      autoCorrect={false}
      onChangeText={handleChangeText}
    />
  );
};

export default ClickTextEditor;
