import type { ActionOfKind } from '../../types/action';
import type { Plugin, PluginAction } from '../../types/plugin';

export function findPluginAction(
  plugins: readonly Plugin[],
  { pluginId, actionId }: ActionOfKind<'plugin'>['payload'],
): PluginAction | undefined {
  return plugins
    .find(({ id }) => id === pluginId)
    ?.actions.find(({ id }) => id === actionId);
}
