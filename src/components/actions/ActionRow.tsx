import { useActionSummary } from '../../hooks/useActionSummary';
import type { Action } from '../../types/action';
import ListRow from '../ListRow';

interface ActionRowProps {
  action?: Action;
  onPress?(): void;
}

const ActionRow = ({ action, onPress }: ActionRowProps) => {
  const { icon, tone, title, detail, isMissing } = useActionSummary(action);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={detail}
      subtitleTone={isMissing ? 'warning' : 'secondary'}
      onPress={onPress}
    />
  );
};

export default ActionRow;
