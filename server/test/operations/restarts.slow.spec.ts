import { expect, it } from 'vitest';
import { searchApi } from '#shared/search/search-api';
import { siteApi } from '#shared/site/site-api';
import { until } from '../../../scripts/peers/loopback.ts';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { startBuilt } from './built-server.ts';
import { openEvents } from './event-stream.ts';

it('keeps two idle processes alive through 50 restarts of PostgreSQL', async () => {
  await using postgres = await Postgres.start();
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url() };
  await using first = await startBuilt(settings);
  await using second = await startBuilt(settings);
  const { owner, curator } = await first.people();

  for (let restart = 0; restart < 50; restart++) {
    const streams = await Promise.all([first, second].map(({ url }) => openEvents(url, owner)));
    await postgres.restart();
    // A process ends its streams once it listens again, so each restart meets whole connections.
    await until('end of the streams', () => streams.every(({ hasEnded }) => hasEnded));
    for (const { guest, output } of [first, second]) {
      const health = await guest.attempt(siteApi.health).catch(() => undefined);
      expect(health?.status, `restart ${restart}: ${output.stderr.slice(-1500)}`).toBe(200);
    }
  }

  const events = await openEvents(second.url, owner);
  const { id } = await curator.approve(await owner.submitListing());
  await until('live event', () => events.text.includes(id));
  await until('mail', () => (first.output.stdout + second.output.stdout).includes(`mail for ${owner.email}`));
});

it('answers 503 while PostgreSQL is silent, and carries on when it wakes', async () => {
  await using postgres = await Postgres.start();
  await using server = await startBuilt({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url() });
  const { owner, curator } = await server.people();
  const { id } = await curator.approve(await owner.submitListing());
  const ask = (path: string) =>
    fetch(`${server.url}/api/${path}`, { signal: AbortSignal.timeout(15_000) }).then(({ status }) => status);
  // More than the pool holds, so that some wait for a connection.
  const askMany = () => Promise.all(Array.from({ length: 30 }, (_, turn) => ask(turn % 2 ? 'health' : 'listings')));

  {
    using _frozen = await postgres.freeze();
    for (let round = 0; round < 2; round++) expect(new Set(await askMany())).toEqual(new Set([503]));
  }
  await until('health', async () => (await ask('health')) === 200);
  expect((await server.guest.call(searchApi.list, { query: {} })).items).toMatchObject([{ id }]);
  expect(await server.stop()).toMatchObject({ exitCode: 0 });
});
