import { randomUUID } from 'node:crypto';
import { parse as parseQuery } from 'node:querystring';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { API_PREFIX } from '#shared/http/endpoint';
import { Refusal } from '#shared/http/refusal';
import { MINUTE } from '#shared/time/durations';
import type { Services } from '../../../services/services.ts';
import { APP_FOLDER } from '../../../shared/app-build.ts';
import { API_ROUTES } from '../api-routes.ts';
import { sendRefusal } from './errors.ts';
import { openApiDocument } from './openapi.ts';
import { limitRequests } from './request-limits.ts';
import { logRequests, quietLogController } from './request-log.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { validator } from './validator.ts';
import { serveWebApp } from './web-app.ts';

const MAX_JSON_BYTES = 256 * 1024;

/** Closing waits for every connection, and a proxy would keep one open long after its last reply. */
function drainOnClose(app: FastifyInstance, { live }: Services): void {
  let sweeping: NodeJS.Timeout | undefined;
  app.addHook('preClose', (done) => {
    sweeping = setInterval(() => {
      live.endStreams();
      app.server.closeIdleConnections();
    }, 100).unref();
    done();
  });
  app.addHook('onClose', () => clearInterval(sweeping));
}

export async function buildHttpServer(services: Services, appFolder = APP_FOLDER): Promise<FastifyInstance> {
  const { settings } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: quietLogController(),
    genReqId: () => randomUUID(),
    // Unlike Fastify's own parser, it makes an object without a prototype: see `validator.ts`.
    routerOptions: { querystringParser: (text) => parseQuery(text) },
    bodyLimit: MAX_JSON_BYTES,
    // Time for the largest upload, an import's photos, on a slow line.
    requestTimeout: 30 * MINUTE,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    frameworkErrors: sendRefusal,
    // While the server stops, a request on an open connection is answered, and the connection then closed.
    return503OnClosing: false,
  });
  app.decorate('services', services).decorateRequest('actor', null);
  app.setValidatorCompiler(validator).setSerializerCompiler(serializerCompiler).setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  drainOnClose(app, services);
  logRequests(app);
  await addSecurityHeaders(app, settings);
  limitRequests(app, services);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(multipart);
  await serveWebApp(app, appFolder);

  let openApi: string | undefined;
  app.get(`${API_PREFIX}/openapi.json`, (_request, reply) =>
    reply.type('application/json').send((openApi ??= JSON.stringify(openApiDocument()))),
  );
  for (const addRoutes of API_ROUTES) addRoutes(app, services);
  return app;
}
