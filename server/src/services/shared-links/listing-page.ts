import sharp from 'sharp';
import { found } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import { Listing } from '#shared/listings/listing';
import type { Core } from '../../shared/core.ts';
import { jsonScript } from '../../utils/html.ts';
import { photoKey } from '../files/file-keys.ts';
import { publishedCards } from '../listings/cards.ts';
import { findVisibleListing, presentListing } from '../listings/listing-rows.ts';
import type { WithStore } from '../storage/file-store.ts';
import type { AppPage } from './app-page.ts';
import { firstPaint } from './first-paint.ts';
import { linkPreview, PREVIEW_PICTURE } from './link-preview.ts';

/** The app's page with a published listing already in it. */
export async function listingPage(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  page: AppPage,
  id: string,
  language: Language,
): Promise<string> {
  const listing = Listing.parse(presentListing(await findVisibleListing(db, null, id), null));
  const head = linkPreview(listing, language, settings.PUBLIC_URL).markup;
  const body =
    jsonScript('kv-listing', 'application/json', listing).markup + firstPaint(listing, language, page.scripts).markup;
  // Functions, because a replacement string would give `$&` in a title a meaning.
  return page.markup
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace('</head>', (end) => head + end)
    .replace('</body>', (end) => body + end);
}

/** A JPEG, since not every messenger shows WebP. */
export async function previewPicture({ db, store }: Pick<Core, 'db'> & WithStore, id: string): Promise<Buffer> {
  const cover = found((await publishedCards(db, [id])).get(id)?.photos[0]);
  return sharp(await store.get(photoKey(cover, 'large')))
    .resize(PREVIEW_PICTURE.width, PREVIEW_PICTURE.height)
    .jpeg({ quality: 75 })
    .toBuffer();
}
