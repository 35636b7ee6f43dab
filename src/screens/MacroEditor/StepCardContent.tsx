import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useTranslation } from 'react-i18next';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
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
  const isRightToLeft = useIsRightToLeft();
  if (step.type === 'action') {
    return <ActionCardContent action={step.action} state={state} />;
  }
  const { icon, tone } = STEP_APPEARANCE[step.type];
  return (
    <StepCardLayout
      icon={step.type === 'end' && isRightToLeft ? CornerDownLeft : icon}
      tone={tone}
      name={t(`macros.types.${step.type}.name`)}
      state={state}
      isDelimiter={step.type === 'else' || step.type === 'end'}
    >
      <StepSummary step={step} />
    </StepCardLayout>
  );
};

export default StepCardContent;
