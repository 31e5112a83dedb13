// What the server's first paint of Search and the app must agree on.
import type { Text } from '../language/language.ts';
import { countEn, countRu } from '../language/plural.ts';
import type { SearchFilter } from '../search/search-filter.ts';

export const PROMISE: Text = {
  en: 'A curator checks every listing and guides your deal',
  ru: 'Куратор проверяет каждое объявление и ведёт сделку',
};

export const FOUND = {
  en: (count: number): string => countEn(count, 'listing'),
  ru: (count: number): string => countRu(count, 'помещение', 'помещения', 'помещений'),
};

/** The device's setting that holds the seeker's city and deal kind. Without it, this is a first visit. */
export const USUAL_SEARCH_KEY = 'usual search';

export interface MarketLink {
  name: string;
  filter: SearchFilter;
}

/** What a market's page says above its cards. */
export interface MarketIntro extends MarketLink {
  medians: string;
  related: MarketLink[];
}

/** The element of the page that holds a `MarketIntro` as JSON. */
export const MARKET_INTRO_ID = 'kv-market';
