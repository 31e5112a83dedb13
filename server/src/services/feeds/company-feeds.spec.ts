import { expect, it } from 'vitest';
import { accountsApi } from '#shared/accounts/accounts-api';
import { companiesApi } from '#shared/companies/companies-api';
import { feedsApi } from '#shared/feeds/feeds-api';
import { importsApi } from '#shared/imports/imports-api';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { privacyApi } from '#shared/privacy/privacy-api';
import { MINUTE } from '#shared/time/durations';
import { proofOf } from '../../../test/actors/accounts.ts';
import { hire, openAgency, removeMember } from '../../../test/actors/companies.ts';
import { connectFeed, importedListings, offers, ON_LOOPBACK, openCrm, syncFeed } from '../../../test/actors/feeds.ts';
import { importFile, interruptedAfter, previewFile, rowsOf } from '../../../test/actors/imports.ts';
import { marketplace } from '../../../test/marketplace.ts';
import type { Marketplace } from '../../../test/open-marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { advanceFeed } from './syncing/advance-feed.ts';
import { problemTexts } from './syncing/problem-texts.ts';

const responsible = async (market: Marketplace) => (await importedListings(market)).map(({ ownerId }) => ownerId);

async function provePhone(market: Marketplace, person: Person, phone: string) {
  await person.call(accountsApi.setWayIn, { body: await proofOf(market, person, phone) });
}

it('makes each offer’s agent responsible, also one who joins later, and leaves an admin’s own choice', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin, broker, colleague } = await openAgency(market);
  const newcomer = await market.newPerson('Новичок');
  await provePhone(market, colleague, '+79160000077');
  using crm = await openCrm([
    { id: 1, agent: { email: broker.email.toUpperCase() } },
    { id: 2, agent: { phone: '8 (916) 000-00-77' } },
    { id: 3, agent: { email: newcomer.email } },
  ]);
  const feed = await connectFeed(market, admin, crm);
  expect(feed).toMatchObject({ companyId: company.id, unknownAgents: [{ email: newcomer.email }] });
  expect(await responsible(market)).toEqual([broker.id, colleague.id, admin.id]);
  const { items: told } = await broker.call(notificationsApi.list, { query: {} });
  expect(told.filter(({ kind }) => kind === 'listing_assigned')).toEqual([]);
  const [first] = await importedListings(market);
  expect(first).toMatchObject({ companyId: company.id, status: 'in_review', offeredBy: 'agent' });
  expect((await broker.attempt(feedsApi.get, { params: feed })).status).toBe(404);
  expect((await broker.attempt(feedsApi.connect, { body: { url: crm.url, companyId: company.id } })).status).toBe(403);

  await admin.call(companiesApi.assign, { params: company, body: { listingIds: [first!.id], userId: colleague.id } });
  await hire(admin, company, newcomer, 'broker');
  expect(await syncFeed(market, admin, feed)).toMatchObject({ counts: { unchanged: 3 } });
  expect(await responsible(market)).toEqual([colleague.id, colleague.id, newcomer.id]);

  crm.offers[1]!.agent = { email: broker.email };
  await syncFeed(market, admin, feed);
  expect(await responsible(market)).toEqual([colleague.id, broker.id, newcomer.id]);
});

it('goes on working after the admin who connected it deletes their account', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin } = await openAgency(market);
  const heir = await market.newPerson('Заместитель');
  await hire(admin, company, heir, 'admin');
  using crm = await openCrm(offers(2));
  const feed = await connectFeed(market, admin, crm);
  await admin.call(privacyApi.deleteMe, {});
  await market.runJobs();

  crm.offers = offers(3);
  expect(await syncFeed(market, heir, feed)).toMatchObject({ problem: null, counts: { unchanged: 2, new: 1 } });
  expect(await responsible(market)).toEqual([heir.id, heir.id, heir.id]);
});

