import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sha256 } from '../../../utils/hash.ts';

/** A socket's path has room for 104 bytes on macOS, and 108 on Linux. */
const MAX_PATH_BYTES = 100;

export const controlFolder = (dataDir: string): string => join(dataDir, 'control');

/** A path to the data folder's socket, good until disposed of. A deep folder is reached through a short link. */
export function socketPath(dataDir: string): { path: string } & Disposable {
  const isWindows = process.platform === 'win32';
  const path = isWindows ? `\\\\.\\pipe\\kvadrat-${sha256(dataDir)}` : join(controlFolder(dataDir), 'socket');
  if (Buffer.byteLength(path) <= MAX_PATH_BYTES) return { path, [Symbol.dispose]: () => undefined };

  const shortcut = mkdtempSync(join(tmpdir(), 'kvadrat-'));
  symlinkSync(controlFolder(dataDir), join(shortcut, 'to'));
  return { path: join(shortcut, 'to', 'socket'), [Symbol.dispose]: () => rmSync(shortcut, { recursive: true }) };
}
