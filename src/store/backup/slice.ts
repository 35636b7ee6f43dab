import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const BackupStateSchema = v.object({
  // The pairing whose computer has the device's current data. Any change resets it to null.
  backedUpPairingId: v.nullable(v.string()),
});

const initialState: v.InferOutput<typeof BackupStateSchema> = {
  backedUpPairingId: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setBackedUpPairingId(backup, { payload }: PayloadAction<string | null>) {
      backup.backedUpPairingId = payload;
    },
  },
});

export const { setBackedUpPairingId } = backupSlice.actions;
