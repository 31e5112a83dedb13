import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { API_PREFIX, IDEMPOTENCY_HEADER, type Endpoint, type Endpoints } from '#shared/http/endpoint';
import type { SignedIn } from '../../../services/accounts/sign-ins.ts';
import type { Upload } from '../../../services/files/documents.ts';
import { once, type Attempt } from '../../../services/limits/idempotency.ts';
import type { Services } from '../../../services/services.ts';
import { inTransaction, type Work } from '../../../shared/work.ts';
import { sha256, sha256InTurns } from '../../../utils/hash.ts';
import type { Handlers } from './call.ts';
import { admit, tokenOf, visitorOf } from './caller.ts';
import { sendReply } from './replies.ts';
import { readUpload } from './upload.ts';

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

async function attemptOf(request: FastifyRequest, file: Upload | undefined): Promise<Attempt | undefined> {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (!key || !request.actor) return undefined;
  const requestHash = sha256(JSON.stringify([request.url, request.body, file && (await sha256InTurns(file.bytes))]));
  return { userId: request.actor.id, key: sha256(key.toString()), requestHash };
}

/** Serves a table of endpoints. A missing handler, or a reply of the wrong shape, fails the build. */
export function serve<Table extends Endpoints>(app: FastifyInstance, table: Table, handlers: Handlers<Table>): void {
  const { services } = app;
  for (const [name, endpoint] of Object.entries(table)) {
    const handle = handlers[name] as (call: object) => unknown;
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
        const { actor, params, query, body } = request;
        const file = endpoint.upload && (await readUpload(request, endpoint.upload.maxBytes));
        const attempt = endpoint.creates && (await attemptOf(request, file));
        const transact = <Result>(use: (work: Work) => Promise<Result>): Promise<Result> =>
          inTransaction(services, (work) => (attempt ? once(work, attempt, use) : use(work)));
        const call = {
          actor,
          params,
          query,
          body,
          file,
          transact,
          token: tokenOf(request),
          visitor: visitorOf(request),
        };
        return sendReply(reply, endpoint, await handle(call));
      },
    });
  }
}
