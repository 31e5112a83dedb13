import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { dealsApi, type CuratorView } from '#shared/deals/deals-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { DAY, HOUR, MINUTE, shifted } from '#shared/time/durations';
import {
  advance,
  agreeSigning,
  cancelDeal,
  dealAt,
  moscowTime,
  proposeSigning,
  readDeal,
  samplePdf,
  sendMessage,
  setSigning,
  startDeal,
  uploadDocument,
} from '../../../test/actors/deals.ts';
import { listen } from '../../../test/actors/live.ts';
import { marketplace, sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { dealRevisions } from '../../shared/database/migrations/12-deal-revisions.ts';
import { revokeCurator } from '../accounts/curators.ts';

const market = sharedMarketplace();

async function heardBy(person: Person, deal: { id: string }) {
  const { items } = await person.call(notificationsApi.list, { query: { limit: 100 } });
  return items.flatMap(({ dealId, kind }) => (dealId === deal.id ? kind : [])).toReversed();
}

async function wakeAt(time: string) {
  await market.travel(time);
  await market.runScheduled('deal-deadlines');
}

async function stayUp(since: string, days: number) {
  for (let day = 0; day <= days; day++) await wakeAt(shifted(since, day * DAY));
}

it('says at each step who must do what, and tells the others what was done', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'requested');
  const moves = async () => (await readDeal(seeker, deal)).moves.map(({ party, task }) => `${party} ${task}`);
  expect(await moves()).toEqual(['owner answer_request', 'curator take_deal']);
  await advance(curator, deal, 'curator_assigned');
  expect((await readDeal(seeker, deal)).moves).toEqual([
    { party: 'owner', task: 'answer_request', since: deal.createdAt },
  ]);

  await owner.call(dealsApi.accept, { params: deal });
  const offer = await seeker.call(dealsApi.makeOffer, { params: deal, body: { price: 9e6 } });
  expect(await moves()).toEqual(['owner answer_offer', 'curator start_documents']);
  await owner.call(dealsApi.acceptOffer, { params: { id: deal.id, offerId: offer.id } });
  const { checklist } = await advance(curator, deal, 'documents_check');
  expect(await moves()).toEqual(['seeker upload_documents', 'owner upload_documents', 'curator upload_documents']);

  const details = { id: deal.id, documentId: (await uploadDocument(seeker, deal, 'seeker_details')).id };
  expect(await moves()).toEqual(['curator review_documents', 'owner upload_documents', 'curator upload_documents']);
  await curator.call(dealsApi.returnDocument, { params: details, body: { reason: 'Не читается' } });
  expect(await moves()).toContain('seeker upload_documents');
  for (const { item, afterSigning } of checklist) if (!afterSigning) await uploadDocument(curator, deal, item);
  expect(await moves()).toEqual(['seeker propose_appointment', 'owner propose_appointment']);

  const params = await proposeSigning(seeker, deal, moscowTime(market, 3));
  expect(await moves()).toEqual(['owner answer_appointment']);
  await owner.call(dealsApi.acceptAppointment, { params });
  expect(await moves()).toEqual(['curator confirm_appointment']);
  await curator.call(dealsApi.confirmAppointment, { params });
  expect(await moves()).toEqual(['seeker attend_signing', 'owner attend_signing', 'curator attend_signing']);
  await wakeAt(moscowTime(market, 3, '12:01'));
  expect(await moves()).toEqual(['curator mark_signed']);

  await curator.call(dealsApi.advance, { params: deal, body: { to: 'signed' } });
  expect(await moves()).toEqual(['owner upload_documents', 'curator upload_documents']);
  for (const { item, afterSigning } of checklist) if (afterSigning) await uploadDocument(curator, deal, item);
  expect(await moves()).toEqual(['curator complete_deal']);
  await curator.call(dealsApi.advance, { params: deal, body: { to: 'completed' } });
  expect(await moves()).toEqual([]);

  const kindsFor = async (person: Person) => [...new Set(await heardBy(person, deal))].join(' ');
  expect(await kindsFor(seeker)).toBe(
    'deal_stage deal_accepted offer_accepted document_returned document_uploaded appointment_accepted appointment_confirmed',
  );
  expect(await kindsFor(owner)).toBe(
    'deal_requested deal_stage offer_made document_uploaded appointment_proposed appointment_confirmed',
  );
  expect(await kindsFor(curator)).toBe(
    'deal_accepted offer_made offer_accepted document_uploaded appointment_proposed appointment_accepted',
  );
});

