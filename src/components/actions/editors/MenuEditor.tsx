import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useComputerQuery } from '../../../hooks/useComputerQuery';
import { selectBuiltInLayouts } from '../../../store/layouts/selectors';
import type { ComputerApp } from '../../../types/query';
import { findLayoutForApp } from '../../../utils/layouts/layoutSelection';
import {
  listLeafEntries,
  listMenuEntries,
  parseMenuPath,
  type MenuEntry,
} from '../../../utils/actions/menuPath';
import AppPickerSheet from '../AppPickerSheet';
import ChoiceList from './ChoiceList';
import MenuLocation from './MenuLocation';
import type { Choice, EditorProps } from './types';

function createChoice({ path, item }: MenuEntry): Choice {
  return {
    action: { kind: 'menu', payload: { path } },
    shortcut: item.shortcut,
  };
}

const MenuEditor = ({ bundleId, draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const defaultAppName = useAppSelector(
    state =>
      bundleId &&
      (findLayoutForApp(bundleId, [], selectBuiltInLayouts(state))?.name ??
        bundleId),
  );
  const [chosenApp, setChosenApp] = useState<ComputerApp>();
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const [openedPath, setOpenedPath] = useState(
    draft?.kind === 'menu' ? draft.payload.path.slice(0, -1) : [],
  );
  const query = useComputerQuery('menus', chosenApp?.bundleId ?? bundleId);
  const menus = query.result?.ok ? query.result.data : undefined;
  const menuBar = menus?.items ?? [];
  // The opened submenu does not exist in another app's menus.
  const path =
    listMenuEntries(menuBar, openedPath).length > 0 ? openedPath : [];

  return (
    <>
      <ChoiceList
        // A new key starts each submenu at its first row.
        key={openedPath.join()}
        placeholder={t('actions.menu.search')}
        choices={listLeafEntries(menuBar).map(createChoice)}
        browseChoices={listMenuEntries(menuBar, path).map(entry => ({
          ...createChoice(entry),
          subtitle: '',
          onOpen: entry.item.children && (() => setOpenedPath(entry.path)),
        }))}
        source={{
          ...query,
          emptyTitle: t('actions.menu.empty'),
          typeHint: t('actions.menu.typeHint'),
        }}
        header={
          <MenuLocation
            appName={menus?.app.name ?? chosenApp?.name ?? defaultAppName}
            path={path}
            onGoUp={() => setOpenedPath(path.slice(0, -1))}
            onChangeApp={() => setIsChoosingApp(true)}
          />
        }
        draft={draft}
        parseEntry={text => {
          const typedPath = parseMenuPath(text);
          return typedPath && { kind: 'menu', payload: { path: typedPath } };
        }}
        onChange={onChange}
      />
      <AppPickerSheet
        isOpen={isChoosingApp}
        title={t('actions.menu.chooseApp')}
        onSelect={setChosenApp}
        onClose={() => setIsChoosingApp(false)}
      />
    </>
  );
};

export default MenuEditor;
