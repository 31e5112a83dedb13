import type { Language } from '#shared/language/language';
import { listingHeadline } from '#shared/listings/headline';
import type { Listing } from '#shared/listings/listing';
import { listingName, listingSummary } from '#shared/listings/listing-texts';
import { Html, html } from '../../utils/html.ts';
import { paintedPhoto } from './first-paint.ts';

/** The measures of the app's details screen. A browser test compares the two. */
const STYLES = new Html(`<style>
#kv-first-paint { position: fixed; inset: 0; z-index: 1; overflow: auto; background: var(--kv-ground) }
#kv-first-paint header { height: 56px; padding: 0 12px 0 46px; background: var(--kv-surface); font-size: var(--kv-heading-size); font-weight: 700; letter-spacing: -.01em; line-height: 56px }
#kv-first-paint img { display: block; width: 100%; max-height: 28rem; aspect-ratio: 3 / 2; background: var(--kv-field); object-fit: cover }
#kv-first-paint section { padding: 16px; background: var(--kv-surface) }
#kv-first-paint .price { font-size: 1.625rem; line-height: 2rem }
#kv-first-paint .chip { margin-top: .375rem }
#kv-first-paint h1 { margin: .5rem 0 .125rem; font-size: 1.0625rem; font-weight: 500; line-height: 1.375rem }
#kv-first-paint dl { display: flex; flex-wrap: wrap; gap: .5rem 1.5rem; margin-top: .75rem }
#kv-first-paint dl div { display: flex; flex-direction: column-reverse }
#kv-first-paint dd { font-weight: 700 }
@media (min-width: 992px) {
  #kv-first-paint { border-top: 60px solid var(--kv-surface) }
  #kv-first-paint > * { max-width: 72rem; margin-inline: auto }
  #kv-first-paint header { margin-top: .75rem; background: none; font-size: 1.5rem }
  #kv-first-paint main { display: grid; grid-template-columns: minmax(0, 1fr) 24rem; gap: 1.25rem; align-items: start; padding: .25rem .75rem }
  #kv-first-paint :is(img, section) { border-radius: var(--kv-radius) }
  #kv-first-paint section { padding: 1.25rem }
}
</style>`);

export function listingPaint(listing: Listing, language: Language): Html {
  const { price, perM2, allIn, title, address, keyFacts } = listingHeadline(listing, language);
  // prettier-ignore
  return html`${STYLES}
    <div id="kv-first-paint">
      <header class="truncate phone-only">${listingSummary({ ...listing, type: null, minAreaM2: null }, language)}</header>
      <header class="truncate wide-only">${listingName(listing, language)}</header>
      <main>
        ${paintedPhoto(listing.photos[0] ?? '', 'min(100vw, 760px)')}
        <section>
          <p class="price">${price}</p>
          <p class="muted small">${perM2}</p>
          ${allIn && html`<p class="chip waiting">${allIn}</p>`}
          <h1 class="user-text">${title}</h1>
          <p class="muted small user-text">${address}</p>
          <dl>${keyFacts.map(({ label, value }) => html`<div><dt class="muted small">${label}</dt><dd>${value}</dd></div>`)}</dl>
        </section>
      </main>
      <noscript><p class="card user-text">${listing.description}</p></noscript>
    </div>`;
}
