import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '#shared/http/endpoint';

/** How the build names files for their content. Everything else, the page and the service worker too, is revalidated. */
const HASHED = /(^|[\\/])((main|chunk|polyfills|styles|worker)|media[\\/].+)-[\w-]{8}\.[\w.]+$/;

/** Serves the built app, and its page at any address that may be one of its screens. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    acceptRanges: false,
    index: false,
    dotfiles: 'ignore',
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get<{ Params: { '*': string } }>('/*', ({ params }, reply) => {
    const path = `/${params['*']}`;
    if (`${path}/`.startsWith(`${API_PREFIX}/`)) reply.callNotFound();
    else void reply.sendFile(extname(path) ? path : '/index.html');
  });
}
