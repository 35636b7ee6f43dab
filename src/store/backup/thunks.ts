import { i18n } from '../../i18n';
import type { ActivityTracker } from '../../services/ActivityTracker';
import { downloadBackup, uploadBackup } from '../../services/backupTransfer';
import type { BackupCounts, Snapshot } from '../../types/backup';
import type { Result } from '../../types/result';
import { countItems, hasItems } from '../../utils/backup/backupFormat';
import { planRestore } from '../../utils/backup/backupRestore';
import { selectActiveComputer } from '../computers/selectors';
import { addLayouts } from '../layouts/slice';
import { saveMacro } from '../macros/slice';
import type { AppThunk } from '../types';
import { saveVoiceCommand } from '../voice/slice';
import { selectBackupContent } from './selectors';
import { setBackedUpPairingId } from './slice';
import { setUploadPhase } from './uploadSlice';

export interface RestoreReport {
  addedCounts: BackupCounts;
  unreadableCount: number;
}

const IDLE_POLL_INTERVAL_MS = 500;

async function waitUntilIdle(
  activity: ActivityTracker,
  minIdleMs: number,
): Promise<void> {
  while (activity.getIdleDurationMs() < minIdleMs) {
    await new Promise<void>(resolve =>
      setTimeout(resolve, IDLE_POLL_INTERVAL_MS),
    );
  }
}

/** Uploads a snapshot. Each chunk waits until the user has been idle for `minIdleMs`. */
export function backUpDevice(minIdleMs = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { link, activity }) => {
    const content = selectBackupContent(getState());
    const computer = selectActiveComputer(getState());
    const isRunning = getState().backupUpload.phase === 'running';
    if (!computer || isRunning || !hasItems(countItems(content))) {
      return;
    }
    dispatch(setUploadPhase('running'));
    const result = await uploadBackup(link, content, () =>
      waitUntilIdle(activity, minIdleMs),
    );
    if (result.ok && selectBackupContent(getState()) === content) {
      dispatch(setBackedUpPairingId(computer.pairingId));
    }
    // The computer cancels an upload that began on an earlier connection.
    const hasFailed =
      !result.ok && !['disconnected', 'cancelled'].includes(result.error);
    dispatch(setUploadPhase(hasFailed ? 'failed' : 'idle'));
  };
}

/** Adds the snapshot's items to the device. A failed download adds nothing. */
export function restoreSnapshot(
  snapshot: Snapshot,
): AppThunk<Promise<Result<RestoreReport>>> {
  return async (dispatch, getState, { link }) => {
    const result = await downloadBackup(link, snapshot);
    if (!result.ok) {
      return result;
    }
    const { content, unreadableCount } = result.data;
    const additions = planRestore(
      content,
      selectBackupContent(getState()),
      name => i18n.t('backup.restoredName', { name }),
    );
    additions.macros.forEach(macro => dispatch(saveMacro(macro)));
    additions.voiceCommands.forEach(command =>
      dispatch(saveVoiceCommand(command)),
    );
    dispatch(addLayouts(additions.layouts));
    return {
      ok: true,
      data: { addedCounts: countItems(additions), unreadableCount },
    };
  };
}
