import { DEFAULT_PAUSE_MS } from '../../constants/macros';
import type { Step } from '../../types/macro';

export const PALETTE_TYPES = ['key', 'text', 'pause', 'action', 'if'] as const;

export type PaletteType = (typeof PALETTE_TYPES)[number];

/** What each tile of the palette inserts. An action step comes from the action picker. */
export const NEW_STEPS: Record<Exclude<PaletteType, 'action'>, Step[]> = {
  key: [{ type: 'key', value: '' }],
  text: [{ type: 'text', value: '' }],
  pause: [{ type: 'pause', ms: DEFAULT_PAUSE_MS }],
  if: [
    { type: 'if', condition: { field: 'frontApp', equals: '' } },
    { type: 'end' },
  ],
};
