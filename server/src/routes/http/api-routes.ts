import { accountsRoutes } from './accounts.ts';
import { buildingsRoutes } from './buildings.ts';
import { cabinetRoutes } from './cabinet.ts';
import { cityRoutes } from './city.ts';
import { companiesRoutes } from './companies.ts';
import { conversationsRoutes } from './conversations.ts';
import { contractsRoutes } from './contracts.ts';
import { dealsRoutes } from './deals.ts';
import { measuresRoutes } from './measures.ts';
import { deskRoutes } from './desk.ts';
import { favouritesRoutes } from './favourites.ts';
import { feedsRoutes } from './feeds.ts';
import { filesRoutes } from './files.ts';
import { importsRoutes } from './imports.ts';
import { investmentRoutes } from './investment.ts';
import { leasesRoutes } from './leases.ts';
import { listingsRoutes } from './listings.ts';
import { liveRoutes } from './live.ts';
import { notificationsRoutes } from './notifications.ts';
import { placesRoutes } from './places.ts';
import { priceRequestsRoutes } from './price-requests.ts';
import { privacyRoutes } from './privacy.ts';
import { pushRoutes } from './push.ts';
import { savedSearchesRoutes } from './saved-searches.ts';
import { searchRoutes } from './search.ts';
import { sharedLinksRoutes } from './shared-links.ts';
import { shortlistsRoutes } from './shortlists.ts';
import { siteRoutes } from './site.ts';
import { trustRoutes } from './trust.ts';
import { viewingsRoutes } from './viewings.ts';

export const API_ROUTES = [
  accountsRoutes,
  buildingsRoutes,
  cabinetRoutes,
  cityRoutes,
  companiesRoutes,
  conversationsRoutes,
  contractsRoutes,
  dealsRoutes,
  deskRoutes,
  measuresRoutes,
  favouritesRoutes,
  filesRoutes,
  importsRoutes,
  feedsRoutes,
  investmentRoutes,
  leasesRoutes,
  listingsRoutes,
  liveRoutes,
  notificationsRoutes,
  placesRoutes,
  priceRequestsRoutes,
  privacyRoutes,
  pushRoutes,
  savedSearchesRoutes,
  searchRoutes,
  sharedLinksRoutes,
  shortlistsRoutes,
  siteRoutes,
  trustRoutes,
  viewingsRoutes,
];
