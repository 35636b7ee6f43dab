import type { Action } from '../../../types/action';

/** Fields that do not decide which row of a list an action belongs to. */
const IGNORED_FIELDS = ['amount'];

function serializeAction({ kind, payload }: Action): string {
  const fields =
    'bundleId' in payload
      ? ['bundleId']
      : Object.keys(payload).filter(field => !IGNORED_FIELDS.includes(field));
  return kind + JSON.stringify(payload, fields.sort());
}

/** Compares without regard to the order of fields, a scroll amount, or the name beside a bundle id. */
export function isSameAction(first: Action, second: Action | null): boolean {
  return second !== null && serializeAction(first) === serializeAction(second);
}
