import { loadPairToken } from '../../services/pairTokens';
import { selectActiveComputer } from '../computers/selectors';
import type { AppThunk, RootState } from '../types';
import { selectIsAppInForeground } from './selectors';
import { setConnectionState } from './slice';

/** The link closes in the background, where timers stop and the system can drop the socket unnoticed. */
export function selectTargetPairingId(state: RootState): string | undefined {
  return selectIsAppInForeground(state)
    ? selectActiveComputer(state)?.pairingId
    : undefined;
}

/** Ends the current connection and connects to the active computer, without waiting for a backoff. */
export function connectToActiveComputer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, connection }) => {
    connection.setTarget(null);
    const computer = selectActiveComputer(getState());
    if (!computer || !selectIsAppInForeground(getState())) {
      return;
    }
    const { id: computerId, pairingId, host, port } = computer;
    const [pairToken, deviceName] = await Promise.all([
      loadPairToken(services.secrets, pairingId).catch(() => null),
      services.device.getName(),
    ]);
    if (selectTargetPairingId(getState()) !== pairingId) {
      return;
    }
    if (pairToken) {
      connection.setTarget({
        credentials: { computerId, pairingId, pairToken },
        address: { host, port },
        deviceName,
      });
    } else {
      // A system backup restores the computer's record to a new device, but not its keychain entry.
      dispatch(
        setConnectionState({
          status: 'reconnecting',
          failure: 'unknownPairing',
        }),
      );
    }
  };
}
