import { buildControl, buildLayout } from '../../../test/builders';
import type { Action } from '../../types/action';
import { findMacroUsage } from './macroUsage';

describe('findMacroUsage', () => {
  test('returns only the layouts and voice commands that run the macro', () => {
    const actions = ['macro-1', 'macro-2'].map(
      (macroId): Action => ({ kind: 'macro', payload: { macroId } }),
    );
    const layouts = [...actions, undefined].map(action =>
      buildLayout({ controls: [buildControl(), buildControl({ action })] }),
    );
    const voiceCommands = actions.map(action => ({
      id: 'command-1',
      phrase: 'go',
      action,
    }));

    expect(findMacroUsage('macro-2', { layouts, voiceCommands })).toEqual({
      layouts: [layouts[1]],
      voiceCommands: [voiceCommands[1]],
    });
  });
});
