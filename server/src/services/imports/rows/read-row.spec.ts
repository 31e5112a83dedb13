import { describe, expect, it } from 'vitest';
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
  ['a tenant’s rent written as the price is', 'Площадь;Цена;МАП', '60;41,000,000;350,000', { tenantRent: 350_000 }],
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

describe('the cells of Cian’s spreadsheet', () => {
  const read = async (area: string, metro: string, price: string) =>
    (await readRows(csv('Тип;Площадь;Метро;Цена', `Аренда офиса;${area};${metro};${price}`)))[0];

  it('hold terms after the price, and the walk after the station', async () => {
    const price =
      '185000 руб./ За месяц, Срок аренды - Длительный, Предоплата 2 мес, Обеспечительный платеж 190000, НДС включен';
    expect(await read('112.5, м2', 'м. Сокол (7 мин пешком)', price)).toMatchObject({
      areaM2: 112.5,
      price: 185_000,
      deposit: 190_000,
      vat: 'included',
      metroStation: 'Сокол',
      metroMinutes: 7,
      problems: '',
    });
  });

  it('hold the least part after the area, and a drive that is no walk', async () => {
    const row = await read('210.0, 45.0, м2', 'м. Сокол (15 мин на машине)', '168000 руб./ За месяц, УСН');
    expect(row).toMatchObject({ areaM2: 210, price: 168_000, metroStation: 'Сокол', problems: '' });
    expect([row?.metroMinutes, row?.vat]).toEqual([undefined, undefined]);
    expect(row?.notes).toMatch(/from 45 m²[^]*simplified tax/);
  });

  it('give a yearly rate its own period, whatever the terms are counted in', async () => {
    const price = '18000 руб./ За м2 в год, Залог - 1 мес, Эксплуатационные расходы включены, Без комиссии';
    expect(await read('100.0, м2', '', price)).toMatchObject({
      price: 150_000,
      deposit: 150_000,
      runningCosts: 0,
      commission: 0,
      problems: '',
    });
  });

  it('are not confused with two areas in a list', async () => {
    expect((await read('45, 210', '', '168000'))?.problems).toContain('several numbers');
  });
});

it.each([
  ['Продажа', 'сдан в аренду (ГАБ)', false],
  ['Продажа', 'занято арендатором', false],
  ['Продажа', 'продано (ГАБ)', true],
  ['Продажа', 'снято с продажи', true],
  ['Аренда', 'сдано', true],
  ['Аренда', 'дом сдан', false],
  ['Аренда', 'сдан в эксплуатацию', false],
])('a row of «%s» with the status «%s» is skipped: %s', async (kind, status, isSkipped) => {
  const file = csv('Сделка;Площадь;Цена;Статус', `${kind};70;900000;${status}`);
  expect(await readRows(file)).toMatchObject([{ isSkipped, isGone: isSkipped }]);
});

it('takes a sale’s indexation for its tenant’s', async () => {
  const file = csv('Сделка;Площадь;Цена;МАП;Индексация', 'Продажа;70;29 млн;240 000;7%');
  expect(await readRows(file)).toMatchObject([{ tenantIndexationPct: 7 }]);
});
