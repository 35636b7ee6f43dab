import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipBar from '../../components/ChipBar';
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
  const { isLandscape, isTablet } = useWindowLayout();
  const isSingleRow = isLandscape && !isTablet;
  const createProps = {
    icon: Plus,
    label: t('themes.create'),
    onPress: onCreate,
  };
  return (
    <View style={isSingleRow ? styles.row : styles.stack}>
      <View style={isSingleRow && styles.inlineFilters}>
        <ChipBar
          options={GALLERY_FILTERS.map(value => ({
            value,
            label: t(`themes.filter.${value}`),
          }))}
          value={gallery.filter}
          onChange={gallery.setFilter}
        />
      </View>
      <View style={[styles.row, isSingleRow && styles.fill]}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  fill: { flex: 1 },
  inlineFilters: { flex: 1.4, overflow: 'hidden', paddingEnd: SPACING.gutter },
});

export default GalleryBar;
