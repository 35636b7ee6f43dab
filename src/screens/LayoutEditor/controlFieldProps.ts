import type { Control } from '../../types/layout';
import type { LayoutEditor } from './useLayoutEditor';

/** The props of each part of the inspector that edits the selected control. */
export interface ControlFieldProps {
  editor: LayoutEditor;
  control: Control;
}
