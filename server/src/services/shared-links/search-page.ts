import type { Language } from '#shared/language/language';
import { groupsInUse, SearchFilter } from '#shared/search/search-filter';
import type { SearchPage } from '#shared/search/search-results';
import { FOUND, PROMISE } from '#shared/site/first-screen';
import { Html, html } from '../../utils/html.ts';
import type { AppPage } from './app-page.ts';
import { blankPills, CARD_STYLES, FIRST_CARDS, paintedCard } from './card-paint.ts';
import { paintedPage } from './first-paint.ts';
import { marketParts, type SearchPageNeeds } from './market-page.ts';

/** The rest are for crawlers to follow, and have no photo. */
const MARKET_CARDS = 20;

/** The measures of Search on a phone. A browser test compares the two. A wide screen has the line to start at once. */
const STYLES = new Html(`<style>
#kv-first-paint { position: fixed; inset: 0; z-index: 1; display: grid; grid-template: auto auto minmax(0, 1fr) 57px / minmax(0, 1fr); background: var(--kv-ground) }
#kv-first-paint header { overflow: hidden; padding: 12px 12px 8px; border-bottom: 1px solid var(--kv-line); background: var(--kv-surface) }
#kv-first-paint .control { width: calc(100% - 44px); margin-bottom: 8px }
#kv-first-paint main { display: grid; grid: auto-flow 19rem / repeat(auto-fill, minmax(min(18.25rem, 100%), 1fr)); gap: 12px; overflow: hidden; padding: 2px 12px 0 }
#kv-first-paint .found { display: flex; align-items: center; height: 44px; padding-left: 16px }
#kv-first-paint footer { border-top: 1px solid var(--kv-line); background: var(--kv-surface) }
</style>`);

/** None for a link that opens the map, is mistyped or needs the device's position: the app sorts those out. */
function filterOf(link: Record<string, unknown>): SearchFilter | undefined {
  return link.view === 'map' ? undefined : SearchFilter.safeParse({ ...link, lat: undefined, lon: undefined }).data;
}

const BLANK_PILLS = blankPills(4);

function paintedWelcome(language: Language): Html {
  // prettier-ignore
  return html`<div class="search-intro" data-first-visit>
    <p class="words">${PROMISE[language]}</p><span class="icon-btn"></span><div class="pills">${BLANK_PILLS}</div>
  </div>`;
}

/** The app's page with the link's first cards already in it, and blanks for the controls. Nothing without cards. */
export async function searchPage(
  needs: SearchPageNeeds,
  page: AppPage,
  link: Record<string, unknown>,
  language: Language,
): Promise<string | undefined> {
  const filter = filterOf(link);
  if (!filter) return undefined;
  const market = await marketParts(needs, filter, language);
  const limit = market ? MARKET_CARDS : FIRST_CARDS;
  const found = await needs.search.list({ ...filter, group: 'building', limit });
  const { items, total, listingCount = total } = JSON.parse(found) as SearchPage;
  if (items.length === 0) return undefined;

  const intro = market?.intro ?? (groupsInUse(filter).length === 0 && paintedWelcome(language));
  // Hidden from screen readers, which would lose their place when it goes.
  // prettier-ignore
  const paint = html`${STYLES}${CARD_STYLES}
    <div id="kv-first-paint" class="phone-only" aria-hidden="true">
      <header><div class="control"></div><div class="pills">${BLANK_PILLS}</div></header>
      <div>${intro}<p class="found muted">${FOUND[language](listingCount)}</p></div>
      <main>${items.map((card, index) => paintedCard(card, language, index))}</main>
      <footer></footer>
    </div>`;
  return paintedPage(page, 'search', language, market?.head ?? new Html(page.summary), paint);
}
