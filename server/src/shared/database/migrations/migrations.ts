import { accounts } from './01-accounts.ts';
import { files } from './02-files.ts';
import { listings } from './03-listings.ts';
import { search } from './04-search.ts';
import { deals } from './05-deals.ts';
import { trust } from './06-trust.ts';
import { desk } from './07-desk.ts';
import { investment } from './08-investment.ts';
import { imports } from './09-imports.ts';
import { notifications } from './10-notifications.ts';
import { savedSearches } from './11-saved-searches.ts';
import { dealRevisions } from './12-deal-revisions.ts';
import { deskDecisions } from './13-desk-decisions.ts';
import { importSources } from './15-import-sources.ts';
import { vatRate } from './16-vat-rate.ts';
import { operations } from './17-operations.ts';
import { searchHistory } from './18-search-history.ts';
import { city } from './19-city.ts';
import { filterChanges } from './22-filter-changes.ts';
import { identities } from './23-identities.ts';
import { priceRequests } from './26-price-requests.ts';
import { companies } from './27-companies.ts';
import { feeds } from './28-feeds.ts';
import { buildings } from './29-buildings.ts';
import { shortlists } from './30-shortlists.ts';
import { dealParts } from './31-deal-parts.ts';
import { conversations } from './32-conversations.ts';
import { saferAccounts } from './33-safer-accounts.ts';
import { contracts } from './34-contracts.ts';
import { leases } from './35-leases.ts';
import { push } from './36-push.ts';
import { measures } from './40-measures.ts';
import { deskIndexes } from './45-desk-indexes.ts';
import { companyBuildings } from './46-company-buildings.ts';

/** Each is a list of SQL statements. They run in the order of their names; a released one never changes. */
export const migrations: Readonly<Record<string, readonly string[]>> = {
  '01-accounts': accounts,
  '02-files': files,
  '03-listings': listings,
  '04-search': search,
  '05-deals': deals,
  '06-trust': trust,
  '07-desk': desk,
  '08-investment': investment,
  '09-imports': imports,
  '10-notifications': notifications,
  '11-saved-searches': savedSearches,
  '12-deal-revisions': dealRevisions,
  '13-desk-decisions': deskDecisions,
  '15-import-sources': importSources,
  '16-vat-rate': vatRate,
  '17-operations': operations,
  '18-search-history': searchHistory,
  '19-city': city,
  '22-filter-changes': filterChanges,
  '23-identities': identities,
  '26-price-requests': priceRequests,
  '27-companies': companies,
  '28-feeds': feeds,
  '29-buildings': buildings,
  '30-shortlists': shortlists,
  '31-deal-parts': dealParts,
  '32-conversations': conversations,
  '33-safer-accounts': saferAccounts,
  '34-contracts': contracts,
  '35-leases': leases,
  '36-push': push,
  '40-measures': measures,
  '45-desk-indexes': deskIndexes,
  '46-company-buildings': companyBuildings,
};
