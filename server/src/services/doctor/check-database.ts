import { sql } from 'kysely';
import { Refusal } from '#shared/http/refusal';
import { countEn } from '#shared/language/plural';
import type { Core } from '../../shared/core.ts';
import { schemaAge } from '../../shared/database/migrate.ts';
import { listCurators, listUnenrolled } from '../accounts/curators.ts';
import { openFileStore } from '../storage/open-file-store.ts';
import { requireOwnStore } from '../storage/own-store.ts';
import { warningsIf, type Finding } from './finding.ts';

type Needs = Pick<Core, 'db' | 'settings'>;

/** An empty store passes the checkup of files, though every photo is elsewhere. One that is down fails there. */
async function checkStore({ db, settings }: Needs): Promise<void> {
  await requireOwnStore({ db, store: await openFileStore(settings) }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

/** Reads only, so a new version can be tried against the database of the old. */
export async function checkDatabase(needs: Needs): Promise<Finding> {
  const { rows } = await sql<{ version: string; isReadOnly: boolean }>`
    select current_setting('server_version') as version,
      current_setting('transaction_read_only')::boolean as is_read_only`.execute(needs.db);
  if (rows[0]?.isReadOnly) throw new Error('it is read-only');
  const server = `PostgreSQL ${rows[0]?.version ?? ''}`;

  const { isNewer, pending } = await schemaAge(needs.db);
  if (isNewer) throw new Error('a newer Kvadrat has migrated it');
  if (pending > 0) return { seen: `${server}, ${countEn(pending, 'migration')} will run at the next start` };

  await checkStore(needs);
  const curators = await listCurators(needs);
  const unenrolled = await listUnenrolled(needs);
  return {
    seen: `${server}, schema up to date`,
    warnings: warningsIf({
      'there is no curator, so nothing can be published': curators.length === 0,
      [`whoever first signs in as ${unenrolled.join(' or ')} sets up that curator’s authenticator`]:
        unenrolled.length > 0,
    }),
  };
}
