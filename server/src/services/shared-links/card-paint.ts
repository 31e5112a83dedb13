import type { Language } from '#shared/language/language';
import { cardLines } from '#shared/listings/card-lines';
import { hasVerifiedDocuments } from '#shared/listings/checks';
import { CHECKED } from '#shared/listings/listing-texts';
import type { SearchCard } from '#shared/search/search-results';
import { Html, html } from '../../utils/html.ts';
import { paintedPhoto } from './first-paint.ts';

/** As many as a tablet shows. */
export const FIRST_CARDS = 6;

export const CARD_STYLES = new Html(`<style>
#kv-first-paint .blank { width: 6.5rem }
#kv-first-paint img { flex: 1 0 0; width: 100%; min-height: 0; background: var(--kv-field); object-fit: cover }
#kv-first-paint .checked::before { width: .3rem; height: .55rem; margin: 0 .2rem .15rem .25rem; border: solid; border-width: 0 1px 1px 0; rotate: 45deg; content: '' }
#kv-first-paint .card-grid { grid-auto-rows: 19rem }
</style>`);

export function blankPills(length: number): Html[] {
  return Array.from({ length }, () => html`<span class="pill blank"></span>`);
}

export function paintedCard(card: SearchCard, language: Language, index: number): Html {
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

/** The first of these cards, as the app lays them out on any screen but Search. */
export function paintedGrid(cards: SearchCard[], language: Language): Html {
  const painted = cards.slice(0, FIRST_CARDS).map((card, index) => paintedCard(card, language, index));
  // prettier-ignore
  return html`${CARD_STYLES}<div class="card-grid">${painted}</div>`;
}
