import type { Kysely } from 'kysely';
import type { AccountsTables } from './tables/accounts.ts';
import type { BuildingsTables } from './tables/buildings.ts';
import type { CityTables } from './tables/city.ts';
import type { CompaniesTables } from './tables/companies.ts';
import type { ConversationsTables } from './tables/conversations.ts';
import type { ContractsTables } from './tables/contracts.ts';
import type { DealsTables } from './tables/deals.ts';
import type { DeskTables } from './tables/desk.ts';
import type { FeedsTables } from './tables/feeds.ts';
import type { FilesTables } from './tables/files.ts';
import type { ImportsTables } from './tables/imports.ts';
import type { InvestmentTables } from './tables/investment.ts';
import type { LeasesTables } from './tables/leases.ts';
import type { ListingsTables } from './tables/listings.ts';
import type { NotificationsTables } from './tables/notifications.ts';
import type { PriceRequestsTables } from './tables/price-requests.ts';
import type { PushTables } from './tables/push.ts';
import type { SavedSearchesTables } from './tables/saved-searches.ts';
import type { SearchTables } from './tables/search.ts';
import type { ShortlistsTables } from './tables/shortlists.ts';
import type { TrustTables } from './tables/trust.ts';

export interface Tables
  extends
    AccountsTables,
    FilesTables,
    ListingsTables,
    BuildingsTables,
    SearchTables,
    CityTables,
    DealsTables,
    ConversationsTables,
    ContractsTables,
    TrustTables,
    CompaniesTables,
    DeskTables,
    PriceRequestsTables,
    InvestmentTables,
    LeasesTables,
    ShortlistsTables,
    ImportsTables,
    FeedsTables,
    NotificationsTables,
    PushTables,
    SavedSearchesTables {}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
