import type { Text } from '#shared/language/language';
import { SECOND } from '#shared/time/durations';
import { MAX_SOURCE_PHOTO_BYTES } from './archive.ts';

export interface FetchRules {
  /** For tests only: the address of their own server, which the guard would otherwise refuse. */
  trustedAddress?: string;
}

export class PhotoFailure extends Error {
  readonly text: Text;

  constructor(text: Text, cause?: unknown) {
    super(text.en, { cause });
    this.text = text;
  }
}

const TOO_LARGE: Text = { en: 'larger than 25 MB', ru: 'больше 25 МБ' };

function reasonOf({ message, response }: { message: string; response?: { statusCode: number } }): Text {
  if (message.includes('is not allowed')) return { en: 'not a public address', ru: 'адрес не является публичным' };
  const status = response?.statusCode ?? 0;
  if (status >= 400) return { en: `the site answered ${status}`, ru: `сайт ответил кодом ${status}` };
  return { en: 'the site could not be reached in time', ru: 'сайт не ответил вовремя' };
}

/** Fetches from a public http(s) address. The guard judges each connection's own address, so redirects and DNS cannot evade it. */
export async function fetchPhoto(url: string, { trustedAddress }: FetchRules = {}): Promise<Buffer> {
  const [{ default: got }, guard] = await Promise.all([import('got'), import('request-filtering-agent')]);
  const rules = { allowIPAddressList: trustedAddress ? [trustedAddress] : [] };
  const oversize = new AbortController();
  try {
    const { rawBody } = await got(url, {
      agent: { http: new guard.RequestFilteringHttpAgent(rules), https: new guard.RequestFilteringHttpsAgent(rules) },
      http2: false,
      enableUnixSockets: false,
      decompress: false,
      responseType: 'buffer',
      headers: { 'user-agent': 'Kvadrat photo import', accept: 'image/*' },
      maxRedirects: 5,
      timeout: { request: 15 * SECOND },
      retry: { limit: 2, maxRetryAfter: 5 * SECOND },
      signal: AbortSignal.any([oversize.signal, AbortSignal.timeout(45 * SECOND)]),
    }).on('downloadProgress', ({ transferred, total = 0 }) => {
      if (Math.max(transferred, total) > MAX_SOURCE_PHOTO_BYTES) oversize.abort();
    });
    return Buffer.from(rawBody.buffer, rawBody.byteOffset, rawBody.length);
  } catch (cause) {
    throw new PhotoFailure(oversize.signal.aborted ? TOO_LARGE : reasonOf(cause as Error), cause);
  }
}
