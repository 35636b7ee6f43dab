import type { Action } from '../../types/action';
import type { Layout } from '../../types/layout';
import type { VoiceCommand } from '../../types/voiceCommand';

interface MacroUsage {
  layouts: Layout[];
  voiceCommands: VoiceCommand[];
}

/** Returns those of `candidates` that run the macro `macroId`. */
export function findMacroUsage(
  macroId: string,
  candidates: MacroUsage,
): MacroUsage {
  const runsMacro = ({ action }: { action?: Action }) =>
    action?.kind === 'macro' && action.payload.macroId === macroId;
  return {
    layouts: candidates.layouts.filter(({ controls }) =>
      controls.some(runsMacro),
    ),
    voiceCommands: candidates.voiceCommands.filter(runsMacro),
  };
}
