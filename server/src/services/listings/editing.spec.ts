import { expect, it } from 'vitest';
import { listingsApi } from '#shared/listings/listings-api';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { OFFICE } from '../../../test/person.ts';

const market = sharedMarketplace();

it('saves an empty draft, and names all that Submit lacks', async () => {
  const draft = await market.owner.call(listingsApi.create, { body: {} });
  const { status, body } = await market.owner.attempt(listingsApi.submit, { params: draft });
  expect(status).toBe(400);
  expect(Object.keys(body.fields)).toEqual([
    'type',
    'dealKind',
    'title',
    'description',
    'address',
    'city',
    'lat',
    'lon',
    'areaM2',
    'price',
    'photos',
  ]);
  expect(body.fields.photos).toBe('Add at least one photo');
});

it.each([
  [{ areaM2: 0.5 }, 'areaM2', 'At least 1'],
  [{ areaM2: 1_000_001 }, 'areaM2', 'At most 1,000,000'],
  [{ price: 0 }, 'price', 'More than 0'],
  [{ price: '5' }, 'price', 'Must be a number'],
  [{ floor: 1.5 }, 'floor', 'Must be a whole number'],
  [{ title: 'я'.repeat(121) }, 'title', 'At most 120\u00a0characters'],
  [{ title: 'a\0b' }, 'title', 'Remove the unreadable characters'],
  [{ title: '\ud800' }, 'title', 'Remove the unreadable characters'],
  [{ type: 'flat' }, 'type', 'Must be one of: office, warehouse, retail, free_use, other'],
  [{ photos: [crypto.randomUUID()] }, 'photos', 'Upload this photo again: it is not among yours'],
])('refuses %j and says why', async (body, field, message) => {
  const reply = await market.owner.attempt(listingsApi.create, { body });
  expect(reply).toMatchObject({ status: 400, body: { code: 'invalid', fields: { [field]: message } } });
});

it('words a refusal in Russian unless English is asked for', async () => {
  const reply = await market.owner.attempt(listingsApi.create, {
    body: { price: 0 },
    headers: { 'accept-language': 'de-DE, ru;q=0.8, en;q=0.5' },
  });
  expect(reply.body.fields).toEqual({ price: 'Больше 0' });
});

it('refuses to submit a point outside the service area', async () => {
  await expect(market.owner.submitListing({ lat: 60.17, lon: 24.94 })).rejects.toThrow('outside the service area');
});

it('leaves a published listing alone when nothing changed, or when the change would not pass Submit', async () => {
  const { id, revision } = await market.publish();
  await market.owner.changeListing(id, { ...OFFICE, title: ` ${OFFICE.title} ` });
  await expect(market.owner.changeListing(id, { description: 'Коротко' })).rejects.toThrow('At least 30');
  expect(await market.guest.listing(id)).toMatchObject({
    status: 'published',
    revision,
    description: OFFICE.description,
  });
});

it('makes one listing however often a request is repeated with its key', async () => {
  const headers = { 'idempotency-key': crypto.randomUUID() };
  const create = (title: string, by = market.owner) => by.attempt(listingsApi.create, { body: { title }, headers });
  const replies = await Promise.all(Array.from({ length: 5 }, () => create('Один раз')));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(replies[4].status).toBe(200);
  expect((await create('Другое')).body.code).toBe('idempotency_key_reused');
  expect((await create('Один раз', market.seeker)).body.ownerId).toBe(market.seeker.id);
});

it('does not submit a price below one rouble', async () => {
  const draft = await market.owner.draftListing({ price: 0.001 });
  const { status, body } = await market.owner.attempt(listingsApi.submit, { params: draft });
  expect([status, body.fields]).toEqual([400, { price: 'At least 1' }]);
});
