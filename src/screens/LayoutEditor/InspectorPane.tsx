import SidePane from '../../components/SidePane';
import CanvasHint from './CanvasHint';
import ControlInspector from './ControlInspector';
import LayoutInspector from './LayoutInspector';
import SelectionBar from './SelectionBar';
import type { LayoutEditor } from './useLayoutEditor';

interface InspectorPaneProps {
  editor: LayoutEditor;
}

/** The inspector of a wide window, beside the canvas. */
const InspectorPane = ({ editor }: InspectorPaneProps) => {
  const control = editor.selectedControl;
  return control ? (
    <SidePane key={control.id}>
      <SelectionBar editor={editor} control={control} />
      <ControlInspector editor={editor} control={control} />
    </SidePane>
  ) : (
    <SidePane>
      <CanvasHint editor={editor} />
      <LayoutInspector editor={editor} />
    </SidePane>
  );
};

export default InspectorPane;
