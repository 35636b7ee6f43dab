import ShortcutRecorder from '../../components/actions/ShortcutRecorder';
import type { EditorStep } from '../../types/macro';
import ActionField from './ActionField';
import ConditionField from './ConditionField';
import PauseField from './PauseField';
import TextStepField from './TextStepField';

interface StepFieldsProps {
  step: EditorStep;
  onChange(step: EditorStep): void;
}

const StepFields = ({ step, onChange }: StepFieldsProps) => {
  switch (step.type) {
    case 'key':
      return (
        <ShortcutRecorder
          shortcut={step.value}
          onChange={value => onChange({ ...step, value })}
        />
      );
    case 'text':
      return (
        <TextStepField
          value={step.value}
          onChange={value => onChange({ ...step, value })}
        />
      );
    case 'pause':
      return (
        <PauseField
          durationMs={step.ms}
          onChange={ms => onChange({ ...step, ms })}
        />
      );
    case 'action':
      return (
        <ActionField
          action={step.action}
          onChange={action => onChange({ ...step, action })}
        />
      );
    case 'if':
      return (
        <ConditionField
          condition={step.condition}
          onChange={condition => onChange({ ...step, condition })}
        />
      );
    default:
      return null;
  }
};

export default StepFields;
