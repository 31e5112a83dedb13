import { expect, it } from 'vitest';
import { api } from '#shared/api';
import type { SheetItem } from '#shared/desk/contact-sheet';
import { MINUTE } from '#shared/time/durations';
import { samplePdf } from '../../../test/actors/deals.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';

const market = sharedMarketplace();

let spot = 0;

/** Each in a place of its own, so that none is another's duplicate. */
function submit(owner: Person, facts = {}) {
  market.clock.advance(MINUTE);
  return owner.submitListing({ lat: 55.6 + spot++ / 500, ...facts });
}

const sheetOf = ({ id }: Person, cursor?: string) =>
  market.curator.call(api.desk.contactSheet, { query: { supplierId: id, cursor } });

const approve = (shown: SheetItem[]) => {
  const items = shown.map(({ listing }) => listing);
  return market.curator.call(api.desk.approveSheet, { body: { items } });
};

it('searches the queue and groups it by supplier, without the curator’s own', async () => {
  const { curator } = market;
  const [agency, person] = [await market.newPerson('Невский пятачок'), await market.newPerson('Пётр Складов')];
  const first = await submit(agency, { title: 'Тёплый склад' });
  await submit(person, { title: 'Офис' });
  await submit(agency, { title: 'Холодный склад' });
  await submit(agency, { title: 'Магазин' });
  await submit(curator, { title: 'Мой склад' });

  const titles = async (query: object) =>
    (await curator.call(api.desk.queue, { query })).items.map(({ title }) => title);
  expect(await titles({ q: 'СКЛАД' })).toEqual(['Тёплый склад', 'Офис', 'Холодный склад']);
  expect(await titles({ q: 'теплый невский' })).toEqual(['Тёплый склад']);
  expect(await titles({ supplierId: person.id })).toEqual(['Офис']);
  expect(await titles({ q: '%' })).toEqual([]);
  expect((await curator.call(api.desk.suppliers, { query: { q: 'склад' } })).items).toMatchObject([
    { id: agency.id, name: 'Невский пятачок', count: 2, oldestSubmittedAt: first.submittedAt },
    { id: person.id, name: 'Пётр Складов', count: 1 },
  ]);
});

it('shows twenty that raise no question, and sets the others aside with their causes', async () => {
  const { curator } = market;
  const agency = await market.newPerson();
  await submit(agency, { title: 'Звоните +7 916 123-45-67' });
  const returned = await curator.returnListing(await submit(agency), 'Wrong area');
  await agency.call(api.listings.submit, { params: returned });
  const reported = await curator.approve(await submit(agency));
  await market.seeker.call(api.trust.reportListing, { params: reported, body: { reason: 'fraud' } });
  await agency.changeListing(reported.id, { title: 'Другой офис' });
  const rejected = await agency.call(api.listings.relist, {
    params: await curator.archiveListing((await submit(agency)).id, 'Чужое помещение'),
  });
  await agency.call(api.listings.submit, { params: rejected });
  await (await market.newCurator()).call(api.desk.take, { params: await submit(agency) });
  await agency.call(api.trust.addEvidence, { params: await submit(agency), file: samplePdf() });
  const plain = [await submit(agency, { pointSource: 'manual' })];
  while (plain.length < 21) plain.push(await submit(agency));
  await curator.call(api.desk.take, { params: plain[1] });

  const sheet = await sheetOf(agency);
  expect(sheet.setAside.map(({ flags, causes }) => [...flags.map(({ kind }) => kind), ...causes])).toEqual([
    ['contacts_in_text'],
    ['returned'],
    ['open_reports'],
    ['taken_down'],
    ['taken'],
    ['documents'],
  ]);
  expect(sheet.items.map(({ listing }) => listing.id)).toEqual(plain.slice(0, 20).map(({ id }) => id));
  expect(sheet.items[0]?.flags).toEqual([{ kind: 'manual_pin' }]);
  expect(await sheetOf(agency, sheet.nextCursor!)).toMatchObject({
    items: [{ listing: { id: plain[20]?.id } }],
    nextCursor: null,
  });
  expect(await approve(sheet.items)).toEqual({ doneCount: 20, refused: [] });
});

it('publishes each only with the revision and documents that were shown', async () => {
  const agency = await market.newPerson();
  const [edited, documented, same] = [await submit(agency), await submit(agency), await submit(agency)];
  const { items } = await sheetOf(agency);
  await agency.call(api.listings.withdraw, { params: edited });
  await agency.changeListing(edited.id, { title: 'Подменили' });
  await agency.call(api.listings.submit, { params: edited });
  await agency.call(api.trust.addEvidence, { params: documented, file: samplePdf() });

  expect(await approve(items)).toMatchObject({
    doneCount: 1,
    refused: [
      { id: edited.id, code: 'stale_revision' },
      { id: documented.id, code: 'unseen_evidence' },
    ],
  });
  const after = await Promise.all([edited, documented, same].map(({ id }) => agency.listing(id)));
  expect(after.map(({ status }) => status)).toEqual(['in_review', 'in_review', 'published']);
  expect(after[2]?.checks).toEqual({});
});

it('holds a first feed’s prices against each other, where nothing similar is published', async () => {
  const agency = await market.newPerson();
  const warehouse = { type: 'warehouse', dealKind: 'rent', lon: 49.1 };
  for (const areaM2 of [150, 180, 260, 300, 400]) await submit(agency, { ...warehouse, areaM2, price: areaM2 * 1800 });
  const cheap = await submit(agency, { ...warehouse, areaM2: 224, price: 55_000 });

  const { items, setAside } = await sheetOf(agency);
  expect(items).toHaveLength(5);
  expect(setAside).toMatchObject([
    { id: cheap.id, flags: [{ kind: 'price_outlier', direction: 'low', medianPerM2: 1800, similarCount: 5 }] },
  ]);
});
