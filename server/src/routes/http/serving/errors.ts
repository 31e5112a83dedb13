import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '#shared/http/refusal';
import { outageOf } from '../../../shared/outage.ts';
import { languageOf } from './caller.ts';

function refusalOf(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return new Refusal(outageOf(error) ?? 'internal');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  const text = {
    en: `The request cannot be read: ${error.message}`,
    ru: `Не удалось прочитать запрос: ${error.message}`,
  };
  return new Refusal('unreadable_request', { text });
}

/** Every failure leaves as `{ code, message, fields? }`. */
export function sendRefusal(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  if (refusal.status === 503) reply.header('retry-after', '5');
  void reply
    .code(refusal.status)
    .type('application/json; charset=utf-8')
    .header('cache-control', 'private, no-store')
    .send(refusal.reply(languageOf(request)));
}
