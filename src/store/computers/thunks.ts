import type { Credentials } from '../../services/link/noise';
import { deletePairToken, savePairToken } from '../../services/pairTokens';
import type { Address, Computer } from '../../types/computer';
import { updateSettings } from '../settings/slice';
import type { AppThunk } from '../types';
import { selectActiveComputer } from './selectors';
import { deleteComputer, saveComputer } from './slice';

/** Stores a confirmed pairing and makes its computer the active one. */
export function storePairing(
  { computerId, pairingId, pairToken }: Credentials,
  name: string,
  address: Address,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const replaced: Computer | undefined = getState().computers[computerId];
    await savePairToken(services.secrets, pairingId, pairToken);
    dispatch(
      saveComputer({
        id: computerId,
        pairingId,
        name,
        ...address,
        lastSeen: new Date().toISOString(),
      }),
    );
    dispatch(updateSettings({ activeComputerId: computerId }));
    if (replaced) {
      await deletePairToken(services.secrets, replaced.pairingId);
    }
  };
}

/** Deletes the pair token, and revokes it on the computer if that is connected. */
export function forgetComputer(computer: Computer): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, link }) => {
    if (selectActiveComputer(getState())?.id === computer.id) {
      await link.request({ t: 'unpair' });
    }
    await deletePairToken(services.secrets, computer.pairingId);
    dispatch(deleteComputer(computer.id));
  };
}

/** Records that the active computer answered just now. */
export function updateActiveComputer(changes: Partial<Computer>): AppThunk {
  return (dispatch, getState) => {
    const computer = selectActiveComputer(getState());
    if (computer) {
      dispatch(
        saveComputer({
          ...computer,
          ...changes,
          lastSeen: new Date().toISOString(),
        }),
      );
    }
  };
}
