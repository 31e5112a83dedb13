import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { wordsOf } from '../language/words.ts';
import { SearchFilter } from '../search/search-filter.ts';
import { lexiconOfTowns, LocalPlaces } from './place-names.ts';
import { readPhrase } from './read-phrase.ts';
import { VOCABULARY } from './vocabulary/vocabulary.ts';

const towns = lexiconOfTowns(
  (
    [
      ['Москва', 'Moscow', 'Москва', 12e6],
      ['Санкт-Петербург', 'Saint Petersburg', 'Санкт-Петербург', 5e6],
      ['Казань', 'Kazan', 'Республика Татарстан', 1.2e6],
      ['Ростов-на-Дону', 'Rostov-na-Donu', 'Ростовская область', 1.1e6],
      ['Киров', 'Kirov', 'Кировская область', 5e5],
      ['Чита', 'Chita', 'Забайкальский край', 3e5],
      ['Химки', 'Khimki', 'Московская область', 2e5],
      ['Ростов', 'Rostov', 'Ярославская область', 3e4],
      ['Светлый', 'Svetlyy', 'Калининградская область', 2e4],
    ] as const
  ).map(([name, latinName, region, population]) => ({ name, latinName, region, population })),
);
const local = new LocalPlaces();
for (const name of ['Сокол', 'Динамо', 'Курская', 'Полянка', 'Бауманская', 'Деловой центр', 'Проспект Мира'])
  local.add({ kind: 'metro', name });
for (const name of ['Пресненский район', 'район Якиманка', 'район Сокол']) local.add({ kind: 'district', name });
for (const name of ['Бауманская улица', 'проспект Мира']) local.add({ kind: 'street', name });

const LISTED = ['мансарда', 'светлый', 'витрана'];
const finds = (text: string) => wordsOf(text).every((word) => LISTED.includes(word));
const read = (phrase: string) => readPhrase(phrase, { towns, local, finds });

const office: SearchFilter = { types: ['office'] };
const warehouse: SearchFilter = { types: ['warehouse'] };

