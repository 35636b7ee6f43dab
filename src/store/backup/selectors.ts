import { createSelector } from '@reduxjs/toolkit';
import type { BackupContent } from '../../types/backup';
import { countItems, hasItems } from '../../utils/backup/backupFormat';
import { selectActiveComputer } from '../computers/selectors';
import { selectIsConnected } from '../connection/selectors';
import type { RootState } from '../types';

export type BackupStatus =
  | 'empty'
  | 'running'
  | 'failed'
  | 'current'
  | 'offline'
  | 'pending';

export const selectBackupContent = createSelector(
  [
    (state: RootState) => state.layouts,
    (state: RootState) => state.macros,
    (state: RootState) => state.voiceCommands,
  ],
  (layouts, macros, voiceCommands): BackupContent => ({
    layouts: Object.values(layouts),
    macros: Object.values(macros),
    voiceCommands: Object.values(voiceCommands),
  }),
);

export const selectBackupCounts = createSelector(
  [selectBackupContent],
  countItems,
);

export function selectBackupStatus(state: RootState): BackupStatus {
  const { phase } = state.backupUpload;
  const isConnected = selectIsConnected(state);
  if (!hasItems(selectBackupCounts(state))) {
    return 'empty';
  }
  if (isConnected && phase !== 'idle') {
    return phase;
  }
  if (
    state.backup.backedUpPairingId === selectActiveComputer(state)?.pairingId
  ) {
    return 'current';
  }
  return isConnected ? 'pending' : 'offline';
}
