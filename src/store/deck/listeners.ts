import { createSelector } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../types/common';
import { ControlErrorMessageSchema } from '../../types/deck';
import { SceneRenamedMessageSchema } from '../../types/messages';
import { createFailure } from '../../services/link/Link';
import { listBindings } from '../../utils/deck/bindings';
import { selectIsConnected } from '../connection/selectors';
import { observeState, observeStateTimeout } from '../observeState';
import type { ListenerContext } from '../types';
import { followFrontApp, followLayoutChanges } from './paneListeners';
import { renameScene } from './renameScene';
import { selectDeckMessage, selectVisiblePanes } from './selectors';
import { setDeckMessage } from './statusSlice';

export const MESSAGE_DURATION_MS = 4000;

/** Null while disconnected, so that each new connection receives the bindings. */
const selectBindings = createSelector(
  [selectVisiblePanes, selectIsConnected],
  (panes, isConnected) => (isConnected ? listBindings(panes) : null),
);

export function startListeners({
  store,
  link,
}: ListenerContext): Unsubscribe[] {
  return [
    followLayoutChanges(store),
    ...followFrontApp(store),
    observeStateTimeout(
      store,
      selectDeckMessage,
      message => (message ? MESSAGE_DURATION_MS : undefined),
      () => store.dispatch(setDeckMessage(null)),
    ),
    observeState(store, selectBindings, controls => {
      if (controls) {
        link.send({ t: 'bind', controls });
      }
    }),
    link.subscribe(SceneRenamedMessageSchema, ({ from, to }) =>
      store.dispatch(renameScene(from, to)),
    ),
    link.subscribe(
      ControlErrorMessageSchema,
      ({ controlId, error, detail }) => {
        // The last movement of a drag can arrive after a layout change has unbound its control.
        if (
          selectBindings(store.getState())?.some(({ id }) => id === controlId)
        ) {
          const failure = createFailure(error, detail);
          store.dispatch(setDeckMessage({ kind: 'failure', failure }));
        }
      },
    ),
  ];
}
