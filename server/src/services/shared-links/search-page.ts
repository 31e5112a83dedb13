import type { Language } from '#shared/language/language';
import { cardLines } from '#shared/listings/card-lines';
import { hasVerifiedDocuments } from '#shared/listings/checks';
import { CHECKED } from '#shared/listings/listing-texts';
import { groupsInUse, SearchFilter } from '#shared/search/search-filter';
import type { SearchCard, SearchPage } from '#shared/search/search-results';
import { FOUND, PROMISE } from '#shared/site/first-screen';
import { Html, html } from '../../utils/html.ts';
import type { AppPage } from './app-page.ts';
import { paintedPage, paintedPhoto } from './first-paint.ts';
import { marketParts, type SearchPageNeeds } from './market-page.ts';

/** As many as a tablet shows. */
const FIRST_CARDS = 6;
/** The rest are for crawlers to follow, and have no photo. */
const MARKET_CARDS = 20;

/** The measures of Search on a phone. A browser test compares the two. A wide screen has the line to start at once. */
const STYLES = new Html(`<style>
#kv-first-paint { position: fixed; inset: 0; z-index: 1; display: grid; grid-template: auto auto minmax(0, 1fr) 57px / minmax(0, 1fr); background: var(--kv-ground) }
#kv-first-paint header { overflow: hidden; padding: 12px 12px 8px; border-bottom: 1px solid var(--kv-line); background: var(--kv-surface) }
#kv-first-paint .control { width: calc(100% - 44px); margin-bottom: 8px }
#kv-first-paint .blank { width: 6.5rem }
#kv-first-paint main { display: grid; grid: auto-flow 19rem / repeat(auto-fill, minmax(min(18.25rem, 100%), 1fr)); gap: 12px; overflow: hidden; padding: 2px 12px 0 }
#kv-first-paint .found { display: flex; align-items: center; height: 44px; padding-left: 16px }
#kv-first-paint img { flex: 1 0 0; width: 100%; min-height: 0; background: var(--kv-field); object-fit: cover }
#kv-first-paint .checked::before { width: .3rem; height: .55rem; margin: 0 .2rem .15rem .25rem; border: solid; border-width: 0 1px 1px 0; rotate: 45deg; content: '' }
#kv-first-paint footer { border-top: 1px solid var(--kv-line); background: var(--kv-surface) }
</style>`);

function paintedCard(card: SearchCard, language: Language, index: number): Html {
  const { link, title, checks, price, perM2, summary, facts, metro, place, note, offerer, sample } = cardLines(
    card,
    language,
  );
  // prettier-ignore
  return html`<div class="listing-card">
    ${index < FIRST_CARDS && paintedPhoto(card.photos[0] ?? '', '(min-width: 992px) 200px, min(94vw, 450px)', index === 0)}
    <div class="text">
      <a href="${link}" tabindex="-1">
        <span class="prices"><span class="price">${price}</span><span class="muted small">${perM2}</span></span>
        <span class="summary">${summary}</span>
        <span class="visually-hidden">${title}</span>
      </a>
      ${(facts || metro) && html`<p class="facts truncate"><span>${facts}</span><span class="metro muted">${metro}</span></p>`}
      <p class="place muted"><span class="truncate">${place}</span></p>
      ${note && html`<span class="chip truncate ${note.tone}">${note.text}</span>`}
    </div>
    <div class="badges"><span class="chip checked ${hasVerifiedDocuments(checks) && 'done'}">${CHECKED[language]}</span>${[offerer, sample].map((word) => word && html`<span class="chip">${word}</span>`)}</div>
  </div>`;
}

/** None for a link that opens the map, is mistyped or needs the device's position: the app sorts those out. */
function filterOf(link: Record<string, unknown>): SearchFilter | undefined {
  return link.view === 'map' ? undefined : SearchFilter.safeParse({ ...link, lat: undefined, lon: undefined }).data;
}

const BLANK_PILLS = Array.from({ length: 4 }, () => html`<span class="pill blank"></span>`);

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
  const paint = html`${STYLES}
    <div id="kv-first-paint" class="phone-only" aria-hidden="true">
      <header><div class="control"></div><div class="pills">${BLANK_PILLS}</div></header>
      <div>${intro}<p class="found muted">${FOUND[language](listingCount)}</p></div>
      <main>${items.map((card, index) => paintedCard(card, language, index))}</main>
      <footer></footer>
    </div>`;
  return paintedPage(page, 'search', language, market?.head ?? new Html(page.summary), paint);
}
