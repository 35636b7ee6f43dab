import { useTranslation } from 'react-i18next';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import type { Step } from '../../types/macro';
import ActionCardContent from './ActionCardContent';
import type { RowState } from './rowStates';
import StepCardLayout from './StepCardLayout';
import StepSummary from './StepSummary';

interface StepCardContentProps {
  step: Step;
  state: RowState;
}

const StepCardContent = ({ step, state }: StepCardContentProps) => {
  const { t } = useTranslation();
  if (step.type === 'action') {
    return <ActionCardContent action={step.action} state={state} />;
  }
  return (
    <StepCardLayout
      {...STEP_APPEARANCE[step.type]}
      name={t(`macros.types.${step.type}.name`)}
      state={state}
      isDelimiter={step.type === 'else' || step.type === 'end'}
    >
      <StepSummary step={step} />
    </StepCardLayout>
  );
};

export default StepCardContent;
