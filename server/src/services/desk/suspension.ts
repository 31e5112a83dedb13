import type { Account, AccountMeasure, AccountSummary } from '#shared/desk/account';
import { found, Refusal } from '#shared/http/refusal';
import { SECOND } from '#shared/time/durations';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { isColleagueOf } from '../access/membership.ts';
import { signOutEverywhere } from '../accounts/sign-ins.ts';
import { suspendInCompanies } from '../companies/leaving.ts';
import { cancelUserDeals } from '../deals/stages/cancelling.ts';
import { announce } from '../live/announce.ts';
import { notify } from '../notifications/notify.ts';
import { liftingKey, queueTombstone, suspensionKey } from '../storage/tombstones.ts';
import { readAccount, readAccountSummary } from './accounts.ts';
import { archiveBatch, clearMarket, clearMarketJob } from './desk-jobs.ts';

/** How long the request itself archives listings, well within the app's patience. */
const WAIT = 8 * SECOND;

/** A curator takes no measure on a colleague. */
async function lockAccount({ tx, settings }: Work, curator: Actor, id: string): Promise<AccountSummary> {
  const living = tx
    .selectFrom('users')
    .select(isColleagueOf(curator, 'id').as('isColleague'))
    .where('id', '=', id)
    .where('deletedAt', 'is', null);
  if (found(await living.forNoKeyUpdate().executeTakeFirst()).isColleague) throw new Refusal('forbidden');
  return readAccountSummary(tx, settings, id);
}

async function recordMeasure(
  { tx, now, settings }: Work,
  actor: Actor,
  userId: string,
  action: AccountMeasure['action'],
  reason?: string,
): Promise<Account> {
  await tx.insertInto('accountMeasures').values({ userId, action, reason, curatorId: actor.id, at: now }).execute();
  await announce(tx, { userIds: [], curators: true }, { topic: 'listing' });
  return readAccount(tx, settings, userId);
}

/** All that a suspension does to the account, without the curator's record of it. */
export async function takeOffMarket(work: Work, id: string, reason: string): Promise<void> {
  await work.tx.updateTable('users').set({ suspendedReason: reason }).where('id', '=', id).execute();
  await signOutEverywhere(work, id);
  await suspendInCompanies(work, id);
  await archiveBatch(work, id);
  await cancelUserDeals(work, id);
  // The job takes what the request has no time for, and any listing that was being submitted at this moment.
  await work.jobs.send(work.tx, clearMarketJob, { userId: id }, { startAfter: WAIT / SECOND });
  await queueTombstone(work, suspensionKey(id));
}

async function suspend(work: Work, actor: Actor, id: string, reason: string): Promise<void> {
  const account = await lockAccount(work, actor, id);
  if (account.role === 'curator') throw new Refusal('curator_not_suspendable');
  if (account.suspendedReason !== null) throw new Refusal('wrong_state');

  await takeOffMarket(work, id, reason);
  await notify(work, { kind: 'account_suspended', to: [id], by: actor.id, note: reason });
  await recordMeasure(work, actor, id, 'suspend', reason);
}

/** Access ends in the first transaction. An agency's listings follow in short ones, between which others are served. */
export async function suspendAccount(core: Core, actor: Actor, id: string, reason: string): Promise<Account> {
  await inTransaction(core, (work) => suspend(work, actor, id, reason));
  await clearMarket(core, id, AbortSignal.timeout(WAIT)).catch((err: unknown) => {
    core.log.warn({ err }, 'a suspended account’s listings were left to their job');
  });
  return readAccount(core.db, core.settings, id);
}

export async function restoreAccount(work: Work, actor: Actor, id: string): Promise<Account> {
  const account = await lockAccount(work, actor, id);
  if (account.suspendedReason === null) throw new Refusal('wrong_state');
  await work.tx.updateTable('users').set({ suspendedReason: null }).where('id', '=', id).execute();
  await queueTombstone(work, liftingKey(id));
  await notify(work, { kind: 'account_restored', to: [id], by: actor.id });
  return recordMeasure(work, actor, id, 'restore');
}

export async function endAccountSignIns(work: Work, actor: Actor, id: string): Promise<Account> {
  await lockAccount(work, actor, id);
  await signOutEverywhere(work, id);
  return recordMeasure(work, actor, id, 'end_sign_ins');
}
