import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useElapsedLabel } from '../../hooks/useElapsedLabel';
import { selectIsConnected } from '../../store/connection/selectors';
import type { Computer } from '../../types/computer';

interface PairedComputerRowProps {
  computer: Computer;
  isActive: boolean;
  onPress(computer: Computer): void;
}

const PairedComputerRow = ({
  computer,
  isActive,
  onPress,
}: PairedComputerRowProps) => {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected) && isActive;
  const elapsed = useElapsedLabel(computer.lastSeen);
  return (
    <ListRow
      icon={Monitor}
      tone={isActive ? 'accent' : 'neutral'}
      title={computer.name}
      subtitle={
        isConnected
          ? t('settings.computers.connected')
          : t('settings.computers.lastSeen', { elapsed })
      }
      subtitleTone={isConnected ? 'accent' : 'secondary'}
      isSelected={isActive}
      onPress={() => onPress(computer)}
    />
  );
};

export default PairedComputerRow;
