import { expect, it } from 'vitest';
import { CHECK_KINDS, checksSurviving, type CheckKind } from './checks.ts';
import { EMPTY_FACTS, type ListingFacts } from './listing-facts.ts';

const checks = Object.fromEntries(CHECK_KINDS.map((kind) => [kind, '2027-01-01T00:00:00.000Z']));
const listing = { ...EMPTY_FACTS, photos: ['a', 'b'], checks };

it.each<[Partial<ListingFacts>, readonly CheckKind[]]>([
  [{ price: 1, title: 'New', powerKw: 5 }, []],
  [{ photos: ['b', 'a'] }, []],
  [{ photos: ['a', 'c'] }, ['photos']],
  [{ areaM2: 5 }, ['area_address']],
  [{ lat: 55.1, lon: 37.1, pointSource: 'manual' }, ['area_address']],
  [{ tenantRent: 5 }, ['lease']],
  [{ cadastralNumber: '77:01:0001001:1234' }, ['ownership', 'area_address', 'encumbrances', 'lease']],
  [{ address: 'Арбат, 1' }, CHECK_KINDS],
  [{ floor: 2 }, CHECK_KINDS],
])('a change to %j drops the ticks %j', (change, dropped) => {
  const kept = checksSurviving(listing, { ...listing, ...change });
  expect(CHECK_KINDS.filter((kind) => !kept[kind])).toEqual(dropped);
});
