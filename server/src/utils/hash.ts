import { createHash, hash } from 'node:crypto';
import { giveWay } from './give-way.ts';

const BYTES_A_TURN = 1024 * 1024;

export function sha256(data: string | Buffer): string {
  return hash('sha256', data);
}

/** For a file of megabytes, during which requests are served. */
export async function sha256InTurns(bytes: Buffer): Promise<string> {
  const digest = createHash('sha256');
  for (let start = 0; start < bytes.length; start += BYTES_A_TURN) {
    if (start > 0) await giveWay();
    digest.update(bytes.subarray(start, start + BYTES_A_TURN));
  }
  return digest.digest('hex');
}
