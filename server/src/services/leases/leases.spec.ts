import { read, utils } from '@e965/xlsx';
import { beforeAll, expect, it } from 'vitest';
import { api } from '#shared/api';
import { textOf } from '../../../test/access/send.ts';
import { assign, openAgency, removeMember } from '../../../test/actors/companies.ts';
import { draftOf, textOfDocx } from '../../../test/actors/contracts.ts';
import { ask, book, openAllWeek } from '../../../test/actors/conversations.ts';
import { advance, dealAt, moscowTime, readDeal, sendMessage } from '../../../test/actors/deals.ts';
import { addLease, leaseOf, OUTSIDE_LEASE, signLease, TWO_YEARS } from '../../../test/actors/leases.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();
beforeAll(() => market.travel('2027-02-10T09:00:00Z'));

const FROM_MARCH = { ...TWO_YEARS, startDate: '2027-03-01' };
const newSides = async () => ({ ...market, owner: await market.newPerson(), seeker: await market.newPerson() });
const leasesOf = async (person: Person) => (await person.call(api.leases.list)).items;
const monthsOf = async (person: Person, { id }: { id: string }) =>
  (await person.call(api.leases.schedule, { params: { id } })).items;

it('renews on the terms that the other side saw, and can end within any term', async () => {
  const { owner, seeker } = market;
  const { id, dealId } = await signLease(market, FROM_MARCH);
  const at = (revision: number) => ({ params: { id }, body: { revision } });
  await owner.call(api.leases.renew, { params: { id }, body: { revision: 0, price: 350_000 } });
  await seeker.call(api.leases.renew, { params: { id }, body: { revision: 1, price: 330_000, endDate: '2030-01-31' } });
  expect((await owner.attempt(api.leases.acceptProposal, at(1))).body.code).toBe('lease_changed');
  expect((await seeker.attempt(api.leases.acceptProposal, at(2))).status).toBe(409);
  const renewed = await owner.call(api.leases.acceptProposal, at(2));
  expect(renewed).toMatchObject({ startDate: '2027-03-01', endDate: '2030-01-31', rent: 300_000, proposal: null });
  expect((await monthsOf(seeker, { id })).slice(23, 25).map(({ amount }) => amount)).toEqual([321_000, 330_000]);

  const end = (lastDay: string) => ({ params: { id }, body: { revision: 3, lastDay, reason: 'Переезжаем' } });
  expect((await seeker.attempt(api.leases.end, end('2030-01-31'))).body.fields.lastDay).toContain('30.01.2030');
  const ended = await seeker.call(api.leases.end, end('2028-02-10'));
  expect(ended.milestones).toEqual([{ kind: 'end', day: '2028-02-10' }]);
  expect((await monthsOf(owner, { id })).at(-1)).toEqual({ from: '2028-02-01', to: '2028-02-10', amount: 103_448.28 });
  expect((await owner.call(api.notifications.list)).items[0]).toMatchObject({ kind: 'lease_ended', leaseId: id });
  expect((await owner.call(api.deals.messages, { params: { id: dealId ?? '' } })).items[0]).toMatchObject({
    text: 'Переезжаем',
    event: { type: 'lease_ended', lastDay: '2028-02-10' },
  });

  await market.curator.approve(await owner.call(api.leases.relet, { params: { id } }));
  expect(await owner.call(api.leases.resume, at(4))).toMatchObject({
    endDate: '2030-01-31',
    reletting: { status: 'published', availableFrom: '2028-02-11' },
  });
  expect(await owner.call(api.leases.relet, { params: { id } })).toMatchObject({
    status: 'in_review',
    availableFrom: '2030-02-01',
  });
});

it('gives an earlier deal its lease once, and marks the dates that nobody stated', async () => {
  const cast = await newSides();
  const { owner, seeker } = cast;
  const deal = await dealAt(cast, 'completed', { dealKind: 'rent', price: 100_000 });
  const { db } = market.services;
  await db.deleteFrom('leases').where('dealId', '=', deal.id).execute();
  await db.updateTable('deals').set({ hasLiveLease: false }).where('id', '=', deal.id).execute();

  const [[lease], owners] = await Promise.all([leasesOf(seeker), leasesOf(owner)]);
  const params = { id: lease?.id ?? '' };
  const assumed = ['startDate', 'endDate'];
  expect(owners).toMatchObject([{ ...params, startDate: '2027-02-10', endDate: '2028-01-09', assumed }]);
  await sendMessage(seeker, deal, 'Уточню даты');
  const dates = { startDate: '2027-03-01', endDate: '2028-02-29' };
  const change = (body: object) => seeker.call(api.leases.change, { params, body: { revision: 0, ...body } });
  expect(await change(dates)).toMatchObject({ ...dates, assumed: [], proposal: null });
  expect(await change({ revision: 1, price: 1 })).toMatchObject({ rent: 100_000, proposal: { kind: 'correction' } });
});

