import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(128));
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const FiniteNumberSchema = v.pipe(v.number(), v.finite());

export function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

export type Unsubscribe = () => void;

export interface Size {
  width: number;
  height: number;
}

export interface Option<Value> {
  value: Value;
  label: string;
}
