import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import type { Theme } from '../../types/theme';
import type { Gallery } from './useGallery';

interface GallerySummaryProps {
  gallery: Gallery;
  onPreview(theme: Theme): void;
}

/** The number of listed themes, and the active one, whose card can be far down the list. */
const GallerySummary = ({
  gallery: { activeTheme, visibleThemes },
  onPreview,
}: GallerySummaryProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Text variant="caption" tone="secondary">
        {t('themes.total', { amount: visibleThemes.length })}
      </Text>
      <View style={styles.chip}>
        <Chip
          label={activeTheme.name}
          isSelected
          onPress={() => onPreview(activeTheme)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  chip: { flexShrink: 1 },
});

export default GallerySummary;