it('gives the buyer of tenanted premises a lease that the seller never sees', async () => {
  const cast = await newSides();
  const { owner: seller, seeker: buyer } = cast;
  const tenant = { tenantName: 'ООО «Аптека»', tenantRent: 120_000, tenantLeaseEnd: '2028-05-15' };
  const deal = await dealAt(cast, 'signed', tenant);
  const empty = await dealAt(cast, 'signed');
  expect((await buyer.attempt(api.leases.ofDeal, { params: empty })).body.code).toBe('no_lease_in_deal');
  expect(await leasesOf(seller)).toEqual([]);
  expect((await seller.attempt(api.leases.ofDeal, { params: deal })).status).toBe(409);
  const lease = await buyer.call(api.leases.ofDeal, { params: deal });
  expect(lease).toMatchObject({ side: 'owner', otherSideName: 'ООО «Аптека»', rent: 120_000, endDate: '2028-05-15' });
  expect((await monthsOf(buyer, lease)).at(-1)).toEqual({ from: '2028-05-10', to: '2028-05-15', amount: 23_225.81 });
  expect(await buyer.call(api.leases.relet, { params: lease })).toMatchObject({
    status: 'draft',
    dealKind: 'rent',
    price: 120_000,
    photos: [],
    tenantRent: null,
  });
});

it('does not index a bought lease twice, or state its guessed day as a fact', async () => {
  const cast = await newSides();
  const tenant = { tenantRent: 121_000, tenantIndexationPct: 10, tenantLeaseEnd: '2030-05-31' };
  const params = await cast.seeker.call(api.leases.ofDeal, { params: await dealAt(cast, 'signed', tenant) });
  const letter = async () => textOf((await cast.seeker.attempt(api.leases.letter, { params })).bytes);
  expect(await letter()).toContain('от предполагаемого начала');

  const body = { revision: 0, startDate: '2024-06-01' };
  expect((await cast.seeker.attempt(api.leases.change, { params, body })).body.fields.price).toContain('01.06.2026');
  const lease = await cast.seeker.call(api.leases.change, { params, body: { ...body, price: 100_000 } });
  expect([lease.rent, lease.milestones[0]]).toMatchObject([121_000, { day: '2027-06-01', price: 133_100 }]);
  expect(await letter()).not.toContain('от предполагаемого начала');
});

it('starts when the premises are free, and lets no side alone change the agreed length', async () => {
  const listing = { dealKind: 'rent', availableFrom: '2027-04-01' } as const;
  const lease = await signLease(market, { price: 100_000, termMonths: 12, noticeMonths: 0 }, listing);
  expect(lease).toMatchObject({ startDate: '2027-04-01', endDate: '2028-03-31', assumed: ['startDate'] });
  // The contract gives two months to ask for a renewal even where either side may leave at once.
  expect(lease.milestones[0]).toEqual({ kind: 'notice', day: '2028-01-31' });
  const body = { revision: 0, startDate: '2028-03-01' };
  expect(await market.seeker.call(api.leases.change, { params: lease, body })).toMatchObject({
    startDate: '2027-04-01',
    proposal: { kind: 'correction' },
  });
});

it('brings back divisible premises that were let whole, and renews no lease once the next is signed', async () => {
  const { owner, seeker, curator } = market;
  const whole = await market.publish({ dealKind: 'rent', areaM2: 400, minAreaM2: 100 });
  const params = await signLease(market, { ...FROM_MARCH, areaM2: 400 }, whole);
  await owner.call(api.leases.renew, { params, body: { revision: 0 } });
  const relisted = await owner.call(api.leases.relet, { params });
  expect(relisted.id).toBe(whole.id);
  await curator.approve(relisted);
  await market.travel(60_000);
  const nextTerms = { ...TWO_YEARS, areaM2: 400, startDate: '2029-03-01' };
  const next = await signLease({ ...market, seeker: await market.newPerson() }, nextTerms, whole);
  expect(textOfDocx(await draftOf(owner, { id: next.dealId ?? '' }))).not.toContain('часть площадью');

  await owner.call(api.leases.relet, { params: next });
  expect((await seeker.attempt(api.leases.acceptProposal, { params, body: { revision: 1 } })).status).toBe(409);
  expect(await leaseOf(seeker, params)).toMatchObject({ reletting: null, actions: ['dropProposal', 'end'] });
  expect((await leaseOf(owner, params)).actions).toEqual(['dropProposal', 'end', 'letter']);
});

