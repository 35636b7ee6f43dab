import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** At up to 3 bytes a UTF-16 unit, this stays below the 2 MB that Android can read back. */
const MAX_RECORD_LENGTH = 500_000;

/** Throws unless the record could be loaded again, so that a bad value never replaces a good one. */
export function encodeRecord(schema: v.GenericSchema, data: unknown): string {
  v.assert(schema, data);
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new Error(
      `record length must be at most ${MAX_RECORD_LENGTH}, received ${text.length}`,
    );
  }
  return text;
}

/** Throws if `text` is not JSON, has another format version, or does not match `schema`. */
export function decodeRecord(schema: v.GenericSchema, text: string): unknown {
  return v.parse(
    v.object({ formatVersion: v.literal(FORMAT_VERSION), data: schema }),
    JSON.parse(text),
  ).data;
}
