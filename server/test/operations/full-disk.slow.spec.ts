import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { listingsApi } from '#shared/listings/listings-api';
import { searchApi } from '#shared/search/search-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { startKvadrat } from '../kvadrat-process.ts';
import { OFFICE } from '../person.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { BUILT } from './built-server.ts';
import { lostOf, startWriting } from './writers.ts';

const DISK_MB = 300;

/** Runs a command with a small disk at `folder`, which only it sees and which goes when it ends. */
function onSmallDisk(folder: string, command: string[]) {
  const script = `mount -t tmpfs -o size=${DISK_MB}m tmpfs "$0" && exec "$@"`;
  return ['unshare', '--mount', '--map-root-user', 'sh', '-c', script, folder, ...command];
}

const onLinux = it.runIf(process.platform === 'linux');

onLinux('refuses writes on a full disk, goes on reading, and carries on when there is room', async () => {
  const DATA_DIR = scratchFolder();
  await using server = await startKvadrat({ DATA_DIR }, { command: onSmallDisk(DATA_DIR, BUILT) });
  const { owner, curator } = await server.people();
  const { id } = await curator.approve(await owner.submitListing());
  await using writing = startWriting(owner);
  await writing.savedMore(5);

  const filler = join(`/proc/${server.pid}/root`, DATA_DIR, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(DISK_MB * 1024 * 1024))).toThrow('ENOSPC');
  await until('refusal', () => writing.refusals.size > 0);
  const draft = await owner.attempt(listingsApi.create, { body: OFFICE });
  expect(draft).toMatchObject({ status: 503, body: { code: 'storage_full' } });
  expect((await owner.call(searchApi.list, { query: {} })).items).toMatchObject([{ id }]);
  expect(await server.guest.listing(id)).toMatchObject({ status: 'published' });

  rmSync(filler);
  await writing.savedMore(5);
  await writing.stop();
  expect([...writing.refusals]).toEqual(['503 storage_full']);
  expect(await lostOf(writing.saved, owner)).toEqual([]);
});

onLinux('opens the embedded database again after a disk that filled mid-transaction has crashed it', () => {
  const folder = scratchFolder();
  const [program = '', ...args] = onSmallDisk(folder, [
    process.execPath,
    join(import.meta.dirname, 'crash-on-full-disk.ts'),
    folder,
  ]);
  const seen = JSON.parse(execFileSync(program, args, { encoding: 'utf8', timeout: 120_000, killSignal: 'SIGKILL' }));
  expect(seen).toEqual({
    crashed: true,
    whileFull: 'storage_full',
    afterwards: ['kept'],
    heard: ['again'],
    connects: 2,
  });
});
