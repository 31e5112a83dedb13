import { read, utils } from '@e965/xlsx';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { SHORTLIST_LIMITS } from '#shared/shortlists/shortlist-limits';
import { screens } from '#shared/site/screens';
import { ask } from '../../../test/actors/conversations.ts';
import { approvePrices, askPrice } from '../../../test/actors/prices.ts';
import {
  bringIn,
  fileInto,
  inviteTo,
  readShortlist,
  shareShortlist,
  startShortlist,
} from '../../../test/actors/shortlists.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';

const { shortlists } = api;
const market = sharedMarketplace();

async function twoColleagues() {
  const [anna, boris] = [await market.newPerson('Анна'), await market.newPerson('Борис')];
  const [list, listing] = [await startShortlist(anna), await market.publish()];
  await bringIn(anna, list, boris);
  await fileInto(anna, list, listing, { note: 'Торгуемся до девяти' });
  return { anna, boris, list, listing, params: { id: list.id, listingId: listing.id } };
}

const openLink = ({ key }: { key: string }) => market.guest.attempt(shortlists.shared, { params: { key } });
const readLink = ({ key }: { key: string }) => market.guest.call(shortlists.shared, { params: { key } });

it('keeps each colleague’s note and vote, one status, and the price at which a listing was added', async () => {
  const { anna, boris, list, listing, params } = await twoColleagues();
  await approvePrices(market.curator, await askPrice(market.owner, listing, { price: 9_700_000 }));
  await fileInto(boris, list, listing, { note: 'Шумно', status: 'to_view' });
  await fileInto(boris, list, listing, { note: 'Шумно только утром' });
  for (const vote of ['for', 'against', 'against'] as const)
    await boris.call(shortlists.vote, { params, body: { vote } });

  expect((await readShortlist(anna, list)).items).toMatchObject([
    {
      status: 'to_view',
      addedPrice: 10_000_000,
      priceChange: -300_000,
      note: 'Торгуемся до девяти',
      notes: [{ name: 'Анна' }, { name: 'Борис', text: 'Шумно только утром' }],
      vote: null,
      votes: [{ name: 'Борис', vote: 'against' }],
    },
  ]);
  expect((await boris.call(shortlists.list, { query: { listingId: listing.id } })).items).toMatchObject([
    { itemCount: 1, memberCount: 2, coverPhotoId: listing.photos[0], held: { opinionCount: 3 } },
  ]);
  expect((await fileInto(anna, list, listing, { note: '' })).notes).toHaveLength(1);
  expect((await anna.call(api.favourites.list)).items).toEqual([]);
});

it('tells nothing unapproved of a listing that left the market, and compares no rent with a sale', async () => {
  const { anna, list, listing } = await twoColleagues();
  const edited = await market.owner.changeListing(listing.id, { title: 'Тайное', dealKind: 'rent', price: 90_000 });
  expect(await fileInto(anna, list, listing, { status: 'viewed' })).toMatchObject({
    listing: null,
    title: listing.title,
  });
  const params = { id: (await startShortlist(anna)).id, listingId: listing.id };
  expect((await anna.attempt(shortlists.putItem, { params, body: {} })).status).toBe(404);

  await market.curator.approve(edited);
  expect((await readShortlist(anna, list)).items).toMatchObject([{ listing: { price: 90_000 }, priceChange: null }]);
});

it('shows by link only what is published, and notes only while the author includes them', async () => {
  const { anna, boris, list, listing } = await twoColleagues();
  const [ruledOut, archived] = [await market.publish(), await market.publish()];
  await fileInto(boris, list, ruledOut, { status: 'rejected', note: 'Сыро' });
  await fileInto(boris, list, archived, { note: 'Поздно' });
  await market.owner.archiveListing(archived.id);

  const link = await shareShortlist(anna, list);
  const plain = await readLink(link);
  expect(plain.items.map(({ listingId }) => listingId)).toEqual([listing.id]);
  expect(JSON.stringify(plain)).not.toMatch(new RegExp(`Анна|Борис|Торгуемся|considering|${anna.id}|${list.id}`));
  for (const url of [screens.sharedShortlist(link.key), `/api/shared-shortlists/${link.key}`]) {
    expect((await market.guest.inject({ url })).headers['x-robots-tag']).toContain('noindex');
  }
  expect((await market.guest.inject({ url: '/api/listings' })).headers['x-robots-tag']).toBeUndefined();

  expect(await shareShortlist(anna, list, true)).toEqual({ key: link.key, includeNotes: true });
  expect((await readLink(link)).items.map(({ status, notes }) => ({ status, notes }))).toEqual([
    { status: 'considering', notes: [{ name: 'Анна', text: 'Торгуемся до девяти' }] },
    { status: 'rejected', notes: [{ name: 'Борис', text: 'Сыро' }] },
  ]);

  await anna.call(shortlists.endLink, { params: list });
  expect((await shareShortlist(anna, list)).key).not.toBe(link.key);
  expect((await openLink(link)).status).toBe(404);
});

