import { expect, it } from 'vitest';
import { csv } from '../../../../test/import-files.ts';
import { readRows } from '../../../../test/read-rows.ts';

it.each([
  [
    'Cian’s spreadsheet',
    'Тип;Метро;Площадь, м2;Цена',
    'Аренда офиса;м. Смоленская (9 мин пешком);200.0, м2;500000.0 руб./ За месяц, Залог - 700000 руб., Предоплата 1 мес',
    { dealKind: 'rent', price: 500_000, metroStation: 'Смоленская' },
  ],
  ['a deal kind in the type', 'Тип;Площадь;Цена', 'Продажа склада;60 м.кв.;9 млн', { dealKind: 'sale', areaM2: 60 }],
  ['a tenant as a sign of a sale', 'Площадь;МАП;Стоимость', '60;300 000;39 млн', { dealKind: 'sale' }],
  ['an area in the title', 'Название;Адрес;Цена', 'Склад, 1 500 м²;Казань;900 ₽ в месяц за м²', { price: 1_350_000 }],
  ['HTML in a description', 'Площадь;Описание', '60;<p>Светлый <b>офис</b></p>', { description: 'Светлый офис' }],
  ['a street named as a town is', 'Площадь;Улица;Дом', '60;Ленина;45а', { inferred: ['title'] }],
  ['the longitude first', 'Площадь;Город;Координаты', '60;Тюмень;65.53 57.15', { lat: 57.15, lon: 65.53 }],
  ['the latitude first', 'Площадь;Город;Координаты', '60;Тюмень;57.15 65.53', { lat: 57.15, notes: '' }],
  ['English figures', 'Area;Rent per month', '1,250.5;945,000', { areaM2: 1250.5, price: 945_000 }],
  ['a fit-out yet to be done', 'Площадь;Отделка;OPEX', '60;под чистовую;вкл.', { condition: 'shell', runningCosts: 0 }],
])('reads %s', async (_, headers, cells, facts) => {
  expect(await readRows(csv(headers, cells))).toMatchObject([{ ...facts, problems: '' }]);
});

it('reads Avito’s workbook, with the hints under its header', async () => {
  const file = csv(
    'Address;Price;PriceType;Square',
    'Адрес;Цена;Вариант задания цены;Площадь',
    'Обязательный;Обязательный;Необязательный;Обязательный',
    'Москва, Лесная, 7;12000;в год за м2;300',
  );
  expect(await readRows(file)).toMatchObject([{ isSkipped: true }, { price: 300_000, problems: '' }]);
});

it('reads an Avito address that is given in parts', async () => {
  const address = '<Address><City>Краснодар</City><Street>ул. Красная, 5</Street></Address>';
  const feed = `<Ads><Ad><Category>Коммерческая недвижимость</Category>${address}</Ad></Ads>`;
  expect(await readRows(Buffer.from(feed))).toMatchObject([{ address: 'Краснодар, ул. Красная, 5' }]);
});
