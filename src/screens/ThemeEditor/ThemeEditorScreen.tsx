import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { SPACING } from '../../constants/design';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ScreenProps } from '../../types/navigation';
import EditorButtons from './EditorButtons';
import EditorFields from './EditorFields';
import EditorPreview from './EditorPreview';
import { useThemeEditor } from './useThemeEditor';

const STACKED_PREVIEW_HEIGHT = 212;
/** Below this height, as above a small phone's keyboard, the preview would leave no room for a field. */
const MIN_STACKED_HEIGHT = STACKED_PREVIEW_HEIGHT + 120;

/** The preview stays in view: above the fields on an upright phone, and beside them elsewhere. */
const ThemeEditorScreen = ({ route }: ScreenProps<'ThemeEditor'>) => {
  const { t } = useTranslation();
  const editor = useThemeEditor(route.params);
  const { isTablet, isLandscape, isPhoneLandscape } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const isWide = isTablet || isLandscape;
  const hasBottomBar = !isPhoneLandscape;
  const hasPreview = isWide || !size || size.height >= MIN_STACKED_HEIGHT;
  const buttons = <EditorButtons editor={editor} />;
  return (
    <Screen
      title={t(editor.original ? 'themes.editor.title' : 'themes.create')}
      bottomBar={hasBottomBar && buttons}
    >
      <View style={[styles.fill, isWide && styles.row]} onLayout={handleLayout}>
        {hasPreview && (
          <View style={isWide ? styles.sidePreview : styles.stackedPreview}>
            <EditorPreview editor={editor} />
            {!hasBottomBar && buttons}
          </View>
        )}
        <View style={isTablet ? styles.tabletFields : styles.fill}>
          <ScrollContent>
            <EditorFields editor={editor} />
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stackedPreview: {
    height: STACKED_PREVIEW_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  sidePreview: {
    flex: 1,
    gap: SPACING.small,
    marginStart: SPACING.gutter,
    marginBottom: SPACING.gap,
  },
  tabletFields: { width: 410 },
});

export default ThemeEditorScreen;
