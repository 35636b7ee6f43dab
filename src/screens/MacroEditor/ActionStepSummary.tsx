import Text from '../../components/Text';
import { useActionSummary } from '../../hooks/useActionSummary';
import type { Action } from '../../types/action';

interface ActionStepSummaryProps {
  action: Action;
}

const ActionStepSummary = ({ action }: ActionStepSummaryProps) => {
  const { title, detail } = useActionSummary(action);
  return (
    <Text variant="row" numberOfLines={2}>
      {title} <Text variant="rowTitle">{detail}</Text>
    </Text>
  );
};

export default ActionStepSummary;
