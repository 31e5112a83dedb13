import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Refusal } from '#shared/http/refusal';
import { MAX_IMPORT_BYTES } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { MINUTE } from '#shared/time/durations';
import type { ReplyMarks } from '../../../shared/database/tables/feeds.ts';
import { codeOf } from '../../../utils/errors.ts';
import { sha256 } from '../../../utils/hash.ts';
import { FetchFailure, fetchPublic, tooLarge, type FetchSettings } from '../../imports/fetch-public.ts';
import { problemTexts } from './problem-texts.ts';

export const unusable = (text: Text, cause?: unknown): Refusal => new Refusal('import_unreadable', { text, cause });

const GZIP = Buffer.from([0x1f, 0x8b]);
const BYTE_ORDER_MARKS = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)/;

/** Whether the host compressed its reply or the file is an `.xml.gz`. */
async function unpacked(bytes: Buffer): Promise<Buffer> {
  if (!bytes.subarray(0, 2).equals(GZIP)) return bytes;
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_IMPORT_BYTES });
  } catch (cause) {
    if (codeOf(cause) === 'ERR_BUFFER_TOO_LARGE') throw tooLarge(MAX_IMPORT_BYTES, cause);
    throw new FetchFailure(problemTexts.brokenArchive, { cause });
  }
}

/** The reader takes any text for a table, and would explain an error page in a table's terms. */
function requireXml(bytes: Buffer): void {
  const start = bytes.toString('latin1', 0, 4096).replace(BYTE_ORDER_MARKS, '').replaceAll('\0', '').trim();
  if (start === '') throw unusable(problemTexts.empty);
  if (/^(<\?[^>]*>\s*)?<(!doctype )?html/i.test(start)) throw unusable(problemTexts.webPage);
  if (!start.startsWith('<')) throw unusable(problemTexts.notAFeed);
}

/** Gives nothing when the host says that the known version is still the latest. */
export async function fetchFeed(
  settings: FetchSettings,
  url: string,
  known: ReplyMarks | undefined,
): Promise<{ bytes: Buffer; marks: ReplyMarks } | undefined> {
  const headers = {
    'user-agent': 'Kvadrat feed reader',
    accept: 'application/xml, text/xml, */*;q=0.5',
    'accept-encoding': 'gzip',
    'if-none-match': known?.etag,
    // A date counts whole seconds, so beside a tag it could only hide a change.
    'if-modified-since': known?.etag ? undefined : known?.lastModified,
  };
  try {
    const reply = await fetchPublic(settings, url, {
      headers,
      maxBytes: MAX_IMPORT_BYTES,
      timeout: MINUTE,
      retries: 1,
    });
    if (reply.status === 304 && known) return undefined;
    const bytes = await unpacked(reply.bytes);
    requireXml(bytes);
    const { etag, 'last-modified': lastModified } = reply.headers;
    return { bytes, marks: { etag, lastModified, bytesHash: sha256(bytes) } };
  } catch (error) {
    throw error instanceof FetchFailure ? unusable(problemTexts.notFetched(error.text), error) : error;
  }
}
