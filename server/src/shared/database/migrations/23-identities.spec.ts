import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../../../../test/scratch-folder.ts';
import { unmigratedDatabase } from '../../../../test/test-database.ts';
import { verifyCode } from '../../../services/accounts/sign-in-codes.ts';
import { deliver } from '../../../services/notifications/delivery.ts';
import { mailChannel } from '../../../services/notifications/mail-channel.ts';
import { openServices } from '../../../services/services.ts';
import { sha256 } from '../../../utils/hash.ts';
import { readSettings } from '../../settings.ts';
import { migrate } from '../migrate.ts';

it('keeps the accounts, codes, roles, suspensions, mutes and due mail of 0.1.0', async () => {
  const connection = await unmigratedDatabase();
  await migrate(connection.db, '11-saved-searches');
  const [anna, gone, due, sent, muted] = Array.from({ length: 5 }, () => randomUUID());
  const code = (email: string) => `('${email}', '${sha256('::1')}', '${sha256(`${email} 123456`)}', 0, 'infinity')`;
  for (const statement of [
    `insert into users (id, email, language, created_at, deleted_at)
      values ('${anna}', 'anna@example.com', 'en', now(), null), ('${gone}', '${gone}', 'en', now(), now())`,
    `insert into curator_grants values ('anna@example.com', now())`,
    `insert into sign_in_codes values ${code('anna@example.com')}, ${code('barred@example.com')}`,
    `insert into kept_suspensions values ('key', '${sha256('keybarred@example.com')}', 'infinity')`,
    `insert into muted_mail values ('${anna}', 'deal_stage')`,
    `insert into notifications (id, kind, is_mail_due, user_id, details, created_at)
      select id::uuid, kind, is_due, '${anna}', '{}', now() from (values ('${due}', 'account_restored', true),
        ('${sent}', 'account_suspended', false), ('${muted}', 'deal_stage', true)) old (id, kind, is_due)`,
  ]) {
    await sql.raw(statement).execute(connection.db);
  }

  const mailed: string[] = [];
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const services = await openServices(settings, { connection, print: (line) => mailed.push(line) });
  onTestFinished(() => services.close());
  const visitor = { address: '::1', installId: undefined, userAgent: '', language: 'en' } as const;
  const signIn = async (identifier: string) =>
    (await verifyCode(services, visitor, { method: 'email', identifier, code: '123456' }, null)).user;

  expect(await services.db.selectFrom('identities').select('userId').execute()).toEqual([{ userId: anna }]);
  expect(await signIn('anna@example.com')).toMatchObject({ id: anna, email: 'anna@example.com', role: 'curator' });
  expect((await signIn('barred@example.com')).suspendedReason).toContain('deleted while it was suspended');
  for (const id of [due, due, sent, muted]) await deliver(services, mailChannel, id);
  expect(mailed).toEqual([expect.stringContaining('Your account is open again')]);
});
