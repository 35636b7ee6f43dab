import { useTranslation } from 'react-i18next';
import { useComputerQuery } from '../../../hooks/useComputerQuery';
import ChoiceList from './ChoiceList';
import type { EditorProps } from './types';

const AutomationEditor = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const query = useComputerQuery('automations');
  const automations = query.result?.ok ? query.result.data : [];
  return (
    <ChoiceList
      placeholder={t('actions.automation.search')}
      choices={automations.map(({ id, name }) => ({
        action: { kind: 'automation', payload: id ? { name, id } : { name } },
        subtitle: '',
      }))}
      source={{
        ...query,
        emptyTitle: t('actions.automation.empty'),
        typeHint: t('actions.automation.typeHint'),
      }}
      draft={draft}
      parseEntry={name => ({ kind: 'automation', payload: { name } })}
      onChange={onChange}
    />
  );
};

export default AutomationEditor;
