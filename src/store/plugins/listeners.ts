import type { Unsubscribe } from '../../types/common';
import { PluginsMessageSchema } from '../../types/plugin';
import { selectActiveComputer } from '../computers/selectors';
import type { ListenerContext } from '../types';
import { savePluginList } from './slice';

export function startListeners({
  store,
  link,
}: ListenerContext): Unsubscribe[] {
  return [
    link.subscribe(PluginsMessageSchema, ({ plugins }) => {
      const computer = selectActiveComputer(store.getState());
      if (computer) {
        store.dispatch(savePluginList({ id: computer.id, plugins }));
      }
    }),
  ];
}
