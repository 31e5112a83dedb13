import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { MAX_UNITS } from '#shared/buildings/building-facts';
import { found } from '#shared/http/refusal';
import { factsOf, type ListingFacts } from '#shared/listings/listing-facts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import { inTransaction } from '../../shared/work.ts';
import { createListings } from './editing.ts';

const market = sharedMarketplace();

async function create(all: Partial<ListingFacts>[]) {
  const actor = await market.owner.call(api.accounts.me);
  return inTransaction(market.services, (work) => createListings(work, actor, all));
}

it('makes many unlike drafts together as it makes each alone', async () => {
  const all: Partial<ListingFacts>[] = [
    { title: 'Склад', dealKind: 'rent', areaM2: 50, price: 100_000, lat: 55.79, lon: 49.12, parking: false, floor: 0 },
    {},
    { description: 'Без адреса', availableFrom: '2099-01-01', unit: '' },
  ];
  const together = await create(all);
  for (const [place, body] of all.entries()) {
    const { id, createdAt, updatedAt, ...alone } = await market.owner.call(api.listings.create, { body });
    const saved = found(together[place]);
    const stored = await market.owner.listing(saved.id);
    expect(stored).toMatchObject(alone);
    expect(factsOf(saved)).toEqual(factsOf(stored));
  }
  const events = market.services.db.selectFrom('statusEvents').select('entityId').where('to', '=', 'draft');
  expect(await events.execute()).toEqual(expect.arrayContaining(together.map(({ id }) => ({ entityId: id }))));
});

it('counts the units that join together against their building’s room', async () => {
  const body = { name: 'Арма', address: 'Лесная улица, 5', city: 'Москва', lat: 55.778, lon: 37.587 };
  const { id: buildingId } = await market.owner.call(api.buildings.create, { body });
  const units = (length: number) => Array.from({ length }, () => ({ buildingId }));
  await create(units(MAX_UNITS - 2));
  await expect(create(units(3))).rejects.toMatchObject({ code: 'invalid' });
  expect(await create([{}, ...units(2)])).toMatchObject([{ city: '' }, { city: 'Москва' }, { buildingName: 'Арма' }]);
});
