import { persistRecord } from '../persistence/persistedSlice';
import { backupSlice, BackupStateSchema } from './slice';
import { backupUploadSlice } from './uploadSlice';

export const reducers = {
  backup: backupSlice.reducer,
  backupUpload: backupUploadSlice.reducer,
};
export const persistedSlices = [persistRecord('backup', BackupStateSchema)];
export { startListeners } from './listeners';
