import type { TFunction } from 'i18next';
import {
  formatKey,
  isSpecialKey,
  listStrokeKeys,
  type Stroke,
} from '../../utils/actions/shortcut';

/** Returns the name that a screen reader speaks for a modifier or key. */
export function describeKeyName(t: TFunction, name: string): string {
  return isSpecialKey(name) ? t(`actions.keys.${name}`) : formatKey(name);
}

export function describeStroke(t: TFunction, stroke: Stroke): string {
  return listStrokeKeys(stroke)
    .map(name => describeKeyName(t, name))
    .join(' ');
}
