import { describe, expect, it } from 'vitest';
import type { ImportOptions } from '#shared/imports/import';
import { csv, sheet, workbook } from '../../../../test/import-files.ts';
import { readRows } from '../../../../test/read-rows.ts';

/** Reads one row of 120 m² with these columns. */
async function read(headers: string, cells: string, options: ImportOptions = {}) {
  const [row] = await readRows(csv(`Адрес;Площадь;${headers}`, `Казань, Баумана, 1;120;${cells}`), options);
  return row!;
}

describe('a rent', () => {
  it.each([
    ['Цена', '150 000', 150_000],
    ['Цена', '150 000,50 руб.', 150_000.5],
    ['Цена', '150.000,00 р.', 150_000],
    ['Цена', '150,000.00', 150_000],
    ['Цена', '150 т.р./мес', 150_000],
    ['Цена', '150к', 150_000],
    ['Цена', '1,8 млн в год', 150_000],
    ['Цена', '1250 ₽/м²/мес', 150_000],
    ['Цена', '15 000 руб. за 1 кв.м в год + НДС 20%', 150_000],
    ['Аренда в месяц, тыс. руб.', '150', 150_000],
    ['Годовая арендная плата', '1 800 000', 150_000],
    ['Ставка, руб./м2/год', '15000', 150_000],
    ['Ставка аренды за 1 м2 в месяц (с НДС)', '1 250', 150_000],
    ['Цена за кв.м', '15 000 в год', 150_000],
    ['Стоимость на 2027 год', '150000', 150_000],
    ['Ставка, руб/мес', '150000', 150_000],
    ['руб./мес.', '150000', 150_000],
    ['Rent, RUB/sqm/year', '15000', 150_000],
    ['price_per_m2_month', '1250', 150_000],
    ['rentPerM2PerYear', '15000', 150_000],
    ['Ставка, руб/м2/год, включая коммунальные услуги и OPEX', '15000', 150_000],
    ['Площадь аренды;Цена', '120;150000', 150_000],
    ['Цена;Ед. изм.', '15000;в год за м2', 150_000],
    ['Цена;Тип цены;Период', '15000;за м2;год', 150_000],
    ['Цена;Как считать', '15000;в год за м2', 150_000],
    ['Цена;Цена указана', '15000;в год за м2', 150_000],
    ['Цена;Примечание', '150000;договор на год и скидка за м2', 150_000],
    ['АП, руб/мес', '150000', 150_000],
    ['Цена;Сумма', '1250;150000', 150_000],
    ['Цена', '150 000 + к/у', 150_000],
    ['Цена', '15 000 + коммунальные за м2 в год', 150_000],
    ['Цена', '150000 всё включено', 150_000],
    ['Цена за м²;Стоимость', '1250;150000', 150_000],
    ['Ставка, руб/м2/год;Стоимость', '15000;1800000', 150_000],
    ['Ставка, руб/м2/год;Итого в месяц', '15000;по запросу', 150_000],
    ['Цена;Старая цена;Стоимость парковки', '150000;190000;8000', 150_000],
    ['Ставка, $/м2/год;Аренда, руб/мес', '200;150000', 150_000],
  ])('under «%s» as «%s» is %d a month', async (headers, cells, price) => {
    expect(await read(headers, cells, { dealKind: 'rent' })).toMatchObject({ price, problems: '' });
  });

  it.each([
    ['Цена за м²', '1250', 'a month or a year'],
    ['Ставка', '15000', 'per m² or for the whole'],
    ['Ставка, руб/мес', '1250', 'per m² or for the whole'],
    ['Цена', '150,000', 'could be 150 000 or 150'],
    ['Цена', '100 000 - 150 000', 'a range'],
    ['Цена', 'от 150 000', 'a range'],
    ['Цена', '"100 000\n150 000"', 'several numbers'],
    ['Цена', 'по запросу', 'needs a figure'],
    ['Цена', '150 000 + коммунальные 20 000', 'several numbers'],
    ['Цена', '150 000 + процент с оборота', 'not a number'],
    ['Годовая арендная плата;Период оплаты', '1800000;ежемесячно', 'different units'],
    ['Цена', '#REF!', 'not a number'],
    ['Цена', '$2000', 'another currency'],
    ['Цена, у.е.', '2000', 'another currency'],
    ['Цена;Валюта', '2000;EUR', 'another currency'],
    ['Ставка, $/м2/год;Стоимость в месяц', '600;6000', 'another currency'],
    ['Цена за ед.', '15000', 'cannot be converted'],
    ['Цена', '9000 в сутки', 'cannot be converted'],
    ['Стоимость за 11 месяцев', '1650000', 'cannot be converted'],
    ['Цена;Ед. изм.', '15000;за стойку', 'cannot be converted'],
    ['Ставка, руб/м2/год', '150 000 в месяц', 'different units'],
    ['Цена, тыс. руб.', '150 000 руб.', 'different units'],
    ['Ставка, руб/м2/мес', '150000', 'implausible'],
    ['Цена', '-150000', 'More than 0'],
  ])('under «%s» as «%s» is not guessed: %s', async (headers, cells, cause) => {
    const row = await read(headers, cells, { dealKind: 'rent' });
    expect(row.price).toBeUndefined();
    expect(row.problems).toContain(cause);
  });

  it('takes the chosen unit only where the file names none', async () => {
    const options = { dealKind: 'rent', rentUnit: 'm2_year' } as const;
    expect((await read('Ставка', '15000', options)).price).toBe(150_000);
    expect((await read('Цена за м²', '15000', options)).price).toBe(150_000);
    expect((await read('Аренда в месяц', '140000', options)).price).toBe(140_000);
  });

  it('shows its arithmetic', async () => {
    expect((await read('Ставка, руб./м2/год', '15000')).notes).toBe(
      '15 000 ₽ per m² a year × 120 m² ÷ 12 = 150 000 ₽ per month',
    );
  });

  it('doubts a total that looks like a rate, and columns that disagree', async () => {
    expect((await read('Аренда в месяц', '1250')).problems).toContain('implausible');
    const atOdds = await read('Аренда в месяц;Ставка за м2 в месяц', '300000;1250');
    expect(atOdds.problems).toContain('disagree');
    expect(atOdds.doubted).toContain('price');
  });

  it('doubts a column that names no period and looks like yearly sums, until the unit is chosen', async () => {
    expect((await read('Аренда', '1800000')).problems).toContain('large for a month');
    expect(await read('Аренда', '1800000', { rentUnit: 'month' })).toMatchObject({ price: 1_800_000, problems: '' });
  });

  it('doubts a whole column that names no unit and looks like rates, until a footnote names it', async () => {
    const lines = ['Адрес;Площадь;Арендная плата', 'Лесная, 1;40;24000', 'Лесная, 2;200;22000', 'Лесная, 3;350;20000'];
    const doubted = await readRows(csv(...lines));
    expect(doubted[0]?.problems).toContain('small for totals');
    expect((await readRows(csv(...lines, '* Ставки указаны в руб. за м2 в год')))[0]).toMatchObject({
      price: 80_000,
      problems: '',
    });
  });

  it('converts the costs beside it', async () => {
    const row = await read(
      'Ставка, руб/м2/год;Эксплуатационные расходы, руб/м2/год;Депозит;Комиссия',
      '15000;3000;2 месяца;50%',
    );
    expect(row).toMatchObject({ runningCosts: 30_000, deposit: 300_000, commission: 75_000, problems: '' });
    expect((await read('Ставка, руб/м2/год;OPEX;Депозит', '15000;3000;2')).problems).toMatch(/runningCosts.*\ndeposit/);
  });
});

