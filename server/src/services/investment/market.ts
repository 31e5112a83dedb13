import { found } from '#shared/http/refusal';
import type { Market } from '#shared/investment/investment-api';
import type { Database } from '../../shared/database/database.ts';
import { publishedCards } from '../listings/cards.ts';
import type { Search } from '../search/search.ts';

export async function marketOf({ db, search }: { db: Database; search: Search }, id: string): Promise<Market> {
  const { dealKind, type, lat, lon, areaM2 } = found((await publishedCards(db, [id])).get(id));
  const like = { type, lat, lon, areaM2, exceptId: id };
  const [similar, rents] = await Promise.all([
    search.similar({ ...like, dealKind }),
    dealKind === 'sale' ? search.similar({ ...like, dealKind: 'rent' }) : null,
  ]);
  return { similar, rents };
}
