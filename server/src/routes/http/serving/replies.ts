import { gunzipSync } from 'node:zlib';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Endpoint } from '#shared/http/endpoint';
import type { Download } from '../../../shared/download.ts';

/** A public photo can be withdrawn, so caches keep it only briefly. */
const PUBLIC_CACHE = 'public, max-age=300';

function sendDownload(reply: FastifyReply, { body, type, name, publicEtag, isGzipped }: Download): FastifyReply {
  if (name) reply.header('content-disposition', contentDisposition(name));
  if (publicEtag) {
    reply.headers({ 'cache-control': PUBLIC_CACHE, etag: publicEtag });
    if (reply.request.headers['if-none-match']?.includes(publicEtag)) return reply.code(304).send();
  }
  reply.type(type);
  if (!isGzipped) return reply.send(body);
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(gunzipSync(body as Buffer));
  return reply.header('content-encoding', 'gzip').send(body);
}

export function sendReply(reply: FastifyReply, { response }: Endpoint, result: unknown): FastifyReply {
  switch (response) {
    case 'nothing':
      return reply.code(204).send();
    case 'file':
      return sendDownload(reply, result as Download);
    case 'events':
      return reply.type('text/event-stream').header('x-accel-buffering', 'no').send(result);
    default:
      return reply.type('application/json; charset=utf-8').send(result);
  }
}
