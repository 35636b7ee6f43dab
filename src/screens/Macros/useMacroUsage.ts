import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUserLayouts } from '../../store/layouts/selectors';
import { selectVoiceCommands } from '../../store/voice/selectors';
import { findMacroUsage } from '../../utils/macros/macroUsage';

export function useMacroUsage(macroId: string) {
  const usage = findMacroUsage(macroId, {
    layouts: useAppSelector(selectUserLayouts),
    voiceCommands: useAppSelector(selectVoiceCommands),
  });
  return {
    ...usage,
    isUsed: usage.layouts.length + usage.voiceCommands.length > 0,
  };
}
