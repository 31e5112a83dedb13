import type { Language } from '#shared/language/language';
import type { SearchFilter } from '#shared/search/search-filter';
import { FOUND, MARKET_INTRO_ID, PROMISE, type MarketIntro } from '#shared/site/first-screen';
import type { Core } from '../../shared/core.ts';
import { html, jsonScript, type Html } from '../../utils/html.ts';
import type { Search } from '../search/search.ts';
import { linkName, marketName, medianLine } from './market-names.ts';
import { FEWEST_LISTINGS, marketPath, type Markets } from './markets.ts';

export interface SearchPageNeeds extends Pick<Core, 'settings'> {
  search: Search;
  markets: Markets;
}

/** What makes Search a page for search engines, if these filters are a market's. */
export async function marketParts(
  { search, markets, settings }: SearchPageNeeds,
  filter: SearchFilter,
  language: Language,
): Promise<{ head: Html; intro: Html } | undefined> {
  const market = await markets.find(filter);
  const prices = market && (await search.medians(market.filter));
  if (!market || !prices || prices.count < FEWEST_LISTINGS) return undefined;

  const [name, medians] = [marketName(market, language), medianLine(market, prices, language)];
  const related = (await markets.relatedTo(market)).map((other) => ({
    name: linkName(market, other, language),
    filter: other.filter,
  }));
  const url = settings.PUBLIC_URL + marketPath(market);
  const description = `${FOUND[language](prices.count)}. ${medians}. ${PROMISE[language]}.`;
  const openGraph = { type: 'website', url, title: name, description };
  return {
    head: html`<title>${name}</title>
      <meta name="description" content="${description}" />
      <link rel="canonical" href="${url}" />
      ${Object.entries(openGraph).map(([key, content]) => html`<meta property="og:${key}" content="${content}" />`)}
      ${jsonScript(MARKET_INTRO_ID, 'application/json', { name, medians, related, filter } satisfies MarketIntro)}`,
    // prettier-ignore
    intro: html`<div class="search-intro">
      <div class="words"><h1 class="name user-text">${name}</h1><p class="muted">${medians}</p></div><span class="icon-btn"></span>
      <div class="pills">${related.map((link) => html`<a class="pill" tabindex="-1" href="${marketPath(link)}">${link.name}</a>`)}</div>
    </div>`,
  };
}
