import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import EmptyState from '../../components/EmptyState';
import { SPACING, SPRING } from '../../constants/design';
import type { MacroProgress } from '../../utils/macros/macroProgress';
import InsertionSlot from './InsertionSlot';
import { createRowStates } from './rowStates';
import StepRow from './StepRow';
import { useStepDrag } from './useStepDrag';
import type { StepEditor } from './useStepEditor';
import { useStepListItems, type StepListItem } from './useStepListItems';
import type { StepScroller } from './useStepScroller';

interface StepListProps {
  editor: StepEditor;
  progress: MacroProgress | null;
  scroller: StepScroller;
}

const VIRTUALIZATION_PROPS = {
  // In viewport heights. The default of 21 would mount most steps of the longest macro.
  windowSize: 5,
  // Makes FlatList skip the rows whose item is unchanged.
  strictMode: true,
};

const StepList = ({ editor, progress, scroller }: StepListProps) => {
  const { t } = useTranslation();
  const { steps, insertionIndex, commands } = editor;
  const { draggedIndex, listProps, getRowKey } = useStepDrag(editor);
  const rowStates = createRowStates(editor, progress, draggedIndex);
  const items = useStepListItems(steps, rowStates, getRowKey);

  const renderItem = useCallback(
    ({ item: { step, state }, drag }: RenderItemParams<StepListItem>) => (
      <StepRow
        step={step}
        state={state}
        commands={commands}
        onDragStart={drag}
      />
    ),
    [commands],
  );

  return (
    <DraggableFlatList
      ref={scroller.listRef}
      {...scroller.listHandlers}
      {...listProps}
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      {...VIRTUALIZATION_PROPS}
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
