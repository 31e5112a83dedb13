import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { OPEN_FREE_MAP } from '#shared/city/street-map';
import type { Settings } from '../../../shared/settings.ts';

/** Where the iOS and Android apps run. */
const WEB_VIEW_ORIGINS = ['capacitor://localhost', 'https://localhost'];

function mapOrigins({ MAPBOX_TOKEN, MAPBOX_API_URL, MAP_STYLE_URL, MAP_ORIGINS, isDemo }: Settings): string[] {
  const addresses = [
    ...MAP_ORIGINS,
    ...(isDemo ? [OPEN_FREE_MAP] : []),
    ...(MAP_STYLE_URL ? [MAP_STYLE_URL] : []),
    ...(MAPBOX_TOKEN ? [MAPBOX_API_URL] : []),
  ];
  const mapbox = MAPBOX_TOKEN ? ['https://*.tiles.mapbox.com', 'https://events.mapbox.com'] : [];
  return [...new Set(addresses.map((address) => new URL(address).origin)), ...mapbox];
}

function contentPolicy(settings: Settings): Record<string, string[]> {
  const sources = ["'self'", 'data:', 'blob:', ...mapOrigins(settings)];
  return {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", ...(settings.MAPBOX_TOKEN ? ["'wasm-unsafe-eval'"] : [])],
    // Angular and Ionic add their components' styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: sources,
    connectSrc: sources,
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

/** They are the same for every reply, so Helmet is asked once. */
function securityHeaders(settings: Settings): OutgoingHttpHeaders {
  const isHttps = settings.PUBLIC_URL.startsWith('https:');
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...contentPolicy(settings), ...(isHttps && { upgradeInsecureRequests: [] }) },
    },
    strictTransportSecurity: isHttps,
    // The phone apps show photos from their own origin. Nothing private is served without the token's header.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // A Mapbox token restricted to this site needs the origin.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  secure(sample.req, sample, () => undefined);
  return { ...sample.getHeaders() };
}

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const headers = securityHeaders(settings);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  await app.register(cors, {
    origin: WEB_VIEW_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'date', 'retry-after', 'x-request-id'],
    maxAge: 7200,
    strictPreflight: false,
  });
}
