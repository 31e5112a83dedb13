import { randomUUID } from 'node:crypto';
import type { SecondLook, SweepingChange } from '#shared/imports/import';
import type { FactName } from '#shared/listings/listing-facts';
import type { KnownListing } from '../../cabinet/known-listings.ts';
import { pick, type PlannedRow } from './plan-row.ts';

const FACTS: Record<SweepingChange['what'], FactName[]> = {
  price: ['price'],
  area: ['areaM2'],
  place: ['address', 'city', 'lat', 'lon'],
};

/** Fewer are taken in at a glance. */
const FEWEST = 3;
const EXAMPLES = 3;

/** A misread column changes nearly every listing at once, which a real update seldom does. Filling a blank alters nothing. */
export function secondLookAt(rows: PlannedRow[], fromSource: KnownListing[]): SecondLook | null {
  const live = fromSource.filter(({ status }) => status === 'published' || status === 'in_review');
  const of = new Set([...live.map(({ id }) => id), ...rows.flatMap(({ listingId }) => listingId ?? [])]).size;
  const changed = rows.filter(({ outcome }) => outcome === 'changed');
  const changes = (Object.keys(FACTS) as SweepingChange['what'][]).flatMap((what) => {
    const alteredIn = ({ before }: PlannedRow): FactName[] => FACTS[what].filter((name) => before[name]);
    const altered = changed.filter((row) => alteredIn(row).length > 0);
    if (altered.length < FEWEST || altered.length * 2 <= of) return [];
    const examples = altered.slice(0, EXAMPLES).map((row) => ({
      line: row.line,
      before: pick(row.before, alteredIn(row)),
      after: pick(row.listing, [...alteredIn(row), 'dealKind']),
    }));
    return { what, count: altered.length, of, examples };
  });
  return changes.length > 0 ? { key: randomUUID(), changes } : null;
}
