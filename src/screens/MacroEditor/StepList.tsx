import { StyleSheet } from 'react-native';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';
import EmptyState from '../../components/EmptyState';
import { SPACING, SPRING } from '../../constants/design';
import type { MacroProgress } from '../../utils/macroProgress';
import InsertionSlot from './InsertionSlot';
import { createRowStates } from './rowStates';
import StepRow from './StepRow';
import { useStepDrag } from './useStepDrag';
import type { StepEditor } from './useStepEditor';
import type { StepScroller } from './useStepScroller';

interface StepListProps {
  editor: StepEditor;
  progress: MacroProgress | null;
  scroller: StepScroller;
}

/** In viewport heights. The default of 21 would mount every step of the longest macro. */
const WINDOW_SIZE = 5;

const StepList = ({ editor, progress, scroller }: StepListProps) => {
  const { t } = useTranslation();
  const { steps, insertionIndex, commands } = editor;
  const { draggedIndex, listProps, getRowKey } = useStepDrag(editor);
  const items = createRowStates(editor, progress, draggedIndex).map(
    (state, index) => ({
      key: getRowKey(steps[index]),
      step: steps[index],
      state,
    }),
  );
  return (
    <DraggableFlatList
      ref={scroller.listRef}
      {...scroller.listHandlers}
      {...listProps}
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { step, state }, drag }) => (
        <StepRow
          {...state}
          step={step}
          commands={commands}
          onDragStart={drag}
        />
      )}
      windowSize={WINDOW_SIZE}
      animationConfig={SPRING.sheet}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={[
        styles.content,
        steps.length === 0 && styles.emptyContent,
      ]}
      ListEmptyComponent={
        <EmptyState
          icon={Workflow}
          tone="purple"
          title={t('macros.editor.emptyTitle')}
          message={t('macros.editor.emptyMessage')}
        />
      }
      ListFooterComponent={
        insertionIndex < steps.length ? (
          <InsertionSlot
            label={t('macros.insert.moveToEnd')}
            onPress={() => commands.setSelection(null)}
          />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
  footer: { marginTop: SPACING.tight },
});

export default StepList;
