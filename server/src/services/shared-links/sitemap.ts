import { sql } from 'kysely';
import { API_PREFIX } from '#shared/http/endpoint';
import { screens } from '#shared/site/screens';
import type { Core } from '../../shared/core.ts';
import { html, type Html } from '../../utils/html.ts';
import { indexedCompanyIds } from '../companies/public-page.ts';
import { marketPath, type Markets } from './markets.ts';

type Needs = Pick<Core, 'db' | 'settings'> & { markets: Markets };

/** The protocol's limit for one file. */
const MAX_ADDRESSES = 50_000;
/** Ids are random, so their first hex digits split the listings evenly: 256 parts hold over ten million. */
const PARTS = Array.from({ length: 256 }, (_, part) => part.toString(16).padStart(2, '0'));
const FITS_ONE_FILE = 5000;

function xml(root: string, entries: Html[]): string {
  const body = html`${entries}`.markup;
  return `<?xml version="1.0" encoding="UTF-8"?>\n<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${body}</${root}>`;
}

/** A building is public while one of its units is. */
function publicBuildings(db: Needs['db'], first: string, last: string, limit: number): Promise<{ id: string }[]> {
  const units = db.selectFrom('listings').select('listings.id').where('listings.status', '=', 'published');
  return db
    .selectFrom('buildings')
    .select('id')
    .where('approvedFacts', 'is not', null)
    .where((row) => row.between('id', first, last))
    .where((row) => row.exists(units.where(sql<boolean>`building_id = buildings.id`)))
    .limit(limit)
    .execute();
}

async function addresses({ db, settings }: Needs, idPrefix: string, limit: number): Promise<Html[]> {
  const [first, last] = [idPrefix.padEnd(32, '0'), idPrefix.padEnd(32, 'f')];
  const listings = await db
    .selectFrom('listings')
    .select(['id', 'updatedAt'])
    .where('status', '=', 'published')
    .where((row) => row.between('id', first, last))
    .limit(limit)
    .execute();
  const buildings = await publicBuildings(db, first, last, limit - listings.length);
  // prettier-ignore
  return [
    ...listings.map(({ id, updatedAt }) => html`<url><loc>${settings.PUBLIC_URL + screens.listing(id)}</loc><lastmod>${updatedAt}</lastmod></url>`),
    ...buildings.map(({ id }) => html`<url><loc>${settings.PUBLIC_URL + screens.building(id)}</loc></url>`),
  ];
}

/** Should there be too many, the smallest are left out. */
async function marketAddresses({ markets, settings }: Needs, limit: number): Promise<Html[]> {
  const largest = (await markets.all()).slice(0, limit);
  // prettier-ignore
  return largest.map((market) => html`<url><loc>${settings.PUBLIC_URL + marketPath(market)}</loc></url>`);
}

async function companyAddresses({ db, settings }: Needs, limit: number): Promise<Html[]> {
  // prettier-ignore
  return (await indexedCompanyIds(db, limit)).map((id) => html`<url><loc>${settings.PUBLIC_URL + screens.company(id)}</loc></url>`);
}

const NAMED_PARTS: Record<string, typeof marketAddresses> = { markets: marketAddresses, companies: companyAddresses };

export async function sitemapPart(needs: Needs, part: string): Promise<string> {
  return xml('urlset', await (NAMED_PARTS[part]?.(needs, MAX_ADDRESSES) ?? addresses(needs, part, MAX_ADDRESSES)));
}

/** Every market, verified company, building and published listing, or an index of the parts once there are many. */
export async function sitemap(needs: Needs): Promise<string> {
  const some = await addresses(needs, '', FITS_ONE_FILE + 1);
  if (some.length <= FITS_ONE_FILE) {
    const named = await Promise.all(Object.values(NAMED_PARTS).map((list) => list(needs, FITS_ONE_FILE)));
    return xml('urlset', [...named.flat(), ...some]);
  }
  // prettier-ignore
  return xml('sitemapindex', [...Object.keys(NAMED_PARTS), ...PARTS].map((part) => html`<sitemap><loc>${needs.settings.PUBLIC_URL}/sitemap-${part}.xml</loc></sitemap>`));
}

/** Crawlers draw a page with the app, which needs its public calls and photos. Samples are not for indexing. */
export function robots({ isDemo, PUBLIC_URL }: Core['settings']): string {
  const open = ['/files/', '/listings', '/buildings/', '/companies/', '/config'].map(
    (path) => `Allow: ${API_PREFIX}${path}`,
  );
  const rules = isDemo ? ['Disallow: /'] : [...open, `Disallow: ${API_PREFIX}/`, 'Disallow: /inbox/'];
  return ['User-agent: *', ...rules, '', `Sitemap: ${PUBLIC_URL}/sitemap.xml`, ''].join('\n');
}
