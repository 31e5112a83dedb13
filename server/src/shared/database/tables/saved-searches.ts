import type { Generated } from 'kysely';
import type { AlertMode } from '#shared/saved-searches/saved-search';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Json, Time } from '../columns.ts';

export interface SavedSearchesTables {
  savedSearches: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    name: string;
    filter: Json<SearchFilter>;
    /** The filter's city as search spells it, so that SQL can pass over the searches of other cities. */
    cityKey: string | null;
    alerts: AlertMode;
    createdAt: Time;
    filterChangedAt: Time<null>;
  };
  savedSearchMatches: { searchId: string; listingId: string; isNew: Generated<boolean>; awaitsDigest: boolean };
  /** The listings that a user has been told of, by whichever search. */
  searchAlerts: { userId: string; listingId: string };
}
