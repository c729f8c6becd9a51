import * as v from 'valibot';

export type Schema<Output> = v.GenericSchema<unknown, Output>;

export function buildIntegerSchema(min = -Infinity, max = Infinity) {
  return v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));
}

export const integerSchema = buildIntegerSchema();
export const nonNegativeIntegerSchema = buildIntegerSchema(0);
export const positiveIntegerSchema = buildIntegerSchema(1);

/** SQLite returns a boolean as 0 or 1. */
export const sqlBooleanSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform((value) => value === 1),
);
