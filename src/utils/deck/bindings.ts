import type { Action, ActionTarget } from '../../types/action';
import type { Control } from '../../types/layout';
import type { VisiblePane } from './panes';

interface Binding {
  id: string;
  action: Action;
  target?: ActionTarget;
}

const BOUND_TYPES: Control['type'][] = ['knob', 'slider', 'pad'];
const SCROLL_ACTION: Action = { kind: 'scroll', payload: { axis: 'both' } };

/** A trackpad has a second binding, for scrolling with two fingers. */
export function getScrollBindingId(controlId: string): string {
  return `${controlId}/scroll`;
}

function listControlBindings(
  { id, type, action }: Control,
  target?: ActionTarget,
): Binding[] {
  if (!action || !BOUND_TYPES.includes(type)) {
    return [];
  }
  return action.kind === 'pointer'
    ? [
        { id, action },
        { id: getScrollBindingId(id), action: SCROLL_ACTION },
      ]
    : [{ id, action, target }];
}

/** Returns the `controls` of a bind message. A layout that both panes show is bound once. */
export function listBindings(panes: VisiblePane[]): Binding[] {
  const bindings = panes.flatMap(({ layout, target }) =>
    layout.controls.flatMap(control => listControlBindings(control, target)),
  );
  return [...new Map(bindings.map(binding => [binding.id, binding])).values()];
}
