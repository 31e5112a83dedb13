import { dealsApi } from '#shared/deals/deals-api';
import { favouritesApi } from '#shared/favourites/favourites-api';
import { searchApi } from '#shared/search/search-api';
import { loadCity } from '../city/small-city.ts';
import type { Marketplace } from '../open-marketplace.ts';

/** A little of the main job: a published listing, a returned one, a favourite, a deal with a message, a city, an empty search, unsent mail. */
export async function fillMarketplace({ owner, seeker, curator, publish, services }: Marketplace) {
  await loadCity(services);
  const listing = await publish({ title: 'Склад "Юг" \\ у МКАД', type: 'warehouse', areaM2: 75.5 });
  await curator.returnListing(await owner.submitListing(), 'Wrong area');
  await seeker.call(favouritesApi.add, { params: { listingId: listing.id } });
  await seeker.call(searchApi.list, { query: { city: 'Тверь' } });
  await services.emptySearches.write();
  const deal = await seeker.call(dealsApi.start, { body: { listingId: listing.id } });
  await owner.call(dealsApi.accept, { params: deal });
  await seeker.call(dealsApi.sendMessage, { params: deal, body: { text: 'Когда можно посмотреть?' } });
}
