import { useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics';
import type { EditorStep } from '../../types/macro';
import { createId } from '../../utils/id';
import { getStepGroup } from '../../utils/macros/macroBlocks';
import type { StepEditor } from './useStepEditor';

/** The list's pan gesture must lose to scrolling, except while a step is dragged. */
const ACTIVATION_DISTANCE = { dragging: 1, idle: 20 };

/** Connects the draggable list to the editor. */
export function useStepDrag({ steps, commands }: StepEditor) {
  const playHaptic = useHaptics();
  const [drag, setDrag] = useState<{
    steps: EditorStep[];
    index: number;
  } | null>(null);
  const [rowKeys, setRowKeys] = useState<Record<string, string>>({});
  // An edit by another finger ends the drag.
  const draggedIndex = drag?.steps === steps ? drag.index : -1;

  // The list resets its drag state only when its keys change, which a drop that moves nothing does not do.
  const replaceRowKeys = (group: EditorStep[]) =>
    setRowKeys({
      ...rowKeys,
      ...Object.fromEntries(group.map(({ id }) => [id, createId()])),
    });

  const listProps = {
    activationDistance:
      ACTIVATION_DISTANCE[draggedIndex === -1 ? 'idle' : 'dragging'],
    onDragBegin(index: number) {
      playHaptic('press');
      commands.setSelection(null);
      setDrag({ steps, index });
    },
    onPlaceholderIndexChange: () => playHaptic('tick'),
    onDragEnd({ to: toIndex }: { to: number }) {
      setDrag(null);
      if (draggedIndex === -1) {
        return;
      }
      const group = getStepGroup(steps, draggedIndex);
      if (group.includes(steps[toIndex])) {
        replaceRowKeys(group);
      } else {
        commands.moveStepTo(draggedIndex, toIndex);
      }
      commands.setSelection({ stepId: group[0].id });
    },
  };

  return {
    draggedIndex,
    listProps,
    getRowKey: ({ id }: EditorStep) => rowKeys[id] ?? id,
  };
}
