import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import ThemedLayoutPreview from '../../components/ThemedLayoutPreview';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectFocusedPane } from '../../store/deck/selectors';
import { describeStyle } from './galleryRows';
import ThemeActions from './ThemeActions';
import type { Gallery } from './useGallery';
import type { ThemeCommandName } from './useThemeCommands';

export interface ThemePreviewProps {
  gallery: Gallery;
  onCommand(name: ThemeCommandName): void;
}

/** Fills its parent with the deck's current layout in the previewed theme, and that theme's commands. */
const ThemePreview = ({ gallery, onCommand }: ThemePreviewProps) => {
  const { t } = useTranslation();
  const {
    previewedTheme: theme,
    activeTheme,
    visibleThemes,
    stepPreview,
  } = gallery;
  const { layout } = useAppSelector(selectFocusedPane);
  const [previousIcon, nextIcon] = useIsRightToLeft()
    ? [ChevronRight, ChevronLeft]
    : [ChevronLeft, ChevronRight];
  const { isPhoneLandscape } = useWindowLayout();
  const isOnlyTheme = visibleThemes.every(visible => visible === theme);
  return (
    <View style={styles.fill}>
      {theme.conflictOf && (
        <View style={styles.notice}>
          <Notice message={t('themes.conflict')} />
        </View>
      )}
      <View
        role="img"
        accessible
        aria-label={t('themes.previewOf', {
          layout: layout.name,
          name: theme.name,
        })}
        style={styles.fill}
      >
        <ThemedLayoutPreview theme={theme} layout={layout} mode="static" />
      </View>
      <View style={isPhoneLandscape && styles.inlineFooter}>
        <View style={[styles.stepper, isPhoneLandscape && styles.fill]}>
          <IconButton
            icon={previousIcon}
            label={t('themes.previous')}
            isDisabled={isOnlyTheme}
            onPress={() => stepPreview(-1)}
          />
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.style}
          >
            {describeStyle(t, theme)}
          </Text>
          <IconButton
            icon={nextIcon}
            label={t('themes.next')}
            isDisabled={isOnlyTheme}
            onPress={() => stepPreview(1)}
          />
        </View>
        <View style={isPhoneLandscape && styles.inlineActions}>
          <ThemeActions
            isBuiltIn={theme.builtIn}
            isActive={theme === activeTheme}
            onCommand={onCommand}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginBottom: SPACING.gap },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  style: { flex: 1, paddingVertical: SPACING.tight, textAlign: 'center' },
  inlineFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.gap,
  },
  inlineActions: { flex: 1.5 },
});

export default ThemePreview;
