import { createAction, createReducer } from '@reduxjs/toolkit';
import type { Theme, ThemeRecord, ThemeRevision } from '../../types/theme';

/** Saves each record that has a design, and deletes each that has none. */
export const storeThemeRecords = createAction<ThemeRecord[]>(
  'themes/storeThemeRecords',
);

export const themesReducer = createReducer<Record<string, Theme>>({}, builder =>
  builder.addCase(storeThemeRecords, (themes, { payload }) => {
    for (const { design, ...revision } of payload) {
      if (design) {
        themes[revision.id] = { ...revision, ...design, builtIn: false };
      } else {
        delete themes[revision.id];
      }
    }
  }),
);

/** Tombstones, which carry a deletion to every computer that the device connects to. */
export const deletedThemesReducer = createReducer<
  Record<string, ThemeRevision>
>({}, builder =>
  builder.addCase(storeThemeRecords, (deletedThemes, { payload }) => {
    for (const { design, ...revision } of payload) {
      if (design) {
        delete deletedThemes[revision.id];
      } else {
        deletedThemes[revision.id] = revision;
      }
    }
  }),
);
