import { sql } from 'kysely';
import type { Duplicate } from '#shared/desk/flags';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { haveSameOwner, OWNER_COLUMNS } from '../../access/ownership.ts';
import { withSamePhoto } from './same-photo.ts';
import { IN_SAME_PLACE, IS_ON_OFFER } from './same-place.ts';

const MOST = 10;

const WITH_SAME_NUMBER = sql<string[] | null>`(
  select json_agg(id) from (
    select id from listings
    where cadastral_number is not null and cadastral_key(cadastral_number) = cadastral_key(own.cadastral_number)
      and deal_kind = own.deal_kind and ${IS_ON_OFFER} and id <> own.id
    limit ${sql.lit(MOST)}) alike)`;

type Suspect = Pick<Duplicate, 'listingId' | 'reasons' | 'distanceM'>;

/** One for each other listing, those with the most reasons first. */
function strongest(byNumber: string[], metres: Record<string, number>, byPhoto: string[]): Suspect[] {
  const reasons = new Map<string, Duplicate['reasons']>();
  const note = (reason: Duplicate['reasons'][number], ids: string[]): void => {
    for (const id of ids) reasons.set(id, [...(reasons.get(id) ?? []), reason]);
  };
  note('cadastral_number', byNumber);
  note('place', Object.keys(metres));
  note('photo', byPhoto);
  return [...reasons]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST)
    .map(([listingId, why]) => ({ listingId, reasons: why, distanceM: metres[listingId] ?? null }));
}

async function suspectsOf(db: Database, listings: ListingRow[]): Promise<Map<string, Suspect[]>> {
  const [rows, byPhoto] = await Promise.all([
    db
      .selectFrom('listings as own')
      .select(['id', WITH_SAME_NUMBER.as('byNumber'), IN_SAME_PLACE.as('metres')])
      .where(sql<boolean>`id = any(${listings.map(({ id }) => id)}::uuid[])`)
      .execute(),
    withSamePhoto(db, listings),
  ]);
  return new Map(
    rows.map(({ id, byNumber, metres }) => {
      const photos = byPhoto.filter(({ listingId }) => listingId === id).map((other) => other.id);
      return [id, strongest(byNumber ?? [], metres ?? {}, photos)];
    }),
  );
}

/** The flags of each listing, in the same order. */
export async function duplicateFlags(db: Database, listings: ListingRow[]): Promise<Duplicate[][]> {
  const suspects = await suspectsOf(db, listings);
  const ids = [...suspects.values()].flat().map(({ listingId }) => listingId);
  if (ids.length === 0) return listings.map(() => []);

  const others = await db
    .selectFrom('listings')
    .select(['id', 'title', 'status', ...OWNER_COLUMNS])
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const byId = new Map(others.map((other) => [other.id, other]));
  return listings.map((listing) =>
    (suspects.get(listing.id) ?? []).flatMap((suspect) => {
      const other = byId.get(suspect.listingId);
      if (!other) return [];
      const { title, status } = other;
      return { kind: 'duplicate' as const, ...suspect, title, status, isSameOwner: haveSameOwner(other, listing) };
    }),
  );
}
