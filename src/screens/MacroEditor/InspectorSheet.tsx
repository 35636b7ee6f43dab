import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { describeStepTitle } from './describeStep';
import StepInspector from './StepInspector';
import type { StepEditor } from './useStepEditor';

interface InspectorSheetProps {
  editor: StepEditor;
}

/** The phone's inspector. Closing it keeps the step selected, so that new steps follow it. */
const InspectorSheet = ({ editor }: InspectorSheetProps) => {
  const { t } = useTranslation();
  const { selected, commands } = editor;
  const handleClose = () =>
    commands.setSelection(selected && { stepId: selected.step.id });
  return (
    <Sheet
      isOpen={selected?.isInspecting === true}
      title={
        selected ? describeStepTitle(t, selected.step, selected.index) : ''
      }
      footer={<Button label={t('common.done')} onPress={handleClose} />}
      onClose={handleClose}
    >
      {selected && <StepInspector editor={editor} index={selected.index} />}
    </Sheet>
  );
};

export default InspectorSheet;
