import { v4 as createUuid } from 'uuid';

/** Returns a random lower-case UUID. */
export function createId(): string {
  return createUuid();
}
