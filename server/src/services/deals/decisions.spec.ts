import { expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { describeEvent } from '#shared/deals/event-texts';
import { linesOf } from '#shared/notifications/notification-wording';
import { notificationsApi } from '#shared/notifications/notifications-api';
import {
  advance,
  agreeSigning,
  cancelDeal,
  dealAt,
  moscowTime,
  PLACE,
  proposeSigning,
  readDeal,
  sendMessage,
  uploadDocument,
} from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

const seenBy = async (person: Person, deal: { id: string }) => ({ revision: (await readDeal(person, deal)).revision });

async function offer(person: Person, { id }: { id: string }, price: number) {
  return { id, offerId: (await person.call(dealsApi.makeOffer, { params: { id }, body: { price } })).id };
}

async function proposeViewing(person: Person, { id }: { id: string }, startsAt: string) {
  const viewing = await person.call(dealsApi.proposeViewing, { params: { id }, body: { startsAt, place: PLACE } });
  return { id, appointmentId: viewing.id };
}

async function lastLine(person: Person, params: { id: string }) {
  const line = (await person.call(dealsApi.messages, { params })).items[0]!;
  return describeEvent(line.event!, line, { kind: 'purchase', language: 'en', formatTime: (time) => time });
}

function expectStale({ status, body }: { status: number; body: { code: string; message: string } }, deed: RegExp) {
  expect([status, body.code]).toEqual([409, 'deal_changed']);
  expect(body.message).toMatch(deed);
}

it('refuses an answer or a counter to an offer that was replaced, and says by what', async () => {
  const { seeker, owner } = market;
  const deal = await dealAt(market, 'requested');
  const params = await offer(seeker, deal, 9_000_000);
  const seen = await seenBy(owner, deal);
  const { offerId } = await offer(seeker, deal, 5_000_000);

  const halved = /Buyer offered: 5\s000\s000/;
  expectStale(await owner.attempt(dealsApi.acceptOffer, { params, body: seen }), halved);
  expectStale(await owner.attempt(dealsApi.declineOffer, { params, body: seen }), halved);
  expectStale(await owner.attempt(dealsApi.makeOffer, { params, body: { price: 9_500_000, ...seen } }), halved);
  expect((await readDeal(owner, deal)).offer?.id).toBe(offerId);
});

it('lets a decision through when what happened since has no bearing on it', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'requested');
  const params = await offer(seeker, deal, 9_000_000);
  const seen = await seenBy(owner, deal);
  await sendMessage(seeker, deal, 'Жду ответа');
  await uploadDocument(seeker, deal, 'seeker_details');
  await advance(curator, deal, 'curator_assigned');
  expect(await owner.call(dealsApi.acceptOffer, { params, body: seen })).toMatchObject({ status: 'accepted' });
});

it('refuses to confirm or sign on terms that the curator has not seen, or to call off an unseen signing', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'documents_check');
  const params = await agreeSigning(market, deal);
  const agreed = await seenBy(curator, deal);
  await owner.call(dealsApi.acceptOffer, { params: await offer(seeker, deal, 9_000_000) });
  expectStale(await curator.attempt(dealsApi.confirmAppointment, { params, body: agreed }), /Owner accepted the offer/);

  const unconfirmed = await seenBy(seeker, deal);
  await curator.call(dealsApi.confirmAppointment, { params, body: unconfirmed });
  const another = { startsAt: moscowTime(market, 5), place: PLACE, ...unconfirmed };
  expectStale(await seeker.attempt(dealsApi.proposeAppointment, { params, body: another }), /confirmed the signing/);
  expectStale(
    await seeker.attempt(dealsApi.cancel, { params, body: { reason: 'Долго', ...unconfirmed } }),
    /confirmed the signing/,
  );

  const sign = { to: 'signed', note: 'Раньше срока', ...(await seenBy(curator, deal)) } as const;
  await owner.call(dealsApi.acceptOffer, { params: await offer(seeker, deal, 8_000_000) });
  expectStale(await curator.attempt(dealsApi.advance, { params, body: sign }), /8\s000\s000/);
  expect((await readDeal(curator, deal)).stage).toBe('appointment_set');
});

it('names the colleague who was first, in the refusal and in the thread', async () => {
  const { seeker, curator } = market;
  const colleague = await market.newCurator('Мария Орлова');
  const params = await dealAt(market, 'requested');
  const body = { to: 'curator_assigned', ...(await seenBy(curator, params)) } as const;
  await advance(colleague, params, 'curator_assigned');

  expectStale(await curator.attempt(dealsApi.advance, { params, body }), /Curator \(Мария Орлова\) took on the deal/);
  expect(await lastLine(seeker, params)).toBe('Curator (Мария Орлова) took on the deal');
});

it('tells an owner who accepts a withdrawn request that it was withdrawn', async () => {
  const params = await dealAt(market, 'requested');
  const body = await seenBy(market.owner, params);
  await cancelDeal(market.seeker, params);
  expectStale(await market.owner.attempt(dealsApi.accept, { params, body }), /Buyer cancelled the deal/);
});

it('takes a proposal that is sent again after a lost reply for the one that stands', async () => {
  const { seeker } = market;
  const deal = await dealAt(market, 'documents_check');
  expect(await offer(seeker, deal, 9_000_000)).toEqual(await offer(seeker, deal, 9_000_000));
  const startsAt = moscowTime(market, 3);
  expect(await proposeSigning(seeker, deal, startsAt)).toEqual(await proposeSigning(seeker, deal, startsAt));
});

it('says in the thread and the notification that an agreed time is off', async () => {
  const { seeker, owner } = market;
  const deal = await dealAt(market, 'appointment_set');
  const [signing, first, second] = [moscowTime(market, 3), moscowTime(market, 1), moscowTime(market, 5)];

  await owner.call(dealsApi.acceptViewing, { params: await proposeViewing(seeker, deal, first) });
  const params = await proposeViewing(seeker, deal, second);
  expect(await lastLine(owner, deal)).toBe(
    `Buyer proposed a viewing on ${second}. The place is ${PLACE}. The viewing on ${first} is off`,
  );
  await owner.call(dealsApi.acceptViewing, { params });
  await seeker.call(dealsApi.declineViewing, { params });
  expect(await lastLine(owner, deal)).toBe(`Buyer called off the agreed viewing on ${second}`);

  await proposeSigning(seeker, deal, second);
  expect(await lastLine(owner, deal)).toContain(`The signing on ${signing} is off`);
  const [notification] = (await owner.call(notificationsApi.list, { query: {} })).items;
  expect(linesOf(notification!, 'en', (time) => time)).toContain(`The signing on ${signing} is off`);
});

it('starts a deal together with its offer, or not at all', async () => {
  const seeker = await market.newPerson();
  const { id: listingId } = await market.publish();
  const wrong = await seeker.attempt(dealsApi.start, { body: { listingId, offer: { price: 1, termMonths: 12 } } });
  expect([wrong.status, (await seeker.call(dealsApi.mine)).items]).toEqual([400, []]);

  const deal = await seeker.call(dealsApi.start, { body: { listingId, offer: { price: 9_000_000 } } });
  expect(deal).toMatchObject({ stage: 'requested', offer: { price: 9_000_000 } });
});

it('starts no deal at another price than the seeker saw', async () => {
  const { id: listingId } = await market.publish({ price: 12_000_000 });
  const { status, body } = await market.seeker.attempt(dealsApi.start, { body: { listingId, price: 10_000_000 } });
  expect([status, body.code]).toEqual([409, 'price_changed']);
  expect(body.message).toMatch(/12\s000\s000/);
});
