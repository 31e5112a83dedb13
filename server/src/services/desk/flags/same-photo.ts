import { sql } from 'kysely';
import type { Database } from '../../../shared/database/database.ts';
import type { ListingRow } from '../../../shared/database/tables/listings.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import { isOutsiderTo } from '../../access/ownership.ts';
import { looksSame, mirrored, nearbyKeys } from '../../files/photo-look.ts';
import { IS_NOT_OTHER_UNIT } from './other-units.ts';

/** A stock photo may be on thousands of listings. A few of them make the point. */
const MOST_PER_KEY = 20;
const MOST_PER_FILE = 5;

/** Something that was found for one of the listings. */
interface Found {
  listingId: string;
  id: string;
}

/** Each listing's photos, as they are and mirrored. */
async function looksOf(
  db: Database,
  listings: ListingRow[],
): Promise<{ listingId: string; lookHash: string; keys: string[] }[]> {
  const photos = await db
    .selectFrom('files')
    .select(['id', 'lookHash'])
    .where(sql<boolean>`id = any(${listings.flatMap(({ photos }) => photos)}::uuid[])`)
    .execute();
  const looks = await unhurried(photos, ({ id, lookHash: plain }) =>
    (plain ? [plain, mirrored(plain)] : []).map((lookHash) => ({ id, lookHash, keys: nearbyKeys(lookHash) })),
  );
  const byPhoto = Map.groupBy(looks.flat(), ({ id }) => id);
  return listings.flatMap(({ id: listingId, photos }) =>
    photos.flatMap((id) => byPhoto.get(id) ?? []).map((look) => ({ ...look, listingId })),
  );
}

/** Other owners' files that look like one of a listing's photos. */
async function copiesOf(db: Database, listings: ListingRow[]): Promise<Found[]> {
  const looks = await looksOf(db, listings);
  if (looks.length === 0) return [];
  const { rows } = await sql<Found & { look: number; lookHash: string }>`
    select own.id as listing_id, look::int - 1 as look, alike.*
    from jsonb_array_elements(${JSON.stringify(looks)}::text::jsonb) with ordinality looks (its, look)
    join listings own on own.id = (its ->> 'listingId')::uuid, jsonb_array_elements_text(its -> 'keys') key, lateral (
      select id, look_hash from files
      where look_hash is not null and left(look_hash, 8) collate "C" = key and ${isOutsiderTo('own', 'files.ownerId')}
      limit ${MOST_PER_KEY}) alike`.execute(db);
  const copies = await unhurried(rows, (row) =>
    looksSame(looks[row.look]?.lookHash ?? '', row.lookHash) ? [row] : [],
  );
  return copies.flat();
}

/** Archived listings count too, since an old offer is where a fake gets its photos. Drafts are private. */
export async function withSamePhoto(db: Database, listings: ListingRow[]): Promise<Found[]> {
  const copies = await copiesOf(db, listings);
  if (copies.length === 0) return [];
  const { rows } = await sql<Found>`
    select distinct own.id as listing_id, uses.holder_id as id
    from unnest(${copies.map(({ listingId }) => listingId)}::uuid[], ${copies.map(({ id }) => id)}::uuid[]) copies (own_id, copy)
    join listings own on own.id = own_id, lateral (
      select holder_id from file_uses
      where file_id = copy and holder = 'listing'
        and (select status <> 'draft' and ${IS_NOT_OTHER_UNIT} from listings where id = holder_id)
      limit ${MOST_PER_FILE}) uses`.execute(db);
  return rows;
}
