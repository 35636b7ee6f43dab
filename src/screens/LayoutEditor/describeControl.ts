import type { TFunction } from 'i18next';
import type { Control } from '../../types/layout';

/** Returns the label, or the type of a control that has none. */
export function getControlName(t: TFunction, { label, type }: Control): string {
  return label.trim() || t(`layoutEditor.type.${type}`);
}

export function describeControlPosition(
  t: TFunction,
  control: Control,
): string {
  return t('layoutEditor.canvas.control', {
    name: getControlName(t, control),
    row: control.row + 1,
    column: control.col + 1,
    width: control.w,
    height: control.h,
  });
}