it('leaves the list itself to its author, and shuts out a removed colleague at once', async () => {
  const { anna, boris, list, params } = await twoColleagues();
  const noteId = (await readShortlist(anna, list)).items[0]!.notes[0]!.id;
  const { invitations } = await inviteTo(anna, list, 'third@example.com');
  const refused = [
    await boris.attempt(shortlists.rename, { params, body: { name: 'Моя' } }),
    await boris.attempt(shortlists.delete, { params }),
    await boris.attempt(shortlists.share, { params, body: {} }),
    await boris.attempt(shortlists.endLink, { params }),
    await boris.attempt(shortlists.invite, { params, body: { email: 'fourth@example.com' } }),
    await boris.attempt(shortlists.dropInvitation, { params: { ...params, invitationId: invitations[0]!.id } }),
    await boris.attempt(shortlists.removeMember, { params: { ...params, userId: anna.id } }),
    await boris.attempt(shortlists.deleteNote, { params: { ...params, noteId } }),
  ];
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 403));
  expect(await readShortlist(boris, list)).toMatchObject({
    invitations: [],
    items: [{ notes: [{ canDelete: false }] }],
  });

  await fileInto(boris, list, { id: params.listingId }, { note: 'Шумно' });
  await boris.call(shortlists.vote, { params, body: { vote: 'for' } });
  const link = await shareShortlist(anna, list, true);
  await anna.call(shortlists.removeMember, { params: { ...params, userId: boris.id } });
  expect(JSON.stringify(await readLink(link))).not.toContain('Торгуемся');
  for (const endpoint of [shortlists.get, shortlists.join]) {
    expect((await boris.attempt(endpoint, { params })).status).toBe(404);
  }
  expect((await readShortlist(anna, list)).items).toMatchObject([{ notes: [{}, { text: 'Шумно' }], votes: [] }]);
});

it('shows a note’s photos to members alone, and adds the note once however often it is sent', async () => {
  const { anna, boris, params } = await twoColleagues();
  const id = await boris.uploadPhoto();
  const request = { params, body: { text: 'Вытяжка есть', photoIds: [id], status: 'viewed' as const } };
  expect((await anna.attempt(shortlists.addNote, request)).status).toBe(400);
  const headers = { 'idempotency-key': 'the-viewing' };
  await boris.call(shortlists.addNote, { ...request, headers });
  const { notes, status } = await boris.call(shortlists.addNote, { ...request, headers });
  expect({ notes, status }).toMatchObject({ status: 'viewed', notes: [{}, { photoIds: [id], isMain: false }] });

  const fetched = async (person: typeof anna) => (await person.attempt(api.files.photo, { params: { id } })).status;
  expect([await fetched(anna), await fetched(market.curator), await fetched(market.guest)]).toEqual([200, 404, 404]);
  await anna.call(shortlists.deleteNote, { params: { ...params, noteId: notes[1]!.id } });
  expect(await fetched(anna)).toBe(404);
});

it('takes a visitor’s notes on premises that have since left the market, and nobody else’s', async () => {
  const [{ anna, boris, list }, listing] = [await twoColleagues(), await market.publish()];
  await ask(anna, listing);
  await market.owner.changeListing(listing.id, { title: 'Тайное', price: 1_000_000 });
  const request = { params: { id: list.id, listingId: listing.id }, body: { text: 'Сыро' } };
  expect((await boris.attempt(shortlists.addNote, request)).status).toBe(404);
  expect(await anna.call(shortlists.addNote, request)).toMatchObject({
    listing: null,
    title: listing.title,
    addedPrice: listing.price,
    notes: [{ text: 'Сыро' }],
  });
});

