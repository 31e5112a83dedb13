import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import got, { HTTPError, type Progress } from 'got';
import { MINUTE } from '#shared/time/durations';
import { MEGABYTE } from '../../../utils/disk.ts';
import { messageOf } from '../../../utils/errors.ts';
import type { Packing } from './pack-city.ts';

/** Gives the file's path. The address is the operator's own choice, so any host is allowed. */
export async function downloadExtract(url: string, { scratch, report }: Packing): Promise<string> {
  const file = join(scratch, 'download');
  const megabytes = (bytes: number): number => Math.ceil(bytes / MEGABYTE);
  const download = got
    .stream(url, { timeout: { connect: MINUTE, socket: MINUTE }, headers: { 'user-agent': 'Kvadrat' } })
    .on('downloadProgress', ({ transferred, total }: Progress) => {
      report({ step: 'Downloading, MB', done: megabytes(transferred), total: total && megabytes(total) });
    });
  await pipeline(download, createWriteStream(file)).catch((cause: unknown) => {
    const reason = cause instanceof HTTPError ? `the server answered ${cause.response.statusCode}` : messageOf(cause);
    throw new Error(`the download failed: ${reason}`, { cause });
  });
  return file;
}
