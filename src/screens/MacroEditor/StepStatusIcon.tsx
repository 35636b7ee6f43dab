import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import type { StepStatus } from '../../utils/macros/macroProgress';

interface StepStatusIconProps {
  status: Exclude<StepStatus, 'pending'>;
}

const STATUS_APPEARANCE = {
  running: { icon: Play, tone: 'accent' },
  done: { icon: Check, tone: 'green' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  failed: { icon: CircleX, tone: 'danger' },
  stopped: { icon: CircleStop, tone: 'secondary' },
} as const;

const StepStatusIcon = ({ status }: StepStatusIconProps) => {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`macros.status.${status}`)}>
      <Icon {...STATUS_APPEARANCE[status]} size={18} />
    </View>
  );
};

export default StepStatusIcon;
