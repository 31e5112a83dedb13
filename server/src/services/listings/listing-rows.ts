import type { Updateable } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import type { Listing } from '#shared/listings/listing';
import { listingActions } from '#shared/listings/listing-workflow';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { isInsider, visibleTo } from '../access/listing-access.ts';
import { rolesIn } from '../access/ownership.ts';

export type ListingUpdate = Updateable<Tables['listings']>;

function selectListing(db: Database, id: string, lock: boolean): Promise<ListingRow | undefined> {
  return db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export async function findVisibleListing(db: Database, actor: Actor | null, id: string): Promise<ListingRow> {
  return visibleTo(actor, await selectListing(db, id, false));
}

export async function lockVisibleListing({ tx }: Work, actor: Actor, id: string): Promise<ListingRow> {
  return visibleTo(actor, await selectListing(tx, id, true));
}

/** For steps that the service takes itself, whoever can see the listing. */
export async function lockListing({ tx }: Work, id: string): Promise<ListingRow> {
  return found(await selectListing(tx, id, true));
}

export function requireRevision(listing: ListingRow, revision: number): void {
  if (listing.revision !== revision) throw new Refusal('stale_revision');
}

export function saveListing({ tx, now }: Work, id: string, update: ListingUpdate): Promise<ListingRow> {
  return tx
    .updateTable('listings')
    .set({ ...update, updatedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A listing as this viewer gets it. */
export function presentListing(listing: ListingRow, actor: Actor | null): Listing {
  const remarks = isInsider(listing, actor) ? {} : { curatorRemark: null, fieldRemarks: {} };
  return { ...listing, ...remarks, actions: listingActions(listing, rolesIn(listing, actor)) };
}
