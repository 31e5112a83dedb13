import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { freePort } from '../../../../scripts/peers/loopback.ts';
import { runKvadrat, startKvadrat } from '../../../test/kvadrat-process.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';

it('holds its folder alone, takes commands while it runs, keeps its log and metrics clean, and stops when told', async () => {
  // Deeper than a socket's path may be.
  const settings = { DATA_DIR: join(scratchFolder(), 'deep-'.repeat(30)) };
  const METRICS_PORT = String(await freePort());
  await using server = await startKvadrat({ ...settings, METRICS_PORT });
  const anna = await server.signIn('anna@example.com');

  const second = await runKvadrat(['serve'], settings);
  expect(second).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('another Kvadrat process is using') });

  expect(statSync(join(settings.DATA_DIR, 'control')).mode & 0o777).toBe(0o700);
  expect(await runKvadrat(['curator', 'grant', ' Anna@example.com'], settings)).toMatchObject({ exitCode: 0 });
  expect(await anna.call(accountsApi.me)).toMatchObject({ role: 'curator' });
  const reset = await runKvadrat(['curator', 'reset-second-factor', '8 (916) 123-45-67'], settings);
  expect(reset).toMatchObject({ exitCode: 1, stderr: 'kvadrat: +79161234567 has no authenticator\n' });
  const stranger = await runKvadrat(['curator', 'revoke', 'nobody@example.com'], settings);
  expect(stranger).toMatchObject({ exitCode: 1, stderr: 'kvadrat: nobody@example.com is not a curator\n' });

  await anna.inject({ url: '/api/listings?lat=55.123456&lon=37.654321&q=тайна' });
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('kvadrat_request_duration_seconds_count{method="GET",route="/api/me",status="200"} 1');
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('kvadrat_request');

  const { exitCode, stderr } = await server.stop();
  expect(exitCode).toBe(0);
  const lines = stderr.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ requestId: expect.any(String), route: '/api/auth/verify', status: 200 }),
  );
  for (const secret of ['anna@', 'Анна', anna.token, '55.123456', 'q=']) expect(stderr).not.toContain(secret);

  expect(await runKvadrat(['curator', 'list'], settings)).toMatchObject({ exitCode: 0, stdout: 'anna@example.com\n' });
});

it.each([
  ['real', ['serve', '--demo', '--reset'], 'holds real data'],
  ['demo', ['serve'], 'holds the demo'],
  ['real', ['serve', '--reset'], 'only with --demo'],
])('refuses a %s data folder to %j', async (kind, args, reason) => {
  const DATA_DIR = scratchFolder();
  writeFileSync(join(DATA_DIR, 'kind'), kind);
  expect(await runKvadrat(args, { DATA_DIR })).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(reason) });
});

it.each([
  [['curator', 'list'], 'there is no database'],
  [['backup', 'copy.tar.gz'], 'there is no database'],
  [['import', import.meta.filename, '--owner', 'anna@example.com'], 'there is no database'],
  [['import', 'rows.csv', '--dry-run'], 'there is no file'],
])('says what %j lacks in an empty folder, and makes nothing there', async (args, reason) => {
  const cwd = scratchFolder();
  expect(await runKvadrat(args, {}, { cwd })).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(reason) });
  expect(readdirSync(cwd)).toEqual([]);
});
