import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { MAX_STEP_COUNT } from '../../constants/limits';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import InspectorPane from './InspectorPane';
import InspectorSheet from './InspectorSheet';
import type { StepEditor } from './useStepEditor';

interface EditorFrameProps {
  name: string;
  editor: StepEditor;
  list: ReactNode;
  palette: ReactNode;
  bar: ReactNode;
  onRename(): void;
}

/** Arranges the editor for the window. A phone in landscape has no height for controls under the list. */
const EditorFrame = ({
  name,
  editor,
  list,
  palette,
  bar,
  onRename,
}: EditorFrameProps) => {
  const { t } = useTranslation();
  const { isTablet, isPhoneLandscape } = useWindowLayout();
  return (
    <Screen
      title={name || t('macros.untitled')}
      headerAccessory={
        <>
          <IconButton
            icon={Pencil}
            label={t('common.rename')}
            tone="secondary"
            onPress={onRename}
          />
          <Text
            variant="caption"
            tone={
              editor.steps.length > MAX_STEP_COUNT ? 'warning' : 'secondary'
            }
          >
            {t('macros.editor.stepCount', {
              amount: editor.steps.length,
              limit: MAX_STEP_COUNT,
            })}
          </Text>
        </>
      }
      bottomBar={!isPhoneLandscape && bar}
    >
      <View style={styles.panes}>
        <View style={styles.listPane}>
          {list}
          {!isPhoneLandscape && palette}
        </View>
        {isPhoneLandscape && (
          <ScrollView
            style={styles.sideColumn}
            contentContainerStyle={styles.sideContent}
          >
            {palette}
            <View style={styles.sideBar}>{bar}</View>
          </ScrollView>
        )}
        {isTablet ? (
          <InspectorPane editor={editor} />
        ) : (
          <InspectorSheet editor={editor} />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 1 },
  sideColumn: { flexGrow: 0, width: '48%', marginStart: -SPACING.gutter },
  sideContent: { flexGrow: 1, justifyContent: 'space-between' },
  sideBar: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
});

export default EditorFrame;
