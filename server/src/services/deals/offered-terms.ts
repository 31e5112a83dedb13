import { termsForArea } from '#shared/deals/deal-part';
import { LEASE_TERMS, termsIn, type NewOffer, type Terms } from '#shared/deals/offer';
import { found, Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import { formatArea } from '#shared/language/numbers';
import { moscowDay } from '#shared/time/moscow';
import { MAX_ROUBLES } from '#shared/validation/fields';
import { lastApprovedFacts } from '../listings/revisions.ts';
import { spaceOf } from '../listings/space.ts';
import type { Turn } from './turns/turn.ts';

const LEASE_ONLY = { en: 'Only a lease has this term', ru: 'Это условие бывает только у аренды' };
const LONGER_THAN_LEASE = { en: 'Cannot be longer than the lease', ru: 'Не могут быть дольше срока аренды' };
const NOTICE_TOO_LONG = { en: 'Cannot be longer than the lease', ru: 'Не может быть дольше срока аренды' };
const IN_THE_PAST = { en: 'This date has passed', ru: 'Эта дата уже прошла' };
const ONLY_WHOLE = { en: 'These premises are not divided. Their area is', ru: 'Это помещение не делится. Его площадь' };
const AT_MOST = { en: 'The area on offer is only', ru: 'Предлагается не больше' };
const AT_LEAST = { en: 'The smallest part is', ru: 'Часть должна быть не меньше' };

function refuse(name: keyof Terms, problem: Text): never {
  throw new Refusal('invalid', { fields: { [name]: problem } });
}

function refuseArea({ en, ru }: Text, limit: number): never {
  refuse('areaM2', { en: `${en} ${formatArea(limit, 'en')}`, ru: `${ru} ${formatArea(limit, 'ru')}` });
}

/** Once a part has gone to somebody else, "the whole" is the rest, and the terms say how much that is. */
async function areaOffered({ deal, work }: Turn, wanted: number | null): Promise<number | null> {
  if (wanted === null && !deal.hasLostPart) return null;
  const { areaM2 } = await spaceOf(work.tx, deal.listingId);
  if (wanted === null || wanted === areaM2) return areaM2;
  if (wanted > areaM2) refuseArea(AT_MOST, areaM2);
  if (wanted === deal.terms.areaM2) return wanted;

  const { minAreaM2 } = found(await lastApprovedFacts(work.tx, deal.listingId));
  if (minAreaM2 === null || minAreaM2 >= areaM2) refuseArea(ONLY_WHOLE, areaM2);
  if (wanted < minAreaM2) refuseArea(AT_LEAST, minAreaM2);
  return wanted;
}

/** The standing terms with the named ones in their place, or a refusal that names the field. */
export async function termsOffered(turn: Turn, standing: Terms, named: Omit<NewOffer, 'comment'>): Promise<Terms> {
  const { deal, work } = turn;
  const misplaced = deal.kind === 'purchase' && LEASE_TERMS.find((name) => named[name] != null);
  if (misplaced) refuse(misplaced, LEASE_ONLY);

  const terms = termsIn({ ...standing, ...named });
  const outlasts = (name: 'rentFreeMonths' | 'noticeMonths'): boolean =>
    (named.termMonths ?? named[name]) != null && (terms[name] ?? 0) > (terms.termMonths ?? Infinity);
  if (outlasts('rentFreeMonths')) refuse('rentFreeMonths', LONGER_THAN_LEASE);
  if (outlasts('noticeMonths')) refuse('noticeMonths', NOTICE_TOO_LONG);
  // A date that is already agreed may stay, even once it has passed.
  if (terms.startDate && terms.startDate !== deal.terms.startDate && terms.startDate < moscowDay(work.now)) {
    refuse('startDate', IN_THE_PAST);
  }

  const areaM2 = await areaOffered(turn, terms.areaM2);
  if (named.deposit !== undefined) return { ...terms, areaM2 };
  const { deposit } = termsForArea({ ...deal, terms: standing }, areaM2);
  return { ...terms, areaM2, deposit: deposit && Math.min(deposit, MAX_ROUBLES) };
}
