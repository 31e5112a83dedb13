import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { deskApi } from '#shared/desk/desk-api';
import { privacyApi } from '#shared/privacy/privacy-api';
import { searchApi } from '#shared/search/search-api';
import { SECOND } from '#shared/time/durations';
import { authenticatorCode, personByPhone, proofOf } from '../../../test/actors/accounts.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { Person } from '../../../test/person.ts';
import { scratchFolder } from '../../../test/scratch-folder.ts';
import { memoryDatabase } from '../../../test/test-database.ts';
import { buildHttpServer } from '../../routes/http/serving/http-server.ts';
import type { Database } from '../../shared/database/database.ts';
import { readSettings } from '../../shared/settings.ts';
import { grantCurator, revokeCurator } from '../accounts/curators.ts';
import { readRecordedWaysIn } from '../accounts/recorded-ways-in.ts';
import { resetSecondFactor } from '../accounts/second-factor.ts';
import { openServices } from '../services.ts';
import { restore, type Restored, type RestoreOptions } from './restore.ts';
import { writeBackup } from './write-backup.ts';

it('revives no sign-in, revoked curator, or deleted or suspended account, unless told to keep sign-ins for a move', async () => {
  const market = await marketplace({ S3_URL: '' });
  const { services, clock, owner, seeker, curator } = market;
  await market.publish();
  const forgiven = await market.newCurator();
  await revokeCurator(services, forgiven.email);
  clock.advance(SECOND);
  await grantCurator(services, forgiven.email);
  const [rogue, letOff] = [await market.newPerson(), await market.newPerson()];
  await curator.approve(await rogue.submitListing());
  const path = join(scratchFolder(), 'backup.tar.gz');
  await writeBackup({ ...services, isDemo: false }, path);

  for (const { id } of [rogue, letOff])
    await curator.call(deskApi.suspend, { params: { id }, body: { reason: 'Not their premises' } });
  await curator.call(deskApi.restore, { params: { id: letOff.id } });
  await market.runJobs();
  await revokeCurator(services, curator.email);
  await owner.call(privacyApi.deleteMe);

  async function restored(DATA_DIR: string, options: RestoreOptions = {}) {
    const settings = readSettings({ DATA_DIR });
    const connection = await memoryDatabase();
    let report: Restored | undefined;
    const leftOpen = { ...connection, close: async () => undefined };
    await restore(settings, path, { ...options, clock, connection: leftOpen, onLoaded: (told) => (report = told) });
    const reopened = await openServices(settings, { connection, clock });
    onTestFinished(() => reopened.close());
    const app = await buildHttpServer(reopened);
    const me = ({ token }: Person) => Object.assign(new Person(app), { token }).attempt(accountsApi.me);
    const replies = await Promise.all([owner, seeker, curator].map(me));
    const { total } = await new Person(app).call(searchApi.list, { query: {} });
    return { ...report, total, signedInAs: replies.map(({ body }) => body.role) };
  }

  const takenAwayAgain = {
    deletedAgain: 1,
    suspendedAgain: 1,
    total: 0,
    revokedAgain: [curator.email],
    curators: [forgiven.email],
  };
  const oldStore = services.settings.DATA_DIR;
  expect(await restored(oldStore)).toMatchObject({ ...takenAwayAgain, signedInAs: [undefined, undefined, undefined] });
  expect(await restored(scratchFolder(), { oldStore, keepSignIns: true })).toMatchObject({
    ...takenAwayAgain,
    signedInAs: [undefined, 'user', 'user'],
  });
  await expect(restored(scratchFolder(), { oldStore: scratchFolder() })).rejects.toThrow('there are no files');
});

it('revives no replaced way in or reset authenticator, and keeps no way in of a deleted account', async () => {
  const environment = { S3_URL: '', CURATOR_SECOND_FACTOR: 'on' };
  const market = await marketplace(environment);
  const { services, clock, owner, seeker, curator } = market;
  const prove = async (person: Person, identifier: string) => {
    clock.advance(SECOND);
    await person.call(accountsApi.setWayIn, { body: await proofOf(market, person, identifier) });
  };
  const mover = await personByPhone(market);
  const leaver = await personByPhone(market);
  const { secret } = await curator.call(accountsApi.offerAuthenticator);
  await curator.call(accountsApi.passSecondFactor, { body: { code: authenticatorCode(market, secret) } });
  await prove(seeker, 'settled@example.com');
  await prove(leaver, 'leaver@example.com');
  await market.runJobs();
  const path = join(scratchFolder(), 'backup.tar.gz');
  await writeBackup({ ...services, isDemo: false }, path);

  await leaver.call(privacyApi.deleteMe);
  await prove(mover, leaver.phone);
  await prove(owner, mover.phone);
  await owner.call(accountsApi.removeWayIn, { params: { method: 'email' } });
  await resetSecondFactor(services, curator.email);
  await market.runJobs();
  expect(await readRecordedWaysIn(services.store, leaver.id)).toBeUndefined();

  const connection = await memoryDatabase();
  onTestFinished(() => connection.close());
  let report: Restored | undefined;
  await restore(readSettings({ ...environment, DATA_DIR: scratchFolder() }), path, {
    clock,
    oldStore: services.settings.DATA_DIR,
    connection: { ...connection, close: async () => undefined },
    onLoaded: (told) => (report = told),
  });
  expect(report).toMatchObject({ waysInChangedAgain: 2, unenrolled: [curator.email] });
  const waysIn = (db: Database) =>
    db
      .selectFrom('identities')
      .innerJoin('users', 'users.id', 'userId')
      .select(['identifier', 'userId', 'email', 'phone'])
      .orderBy('identifier')
      .execute();
  expect(await waysIn(connection.db)).toEqual(await waysIn(services.db));
});
