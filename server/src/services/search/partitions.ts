import { sql, type Expression } from 'kysely';
import type { DealKind } from '#shared/listings/listing-facts';
import type { Entry } from './entry.ts';

/** What one shard holds: a deal kind, from one longitude up to another. */
interface Partition {
  dealKind: DealKind;
  west: number;
  east: number;
}

/**
 * Strips with about equal shares of a market that is three tenths in Moscow, an eighth in Saint Petersburg, and
 * elsewhere follows the population.
 */
const BORDERS = [30.34, 36.2, 37.51, 37.6, 37.7, 37.9, 40, 44.5, 50, 60.5, 85];

function strips(dealKind: DealKind, borders: number[]): Partition[] {
  return [-Infinity, ...borders].map((west, index) => ({ dealKind, west, east: borders[index] ?? Infinity }));
}

/** Nearly every search names a deal kind and most name a place, so it has work in few shards. Sales are half as many as rents. */
export const PARTITIONS = [
  ...strips('rent', BORDERS),
  ...strips(
    'sale',
    BORDERS.filter((_, index) => index % 2 === 1),
  ),
];

export const SHARD_NUMBERS = [...PARTITIONS.keys()];

/** None for a row that was given no place or deal kind by hand. */
export function shardNumberOf({ dealKind, numbers: { lon } }: Entry): number | undefined {
  const number = PARTITIONS.findIndex((partition) => lon < partition.east && dealKind === partition.dealKind);
  return number < 0 ? undefined : number;
}

/** Those of an index's shards that can hold a deal kind. */
export function shardsFor<Shard>(shards: readonly Shard[], wanted: DealKind | undefined): readonly Shard[] {
  return wanted ? shards.filter((_, number) => PARTITIONS[number]?.dealKind === wanted) : shards;
}

/** A condition on `listings`. */
export function isInShard(number: number): Expression<boolean> {
  const { dealKind, west, east } = PARTITIONS[number] as Partition;
  return sql`status = 'published' and deal_kind = ${dealKind} and lon >= ${west} and lon < ${east}`;
}