// prettier-ignore
const PHRASES: Record<string, [string, SearchFilter][]> = {
  'deals, types and businesses': [
    ['ищу кабинет в аренду', { ...office, dealKind: 'rent' }],
    ['куплю помещение свободного назначения', { dealKind: 'sale', types: ['free_use'] }],
    ['снять или купить ангар', warehouse],
    ['аренда с выкупом', { dealKind: 'rent', q: 'выкупом' }],
    ['офис 3 кабинета', { ...office, q: '3 кабинета' }],
    ['кроме складов и офисов', { types: ['retail', 'free_use', 'other'] }],
    ['с якорным арендатором Магнит', { dealKind: 'sale', tenanted: true, q: 'Магнит' }],
    ['склад с офисом', { ...warehouse, q: 'офисом' }],
    ['без арендаторов', { tenanted: false }],
    ['под пекарню с мокрой точкой и витринами', { suits: 'cafe', features: ['waterAndDrain', 'shopWindows'] }],
    ['БЦ класса А или В+ с мебелью', { ...office, buildingClasses: ['A', 'B+'], conditions: ['furnished'] }],
    ["I'm looking for a cheap shop to let", { types: ['retail'], dealKind: 'rent', sort: 'price' }],
    ['под магазин продуктов с витринными окнами', { suits: 'shop', features: ['shopWindows'] }],
    ['офис с парковочными местами на длительный срок', { ...office, dealKind: 'rent', features: ['parking'] }],
    ['Добрый день! Подскажите, сколько стоит офис', office],
    ['аренда склада цена', { ...warehouse, dealKind: 'rent' }],
  ],
  'areas and prices': [
    ['цена до 900', { priceTo: 900 }],
    ['где-то 200 м2', { areaFrom: 160, areaTo: 240 }],
    ['от ста до двухсот пятидесяти квадратов', { areaFrom: 100, areaTo: 250 }],
    ['2-3 тыс кв м', { areaFrom: 2000, areaTo: 3000 }],
    ['метров 300', { areaFrom: 240, areaTo: 360 }],
    ['склад 500', { ...warehouse, areaFrom: 400, areaTo: 600 }],
    ['Садовая 5, офис 305', { ...office, q: 'Садовая 5 305' }],
    ['70+ м²', { areaFrom: 70 }],
    ['от 100 м2 до 600 тысяч', { areaFrom: 100, priceTo: 600_000 }],
    ['от 800 до 1,2 млн', { priceFrom: 800_000, priceTo: 1_200_000 }],
    ['не дороже полутора лямов', { priceTo: 1_500_000 }],
    ['до 1 млн 200 тыс', { priceTo: 1_200_000 }],
    ['max 150,000 rub per month', { priceTo: 150_000, dealKind: 'rent' }],
    ['buy under 45m', { priceTo: 45_000_000, dealKind: 'sale' }],
    ['до 90к всё включено', { allInPriceTo: 90_000 }],
    ['до 2500 руб/м2', { pricePerM2To: 2500 }],
    ['до 25 тыс за метр в год', { yearlyRateTo: 25_000, dealKind: 'rent' }],
  ],
  'other numbers': [
    ['высота потолков не менее 4,5 м 100 кВт', { minCeilingM: 4.5, minPowerKw: 100 }],
    ['окупаемость до 8 лет', { minYieldPct: 12.5 }],
    ['рядом с метро, до 5-ти минут', { maxMetroMinutes: 5 }],
    ['со 2 по 5 этаж', { floorFrom: 2, floorTo: 5 }],
    ['above the 3rd floor', { floorFrom: 4 }],
    ['не первый этаж', { floorFrom: 2 }],
    ['цоколь не предлагать', { floorFrom: 1 }],
    ['1-й этаж до 90 м2', { floorFrom: 1, floorTo: 1, areaTo: 90 }],
    ['50 м у метро', { areaFrom: 40, areaTo: 60, maxMetroMinutes: 10 }],
    ['в 7 минутах от метро Динамо', { maxMetroMinutes: 7, metroStation: 'Динамо' }],
  ],
  places: [
    ['в Ростове', { city: 'Ростов-на-Дону' }],
    ['в Химках или Питере', { cities: ['Химки', 'Санкт-Петербург'] }],
    ['мск и область', { cities: ['Москва'], regions: ['Московская область'] }],
    ['в Кировской обл.', { regions: ['Кировская область'] }],
    ['Moscow region', { regions: ['Московская область'] }],
    ['Москва, в Пресненском или на Якиманке', { city: 'Москва', districts: ['Пресненский район', 'район Якиманка'] }],
    ['м Сокол, Динамо или Полянка', { metroStations: ['Сокол', 'Динамо', 'Полянка'] }],
    ['Басманный Даниловский', { districts: ['Басманный район', 'Даниловский район'] }],
    ['мещанский или таганский район', { districts: ['Мещанский район', 'Таганский район'] }],
    ['центральный район спб', { city: 'Санкт-Петербург', districts: ['Центральный район'] }],
    ['в Вахитовском р-не', { districts: ['Вахитовский район'] }],
    ['спальный район Казани', { city: 'Казань', q: 'спальный район' }],
    ['м. Сокольники', { metroStation: 'Сокольники' }],
    ['в Соколе', { districts: ['район Сокол'] }],
    ['near Kurskaya station', { metroStation: 'Курская' }],
    ['м. Деловой центр', { metroStation: 'Деловой центр' }],
    ['у метро Таганская', { metroStation: 'Таганская' }],
    ['метро Бауманская', { metroStation: 'Бауманская' }],
  ],
};

describe.each(Object.entries(PHRASES))('%s', (_, phrases) => {
  it.each(phrases)('reads «%s»', (phrase, filter) => expect(read(phrase)).toEqual({ filter }));
});

it.each([
  'Бауманская',
  'проспект Мира',
  'центральный',
  'тверской бульвар',
  'Кирова 10',
  'Садовая 30а',
  'Садовая ул., 5-7',
  'Кировский проспект',
  'ТЦ Сокол',
  'Москва-Сити',
  '«офис мечты»',
  '77:01:0001001:1234',
  'светлый',
  'без парковки',
  'не в Казани',
  'мощность до 50 квт',
  'до 3000$',
  '10 минут от МКАД',
  'отдельно стоящее',
  'витрана',
])('leaves «%s» as typed', (phrase) => expect(read(phrase)).toEqual({ filter: { q: phrase } }));

