import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf } from '../utils/errors.ts';

/** What an error's text may quote: addresses from a mail server, URLs with keys, values that PostgreSQL refused. */
const PRIVATE = /[^\s<>"']+@[^\s<>"']+|\b\w+:\/\/\S+|(?<=: )"[^]*"/g;
const MAX_CAUSES = 4;

/** The job queue reports its workers' errors as plain objects. */
const isErrorLike = (error: unknown): error is Error => typeof (error as Partial<Error> | null)?.message === 'string';

/** Only chosen fields: drivers hang rows, parameters and whole connections on their errors. */
function describeError(error: unknown, depth = 0): object {
  if (!isErrorLike(error)) return { type: typeof error };
  return {
    type: error.name,
    code: codeOf(error),
    message: error.message.replace(PRIVATE, '[hidden]'),
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

/** JSON lines. A request shows as its route, never its URL, which may hold a position or search words. */
export function openLog(level: string, destination: DestinationStream = process.stderr): Logger {
  const serializers = {
    err: describeError,
    req: (request: { method?: string }) => ({ method: request.method }),
    res: (reply: { statusCode?: number }) => ({ status: reply.statusCode }),
  };
  const formatters = { level: (label: string) => ({ level: label }) };
  return pino({ level, serializers, formatters, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/** A log on a full disk, or a closed pipe, must not take the server down. */
export function outliveBrokenOutput(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
}
