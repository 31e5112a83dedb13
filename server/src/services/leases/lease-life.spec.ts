import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { linesOf, screenOf } from '#shared/notifications/notification-wording';
import { addDays } from '#shared/time/calendar-days';
import { textOf } from '../../../test/access/send.ts';
import { advance, readDeal, sendMessage, uploadDocument } from '../../../test/actors/deals.ts';
import { leaseOf, signLease, TWO_YEARS } from '../../../test/actors/leases.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const inbox = async (person: Person) =>
  (await person.call(api.notifications.list, { query: { limit: 100 } })).items.toReversed();

it('lives through a 24-month lease, day by day, to its reletting', async () => {
  const market = await marketplace();
  const { owner, seeker, curator, guest } = market;
  let today = '2027-02-10';
  const liveUntil = async (last: string) => {
    for (; today < last; await market.runScheduled('lease-reminders')) {
      today = addDays(today, 1);
      market.clock.set(`${today}T07:00:00Z`);
    }
    await market.travel(0);
  };
  await market.travel(`${today}T07:00:00Z`);

  const lease = await signLease(market, { ...TWO_YEARS, startDate: '2027-03-01' });
  const [params, deal] = [{ id: lease.id }, { id: lease.dealId ?? '' }];
  const { listingId } = await advance(curator, deal, 'completed');
  expect((await seeker.call(api.leases.list)).items).toMatchObject([
    { side: 'tenant', status: 'upcoming', startDate: '2027-03-01', endDate: '2029-02-28', assumed: [] },
  ]);
  const { items: months } = await seeker.call(api.leases.schedule, { params });
  expect(months.reduce((sum, { amount }) => sum + amount, 0)).toBe(6_852_000);
  expect(months.slice(11, 13)).toEqual([
    { from: '2028-02-01', to: '2028-02-29', amount: 300_000 },
    { from: '2028-03-01', to: '2028-03-31', amount: 321_000 },
  ]);

  await liveUntil('2028-02-01');
  const toldToCurator = (await inbox(curator)).length;
  await sendMessage(seeker, deal, 'Течёт кран');
  await uploadDocument(seeker, deal);
  expect(await leaseOf(owner, lease)).toMatchObject({ status: 'active', rent: 300_000, unreadCount: 2 });
  expect(await inbox(curator)).toHaveLength(toldToCurator);
  await expect(uploadDocument(owner, deal, 'egrn_extract')).rejects.toThrow('deal_closed');
  const letter = textOf((await owner.attempt(api.leases.letter, { params })).bytes).replaceAll('\u00a0', ' ');
  expect(letter).toMatch(/1 марта 2028.*321 000,00.*триста двадцать одна тысяча/);

  await liveUntil('2028-11-10');
  await owner.call(api.leases.renew, { params, body: { revision: 0 } });
  const { proposal, revision } = await leaseOf(seeker, lease);
  expect(proposal?.terms).toMatchObject({ startDate: '2029-03-01', endDate: '2031-02-28', price: 321_000 });
  await seeker.call(api.leases.dropProposal, { params, body: { revision } });

  await liveUntil('2029-02-01');
  const relisted = await owner.call(api.leases.relet, { params });
  expect(relisted).toMatchObject({ id: listingId, status: 'in_review', availableFrom: '2029-03-01', price: 321_000 });
  expect(await owner.call(api.leases.relet, { params })).toEqual(relisted);
  expect((await guest.call(api.search.list)).total).toBe(0);
  await curator.approve(relisted);
  expect((await guest.call(api.search.list)).items).toMatchObject([{ id: listingId, availableFrom: '2029-03-01' }]);
  const nextTenant = { ...market, seeker: await market.newPerson() };
  await signLease(nextTenant, { price: 330_000, termMonths: 11, startDate: '2029-03-01' }, relisted);

  await liveUntil('2029-03-01');
  expect((await owner.call(api.leases.list)).items).toMatchObject([
    { status: 'active', rent: 330_000, reletting: null },
    { status: 'ended', milestones: [], reletting: { isLet: true } },
  ]);
  expect((await owner.attempt(api.leases.relet, { params })).status).toBe(409);
  await sendMessage(owner, deal, 'Депозит вернули');

  await liveUntil('2029-05-30');
  expect((await readDeal(seeker, deal)).actions).not.toContain('message');
  for (const side of [owner, seeker]) {
    const reminders = (await inbox(side)).filter(({ dueOn }) => dueOn);
    expect(reminders.map(({ createdAt, kind, dueOn }) => `${createdAt.slice(0, 10)} ${kind} ${dueOn}`)).toEqual([
      '2028-01-31 lease_indexation_due 2028-03-01',
      '2028-10-31 lease_notice_due 2028-11-30',
      '2029-01-29 lease_end_due 2029-02-28',
    ]);
    expect(linesOf(reminders[0]!, 'ru', String).join('\n')).toMatch(/Индексация: 01.03.2028\n300\s000\s₽ → 321\s000/);
    expect(screenOf(reminders[0]!)).toBe(`/premises/${lease.id}`);
  }
});
