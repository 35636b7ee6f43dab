import { useTranslation } from 'react-i18next';
import SheetHeader from '../../components/SheetHeader';
import SidePane from '../../components/SidePane';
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
  const { selected } = editor;
  return (
    <SidePane>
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
    </SidePane>
  );
};

export default InspectorPane;