describe('a sale', () => {
  it.each([
    ['Цена', '4 996 667', 4_996_667],
    ['Цена', '4 996 667-00', 4_996_667],
    ['Цена', '2 500 000 руб. 30 коп.', 2_500_000.3],
    ['Цена', '2 500 000 (два миллиона пятьсот тысяч) рублей', 2_500_000],
    ['Цена', '2 500 (тысяч рублей)', 2_500_000],
    ['Ед. изм.;Цена', 'кв.м;5 000 000', 5_000_000],
    ['Цена, т.р.;Цена за м2', '12 500;104,2', 12_500_000],
    ['Старая цена;Цена со скидкой', '9000000;8000000', 8_000_000],
    ['Цена', '1,5 млн', 1_500_000],
    ['Цена', '1,250 млн руб.', 1_250_000],
    ['Цена', '1 млн 200 тыс.', 1_200_000],
    ['Цена', '4.996667E+06', 4_996_667],
    ['Cтоимость, млн ₽', '12,4', 12_400_000],
    ['Цена за м²', '100 000', 12_000_000],
    ['Цена/кв', '100 000', 12_000_000],
    ['Цена метра', '100 000', 12_000_000],
    ['Удельная цена', '100 000', 12_000_000],
    ['Цена за кв.м;Цена;Кадастровая стоимость', '41 639;4 996 667;900000', 4_996_667],
    ['Цена;Аренда в месяц', '12 000 000;100 000', 12_000_000],
  ])('under «%s» as «%s» is %d', async (headers, cells, price) => {
    expect(await read(headers, cells, { dealKind: 'sale' })).toMatchObject({ dealKind: 'sale', price, problems: '' });
  });

  it('reads a tenant’s rent only with its period', async () => {
    const rents = await Promise.all(
      ['ГАП', 'МАП', 'Арендный поток'].map((name) => read(`Цена продажи;${name}`, '12000000;1200000')),
    );
    expect(rents.map(({ tenantRent }) => tenantRent)).toEqual([100_000, 1_200_000, undefined]);
  });

  it('is told from a rent by the column that is filled in', async () => {
    const headers = 'Цена продажи;Ставка аренды, руб/м2/год';
    expect(await read(headers, '12000000;')).toMatchObject({ dealKind: 'sale', price: 12_000_000 });
    expect(await read(headers, ';15000')).toMatchObject({ dealKind: 'rent', price: 150_000 });
    expect((await read(headers, '12000000;15000')).problems).toContain('both for sale and for rent');
    expect((await read('Сделка;Цена', 'Продажа;150000 в месяц')).problems).toContain('this is a rent');
  });
});