it('stops, and blames no offer, when its admin is removed halfway', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin } = await openAgency(market);
  const heir = await market.newPerson('Заместитель');
  await hire(admin, company, heir, 'admin');
  using crm = await openCrm(offers(12).map((offer) => ({ ...offer, photos: [] })));
  const params = await admin.call(feedsApi.connect, { body: { url: crm.url } });
  const needs = interruptedAfter(
    market,
    (rows) => rows.filter((row) => 'plan' in row).length === 7,
    () => removeMember(heir, company, admin),
  );
  await advanceFeed(needs, params.id, MINUTE);
  const { items: runs } = await heir.call(feedsApi.runs, { params, query: {} });
  expect(runs).toMatchObject([{ problem: problemTexts.stopped }]);
  const rows = await market.services.db
    .selectFrom('importRows')
    .select('outcome')
    .where('isPending', '=', true)
    .execute();
  expect(rows).toHaveLength(7);
});

it('leaves listings that were moved into a company alone until the feed follows them', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin } = await openAgency(market);
  using crm = await openCrm(offers(2));
  const feed = await admin.call(feedsApi.connect, { body: { url: crm.url, companyId: null } });
  await market.runJobs();
  await admin.call(companiesApi.moveIn, { params: company, body: { all: true } });
  crm.offers[0]!.price = 150_000;
  expect(await syncFeed(market, admin, feed)).toMatchObject({ attentionCount: 2, counts: { skipped: 2, new: 0 } });

  await admin.call(feedsApi.change, { params: feed, body: { companyId: company.id } });
  await market.runJobs();
  expect(await importedListings(market)).toMatchObject([{ price: 150_000 }, { price: 200_000 }]);
});

it('imports a file into a company, remembers that, and lets only an admin hand listings to agents', async () => {
  const market = await marketplace();
  const { company, admin, broker, colleague } = await openAgency(market);
  using crm = await openCrm([]);
  const fileOf = (...ids: number[]) => {
    crm.offers = ids.map((id) => ({ id, agent: { email: colleague.email } }));
    return Buffer.from(crm.xml());
  };
  const options = { companyId: company.id };
  await importFile(market, admin, fileOf(1), { options });
  await importFile(market, admin, fileOf(1, 2));
  await importFile(market, broker, fileOf(3), { options });
  expect(await importedListings(market)).toMatchObject(
    [colleague, colleague, broker].map(({ id }) => ({ ...options, ownerId: id })),
  );

  const params = await previewFile(market.owner, fileOf(4));
  expect((await market.owner.attempt(importsApi.change, { params, body: options })).status).toBe(404);
});

it('gives an offer to nobody by a phone that was only typed into a profile, and to whoever then proves it', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin, broker, colleague } = await openAgency(market);
  const phone = '+79160000077';
  await broker.call(accountsApi.changeMe, { body: { phone } });
  const agent = { email: 'New@example.com', phone: '8 916 000-00-77' };
  using crm = await openCrm([{ id: 1, agent }]);
  const feed = await connectFeed(market, admin, crm);
  expect(feed).toMatchObject({ unknownAgents: [{ email: 'new@example.com' }] });
  using other = await openCrm([{ id: 2, agent }]);
  await importFile(market, admin, Buffer.from(other.xml()), { options: { companyId: company.id, source: 'new' } });
  expect(await responsible(market)).toEqual([admin.id, admin.id]);

  await provePhone(market, colleague, phone);
  await syncFeed(market, admin, feed);
  expect(await responsible(market)).toEqual([colleague.id, admin.id]);
});

it('takes an upload’s preview and a feed’s notices from whoever is removed', async () => {
  const market = await marketplace(ON_LOOPBACK);
  const { company, admin, broker } = await openAgency(market);
  const deputy = await hire(admin, company, await market.newPerson('Заместитель'), 'admin');
  using crm = await openCrm([{ id: 1, photos: [] }]);
  await connectFeed(market, deputy, crm);
  const upload = await previewFile(deputy, Buffer.from(crm.xml()), { options: { companyId: company.id } });
  const own = await previewFile(broker, Buffer.from(crm.xml()), { options: { companyId: null } });
  const kindsTold = async () => (await deputy.call(notificationsApi.list, { query: {} })).items.map(({ kind }) => kind);
  expect(await kindsTold()).toContain('feed_problem');

  for (const member of [deputy, broker]) await removeMember(admin, company, member);
  expect((await deputy.attempt(importsApi.rows, { params: upload, query: {} })).status).toBe(404);
  expect(await kindsTold()).not.toContain('feed_problem');
  expect(await rowsOf(broker, own)).toHaveLength(1);
});
