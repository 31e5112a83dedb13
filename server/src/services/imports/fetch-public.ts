import type { IncomingHttpHeaders } from 'node:http';
import ipaddr from 'ipaddr.js';
import type { Text } from '#shared/language/language';
import { SECOND } from '#shared/time/durations';
import type { Settings } from '../../shared/settings.ts';
import { MEGABYTE } from '../../utils/disk.ts';
import { isExhaustion } from '../../utils/errors.ts';

export type FetchSettings = Pick<Settings, 'PRIVATE_FETCH_HOSTS' | 'sampleSite'>;

export interface FetchTerms {
  headers: IncomingHttpHeaders;
  maxBytes: number;
  /** For each try. */
  timeout: number;
  retries: number;
}

export class FetchFailure extends Error {
  readonly text: Text;
  /** It says nothing of the file, so a later try may succeed. */
  readonly mayPass: boolean;

  constructor(text: Text, { cause, mayPass = false }: { cause?: unknown; mayPass?: boolean } = {}) {
    super(text.en, { cause });
    this.text = text;
    this.mayPass = mayPass;
  }
}

const NOT_PUBLIC: Text = { en: 'not a public address', ru: 'адрес не является публичным' };
const UNREACHABLE: Text = { en: 'we could not reach the site in time', ru: 'не удалось вовремя связаться с сайтом' };
const BROKEN_OFF: Text = { en: 'the reply broke off before its end', ru: 'ответ оборвался, не дойдя до конца' };

export function tooLarge(maxBytes: number, cause: unknown): FetchFailure {
  const megabytes = maxBytes / MEGABYTE;
  return new FetchFailure({ en: `larger than ${megabytes} MB`, ru: `больше ${megabytes} МБ` }, { cause });
}

function failureOf(cause: { message: string; response?: { statusCode: number } }): FetchFailure {
  if (cause.message.includes('is not allowed')) return new FetchFailure(NOT_PUBLIC, { cause });
  const status = cause.response?.statusCode ?? 0;
  if (status < 400) return new FetchFailure(status === 200 ? BROKEN_OFF : UNREACHABLE, { cause, mayPass: true });
  const text = { en: `the site answered ${status}`, ru: `сайт ответил кодом ${status}` };
  return new FetchFailure(text, { cause, mayPass: status === 429 || status >= 500 });
}

/** Whether the operator has allowed this address, or the name that led to it. */
function isAllowed({ PRIVATE_FETCH_HOSTS }: FetchSettings, address: string, name?: string): boolean {
  const given = ipaddr.process(address);
  return PRIVATE_FETCH_HOSTS.some((entry) => {
    if (ipaddr.isValid(entry)) return ipaddr.process(entry).toString() === given.toString();
    if (!ipaddr.isValidCIDR(entry)) return entry === name;
    const range = ipaddr.parseCIDR(entry);
    return range[0].kind() === given.kind() && given.match(range);
  });
}

/** Tells at once what the guard would say of a numeric address. A name is judged only when it is fetched. */
export function isPlainlyPrivate(settings: FetchSettings, url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) && ipaddr.process(host).range() !== 'unicast' && !isAllowed(settings, host);
}

/** Fetches from a public http(s) address. The guard judges each connection's own address, so redirects and DNS cannot evade it. */
export async function fetchPublic(
  settings: FetchSettings,
  url: string,
  { headers, maxBytes, timeout, retries }: FetchTerms,
): Promise<{ status: number; headers: IncomingHttpHeaders; bytes: Buffer }> {
  const sample = URL.parse(url);
  if (sample && sample.hostname === settings.sampleSite?.hostname) {
    const bytes = await settings.sampleSite.answer(sample.pathname);
    if (!bytes) throw failureOf({ message: 'no such sample', response: { statusCode: 404 } });
    return { status: 200, headers: {}, bytes };
  }

  const [{ default: got }, guard] = await Promise.all([import('got'), import('request-filtering-agent')]);
  const rules = {
    // The filter decides in place of the built-in rule, which knows no names.
    allowPrivateIPAddress: true,
    filter: (address: string, { range, host }: { range: string; host?: string }): boolean =>
      range === 'unicast' || isAllowed(settings, address, host),
  };
  const oversize = new AbortController();
  try {
    const reply = await got(url, {
      agent: { http: new guard.RequestFilteringHttpAgent(rules), https: new guard.RequestFilteringHttpsAgent(rules) },
      http2: false,
      enableUnixSockets: false,
      decompress: false,
      responseType: 'buffer',
      headers,
      maxRedirects: 5,
      timeout: { request: timeout },
      retry: { limit: retries, maxRetryAfter: 5 * SECOND },
      signal: AbortSignal.any([oversize.signal, AbortSignal.timeout(timeout * (retries + 1))]),
    }).on('downloadProgress', ({ transferred, total = 0 }) => {
      if (Math.max(transferred, total) > maxBytes) oversize.abort();
    });
    const { buffer, byteOffset, length } = reply.rawBody;
    return { status: reply.statusCode, headers: reply.headers, bytes: Buffer.from(buffer, byteOffset, length) };
  } catch (cause) {
    if (isExhaustion(cause)) throw cause;
    throw oversize.signal.aborted ? tooLarge(maxBytes, cause) : failureOf(cause as Error);
  }
}
