import type { TFunction } from 'i18next';
import type { Control, Layout } from '../../types/layout';
import { createEmptyLayout } from '../../utils/layouts/layoutDrafts';

const PERCENT_RANGE = { min: 0, max: 100, step: 1 };

const SAMPLE_CONTROLS = [
  { id: 'brush', type: 'key', row: 0, col: 0, icon: 'brush' },
  { id: 'crop', type: 'key', row: 0, col: 1, icon: 'crop' },
  { id: 'play', type: 'key', row: 1, col: 0, icon: 'play' },
  { id: 'light', type: 'key', row: 1, col: 1, icon: 'sun' },
  { id: 'knob', type: 'knob', row: 0, col: 2, w: 2, h: 2, ...PERCENT_RANGE },
  { id: 'slider', type: 'slider', row: 0, col: 4, h: 2, ...PERCENT_RANGE },
] as const;

/** Returns four keys, a knob and a slider, none of which has an action. */
export function createSampleLayout(t: TFunction): Layout {
  const controls = SAMPLE_CONTROLS.map(
    (control): Control => ({
      w: 1,
      h: 1,
      ...control,
      label: t(`themes.editor.sample.${control.id}`),
    }),
  );
  return { ...createEmptyLayout(''), rows: 2, cols: 5, controls };
}
