import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectMacros } from '../../../store/macros/selectors';
import ChoiceList from './ChoiceList';
import EmptyLibrary from './EmptyLibrary';
import type { EditorProps } from './types';

const MacroList = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const macros = useAppSelector(selectMacros);
  if (macros.length === 0) {
    return <EmptyLibrary kind="macro" />;
  }
  return (
    <ChoiceList
      placeholder={t('actions.macro.search')}
      choices={macros.map(({ id }) => ({
        action: { kind: 'macro', payload: { macroId: id } },
        subtitle: '',
      }))}
      draft={draft}
      onChange={onChange}
    />
  );
};

export default MacroList;
