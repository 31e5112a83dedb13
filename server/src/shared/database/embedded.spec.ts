import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { scratchFolder } from '../../../test/scratch-folder.ts';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

it('forces the write-ahead log to disk before a commit returns', async () => {
  // Test files share their modules, and this one needs a copy that sees the spy.
  vi.resetModules();
  const { openEmbedded } = await import('./embedded.ts');
  const DATA_DIR = scratchFolder();
  const { db, close } = await openEmbedded({ DATA_DIR, isDemo: false });
  await sql`create table notes (text text)`.execute(db);
  vi.mocked(fsyncSync).mockClear();

  await sql`insert into notes values ('kept')`.execute(db);

  const log = join(DATA_DIR, 'database/pg_wal');
  const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);
  const flushed = vi.mocked(fsyncSync).mock.calls.map(([descriptor]) => fstatSync(descriptor).ino);
  await close();
  expect(flushed.filter((file) => logFiles.includes(file))).not.toEqual([]);
});
