import sharp from 'sharp';
import { found } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import { Listing } from '#shared/listings/listing';
import type { Core } from '../../shared/core.ts';
import { html, jsonScript } from '../../utils/html.ts';
import { photoKey } from '../storage/file-keys.ts';
import { publishedCards } from '../listings/cards.ts';
import { findVisibleListing, presentListing } from '../listings/listing-rows.ts';
import type { WithStore } from '../storage/file-store.ts';
import type { AppPage } from './app-page.ts';
import { paintedPage } from './first-paint.ts';
import { linkPreview, PREVIEW_PICTURE } from './link-preview.ts';
import { listingPaint } from './listing-paint.ts';

/** The app's page with a published listing already in it. */
export async function listingPage(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  page: AppPage,
  id: string,
  language: Language,
): Promise<string> {
  const listing = Listing.parse(presentListing(await findVisibleListing(db, null, id), null));
  const paint = html`${jsonScript('kv-listing', 'application/json', listing)}${listingPaint(listing, language)}`;
  return paintedPage(page, 'listing', language, linkPreview(listing, language, settings.PUBLIC_URL), paint);
}

/** A JPEG, since not every messenger shows WebP. */
export async function previewOfPhoto({ store }: WithStore, photoId: string | undefined): Promise<Buffer> {
  return sharp(await store.get(photoKey(found(photoId), 'large')))
    .resize(PREVIEW_PICTURE.width, PREVIEW_PICTURE.height)
    .jpeg({ quality: 75 })
    .toBuffer();
}

export async function previewPicture(needs: Pick<Core, 'db'> & WithStore, id: string): Promise<Buffer> {
  return previewOfPhoto(needs, (await publishedCards(needs.db, [id])).get(id)?.photos[0]);
}
