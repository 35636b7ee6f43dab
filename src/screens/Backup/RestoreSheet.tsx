import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { describeFailure } from '../../i18n/describeFailure';
import type { Snapshot } from '../../types/backup';
import { hasItems } from '../../utils/backup/backupFormat';
import CountTiles from './CountTiles';
import type { Restore } from './useRestore';
import { useSnapshotTime } from './useSnapshotTime';

interface RestoreSheetProps {
  snapshot: Snapshot;
  restore: Restore;
}

/** Asks before a restore, then reports what it added. */
const RestoreSheet = ({ snapshot, restore }: RestoreSheetProps) => {
  const { t } = useTranslation();
  const time = useSnapshotTime(snapshot);
  const { isRunning, result, confirmRestore, closeSheet } = restore;

  if (result?.ok) {
    const { addedCounts, unreadableCount } = result.data;
    return (
      <Sheet
        isOpen
        title={t(
          hasItems(addedCounts)
            ? 'backup.restore.added'
            : 'backup.restore.nothingNew',
        )}
        onClose={closeSheet}
      >
        {hasItems(addedCounts) && <CountTiles counts={addedCounts} />}
        <Text tone="secondary" style={styles.centered}>
          {t('backup.restore.kept')}
        </Text>
        {unreadableCount > 0 && (
          <Notice
            message={t('backup.restore.unreadable', {
              amount: unreadableCount,
            })}
          />
        )}
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('backup.restore.title')} onClose={closeSheet}>
      <Text variant="label" style={styles.centered}>
        {`${time} · ${snapshot.deviceName}`}
      </Text>
      <CountTiles counts={snapshot.counts} />
      <Text tone="secondary" style={styles.centered}>
        {t('backup.restore.message')}
      </Text>
      {result && (
        <Notice
          tone="danger"
          message={
            result.error === 'notFound'
              ? t('backup.restore.replaced')
              : describeFailure(t, result)
          }
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          isDisabled={isRunning}
          onPress={closeSheet}
        />
        <Button
          label={t('backup.restore.confirm')}
          isBusy={isRunning}
          onPress={() => confirmRestore(snapshot)}
        />
      </ButtonRow>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default RestoreSheet;
