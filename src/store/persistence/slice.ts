import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageReport } from './RecordStorage';

const initialState: StorageReport = { unreadableKeys: [], unsavedKeys: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStorageReport: (_, { payload }: PayloadAction<StorageReport>) => payload,
  },
  selectors: {
    selectUnreadableRecordCount: report => report.unreadableKeys.length,
    selectHasUnsavedRecords: report => report.unsavedKeys.length > 0,
  },
});

export const { setStorageReport } = storageSlice.actions;
export const { selectUnreadableRecordCount, selectHasUnsavedRecords } =
  storageSlice.selectors;
