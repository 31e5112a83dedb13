import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { parseOrRefuse, Refusal } from '#shared/http/refusal';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { ById } from '#shared/validation/fields';
import type { Services } from '../../services/services.ts';
import { readAppPage, type AppPage } from '../../services/shared-links/app-page.ts';
import { buildingPage, buildingPicture } from '../../services/shared-links/building-page.ts';
import { companyPage, companyPicture } from '../../services/shared-links/company-page.ts';
import { START_APP } from '../../services/shared-links/first-paint.ts';
import { PREVIEW_PICTURE } from '../../services/shared-links/link-preview.ts';
import { listingPage, previewPicture } from '../../services/shared-links/listing-page.ts';
import { Markets } from '../../services/shared-links/markets.ts';
import { searchPage } from '../../services/shared-links/search-page.ts';
import { shortlistPage } from '../../services/shared-links/shortlist-page.ts';
import { robots, sitemap, sitemapPart } from '../../services/shared-links/sitemap.ts';
import { APP_FOLDER } from '../../shared/app-build.ts';
import { languageOf } from './serving/caller.ts';

const START_APP_HASH = `'sha256-${hash('sha256', START_APP, 'base64')}'`;

function sendPage(reply: FastifyReply, markup: string): FastifyReply {
  const policy = String(reply.getHeader('content-security-policy'));
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
    .header('content-security-policy', policy.replace('script-src ', `script-src ${START_APP_HASH} `))
    .send(markup);
}

function sendCached(reply: FastifyReply, type: string, seconds: number, body: string | Buffer): FastifyReply {
  return reply.type(type).header('cache-control', `public, max-age=${seconds}`).send(body);
}

export function sharedLinksRoutes(app: FastifyInstance, services: Services): void {
  const needs = { ...services, markets: new Markets(services) };
  let built: AppPage | undefined;
  const appPage = async (): Promise<AppPage> => (built ??= await readAppPage(APP_FOLDER));

  for (const path of ['/', screens.search]) {
    app.get<{ Querystring: Record<string, unknown> }>(path, async (request, reply) => {
      const markup = await searchPage(needs, await appPage(), request.query, languageOf(request));
      return markup ? sendPage(reply, markup) : reply.sendFile('/index.html');
    });
  }

  const previewed = [
    { path: screens.listing(':id'), pageOf: listingPage, pictureOf: previewPicture },
    { path: screens.building(':id'), pageOf: buildingPage, pictureOf: buildingPicture },
    { path: screens.company(':id'), pageOf: companyPage, pictureOf: companyPicture },
  ];
  for (const { path, pageOf, pictureOf } of previewed) {
    app.get(path, async (request, reply) => {
      const page = await appPage();
      try {
        const { id } = parseOrRefuse(ById, request.params);
        return await sendPage(reply, await pageOf(services, page, id, languageOf(request)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // The same for all that is not published. The app still starts, for an owner's preview.
        return sendPage(reply.code(404), page.markup.replace('</body>', `${page.scripts.listing}</body>`));
      }
    });
    app.get(`${path}/${PREVIEW_PICTURE.name}`, async ({ params }, reply) =>
      sendCached(reply, 'image/jpeg', 300, await pictureOf(services, parseOrRefuse(ById, params).id)),
    );
  }

  app.get(screens.sharedShortlist(':key'), async (request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
    try {
      const { key } = parseOrRefuse(shortlistsApi.shared.params, request.params);
      const markup = await shortlistPage(services, await appPage(), key, languageOf(request));
      if (markup) return await sendPage(reply, markup);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    // The app says why there is nothing to show.
    return reply.sendFile('/index.html');
  });

  app.get('/robots.txt', (_request, reply) => sendCached(reply, 'text/plain', 3600, robots(services.settings)));
  app.get('/sitemap.xml', async (_request, reply) => sendCached(reply, 'application/xml', 3600, await sitemap(needs)));
  app.get<{ Params: { part: string } }>(
    '/sitemap-:part(^[0-9a-f]{2}|markets|companies).xml',
    async ({ params }, reply) => sendCached(reply, 'application/xml', 3600, await sitemapPart(needs, params.part)),
  );
}
