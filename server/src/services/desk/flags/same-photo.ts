import { sql } from 'kysely';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { isNotOwnerOf } from '../../access/ownership.ts';
import { looksSame, mirrored, nearbyKeys } from '../../files/photo-look.ts';
import { isNotOtherUnitOf } from './other-units.ts';

/** A stock photo may be on thousands of listings. A few of them make the point. */
const MOST_PER_KEY = 20;
const MOST_PER_FILE = 5;

/** Other owners' files that look like one of this listing's photos. */
async function copiesOf(db: Database, listing: ListingRow): Promise<string[]> {
  const own = await db
    .selectFrom('files')
    .select('lookHash')
    .where(sql<boolean>`id = any(${listing.photos}::uuid[])`)
    .execute();
  const looks = own
    .flatMap(({ lookHash }) => (lookHash ? [lookHash, mirrored(lookHash)] : []))
    .map((lookHash) => ({ lookHash, keys: nearbyKeys(lookHash) }));
  if (looks.length === 0) return [];

  const { rows } = await sql<{ id: string; key: string; lookHash: string }>`
    select key, alike.* from unnest(${looks.flatMap(({ keys }) => keys)}::text[]) key, lateral (
      select id, look_hash from files
      where look_hash is not null and left(look_hash, 8) collate "C" = key and ${isNotOwnerOf(listing, 'ownerId')}
      limit ${MOST_PER_KEY}) alike`.execute(db);
  return rows
    .filter((row) => looks.some(({ lookHash, keys }) => keys.includes(row.key) && looksSame(lookHash, row.lookHash)))
    .map(({ id }) => id);
}

/** Archived listings count too, since an old offer is where a fake gets its photos. Drafts are private. */
export async function withSamePhoto(db: Database, listing: ListingRow): Promise<string[]> {
  const copies = await copiesOf(db, listing);
  if (copies.length === 0) return [];
  const { rows } = await sql<{ holderId: string }>`
    select distinct uses.holder_id from unnest(${copies}::uuid[]) copy, lateral (
      select holder_id from file_uses
      where file_id = copy and holder = 'listing'
        and (select status <> 'draft' and ${isNotOtherUnitOf(listing)} from listings where id = holder_id)
      limit ${MOST_PER_FILE}) uses`.execute(db);
  return rows.map(({ holderId }) => holderId);
}
