import { sql } from 'kysely';
import { FACT_NAMES } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Database } from '../../shared/database/database.ts';
import { jsonFields } from '../../shared/database/prepared.ts';
import type { ListingSource } from '../../shared/database/tables/imports.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { inBatches } from '../../utils/batches.ts';
import { selectMyListings, type Selection } from './my-listings.ts';

const FIELDS = [...FACT_NAMES, 'id', 'companyId', 'status', 'revision', 'submittedAt', 'buildingName'] as const;

export type KnownListing = Pick<ListingRow, (typeof FIELDS)[number]> & {
  sourceId: string | null;
  externalId: string | null;
  source: ListingSource | null;
};

/** A listing has some sixty fields, which come far quicker as JSON than as columns. */
const SELECTED = sql.raw(jsonFields([...FIELDS, 'sourceId', 'externalId', 'source']));

/** Reading this many takes a few milliseconds. */
const BATCH = 50;

/** The owner's listings, oldest change first. */
export async function knownListings(db: Database, actor: Actor, filter: Selection = {}): Promise<KnownListing[]> {
  const { ids } = await selectMyListings(db, actor, filter)
    .select(sql<string | null>`string_agg(id::text, ',' order by updated_at, id)`.as('ids'))
    .executeTakeFirstOrThrow();
  // The subquery keeps the search on the ids, whatever the statistics of a growing table say.
  const wanted = selectMyListings(db, actor, { ...filter, ids: undefined })
    .leftJoin('listingSources', 'listingId', 'id')
    .selectAll()
    .where(sql<boolean>`id = wanted_id`)
    .limit(1);
  const known: KnownListing[] = [];
  for await (const batch of inBatches(ids?.split(',') ?? [], BATCH)) {
    const { rows } = await sql<{ listing: KnownListing }>`
      select to_json(known) as listing
      from unnest(${batch}::uuid[]) with ordinality as batch (wanted_id, place),
        lateral (select ${SELECTED} from ${wanted} as listing) as known
      order by place`.execute(db);
    known.push(...rows.map(({ listing }) => listing));
  }
  return known;
}
