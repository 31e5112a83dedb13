import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageQuery } from '#shared/http/page';
import { found } from '#shared/http/refusal';
import type { Lease } from '#shared/leases/lease';
import { leaseActions } from '#shared/leases/lease-actions';
import { firstDayOf, lastDayOf, milestonesOf, rentOn, statusOn } from '#shared/leases/lease-course';
import { fullAddress } from '#shared/listings/headline';
import { moscowDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { Database, Tables } from '../../shared/database/database.ts';
import type { LeaseRow } from '../../shared/database/tables/leases.ts';
import { readByTime } from '../../shared/paging.ts';
import { isSharedLease, LANDLORD_NAME, leasesOf, sideIn } from '../access/lease-access.ts';

type ListedLease = LeaseRow &
  Pick<Lease, 'reletting' | 'unreadCount'> & { ownerName: string | null; tenantName: string | null };

/** The whole stays let even when the next lease's owner brings the listing back in turn. */
const RELETTING = sql<Lease['reletting']>`(
  select json_build_object('listingId', listings.id, 'status', status, 'availableFrom', available_from, 'isLet', is_let)
  from listings, lateral (select exists (
    select from deals where deals.listing_id = listings.id and stage in ('signed', 'completed')
      and deals.id is distinct from leases.deal_id and deals.created_at >= leases.created_at
      and (listings.status = 'archived' or coalesce(deals.terms -> 'areaM2', 'null') in ('null', deals.listing -> 'areaM2'))
    ) as is_let) since
  where listings.id = offer_listing_id and (status <> 'archived' or is_let))`;

function selectLeases(db: Database, actor: Actor): SelectQueryBuilder<Tables, 'leases', ListedLease> {
  const read = sql`(select message_count from deal_reads where deal_id = deals.id and user_id = ${actor.id})`;
  const unread = sql`select message_count - coalesce(${read}, 0) from deals where deals.id = leases.deal_id and origin = 'rent'`;
  return db
    .selectFrom('leases')
    .selectAll()
    .select([
      LANDLORD_NAME.as('ownerName'),
      sql<string | null>`(select name from users where users.id = tenant_id)`.as('tenantName'),
      RELETTING.as('reletting'),
      sql<number>`coalesce((${unread}), 0)`.as('unreadCount'),
    ])
    .where(leasesOf(actor));
}

function present(row: ListedLease, actor: Actor, now: Date): Lease {
  const [today, side] = [moscowDay(now), found(sideIn(row, actor))];
  const { title, areaM2, vat, vatPct } = row.premises;
  const standing = { ...row, side, isShared: isSharedLease(row) };
  const coming = milestonesOf(row, today);
  return {
    ...standing,
    reletting: side === 'owner' ? row.reletting : null,
    title,
    address: fullAddress(row.premises),
    areaM2,
    vat,
    vatPct,
    otherSideName: (side === 'owner' ? row.tenantName : row.ownerName) ?? row.otherSideName,
    status: statusOn(row, today),
    startDate: firstDayOf(row),
    endDate: lastDayOf(row),
    rent: rentOn(row, today),
    milestones: coming.filter((each) => each === coming.find(({ kind }) => kind === each.kind)),
    actions: leaseActions(standing, today),
  };
}

/** To a stranger the lease does not exist. */
export async function readLease(db: Database, actor: Actor, id: string, now: Date): Promise<Lease> {
  return present(found(await selectLeases(db, actor).where('id', '=', id).executeTakeFirst()), actor, now);
}

export async function listLeases(db: Database, actor: Actor, query: PageQuery, now: Date): Promise<Page<Lease>> {
  const page = await readByTime(selectLeases(db, actor), { first: 'newest', time: 'createdAt', id: 'id' }, query);
  return { ...page, items: page.items.map((row) => present(row, actor, now)) };
}
