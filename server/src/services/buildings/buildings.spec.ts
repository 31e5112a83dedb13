import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { screenOf } from '#shared/notifications/notification-wording';
import { DAY, MINUTE } from '#shared/time/durations';
import { addUnit, CENTRE, createBuilding, publishBuilding, UNIT } from '../../../test/actors/buildings.ts';
import { createCompany, hire, removeMember } from '../../../test/actors/companies.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { samplePhoto } from '../../../test/person.ts';

const market = sharedMarketplace();
const { buildings } = api;

const statusOfPhoto = async (id: string, person = market.guest) =>
  (await person.attempt(api.files.photo, { params: { id } })).status;

it('is reviewed with its first unit, as the curator saw it, and is public while a unit is', async () => {
  const { owner, curator, guest } = market;
  const photo = await owner.uploadPhoto(await samplePhoto(41));
  const params = await createBuilding(owner, { photos: [photo] });
  const seenBy = async (person: typeof guest) => [
    (await person.attempt(buildings.get, { params })).status,
    await statusOfPhoto(photo, person),
  ];
  expect(await seenBy(curator)).toEqual([404, 404]);

  const unit = await addUnit(owner, params, { unit: '201', photos: [await owner.uploadPhoto()] });
  expect([await seenBy(curator), await seenBy(guest)].flat()).toEqual([200, 200, 404, 404]);
  expect((await curator.call(api.desk.review, { params: unit })).newBuilding).toMatchObject({ ...CENTRE, revision: 1 });
  expect((await curator.call(api.desk.contactSheet)).setAside).toMatchObject([{ causes: ['new_building'] }]);

  await market.travel(MINUTE);
  await owner.call(buildings.change, { params, body: { name: 'Лесная, 5' } });
  const approve = (buildingRevision?: number) =>
    curator.attempt(api.listings.approve, { params: unit, body: { revision: unit.revision, buildingRevision } });
  expect([(await approve(1)).body.code, (await approve()).body.code]).toEqual(['stale_building', 'stale_building']);
  expect((await approve(2)).body).toMatchObject({ status: 'published', buildingName: 'Лесная, 5' });
  expect(await seenBy(guest)).toEqual([200, 200]);
  expect((await owner.attempt(buildings.delete, { params })).body.code).toBe('building_has_units');

  await owner.archiveListing(unit.id);
  expect(await seenBy(guest)).toEqual([404, 404]);
  await owner.call(buildings.delete, { params });
  expect(await owner.listing(unit.id)).toMatchObject({ buildingId: null, buildingName: null });
});

it('asks of a unit only what differs, and keeps it at its own building', async () => {
  const { owner, seeker } = market;
  const terms = { vat: 'added', runningCosts: 10_000, deposit: 400_000, indexationPct: 6 } as const;
  const { building } = await publishBuilding(market, [terms], { buildingClass: 'A' });
  const body = { unit: '305', floor: 3, areaM2: 50, price: 120_000 };
  expect(await owner.call(buildings.addUnit, { params: building, body })).toMatchObject({
    ...body,
    ...terms,
    ...{ runningCosts: 5000, deposit: 240_000, type: 'office', dealKind: 'rent', status: 'in_review' },
    ...{ title: 'Офис 305, Белая площадь', address: CENTRE.address, buildingClass: 'A', photos: building.photos },
  });
  const refused = async (reply: Promise<{ body: { fields?: object } }>) => Object.keys((await reply).body.fields ?? {});
  const add = (facts: object) => owner.attempt(buildings.addUnit, { params: building, body: { ...UNIT, ...facts } });
  expect([await refused(add({ floor: 10 })), await refused(add({ minAreaM2: 101 }))]).toEqual([
    ['floor'],
    ['minAreaM2'],
  ]);
  expect((await owner.call(buildings.get, { params: building })).units).toHaveLength(2);

  const buildingId = building.id;
  expect(await refused(seeker.attempt(api.listings.create, { body: { buildingId } }))).toEqual(['buildingId']);
  const params = await owner.draftListing({ buildingId });
  expect(params).toMatchObject({ lat: CENTRE.lat, floorsTotal: 9 });
  expect(await refused(owner.attempt(api.listings.change, { params, body: { lat: 55 } }))).toEqual(['address']);
  expect(await owner.changeListing(params.id, { buildingId: null, lat: 55 })).toMatchObject({ buildingName: null });
});

