import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ThemedLayoutPreview from '../../components/ThemedLayoutPreview';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectFocusedPane } from '../../store/deck/selectors';
import { FOREGROUND_ROLES } from '../../utils/themes/themeContrast';
import ContrastBadge from './ContrastBadge';
import { createSampleLayout } from './sampleLayout';
import type { ThemeEditor } from './useThemeEditor';

interface EditorPreviewProps {
  editor: ThemeEditor;
}

/** Fills its parent with controls to touch and the contrast report. A tablet adds the current layout. */
const EditorPreview = ({ editor }: EditorPreviewProps) => {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  // Deferred, so that the picker's thumb does not wait for the controls to render.
  const theme = useDeferredValue(editor.draft);
  const sampleLayout = useMemo(() => createSampleLayout(t), [t]);
  const currentLayout = useAppSelector(selectFocusedPane).layout;
  return (
    <View style={styles.preview}>
      <View style={isTablet ? styles.tabletSamples : styles.preview}>
        <ThemedLayoutPreview theme={theme} layout={sampleLayout} mode="demo" />
      </View>
      <View style={styles.badges}>
        {FOREGROUND_ROLES.map(role => (
          <ContrastBadge key={role} editor={editor} colorRole={role} />
        ))}
      </View>
      {isTablet && (
        <View style={styles.preview}>
          <ThemedLayoutPreview
            theme={theme}
            layout={currentLayout}
            mode="demo"
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACING.small },
  tabletSamples: { flex: 0.66, maxHeight: 240 },
  badges: { flexDirection: 'row', gap: SPACING.small },
});

export default EditorPreview;
