import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VoiceCommand } from '../../types/voiceCommand';

const initialState: Record<string, VoiceCommand> = {};

export const voiceCommandsSlice = createSlice({
  name: 'voiceCommands',
  initialState,
  reducers: {
    saveVoiceCommand(voiceCommands, { payload }: PayloadAction<VoiceCommand>) {
      voiceCommands[payload.id] = payload;
    },
    deleteVoiceCommand(voiceCommands, { payload: id }: PayloadAction<string>) {
      delete voiceCommands[id];
    },
  },
});

export const { saveVoiceCommand, deleteVoiceCommand } =
  voiceCommandsSlice.actions;
