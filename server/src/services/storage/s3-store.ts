import { readFile } from 'node:fs/promises';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Refusal } from '#shared/http/refusal';
import { SECOND } from '#shared/time/durations';
import type { FileStore } from './file-store.ts';

/** With retries. A failed upload is also deleted, and both must fit in the app's 15 seconds for people to be told why. */
const TRANSFER_TIME = 10 * SECOND;
const DELETE_TIME = 4 * SECOND;

const within = (time: number): { abortSignal: AbortSignal } => ({ abortSignal: AbortSignal.timeout(time) });

/** `address` is `https://KEY:SECRET@host/bucket[/prefix][?region=…]`. */
export function s3Store(address: string): FileStore {
  const { origin, pathname, searchParams, username, password } = new URL(address);
  const [bucket = '', ...prefix] = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  const client = new S3Client({
    endpoint: origin,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) },
    forcePathStyle: true,
    defaultsMode: 'standard',
    // Many S3-compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const objectOf = (key: string): { Bucket: string; Key: string } => ({
    Bucket: bucket,
    Key: [...prefix, key].join('/'),
  });

  return {
    async put(key, content) {
      // The SDK cannot send a stream again, so it would not retry.
      const Body = Buffer.isBuffer(content) ? content : await readFile(content.path);
      await client.send(new PutObjectCommand({ ...objectOf(key), Body }), within(TRANSFER_TIME));
    },
    async get(key) {
      const request = new GetObjectCommand(objectOf(key));
      const { Body } = await client.send(request, within(TRANSFER_TIME)).catch((error: unknown) => {
        throw error instanceof NoSuchKey ? new Refusal('not_found') : error;
      });
      return Buffer.from((await Body?.transformToByteArray()) ?? []);
    },
    async delete(key) {
      await client.send(new DeleteObjectCommand(objectOf(key)), within(DELETE_TIME));
    },
  };
}
