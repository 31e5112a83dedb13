import { existsSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { savedSearchesApi } from '#shared/saved-searches/saved-searches-api';
import { freePort, until } from '../../../scripts/peers/loopback.ts';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { runKvadrat } from '../kvadrat-process.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { startBuilt } from './built-server.ts';

const workersOf = (pid: number) => readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g)!.map(Number);
const isRunning = (pid: number) =>
  existsSync(`/proc/${pid}`) && !readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z');
const doesJobs = (pid: number) => readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes('"jobs"');

it('answers from several workers, does jobs in another, replaces those that die, and stops them all', async () => {
  await using postgres = await Postgres.start();
  const METRICS_PORT = String(await freePort());
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url(), WORKERS: '2', METRICS_PORT };
  await using server = await startBuilt(settings);
  const { owner, seeker, curator } = await server.people();
  const [first, second, jobs] = workersOf(server.pid) as [number, number, number];
  expect(workersOf(server.pid).map(doesJobs)).toEqual([false, false, true]);

  await Promise.all(Array.from({ length: 20 }, () => server.guest.call(searchApi.list, { query: {} })));
  const searches = server.output.stderr.split('\n').filter((line) => line.includes('"route":"/api/listings"'));
  expect(new Set(searches.map((line) => JSON.parse(line).pid))).toEqual(new Set([first, second]));
  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('_count{method="GET",route="/api/listings",status="200"} 20');

  for (const pid of [first, jobs]) process.kill(pid, 'SIGKILL');
  await until('two new workers', () => workersOf(server.pid).filter((pid) => pid > jobs).length === 2);
  await seeker.call(savedSearchesApi.create, { body: { name: 'Всё', filter: {} } });
  await curator.approve(await owner.submitListing());
  await until('the alert', async () => (await seeker.call(notificationsApi.list, { query: {} })).items.length > 0, 120);

  const workers = workersOf(server.pid);
  const { exitCode, stderr } = await server.stop();
  expect(exitCode).toBe(0);
  expect(workers.filter(isRunning)).toEqual([]);
  expect(stderr.match(/a worker ended/g)).toHaveLength(2);
});

it('says once why its workers cannot start, and leaves none behind when it is killed', async () => {
  await using postgres = await Postgres.start();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url(), WORKERS: '2' };
  await using server = await startBuilt(settings);

  const PORT = new URL(server.url).port;
  expect(await runKvadrat(['serve'], { ...settings, PORT, LOG_LEVEL: 'silent' })).toMatchObject({
    exitCode: 1,
    stderr: `kvadrat: port ${PORT} is in use. Set another PORT\n`,
  });
  const tooMany = await runKvadrat(['serve'], { ...settings, WORKERS: '200' });
  expect(tooMany).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('WORKERS: may need 3015 connections') });

  const workers = workersOf(server.pid);
  await server.stop('SIGKILL');
  await until('the end of the workers', () => !workers.some(isRunning));
});

it('ends a worker that is too stuck to stop', async () => {
  await using postgres = await Postgres.start();
  await using server = await startBuilt({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url(), WORKERS: '2' });
  const workers = workersOf(server.pid);
  process.kill(workers[0]!, 'SIGSTOP');
  expect(await server.stop()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('did not stop in time') });
  await until('the end of the workers', () => !workers.some(isRunning));
});