it('offers a part again as a listing of its own, and lets its tenant view the rest', async () => {
  const whole = await market.publish({ dealKind: 'rent', areaM2: 1000, minAreaM2: 100, price: 1_000_000 });
  await ask(market.seeker, whole);
  const lease = await signLease(market, { ...FROM_MARCH, areaM2: 300 }, whole);
  const part = await market.owner.call(api.leases.relet, { params: lease });
  expect(part).toMatchObject({ status: 'in_review', areaM2: 300, price: 321_000, photos: whole.photos });
  expect((await market.owner.call(api.leases.relet, { params: lease })).id).toBe(part.id);
  expect(await market.guest.listing(whole.id)).toMatchObject({ status: 'published', areaM2: 700 });
  await market.curator.approve(part);
  const next = await dealAt({ ...market, seeker: await market.newPerson() }, 'requested', part);
  expect(textOfDocx(await draftOf(market.owner, next))).toContain('часть площадью 300 кв. м нежилого помещения');

  await advance(market.curator, { id: lease.dealId ?? '' }, 'completed');
  await openAllWeek(market.owner, whole);
  expect(await book(market.seeker, whole, moscowTime(market, 2))).toMatchObject({ status: 'accepted' });
});

it('keeps a lease made elsewhere, and exports only what its reader lets', async () => {
  const person = await market.newPerson();
  const backwards = { body: { ...OUTSIDE_LEASE, endDate: '2027-01-30' } };
  expect((await person.attempt(api.leases.add, backwards)).body.fields).toHaveProperty('endDate');
  const lease = await addLease(person, { title: '=1+1' });
  await addLease(person, { startDate: '2020-01-01', endDate: '2020-12-31' });
  const rented = await addLease(person, { side: 'tenant' });
  expect((await monthsOf(person, lease)).slice(0, 2).map(({ to }) => to)).toEqual(['2027-02-28', '2027-03-30']);
  await person.call(api.leases.change, { params: lease, body: { revision: 0, otherSideName: 'ИП Иванов' } });
  const renewed = await person.call(api.leases.renew, { params: lease, body: { revision: 1 } });
  expect(renewed).toMatchObject({ endDate: '2037-01-30', terms: { price: 486_202.5 } });

  const { Sheets } = read((await person.attempt(api.leases.rentRoll)).bytes);
  expect(utils.sheet_to_json(Sheets['Rent roll']!)).toMatchObject([
    { Premises: '=1+1', Tenant: 'ИП Иванов', 'Rent, ₽ a month': 400_000, 'Rent after it, ₽ a month': 420_000 },
  ]);
  expect(utils.sheet_to_json(Sheets.Expiries!)).toMatchObject([{ Year: 2037, Leases: 1, 'Area, m²': 500 }]);
  await person.call(api.leases.delete, { params: rented });
  expect(await leasesOf(person)).toHaveLength(2);
});

it('leaves a company its leases, and a side its own record when the other’s account goes', async () => {
  const { company, admin, broker, colleague } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id, dealKind: 'rent' }, broker);
  const seeker = await market.newPerson('Уходящий арендатор');
  const lease = await signLease({ ...market, owner: broker, seeker }, FROM_MARCH, listing);
  const deal = await advance(market.curator, { id: lease.dealId ?? '' }, 'completed');
  await addLease(broker, { companyId: company.id });
  await assign(admin, company, [listing], colleague);
  await removeMember(admin, company, broker);
  await market.runJobs();
  const counts = await Promise.all([admin, colleague, broker].map(async (each) => (await leasesOf(each)).length));
  expect(counts).toEqual([2, 1, 0]);

  await seeker.call(api.privacy.deleteMe);
  expect(await leaseOf(colleague, lease)).toMatchObject({ isShared: false, otherSideName: '', rent: 300_000 });
  expect((await readDeal(colleague, deal)).actions).not.toContain('message');
});

it('shows a rounded median of signed deals once five different owners stand behind it', async () => {
  const shop = { type: 'retail', dealKind: 'rent', price: 250_000 } as const;
  const listing = await market.publish(shop);
  const signed = async () => (await market.guest.call(api.investment.market, { params: listing })).signed;
  for (const price of [100_000, 100_000, 100_000]) await signLease(market, { price }, shop);
  for (const price of [201_000, 260_000]) await signLease(await newSides(), { price }, shop);
  const { company, broker } = await openAgency(market);
  for (const listing of [
    await market.publish(shop, broker),
    await market.publish({ ...shop, companyId: company.id }, broker),
  ])
    await signLease({ ...market, owner: broker }, { price: 233_700 }, listing);
  await signLease(await newSides(), { price: 240_000 }, { ...shop, lat: 59.93, lon: 30.33 });
  expect(await signed()).toBeUndefined();
  await signLease(await newSides(), { price: 270_000 }, shop);
  expect(await signed()).toEqual({ pricePerM2: 2400, radiusKm: 3, ownersAtLeast: 5 });
});
