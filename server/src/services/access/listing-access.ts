import { sql, type RawBuilder } from 'kysely';
import { found, Refusal } from '#shared/http/refusal';
import type { Actor } from '../../shared/actor.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { buildingPhotosSeenBy, IS_PUBLIC_BUILDING_PHOTO } from './building-access.ts';
import { hasSameOwnerAs, inNameOf, isOwnerOf, ownedBy, rolesIn, seenBy, type Owned } from './ownership.ts';
import { shortlistsOf } from './shortlist-access.ts';

/** A draft is seen only by its owner and their company. To whoever may not see a listing, it does not exist. */
export function visibleTo(actor: Actor | null, row: ListingRow | undefined): ListingRow {
  const listing = found(row);
  const isSeen = rolesIn(listing, actor).some((role) => role !== 'curator' || listing.status !== 'draft');
  if (!isSeen && listing.status !== 'published') throw new Refusal('not_found');
  return listing;
}

/** Insiders see a listing's remarks, history and evidence, and their views are not counted. */
export function isInsider(listing: Owned, actor: Actor | null): boolean {
  return rolesIn(listing, actor).length > 0;
}

export function requireInsider(listing: Owned, actor: Actor): void {
  if (!isInsider(listing, actor)) throw new Refusal('not_found');
}

/** For a query on `files`. */
export const IS_PUBLIC_PHOTO = sql<boolean>`(exists (
  select from file_uses join listings on listings.id = holder_id
  where file_id = files.id and holder = 'listing' and status = 'published') or ${IS_PUBLIC_BUILDING_PHOTO})`;

/** For a query on `files`. Curators see a photo once it has been submitted. */
export function photosSeenBy(actor: Actor | null): RawBuilder<boolean> {
  if (!actor) return IS_PUBLIC_PHOTO;
  return sql`(${inNameOf(actor.id)} or ${IS_PUBLIC_PHOTO} or ${buildingPhotosSeenBy(actor)} or exists (
    select from file_uses where file_id = files.id
    and (${actor.id}::uuid = any(reader_ids) or (${actor.role === 'curator'} and holder in ('revision', 'deal'))
      or (holder = 'shortlist' and holder_id in ${shortlistsOf(actor.id)})
      or exists (select from listings where listings.id = holder_id and ${seenBy(actor)})
      or exists (select from deals where deals.id = holder_id and ${ownedBy(actor)}))))`;
}

/** For a query on `files`. A listing may show the uploads of its side, and whatever its owner's other listings have shown. */
export function photosOpenTo(listing: Owned): RawBuilder<boolean> {
  return sql`(${isOwnerOf(listing, 'ownerId')} or exists (
    select from file_uses join listings on listings.id = holder_id where file_id = files.id and ${hasSameOwnerAs(listing)}))`;
}
