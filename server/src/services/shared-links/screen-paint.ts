import { Html, html } from '../../utils/html.ts';

/** The measures of the app's `kv-page` on a phone. A browser test compares the two. */
const STYLES = new Html(`<style>
#kv-first-paint { position: fixed; inset: 0; z-index: 1; overflow: hidden; background: var(--kv-ground) }
#kv-first-paint header { padding-inline: var(--kv-gutter); background: var(--kv-surface) }
#kv-first-paint header p { padding-left: 34px; font-size: var(--kv-heading-size); font-weight: 700; letter-spacing: -.01em; line-height: 56px }
#kv-first-paint header .pills { padding-bottom: calc(10px + .25rem) }
#kv-first-paint main { display: grid; grid-template-columns: minmax(0, 1fr); gap: .75rem; padding: .75rem var(--kv-gutter) }
</style>`);

/** The top of an ordinary screen. It is hidden from screen readers, which would lose their place when it goes. */
export function screenPaint(heading: string, body: Html, pills: Html[] = []): Html {
  // prettier-ignore
  return html`${STYLES}
    <div id="kv-first-paint" class="phone-only" aria-hidden="true">
      <header><p class="truncate">${heading}</p>${pills.length > 0 && html`<div class="pills">${pills}</div>`}</header>
      <main>${body}</main>
    </div>`;
}