it('takes a suspended account’s link, invitations and notes out of public view until it is restored', async () => {
  const { anna, boris, list, listing } = await twoColleagues();
  const { curator, seeker } = market;
  const body = { reason: 'Рассылка спама в заметках' };
  await fileInto(boris, list, listing, { note: 'Спам' });
  await inviteTo(anna, list, seeker.email);
  const link = await shareShortlist(anna, list, true);

  await curator.call(api.desk.suspend, { params: boris, body });
  expect((await readLink(link)).items[0]?.notes).toMatchObject([{ name: 'Анна' }]);
  await curator.call(api.desk.suspend, { params: anna, body });
  expect((await openLink(link)).status).toBe(404);
  expect((await seeker.attempt(shortlists.join, { params: list })).status).toBe(404);
  await curator.call(api.desk.restore, { params: anna });
  expect((await openLink(link)).status).toBe(200);
});

it('passes a list on when its author deletes their account, and ends it with its last member', async () => {
  const { anna, boris, list, params } = await twoColleagues();
  await anna.call(shortlists.addNote, { params, body: { text: 'Фото', photoIds: [await anna.uploadPhoto()] } });
  const link = await shareShortlist(anna, list, true);
  await anna.call(api.privacy.deleteMe);

  expect((await openLink(link)).status).toBe(404);
  expect(await readShortlist(boris, list)).toMatchObject({ isAuthor: true, link: null, items: [{ notes: [] }] });
  await boris.call(api.privacy.deleteMe);
  const { db } = market.services;
  expect(await db.selectFrom('shortlists').selectAll().where('id', '=', list.id).execute()).toEqual([]);
  expect(await db.selectFrom('fileUses').selectAll().where('holderId', '=', list.id).execute()).toEqual([]);
});

it('writes a workbook whose sums are numbers and whose notes are never formulas', async () => {
  const { anna, list } = await twoColleagues();
  const gone = await market.publish({ title: '=HYPERLINK("x")' });
  await fileInto(anna, list, gone);
  await market.owner.archiveListing(gone.id);
  await anna.call(shortlists.rename, { params: list, body: { name: 'Офис "А/Б"' } });
  const { bytes } = await anna.attempt(shortlists.workbook, { params: list, headers: { 'accept-language': 'en' } });
  const sheet = read(bytes).Sheets.Shortlist!;
  expect(utils.sheet_to_json(sheet)).toMatchObject([
    { 'Price, ₽': 10_000_000, 'Change since added, ₽': 0, Notes: 'Анна: Торгуемся до девяти' },
    { Listing: '=HYPERLINK("x")', Address: 'No longer available' },
  ]);
  expect(sheet.A3).not.toHaveProperty('f');
});

it('refuses a listing past the limit, and still changes those it has', async () => {
  const { anna, list, listing } = await twoColleagues();
  const { db } = market.services;
  await sql`
    with copies as (
      insert into listings select (jsonb_populate_record(listings, jsonb_build_object('id', gen_random_uuid()))).*
      from listings, generate_series(2, ${SHORTLIST_LIMITS.items}::int) where id = ${listing.id} returning id)
    insert into shortlist_items (shortlist_id, listing_id, status, added_price, added_deal_kind, added_at)
    select ${list.id}, id, 'considering', 1, 'sale', now() from copies`.execute(db);
  await expect(fileInto(anna, list, await market.publish())).rejects.toThrow(/shortlist_full/);
  expect((await fileInto(anna, list, listing, { status: 'finalist' })).status).toBe('finalist');
});

it('mails an invitation once, admits only that address, and lets it expire', async () => {
  const { owner, seeker, curator, terminal } = market;
  const list = await startShortlist(owner);
  for (const email of ['Vera@Example.com', 'vera@example.com', seeker.email]) await inviteTo(owner, list, email);
  await market.runJobs();
  expect(terminal.filter((line) => line.startsWith('invitation for vera@'))).toHaveLength(1);
  expect((await seeker.call(api.notifications.list)).items[0]).toMatchObject({ kind: 'shortlist_invitation' });
  expect((await curator.attempt(shortlists.join, { params: list })).status).toBe(404);

  const vera = await market.newPerson('Вера', 'vera@example.com');
  expect((await vera.call(shortlists.list)).invitations).toMatchObject([{ shortlistId: list.id, name: 'Новый офис' }]);
  await vera.call(shortlists.join, { params: list });
  expect((await vera.call(shortlists.join, { params: list })).members).toHaveLength(2);
  await expect(inviteTo(owner, list, vera.email)).rejects.toThrow(/already_in_shortlist/);

  const lapsed = { expiresAt: market.clock.now() };
  await market.services.db.updateTable('shortlistInvitations').set(lapsed).execute();
  expect((await seeker.attempt(shortlists.join, { params: list })).status).toBe(404);
});
