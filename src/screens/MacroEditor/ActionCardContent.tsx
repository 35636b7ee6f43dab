import Text from '../../components/Text';
import { useActionSummary } from '../../hooks/useActionSummary';
import type { Action } from '../../types/action';
import type { RowState } from './rowStates';
import StepCardLayout from './StepCardLayout';

interface ActionCardContentProps {
  action: Action;
  state: RowState;
}

const ActionCardContent = ({ action, state }: ActionCardContentProps) => {
  const { icon, tone, title, detail } = useActionSummary(action);
  return (
    <StepCardLayout icon={icon} tone={tone} name={detail} state={state}>
      <Text variant="row" numberOfLines={2}>
        {title}
      </Text>
    </StepCardLayout>
  );
};

export default ActionCardContent;
