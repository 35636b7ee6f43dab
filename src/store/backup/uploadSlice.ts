import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type UploadPhase = 'idle' | 'running' | 'failed';

const initialState: { phase: UploadPhase } = { phase: 'idle' };

export const backupUploadSlice = createSlice({
  name: 'backupUpload',
  initialState,
  reducers: {
    setUploadPhase(upload, { payload }: PayloadAction<UploadPhase>) {
      upload.phase = payload;
    },
  },
});

export const { setUploadPhase } = backupUploadSlice.actions;
