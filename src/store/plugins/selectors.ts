import { createSelector } from '@reduxjs/toolkit';
import type { ActionOfKind } from '../../types/action';
import type { Control } from '../../types/layout';
import type { Plugin } from '../../types/plugin';
import { findPluginAction } from '../../utils/actions/plugin';
import { selectActiveComputer } from '../computers/selectors';
import type { RootState } from '../types';

interface PluginControl {
  pluginName: string;
  /** The layout editor adds the id, position and size. */
  control: Omit<Control, 'id' | 'row' | 'col' | 'w' | 'h'>;
}

const NO_PLUGINS: Plugin[] = [];

/** Returns undefined until the active computer has reported its plugins once. */
function selectReportedPlugins(state: RootState): Plugin[] | undefined {
  const computer = selectActiveComputer(state);
  return computer && state.pluginLists[computer.id]?.plugins;
}

export function selectPlugins(state: RootState): Plugin[] {
  return selectReportedPlugins(state) ?? NO_PLUGINS;
}

export function selectPluginById(
  state: RootState,
  pluginId: string,
): Plugin | undefined {
  return selectPlugins(state).find(({ id }) => id === pluginId);
}

export function selectIsPluginActionMissing(
  state: RootState,
  payload: ActionOfKind<'plugin'>['payload'],
): boolean {
  const plugins = selectReportedPlugins(state);
  return plugins !== undefined && !findPluginAction(plugins, payload);
}

/** The ready-made controls of every installed plugin. */
export const selectPluginControls = createSelector([selectPlugins], plugins =>
  plugins.flatMap(plugin =>
    plugin.controls.map(({ action: actionId, ...control }): PluginControl => {
      const payload = { pluginId: plugin.id, actionId };
      const action = findPluginAction(plugins, payload);
      return {
        pluginName: plugin.name,
        control: {
          ...control,
          ...action?.range,
          icon: action?.icon,
          action: { kind: 'plugin', payload },
        },
      };
    }),
  ),
);
