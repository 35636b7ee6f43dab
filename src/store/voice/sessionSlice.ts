import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../services/speech';
import type { VoiceSession } from '../../types/voiceCommand';

interface VoiceInputState {
  permission: PermissionStatus;
  session: VoiceSession;
}

const initialState: VoiceInputState = {
  permission: 'undetermined',
  session: { phase: 'idle' },
};

export const voiceInputSlice = createSlice({
  name: 'voiceInput',
  initialState,
  reducers: {
    setMicrophonePermission(
      voiceInput,
      { payload }: PayloadAction<PermissionStatus>,
    ) {
      voiceInput.permission = payload;
    },
    setVoiceSession(voiceInput, { payload }: PayloadAction<VoiceSession>) {
      voiceInput.session = payload;
    },
  },
});

export const { setMicrophonePermission, setVoiceSession } =
  voiceInputSlice.actions;
