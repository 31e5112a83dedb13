import { unzipSync } from 'fflate';
import { beforeAll, expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import type { NewOffer } from '#shared/deals/offer';
import { filesApi } from '#shared/files/files-api';
import { DAY, shifted } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import { dealAt, readDeal, samplePdf, sendMessage, setSigning, uploadDocument } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { sha256 } from '../../utils/hash.ts';

const market = sharedMarketplace();
// An offer cannot start in the past.
beforeAll(() => market.travel(Date.parse('2027-02-10T09:00:00Z') - Date.now()));

const LEASE = { dealKind: 'rent', price: 300_000, deposit: 600_000, minTermMonths: 11 } as const;

async function offer(person: Person, { id }: { id: string }, body: NewOffer) {
  return { id, offerId: (await person.call(dealsApi.makeOffer, { params: { id }, body })).id };
}

it('keeps the advertised terms until the other side accepts the latest offer', async () => {
  const { seeker, owner } = market;
  const deal = await dealAt(market, 'requested', LEASE);
  const first = await offer(seeker, deal, { price: 250_000, termMonths: 24, startDate: '2030-04-01' });
  await expect(seeker.call(dealsApi.acceptOffer, { params: first })).rejects.toThrow('own_proposal');
  const counter = await offer(owner, deal, { price: 280_000, deposit: null });
  await expect(owner.call(dealsApi.acceptOffer, { params: first })).rejects.toThrow('wrong_state');
  await expect(market.curator.call(dealsApi.acceptOffer, { params: counter })).rejects.toThrow('403');
  expect((await readDeal(seeker, deal)).terms).toEqual(deal.terms);

  await seeker.call(dealsApi.acceptOffer, { params: counter });
  await owner.call(dealsApi.declineOffer, { params: await offer(seeker, deal, { price: 1 }) });
  const terms = { price: 280_000, termMonths: 24, startDate: '2030-04-01', deposit: null, rentFreeMonths: null };
  expect(await readDeal(owner, deal)).toMatchObject({ terms, offer: null, termsChangedAt: null });
  const { items } = await owner.call(dealsApi.offers, { params: deal });
  expect(items.map(({ status }) => status)).toEqual(['declined', 'accepted', 'superseded']);
});

it('says what each offer comes to, and lets only its own side take it back', async () => {
  const { seeker, owner } = market;
  const deal = await dealAt(market, 'requested', { ...LEASE, indexationPct: 7, runningCosts: 20_000 });
  const body = { price: 300_000, startDate: '2031-03-01', termMonths: 24, rentFreeMonths: 2, noticeMonths: 3 };
  const params = await offer(seeker, deal, body);
  expect((await readDeal(owner, deal)).offer).toMatchObject({
    ...body,
    indexationPct: 7,
    runningCostsPaidBy: 'tenant',
    cost: { total: 6_852_000, effectiveMonthly: 285_500, endDate: '2033-02-28' },
  });

  await expect(owner.call(dealsApi.withdrawOffer, { params })).rejects.toThrow('not_own_offer');
  const { revision } = await readDeal(owner, deal);
  expect((await seeker.call(dealsApi.withdrawOffer, { params })).status).toBe('withdrawn');
  await expect(owner.call(dealsApi.acceptOffer, { params, body: { revision } })).rejects.toThrow('deal_changed');
  const after = await readDeal(owner, deal);
  expect(after).toMatchObject({ offer: null, terms: deal.terms });
  expect(after.moves.map(({ task }) => task)).not.toContain('answer_offer');
});

it('refuses lease terms in a purchase, naming the field', async () => {
  const request = { params: await dealAt(market, 'requested'), body: { price: 1, termMonths: 12 } };
  const { status, body } = await market.seeker.attempt(dealsApi.makeOffer, request);
  expect([status, Object.keys(body.fields)]).toEqual([400, ['termMonths']]);
});

it('refuses more rent-free months than the lease has, and leaves the last offer standing', async () => {
  const deal = await dealAt(market, 'requested', LEASE);
  const { offerId } = await offer(market.seeker, deal, { price: 1, termMonths: 6, rentFreeMonths: 3 });
  const request = { params: deal, body: { price: 1, termMonths: 2 } };
  const { status, body } = await market.owner.attempt(dealsApi.makeOffer, request);
  expect([status, Object.keys(body.fields)]).toEqual([400, ['rentFreeMonths']]);
  expect((await readDeal(market.owner, deal)).offer?.id).toBe(offerId);
});

it('refuses a start date in the past, and takes today’s', async () => {
  const params = await dealAt(market, 'requested', LEASE);
  const starting = (days: number) => ({ price: 1, startDate: moscowDay(shifted(market.clock.now(), days * DAY)) });
  const { status, body } = await market.seeker.attempt(dealsApi.makeOffer, { params, body: starting(-1) });
  expect([status, Object.keys(body.fields ?? {})]).toEqual([400, ['startDate']]);
  expect(await market.seeker.call(dealsApi.makeOffer, { params, body: starting(0) })).toMatchObject(starting(0));
});

it('flags terms that change after the signing is set, until it is confirmed again', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'appointment_set');
  await owner.call(dealsApi.acceptOffer, { params: await offer(seeker, deal, { price: 9_500_000 }) });
  for (const person of [seeker, owner, curator]) expect((await readDeal(person, deal)).termsChangedAt).not.toBeNull();

  await setSigning(market, deal);
  expect((await readDeal(curator, deal)).termsChangedAt).toBeNull();
});

