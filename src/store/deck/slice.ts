import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeckState, Pane, PaneIndex } from '../../types/deck';
import type { ComputerApp } from '../../types/query';
import { isSameToggle } from '../../utils/deck/toggles';

const EMPTY_PANE: Pane = { app: null, layoutId: null, isPinned: false };

const initialState: DeckState = {
  panes: [EMPTY_PANE, EMPTY_PANE],
  isSplit: false,
  focusedPaneIndex: 0,
  activeToggles: [],
};

type PaneAction<Payload> = PayloadAction<Payload & { paneIndex: PaneIndex }>;

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    showAppInPane(deck, { payload }: PaneAction<{ app: ComputerApp }>) {
      deck.panes[payload.paneIndex] = { ...EMPTY_PANE, app: payload.app };
    },
    /** Pins the layout. Showing it in the second pane turns Split on. */
    showLayoutInPane(
      deck,
      { payload: { layoutId, paneIndex } }: PaneAction<{ layoutId: string }>,
    ) {
      deck.panes[paneIndex] = { app: null, layoutId, isPinned: true };
      deck.isSplit ||= paneIndex === 1;
    },
    togglePin(deck, { payload: paneIndex }: PayloadAction<PaneIndex>) {
      deck.panes[paneIndex].isPinned = !deck.panes[paneIndex].isPinned;
    },
    clearPane(deck, { payload: paneIndex }: PayloadAction<PaneIndex>) {
      deck.panes[paneIndex] = EMPTY_PANE;
    },
    /** The new pane takes the focus, so the next app to come forward appears beside the current one. */
    toggleSplit(deck) {
      deck.isSplit = !deck.isSplit;
      deck.focusedPaneIndex = deck.isSplit ? 1 : 0;
      if (!deck.panes[1].isPinned) {
        deck.panes[1] = EMPTY_PANE;
      }
    },
    focusPane(deck, { payload: paneIndex }: PayloadAction<PaneIndex>) {
      deck.focusedPaneIndex = paneIndex;
    },
    flipToggle(deck, { payload: toggleName }: PayloadAction<string>) {
      const otherNames = deck.activeToggles.filter(
        name => !isSameToggle(name, toggleName),
      );
      const wasActive = otherNames.length < deck.activeToggles.length;
      deck.activeToggles = wasActive ? otherNames : [...otherNames, toggleName];
    },
  },
});

export const {
  showAppInPane,
  showLayoutInPane,
  togglePin,
  clearPane,
  toggleSplit,
  focusPane,
  flipToggle,
} = deckSlice.actions;
