import Palette from 'lucide-react-native/icons/palette';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

interface GalleryEmptyStateProps {
  query: string;
  onCreate(): void;
  onShowAll(): void;
}

/** Without a query, only the filter for custom themes can be empty. */
const GalleryEmptyState = ({
  query,
  onCreate,
  onShowAll,
}: GalleryEmptyStateProps) => {
  const { t } = useTranslation();
  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('themes.noMatch.title', { query })}
        message={t('themes.noMatch.message')}
      >
        <Button
          variant="outlined"
          label={t('themes.noMatch.showAll')}
          onPress={onShowAll}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Palette}
      tone="accent"
      title={t('themes.empty.title')}
      message={t('themes.empty.message')}
    >
      <Button
        variant="outlined"
        label={t('themes.create')}
        onPress={onCreate}
      />
    </EmptyState>
  );
};

export default GalleryEmptyState;