it('asks for state registration of a lease from twelve months, and of every purchase', async () => {
  const { seeker, owner } = market;
  const isRegistered = async (deal: { id: string }) =>
    (await readDeal(seeker, deal)).checklist.some(({ item }) => item === 'state_registration');
  const lease = await dealAt(market, 'requested', LEASE);
  expect(await isRegistered(lease)).toBe(false);
  await owner.call(dealsApi.acceptOffer, { params: await offer(seeker, lease, { price: 300_000, termMonths: 12 }) });
  expect(await isRegistered(lease)).toBe(true);
  expect(await isRegistered(await dealAt(market, 'requested'))).toBe(true);
});

it('asks for the lease of a sitting tenant whose rent is not stated', async () => {
  const { checklist } = await dealAt(market, 'requested', { dealKind: 'sale', tenantLeaseEnd: '2031-05-01' });
  expect(checklist.map(({ item }) => item)).toContain('tenant_lease');
});

it('keeps each version of a document, and lets the curator judge the latest', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'documents_check');
  await expect(uploadDocument(seeker, deal, 'egrn_extract')).rejects.toThrow('document_owed_by_another');
  await expect(uploadDocument(owner, deal, 'tenant_lease')).rejects.toThrow('"item"');

  const first = { id: deal.id, documentId: (await uploadDocument(owner, deal, 'egrn_extract')).id };
  await expect(owner.call(dealsApi.acceptDocument, { params: first })).rejects.toThrow('403');
  await curator.call(dealsApi.returnDocument, { params: first, body: { reason: 'Старше месяца' } });
  const second = await uploadDocument(owner, deal, 'egrn_extract', samplePdf('Свежая.pdf'));
  await expect(curator.call(dealsApi.acceptDocument, { params: first })).rejects.toThrow('document_replaced');
  await curator.call(dealsApi.acceptDocument, { params: { id: deal.id, documentId: second.id } });

  expect((await readDeal(seeker, deal)).checklist[0]).toMatchObject({ status: 'accepted', document: { version: 2 } });
  expect(
    (await seeker.call(dealsApi.documents, { params: deal, query: { item: 'egrn_extract' } })).items,
  ).toMatchObject([
    { version: 2, name: 'Свежая.pdf', status: 'accepted' },
    { version: 1, status: 'returned', reason: 'Старше месяца' },
  ]);
});

it('takes a file that is sent again without its key for the same upload, until it is returned', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'documents_check');
  const first = await uploadDocument(owner, deal, 'egrn_extract');
  expect(await uploadDocument(owner, deal, 'egrn_extract')).toEqual({ ...first, isRepeat: true });

  const attached = await uploadDocument(owner, deal);
  await uploadDocument(seeker, deal);
  expect(await uploadDocument(owner, deal)).toEqual({ ...attached, isRepeat: true });
  expect((await owner.call(dealsApi.documents, { params: deal })).items).toHaveLength(3);

  const params = { id: deal.id, documentId: first.id };
  await curator.call(dealsApi.returnDocument, { params, body: { reason: 'Нет подписи' } });
  expect(await uploadDocument(owner, deal, 'egrn_extract')).toMatchObject({ version: 2, status: 'uploaded' });
});

it('attaches a file a second time when that is meant', async () => {
  const params = await dealAt(market, 'requested');
  const first = await uploadDocument(market.owner, params);
  const again = await market.owner.call(dealsApi.uploadDocument, { params, query: { again: true }, file: samplePdf() });
  expect(again.id).not.toBe(first.id);
});

it('keeps several files in one version of an item, and judges them together', async () => {
  const { seeker, curator } = market;
  const params = await dealAt(market, 'documents_check');
  const add = (person: Person, name: string) =>
    person.call(dealsApi.uploadDocument, {
      params,
      query: { item: 'seeker_details', add: true },
      file: samplePdf(name),
    });
  const on = ({ id }: { id: string }) => ({ params: { id: params.id, documentId: id } });
  const details = async () => (await readDeal(seeker, params)).checklist.find(({ item }) => item === 'seeker_details');

  const card = await add(seeker, 'Карточка.pdf');
  await curator.call(dealsApi.returnDocument, { ...on(card), body: { reason: 'Нет доверенности' } });
  await add(seeker, 'Доверенность.pdf');
  await expect(curator.call(dealsApi.acceptDocument, on(card))).rejects.toThrow('document_replaced');
  const last = await add(curator, 'Выписка из ЕГРЮЛ.pdf');
  expect(await details()).toMatchObject({ status: 'uploaded', document: { version: 1 } });

  await curator.call(dealsApi.acceptDocument, on(last));
  const earlierFiles = ['Карточка.pdf', 'Доверенность.pdf'].map((name) => ({ name, version: 1, status: 'accepted' }));
  expect(await details()).toMatchObject({ status: 'accepted', earlierFiles });
});

