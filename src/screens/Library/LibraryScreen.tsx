import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppPickerSheet from '../../components/actions/AppPickerSheet';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectBuiltInLayouts,
  selectUserLayouts,
} from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import type { ScreenProps } from '../../types/navigation';
import LayoutList from './LayoutList';
import LibraryBar from './LibraryBar';
import type { LibraryFilter } from './libraryRows';
import PreviewSheet from './PreviewSheet';
import { useLibraryCommands } from './useLibraryCommands';

const LibraryScreen = ({ navigation }: ScreenProps<'Library'>) => {
  const { t } = useTranslation();
  const commands = useLibraryCommands(navigation);
  const builtInCount = useAppSelector(selectBuiltInLayouts).length;
  const userCount = useAppSelector(selectUserLayouts).length;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [selectedLayout, setSelectedLayout] = useState<Layout | null>(null);
  const [openSheet, setOpenSheet] = useState<'preview' | 'apps' | null>(null);

  const handleSelect = useCallback((layout: Layout) => {
    setSelectedLayout(layout);
    setOpenSheet('preview');
  }, []);
  const handleShowAll = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);

  return (
    <Screen
      title={t('layouts.title')}
      headerAccessory={
        <Text variant="caption" tone="secondary">
          {t('layouts.summary', { builtInCount, userCount })}
        </Text>
      }
      isBarFullWidth
      bottomBar={
        <LibraryBar
          query={query}
          filter={filter}
          onQueryChange={setQuery}
          onFilterChange={setFilter}
          onCreate={commands.createLayout}
        />
      }
    >
      <LayoutList
        query={deferredQuery}
        filter={filter}
        onSelect={handleSelect}
        onCreate={commands.createLayout}
        onShowAll={handleShowAll}
      />
      {selectedLayout && (
        <>
          <PreviewSheet
            isOpen={openSheet === 'preview'}
            layout={selectedLayout}
            commands={commands}
            onAssign={() => setOpenSheet('apps')}
            onClose={() => setOpenSheet(null)}
          />
          <AppPickerSheet
            isOpen={openSheet === 'apps'}
            title={t('layouts.assignTitle')}
            onSelect={app => commands.assignLayout(selectedLayout, app)}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
    </Screen>
  );
};

export default LibraryScreen;
