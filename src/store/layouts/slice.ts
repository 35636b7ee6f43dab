import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Layout } from '../../types/layout';
import { excludePatterns } from '../../utils/layouts/layoutSelection';

const initialState: Record<string, Layout> = {};

export const layoutsSlice = createSlice({
  name: 'layouts',
  initialState,
  reducers: {
    /** Stores the layout and removes its apps from every other user layout. */
    saveLayout(layouts, { payload }: PayloadAction<Layout>) {
      // Reading the original state avoids creating an Immer draft of every layout.
      Object.values(original(layouts) ?? {}).forEach(({ id, appBundleIds }) => {
        const remaining = excludePatterns(appBundleIds, payload.appBundleIds);
        if (remaining.length < appBundleIds.length) {
          layouts[id].appBundleIds = remaining;
        }
      });
      layouts[payload.id] = payload;
    },
    /** Stores many layouts in one update. The caller ensures that no app is in two layouts. */
    addLayouts(layouts, { payload }: PayloadAction<Layout[]>) {
      for (const layout of payload) {
        layouts[layout.id] = layout;
      }
    },
    deleteLayout(layouts, { payload: id }: PayloadAction<string>) {
      delete layouts[id];
    },
  },
});

export const { saveLayout, addLayouts, deleteLayout } = layoutsSlice.actions;
