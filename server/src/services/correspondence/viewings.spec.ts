import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { HOUR, shifted } from '#shared/time/durations';
import { assign, openAgency } from '../../../test/actors/companies.ts';
import { acceptViewing, ask, book, openAllWeek, proposeViewing } from '../../../test/actors/conversations.ts';
import { moscowTime, readDeal, startDeal } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { timeZoneAt } from '../places/time-zone.ts';

const market = sharedMarketplace();

/** 8 km south of where test listings stand. */
const ACROSS_TOWN = { lat: 55.6858, lon: 37.6115 };
const at = (time: string) => moscowTime(market, 3, time);
const agendaOf = async (person: Person) => (await person.call(api.viewings.agenda)).items;

async function bookable(facts = {}, host?: Person) {
  const owner = host ?? (await market.newPerson('Игорь'));
  const listing = await market.publish(facts, owner);
  return { owner, listing, hours: await openAllWeek(owner, listing) };
}

async function mailedCalendars({ id }: Person) {
  const notices = market.services.db.selectFrom('notifications').select('calendar').where('userId', '=', id);
  return (await notices.orderBy('seq').execute()).flatMap(({ calendar }) => calendar ?? []);
}

it('offers the hours on the premises’ own clock', async () => {
  const { hours } = await bookable({ city: 'Екатеринбург', lat: 56.838, lon: 60.597 });
  expect(hours.timeZone).toBe('Asia/Yekaterinburg');
  const day = hours.slots.filter((slot) => slot >= at('00:00') && slot <= at('23:30'));
  expect([day[0], day.at(-1), day.length]).toEqual([at('07:00'), at('16:30'), 20]);
  expect(timeZoneAt({ lat: 50.26, lon: 127.53 })).toBe('Asia/Yakutsk');
});

it('never gives a slot twice, nor one that its host could not reach', async () => {
  const { owner, listing } = await bookable();
  const other = (await bookable(ACROSS_TOWN, owner)).listing;
  const seekers = await Promise.all([1, 2, 3, 4].map(() => market.newPerson()));
  const tries = await Promise.allSettled(
    seekers.map((each, index) => book(each, index % 2 ? listing : other, at('12:00'))),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);

  const [taken] = await agendaOf(owner);
  const [here, there] = taken?.listingId === listing.id ? [listing, other] : [other, listing];
  const late = await market.newPerson();
  await expect(book(late, there, at('12:30'))).rejects.toThrow('slot_taken');
  await expect(book(late, here, at('20:00'))).rejects.toThrow('slot_taken');
  await proposeViewing(owner, await ask(late, here), at('15:00'));
  await expect(book(market.seeker, here, at('15:00'))).rejects.toThrow('slot_taken');
  expect(await book(late, here, at('12:30'))).toMatchObject({ status: 'accepted' });
});

it('gives a booked slot to nobody else by a proposal, in a conversation or a deal', async () => {
  const [{ owner, listing }, early, other] = [await bookable(), await market.newPerson(), await market.newPerson()];
  const conversation = await ask(early, listing);
  const waiting = await proposeViewing(early, conversation, at('12:15'));
  const booked = await book(other, listing, at('12:00'));
  await expect(acceptViewing(owner, waiting)).rejects.toThrow('slot_taken');

  const params = await startDeal(early, listing);
  const propose = (time: string) =>
    owner.call(api.deals.proposeViewing, { params, body: { startsAt: at(time), place: 'У входа' } });
  await expect(propose('12:00')).rejects.toThrow('slot_taken');
  expect(await propose('12:30')).toMatchObject({ status: 'proposed' });
  const moved = await proposeViewing(other, { id: booked.conversationId ?? '' }, at('11:45'));
  expect(await acceptViewing(owner, moved)).toMatchObject({ status: 'accepted' });
});

