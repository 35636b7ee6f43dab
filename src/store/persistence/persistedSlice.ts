import type * as v from 'valibot';

/**
 * A top-level state key that is saved. A `record` slice is one storage record. A `collection` slice
 * maps ids to entities and has one record for each, which keeps records small and isolates damage.
 */
export interface PersistedSlice {
  name: string;
  kind: 'record' | 'collection';
  /** Validates the whole slice of a record, or one entity of a collection. */
  schema: v.GenericSchema;
}

export function persistRecord(
  name: string,
  schema: v.GenericSchema,
): PersistedSlice {
  return { name, kind: 'record', schema };
}

export function persistCollection(
  name: string,
  entitySchema: v.GenericSchema,
): PersistedSlice {
  return { name, kind: 'collection', schema: entitySchema };
}
