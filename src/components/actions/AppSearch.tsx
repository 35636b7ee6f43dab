import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComputerApp } from '../../types/query';
import { matchBundleId } from '../../utils/layouts/layoutSelection';
import { filterByQuery } from '../../utils/text';
import ListRow from '../ListRow';
import AppTile from './AppTile';
import KnownAppsNotice from './KnownAppsNotice';
import SearchList from './SearchList';
import { useAppList } from './useAppList';

interface AppSearchProps {
  onSelect(app: ComputerApp): void;
}

const BUNDLE_ID = /^[\w-]+(\.[\w-]+)+\*?$/;

const AppSearch = ({ onSelect }: AppSearchProps) => {
  const { t } = useTranslation();
  const appList = useAppList();
  const [query, setQuery] = useState('');
  const matches = filterByQuery(
    appList.apps,
    query,
    ({ name, bundleId }) => `${name} ${bundleId}`,
  );
  const typedId = query.trim();
  const typedApp = { bundleId: typedId, name: typedId };
  const isTypedAppNew =
    BUNDLE_ID.test(typedId) &&
    !matches.some(({ bundleId }) => matchBundleId(bundleId, typedId));

  return (
    <SearchList
      placeholder={t('actions.apps.search')}
      query={query}
      items={isTypedAppNew ? [...matches, typedApp] : matches}
      source={{
        ...appList,
        emptyTitle: t('actions.apps.empty'),
        typeHint: t('actions.apps.typeHint'),
      }}
      header={<KnownAppsNotice appList={appList} />}
      renderItem={app => (
        <ListRow
          title={app.name}
          subtitle={app === typedApp ? t('actions.list.asTyped') : app.bundleId}
          leading={<AppTile bundleId={app.bundleId} />}
          trailing={null}
          onPress={() => onSelect(app)}
        />
      )}
      onQueryChange={setQuery}
    />
  );
};

export default AppSearch;
