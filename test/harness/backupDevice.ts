import type { Action } from '../../src/types/action';
import { buildControl, buildLayout, buildMacro } from '../builders';
import type { LaunchOptions } from './PreviewApp';
import { APPS } from './StandInComputer';

const MACRO = buildMacro({ steps: [{ type: 'text', value: 'Restored' }] });
const MACRO_ACTION: Action = { kind: 'macro', payload: { macroId: MACRO.id } };

/** A device whose key "Publish" and phrase "Go live" run a macro that types "Restored". */
export const BACKUP_DEVICE: LaunchOptions = {
  macros: [MACRO],
  layouts: [
    buildLayout({
      appBundleIds: [APPS.stickies.bundleId],
      controls: [buildControl({ label: 'Publish', action: MACRO_ACTION })],
    }),
  ],
  records: {
    'voiceCommands/voice-1': {
      id: 'voice-1',
      phrase: 'Go live',
      action: MACRO_ACTION,
    },
  },
};

/** Each layout is about 16 kB of JSON. */
export function buildFullLayouts(layoutCount: number) {
  const controls = Array.from({ length: 96 }, (_, index) =>
    buildControl({
      id: `control-${index}`.padEnd(36, '-'),
      row: index % 8,
      col: Math.floor(index / 8),
    }),
  );
  return Array.from({ length: layoutCount }, (_, index) =>
    buildLayout({ id: `layout-${index}`, rows: 8, cols: 12, controls }),
  );
}
