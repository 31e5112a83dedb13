import { beforeAll, expect, it } from 'vitest';
import { dealsApi } from '#shared/deals/deals-api';
import { DAY, HOUR } from '#shared/time/durations';
import {
  agreeSigning,
  cancelDeal,
  dealAt,
  moscowTime,
  PLACE,
  proposeSigning,
  readDeal,
  setSigning,
} from '../../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';

const market = sharedMarketplace();
beforeAll(() => market.travel('2030-03-04T12:00:00+03:00'));

it.each([
  ['2030-03-04T14:00:00+03:00', 'appointment_too_soon'],
  ['2030-03-04T23:00:00+03:00', 'appointment_too_soon'],
  ['2030-03-03T12:00:00+03:00', 'appointment_too_soon'],
  ['2030-03-05T11:59:59.999+03:00', 'appointment_too_soon'],
  ['2030-03-05T12:00:00+03:00', undefined],
  ['2030-03-05T20:00:00+03:00', undefined],
  ['2030-03-05T20:01:00+03:00', 'appointment_outside_hours'],
  ['2030-03-06T08:59:00+03:00', 'appointment_outside_hours'],
  ['2030-03-06T09:00:00+03:00', undefined],
  ['2030-03-06T06:00:00Z', undefined],
  ['2030-03-06T12:00:00+10:00', 'appointment_outside_hours'],
  ['2030-03-07T03:00:00+10:00', undefined],
])('at noon on 4 March in Moscow, answers a signing at %s with %s', async (startsAt, code) => {
  const deal = await dealAt(market, 'documents_check');
  const request = { params: deal, body: { startsAt, place: PLACE } };
  const { status, body } = await market.seeker.attempt(dealsApi.proposeAppointment, request);
  expect([status, body.code]).toEqual([code ? 400 : 200, code]);
  expect((await readDeal(market.owner, deal)).appointment?.startsAt).toBe(
    code ? undefined : new Date(startsAt).toISOString(),
  );
});

it('needs the other side, then the curator, and supersedes an earlier proposal', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'documents_check');
  const first = await proposeSigning(seeker, deal, moscowTime(market, 3));
  const params = await proposeSigning(owner, deal, moscowTime(market, 4));

  await expect(owner.call(dealsApi.acceptAppointment, { params: first })).rejects.toThrow('wrong_state');
  await expect(owner.call(dealsApi.acceptAppointment, { params })).rejects.toThrow('own_proposal');
  await expect(curator.call(dealsApi.confirmAppointment, { params })).rejects.toThrow('appointment_not_accepted');
  await seeker.call(dealsApi.acceptAppointment, { params });
  await expect(owner.call(dealsApi.confirmAppointment, { params })).rejects.toThrow('403');
  expect((await readDeal(seeker, deal)).stage).toBe('documents_check');

  await curator.call(dealsApi.confirmAppointment, { params });
  expect((await readDeal(seeker, deal)).stage).toBe('appointment_set');
  await expect(seeker.call(dealsApi.declineAppointment, { params })).rejects.toThrow('wrong_state');
  expect((await seeker.call(dealsApi.appointments, { params: deal })).items).toMatchObject([
    { status: 'accepted', confirmedByCurator: true, proposedBy: owner.id },
    { status: 'superseded', confirmedByCurator: false },
  ]);
});

it('needs both sides for a curator’s proposal, unless the curator stands in', async () => {
  const { seeker, curator } = market;
  const params = await proposeSigning(curator, await dealAt(market, 'documents_check'), moscowTime(market, 3));
  expect((await seeker.call(dealsApi.acceptAppointment, { params })).status).toBe('proposed');
  expect(await curator.call(dealsApi.acceptAppointment, { params })).toMatchObject({
    status: 'accepted',
    seekerAgreed: 'self',
    ownerAgreed: 'curator',
  });
});

it('does not answer one deal’s appointment through another', async () => {
  const { appointmentId } = await proposeSigning(
    market.seeker,
    await dealAt(market, 'documents_check'),
    moscowTime(market, 3),
  );
  const { id } = await dealAt(market, 'documents_check');
  await expect(market.owner.call(dealsApi.acceptAppointment, { params: { id, appointmentId } })).rejects.toThrow('404');
});

