import type { Building } from '#shared/buildings/building';
import { unitsOnOffer } from '#shared/buildings/building-texts';
import type { Language } from '#shared/language/language';
import { fullAddress } from '#shared/listings/headline';
import { listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import type { Core } from '../../shared/core.ts';
import { Html, html } from '../../utils/html.ts';
import { findVisibleBuilding, presentBuilding } from '../buildings/building-rows.ts';
import type { WithStore } from '../storage/file-store.ts';
import type { AppPage } from './app-page.ts';
import { outline, paintedPage, paintedPhoto, unpaintedPage } from './first-paint.ts';
import { PREVIEW_PICTURE, previewTags } from './link-preview.ts';
import { previewOfPhoto } from './listing-page.ts';
import { screenPaint } from './screen-paint.ts';

/** The measures of the app's screen. A browser test compares the two. */
const STYLES = new Html(`<style>
#kv-first-paint img { width: 100%; max-height: 24rem; aspect-ratio: 3 / 2; background: var(--kv-field); object-fit: cover }
#kv-first-paint .lead { display: grid; gap: 2px; padding: 14px 16px }
</style>`);

async function publicBuilding({ db }: Pick<Core, 'db'>, id: string): Promise<Building> {
  return presentBuilding(await findVisibleBuilding(db, null, id), null);
}

/** The app's page with the top of a building, its link preview, and its units' links for search engines. */
export async function buildingPage(
  needs: Pick<Core, 'db' | 'settings'>,
  page: AppPage,
  id: string,
  language: Language,
): Promise<string> {
  const building = await publicBuilding(needs, id);
  const { name, units, photos, description } = building;
  const url = needs.settings.PUBLIC_URL + screens.building(id);
  const head = previewTags({
    url,
    title: `${name} — ${unitsOnOffer(units, language)}`,
    text: `${fullAddress(building)}. ${description}`,
    image: photos[0] && `${url}/${PREVIEW_PICTURE.name}?v=${photos[0]}`,
  });
  const links = units.map(
    (unit) => html`<p><a href="${screens.listing(unit.id)}">${listingSummary(unit, language)}</a></p>`,
  );
  const [cover] = photos;
  if (!cover) return unpaintedPage(page, head, name, links);
  // prettier-ignore
  const top = html`<section class="card flush">
    ${paintedPhoto(cover, 'min(100vw, 760px)')}
    <div class="lead"><b>${unitsOnOffer(units, language)}</b><p class="muted user-text">${fullAddress(building)}</p></div>
  </section>`;
  return paintedPage(page, 'listing', language, head, html`${STYLES}${screenPaint(name, top)}${outline(name, links)}`);
}

export async function buildingPicture(needs: Pick<Core, 'db'> & WithStore, id: string): Promise<Buffer> {
  return previewOfPhoto(needs, (await publicBuilding(needs, id)).photos[0]);
}
