import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VoiceSettings } from '../../types/voiceCommand';

const initialState: VoiceSettings = { allowsOnlineRecognition: false };

export const voiceSettingsSlice = createSlice({
  name: 'voiceSettings',
  initialState,
  reducers: {
    setAllowsOnlineRecognition(settings, { payload }: PayloadAction<boolean>) {
      settings.allowsOnlineRecognition = payload;
    },
  },
});

export const { setAllowsOnlineRecognition } = voiceSettingsSlice.actions;
