import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

interface LibraryEmptyStateProps {
  query: string;
  onCreate(): void;
  onShowAll(): void;
}

/** Without a query, only the user's own group can be empty. */
const LibraryEmptyState = ({
  query,
  onCreate,
  onShowAll,
}: LibraryEmptyStateProps) => {
  const { t } = useTranslation();
  return query === '' ? (
    <EmptyState
      icon={LayoutGrid}
      tone="accent"
      title={t('layouts.empty.yoursTitle')}
      message={t('layouts.empty.yoursMessage')}
    >
      <Button
        variant="outlined"
        icon={Plus}
        label={t('layouts.create')}
        onPress={onCreate}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('layouts.empty.searchTitle', { query })}
      message={t('layouts.empty.searchMessage')}
    >
      <Button
        variant="outlined"
        label={t('layouts.empty.showAll')}
        onPress={onShowAll}
      />
    </EmptyState>
  );
};

export default LibraryEmptyState;
