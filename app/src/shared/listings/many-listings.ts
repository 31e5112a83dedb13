import type { MyListings } from '#shared/cabinet/my-listing';

const MOST_OF_A_PRIVATE_OWNER = 20;

/** Somebody with this many needs an agency's tools, even without a company. */
export function hasManyListings(page: Pick<MyListings, 'counts'> | undefined): boolean {
  return Object.values(page?.counts ?? {}).reduce((sum, count) => sum + count, 0) > MOST_OF_A_PRIVATE_OWNER;
}