it('gives a document, as a download with its name, only to the sides and curators', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'requested');
  const file = samplePdf('Договор № 7.pdf');
  const params = { id: deal.id, documentId: (await uploadDocument(owner, deal, undefined, file)).id };
  for (const person of [seeker, owner, curator]) {
    const { headers, bytes } = await person.attempt(dealsApi.document, { params });
    expect(bytes).toEqual(file.bytes);
    expect(decodeURIComponent(String(headers['content-disposition']))).toMatch(/^attachment;.*Договор № 7\.pdf$/);
  }

  const rival = await market.newPerson();
  const own = await dealAt({ ...market, seeker: rival }, 'requested', { id: deal.listingId });
  expect((await rival.attempt(dealsApi.document, { params })).status).toBe(404);
  expect((await rival.attempt(dealsApi.document, { params: { ...params, id: own.id } })).status).toBe(404);
  expect((await rival.attempt(filesApi.photo, { params: { id: params.documentId } })).status).toBe(404);
  const page = { name: 'договор.pdf', bytes: Buffer.from('<html></html>') };
  await expect(uploadDocument(owner, deal, undefined, page)).rejects.toThrow('415');
});

it('packs a dossier of the summary and every document', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'requested', { title: 'Офис <script>alert(1)</script>', vat: 'added', vatPct: 5 });
  await owner.call(dealsApi.acceptOffer, { params: await offer(seeker, deal, { price: 9_500_000 }) });
  await curator.call(dealsApi.addNote, { params: deal, body: { text: 'Только для своих' } });
  const files = [samplePdf('Выписка.pdf', 'first'), samplePdf('Выписка.pdf', 'second')];
  for (const file of files) await uploadDocument(owner, deal, 'egrn_extract', file);

  const archive = unzipSync((await seeker.attempt(dealsApi.dossier, { params: deal })).bytes);
  expect(Object.keys(archive)).toEqual(['summary.html', 'documents/001 Выписка.pdf', 'documents/002 Выписка.pdf']);
  expect(Buffer.from(archive['documents/002 Выписка.pdf']!)).toEqual(files[1]?.bytes);
  const summary = Buffer.from(archive['summary.html']!).toString().replace(/\s+/g, ' ');
  const hashes = files.map(({ bytes }) => sha256(bytes));
  for (const part of ['not a signature', '10 000 000 ₽', '9 500 000 ₽', 'Owner accepted the offer', ...hashes]) {
    expect(summary).toContain(part);
  }
  expect(summary).toContain('With 5% VAT on top: 9 975 000 ₽');
  for (const part of ['<script>', 'Только для своих']) expect(summary).not.toContain(part);
});

it('calls nothing agreed in the dossier of a declined request, and keeps the owner’s contacts out', async () => {
  const params = await dealAt(market, 'requested');
  await market.owner.call(dealsApi.decline, { params, body: { reason: 'Уже продано' } });
  const archive = unzipSync((await market.seeker.attempt(dealsApi.dossier, { params })).bytes);
  const summary = Buffer.from(archive['summary.html']!).toString();
  expect(summary).toContain('No terms were agreed');
  for (const part of ['Agreed', 'owner@example.com']) expect(summary).not.toContain(part);
});

it('counts unread messages and attachments, but not system lines or notes', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'curator_assigned');
  const unread = () =>
    Promise.all([seeker, owner, curator].map(async (person) => (await readDeal(person, deal)).unreadCount));
  const first = await sendMessage(seeker, deal, 'Здравствуйте');
  await uploadDocument(seeker, deal);
  const { updatedAt } = await readDeal(seeker, deal);
  await curator.call(dealsApi.addNote, { params: deal, body: { text: 'Позвонить' } });
  expect((await readDeal(seeker, deal)).updatedAt).toBe(updatedAt);
  expect(await unread()).toEqual([0, 2, 2]);

  await owner.call(dealsApi.markRead, { params: deal, body: { messageId: first.id } });
  await curator.call(dealsApi.markRead, { params: deal, body: {} });
  await curator.call(dealsApi.markRead, { params: deal, body: { messageId: first.id } });
  expect(await unread()).toEqual([0, 1, 0]);

  const kinds = async (person: Person) =>
    (await person.call(dealsApi.messages, { params: deal })).items.map(({ kind }) => kind);
  expect(await kinds(owner)).toEqual(['message', 'message', 'event', 'event']);
  expect(await kinds(curator)).toEqual(['note', 'message', 'message', 'event', 'event']);
});

it('pages the thread without a gap while it grows', async () => {
  const { seeker } = market;
  const deal = await dealAt(market, 'requested');
  for (const text of ['1', '2', '3', '4']) await sendMessage(seeker, deal, text);
  const first = await seeker.call(dealsApi.messages, { params: deal, query: { limit: 2 } });
  await sendMessage(seeker, deal, '5');
  const second = await seeker.call(dealsApi.messages, { params: deal, query: { limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['4', '3', '2', '1']);
  await expect(sendMessage(seeker, deal, 'я'.repeat(2001))).rejects.toThrow('"text"');
});
