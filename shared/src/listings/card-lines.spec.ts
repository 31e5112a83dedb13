import { expect, it } from 'vitest';
import type { SearchCard } from '../search/search-results.ts';
import { cardLines } from './card-lines.ts';
import { hasVerifiedDocuments } from './checks.ts';
import { EMPTY_FACTS } from './listing-facts.ts';
import { listingName } from './listing-texts.ts';
import type { ListingCard } from './listing.ts';

const plain = (text?: string) => text?.replace(/\s/g, ' ');
const office = { type: 'office', dealKind: 'sale', city: 'Казань', areaM2: 50, yieldPct: null };
const prices = { price: 1000, allInPrice: 1000, pricePerM2: 20 };
const linesOf = (card: Partial<SearchCard>) =>
  cardLines({ ...EMPTY_FACTS, ...office, ...prices, ...card } as ListingCard, 'ru');

const stated = { floor: 1, buildingClass: 'B+', ceilingM: 4.5, powerKw: 30, separateEntrance: true } as const;

it.each<[Partial<ListingCard>, string]>([
  [{ ...stated, type: 'office' }, 'Класс B+ · 1 этаж'],
  [{ ...stated, type: 'retail' }, '1 этаж · отдельный вход'],
  [{ ...stated, type: 'free_use' }, '1 этаж · 30 кВт'],
  [{ ...stated, type: 'warehouse', loadingGate: true }, 'Потолки 4,5 м · грузовые ворота'],
  [{ ...stated, type: 'warehouse', loadingGate: false }, 'Потолки 4,5 м · 30 кВт'],
  [{ floor: 0, buildingClass: undefined }, '0 этаж'],
  [{}, ''],
])('shows the two stated facts that matter for the type: %j', (card, facts) => {
  expect(plain(linesOf(card).facts)).toBe(facts);
});

it.each([
  'улица Баумана, 5',
  '420111, Республика Татарстан, г. Казань, Вахитовский район, улица Баумана, 5',
  'улица Баумана, 5, Казань, Россия',
])('keeps the street beside the station: %s', (address) => {
  const { place, metro } = linesOf({ address, metroStation: 'Кремлёвская' });
  expect([place, metro].map(plain)).toEqual(['Казань, улица Баумана, 5', 'м. Кремлёвская']);
});

it('shows the yield of a tenanted sale, also beside an all-in price', () => {
  expect(plain(linesOf({ yieldPct: 12 }).note?.text)).toBe('С арендатором, доходность 12,0 %');
  const { facts, note } = linesOf({ ...stated, yieldPct: 12, vat: 'added', allInPrice: 1220 });
  expect([facts, note?.text].map(plain)).toEqual(['Доходность 12,0 % · класс B+', 'Всё включено: 1 220 ₽']);
});

it('prices divisible premises from their smallest part, and says when they will be free', () => {
  const lines = linesOf({ areaM2: 6000, minAreaM2: 500, price: 6e6, allInPrice: 6e6, availableFrom: '2099-03-01' });
  expect([lines.price, lines.summary, lines.facts, lines.note?.text].map(plain)).toEqual([
    'от 500 000 ₽',
    'Офис · Продажа · от 500 до 6 000 м²',
    'Свободно с 01.03.2099',
    'Целиком: 6 000 000 ₽',
  ]);
  expect(linesOf({ availableFrom: '2020-03-01' }).facts).toBe('');
});

it('counts every check but that of the photos as a verified document', () => {
  const at = '2027-01-01T00:00:00.000Z';
  const checks = [undefined, {}, { photos: at }, { ownership: at }, { photos: at, lease: at }];
  expect(checks.map((each) => hasVerifiedDocuments(each))).toEqual([false, false, false, true, true]);
});

it('names premises in whole words', () => {
  const facts = { type: 'free_use', dealKind: 'rent', areaM2: 120 } as const;
  expect(plain(listingName(facts, 'ru'))).toBe('Аренда помещения свободного назначения, 120 м²');
  expect(plain(listingName(facts, 'en'))).toBe('Free-use premises for rent, 120 m²');
});
