import { sql } from 'kysely';
import type { Work } from '../../shared/work.ts';

/** What is left after a signed part costs less, which a shortlist would otherwise show as a cut in the price. */
export async function restateAddedPrices(
  { tx }: Work,
  listingId: string,
  restM2: number,
  wholeM2: number,
): Promise<void> {
  await tx
    .updateTable('shortlistItems')
    .set({ addedPrice: sql`round(added_price::numeric * ${restM2}::numeric / ${wholeM2}::numeric, 2)` })
    .where('listingId', '=', listingId)
    .execute();
}
