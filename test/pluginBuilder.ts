import type { Plugin } from '../src/types/plugin';

/** Returns a plugin with the press action `power` and the value action `brightness`. */
export function buildPlugin(): Plugin {
  return {
    id: 'lamp',
    name: 'Lamp',
    version: '1.0.0',
    permissions: [],
    settings: [],
    actions: [
      { id: 'power', name: 'Power' },
      {
        id: 'brightness',
        name: 'Brightness',
        icon: 'sun',
        range: { min: 3, max: 100, step: 1 },
      },
    ],
    controls: [{ type: 'slider', label: 'Lamp', action: 'brightness' }],
  };
}
