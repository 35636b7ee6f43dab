import type { TFunction } from 'i18next';
import { PERMISSIONS, type Failure } from '../types/result';

/** Returns the sentence that tells the user why the computer did not do something. */
export function describeFailure(
  t: TFunction,
  { error, detail }: Failure,
): string {
  if (error === 'permission') {
    return t(
      `results.permission.${
        PERMISSIONS.find(name => name === detail) ?? 'accessibility'
      }`,
    );
  }
  return t(`results.${error}`, { detail });
}
