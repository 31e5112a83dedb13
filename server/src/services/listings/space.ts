import { sql, type Expression, type RawBuilder } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { formatArea } from '#shared/language/numbers';
import type { Database } from '../../shared/database/database.ts';
import type { ListingRow } from '../../shared/database/tables/listings.ts';

/**
 * The area that deals may share: the last approved one, or less if an edit that still waits says so. Areas are added
 * and compared as decimals, in which 0.1 + 0.2 fits into 0.3.
 */
export function areaOnOffer(listingId: string | Expression<unknown>): RawBuilder<number> {
  return sql`least(
    (select area_m2::numeric from listings where listings.id = ${listingId}),
    (select (facts ->> 'areaM2')::numeric from listing_revisions
      where listing_revisions.listing_id = ${listingId} and decision = 'approved' order by revision desc limit 1))`;
}

export async function spaceOf(db: Database, listingId: string): Promise<{ areaM2: number; reservedM2: number }> {
  const reserved = sql`select sum((terms ->> 'areaM2')::numeric) from deals where listing_id = ${listingId} and is_reserved`;
  return db
    .selectNoFrom([
      sql<number>`${areaOnOffer(listingId)}::float8`.as('areaM2'),
      sql<number>`coalesce((${reserved}), 0)::float8`.as('reservedM2'),
    ])
    .executeTakeFirstOrThrow();
}

/** An owner cannot take away the parts that deals have reserved in a locked listing. */
export async function requireRoomForReserved(db: Database, listing: ListingRow, areaM2: number | null): Promise<void> {
  if (areaM2 === listing.areaM2) return;
  const { reservedM2 } = await spaceOf(db, listing.id);
  if ((areaM2 ?? 0) >= reservedM2) return;
  const problem = {
    en: `Deals have reserved ${formatArea(reservedM2, 'en')}, so it cannot be less`,
    ru: `Сделками забронировано ${formatArea(reservedM2, 'ru')}, меньше указать нельзя`,
  };
  throw new Refusal('invalid', { fields: { areaM2: problem } });
}
