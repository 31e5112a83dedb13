import { sql } from 'kysely';
import type { Duplicate } from '#shared/desk/flags';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { haveSameOwner, OWNER_COLUMNS } from '../../access/ownership.ts';
import { withSamePhoto } from './same-photo.ts';
import { inSamePlace, IS_ON_OFFER } from './same-place.ts';

const MOST = 10;

async function withSameNumber(db: Database, { id, cadastralNumber, dealKind }: ListingRow): Promise<string[]> {
  if (cadastralNumber === null) return [];
  const rows = await db
    .selectFrom('listings')
    .select('id')
    .where('cadastralNumber', 'is not', null)
    .where(sql<boolean>`cadastral_key(cadastral_number) = cadastral_key(${cadastralNumber})`)
    .where('dealKind', '=', dealKind)
    .where(IS_ON_OFFER)
    .where('id', '!=', id)
    .limit(MOST)
    .execute();
  return rows.map((row) => row.id);
}

/** One flag for each other listing, those with the most reasons first. */
export async function duplicateFlags(db: Database, listing: ListingRow): Promise<Duplicate[]> {
  const [byNumber, metres, byPhoto] = await Promise.all([
    withSameNumber(db, listing),
    inSamePlace(db, listing),
    withSamePhoto(db, listing),
  ]);
  const reasons = new Map<string, Duplicate['reasons']>();
  const note = (reason: Duplicate['reasons'][number], ids: Iterable<string>): void => {
    for (const id of ids) reasons.set(id, [...(reasons.get(id) ?? []), reason]);
  };
  note('cadastral_number', byNumber);
  note('place', metres.keys());
  note('photo', byPhoto);
  const strongest = [...reasons].sort(([, a], [, b]) => b.length - a.length).slice(0, MOST);
  if (strongest.length === 0) return [];

  const others = await db
    .selectFrom('listings')
    .select(['id', 'title', 'status', ...OWNER_COLUMNS])
    .where(sql<boolean>`id = any(${strongest.map(([id]) => id)}::uuid[])`)
    .execute();
  return strongest.flatMap(([listingId, why]) =>
    others
      .filter(({ id }) => id === listingId)
      .map((other) => ({
        kind: 'duplicate' as const,
        listingId,
        title: other.title,
        status: other.status,
        isSameOwner: haveSameOwner(other, listing),
        reasons: why,
        distanceM: metres.get(listingId) ?? null,
      })),
  );
}
