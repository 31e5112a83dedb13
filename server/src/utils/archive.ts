import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { flush } from './disk.ts';
import { messageOf } from './errors.ts';
import { removeLeftFolders, workFolder } from './work-folder.ts';

export interface Entry {
  name: string;
  content: Buffer;
}

/** The last entry: a hash of all the others. */
const CHECKSUM = 'sha256';
const UNFINISHED = 'unfinished-backup-';

function addTo(hash: Hash, { name, content }: Entry): void {
  hash.update(`${name} ${content.length}\n`).update(content);
}

/** Writes a `.tar.gz` that only its owner can read, and that appears whole or not at all. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>, signal?: AbortSignal): Promise<void> {
  await removeLeftFolders(dirname(path), UNFINISHED);
  await using folder = await workFolder(dirname(path), UNFINISHED);
  const unfinished = join(folder.path, 'archive.part');
  const tar = pack();
  const add = ({ name, content }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      tar.entry({ name }, content, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });
  const fill = async (): Promise<void> => {
    const hash = createHash('sha256');
    for await (const entry of entries) {
      signal?.throwIfAborted();
      addTo(hash, entry);
      await add(entry);
    }
    await add({ name: CHECKSUM, content: Buffer.from(hash.digest('hex')) });
    tar.finalize();
  };

  const file = createWriteStream(unfinished, { mode: 0o600, flush: true });
  // The lowest level: most of the bytes are photos, which do not shrink.
  const writing = pipeline(tar as AsyncIterable<Buffer>, createGzip({ level: 1 }), file);
  try {
    await Promise.all([writing, fill()]);
    await rename(unfinished, path);
    await flush(dirname(path));
  } catch (error) {
    tar.destroy(error as Error);
    await writing.catch(() => undefined);
    throw error;
  }
}

/** Yields the entries in order. Damage may show only after the last of them, so read to the end before trusting any. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const tar = extract();
  const reading = pipeline(createReadStream(path), createGunzip(), tar as unknown as NodeJS.WritableStream);
  reading.catch(() => undefined);
  const hash = createHash('sha256');
  let checksum: string | undefined;
  try {
    for await (const source of tar) {
      const entry = { name: source.header.name, content: await buffer(source as AsyncIterable<Buffer>) };
      if (entry.name === CHECKSUM) checksum = entry.content.toString();
      else {
        addTo(hash, entry);
        yield entry;
      }
    }
    await reading;
    if (checksum !== hash.digest('hex')) throw new Error('its checksum does not match');
  } catch (cause) {
    throw new Error(`${path} is damaged or unreadable: ${messageOf(cause)}`, { cause });
  }
}
