import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { PROTOCOL_VERSION } from '../../constants/link';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsPairedWith } from '../../store/computers/selectors';
import type { DiscoveredComputer } from '../../types/computer';

interface DiscoveredComputerRowProps {
  computer: DiscoveredComputer;
  onPair(computer: DiscoveredComputer): void;
  onConnect(computerId: string): void;
}

const DiscoveredComputerRow = ({
  computer,
  onPair,
  onConnect,
}: DiscoveredComputerRowProps) => {
  const { t } = useTranslation();
  const isPaired = useAppSelector(state =>
    selectIsPairedWith(state, computer.id),
  );
  const compatibleStatus = isPaired ? 'paired' : 'ready';
  const status =
    computer.version === PROTOCOL_VERSION ? compatibleStatus : 'incompatible';
  return (
    <ListRow
      title={computer.name}
      subtitle={t('pairing.computerSummary', {
        osVersion: computer.osVersion,
        status: t(`pairing.status.${status}`),
      })}
      leading={
        <IconTile
          icon={/macbook/i.test(computer.name) ? Laptop : Monitor}
          tone={status === 'ready' ? 'accent' : 'neutral'}
          size={48}
        />
      }
      onPress={() =>
        status === 'paired' ? onConnect(computer.id) : onPair(computer)
      }
    />
  );
};

export default DiscoveredComputerRow;
