import type { Point } from '#shared/search/geometry';
import { FILTER_BOUNDS, type BoundedField, type SearchFilter } from '#shared/search/search-filter';
import { DAY } from '#shared/time/durations';
import { tag, type RankedField } from './entry.ts';
import { BoxRegion, CircleRegion, type Region } from './shards/regions.ts';
import { addressWords, fullFormOf, streetKey } from './words/streets.ts';
import { formsOf } from './words/word-forms.ts';
import { nameKey } from './words/words.ts';

export interface Range {
  field: RankedField;
  from: number;
  to: number;
}

/** A single term, or all the terms that begin with `head` and are accepted. */
export type TermPattern = string | { head: string; accepts: (term: string) => boolean };

/** A filter in the index's own terms. Search and saved searches both go through it. */
export interface Criteria {
  /** Each group needs one of its patterns. */
  terms: TermPattern[][];
  ranges: Range[];
  regions: Region[];
}

/** «склад в Казани» should find a text that says «Казань, склад», and «г. Казань» too. «без» and «не» are not here: they change the sense. */
const SMALL_WORDS = new Set('в во на у с со к по для под от до из за и или около возле рядом г м д'.split(' '));

const BOUNDS = Object.entries(FILTER_BOUNDS) as [BoundedField, (typeof FILTER_BOUNDS)[BoundedField]][];

function wordPattern(word: string, isLast: boolean): TermPattern {
  const forms = formsOf(word);
  if (forms.size === 1 && !isLast) return word;
  let head = word;
  for (const form of forms) while (!form.startsWith(head)) head = head.slice(0, -1);
  return { head, accepts: (term) => (isLast && term.startsWith(word)) || forms.has(term) };
}

/** Text without a word in it finds nothing. */
function wordGroups(text: string): TermPattern[][] {
  const typed = addressWords(text);
  if (typed.length === 0) return [[]];
  const telling = typed.filter((word) => !SMALL_WORDS.has(word));
  const words = new Set(telling.length > 0 ? telling : typed);
  const finished = new Set(typed.slice(0, -1));
  return [...words].map((word) => {
    const [pattern, fullForm] = [wordPattern(word, !finished.has(word)), fullFormOf(word)];
    return fullForm ? [pattern, fullForm] : [pattern];
  });
}

function termGroups(filter: SearchFilter): TermPattern[][] {
  const { q, city, metroStation, street, dealKind, types, features = [], tenanted } = filter;
  const groups: TermPattern[][] = [];
  if (street) groups.push([tag('street', streetKey(street))]);
  if (metroStation) groups.push([tag('metro', nameKey(metroStation))]);
  if (city) groups.push([tag('city', nameKey(city))]);
  if (types?.length) groups.push(types.map((type) => tag('type', type)));
  if (dealKind) groups.push([tag('deal', dealKind)]);
  if (tenanted !== undefined) groups.push([tag('tenanted', tenanted)]);
  for (const feature of features) groups.push([tag('has', feature)]);
  if (q) groups.push(...wordGroups(q));
  return groups;
}

function rangesOf(filter: SearchFilter, now: Date): Range[] {
  const ranges: Range[] = [];
  for (const [field, names] of BOUNDS) {
    const from = names.from && filter[names.from];
    const to = names.to && filter[names.to];
    if (from !== undefined || to !== undefined) ranges.push({ field, from: from ?? -Infinity, to: to ?? Infinity });
  }
  if (filter.addedWithinDays !== undefined)
    ranges.push({ field: 'publishedAt', from: now.getTime() - filter.addedWithinDays * DAY, to: Infinity });
  return ranges;
}

export function positionOf({ lat, lon }: SearchFilter): Point | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

export function criteriaOf(filter: SearchFilter, now: Date): Criteria {
  const { maxDistanceKm: radiusKm, bbox } = filter;
  const position = positionOf(filter);
  const regions: Region[] = [];
  if (position && radiusKm !== undefined) regions.push(new CircleRegion({ ...position, radiusKm }));
  if (bbox) regions.push(new BoxRegion(bbox));
  return { terms: termGroups(filter), ranges: rangesOf(filter, now), regions };
}
