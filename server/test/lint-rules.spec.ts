import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { ESLint, Linter } from 'eslint';
import ts from 'typescript-eslint';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from './scratch-folder.ts';

describe('who owns a record', () => {
  const eslint = new ESLint();
  const USE_CASE = 'server/src/services/deals/example.ts';

  /** Applies the project's rule for this path alone, since the other rules need the file on disk for its types. */
  async function complaints(path: string, code: string) {
    const rules = { 'no-restricted-syntax': (await eslint.calculateConfigForFile(path)).rules['no-restricted-syntax'] };
    return new Linter().verify(code, { languageOptions: { parser: ts.parser }, rules }).map(({ message }) => message);
  }

  it.each([
    'listing.ownerId === actor.id',
    'actor.id !== ownerId',
    'notify({ to: [listing.ownerId] })',
    "query.where('listings.ownerId', '=', actor.id)",
    "query.where('userId', '<>', listing.ownerId)",
    'query.where((row) => row.and({ ownerId: actor.id }))',
    'sql`owner_id = ${actor.id}`',
    'sql`${actor.id} = listings.owner_id`',
    'sql`${actor.id} in (seeker_id, owner_id)`',
  ])('is asked only in services/access: %s', async (code) => {
    expect(await complaints(USE_CASE, code)).toEqual([expect.stringContaining('services/access')]);
    expect(await complaints('server/src/services/access/example.ts', code)).toEqual([]);
  });

  it('may be written down anywhere', async () => {
    expect(await complaints(USE_CASE, 'query.values({ ownerId: actor.id })')).toEqual([]);
  });
});

/** Runs a check on a project of its own, whose server features have these imports. */
function check(command: string[], imports: Record<string, string[]>) {
  const cwd = scratchFolder();
  mkdirSync(join(cwd, 'app/src'), { recursive: true });
  for (const [name, imported] of Object.entries(imports)) {
    const path = join(cwd, 'server/src/services', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, imported.map((each) => `import '${each}';`).join('\n'));
  }
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { cwd, encoding: 'utf8' });
  return { status, said: stdout + stderr };
}

it('refuses folders that import each other, also through a subfolder and with no circle of files', () => {
  const command = [resolve('scripts/check-layers.ts')];
  const oneWay = {
    'deals/stages/sign.ts': ['../../listings/close.ts'],
    'deals/cancel.ts': [],
    'listings/close.ts': [],
  };
  expect(check(command, oneWay).status).toBe(0);

  const { status, said } = check(command, { ...oneWay, 'listings/archive.ts': ['../deals/cancel.ts'] });
  expect(status).toBe(1);
  expect(said).toContain('listings/archive.ts → server/src/services/deals/cancel.ts');
});

it('lets other features into search by its one door', () => {
  const command = [
    resolve('node_modules/.bin/depcruise'),
    '--config',
    resolve('.dependency-cruiser.json'),
    'server/src',
  ];
  const search = { 'search/search.ts': ['./scan.ts'], 'search/scan.ts': [] };
  expect(check(command, { ...search, 'alerts/match.ts': ['../search/search.ts'] }).status).toBe(0);

  const { status, said } = check(command, { ...search, 'alerts/match.ts': ['../search/scan.ts'] });
  expect(status).toBe(1);
  expect(said).toContain('search-has-one-door');
});
