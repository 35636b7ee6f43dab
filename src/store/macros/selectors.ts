import { createSelector } from '@reduxjs/toolkit';
import type { Macro } from '../../types/macro';
import { getToggleName, isSameToggle } from '../../utils/deck/toggles';
import { selectBuiltInLayouts, selectUserLayouts } from '../layouts/selectors';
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

export const selectMacroDraftById = (
  state: RootState,
  macroId: string,
): Macro | undefined => state.macroDrafts[macroId];

/** The name of each toggle that a condition can read, once. */
export const selectToggleNames = createSelector(
  [selectUserLayouts, selectBuiltInLayouts],
  (userLayouts, builtInLayouts) =>
    [...userLayouts, ...builtInLayouts]
      .flatMap(({ controls }) => controls.map(getToggleName))
      .filter(name => name !== null)
      .filter(
        (name, index, names) =>
          names.findIndex(other => isSameToggle(name, other)) === index,
      ),
);
