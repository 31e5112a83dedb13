import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { searchApi } from '#shared/search/search-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { SeaweedFs } from '../../../scripts/peers/seaweedfs.ts';
import { connect } from '../../src/shared/database/connect.ts';
import { migrate } from '../../src/shared/database/migrate.ts';
import { migrations } from '../../src/shared/database/migrations/migrations.ts';
import { openLog } from '../../src/shared/log.ts';
import { readSettings } from '../../src/shared/settings.ts';
import { readArchive } from '../../src/utils/archive.ts';
import { sha256 } from '../../src/utils/hash.ts';
import { spawnKvadrat, startKvadrat, type Environment } from '../kvadrat-process.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { BUILT, ROOT, runBuilt, startBuilt } from './built-server.ts';
import { lostOf, startWriting, type Saved } from './writers.ts';

const SUCCESS = { exitCode: 0, stderr: '' };

it('moves from the embedded database to PostgreSQL and S3 and back, by backups taken during writes', async () => {
  await using postgres = await Postgres.start();
  await using s3 = await SeaweedFs.start();
  const homes: Environment[] = [
    { DATA_DIR: scratchFolder() },
    { DATABASE_URL: await postgres.createDatabase(), S3_URL: s3.createUrl() },
    { DATA_DIR: scratchFolder() },
  ];
  await using original = await startBuilt(homes[0]!);
  const { owner, curator } = await original.people();
  const { id } = await curator.approve(await owner.submitListing());
  await original.stop();

  const saved: Saved[] = [];
  let backup: string | undefined;
  for (const home of homes) {
    if (backup) expect(await runBuilt(['restore', '--keep-sign-ins', backup], home)).toMatchObject(SUCCESS);
    await using server = await startBuilt(home);
    expect(await lostOf(saved, server.as(owner))).toEqual([]);
    expect((await server.guest.call(searchApi.list, { query: { q: 'офисы' } })).items).toMatchObject([{ id }]);

    await using writing = startWriting(server.as(owner));
    await writing.savedMore(10);
    saved.push(...writing.saved);
    backup = join(scratchFolder(), 'backup.tar.gz');
    expect(await runBuilt(['backup', backup], home)).toMatchObject(SUCCESS);
    expect([...writing.refusals]).toEqual([]);
    expect(await runBuilt(['backup', backup], home)).toMatchObject({
      stderr: expect.stringContaining('never overwritten'),
    });
  }
});

it('restores under no running server, and over no data', async () => {
  await using postgres = await Postgres.start();
  const home = async () => ({ DATA_DIR: scratchFolder(), DATABASE_URL: await postgres.createDatabase() });
  const [used, unused] = [await home(), await home()];
  await using usedServer = await startBuilt(used);
  await using unusedServer = await startBuilt(unused);
  await usedServer.signIn('owner@example.com');
  const backup = join(scratchFolder(), 'backup.tar.gz');
  await runBuilt(['backup', backup], used);

  expect((await runBuilt(['restore', backup], used)).stderr).toContain('this installation has data');
  expect((await runBuilt(['restore', backup], unused)).stderr).toContain('Stop it first');
  await unusedServer.stop();
  expect(await runBuilt(['restore', backup], unused)).toMatchObject(SUCCESS);
});

it('rehearses a restore as the guide says, and refuses to serve from the wrong folder', async () => {
  await using postgres = await Postgres.start();
  const home = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url() };
  await using server = await startBuilt(home);
  const owner = await server.signIn('owner@example.com');
  const backup = join(scratchFolder(), 'backup.tar.gz');
  await runBuilt(['backup', backup], home);
  await expect(startBuilt({ ...home, DATA_DIR: scratchFolder() })).rejects.toThrow('not the file store');

  const guide = /^export (DATA_DIR=\S+rehearsal .*)$/m.exec(
    readFileSync(join(ROOT, 'docs/operations.md'), 'utf8'),
  )![1]!;
  const inPublic = { ...home, HOST: '0.0.0.0', PUBLIC_URL: 'https://kvadrat.example.ru' };
  const overrides = Object.fromEntries(guide.split(' ').map((pair) => pair.split('=')));
  const rehearsal = { ...inPublic, ...overrides, DATA_DIR: scratchFolder(), PORT: '0' };
  const restored = await runBuilt(['restore', backup], { ...rehearsal, CURATOR_EMAILS: 'anna@example.com' });
  expect(restored).toMatchObject(SUCCESS);
  expect(restored.stdout).toMatch(/Every sign-in is ended[^]*Curators: anna@example.com/);
  await using copy = await startBuilt(rehearsal);
  expect((await copy.as(owner).attempt(accountsApi.me)).status).toBe(401);
  expect((await copy.signIn(owner.email)).id).toBe(owner.id);
});

it('leaves nothing behind when a backup is interrupted', async () => {
  const [DATA_DIR, folder] = [scratchFolder(), scratchFolder()];
  await using server = await startBuilt({ DATA_DIR });
  const inControl = () => readdirSync(join(DATA_DIR, 'control'));
  const backup = spawnKvadrat(['backup', join(folder, 'backup.tar.gz')], { DATA_DIR }, { command: BUILT });
  await until('copy of the database', () => inControl().length > 1);
  backup.child.kill('SIGINT');

  expect(await backup.ended).toMatchObject({ exitCode: 1, stderr: 'kvadrat: interrupted\n' });
  expect([inControl(), readdirSync(folder)]).toEqual([['socket'], []]);
  expect(await server.stop()).toMatchObject({ exitCode: 0 });
});

it('leaves an upgrade to the server: no other command migrates an older database', async () => {
  await using postgres = await Postgres.start();
  const home = { DATA_DIR: scratchFolder(), DATABASE_URL: await postgres.createDatabase() };
  const old = await connect(readSettings(home), openLog('silent'));
  await migrate(old.db, Object.keys(migrations).at(-2)).finally(() => old.close());

  expect((await runBuilt(['curator', 'list'], home)).stderr).toContain('from an older version');
  expect((await runBuilt(['doctor'], home)).stdout).toMatch(/1\smigration will run/);
  await (await startBuilt(home)).stop();
  expect(await runBuilt(['curator', 'list'], home)).toMatchObject(SUCCESS);
});

it('carries every row and file of the demo through a backup unchanged', async () => {
  const [from, to] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  await using demo = await startKvadrat(from, { command: BUILT, args: ['--demo'] });
  await demo.stop();
  const [first, second] = [join(from.DATA_DIR, 'backup.tar.gz'), join(to.DATA_DIR, 'backup.tar.gz')];

  expect(await runBuilt(['backup', '--demo', first], from)).toMatchObject(SUCCESS);
  expect((await runBuilt(['restore', first], to)).stderr).toContain('holds the demo');
  expect(await runBuilt(['restore', '--demo', '--keep-sign-ins', first], to)).toMatchObject(SUCCESS);
  expect(await runBuilt(['backup', '--demo', second], to)).toMatchObject(SUCCESS);

  const [before, after] = await Promise.all([first, second].map(linesOf));
  expect(before!.length).toBeGreaterThan(1000);
  expect(after).toEqual(before);
});

/** A line for each row and file, in a fixed order. A restore restarts the search clock. */
async function linesOf(backup: string) {
  const lines = [];
  for await (const { name, content } of readArchive(backup)) {
    const [kind, subject] = name.split('/');
    if (kind === 'files') lines.push(`${name} ${sha256(content)}`);
    if (kind === 'tables' && subject !== 'search_clock')
      lines.push(...JSON.parse(content.toString()).map((row: unknown) => `${subject} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
