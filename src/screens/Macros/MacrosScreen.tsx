import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SearchAddBar from '../../components/SearchAddBar';
import { SPACING } from '../../constants/design';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectMacros } from '../../store/macros/selectors';
import type { Macro, Step } from '../../types/macro';
import type { ScreenProps } from '../../types/navigation';
import { createId } from '../../utils/id';
import { filterByQuery, truncateText } from '../../utils/text';
import DraftNotices from './DraftNotices';
import GridCell, { CELL_PADDING } from './GridCell';
import MacroMenu from './MacroMenu';
import MacroRow from './MacroRow';
import TemplateSection from './TemplateSection';

const MacrosScreen = ({ navigation }: ScreenProps<'Macros'>) => {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();
  const columnCount = isTablet || isLandscape ? 2 : 1;
  const macros = useAppSelector(selectMacros);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  // The macro outlasts isOpen, because the menu opens further sheets for it.
  const [menu, setMenu] = useState<{ macro: Macro; isOpen: boolean }>();

  const createMacro = (name: string, steps: Step[] = []) =>
    navigation.navigate('MacroEditor', {
      draft: { id: createId(), name, steps },
    });

  const emptyState = query ? (
    <EmptyState
      icon={SearchX}
      title={t('macros.list.noMatchTitle', { query })}
      message={t('macros.list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={Workflow}
      tone="purple"
      title={t('macros.list.emptyTitle')}
      message={t('macros.list.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('macros.title')}
      isBarFullWidth
      bottomBar={
        <SearchAddBar
          placeholder={t('macros.list.search')}
          query={searchText}
          addLabel={t('macros.list.create')}
          onQueryChange={setSearchText}
          onAdd={() => createMacro(truncateText(query, MAX_NAME_LENGTH))}
        />
      }
    >
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={filterByQuery(macros, query, ({ name }) => name)}
        renderItem={({ item }) => (
          <GridCell columnCount={columnCount}>
            <MacroRow
              macro={item}
              onOpenMenu={macro => setMenu({ macro, isOpen: true })}
            />
          </GridCell>
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={DraftNotices}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          query ? null : (
            <TemplateSection columnCount={columnCount} onSelect={createMacro} />
          )
        }
      />
      {menu && (
        <MacroMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.gutter - CELL_PADDING,
    paddingBottom: SPACING.gutter,
  },
});

export default MacrosScreen;
