import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '#shared/time/durations';
import { marketplace } from '../../../test/marketplace.ts';

it.skipIf(process.env.TEST_DATABASE_URL)('puts off the upkeep of a busy server, for half an hour at most', async () => {
  const { services, clock, runScheduled } = await marketplace();
  await sql`create table worn as select generate_series(1, 1000) as number`.execute(services.db);
  const upkeep = sql`select vacuum_count::int as vacuums, analyze_count::int as analyses
    from pg_stat_user_tables where relname = 'worn'`;
  let spinning: NodeJS.Immediate;
  const keepBusy = () => (spinning = setImmediate(keepBusy));
  keepBusy();
  onTestFinished(() => clearImmediate(spinning));

  await runScheduled('tidy-embedded-database');
  expect((await upkeep.execute(services.db)).rows).toEqual([{ vacuums: 0, analyses: 0 }]);
  clock.advance(30 * MINUTE);
  await runScheduled('tidy-embedded-database');
  expect((await upkeep.execute(services.db)).rows).toEqual([{ vacuums: 1, analyses: 1 }]);
});