it('reads an okrug of Moscow as its districts, and keeps as words those that the filter has no room for', () => {
  const { filter } = read('офис в ЦАО');
  expect(filter).toMatchObject({ ...office, city: 'Москва', districts: { length: 10 } });
  expect(filter.districts).toEqual(expect.arrayContaining(['район Арбат', 'Басманный район']));
  expect(read('в центре Москвы офис').filter).toEqual(filter);
  expect(read('сао свао вао юао').filter).toMatchObject({ districts: { length: 49 }, q: 'юао' });
});

it('keeps the second of two bounds that contradict each other', () => {
  expect(read('до 100 тыс, от 200 тыс').filter).toEqual({ priceTo: 100_000, q: 'от 200 тыс' });
});

it('names the end of a range that no filter holds', () => {
  expect(read('потолки 6-8 м')).toEqual({ filter: { minCeilingM: 6 }, unused: ['8 м'] });
});

it.each<[string, string, SearchFilter]>([
  ['crkfl d cg, lj 1,5 vky', 'склад в спб до 1,5 млн', { ...warehouse, city: 'Санкт-Петербург', priceTo: 1_500_000 }],
  [
    'cybve ntgksq crkfl d rfpfyb jn 500 rdflhfnjd gjnjkrb yt yb;t 8 vtnhjd c gfylecjv b gfhrjdrjq yt gjldfk',
    'сниму теплый склад в казани от 500 квадратов потолки не ниже 8 метров с пандусом и парковкой не подвал',
    {
      ...warehouse,
      dealKind: 'rent',
      city: 'Казань',
      areaFrom: 500,
      minCeilingM: 8,
      features: ['loadingGate', 'parking'],
      floorFrom: 1,
      q: 'теплый',
    },
  ],
  ['ыещкфпу', 'storage', warehouse],
  ['vfycfhlf', 'мансарда', { q: 'мансарда' }],
  ['sklad v himkah', 'склад в химках', { ...warehouse, city: 'Химки' }],
  ['cклaд', 'склад', warehouse],
  ['аренад офиса', 'аренда офиса', { ...office, dealKind: 'rent' }],
  ['м. Полянко', 'м. полянка', { metroStation: 'Полянка' }],
  ['торгвое', 'торговое', { types: ['retail'] }],
  ['wharehouse', 'warehouse', warehouse],
])('mends «%s» and says so', (phrase, mended, filter) => expect(read(phrase)).toEqual({ filter, mended }));

describe('any phrase', () => {
  const wording = fc
    .constantFrom(...VOCABULARY)
    .chain(([, wordings]) => fc.constantFrom(...wordings.replaceAll('=', '').split(/,\s+/)));
  const number = fc.constantFrom('0', '1', '3', '7,5', '45', '300', '2 500', '90000', '99999999999999999999');
  const words = fc.array(fc.oneof(wording, number, fc.constantFrom('Казань', 'Сокол', 'Якиманка')), { maxLength: 5 });
  const runs = { seed: 1, numRuns: 1000 };

  it('gives a filter that the list accepts', async () => {
    const phrase = fc.oneof(
      words.map((each) => each.join(' ')),
      fc.string({ unit: 'grapheme', maxLength: 30 }),
    );
    await fc.assert(
      fc.property(phrase, (typed) => void expect(SearchFilter.safeParse(read(typed).filter).error).toBeUndefined()),
      runs,
    );
  });

  it('keeps a word that it does not know', async () => {
    await fc.assert(
      fc.property(words, words, (before, after) => {
        expect(JSON.stringify(read([...before, 'мансарда', ...after].join(' ')).filter)).toMatch(/мансарда/i);
      }),
      runs,
    );
  });

  it('does not read two different numbers alike', async () => {
    await fc.assert(
      fc.property(fc.array(wording, { maxLength: 3 }), fc.array(wording, { maxLength: 3 }), (before, after) => {
        const [one, other] = ['14', '27'].map((each) => read([...before, each, ...after].join(' ')));
        expect(one).not.toEqual(other);
      }),
      runs,
    );
  });
});
