import { sql } from 'kysely';
import type { Database } from '../../../shared/database/database.ts';
import { VERSION } from '../../../shared/version.ts';
import { sha256 } from '../../../utils/hash.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import { membersByProvedContact } from '../../companies/members.ts';
import type { FileRow } from '../../imports/rows/file-row.ts';
import type { FeedRecord } from '../feed-records.ts';
import { keptListings } from '../kept-listings.ts';

/** Equal for two versions of a feed whose offers read the same, whatever their order, dates and unread tags. */
export async function hashOffers(rows: FileRow[]): Promise<string> {
  const hashes = await unhurried(rows, ({ line, ...row }) => sha256(JSON.stringify(row)));
  return sha256(hashes.sort().join());
}

/**
 * Equal while the same offers would be taken in the same way. A newly proved contact may be some offer's agent, a draft
 * may have been completed by hand, and a newer Kvadrat may read more.
 */
export async function hashCircumstances(db: Database, feed: FeedRecord): Promise<string> {
  const { url, companyId, sourceId } = feed;
  const team = companyId && [...(await membersByProvedContact(db, companyId))];
  const listings = await keptListings(db, feed)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(revision + 1) filter (where status = 'draft')`.as('draftRevisions'),
    ])
    .executeTakeFirst();
  return sha256(JSON.stringify([VERSION, url, companyId, sourceId, team, listings]));
}
