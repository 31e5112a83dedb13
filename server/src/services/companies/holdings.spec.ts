import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { HOUR } from '#shared/time/durations';
import { textOf } from '../../../test/access/send.ts';
import { assign, createCompany, hire, openAgency, readTeam, removeMember } from '../../../test/actors/companies.ts';
import { dealAt, readDeal, samplePdf, sendMessage, startDeal, uploadDocument } from '../../../test/actors/deals.ts';
import { listen } from '../../../test/actors/live.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { inTransaction } from '../../shared/work.ts';
import { removeMembersAgain } from '../backup/take-away-again.ts';
import { HOLDINGS } from './holdings.ts';

const photoStatus = async (person: Person, id = '') =>
  (await person.attempt(api.files.photo, { params: { id } })).status;
const kindsTold = async (person: Person) => (await person.call(api.notifications.list)).items.map(({ kind }) => kind);

it('hands over every table in which a company holds something', async () => {
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ('owner_id', 'company_id')
    group by table_name having count(*) = 2`.execute((await marketplace()).services.db);
  expect(rows.map(({ name }) => name).sort()).toEqual(['listings', ...Object.keys(HOLDINGS)].sort());
});

it('moves a published listing in with its deal, as an agent’s, without a review', async () => {
  const market = await marketplace();
  const { owner, seeker, guest } = market;
  const [listing, kept] = [await market.publish(), await market.publish()];
  const deal = await dealAt(market, 'documents_check', listing);
  const params = await createCompany(owner);
  await owner.call(api.companies.moveIn, { params, body: { listingIds: [listing.id] } });

  const found = async (offeredBy: 'owner' | 'agent') =>
    (await guest.call(api.search.list, { query: { offeredBy } })).items.map(({ id }) => id);
  expect([await found('agent'), await found('owner')]).toEqual([[listing.id], [kept.id]]);
  expect((await guest.call(api.companies.listings, { params })).items).toMatchObject([{ id: listing.id }]);
  const moved = await readDeal(seeker, deal);
  expect(moved).toMatchObject({ companyId: params.id, companyName: params.name });
  expect(moved.listingChanges).toEqual({});
  const itemsOf = ({ checklist }: typeof deal) => checklist.map(({ item }) => item);
  expect(itemsOf(moved).filter((item) => !itemsOf(deal).includes(item))).toEqual(['agent_authority']);
  expect(await owner.changeListing(listing.id, { offeredBy: 'owner' })).toMatchObject({ status: 'in_review' });

  await owner.call(api.companies.close, { params });
  expect(await owner.listing(listing.id)).toMatchObject({ companyId: null, ownerId: owner.id });
  expect(await readDeal(owner, deal)).toMatchObject({ companyId: null, party: 'owner' });
  expect((await guest.attempt(api.companies.get, { params })).status).toBe(404);
});

it('follows an assignment with the deal, its notices and its events', async () => {
  const market = await marketplace();
  const { seeker, curator } = market;
  const { company, admin, broker, colleague } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id }, broker);
  const site = await market.listen();
  const [adminHeard, colleagueHeard] = [await listen(site, admin), await listen(site, colleague)];
  const deal = await startDeal(seeker, listing);
  await broker.call(api.trust.confirm, { params: listing });
  for (const person of [admin, colleague]) await person.call(api.notifications.unread);
  await removeMember(admin, company, colleague);
  expect((await colleagueHeard()).map(({ topic }) => topic).filter((topic) => topic !== 'company')).toEqual([
    'listing',
  ]);

  await hire(admin, company, colleague);
  const listed = await colleague.call(api.cabinet.listings, { query: { companyId: company.id } });
  expect(listed.items).toMatchObject([{ id: listing.id, ownerId: broker.id, actions: [] }]);
  const body = { listingIds: [listing.id, (await market.publish()).id], userId: colleague.id };
  expect((await admin.attempt(api.companies.assign, { params: company, body })).status).toBe(404);
  expect((await admin.listing(listing.id)).ownerId).toBe(broker.id);

  await assign(admin, company, [listing], colleague);
  await sendMessage(seeker, deal, 'Когда можно посмотреть?');
  expect((await kindsTold(colleague)).slice(0, 2)).toEqual(['deal_message', 'listing_assigned']);
  expect(await kindsTold(broker)).not.toContain('deal_message');
  expect((await broker.attempt(api.deals.get, { params: deal })).status).toBe(404);
  await sendMessage(admin, deal, 'Завтра');
  expect((await seeker.call(api.deals.messages, { params: deal })).items[0]).toMatchObject({ authorName: 'Директор' });

  // Neither a colleague's photo nor an admin's archiving looks suspicious to a curator.
  const copy = await colleague.call(api.cabinet.copy, { params: listing });
  expect(copy).toMatchObject({ companyId: company.id, photos: listing.photos, offeredBy: 'agent' });
  await admin.archiveListing(listing.id, 'Сдали сами');
  await admin.call(api.companies.changeRole, { params: { ...company, userId: broker.id }, body: { role: 'admin' } });
  await removeMember(admin, company, admin);
  expect(await curator.call(api.desk.review, { params: listing })).toMatchObject({ takedown: null, remarks: [] });
  expect(await adminHeard()).toContainEqual({ topic: 'deal', dealId: deal.id, listingId: listing.id });
});

it('ends a removed member’s access at once, however much is left to hand over, and again after a restore', async () => {
  const market = await marketplace();
  const { db, store } = market.services;
  const { company, admin, broker } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id }, broker);
  const deal = await startDeal(market.seeker, listing);
  await sendMessage(market.seeker, deal, 'Слова-покупателя');
  const draft = await broker.draftListing({ companyId: company.id, photos: [await broker.uploadPhoto()] });
  await sql`insert into listings (owner_id, company_id, status, title, created_at, updated_at)
    select ${broker.id}::uuid, ${company.id}::uuid, 'draft', 'Тайна-компании', now(), now() from generate_series(1, 250)`.execute(
    db,
  );
  const membership = await db.selectFrom('companyMembers').selectAll().where('userId', '=', broker.id).execute();

  await market.travel(HOUR);
  await removeMember(admin, company, broker);
  const left = await db.selectFrom('listings').select('id').where('ownerId', '=', broker.id).execute();
  expect(left).toHaveLength(152);
  expect((await broker.attempt(api.listings.get, { params: left[0] })).status).toBe(404);
  expect((await broker.call(api.cabinet.listings)).items).toEqual([]);
  expect(await kindsTold(broker)).toEqual(['company_removed', 'company_invitation']);
  expect(textOf((await broker.attempt(api.privacy.export)).bytes)).not.toMatch(/Тайна-компании|Слова-покупателя/);
  expect((await broker.attempt(api.listings.create, { body: { companyId: company.id } })).status).toBe(404);
  expect((await readDeal(market.seeker, deal)).owner.name).toBe('Директор');

  await market.runJobs();
  expect((await readTeam(admin, company)).members[0]).toMatchObject({ userId: admin.id, listingCount: 252 });
  expect([await photoStatus(broker, draft.photos[0]), await photoStatus(admin, draft.photos[0])]).toEqual([404, 200]);

  await db.insertInto('companyMembers').values(membership).execute();
  await inTransaction(market.services, (work) => removeMembersAgain(work, [store]));
  expect((await broker.call(api.accounts.me)).memberships).toEqual([]);
});

it('keeps a company’s listings, files, deals and reports when a member deletes their account', async () => {
  const market = await marketplace();
  const { seeker, guest, curator } = market;
  const { company, admin, broker } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id }, broker);
  const own = await market.publish({}, broker);
  const evidence = await broker.call(api.trust.addEvidence, { params: listing, file: samplePdf() });
  const deal = await dealAt({ ...market, owner: broker }, 'documents_check', listing);
  const authority = await uploadDocument(broker, deal, 'agent_authority');
  await sendMessage(broker, deal, 'Договор с собственником приложен');
  await seeker.call(api.trust.reportListing, { params: listing, body: { reason: 'fraud' } });

  await broker.call(api.privacy.deleteMe);
  await market.runJobs();
  expect(await guest.listing(listing.id)).toMatchObject({ status: 'published', ownerId: admin.id, photos: own.photos });
  expect((await guest.attempt(api.listings.get, { params: own })).status).toBe(404);
  expect(await photoStatus(guest, listing.photos[0])).toBe(200);
  await admin.call(api.trust.downloadEvidence, { params: { id: listing.id, evidenceId: evidence.id } });
  await seeker.call(api.deals.document, { params: { id: deal.id, documentId: authority.id } });
  expect(await readDeal(admin, deal)).toMatchObject({ stage: 'documents_check', ownerId: admin.id });
  expect((await seeker.call(api.deals.messages, { params: deal })).items[0]).toMatchObject({
    text: 'Договор с собственником приложен',
    authorName: null,
  });
  expect((await curator.call(api.desk.reports)).items).toMatchObject([{ listingId: listing.id }]);
});

it('takes a suspended member’s listings off the market, and lets an admin give them to another', async () => {
  const market = await marketplace();
  const { curator, guest } = market;
  const { company, admin, broker, colleague } = await openAgency(market);
  const listing = await market.publish({ companyId: company.id }, broker);
  const others = await market.publish({ companyId: company.id }, colleague);
  const suspend = (params: Person) => curator.call(api.desk.suspend, { params, body: { reason: 'Чужие объявления' } });

  await suspend(broker);
  expect((await guest.call(api.companies.listings, { params: company })).items).toMatchObject([{ id: others.id }]);
  expect(await kindsTold(admin)).toContain('company_member_suspended');
  const body = { listingIds: [others.id], userId: broker.id };
  expect((await admin.attempt(api.companies.assign, { params: company, body })).body.code).toBe('not_a_member');
  await assign(admin, company, [listing], colleague);
  expect((await colleague.call(api.listings.relist, { params: listing })).status).toBe('draft');

  const deal = await startDeal(market.seeker, others);
  await suspend(admin);
  await market.travel(HOUR);
  expect((await admin.attempt(api.deals.get, { params: deal })).status).toBe(404);
  await suspend(colleague);
  expect((await guest.attempt(api.companies.get, { params: company })).status).toBe(404);
});

it('shows an admin a broker’s new price at once, and never calls that admin a curator', async () => {
  const market = await marketplace();
  const { company, admin, broker } = await openAgency(market);
  const params = await market.publish({ companyId: company.id }, broker);
  const heard = await listen(await market.listen(), admin);
  await broker.call(api.priceRequests.create, { params, body: { price: 1_234_000 } });

  const waiting = await market.curator.returnListing(
    await broker.submitListing({ companyId: company.id }),
    'Нет фотографии входа',
  );
  await admin.call(api.listings.submit, { params: waiting });
  await admin.call(api.listings.withdraw, { params: waiting });
  const late = await market.curator.attempt(api.listings.approve, {
    params: waiting,
    body: { revision: waiting.revision },
  });
  expect(late.body.message).toMatch(/by a member of the company|сотрудник компании/);

  await admin.call(api.accounts.signOut);
  expect(await heard()).toContainEqual({ topic: 'listing', listingId: params.id });
});
