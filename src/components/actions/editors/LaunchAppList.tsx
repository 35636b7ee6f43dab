import { useTranslation } from 'react-i18next';
import KnownAppsNotice from '../KnownAppsNotice';
import { useAppList } from '../useAppList';
import ChoiceList from './ChoiceList';
import type { EditorProps } from './types';

const LaunchAppList = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const appList = useAppList();
  return (
    <ChoiceList
      placeholder={t('actions.launch.search')}
      choices={appList.apps.map(payload => ({
        action: { kind: 'launch', payload },
        subtitle: '',
      }))}
      source={{
        ...appList,
        emptyTitle: t('actions.apps.empty'),
        typeHint: t('actions.launch.typeHint'),
      }}
      header={<KnownAppsNotice appList={appList} />}
      draft={draft}
      parseEntry={name => ({ kind: 'launch', payload: { name } })}
      onChange={onChange}
    />
  );
};

export default LaunchAppList;
