import type { ColumnType } from 'kysely';

/** A `timestamptz(3)`. It is read as ISO text in UTC, which is what replies carry. */
export type Time<Missing extends null = never> = ColumnType<
  string | Missing,
  Date | string | Missing,
  Date | string | Missing
>;

/** A `jsonb`. Write `JSON.stringify(value)`, since drivers would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;

/** A `jsonb` with a default. */
export type OptionalJson<Value> = ColumnType<Value, string | undefined, string>;

const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

/** How both drivers read the types on which their defaults differ, by type id. */
export const COLUMN_PARSERS: Readonly<Record<number, (text: string) => unknown>> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};
