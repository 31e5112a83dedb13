import type { FastifyInstance } from 'fastify';
import { API_PREFIX, type Endpoint, type JsonReply, type Received } from '#shared/http/endpoint';
import type { SignedIn } from '../../../services/accounts/sign-ins.ts';
import type { ReceivedFile } from '../../../services/files/documents.ts';
import { admit, tokenOf } from './caller.ts';
import { withUpload } from './upload.ts';

type LargeUpload = Endpoint & Required<Pick<Endpoint, 'upload' | 'params'>>;

/** `receive` writes the upload to a temporary file, which lasts until the handler ends. */
type Handler<E extends LargeUpload> = (
  call: Received<E> & { actor: SignedIn; receive: () => Promise<ReceivedFile> },
) => Promise<JsonReply<E>>;

/** Serves an endpoint whose upload is so large that the handler may refuse it before it is received. */
export function serveLargeUpload<E extends LargeUpload>(app: FastifyInstance, endpoint: E, handle: Handler<E>): void {
  app.route({
    method: endpoint.method,
    url: API_PREFIX + endpoint.path,
    schema: { params: endpoint.params, response: { 200: endpoint.response } },
    config: { endpoint },
    async onRequest(request, reply) {
      reply.header('cache-control', 'private, no-store');
      request.actor = await admit(app.services, endpoint, tokenOf(request));
    },
    handler: (request) =>
      withUpload(request, endpoint.upload.maxBytes, (receive) =>
        handle({ actor: request.actor, params: request.params, receive } as Parameters<Handler<E>>[0]),
      ),
  });
}