it('steps back on rescheduling, keeps the reservation, and updates one calendar event', async () => {
  const { seeker } = market;
  const deal = await dealAt(market, 'documents_check');
  const calendar = async () => {
    const text = (await seeker.attempt(dealsApi.calendar, { params: deal })).bytes.toString();
    return ['UID', 'SEQUENCE', 'STATUS', 'DTSTART'].map((name) => new RegExp(`^${name}:(.*)`, 'm').exec(text)?.[1]);
  };
  await setSigning(market, deal, '2030-03-11T10:00:00+03:00');
  expect(await calendar()).toEqual([deal.id, '1', 'CONFIRMED', '20300311T070000Z']);

  const params = await agreeSigning(market, deal, '2030-03-12T15:30:00+03:00');
  expect(await readDeal(seeker, deal)).toMatchObject({ stage: 'documents_check', isReserved: true });
  expect(await calendar()).toEqual([deal.id, '2', 'CANCELLED', '20300311T070000Z']);

  await market.curator.call(dealsApi.confirmAppointment, { params });
  expect(await calendar()).toEqual([deal.id, '3', 'CONFIRMED', '20300312T123000Z']);
  await cancelDeal(seeker, deal);
  expect(await calendar()).toEqual([deal.id, '4', 'CANCELLED', '20300312T123000Z']);

  const mailed = await market.services.db
    .selectFrom('notifications')
    .select(['kind', 'calendar'])
    .where((row) => row.and({ dealId: deal.id, userId: market.owner.id }))
    .where('calendar', 'is not', null)
    .orderBy('seq')
    .execute();
  expect(mailed.map(({ kind, calendar }) => `${kind} ${/SEQUENCE:\d/.exec(calendar ?? '')?.[0]}`)).toEqual([
    'appointment_confirmed SEQUENCE:1',
    'appointment_proposed SEQUENCE:2',
    'appointment_confirmed SEQUENCE:3',
    'deal_cancelled SEQUENCE:4',
  ]);
});

it('warns the curator of a clash, and lists their agenda', async () => {
  const cast = { ...market, curator: await market.newCurator() };
  const deals = [];
  for (const time of ['13:00', '12:00', '14:00']) {
    deals.push(await dealAt(cast, 'documents_check'));
    await setSigning(cast, deals.at(-1)!, moscowTime(market, 9, time));
  }
  const deal = await dealAt(cast, 'documents_check');
  await agreeSigning(cast, deal, moscowTime(market, 9, '11:30'));

  expect((await readDeal(cast.curator, deal)).clashesAt).toEqual([moscowTime(market, 9, '12:00')]);
  expect((await readDeal(cast.seeker, deal)).clashesAt).toEqual([]);
  const { items } = await cast.curator.call(dealsApi.agenda);
  expect(items.map((entry) => [entry.deal.id, entry.hasClash])).toEqual([
    [deal.id, true],
    [deals[1]?.id, false],
    [deals[0]?.id, false],
    [deals[2]?.id, false],
  ]);
});

it('arranges a viewing at any time ahead, apart from the signing', async () => {
  const { seeker, owner, curator } = market;
  const deal = await dealAt(market, 'appointment_set');
  const propose = (startsAt: string) =>
    seeker.call(dealsApi.proposeViewing, { params: deal, body: { startsAt, place: PLACE } });
  await expect(propose(moscowTime(market, 0, '11:00'))).rejects.toThrow('time_has_passed');

  const params = { id: deal.id, appointmentId: (await propose(moscowTime(market, 0, '21:30'))).id };
  await owner.call(dealsApi.acceptViewing, { params });
  await expect(curator.call(dealsApi.confirmAppointment, { params })).rejects.toThrow('404');
  expect(await readDeal(seeker, deal)).toMatchObject({
    stage: 'appointment_set',
    viewing: { status: 'accepted' },
    appointment: { confirmedByCurator: true },
  });
});

it('accepts and confirms while the time is still ahead, however near', async () => {
  const { seeker, owner, curator } = market;
  const near = await proposeSigning(seeker, await dealAt(market, 'documents_check'), moscowTime(market, 1, '13:00'));
  const passed = await agreeSigning(market, await dealAt(market, 'documents_check'), moscowTime(market, 1, '12:00'));
  await market.travel(DAY + HOUR / 2);

  await owner.call(dealsApi.acceptAppointment, { params: near });
  expect((await curator.call(dealsApi.confirmAppointment, { params: near })).confirmedByCurator).toBe(true);
  await expect(curator.call(dealsApi.confirmAppointment, { params: passed })).rejects.toThrow('time_has_passed');
});
