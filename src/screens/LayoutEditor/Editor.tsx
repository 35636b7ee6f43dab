import { StyleSheet, View } from 'react-native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import HistoryButtons from '../../components/HistoryButtons';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/design';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Layout } from '../../types/layout';
import Canvas from './Canvas';
import ControlActionSheet from './ControlActionSheet';
import InspectorBar from './InspectorBar';
import InspectorPane from './InspectorPane';
import SaveButtons from './SaveButtons';
import UsageCaption from './UsageCaption';
import { useLayoutEditor } from './useLayoutEditor';

interface EditorProps {
  initialLayout: Layout;
  /** A new layout is saved even without a change. */
  isNew: boolean;
}

const SIDE_COLUMN_WIDTH = { tablet: 400, phone: 350 };

/** Arranges the editor for the window. A phone in landscape has no height for a bottom bar. */
const Editor = ({ initialLayout, isNew }: EditorProps) => {
  const { t } = useTranslation();
  const editor = useLayoutEditor(initialLayout);
  const { isTablet, isLandscape, isPhoneLandscape } = useWindowLayout();
  const [canvasSize, handleCanvasLayout] = useMeasuredSize();
  const hasSideColumn = isTablet || isLandscape;
  const hasBottomBar = !isPhoneLandscape;
  // The side column replaces the inspector's sheet, which would reopen above the action picker.
  if (hasSideColumn && editor.isInspectorOpen) {
    editor.closeInspector();
  }
  const buttons = (
    <View style={styles.buttons}>
      <HistoryButtons {...editor} />
      <View style={styles.fill}>
        <SaveButtons editor={editor} isNew={isNew} />
      </View>
    </View>
  );
  return (
    <Screen
      title={editor.layout.name}
      headerAccessory={
        <IconButton
          icon={Settings2}
          label={t('layoutEditor.settings')}
          onPress={() => editor.inspectControl(null)}
        />
      }
      bottomBar={
        hasBottomBar && (
          <>
            {!hasSideColumn && <InspectorBar editor={editor} />}
            {buttons}
          </>
        )
      }
    >
      <View style={styles.panes}>
        <View style={styles.fill}>
          <UsageCaption layout={editor.layout} />
          <View style={styles.fill} onLayout={handleCanvasLayout}>
            {canvasSize && <Canvas editor={editor} size={canvasSize} />}
          </View>
        </View>
        {hasSideColumn && (
          <View
            style={{ width: SIDE_COLUMN_WIDTH[isTablet ? 'tablet' : 'phone'] }}
          >
            <InspectorPane editor={editor} />
            {!hasBottomBar && <View style={styles.sideButtons}>{buttons}</View>}
          </View>
        )}
      </View>
      {editor.selectedControl && (
        <ControlActionSheet editor={editor} control={editor.selectedControl} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  sideButtons: { marginEnd: SPACING.gutter, marginBottom: SPACING.tight },
});

export default Editor;
