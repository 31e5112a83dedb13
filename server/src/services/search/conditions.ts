import type { RankedField, TAGS } from './fields.ts';
import type { PlaceName } from './gazetteer.ts';
import type { PackedId } from './shards/id-column.ts';
import type { Region } from './shards/regions.ts';

/** A single term, or all the terms that begin with `head` and are accepted. */
export type WordPattern = string | { head: string; accepts: (term: string) => boolean };

/** Also any of some terms, among the listings that have one more. */
export type TermPattern = WordPattern | { anyOf: string[]; within: string };

export interface NumberRange {
  field: RankedField;
  from: number;
  to: number;
}

/** A filter in the index's own terms. A listing must meet every part. */
export interface Criteria {
  /** Each group needs one of its patterns. */
  terms: TermPattern[][];
  ranges: NumberRange[];
  /** The ranges of numbers that shrink with the area. One part of a divisible listing must meet them all. */
  partRanges: NumberRange[];
  regions: Region[];
  exceptIds: PackedId[];
}

/** What one filter asks, if it is in use. */
export type Condition = Partial<Criteria> | undefined;

export type TagName = keyof typeof TAGS | PlaceName['kind'];

/** A fact as a term. No word can be mistaken for one, since words have no punctuation. */
export function tag(name: TagName, value: string | boolean): string {
  return `#${name}:${String(value)}`;
}

/** One value, or several as alternatives. `keyOf` spells a value as the index does. */
export function anyOf<Value extends string | boolean>(
  name: TagName,
  wanted: Value | Value[] | undefined,
  keyOf: (value: Value) => string = String,
): Condition {
  if (wanted === undefined || wanted === '') return undefined;
  const tags = (Array.isArray(wanted) ? wanted : [wanted]).map((value) => tag(name, keyOf(value)));
  return tags.length > 0 ? { terms: [tags] } : undefined;
}

export function allOf(name: TagName, wanted: readonly string[] | undefined): Condition {
  return wanted && { terms: wanted.map((value) => [tag(name, value)]) };
}

/** Inclusive. A number that is not stated is within no bounds. */
export function between(field: RankedField, from?: number, to?: number): Condition {
  if (from === undefined && to === undefined) return undefined;
  return { ranges: [{ field, from: from ?? -Infinity, to: to ?? Infinity }] };
}

/** As `between`, for a number of which a part has its share. */
export function partBetween(field: 'areaM2' | 'price' | 'allInPrice', from?: number, to?: number): Condition {
  const partRanges = between(field, from, to)?.ranges;
  return partRanges && { partRanges };
}

export function inside(region: Region | undefined): Condition {
  return region && { regions: [region] };
}

export function together(conditions: readonly Condition[]): Criteria {
  const all: Criteria = { terms: [], ranges: [], partRanges: [], regions: [], exceptIds: [] };
  for (const condition of conditions) {
    if (condition?.terms) all.terms.push(...condition.terms);
    if (condition?.ranges) all.ranges.push(...condition.ranges);
    if (condition?.partRanges) all.partRanges.push(...condition.partRanges);
    if (condition?.regions) all.regions.push(...condition.regions);
    if (condition?.exceptIds) all.exceptIds.push(...condition.exceptIds);
  }
  return all;
}
