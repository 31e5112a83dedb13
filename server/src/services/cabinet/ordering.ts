import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { CabinetSort } from '#shared/cabinet/my-listing';
import { LISTING_STATUSES } from '#shared/listings/listing-workflow';
import { GivenInstant, Id, text } from '#shared/validation/fields';

interface SortKey {
  value: RawBuilder<string | number>;
  /** Of that value in a cursor. */
  shape: z.ZodType<string | number>;
}

interface Ordering {
  value: SortKey['value'];
  cursor: z.ZodType<readonly [string | number, string]>;
}

const byWords = (words: RawBuilder<unknown>): SortKey => ({ value: sql`btrim(lower(${words}))`, shape: text(1000) });

/** What the cabinet's rows are ordered by. A draft that lacks the figure comes last in either direction. */
export function orderingOf(sort: CabinetSort, order: 'asc' | 'desc', requestCount: RawBuilder<number>): Ordering {
  const last = sql.lit(order === 'asc' ? Number.MAX_SAFE_INTEGER : -1);
  const byNumber = (figure: RawBuilder<unknown>): SortKey => ({
    value: sql`coalesce((${figure})::float8, ${last})`,
    shape: z.number(),
  });
  const keys: Record<CabinetSort, SortKey> = {
    updatedAt: { value: sql`updated_at`, shape: GivenInstant.endsWith('Z') },
    title: byWords(sql`title`),
    status: byNumber(sql`array_position(${[...LISTING_STATUSES]}::text[], status::text)`),
    areaM2: byNumber(sql`area_m2`),
    price: byNumber(sql`price`),
    pricePerM2: byNumber(sql`price_per_m2`),
    viewCount: byNumber(sql`view_count`),
    favouriteCount: byNumber(sql`favourite_count`),
    requestCount: byNumber(requestCount),
  };
  const { value, shape } = keys[sort];
  return { value, cursor: z.tuple([shape, Id]).readonly() };
}
