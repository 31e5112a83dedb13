import { filesApi, PHOTO_SIZES, type PhotoSize } from '#shared/files/files-api';
import { pathOf } from '#shared/http/endpoint';
import type { Language } from '#shared/language/language';
import { USUAL_SEARCH_KEY } from '#shared/site/first-screen';
import { Html, html } from '../../utils/html.ts';
import type { AppPage, FirstScreen } from './app-page.ts';

/**
 * Starts the app once the photo is on screen, since on a slow line they would compete.
 * A seeker who has been here before gets their usual search, so the paint of a first visit is not for them.
 */
export const START_APP = `const start = () => requestAnimationFrame(() => setTimeout(() => {
  document.body.append(document.createRange().createContextualFragment(document.getElementById('kv-scripts').innerHTML));
}));
const isReturning = document.querySelector('[data-first-visit]') && localStorage['CapacitorStorage.${USUAL_SEARCH_KEY}'];
if (isReturning) document.getElementById('kv-first-paint').hidden = true;
const photo = document.querySelector('#kv-first-paint img');
Promise.race([photo.offsetWidth && photo.decode(), new Promise((done) => setTimeout(done, 1500))]).then(start, start);`;

/** The same addresses as the app's own picture has, so that it is fetched once. */
export function paintedPhoto(id: string, sizes: string, isFirst = true): Html {
  const url = (size: PhotoSize): string => pathOf(filesApi.photo, { params: { id }, query: { size } });
  const srcset = Object.entries(PHOTO_SIZES).map(([size, width]) => `${url(size as PhotoSize)} ${width}w`);
  // prettier-ignore
  return html`<img alt="" fetchpriority="${isFirst ? 'high' : 'low'}" loading="${isFirst ? 'eager' : 'lazy'}" src="${url('medium')}" srcset="${srcset.join()}" sizes="${sizes}" />`;
}

/** The app's page, with a `#kv-first-paint` that shows until the app has drawn the same screen and removes it. */
export function paintedPage(page: AppPage, screen: FirstScreen, language: Language, head: Html, paint: Html): string {
  // prettier-ignore
  const body = html`${paint}<template id="kv-scripts">${new Html(page.scripts[screen])}</template><script>${new Html(START_APP)}</script>`;
  // Functions, because a replacement string would give `$&` in a title a meaning.
  return page.markup
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace('</head>', (end) => head.markup + end)
    .replace('</body>', (end) => body.markup + end);
}

/** A heading and links for those who run no scripts. */
export function outline(heading: string, links: Html[]): Html {
  // prettier-ignore
  return html`<noscript><h1>${heading}</h1>${links}</noscript>`;
}

/** The app's page for a screen that only the app draws. */
export function unpaintedPage(page: AppPage, head: Html, heading: string, links: Html[]): string {
  const body = outline(heading, links);
  return page.markup
    .replace('</head>', (end) => head.markup + end)
    .replace('</body>', (end) => body.markup + page.scripts.listing + end);
}
