import { accountsApi } from './accounts/accounts-api.ts';
import { buildingsApi } from './buildings/buildings-api.ts';
import { cabinetApi } from './cabinet/cabinet-api.ts';
import { cityApi } from './city/city-api.ts';
import { companiesApi } from './companies/companies-api.ts';
import { conversationsApi } from './conversations/conversations-api.ts';
import { contractsApi } from './contracts/contracts-api.ts';
import { dealsApi } from './deals/deals-api.ts';
import { deskApi } from './desk/desk-api.ts';
import { favouritesApi } from './favourites/favourites-api.ts';
import { feedsApi } from './feeds/feeds-api.ts';
import { filesApi } from './files/files-api.ts';
import { importsApi } from './imports/imports-api.ts';
import { investmentApi } from './investment/investment-api.ts';
import { leasesApi } from './leases/leases-api.ts';
import { listingsApi } from './listings/listings-api.ts';
import { liveApi } from './live/live-api.ts';
import { measuresApi } from './measures/measures-api.ts';
import { notificationsApi } from './notifications/notifications-api.ts';
import { placesApi } from './places/places-api.ts';
import { priceRequestsApi } from './price-requests/price-requests-api.ts';
import { privacyApi } from './privacy/privacy-api.ts';
import { pushApi } from './push/push-api.ts';
import { savedSearchesApi } from './saved-searches/saved-searches-api.ts';
import { searchApi } from './search/search-api.ts';
import { shortlistsApi } from './shortlists/shortlists-api.ts';
import { siteApi } from './site/site-api.ts';
import { trustApi } from './trust/trust-api.ts';
import type { Endpoints } from './http/endpoint.ts';
import { viewingsApi } from './viewings/viewings-api.ts';

/** Every endpoint, by feature. The app imports each feature's own table, to keep its bundles small. */
export const api = {
  accounts: accountsApi,
  files: filesApi,
  listings: listingsApi,
  buildings: buildingsApi,
  favourites: favouritesApi,
  site: siteApi,
  live: liveApi,
  search: searchApi,
  places: placesApi,
  city: cityApi,
  deals: dealsApi,
  conversations: conversationsApi,
  viewings: viewingsApi,
  contracts: contractsApi,
  investment: investmentApi,
  leases: leasesApi,
  imports: importsApi,
  feeds: feedsApi,
  cabinet: cabinetApi,
  desk: deskApi,
  measures: measuresApi,
  priceRequests: priceRequestsApi,
  trust: trustApi,
  notifications: notificationsApi,
  push: pushApi,
  savedSearches: savedSearchesApi,
  companies: companiesApi,
  shortlists: shortlistsApi,
  privacy: privacyApi,
} as const satisfies Record<string, Endpoints>;
