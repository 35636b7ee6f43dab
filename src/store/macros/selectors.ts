import { createSelector } from '@reduxjs/toolkit';
import type { Macro } from '../../types/macro';
import type { RootState } from '../types';

/** Sorted by name. */
export const selectMacros = createSelector(
  [(state: RootState) => state.macros],
  macros =>
    Object.values(macros).sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
);

export const selectMacroById = (
  state: RootState,
  macroId: string,
): Macro | undefined => state.macros[macroId];
