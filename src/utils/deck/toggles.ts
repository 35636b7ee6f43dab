import type { Control } from '../../types/layout';

/** Returns the name of the state that `control` toggles, or null if it is not a toggle key. */
export function getToggleName(control: Control): string | null {
  return control.behavior === 'toggle'
    ? control.toggleName?.trim() || control.label.trim() || control.id
    : null;
}

/** Stores the label that a toggle uses as its name, so that a new label does not break the macros that read it. */
export function storeToggleName(control: Control): Control {
  const toggleName = getToggleName(control);
  return toggleName === null || toggleName === control.id
    ? control
    : { ...control, toggleName };
}

export function isSameToggle(firstName: string, secondName: string): boolean {
  const normalizeName = (name: string) =>
    name.toLowerCase().replace(/\s+/g, ' ');
  return normalizeName(firstName) === normalizeName(secondName);
}
