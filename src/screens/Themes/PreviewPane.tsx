import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/design';
import { getThemeName } from '../../i18n/getThemeName';
import ThemePreview, { type ThemePreviewProps } from './ThemePreview';

/** Includes the screen's gutter. */
export const PREVIEW_PANE_WIDTH = 400;

const PreviewPane = (props: ThemePreviewProps) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.pane}>
      <Text
        role="heading"
        variant="panelTitle"
        numberOfLines={1}
        style={styles.title}
      >
        {getThemeName(t, props.gallery.previewedTheme)}
      </Text>
      <ThemePreview {...props} />
    </Card>
  );
};

const styles = StyleSheet.create({
  pane: {
    width: PREVIEW_PANE_WIDTH - SPACING.gutter,
    gap: SPACING.card,
    marginEnd: SPACING.gutter,
    marginTop: SPACING.tight,
    marginBottom: SPACING.gap,
    borderRadius: RADIUS.sheet,
  },
  title: { textAlign: 'center' },
});

export default PreviewPane;
