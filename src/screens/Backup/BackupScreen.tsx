import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SummaryLayout from '../../components/SummaryLayout';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import { selectBackupStatus } from '../../store/backup/selectors';
import { backUpDevice } from '../../store/backup/thunks';
import { selectIsConnected } from '../../store/connection/selectors';
import DeviceSection from './DeviceSection';
import ExplanationSection from './ExplanationSection';
import ListPlaceholder from './ListPlaceholder';
import RestoreSheet from './RestoreSheet';
import SnapshotList from './SnapshotList';
import { useRestore } from './useRestore';

const BackupScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectBackupStatus);
  const isConnected = useAppSelector(selectIsConnected);
  const { result, reload } = useComputerQuery('backups');
  const restore = useRestore(reload);

  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === 'running') {
      reload();
    }
    previousStatus.current = status;
  }, [status, reload]);

  return (
    <Screen
      title={t('backup.title')}
      bottomBar={
        <Button
          label={t('backup.backUpNow')}
          isDisabled={!isConnected || status === 'empty'}
          isBusy={status === 'running'}
          onPress={() => dispatch(backUpDevice())}
        />
      }
    >
      <SummaryLayout summary={<DeviceSection status={status} />}>
        {result?.ok && result.data.length > 0 ? (
          <SnapshotList snapshots={result.data} onSelect={restore.openSheet} />
        ) : (
          <Section label={t('backup.list.title')}>
            <Card>
              <ListPlaceholder result={result} onReload={reload} />
            </Card>
          </Section>
        )}
        <ExplanationSection />
      </SummaryLayout>
      {restore.snapshot && (
        <RestoreSheet snapshot={restore.snapshot} restore={restore} />
      )}
    </Screen>
  );
};

export default BackupScreen;
