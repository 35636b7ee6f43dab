import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectActiveComputer } from '../../store/computers/selectors';
import type { Snapshot } from '../../types/backup';
import SnapshotRow from './SnapshotRow';

interface SnapshotListProps {
  /** Newest first. */
  snapshots: Snapshot[];
  onSelect(snapshot: Snapshot): void;
}

/** One section for each device. */
const SnapshotList = ({ snapshots, onSelect }: SnapshotListProps) => {
  const { t } = useTranslation();
  const ownPairingId = useAppSelector(selectActiveComputer)?.pairingId;
  const pairingIds = [...new Set(snapshots.map(({ pairingId }) => pairingId))];
  return pairingIds.map(pairingId => {
    const series = snapshots.filter(
      snapshot => snapshot.pairingId === pairingId,
    );
    const label =
      pairingId === ownPairingId
        ? t('backup.list.own')
        : t('backup.list.other', { device: series[0].deviceName });
    return (
      <Section key={pairingId} label={label}>
        {series.map((snapshot, index) => (
          <SnapshotRow
            key={snapshot.id}
            snapshot={snapshot}
            isLatest={index === 0}
            onPress={() => onSelect(snapshot)}
          />
        ))}
      </Section>
    );
  });
};

export default SnapshotList;
