import type { Language } from '#shared/language/language';
import { fullAddress } from '#shared/listings/headline';
import type { Listing } from '#shared/listings/listing';
import { formatPrice, listingSummary } from '#shared/listings/listing-texts';
import { screens } from '#shared/site/screens';
import { html, jsonScript, type Html } from '../../utils/html.ts';

export const PREVIEW_PICTURE = { name: 'preview.jpg', width: 1200, height: 630 } as const;

const DESCRIPTION_LENGTH = 200;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function structuredData(listing: Listing, url: string, image: string): object {
  const { title: name, description, price, dealKind } = listing;
  const monthly = { '@type': 'UnitPriceSpecification', price, priceCurrency: 'RUB', unitCode: 'MON' };
  return {
    '@context': 'https://schema.org',
    '@type': 'RealEstateListing',
    ...{ name, description, url, image, datePosted: listing.publishedAt },
    offers: {
      '@type': 'Offer',
      ...{ price, priceCurrency: 'RUB', availability: 'https://schema.org/InStock' },
      businessFunction: `http://purl.org/goodrelations/v1#${dealKind === 'rent' ? 'LeaseOut' : 'Sell'}`,
      ...(dealKind === 'rent' && { priceSpecification: monthly }),
    },
    about: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        addressCountry: 'RU',
        addressLocality: listing.city,
        streetAddress: listing.address,
      },
      geo: { '@type': 'GeoCoordinates', latitude: listing.lat, longitude: listing.lon },
    },
  };
}

interface Preview {
  url: string;
  title: string;
  text: string;
  image: string | undefined;
}

/** What messengers and search engines read in a page's head. */
export function previewTags({ url, image, ...words }: Preview): Html {
  const [title, whole] = [oneLine(words.title), oneLine(words.text)];
  const description =
    whole.length > DESCRIPTION_LENGTH
      ? `${whole.slice(0, DESCRIPTION_LENGTH).replace(/ \S*$/, '').toWellFormed()}…`
      : whole;
  const { width, height } = PREVIEW_PICTURE;
  const picture = image && { image, 'image:width': width, 'image:height': height };
  const openGraph = { type: 'website', url, title, description, ...picture };
  return html`<title>${title}</title>
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    ${Object.entries(openGraph).map(([name, content]) => html`<meta property="og:${name}" content="${content}" />`)}
    <meta name="twitter:card" content="summary_large_image" />`;
}

export function linkPreview(listing: Listing, language: Language, publicUrl: string): Html {
  const url = publicUrl + screens.listing(listing.id);
  const image = `${url}/${PREVIEW_PICTURE.name}?v=${listing.revision}`;
  const title = `${listing.title} — ${formatPrice(listing.price ?? 0, listing.dealKind, language)}`;
  const text = `${listingSummary(listing, language)}. ${fullAddress(listing)}. ${listing.description}`;
  return html`${previewTags({ url, title, text, image })}
  ${jsonScript('kv-structured-data', 'application/ld+json', structuredData(listing, url, image))}`;
}
