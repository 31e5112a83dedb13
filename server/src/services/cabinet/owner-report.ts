import { sql } from 'kysely';
import * as z from 'zod';
import type { OwnerReport } from '#shared/cabinet/owner-report';
import { found } from '#shared/http/refusal';
import { CompleteFacts } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import { SUPPLIER_NAME } from '../access/suppliers.ts';
import { presentListing } from '../listings/listing-rows.ts';
import type { Search } from '../search/search.ts';
import { interestByDay } from './interest.ts';
import { selectMyListings } from './my-listings.ts';

type DealFigures = Pick<OwnerReport, 'viewingCount' | 'offerCount' | 'bestOffer' | 'openDealCount'>;

const { dealKind, type, lat, lon, areaM2 } = CompleteFacts.shape;
const Premises = z.object({ dealKind, type, lat, lon, areaM2 });

/** An offer made before a change of deal kind cannot be compared with today's price, so it is left out. */
async function dealFigures(db: Database, listing: ListingRow, firstDay: string, now: Date): Promise<DealFigures> {
  const since = `${firstDay}T00:00:00+03:00`;
  const { rows } = await sql<DealFigures>`
    with its as (select id, is_open, listing ->> 'dealKind' as deal_kind from deals where listing_id = ${listing.id})
    select count(*) as offer_count, max(price) as best_offer,
      (select count(*) from its where is_open) as open_deal_count,
      (select count(*) from appointments
        where (deal_id in (select id from its)
          or conversation_id in (select id from conversations where listing_id = ${listing.id}))
        and purpose = 'viewing' and status = 'accepted' and starts_at between ${since} and ${now}) as viewing_count
    from deal_offers join its on its.id = deal_id
    where proposed_as = 'seeker' and created_at >= ${since} and deal_kind = ${listing.dealKind}`.execute(db);
  return found(rows[0]);
}

export async function readOwnerReport(
  needs: Pick<Core, 'db' | 'clock'> & { search: Search },
  actor: Actor,
  id: string,
): Promise<OwnerReport> {
  const { db, clock, search } = needs;
  const mine = selectMyListings(db, actor, { ids: [id] });
  const listing = found(await mine.selectAll().select(SUPPLIER_NAME.as('supplier')).executeTakeFirst());
  const days = await interestByDay(needs, actor, id);
  const premises = Premises.safeParse(listing).data;
  const author = await db.selectFrom('users').select(['name', 'phone']).where('id', '=', actor.id).executeTakeFirst();
  return {
    listing: presentListing(listing, actor),
    days,
    ...(await dealFigures(db, listing, found(days[0]).day, clock.now())),
    similar: premises ? await search.similar({ ...premises, exceptId: id }) : null,
    preparedBy: { ...found(author), supplier: listing.supplier },
  };
}
