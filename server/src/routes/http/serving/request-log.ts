import { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';

/** Fastify's own lines about a request name its URL and the caller's address. */
export const quietLogController = (): LogController =>
  new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' });

/** The route's pattern, which holds no ids, words or positions. */
export function routeOf(request: FastifyRequest): string {
  return request.routeOptions.url ?? '/*';
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    request.log.info(
      { method: request.method, route: routeOf(request), status, ms: Math.round(elapsedTime) },
      'request',
    );
    done();
  });
}
