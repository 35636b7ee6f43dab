import { useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { Point } from '../../types/deck';
import type { CellArea, Control, Layout } from '../../types/layout';
import { snapDrag, type DragHandle } from '../../utils/layouts/canvasGeometry';
import { areAreasEqual } from '../../utils/layouts/cellAreas';
import type { GridGeometry } from '../../utils/deck/gridGeometry';
import { moveControl, resizeControl } from '../../utils/layouts/layoutEdits';
import type { DragPhase } from './useDragGesture';
import type { LayoutEditor } from './useLayoutEditor';

interface CanvasDrag {
  controlId: string;
  handle: DragHandle;
  /** The cells that the drag has snapped to. */
  area: CellArea;
  /** The layout that a drop would give, or null if it would be refused. */
  result: Layout | null;
}

export type DragListener = (
  control: Control,
  handle: DragHandle,
  offset: Point,
  phase: DragPhase,
) => void;

/** Tracks a move or resize. Its state changes only when the drag snaps to other cells. */
export function useCanvasDrag(
  editor: LayoutEditor,
  geometry: GridGeometry,
): [CanvasDrag | null, DragListener] {
  const playHaptic = useHaptics();
  const [drag, setDrag] = useState<CanvasDrag | null>(null);

  const handleDrag: DragListener = (control, handle, offset, phase) => {
    const area = snapDrag(control, handle, offset, editor.layout, geometry);
    const arrangeControl = handle === 'body' ? moveControl : resizeControl;
    const result = arrangeControl(editor.layout, control, area);
    if (phase === 'drop' && !areAreasEqual(area, control)) {
      editor.applyArrangement(result);
    }
    if (phase !== 'move') {
      setDrag(null);
    } else if (!drag || !areAreasEqual(area, drag.area)) {
      playHaptic('tick');
      editor.selectControl(control.id);
      setDrag({ controlId: control.id, handle, area, result });
    }
  };

  return [drag, useStableCallback(handleDrag)];
}