it('keeps showing the approved facts until an edit is approved, and then passes them to the units', async () => {
  const { owner, curator, guest } = market;
  const { building: params, units } = await publishBuilding(market, [{ unit: '1' }, { unit: '2', parking: false }]);
  const photos = [await owner.uploadPhoto(await samplePhoto(42))];
  const changes = { name: 'Ривьера', address: 'Москва, Лесная улица, 7', parking: true, photos };
  const { revision } = await owner.call(buildings.change, { params, body: changes });
  expect(await guest.call(buildings.get, { params })).toMatchObject({ ...CENTRE, approvedFacts: null, actions: [] });
  expect([await statusOfPhoto(photos[0]!), await statusOfPhoto(photos[0]!, curator)]).toEqual([404, 200]);
  expect((await curator.call(buildings.waiting)).items).toMatchObject([{ id: params.id }]);
  expect(await curator.call(api.desk.counts)).toMatchObject({ buildings: 1 });

  await curator.call(buildings.return, { params, body: { revision, remark: 'Нужен год постройки' } });
  const [notice] = (await owner.call(api.notifications.list)).items;
  expect([notice?.kind, screenOf(notice!)]).toEqual(['building_returned', `/buildings/${params.id}`]);
  await owner.call(buildings.change, { params, body: { yearBuilt: 2009 } });
  expect((await curator.attempt(buildings.approve, { params, body: { revision } })).status).toBe(409);
  await curator.call(buildings.approve, { params, body: { revision: revision + 1 } });

  const { items } = await guest.call(api.search.list, { query: { q: 'ривьера', features: ['parking'] } });
  expect(items).toMatchObject([{ id: units[0]!.id, buildingName: 'Ривьера', address: changes.address, photos }]);
  expect(await guest.listing(units[1]!.id)).toMatchObject({ parking: false, address: changes.address });
  expect(await statusOfPhoto(photos[0]!)).toBe(200);

  await owner.call(buildings.change, { params, body: { name: 'Другое' } });
  expect(await owner.call(buildings.withdraw, { params })).toMatchObject({ name: 'Ривьера', status: 'published' });
});

it('is one card in a grouped list, and lists first the units that match', async () => {
  const { guest } = market;
  const city = 'Химки';
  const { building: params, units } = await publishBuilding(
    market,
    [
      { unit: '101', floor: 1, areaM2: 40, price: 90_000 },
      { unit: '501', floor: 5, areaM2: 6000, minAreaM2: 500, price: 6_000_000 },
      { unit: '301', floor: 3, areaM2: 700, price: 800_000, availableFrom: '2099-01-01' },
    ],
    { city },
  );
  const query = { city, areaFrom: 500, areaTo: 1500 };
  expect(await guest.call(api.search.list, { query: { ...query, group: 'building', sort: 'price' } })).toMatchObject({
    items: [{ id: units[2]!.id, unitCount: 2, areaFrom: 500, areaTo: 6000, priceFrom: 500_000, priceTo: 6_000_000 }],
    total: 1,
    listingCount: 2,
  });
  const total = async (filter: object) => (await guest.call(api.search.list, { query: { city, ...filter } })).total;
  expect([await total(query), await total({ ...query, availableFrom: '2098-12-31' })]).toEqual([2, 1]);
  // 1,000 m² are on offer, and so is a part for 900,000, but they are not the same part.
  expect([await total({ areaFrom: 1000, priceTo: 1e6 }), await total({ areaFrom: 1000, priceTo: 9e5 })]).toEqual([
    1, 0,
  ]);

  const listed = (await guest.call(buildings.get, { params, query })).units;
  expect(listed.map(({ unit, isMatch }) => `${unit} ${isMatch}`)).toEqual(['301 true', '501 true', '101 false']);
});

