import { expect, it } from 'vitest';
import { Postgres } from '../../../scripts/peers/postgres.ts';
import { scratchFolder } from '../scratch-folder.ts';
import { killDuringWrites } from './kills.ts';

it('keeps every acknowledged write through 50 kills, on PostgreSQL', async () => {
  await using postgres = await Postgres.start();
  const { saved, ...outcome } = await killDuringWrites({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url() });
  expect(outcome).toEqual({ lost: [], refusals: ['no reply'] });
  expect(saved).toBeGreaterThanOrEqual(100);
});
