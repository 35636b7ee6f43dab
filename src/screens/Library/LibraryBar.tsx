import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import ChipBar from '../../components/ChipBar';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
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
        <SearchField
          placeholder={t('layouts.search')}
          value={query}
          style={styles.search}
          onChange={onQueryChange}
        />
        <IconButton
          icon={Plus}
          label={t('layouts.create')}
          variant="filled"
          onPress={onCreate}
        />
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
