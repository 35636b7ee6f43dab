import WidgetText from '../WidgetText';
import { useElapsedLabel } from '../../../hooks/useElapsedLabel';
import type { ToneName } from '../../../utils/tokens';

export interface ElapsedLabelProps {
  timestamp: string;
  tone: ToneName | 'secondary';
}

const ElapsedLabel = ({ timestamp, tone }: ElapsedLabelProps) => {
  const label = useElapsedLabel(timestamp);
  return (
    <WidgetText tone={tone} size={11}>
      {label}
    </WidgetText>
  );
};

export default ElapsedLabel;