it('shows seekers the covers of its published units while it has no photos of its own', async () => {
  const { owner, guest } = market;
  const [cover, unseen] = [await owner.uploadPhoto(await samplePhoto(44)), await owner.uploadPhoto()];
  const units = [{ unit: '1', photos: [cover] }, { unit: '2' }];
  const { building: params } = await publishBuilding(market, units, { photos: [] });
  await owner.draftListing({ buildingId: params.id, photos: [unseen] });
  expect((await guest.call(buildings.get, { params })).photos).toEqual([cover]);
  expect((await owner.call(buildings.get, { params })).photos).toEqual([]);
});

it('flags as duplicates a unit of the same name and another owner’s copy, but not the neighbours', async () => {
  const { owner, curator } = market;
  const place = { lat: 55.61, lon: 37.41 };
  const bytes = await samplePhoto(43);
  const photos = [await owner.uploadPhoto(bytes)];
  const { building, units } = await publishBuilding(market, [{ unit: '2а' }], { ...place, photos });
  const duplicatesOf = async (params: { id: string }) =>
    (await curator.call(api.desk.review, { params })).flags.filter(({ kind }) => kind === 'duplicate');

  const other = await market.newPerson();
  const copy = await other.submitListing({ ...UNIT, ...place, unit: '9', photos: [await other.uploadPhoto(bytes)] });
  expect(await duplicatesOf(copy)).toMatchObject([{ listingId: units[0]!.id, reasons: ['place', 'photo'] }]);
  expect(await duplicatesOf(await addUnit(owner, building, { unit: '2б' }))).toMatchObject([{ listingId: copy.id }]);
  expect(await duplicatesOf(await addUnit(owner, building, { unit: '2а' }))).toHaveLength(2);
});

it('tells a saved search of a day’s new units in one notice, and of next week’s in another', async () => {
  const { owner, curator } = market;
  const seeker = await market.newPerson();
  const city = 'Реутов';
  await seeker.call(api.savedSearches.create, { body: { name: 'Офисы', filter: { city } } });
  const notices = async () => {
    await market.runJobs();
    return (await seeker.call(api.notifications.list)).items;
  };
  const { building } = await publishBuilding(
    market,
    ['1', '2', '3', '4', '5'].map((unit) => ({ unit })),
    { city },
  );
  const [first] = await notices();
  expect([first?.title, first?.count, screenOf(first!)]).toEqual([CENTRE.name, 5, `/buildings/${building.id}`]);

  await seeker.call(api.notifications.readAll);
  await curator.approve(await addUnit(owner, building, { unit: '6' }));
  expect(await notices()).toMatchObject([{ count: 6, isRead: false }]);

  await market.travel(7 * DAY);
  const later = await curator.approve(await addUnit(owner, building, { unit: '7' }));
  expect(await notices()).toMatchObject([{ listingId: later.id }, { count: 6 }]);
});

it('belongs to its company, whose members add units until they leave', async () => {
  const [admin, broker] = [await market.newPerson(), await market.newPerson()];
  const company = await createCompany(admin);
  await hire(admin, company, broker);
  const params = await createBuilding(admin, { companyId: company.id });
  expect((await broker.call(buildings.mine)).items).toMatchObject([{ id: params.id }]);
  expect(await broker.call(buildings.get, { params })).toMatchObject({ actions: ['add_unit'] });
  expect(await statusOfPhoto(params.photos[0]!, broker)).toBe(200);
  expect(await addUnit(broker, params)).toMatchObject({ companyId: company.id, photos: params.photos });

  await removeMember(admin, company, broker);
  expect((await broker.attempt(buildings.addUnit, { params, body: UNIT })).status).toBe(404);
  expect((await broker.attempt(buildings.create, { body: { ...CENTRE, companyId: company.id } })).status).toBe(404);
});
