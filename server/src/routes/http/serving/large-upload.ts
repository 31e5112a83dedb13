import { createWriteStream } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { API_PREFIX, type Endpoint, type JsonReply, type Received } from '#shared/http/endpoint';
import type { SignedIn } from '../../../services/accounts/sign-ins.ts';
import { removeLeftFolders, workFolder } from '../../../utils/work-folder.ts';
import { admit, tokenOf } from './caller.ts';
import { receiveUpload } from './upload.ts';

type LargeUpload = Endpoint & Required<Pick<Endpoint, 'upload' | 'params'>>;

/** `receive` writes the upload to a temporary file, which lasts until the handler ends, and gives its path. */
type Handler<E extends LargeUpload> = (
  call: Received<E> & { actor: SignedIn; receive: () => Promise<string> },
) => Promise<JsonReply<E>>;

const FOLDER_PREFIX = 'kvadrat-upload-';

export const removeLeftUploads = (): Promise<void> => removeLeftFolders(tmpdir(), FOLDER_PREFIX);

async function receiveInto(path: string, request: FastifyRequest, maxBytes: number): Promise<string> {
  await receiveUpload(request, maxBytes, ({ file }) => pipeline(file, createWriteStream(path)));
  return path;
}

/** Serves an endpoint whose upload is too large to hold in memory. */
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
    async handler(request) {
      await using folder = await workFolder(tmpdir(), FOLDER_PREFIX);
      const receive = (): Promise<string> =>
        receiveInto(join(folder.path, 'upload'), request, endpoint.upload.maxBytes);
      return await handle({ actor: request.actor, params: request.params, receive } as Parameters<Handler<E>>[0]);
    },
  });
}
