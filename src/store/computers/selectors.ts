import { createSelector } from '@reduxjs/toolkit';
import type { Computer } from '../../types/computer';
import type { RootState } from '../types';

export const selectComputers = createSelector(
  [(state: RootState) => state.computers],
  computers =>
    Object.values(computers).sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
);

/** Falls back to any paired computer when the selected one has been forgotten. */
export function selectActiveComputer(state: RootState): Computer | undefined {
  const computers = selectComputers(state);
  return (
    computers.find(({ id }) => id === state.settings.activeComputerId) ??
    computers[0]
  );
}

/** False also for a stored computer that says it no longer knows this device. */
export function selectIsPairedWith(
  state: RootState,
  computerId: string,
): boolean {
  const connection = state.connection.state;
  const isRevoked =
    connection.status === 'reconnecting' &&
    connection.failure === 'unknownPairing' &&
    selectActiveComputer(state)?.id === computerId;
  return computerId in state.computers && !isRevoked;
}