it('warns an admin of the meetings of the member who will go, and nobody else of them', async () => {
  const { company, admin, broker, colleague } = await openAgency(market);
  const [here, there] = [
    (await bookable({ companyId: company.id }, admin)).listing,
    (await bookable({ companyId: company.id, ...ACROSS_TOWN }, admin)).listing,
  ];
  await assign(admin, company, [here, there], broker);
  await book(await market.newPerson(), here, at('12:00'));
  const query = { startsAt: at('12:00'), listingId: there.id, ...ACROSS_TOWN };
  const clashesFor = async (person: Person) => (await person.call(api.viewings.clashes, { query })).items;
  expect(await clashesFor(admin)).toMatchObject([{ kind: 'overlap', distanceKm: 8 }]);
  for (const person of [colleague, await market.newPerson()]) expect(await clashesFor(person)).toEqual([]);
});

it('books into an open deal without accepting its request, and frees the slot that it replaces', async () => {
  const [{ listing }, seeker] = [await bookable(), await market.newPerson()];
  const deal = await startDeal(seeker, listing);
  const first = await book(seeker, listing, at('10:00'));
  expect((await book(seeker, listing, at('10:00'))).id).toBe(first.id);
  await book(seeker, listing, at('11:00'));
  expect(await readDeal(seeker, deal)).toMatchObject({ acceptedAt: null, viewing: { startsAt: at('11:00') } });
  expect((await market.guest.call(api.viewings.hours, { params: listing })).slots).toContain(at('10:00'));
  expect((await mailedCalendars(seeker))[1]).toMatch(new RegExp(`CONFIRMED.*UID:${first.id}.*CANCELLED`, 's'));
});

it('warns of a time that overlaps or cannot be reached, and gives a phone only once it is agreed', async () => {
  const [near, far, seeker] = [await bookable(), await bookable(ACROSS_TOWN), await market.newPerson()];
  await book(seeker, near.listing, at('12:00'));
  const clashesAt = async (time: string) =>
    (await seeker.call(api.viewings.clashes, { query: { startsAt: at(time), ...ACROSS_TOWN } })).items;
  expect(await clashesAt('12:00')).toMatchObject([{ kind: 'overlap', distanceKm: 8 }]);
  expect(await clashesAt('13:00')).toMatchObject([{ kind: 'too_far', travelMinutes: 35 }]);
  expect(await clashesAt('13:30')).toEqual([]);

  await proposeViewing(seeker, await ask(seeker, far.listing), at('13:00'));
  expect(await agendaOf(seeker)).toMatchObject([
    { isAgreed: true, contacts: [{ name: 'Игорь', phone: '+79161234567' }], clashes: [{ isAgreed: false }] },
    { isAgreed: false, contacts: [{ phone: null }], point: ACROSS_TOWN },
  ]);
  expect(await agendaOf(far.owner)).toMatchObject([{ isMyMove: true, contacts: [{ phone: null }], clashes: [] }]);
  const calendar = (await seeker.attempt(api.viewings.agendaCalendar)).bytes.toString();
  expect(calendar.match(/BEGIN:VEVENT/g)).toHaveLength(1);
});

it('sends both sides a calendar file, and reminds them once a day before and once two hours before', async () => {
  const [{ owner, listing }, seeker] = [await bookable(), await market.newPerson()];
  const startsAt = at('12:00');
  const viewing = await acceptViewing(owner, await proposeViewing(seeker, await ask(seeker, listing), startsAt));
  const file = (await seeker.attempt(api.viewings.calendar, { params: viewing })).bytes.toString();
  expect(file).toContain(`DTSTART:${startsAt.replace(/[-:]|\.000/g, '')}`);
  expect(file.match(/BEGIN:VALARM/g)).toHaveLength(2);
  for (const person of [seeker, owner])
    expect(await mailedCalendars(person)).toEqual([expect.stringContaining(viewing.id)]);

  for (const hours of [25, 23, 22, 1]) {
    await market.travel(shifted(startsAt, -hours * HOUR));
    await market.runScheduled('viewing-reminders');
  }
  const { items } = await owner.call(api.notifications.list);
  expect(items.filter(({ kind }) => kind === 'viewing_reminder')).toHaveLength(2);
});
