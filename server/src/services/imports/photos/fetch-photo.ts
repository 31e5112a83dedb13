import type { Text } from '#shared/language/language';
import { SECOND } from '#shared/time/durations';
import { isExhaustion } from '../../../utils/errors.ts';
import { MAX_SOURCE_PHOTO_BYTES } from './archive.ts';

export interface FetchRules {
  /** For tests only: the address of their own server, which the guard would otherwise refuse. */
  trustedAddress?: string;
}

export class PhotoFailure extends Error {
  readonly text: Text;
  /** It says nothing of the photo, so the next import tries again. */
  readonly mayPass: boolean;

  constructor(text: Text, { cause, mayPass = false }: { cause?: unknown; mayPass?: boolean } = {}) {
    super(text.en, { cause });
    this.text = text;
    this.mayPass = mayPass;
  }
}

const TOO_LARGE: Text = { en: 'larger than 25 MB', ru: 'больше 25 МБ' };

const NOT_PUBLIC: Text = { en: 'not a public address', ru: 'адрес не является публичным' };
const UNREACHABLE: Text = { en: 'we could not reach the site in time', ru: 'не удалось вовремя связаться с сайтом' };

function failureOf(cause: { message: string; response?: { statusCode: number } }): PhotoFailure {
  if (cause.message.includes('is not allowed')) return new PhotoFailure(NOT_PUBLIC, { cause });
  const status = cause.response?.statusCode ?? 0;
  if (status < 400) return new PhotoFailure(UNREACHABLE, { cause, mayPass: true });
  const text = { en: `the site answered ${status}`, ru: `сайт ответил кодом ${status}` };
  return new PhotoFailure(text, { cause, mayPass: status === 429 || status >= 500 });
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
    if (isExhaustion(cause)) throw cause;
    throw oversize.signal.aborted ? new PhotoFailure(TOO_LARGE, { cause }) : failureOf(cause as Error);
  }
}