it('reminds the owner once after two days, and cancels an unanswered request after seven, unless it is a sample', async () => {
  const { seeker, owner } = market;
  const [ignored, answered] = [await dealAt(market, 'curator_assigned'), await dealAt(market, 'requested')];
  await owner.call(dealsApi.accept, { params: answered });
  const listing = await market.publish();
  await market.services.db.updateTable('listings').set({ isSample: true }).where('id', '=', listing.id).execute();
  const sample = await startDeal(seeker, listing);
  const reminders = async () =>
    (await heardBy(owner, ignored)).filter((kind) => kind === 'deal_request_reminder').length;

  await wakeAt(shifted(ignored.createdAt, 2 * DAY - MINUTE));
  expect(await reminders()).toBe(0);
  await stayUp(shifted(ignored.createdAt, 2 * DAY), 4);
  await wakeAt(shifted(ignored.createdAt, 7 * DAY - MINUTE));
  expect([await reminders(), (await readDeal(seeker, ignored)).stage]).toEqual([1, 'curator_assigned']);

  await wakeAt(shifted(ignored.createdAt, 7 * DAY + MINUTE));
  expect(await readDeal(seeker, ignored)).toMatchObject({ stage: 'cancelled', cancelCause: 'request_expired' });
  expect(await heardBy(seeker, ignored)).toContain('deal_cancelled');
  for (const deal of [answered, sample]) expect((await readDeal(seeker, deal)).stage).toBe('requested');
});

it('never cancels as unanswered a request whose owner has written', async () => {
  const deal = await dealAt(market, 'requested');
  await sendMessage(market.owner, deal, 'Расскажите о себе');
  for (const days of [2, 7, 8]) await wakeAt(shifted(deal.createdAt, days * DAY + MINUTE));
  expect((await readDeal(market.seeker, deal)).stage).toBe('requested');
});

it('brings deals stored by the first release under these rules', async () => {
  const { db } = market.services;
  const [answered, signed] = [await dealAt(market, 'requested'), await dealAt(market, 'signed')];
  await sendMessage(market.owner, answered, 'Расскажите о себе');
  await uploadDocument(market.owner, signed, 'egrn_extract');
  await db
    .updateTable('deals')
    .set({ answeredAt: null, moves: '[]' })
    .where('id', 'in', [answered.id, signed.id])
    .execute();

  for (const backfill of dealRevisions.filter((each) => each.startsWith('update'))) await sql.raw(backfill).execute(db);
  await db.updateTable('deals').set({ wakeAt: answered.createdAt }).where('id', '=', answered.id).execute();
  for (const days of [2, 7]) await wakeAt(shifted(answered.createdAt, days * DAY));
  expect((await readDeal(market.owner, answered)).stage).toBe('requested');
  expect((await readDeal(market.curator, signed)).moves[0]?.task).toBe('review_documents');
});

it('gives an owner back the days for which the server was down, before or after the reminder', async () => {
  const reminded = await dealAt(market, 'requested');
  await wakeAt(shifted(reminded.createdAt, 2 * DAY));
  const fresh = await dealAt(market, 'requested');
  const back = shifted(fresh.createdAt, 8 * DAY);
  const stages = () => Promise.all([reminded, fresh].map(async (deal) => (await readDeal(market.owner, deal)).stage));

  await stayUp(back, 4);
  expect(await heardBy(market.owner, fresh)).toContain('deal_request_reminder');
  await wakeAt(shifted(back, 5 * DAY - MINUTE));
  expect(await stages()).toEqual(['requested', 'requested']);
  await wakeAt(shifted(back, 5 * DAY + MINUTE));
  expect(await stages()).toEqual(['cancelled', 'cancelled']);
});

it.each([-MINUTE, MINUTE])('gives the days back when the server returns %i ms from the deadline', async (offset) => {
  const deal = await dealAt(market, 'requested');
  await wakeAt(shifted(deal.createdAt, 2 * DAY));
  const back = shifted(deal.createdAt, 7 * DAY + offset);
  await stayUp(back, 4);
  expect((await readDeal(market.owner, deal)).stage).toBe('requested');
  await wakeAt(shifted(back, 5 * DAY));
  expect((await readDeal(market.owner, deal)).stage).toBe('cancelled');
});

it('has a document that is replaced after signing reviewed before the deal is completed', async () => {
  const { owner, curator } = market;
  const deal = await dealAt(market, 'signed');
  for (const { item } of deal.checklist) await uploadDocument(curator, deal, item);
  await uploadDocument(owner, deal, 'egrn_extract', samplePdf('Другая.pdf'));

  expect((await readDeal(curator, deal)).moves).toMatchObject([{ party: 'curator', task: 'review_documents' }]);
  await expect(curator.call(dealsApi.advance, { params: deal, body: { to: 'completed' } })).rejects.toThrow(
    'note_needed',
  );
});

it('lets a curator find a closed deal by its premises, people or number', async () => {
  const seeker = await market.newPerson('Зинаида Ёлкина');
  const deal = await dealAt({ ...market, seeker }, 'requested', { title: 'Пекарня на 100% готова' });
  await cancelDeal(seeker, deal);
  const found = async (query: object) =>
    (await market.curator.call(dealsApi.curated, { query })).items.map(({ id }) => id);

  for (const q of ['пекарня', '100%', 'зинаида елкина', seeker.email, deal.id.slice(0, 8)]) {
    expect(await found({ q }), q).toEqual([deal.id]);
  }
  expect(await found({ q: 'пекарня_' })).toEqual([]);
  expect(await found({ view: 'closed', limit: 100 })).toContain(deal.id);
});

