import { accountRefusals } from './accounts/account-refusals.ts';
import { buildingRefusals } from './buildings/building-refusals.ts';
import { cabinetRefusals } from './cabinet/cabinet-refusals.ts';
import { companyRefusals } from './companies/company-refusals.ts';
import { conversationRefusals } from './conversations/conversation-refusals.ts';
import { dealRefusals } from './deals/deal-refusals.ts';
import { deskRefusals } from './desk/desk-refusals.ts';
import { favouriteRefusals } from './favourites/favourite-refusals.ts';
import { feedRefusals } from './feeds/feed-refusals.ts';
import { fileRefusals } from './files/file-refusals.ts';
import { importRefusals } from './imports/import-refusals.ts';
import { investmentRefusals } from './investment/investment-refusals.ts';
import { leaseRefusals } from './leases/lease-refusals.ts';
import { listingRefusals } from './listings/listing-refusals.ts';
import { placeRefusals } from './places/place-refusals.ts';
import { priceRequestRefusals } from './price-requests/price-request-refusals.ts';
import { savedSearchRefusals } from './saved-searches/saved-search-refusals.ts';
import { searchRefusals } from './search/search-refusals.ts';
import { shortlistRefusals } from './shortlists/shortlist-refusals.ts';
import { trustRefusals } from './trust/trust-refusals.ts';
import { commonRefusals } from './http/refusal-table.ts';

/** The status and message of every way in which the server says no. */
export const refusals = {
  ...commonRefusals,
  ...accountRefusals,
  ...fileRefusals,
  ...listingRefusals,
  ...buildingRefusals,
  ...favouriteRefusals,
  ...shortlistRefusals,
  ...searchRefusals,
  ...placeRefusals,
  ...dealRefusals,
  ...conversationRefusals,
  ...investmentRefusals,
  ...leaseRefusals,
  ...importRefusals,
  ...feedRefusals,
  ...cabinetRefusals,
  ...deskRefusals,
  ...priceRequestRefusals,
  ...trustRefusals,
  ...companyRefusals,
  ...savedSearchRefusals,
} as const;

export type RefusalCode = keyof typeof refusals;
