import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipBar from '../../components/ChipBar';
import FilterBar from '../../components/FilterBar';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { GALLERY_FILTERS } from './galleryRows';
import type { Gallery } from './useGallery';

interface GalleryBarProps {
  gallery: Gallery;
  onCreate(): void;
}

const GalleryBar = ({ gallery, onCreate }: GalleryBarProps) => {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const createProps = {
    icon: Plus,
    label: t('themes.create'),
    onPress: onCreate,
  };
  return (
    <FilterBar
      filters={
        <ChipBar
          options={GALLERY_FILTERS.map(value => ({
            value,
            label: t(`themes.filter.${value}`),
          }))}
          value={gallery.filter}
          onChange={gallery.setFilter}
        />
      }
    >
      <View style={styles.row}>
        <SearchField
          placeholder={t('themes.search')}
          value={gallery.query}
          style={styles.fill}
          onChange={gallery.setQuery}
        />
        {isTablet ? (
          <Button variant="outlined" {...createProps} />
        ) : (
          <IconButton variant="filled" {...createProps} />
        )}
      </View>
    </FilterBar>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  fill: { flex: 1 },
});

export default GalleryBar;