it('reminds of a signing a day and two hours before, once each, and never of a superseded time', async () => {
  const deal = await dealAt(market, 'documents_check');
  const [first, second] = [moscowTime(market, 3), moscowTime(market, 6)];
  await setSigning(market, deal, first);
  await setSigning(market, deal, second);
  const remindersBy = async (time: string, shift: number) => {
    await wakeAt(shifted(time, shift));
    return (await heardBy(market.seeker, deal)).filter((kind) => kind === 'appointment_reminder').length;
  };

  expect([await remindersBy(first, -DAY), await remindersBy(first, -HOUR)]).toEqual([0, 0]);
  expect([await remindersBy(second, -DAY - MINUTE), await remindersBy(second, -DAY)]).toEqual([0, 1]);
  expect([await remindersBy(second, -3 * HOUR), await remindersBy(second, -2 * HOUR)]).toEqual([1, 2]);
  expect([await remindersBy(second, -HOUR), await remindersBy(second, HOUR)]).toEqual([2, 2]);
});

it('clears a deal’s notifications once its thread is read, and sends none to a former curator', async () => {
  const cast = { ...market, owner: await market.newPerson(), curator: await market.newCurator() };
  const deal = await dealAt(cast, 'curator_assigned');
  await revokeCurator(market.services, cast.curator.email);
  await sendMessage(cast.seeker, deal, 'Здравствуйте');
  expect(await heardBy(cast.curator, deal)).toEqual([]);

  const before = await cast.owner.call(notificationsApi.unread);
  await cast.owner.call(dealsApi.markRead, { params: deal, body: {} });
  expect((await cast.owner.call(notificationsApi.unread)).unread).toBe(before.unread - 3);
});

it('filters and pages the curator’s list and one’s own', async () => {
  const own = await marketplace();
  const { seeker, owner, curator } = own;
  const colleagues = { ...own, curator: await own.newCurator() };
  const stale = await dealAt(own, 'curator_assigned');
  await own.travel(2 * DAY);
  const fresh = await dealAt(own, 'requested');
  const toConfirm = await dealAt(own, 'documents_check');
  await agreeSigning(own, toConfirm);
  const theirs = await dealAt(colleagues, 'documents_check');
  const closed = await dealAt(own, 'cancelled');

  const ids = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
  const curated = (view: CuratorView, more = {}) => curator.call(dealsApi.curated, { query: { view, ...more } });
  expect(ids(await curated('waiting'))).toEqual([fresh.id, toConfirm.id]);
  expect(ids(await curated('mine'))).toEqual([stale.id, toConfirm.id]);
  expect(ids(await curated('unassigned'))).toEqual([fresh.id]);
  expect(ids(await curated('overdue'))).toEqual([stale.id]);
  const page = await curated('all', { limit: 3 });
  expect(page.counts).toEqual({ all: 4, waiting: 2, mine: 2, unassigned: 1, overdue: 1 });
  expect(ids(await curated('all', { cursor: page.nextCursor }))).toEqual([theirs.id]);

  expect(ids(await seeker.call(dealsApi.mine, { query: { open: false } }))).toEqual([closed.id]);
  expect(ids(await seeker.call(dealsApi.mine, { query: { side: 'owner' } }))).toEqual([]);
  expect(ids(await owner.call(dealsApi.mine, { query: { side: 'owner', listingId: fresh.listingId } }))).toEqual([
    fresh.id,
  ]);
  expect(ids(await curator.call(dealsApi.mine))).toEqual([]);
});

it('streams a deal’s changes to its sides and the curators who are no rivals, and a note to curators alone', async () => {
  const site = await market.listen();
  const [seeker, owner, rival] = [await market.newPerson(), await market.newPerson(), await market.newPerson()];
  const cast = { ...market, seeker, owner, curator: await market.newCurator() };
  const deal = await dealAt(cast, 'requested');
  const rivalCurator = await market.newCurator();
  for (const person of [rival, rivalCurator]) await startDeal(person, { id: deal.listingId });
  const people = [seeker, owner, cast.curator, rival, rivalCurator];
  const streams = await Promise.all(people.map((person) => listen(site, person)));

  await advance(cast.curator, deal, 'curator_assigned');
  await sendMessage(seeker, deal, 'Здравствуйте');
  await cast.curator.call(dealsApi.addNote, { params: deal, body: { text: 'Позвонить' } });
  for (const person of people) await person.call(accountsApi.signOut);

  const heard = await Promise.all(streams.map((untilEnd) => untilEnd()));
  expect(heard.map((events) => events.filter(({ dealId }) => dealId === deal.id).length)).toEqual([2, 2, 3, 0, 0]);
});
