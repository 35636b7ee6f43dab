import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeckMessage } from '../../types/deck';

interface DeckStatus {
  isScreenFocused: boolean;
  message: DeckMessage | null;
  /** The request id of each running macro, by macro id. */
  macroRequestIds: Record<string, string | undefined>;
}

const initialState: DeckStatus = {
  isScreenFocused: true,
  message: null,
  macroRequestIds: {},
};

export const deckStatusSlice = createSlice({
  name: 'deckStatus',
  initialState,
  reducers: {
    setIsScreenFocused(status, { payload }: PayloadAction<boolean>) {
      status.isScreenFocused = payload;
    },
    setDeckMessage(status, { payload }: PayloadAction<DeckMessage | null>) {
      status.message = payload;
    },
    startMacroRun(
      status,
      { payload }: PayloadAction<{ macroId: string; requestId: string }>,
    ) {
      status.macroRequestIds[payload.macroId] = payload.requestId;
    },
    endMacroRun(status, { payload: macroId }: PayloadAction<string>) {
      delete status.macroRequestIds[macroId];
      if (
        status.message?.kind === 'macroRunning' &&
        status.message.macroId === macroId
      ) {
        status.message = null;
      }
    },
  },
});

export const {
  setIsScreenFocused,
  setDeckMessage,
  startMacroRun,
  endMacroRun,
} = deckStatusSlice.actions;
