import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { marketplace } from '../../../test/marketplace.ts';
import { migrate } from './migrate.ts';

it('refuses a database that a newer version has migrated, and says what to do', async () => {
  const { db } = (await marketplace()).services;
  await sql`insert into kysely_migration values ('99-later', '2030-01-01')`.execute(db);
  await expect(migrate(db)).rejects.toThrow('a newer Kvadrat has migrated this database');
});
