import {
  buildControl,
  buildFullLayout,
  buildLayout,
  buildMacro,
  buildMacroAction,
} from '../builders';
import type { LaunchOptions } from './PreviewApp';
import { APPS } from './StandInComputer';

const MACRO = buildMacro({ steps: [{ type: 'text', value: 'Restored' }] });
const MACRO_ACTION = buildMacroAction(MACRO.id);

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

export function buildFullLayouts(layoutCount: number) {
  return Array.from({ length: layoutCount }, (_, index) =>
    buildFullLayout({ id: `layout-${index}` }),
  );
}
