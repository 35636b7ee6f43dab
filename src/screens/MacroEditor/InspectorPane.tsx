import { ScrollView, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import SheetHeader from '../../components/SheetHeader';
import { RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { describeStepTitle } from './describeStep';
import StepGuide from './StepGuide';
import StepInspector from './StepInspector';
import type { StepEditor } from './useStepEditor';

interface InspectorPaneProps {
  editor: StepEditor;
}

/** The tablet's second pane. */
const InspectorPane = ({ editor }: InspectorPaneProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selected } = editor;
  return (
    <View style={styles.pane}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {selected ? (
          <>
            <SheetHeader
              title={describeStepTitle(t, selected.step, selected.index)}
            />
            <StepInspector editor={editor} index={selected.index} />
          </>
        ) : (
          <StepGuide />
        )}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    flex: 1,
    marginEnd: SPACING.gutter,
    marginVertical: SPACING.gap,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACING.card, padding: SPACING.gutter },
}));

export default InspectorPane;
