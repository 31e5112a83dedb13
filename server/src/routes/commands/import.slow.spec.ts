import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { AGENCY_HEADERS, agencyRow, csv, zip } from '../../../test/import-files.ts';
import { runKvadrat, startKvadrat } from '../../../test/kvadrat-process.ts';
import { samplePhoto } from '../../../test/person.ts';

async function folderWithFiles() {
  const cwd = await mkdtemp(join(tmpdir(), 'kvadrat-import-'));
  onTestFinished(() => rm(cwd, { recursive: true, force: true }));
  const rows = [AGENCY_HEADERS, agencyRow(1), agencyRow(2).with(1, 'Квартира')];
  await writeFile(join(cwd, 'rows.csv'), csv(...rows.map((row) => row.join(';'))));
  await writeFile(join(cwd, 'photos.zip'), zip({ 'A-1.jpg': await samplePhoto() }));
  return cwd;
}

it('previews as JSON with no database', async () => {
  const cwd = await folderWithFiles();
  const { exitCode, stdout } = await runKvadrat(['import', 'rows.csv', '--dry-run', '--json'], {}, { cwd });
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    rows: [
      {
        line: 2,
        outcome: 'incomplete',
        listing: { price: 102_000, areaM2: 51 },
        problems: ['photos: Add at least one photo'],
      },
      { line: 3, outcome: 'skipped', listing: { areaM2: 52 }, problems: ['Housing is not listed here'] },
    ],
  });
  expect(await readdir(cwd)).toEqual(['photos.zip', 'rows.csv']);
});

it('imports through the running server, and names an owner who has no account', async () => {
  const cwd = await folderWithFiles();
  await using server = await startKvadrat({}, { cwd });
  const owner = await server.signIn('agency@example.com');
  const run = (email: string) =>
    runKvadrat(['import', 'rows.csv', '--owner', email, '--photos', 'photos.zip', '--submit'], {}, { cwd });

  expect(await run('Agency@example.com')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Sent to review: 1'),
  });
  expect((await owner.call(cabinetApi.listings)).items).toMatchObject([{ status: 'in_review', price: 102_000 }]);
  expect(await run('nobody@example.com')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('has no account'),
  });
});
