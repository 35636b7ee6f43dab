import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import EmptyState from '../../components/EmptyState';
import { SPACING, SPRING } from '../../constants/design';
import { useHaptics } from '../../hooks/useHaptics';
import type { EditorStep } from '../../types/macro';
import type { MacroProgress } from '../../utils/macroProgress';
import InsertionSlot from './InsertionSlot';
import { createRowStates } from './rowStates';
import StepRow from './StepRow';
import type { StepEditor } from './useStepEditor';
import type { StepScroller } from './useStepScroller';

interface StepListProps {
  editor: StepEditor;
  progress: MacroProgress | null;
  scroller: StepScroller;
}

/** The list's pan gesture must lose to scrolling, except while a step is dragged. */
const ACTIVATION_DISTANCE = { dragging: 1, idle: 20 };
/** In viewport heights. The default of 21 would mount every step of the longest macro. */
const WINDOW_SIZE = 5;

const getStepId = (step: EditorStep) => step.id;

const StepList = ({ editor, progress, scroller }: StepListProps) => {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { steps, insertionIndex, commands } = editor;
  const [draggedStepId, setDraggedStepId] = useState<string | null>(null);
  const draggedIndex = steps.findIndex(({ id }) => id === draggedStepId);
  const rowStates = createRowStates(editor, progress, draggedIndex);

  const handleDragBegin = (index: number) => {
    playHaptic('press');
    commands.setSelection(null);
    setDraggedStepId(steps[index].id);
  };

  const handleDragEnd = ({ from, to }: DragEndParams<EditorStep>) => {
    setDraggedStepId(null);
    // The list reports -1 for a drag that an edit has interrupted.
    if (steps[from]) {
      commands.moveStepTo(from, to);
      commands.setSelection({ stepId: steps[from].id });
    }
  };

  const renderStep = ({ item, drag }: RenderItemParams<EditorStep>) => {
    const state = rowStates.get(item.id);
    return (
      state && (
        <StepRow
          {...state}
          step={item}
          commands={commands}
          onDragStart={drag}
        />
      )
    );
  };

  return (
    <DraggableFlatList
      ref={scroller.listRef}
      {...scroller.listHandlers}
      data={steps}
      keyExtractor={getStepId}
      renderItem={renderStep}
      windowSize={WINDOW_SIZE}
      activationDistance={
        ACTIVATION_DISTANCE[draggedStepId ? 'dragging' : 'idle']
      }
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
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => playHaptic('tick')}
      onDragEnd={handleDragEnd}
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
