import { expect, it } from 'vitest';
import { importFile, myListings } from '../../../../test/actors/imports.ts';
import { csv } from '../../../../test/import-files.ts';
import { sharedMarketplace } from '../../../../test/marketplace.ts';

const market = sharedMarketplace();

/** Rooms of one building, numbered by their rows. */
const rooms = (...rows: string[]) =>
  csv(
    'ID;Адрес;Тип;Сделка;Название;Площадь;Этаж;Цена',
    ...rows.map((row, place) => `${place + 1};Москва, Лесная, 5;${row}`),
  );
const room = (number: number, area = 20, price = 40_000) => `Офис;Аренда;Кабинет ${number};${area};2;${price}`;

async function nextWeek(first: Buffer, next: Buffer) {
  const owner = await market.newPerson();
  const ids = (await importFile(market, owner, first)).rows.map(({ listingId }) => listingId);
  const before = await myListings(owner);
  const { rows } = await importFile(market, owner, next);
  const asked = rows.map(({ question }) => question && ids.indexOf(question.listingId));
  return { owner, rows, asked, before };
}

it('does not swap rooms of one size when numbered rows are sorted', async () => {
  const { owner, asked, before } = await nextWeek(rooms(room(201), room(202)), rooms(room(202), room(201)));
  expect(asked).toEqual([1, 0]);
  expect(await myListings(owner)).toEqual(before);
});

it.each([
  ['another room', room(207, 21)],
  ['a warehouse', room(201).replace('Офис', 'Склад')],
  ['a sale', room(201, 20, 9_000_000).replace('Аренда', 'Продажа')],
])('asks before it turns a room into %s that has taken its id', async (_, row) => {
  const { owner, asked, before } = await nextWeek(rooms(room(201)), rooms(row));
  expect(asked).toEqual([0]);
  expect(await myListings(owner)).toEqual(before);
});

it('takes a corrected area or title without asking', async () => {
  const { rows } = await nextWeek(rooms(room(201), room(202, 30)), rooms(room(201, 26), room(203, 30)));
  expect(rows).toMatchObject([
    { outcome: 'changed', question: null },
    { outcome: 'changed', question: null },
  ]);
});

it('asks about a very different area where the file has no words to go by', async () => {
  const bare = (area: number) => csv('ID;Адрес;Площадь', `1;Москва, Лесная, 5;${area}`);
  expect((await nextWeek(bare(20), bare(75))).asked).toEqual([0]);
  expect((await nextWeek(bare(20), bare(20.4))).asked).toEqual([null]);
});

it('trusts no id alone in a file whose ids have moved', async () => {
  const { asked } = await nextWeek(rooms(room(1, 20), room(1, 30)), rooms(room(1, 30), room(1, 45)));
  expect(asked).toEqual([1, null]);
  const inserted = await nextWeek(rooms(room(1, 20), room(1, 30), room(1, 40)), rooms(room(1, 75), room(1, 40)));
  expect(inserted.asked).toEqual([0, 2]);
});

it('asks before a second list with no ids turns an office into a warehouse', async () => {
  const list = (type: string) => csv('Адрес;Тип;Сделка;Площадь', `Москва, Лесная, 5;${type};Аренда;100`);
  expect((await nextWeek(list('Офис'), list('Склад'))).asked).toEqual([0]);
});

it('keeps its corrections when many columns are added, and lends none to a stranger that has those columns', async () => {
  const owner = await market.newPerson();
  const headers = 'Адрес;Площадь;В аренду сейчас;Аренда';
  await importFile(market, owner, csv(headers, 'Москва, Лесная, 1;5000;90;28000'), {
    options: { rentUnit: 'm2_year', columns: { '0:1': null, '0:2': 'areaM2' } },
  });
  const wider = (address: string) =>
    csv(`Менеджер;Телефон;Заметки;${headers}`, `Анна;1234;нет;${address};5000;90;28000`);

  const stranger = await importFile(market, owner, wider('Казань, Баумана, 7'));
  expect(stranger).toMatchObject({ source: null, remembered: null });
  const next = await importFile(market, owner, wider('Москва, Лесная, 1'));
  expect(next.rows).toMatchObject([{ outcome: 'unchanged', listing: { areaM2: 90, price: 210_000 } }]);
});
