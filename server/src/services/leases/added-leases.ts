import { sql } from 'kysely';
import { parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { Lease } from '#shared/leases/lease';
import { MOST_ADDED_LEASES } from '#shared/leases/lease-refusals';
import { leaseTermsIn, SoundLeaseTerms } from '#shared/leases/lease-terms';
import type { NewLease } from '#shared/leases/leases-api';
import { EMPTY_FACTS } from '#shared/listings/listing-facts';
import type { Actor } from '../../shared/actor.ts';
import type { Work } from '../../shared/work.ts';
import { watchersOfLease } from '../access/lease-access.ts';
import { holdMembership } from '../access/membership.ts';
import { inNameOf } from '../access/ownership.ts';
import { announce } from '../live/announce.ts';
import { insertLease } from './lease-rows.ts';
import { takeLeaseTurn } from './lease-turn.ts';
import { readLease } from './reading.ts';

const ONLY_LANDLORDS = {
  en: 'A company can hold a lease only as the landlord',
  ru: 'Компания может вести аренду только как арендодатель',
};

async function requireRoom({ tx }: Work, { id }: Actor): Promise<void> {
  const { count } = await tx
    .selectFrom('leases')
    .select(tx.fn.countAll<number>().as('count'))
    .where(sql<boolean>`origin = 'elsewhere' and (tenant_id = ${id} or ${inNameOf(id)})`)
    .executeTakeFirstOrThrow();
  if (count >= MOST_ADDED_LEASES) throw new Refusal('too_many_leases');
}

export async function addLease(work: Work, actor: Actor, given: NewLease): Promise<Lease> {
  const { side, companyId, title, address = '', areaM2 = null, otherSideName } = given;
  const terms = parseOrRefuse(SoundLeaseTerms, leaseTermsIn(given));
  if (companyId && side === 'tenant') throw new Refusal('invalid', { fields: { companyId: ONLY_LANDLORDS } });
  if (companyId) await holdMembership(work.tx, actor, companyId);
  await requireRoom(work, actor);
  const { id } = await insertLease(work, {
    origin: 'elsewhere',
    ...(side === 'owner' ? { ownerId: actor.id, companyId } : { tenantId: actor.id }),
    otherSideName,
    premises: JSON.stringify({ ...EMPTY_FACTS, title, address, areaM2 }),
    terms: JSON.stringify(terms),
    createdAt: work.now,
  });
  return readLease(work.tx, actor, id, work.now);
}

export async function deleteLease(work: Work, actor: Actor, id: string): Promise<void> {
  const { row } = await takeLeaseTurn(work, actor, id, 'delete');
  const watchers = watchersOfLease(row);
  await work.tx.deleteFrom('leases').where('id', '=', id).execute();
  await work.tx
    .deleteFrom('notifications')
    .where('userId', 'in', watchers.userIds)
    .where(sql<boolean>`details ->> 'leaseId' = ${id}`)
    .execute();
  await announce(work.tx, watchers, { topic: 'lease' });
}
