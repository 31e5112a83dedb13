import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { cabinetApi } from '#shared/cabinet/cabinet-api';
import { companiesApi } from '#shared/companies/companies-api';
import { dealsApi } from '#shared/deals/deals-api';
import { feedsApi } from '#shared/feeds/feeds-api';
import { leasesApi } from '#shared/leases/leases-api';
import { measuresApi } from '#shared/measures/measures-api';
import { searchApi } from '#shared/search/search-api';
import { demoEmail } from '#shared/site/demo-roles';
import { DAY } from '#shared/time/durations';
import { syncFeed } from '../../../test/actors/feeds.ts';
import { marketplace } from '../../../test/marketplace.ts';
import { photoKey } from '../storage/file-keys.ts';
import { DEMO_NAMES } from './cast.ts';
import { prepareDemo } from './prepare-demo.ts';

it('makes about 300 samples in a dozen cities, every status and every stage, once and for good', async () => {
  const market = await marketplace();
  const { owner, seeker, guest, services } = market;
  await prepareDemo(services);
  await prepareDemo(services);
  const { funnel, emptySearches } = await market.curator.call(measuresApi.get);
  for (const step of ['views', 'questions', 'viewings', 'offers', 'signings'] as const)
    expect(funnel.map((week) => week[step]).some(Boolean), step).toBe(true);
  expect(funnel.filter(({ questions }) => questions > 0).length).toBeGreaterThan(4);
  expect((await seeker.call(api.savedSearches.list)).items).toHaveLength(2);
  expect((await seeker.call(api.investment.list, { query: {} })).items).toHaveLength(2);
  expect(emptySearches).toHaveLength(5);
  for (const { filter, omitted } of emptySearches)
    if (omitted.length === 0) expect((await guest.call(searchApi.list, { query: filter })).total).toBe(0);
  await market.travel(90 * DAY);
  for (const { job, cron } of services.workers) if (cron) await market.runScheduled(job.name);

  expect(await guest.call(searchApi.list, { query: { group: 'building' } })).toMatchObject({
    total: 309,
    listingCount: 322,
  });
  const part = { areaFrom: 500, areaTo: 1500, q: 'блоки' };
  expect((await guest.call(searchApi.list, { query: part })).items).toContainEqual(
    expect.objectContaining({ areaM2: 6000 }),
  );
  const listings = await services.db
    .selectFrom('listings')
    .select(['city', 'isSample'])
    .where('status', '=', 'published')
    .execute();
  expect(new Set(listings.map(({ city }) => city)).size).toBe(13);
  for (const q of ['снять офис', 'склад до 500 тысяч', 'спб', 'парковка', 'склад Московская область', 'в Басманном']) {
    const { filter } = await guest.call(searchApi.interpretation, { query: { q } });
    expect(filter.q, q).toBeUndefined();
    expect((await guest.call(searchApi.list, { query: filter })).total, q).toBeGreaterThan(0);
  }
  expect(await services.db.selectFrom('shortlistItems').select('status').distinct().execute()).toHaveLength(5);
  expect(listings.every(({ isSample }) => isSample)).toBe(true);

  for (const { id, sha256 } of await services.db
    .selectFrom('files')
    .selectAll()
    .where('kind', '=', 'photo')
    .execute()) {
    expect(sha256).toHaveLength(64);
    expect((await services.store.get(photoKey(id, 'small'))).length).toBeGreaterThan(0);
  }

  const companyId = (
    await guest
      .call(searchApi.list, { query: { offeredBy: 'agent' } })
      .then(({ items }) => owner.listing(items[0]?.id ?? ''))
  ).companyId;
  const agency = await guest.call(companiesApi.get, { params: { id: companyId ?? '' } });
  expect(agency).toMatchObject({ name: 'Демо-агентство', verifiedAt: expect.any(String) as string });

  const director = await market.newPerson(DEMO_NAMES.agency, demoEmail('agency'));
  const [feed] = (await director.call(feedsApi.list, { query: {} })).items;
  expect(feed).toMatchObject({
    listingCounts: { in_review: 4, draft: 1, published: 0 },
    unknownAgents: [{ email: 'newcomer@example.com' }],
  });
  expect(await syncFeed(market, director, feed!)).toMatchObject({ problem: null, counts: { unchanged: 5 } });

  const statuses = (await owner.call(cabinetApi.listings)).items.map(({ status }) => status);
  expect([...new Set(statuses)].sort()).toEqual(['archived', 'draft', 'in_review', 'published', 'returned']);
  const origins = (await owner.call(leasesApi.list)).items.map(({ origin }) => origin);
  expect(origins.sort()).toEqual(['elsewhere', 'elsewhere', 'elsewhere', 'rent']);
  const stages = (await seeker.call(dealsApi.mine)).items.map(({ stage }) => stage);
  expect(stages.sort()).toEqual([
    'appointment_set',
    'cancelled',
    'completed',
    'curator_assigned',
    'documents_check',
    'requested',
    'signed',
  ]);
});
