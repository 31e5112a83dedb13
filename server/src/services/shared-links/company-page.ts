import { Company } from '#shared/companies/company';
import { translate, type Language } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';
import { screens } from '#shared/site/screens';
import type { Core } from '../../shared/core.ts';
import { html } from '../../utils/html.ts';
import { listCompanyListings, readCompany } from '../companies/public-page.ts';
import type { WithStore } from '../storage/file-store.ts';
import type { AppPage } from './app-page.ts';
import { companyPaint } from './company-paint.ts';
import { outline, paintedPage, unpaintedPage } from './first-paint.ts';
import { PREVIEW_PICTURE, previewTags } from './link-preview.ts';
import { previewOfPhoto } from './listing-page.ts';

const LINKED_LISTINGS = 20;

const texts = {
  listings: {
    en: (count: number) => countEn(count, 'listing'),
    ru: (count: number) => countRu(count, 'объявление', 'объявления', 'объявлений'),
  },
  verified: {
    en: (inn: string) => `Commercial property from a company that a curator has verified. INN ${inn}.`,
    ru: (inn: string) => `Коммерческая недвижимость от компании, которую проверил куратор. ИНН ${inn}.`,
  },
  unverified: {
    en: 'Commercial property from a company that is not verified yet.',
    ru: 'Коммерческая недвижимость от компании, которая пока не проверена.',
  },
};

/** The app's page with the top of a company and its link preview. Anybody can take any name, so only a verified one is for indexing. */
export async function companyPage(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  page: AppPage,
  id: string,
  language: Language,
): Promise<string> {
  const t = translate(texts, language);
  // The schema drops what the public is not told, such as the head's name.
  const company = Company.parse(await readCompany(db, id));
  const { name, inn, verifiedAt, publishedCount } = company;
  const { items } = await listCompanyListings(db, id, { limit: LINKED_LISTINGS });
  const url = settings.PUBLIC_URL + screens.company(id);
  const cover = items[0]?.photos[0];
  const tags = previewTags({
    url,
    title: `${name} — ${t.listings(publishedCount)}`,
    text: verifiedAt ? t.verified(inn) : t.unverified,
    image: cover && `${url}/${PREVIEW_PICTURE.name}?v=${cover}`,
  });
  const head = html`${tags}${!verifiedAt && html`<meta name="robots" content="noindex" />`}`;
  const links = items.map((listing) => html`<p><a href="${screens.listing(listing.id)}">${listing.title}</a></p>`);
  if (!cover) return unpaintedPage(page, head, name, links);
  return paintedPage(
    page,
    'search',
    language,
    head,
    html`${companyPaint(company, items, language)}${outline(name, links)}`,
  );
}

export async function companyPicture(needs: Pick<Core, 'db'> & WithStore, id: string): Promise<Buffer> {
  return previewOfPhoto(needs, (await listCompanyListings(needs.db, id, { limit: 1 })).items[0]?.photos[0]);
}
