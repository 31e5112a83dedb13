import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { API_PREFIX, IDEMPOTENCY_HEADER, type Endpoint, type Endpoints } from '#shared/http/endpoint';
import type { SignedIn } from '../../../services/accounts/sign-ins.ts';
import type { ReceivedFile } from '../../../services/files/documents.ts';
import { once, type Attempt } from '../../../services/limits/idempotency.ts';
import type { Services } from '../../../services/services.ts';
import { inTransaction, type Work } from '../../../shared/work.ts';
import { sha256 } from '../../../utils/hash.ts';
import type { Handlers } from './call.ts';
import { admit, tokenOf, visitorOf } from './caller.ts';
import { sendReply } from './replies.ts';
import { withUpload } from './upload.ts';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
  interface FastifyRequest {
    actor: SignedIn | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function schemaOf({ params, query, body, response }: Endpoint): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(typeof response !== 'string' && { response: { 200: response } }),
  };
}

function attemptOf(request: FastifyRequest, file: ReceivedFile | undefined): Attempt | undefined {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (!key || !request.actor) return undefined;
  const requestHash = sha256(JSON.stringify([request.url, request.body, file?.sha256]));
  return { userId: request.actor.id, key: sha256(key.toString()), requestHash };
}

/** Serves a table of endpoints. A missing handler, or a reply of the wrong shape, fails the build. */
export function serve<Table extends Endpoints>(app: FastifyInstance, table: Table, handlers: Handlers<Table>): void {
  const { services } = app;
  for (const [name, endpoint] of Object.entries(table)) {
    const handle = handlers[name] as (call: object) => unknown;
    const answer = (request: FastifyRequest, file?: ReceivedFile): unknown => {
      const { actor, params, query, body } = request;
      const attempt = endpoint.creates && attemptOf(request, file);
      const transact = <Result>(use: (work: Work) => Promise<Result>): Promise<Result> =>
        inTransaction(services, (work) => (attempt ? once(work, attempt, use) : use(work)));
      return handle({
        actor,
        params,
        query,
        body,
        file,
        transact,
        token: tokenOf(request),
        visitor: visitorOf(request),
      });
    };
    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      schema: schemaOf(endpoint),
      config: { endpoint },
      exposeHeadRoute: endpoint.response !== 'events',
      // Before the body is read, so that nobody uploads what will be refused.
      async onRequest(request, reply) {
        reply.header('cache-control', 'private, no-store');
        request.actor = await admit(services, endpoint, tokenOf(request));
      },
      async handler(request, reply) {
        const { upload } = endpoint;
        const result = upload
          ? withUpload(request, upload.maxBytes, async (receive) => answer(request, await receive()))
          : answer(request);
        return sendReply(reply, endpoint, await result);
      },
    });
  }
}
