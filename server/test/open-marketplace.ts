import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { accountsApi } from '#shared/accounts/accounts-api';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { buildHttpServer } from '../src/routes/http/serving/http-server.ts';
import { grantCurator } from '../src/services/accounts/curators.ts';
import { findOrCreateUser } from '../src/services/accounts/profile.ts';
import { startSignIn } from '../src/services/accounts/sign-ins.ts';
import { upgradeSearch } from '../src/services/search/search.ts';
import { openServices } from '../src/services/services.ts';
import { readSettings } from '../src/shared/settings.ts';
import { inTransaction } from '../src/shared/work.ts';
import { Person } from './person.ts';
import { NO_PUSH_SERVICE } from './push/browser.ts';
import { TestClock } from './test-clock.ts';
import { memoryDatabase, postgresDatabase } from './test-database.ts';
import { testLog } from './test-log.ts';

export type Marketplace = Awaited<ReturnType<typeof openMarketplace>>;

/**
 * The whole server on an empty database: in memory, or on the server that `TEST_DATABASE_URL` names.
 * Jobs wait for `runJobs()`, or for `services.startJobs()`. It listens only after `listen()`.
 */
export async function openMarketplace(environment: Record<string, string> = {}, { isDemo = false } = {}) {
  const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;
  const postgres =
    TEST_DATABASE_URL && !environment.DATABASE_URL ? await postgresDatabase(TEST_DATABASE_URL) : undefined;
  const dataDir = await mkdtemp(join(tmpdir(), 'kvadrat-test-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    S3_URL: TEST_S3_URL,
    RATE_LIMIT_FACTOR: '1000',
    WEB_PUSH_ORIGINS: NO_PUSH_SERVICE,
    ...environment,
  });
  settings.isDemo = isDemo;
  const clock = new TestClock();
  const terminal: string[] = [];
  const { log, expectErrors } = testLog(settings.LOG_LEVEL);
  // Finding out that there is nothing to migrate takes a noticeable part of a start.
  const inMemory = !settings.DATABASE_URL && { connection: await memoryDatabase(), prepare: upgradeSearch };
  const services = await openServices(settings, { clock, log, print: (line) => terminal.push(line), ...inMemory });
  const app = await buildHttpServer(services);
  const people: Person[] = [];

  async function signIn(person: Person) {
    await inTransaction(services, async (work) => {
      person.id = (await findOrCreateUser(work, person.email, 'en')).id;
      person.token = await startSignIn(work, person.id, 'Test');
    });
  }

  /** A signed-in person with a finished profile. */
  async function newPerson(name = 'Тестовый пользователь', email = `${randomUUID()}@example.com`) {
    const person = new Person(app, email);
    await signIn(person);
    await person.call(accountsApi.changeMe, { body: { name, phone: '8 (916) 123-45-67', consent: true } });
    people.push(person);
    return person;
  }

  async function newCurator(name = 'Куратор', email?: string) {
    const person = await newPerson(name, email);
    await grantCurator(services, person.email);
    return person;
  }

  async function queuesWithWork() {
    const names = sql<{ name: string }>`select distinct name from pgboss.job where state < 'active'`;
    return new Set((await names.execute(services.db)).rows.map(({ name }) => name));
  }

  const owner = await newPerson('Собственник', 'owner@example.com');
  const seeker = await newPerson('Покупатель', 'seeker@example.com');
  const curator = await newCurator('Куратор', 'curator@example.com');

  return {
    app,
    services,
    clock,
    terminal,
    expectErrors,
    guest: new Person(app),
    owner,
    seeker,
    curator,
    newPerson,
    newCurator,
    publish: async (facts: Partial<ListingFacts> & { companyId?: string } = {}, by = owner) =>
      curator.approve(await by.submitListing(facts)),
    codeFor: (email: string) =>
      terminal.findLast((line) => line.startsWith(`sign-in code for ${email}: `))?.split(': ')[1] ?? '',

    /** Moves the clock by a span or to a time, and signs everybody in again, since sign-ins expire. */
    async travel(to: number | string) {
      if (typeof to === 'number') clock.advance(to);
      else clock.set(to);
      for (const person of people) await signIn(person);
    },

    /** Does all queued work now, delayed work included, and what that queues. */
    async runJobs() {
      const { boss } = services.jobs;
      let waiting = await queuesWithWork();
      for (let ran = true; ran;) {
        ran = false;
        for (const worker of services.workers.filter(({ cron }) => !cron)) {
          if (!waiting.has(worker.job.name)) continue;
          for (const { id, data } of await boss.fetch<object>(worker.job.name, {
            batchSize: 100,
            ignoreStartAfter: true,
          })) {
            await worker.run(data);
            await boss.complete(worker.job.name, id);
            ran = true;
          }
          waiting = await queuesWithWork();
        }
      }
    },

    async runScheduled(name: string) {
      const worker = services.workers.find(({ job }) => job.name === name);
      if (!worker) throw new Error(`no job is called ${name}`);
      await worker.run({});
    },

    /** Serves on a free loopback port, and gives the address. */
    async listen() {
      settings.PUBLIC_URL = await app.listen({ host: '127.0.0.1', port: 0 });
      return settings.PUBLIC_URL;
    },

    async close() {
      // A request that the browser gave up on may still be running.
      expectErrors('PGlite is clos');
      await app.close();
      await services.close();
      await postgres?.drop();
      // An upload that the browser gave up on may still be writing its file.
      await rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
