import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ChipBar from '../../components/ChipBar';
import FilterBar from '../../components/FilterBar';
import SearchAddBar from '../../components/SearchAddBar';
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

  // Memoized, so that a keystroke does not render the chips again.
  const filters = useMemo(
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
    <FilterBar filters={filters}>
      <SearchAddBar
        placeholder={t('layouts.search')}
        query={query}
        addLabel={t('layouts.create')}
        onQueryChange={onQueryChange}
        onAdd={onCreate}
      />
    </FilterBar>
  );
};

export default LibraryBar;
