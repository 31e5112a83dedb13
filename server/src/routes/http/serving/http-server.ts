import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '#shared/http/refusal';
import type { Services } from '../../../services/services.ts';
import { API_ROUTES } from '../api-routes.ts';
import { sendRefusal } from './errors.ts';
import { validator } from './serve.ts';

const MAX_JSON_BYTES = 256 * 1024;

export async function buildHttpServer(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: services.settings.TRUST_PROXY.length > 0 && services.settings.TRUST_PROXY,
    frameworkErrors: sendRefusal,
  });
  app.decorate('services', services).decorateRequest('actor', null);
  app.setValidatorCompiler(validator).setSerializerCompiler(serializerCompiler).setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('preClose', () => services.live.endStreams());
  await app.register(multipart);
  for (const addRoutes of API_ROUTES) addRoutes(app, services);
  return app;
}