it.each([
  ['Цена без НДС', '150000', 'added'],
  ['Цена (вкл. НДС)', '150000', 'included'],
  ['Цена;НДС', '150000;не включен', 'added'],
  ['Цена;НДС', '150000;в т.ч. НДС 22%', 'included'],
  ['Цена без НДС;Налог', '150000;не облагается', 'none'],
  ['Цена;Налог', '150000;УСН, без НДС', 'none'],
  ['Цена;НДС включен', '150000;да', 'included'],
  ['Цена;НДС', '150000;без НДС', undefined],
])('VAT under «%s» as «%s» is %s', async (headers, cells, vat) => {
  const row = await read(headers, cells, { dealKind: 'rent' });
  expect([row.price, row.vat]).toEqual([150_000, vat]);
});

it.each([
  ['Цена', '150000 + НДС 5%', 'added', 5],
  ['Цена', '150000 + 7% НДС', 'added', 7],
  ['Цена с НДС 7%', '150000', 'included', 7],
  ['Цена без НДС 20%', '150000', 'added', 22],
  ['Цена;НДС', '150000;сверху 5%', 'added', 5],
  ['Цена;НДС', '150000;+7%', 'added', 7],
  ['Цена;НДС', '150000;5%', undefined, 5],
  ['Цена без НДС;Налог', '150000;УСН, НДС 5%', 'added', 5],
  ['Цена без НДС;Ставка НДС', '150000;7', 'added', 7],
  ['Цена без НДС;Ставка НДС', '150000;не облагается', 'none', undefined],
  ['Цена без НДС;Цена с НДС 5%', '142857;150000', 'included', 5],
])('the rate under «%s» as «%s» is %s at %s', async (headers, cells, vat, vatPct) => {
  const row = await read(headers, cells, { dealKind: 'rent' });
  expect([row.price, row.vat, row.vatPct, row.problems]).toEqual([150_000, vat, vatPct, '']);
});

it.each([
  ['Цена;Налог', '150000;УСН 6%', 'simplified tax'],
  ['Цена без НДС;Налог', '150000;УСН', 'simplified tax'],
  ['Цена;НДС включен', '150000;нет', 'added on top or not charged'],
])('leaves VAT under «%s» as «%s» unstated, and says why', async (headers, cells, reason) => {
  const row = await read(headers, cells, { dealKind: 'rent' });
  expect([row.price, row.vat, row.vatPct, row.problems]).toEqual([150_000, undefined, undefined, '']);
  expect(row.notes).toContain(reason);
});

it('reads the unit that only a number format shows', async () => {
  const formats = ['#,##0\\ "₽"', '0.0" млн руб."', '#,##0.0,," млн"', '[$$-409]#,##0', '#,##0\\ [$€-1]'];
  const values = [12_000_000, 12, 12_000_000, 150_000, 150_000];
  const rows = formats.map((z, place) => ['Казань, Баумана, 1', 120, { t: 'n' as const, v: values[place], z }]);
  const read = await readRows(workbook({ Продажа: sheet([['Адрес', 'Площадь', 'Цена'], ...rows]) }));
  expect(read.map(({ price }) => price)).toEqual([12_000_000, 12_000_000, 12_000_000, undefined, undefined]);
  expect(read[3]?.problems).toContain('another currency');
});

it('takes 150,000 as thousands when its column proves the comma to be that', async () => {
  const rows = await readRows(csv('Address;Area;Price', 'Kazan;120;150,000', 'Kazan;900;1,150,000'), {
    dealKind: 'rent',
  });
  expect(rows.map(({ price }) => price)).toEqual([150_000, 1_150_000]);
});
