import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ChipBar from '../../components/ChipBar';
import SearchAddBar from '../../components/SearchAddBar';
import { SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LIBRARY_FILTERS, type LibraryFilter } from './libraryRows';

interface LibraryBarProps {
  query: string;
  filter: LibraryFilter;
  onQueryChange(query: string): void;
  onFilterChange(filter: LibraryFilter): void;
  onCreate(): void;
}

const LibraryBar = ({
  query,
  filter,
  onQueryChange,
  onFilterChange,
  onCreate,
}: LibraryBarProps) => {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useWindowLayout();
  const isSingleRow = isLandscape && !isTablet;
  // Memoized, so that a keystroke does not render the chips again.
  const filterBar = useMemo(
    () => (
      <ChipBar
        options={LIBRARY_FILTERS.map(value => ({
          value,
          label: t(`layouts.group.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
      />
    ),
    [t, filter, onFilterChange],
  );
  return (
    <>
      {!isSingleRow && filterBar}
      <View style={styles.row}>
        {isSingleRow && <View style={styles.inlineFilters}>{filterBar}</View>}
        <View style={styles.search}>
          <SearchAddBar
            placeholder={t('layouts.search')}
            query={query}
            addLabel={t('layouts.create')}
            onQueryChange={onQueryChange}
            onAdd={onCreate}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  inlineFilters: { flex: 1.4, overflow: 'hidden', paddingEnd: SPACING.gutter },
  search: { flex: 1 },
});

export default LibraryBar;
