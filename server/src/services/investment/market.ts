import { found } from '#shared/http/refusal';
import type { Market } from '#shared/investment/market';
import type { Core } from '../../shared/core.ts';
import { publishedCards } from '../listings/cards.ts';
import type { Search } from '../search/search.ts';
import { signedMedian } from './signed-median.ts';

export async function marketOf({ db, clock, search }: Core & { search: Search }, id: string): Promise<Market> {
  const { dealKind, type, lat, lon, areaM2 } = found((await publishedCards(db, [id])).get(id));
  const like = { type, lat, lon, areaM2, exceptId: id };
  const [similar, rents] = await Promise.all([
    search.similar({ ...like, dealKind }),
    dealKind === 'sale' ? search.similar({ ...like, dealKind: 'rent' }) : null,
  ]);
  return { similar, rents, signed: await signedMedian(db, { ...like, dealKind }, clock.now()) };
}
