import type { ItemName } from '#shared/deals/checklist';
import { DEAL_PATH, type DealStage } from '#shared/deals/deal-workflow';
import { dealsApi } from '#shared/deals/deals-api';
import type { ListingFacts } from '#shared/listings/listing-facts';
import { DAY, shifted } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import type { Marketplace } from '../open-marketplace.ts';
import type { Person } from '../person.ts';

interface Ref {
  id: string;
}

export const PLACE = 'Москва, Тверская улица, 7';

export function samplePdf(name = 'Выписка из ЕГРН.pdf', content = name) {
  return { name, bytes: Buffer.from(`%PDF-1.4\n% ${content}\n%%EOF\n`) };
}

export function moscowTime({ clock }: Pick<Marketplace, 'clock'>, daysAhead: number, time = '12:00') {
  return new Date(`${moscowDay(shifted(clock.now(), daysAhead * DAY))}T${time}:00+03:00`).toISOString();
}

export const startDeal = (seeker: Person, listing: Ref) =>
  seeker.call(dealsApi.start, { body: { listingId: listing.id } });

export const readDeal = (person: Person, { id }: Ref) => person.call(dealsApi.get, { params: { id } });

export const advance = (curator: Person, { id }: Ref, to: DealStage) =>
  curator.call(dealsApi.advance, { params: { id }, body: { to, note: 'Проверено куратором' } });

export const cancelDeal = (person: Person, { id }: Ref, reason = 'Планы изменились') =>
  person.call(dealsApi.cancel, { params: { id }, body: { reason } });

export const sendMessage = (person: Person, { id }: Ref, text: string) =>
  person.call(dealsApi.sendMessage, { params: { id }, body: { text } });

export const uploadDocument = (person: Person, { id }: Ref, item?: ItemName, file = samplePdf()) =>
  person.call(dealsApi.uploadDocument, { params: { id }, query: { item }, file });

/** Gives the `params` of the calls that answer the proposal. */
export async function proposeSigning(person: Person, { id }: Ref, startsAt: string) {
  const proposal = await person.call(dealsApi.proposeAppointment, { params: { id }, body: { startsAt, place: PLACE } });
  return { id, appointmentId: proposal.id };
}

type Cast = Pick<Marketplace, 'seeker' | 'owner' | 'curator' | 'clock' | 'publish'>;

/** A signing that both sides agreed to, and that waits for the curator. */
export async function agreeSigning(cast: Cast, deal: Ref, startsAt = moscowTime(cast, 3)) {
  const params = await proposeSigning(cast.seeker, deal, startsAt);
  await cast.owner.call(dealsApi.acceptAppointment, { params });
  return params;
}

export async function setSigning(cast: Cast, deal: Ref, startsAt?: string) {
  const params = await agreeSigning(cast, deal, startsAt);
  await cast.curator.call(dealsApi.confirmAppointment, { params, body: {} });
  return params;
}

/**
 * A deal at this stage, as its seeker sees it, on a new listing or on the one given.
 * The owner accepts just before `documents_check`. To change the people, pass `{ ...market, seeker }`.
 */
export async function dealAt(cast: Cast, stage: DealStage, listing: Ref | Partial<ListingFacts> = {}) {
  const { seeker, owner, curator } = cast;
  const deal = await startDeal(seeker, 'id' in listing ? listing : await cast.publish(listing, owner));
  if (stage === 'cancelled') return cancelDeal(seeker, deal);
  for (const next of DEAL_PATH.slice(1, DEAL_PATH.indexOf(stage) + 1)) {
    if (next === 'documents_check') await owner.call(dealsApi.accept, { params: deal });
    await (next === 'appointment_set' ? setSigning(cast, deal) : advance(curator, deal, next));
  }
  return readDeal(seeker, deal);
}

/** A deal at the documents check, whose sides have agreed on a part at 1,000 ₽ for each m². */
export async function dealForPart(cast: Cast, listing: Ref, areaM2: number) {
  const { id } = await dealAt(cast, 'documents_check', listing);
  const offer = await cast.seeker.call(dealsApi.makeOffer, { params: { id }, body: { areaM2, price: areaM2 * 1000 } });
  await cast.owner.call(dealsApi.acceptOffer, { params: { id, offerId: offer.id } });
  return readDeal(cast.seeker, { id });
}
