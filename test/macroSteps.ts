import type { Step } from '../src/types/macro';

export const ELSE_STEP: Step = { type: 'else' };
export const END_STEP: Step = { type: 'end' };
export const IF_STEP: Step = {
  type: 'if',
  condition: {
    field: 'frontApp',
    equals: 'com.adobe.Photoshop',
    appName: 'Photoshop',
  },
};

export const buildKeyStep = (value = 'cmd+s'): Step => ({ type: 'key', value });
export const buildTextStep = (value: string): Step => ({ type: 'text', value });
export const buildPauseStep = (ms: number): Step => ({ type: 'pause', ms });

/** Saves, then exports one way in Photoshop and another way elsewhere. */
export function buildExportSteps(pauseMs: number): Step[] {
  return [
    buildKeyStep('cmd+s'),
    IF_STEP,
    buildKeyStep('alt+shift+cmd+w'),
    buildPauseStep(pauseMs),
    buildTextStep('hero-banner@2x'),
    ELSE_STEP,
    buildKeyStep('shift+cmd+e'),
    END_STEP,
  ];
}
