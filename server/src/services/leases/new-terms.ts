import { parseOrRefuse, Refusal } from '#shared/http/refusal';
import type { Lease } from '#shared/leases/lease';
import { indexationsOf, renewalOf } from '#shared/leases/lease-course';
import { LEASE_TERM_NAMES, monthsOf, SoundLeaseTerms, type LeaseTerms } from '#shared/leases/lease-terms';
import { LeaseDetails, type LeaseChange, type Renewal } from '#shared/leases/leases-api';
import { lastDayOfMonths } from '#shared/time/calendar-days';
import { formatDay } from '#shared/time/moscow';
import type { Actor } from '../../shared/actor.ts';
import type { LeaseUpdate } from '../../shared/database/tables/leases.ts';
import type { Work } from '../../shared/work.ts';
import { finishLeaseTurn, takeLeaseTurn, type LeaseTurn } from './lease-turn.ts';

type Change = Pick<NonNullable<Lease['proposal']>, 'kind' | 'terms'>;

const FOLLOWS_ON = {
  en: 'A renewed term starts on the day after the one before',
  ru: 'Новый срок начинается на следующий день после прежнего',
};
const FROM_THE_DEAL = {
  en: 'The premises and the sides are those of the signed deal',
  ru: 'Помещение и стороны взяты из подписанной сделки',
};

function apply(turn: LeaseTurn, { kind, terms }: Change, update?: LeaseUpdate): Promise<Lease> {
  const { earlierTerms, terms: present } = turn.row;
  const isRenewal = kind === 'renewal';
  const history = JSON.stringify(isRenewal ? [...earlierTerms, present] : earlierTerms);
  return finishLeaseTurn(
    turn,
    { ...update, terms: JSON.stringify(terms), earlierTerms: history, assumed: [], proposal: null },
    { deed: isRenewal ? 'lease_renewed' : 'lease_corrected' },
  );
}

/** It replaces one that waits, which is how a side counters. */
function propose(turn: LeaseTurn, change: Change): Promise<Lease> {
  const proposal = JSON.stringify({ ...change, proposedAs: turn.lease.side });
  return finishLeaseTurn(turn, { proposal }, { kind: `lease_${change.kind}_proposed` });
}

export async function renewLease(work: Work, actor: Actor, id: string, renewal: Renewal): Promise<Lease> {
  const turn = await takeLeaseTurn(work, actor, id, 'renew', renewal.revision);
  const terms = parseOrRefuse(SoundLeaseTerms, { ...renewalOf(turn.row), ...renewal });
  return (turn.lease.isShared ? propose : apply)(turn, { kind: 'renewal', terms });
}

function describedAnew({ lease, row }: LeaseTurn, change: LeaseChange): LeaseUpdate {
  const names = LeaseDetails.keyof().options;
  const changed = names.find((name) => change[name] !== undefined && change[name] !== lease[name]);
  if (!changed) return {};
  if (lease.isShared) throw new Refusal('invalid', { fields: { [changed]: FROM_THE_DEAL } });
  const { title, address, areaM2, otherSideName } = { ...lease, ...change };
  const place = address === lease.address ? {} : { address, city: '', lat: null, lon: null, pointSource: null };
  return { otherSideName, premises: JSON.stringify({ ...row.premises, ...place, title, areaM2 }) };
}

/** A listing states its tenant's rent as already indexed, so counting it from an earlier year would index it twice. */
function requireFirstYearsRent({ origin, assumed, terms: bought }: Lease, terms: LeaseTerms): void {
  if (origin !== 'purchase' || !assumed.includes('startDate') || terms.price !== bought.price) return;
  const last = indexationsOf({ terms, earlierTerms: [], earlyEnd: null }).findLast(
    ({ day }) => day <= bought.startDate,
  );
  if (!last) return;
  const price = {
    en: `This is the rent as already indexed. Enter the first year’s, or start from the last indexation, ${formatDay(last.day)}`,
    ru: `Это сумма уже после индексаций. Укажите аренду за первый год или начните с последней индексации, ${formatDay(last.day)}`,
  };
  throw new Refusal('invalid', { fields: { price } });
}

export async function changeLease(work: Work, actor: Actor, id: string, change: LeaseChange): Promise<Lease> {
  const turn = await takeLeaseTurn(work, actor, id, 'change', change.revision);
  const { lease } = turn;
  const terms = parseOrRefuse(SoundLeaseTerms, { ...lease.terms, ...change });
  const changed = LEASE_TERM_NAMES.filter((name) => terms[name] !== lease.terms[name]);
  if (lease.earlierTerms.length > 0 && changed.includes('startDate'))
    throw new Refusal('invalid', { fields: { startDate: FOLLOWS_ON } });
  requireFirstYearsRent(lease, terms);

  const [details, correction] = [describedAnew(turn, change), { kind: 'correction', terms } as const];
  if (!lease.isShared) return apply(turn, correction, details);
  if (changed.length === 0 && lease.assumed.length === 0) return lease;
  // An assumed first day takes the last day with it, as long as the agreed length stays.
  const keepsLength = terms.endDate === lastDayOfMonths(terms.startDate, monthsOf(lease.terms));
  const unagreed: string[] = [...lease.assumed, ...(keepsLength && changed.includes('startDate') ? ['endDate'] : [])];
  const fillsIn = changed.every((name) => unagreed.includes(name)) && (keepsLength || unagreed.includes('endDate'));
  return (fillsIn ? apply : propose)(turn, correction);
}

export async function acceptProposal(work: Work, actor: Actor, id: string, revision: number): Promise<Lease> {
  const turn = await takeLeaseTurn(work, actor, id, 'acceptProposal', revision);
  return turn.row.proposal ? apply(turn, turn.row.proposal) : turn.lease;
}

export async function dropProposal(work: Work, actor: Actor, id: string, revision: number): Promise<Lease> {
  const turn = await takeLeaseTurn(work, actor, id, 'dropProposal', revision);
  const isOwn = turn.row.proposal?.proposedAs === turn.lease.side;
  return finishLeaseTurn(turn, { proposal: null }, { kind: `lease_proposal_${isOwn ? 'withdrawn' : 'declined'}` });
}
