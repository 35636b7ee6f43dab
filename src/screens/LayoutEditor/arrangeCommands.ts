import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import type { Control, Layout } from '../../types/layout';
import { nudgeControl, resizeControl } from '../../utils/layouts/layoutEdits';

export interface ArrangeCommand {
  name:
    | 'left'
    | 'right'
    | 'up'
    | 'down'
    | 'wider'
    | 'narrower'
    | 'taller'
    | 'shorter';
  icon: LucideIcon;
  /** Returns null if there is no room. */
  applyTo(layout: Layout, control: Control): Layout | null;
}

function createMove(row: number, col: number): ArrangeCommand['applyTo'] {
  return (layout, control) => nudgeControl(layout, control, { row, col });
}

/** Moves the right or bottom edge, or the opposite one if that is blocked. */
function createResize(
  rowCount: number,
  columnCount: number,
): ArrangeCommand['applyTo'] {
  return (layout, control) => {
    const area = {
      ...control,
      w: control.w + columnCount,
      h: control.h + rowCount,
    };
    return (
      resizeControl(layout, control, area) ??
      resizeControl(layout, control, {
        ...area,
        row: area.row - rowCount,
        col: area.col - columnCount,
      })
    );
  };
}

/** What a drag does, as single steps for buttons and screen readers. */
export const ARRANGE_COMMANDS: ArrangeCommand[] = [
  { name: 'left', icon: ArrowLeft, applyTo: createMove(0, -1) },
  { name: 'right', icon: ArrowRight, applyTo: createMove(0, 1) },
  { name: 'up', icon: ArrowUp, applyTo: createMove(-1, 0) },
  { name: 'down', icon: ArrowDown, applyTo: createMove(1, 0) },
  { name: 'narrower', icon: FoldHorizontal, applyTo: createResize(0, -1) },
  { name: 'wider', icon: UnfoldHorizontal, applyTo: createResize(0, 1) },
  { name: 'shorter', icon: FoldVertical, applyTo: createResize(-1, 0) },
  { name: 'taller', icon: UnfoldVertical, applyTo: createResize(1, 0) },
];
