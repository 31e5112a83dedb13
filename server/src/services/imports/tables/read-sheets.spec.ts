import { expect, it } from 'vitest';
import { csv, sheet, workbook, zip } from '../../../../test/import-files.ts';
import { readRows } from '../../../../test/read-rows.ts';

const inWindows1251 = (text: string) =>
  Buffer.from([...text].map((letter) => letter.charCodeAt(0) - (/[А-я]/.test(letter) ? 0x350 : 0)));

const LOTS = [
  'Лоты на 5 января',
  '',
  ';Общая площадь;id;Название;Цена за кв.м;Цена;Адрес;Кадастровый номер;Cтоимость чел/кв.м;Координаты;Этаж',
  '0; 388,8 м2;21_1;Блок помещений; 2 299 ; 894 000 ;Респ Марий Эл, пгт Новый Торъял, ул Юбилейная, д 4;-;1,86;57.004803, 48.74018;1/5',
  ';;;;;;;;;;',
  ';Общая площадь;id;Название;Цена за кв.м;Цена;Адрес;Кадастровый номер;Cтоимость чел/кв.м;Координаты;Этаж',
  '1; 428,2 м2;21_2;"ООО ""Герметик""\nсклад"; 11 669 ;4 996 667 ;г Йошкар-Ола, ул Баумана, д 100;12:05:0302016:1309, ;19,71;56,629086 47,857883;цоколь',
];

it.each([
  ['UTF-8 with a BOM and bare CR', Buffer.from(`\ufeff${LOTS.join('\r')}`)],
  ['Windows-1251', inWindows1251(LOTS.join('\r\n'))],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${LOTS.join('\r\n').replaceAll(';', '\t')}`, 'utf16le')],
])('reads an untidy table in %s', async (_, bytes) => {
  expect(await readRows(bytes, { dealKind: 'sale' })).toMatchObject([
    {
      line: 4,
      externalId: '21_1',
      areaM2: 388.8,
      price: 894_000,
      city: 'Новый Торъял',
      lat: 57.004803,
      floor: 1,
      floorsTotal: 5,
      problems: '',
    },
    {
      line: 7,
      title: 'ООО "Герметик" склад',
      price: 4_996_667,
      city: 'Йошкар-Ола',
      lon: 47.857883,
      floor: 0,
      cadastralNumber: '12:05:0302016:1309',
    },
  ]);
});

it.each(['xlsx', 'xls', 'ods'] as const)('reads an agency’s price list in %s', async (format) => {
  const rent = sheet(
    [
      ['Свободные площади на 01.01.2027'],
      ['Ставки указаны без учёта НДС'],
      ['№ п/п', 'Адрес', 'Этаж', 'Площадь', null, 'Арендная ставка', null],
      [null, null, null, 'здания', 'свободная', 'руб./м²/год', 'в месяц, тыс. руб.'],
      [1, 2, 3, 4, 5, 6, 7],
      ['Офисы'],
      [1, 'Москва, Лесная ул., 5', 2, 9000, 100, 24_000, { t: 'n', v: 200, f: 'E7*F7/12000' }],
      [2, null, '3 этаж', 9000, 60, 24_000, null],
      ['Склады'],
      [3, 'Химки, Заводская ул., 1', 'подвал', 4000, '600 кв.м', 9000, null],
      ['Итого', null, null, null, { t: 'n', v: 760, f: 'SUM(E7:E10)' }],
    ],
    ...['A1:G1', 'A3:A4', 'B3:B4', 'C3:C4', 'D3:E3', 'F3:G3', 'A6:G6', 'B7:B8', 'A9:G9'],
  );
  const sale = sheet([
    ['Объект', 'Местоположение', 'S, м2', 'Стоимость'],
    ['Магазин', 'Тверь, Советская, 3', 80, 9600],
    ['* Цены указаны в тыс. руб.'],
  ]);
  const contacts = sheet([
    ['Менеджер', 'Телефон'],
    ['Анна', '8 900 000-00-00'],
  ]);
  const rows = await readRows(workbook({ Аренда: rent, Продажа: sale, Контакты: contacts }, format));

  expect(rows.filter(({ isSkipped }) => !isSkipped)).toMatchObject([
    {
      sheet: 'Аренда',
      line: 7,
      externalId: null,
      type: 'office',
      dealKind: 'rent',
      areaM2: 100,
      price: 200_000,
      vat: 'added',
      problems: '',
    },
    { line: 8, address: 'Москва, Лесная ул., 5', floor: 3, areaM2: 60, price: 120_000 },
    { line: 10, type: 'warehouse', city: 'Химки', floor: -1, price: 450_000 },
    { sheet: 'Продажа', line: 2, type: 'retail', dealKind: 'sale', areaM2: 80, price: 9_600_000 },
  ]);
  expect(rows.find(({ line }) => line === 11)?.problems).toContain('totals');
});

it('joins a two-row header that a CSV has unmerged, and a row of units', async () => {
  const rows = await readRows(
    csv('Адрес;Площадь;Продажа;;Эксплуатация', ';кв. м;за м²;всего;руб./мес.', 'Тула, Мира, 2;50;100000;5000000;7000'),
  );
  expect(rows).toMatchObject([{ dealKind: 'sale', areaM2: 50, price: 5_000_000, runningCosts: 7000, problems: '' }]);
});

it('does not take a title off the first column for a group of headers', async () => {
  const rows = await readRows(
    csv(';Прайс-лист от агентства', ';Город, адрес;Общ. пл.;Цена продажи', ';Тула, Мира, 2;50;5000000'),
  );
  expect(rows).toMatchObject([{ address: 'Тула, Мира, 2', areaM2: 50, price: 5_000_000 }]);
});

it('skips a CSV row that a stray separator has shifted', async () => {
  const [row] = await readRows(csv('Адрес,Площадь,Цена', 'Тула Мира,12,50,5000000'));
  expect(row).toMatchObject({ isSkipped: true, problems: expect.stringContaining('More cells than headers') });
  expect(row?.price).toBeUndefined();
});

it('reads a second table with other columns by its own header', async () => {
  const rows = await readRows(
    csv(
      'Аренда',
      'Адрес;Площадь;Цена',
      'Тула, Мира, 2;50;60000',
      '',
      'Продажа',
      'Цена, млн;Адрес;Площадь',
      '5;Тула, Мира, 4;70',
    ),
  );
  expect(rows.filter(({ isSkipped }) => !isSkipped)).toMatchObject([
    { dealKind: 'rent', price: 60_000 },
    { dealKind: 'sale', price: 5_000_000, areaM2: 70 },
  ]);
});

it('skips housing, land and what is already let, with the reason', async () => {
  const types = ['Квартира;', 'Земельный участок;', 'Офис;Сдано', 'Нежилое помещение;', 'ПСН в жилом доме;Свободно'];
  const rows = await readRows(csv('Тип;Статус;Адрес;Площадь', ...types.map((type) => `${type};Тула, Мира, 2;50`)), {
    type: 'other',
  });
  expect(rows.map((row) => (row.isSkipped ? row.problems : row.type))).toEqual([
    expect.stringContaining('Housing'),
    expect.stringContaining('Land'),
    expect.stringContaining('no longer on offer'),
    'other',
    'free_use',
  ]);
});

it('names the cause when a cell cannot be trusted', async () => {
  const date = (v: number) => ({ t: 'n' as const, v, z: 'd-mmm' });
  const table = sheet(
    [
      ['Адрес', 'Площадь', 'Цена продажи', 'Этаж'],
      ['Тула, 1', date(46_154), 5_000_000, date(46_143)],
      ['Тула, 2', '120-50', { t: 'n', f: 'B3*2' }, '1-2'],
      ['Тула, 3', '6 соток', 9_000_000],
      ['Тула, 4', 70, null],
    ],
    'C4:C5',
  );
  const rows = await readRows(workbook({ Лист1: table }));
  expect(rows[0]).toMatchObject({ floor: 1, floorsTotal: 5, problems: expect.stringContaining('for a date') });
  expect(rows[1]?.problems).toMatch(/a range[^]*one floor[^]*no saved result/);
  expect(rows[2]?.problems).toMatch(/in m²[^]*merged price/);
  expect(rows.map(({ price }) => price)).toEqual([5_000_000, undefined, undefined, undefined]);
});

it('follows the columns that the user names', async () => {
  const rows = await readRows(csv('Где;Сколько;Почём', 'Тула, Мира, 2;50;100000'), {
    dealKind: 'sale',
    columns: { '0:0': 'address', '0:1': 'areaM2', '0:2': 'pricePerM2' },
  });
  expect(rows).toMatchObject([{ address: 'Тула, Мира, 2', price: 5_000_000 }]);
});

it.each([
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['prose', Buffer.from('Добрый день'), 'No table'],
  ['a PDF', Buffer.from('%PDF-1.7\n'), 'cannot be read'],
  ['an unclosed quote', csv('Адрес;Цена', 'Тула;1', '"Тула;2', 'Тула;3'), 'line 3'],
  ['a ZIP that is no workbook', zip({ 'a.txt': Buffer.from('a') }), 'not a workbook'],
  ['a ZIP that unpacks to 160 MB', zip({ 'xl/sharedStrings.xml': Buffer.alloc(160 * 1024 * 1024) }), 'unpacks'],
  ['20,001 rows', Buffer.from(`Адрес;Этаж\n${';1\n'.repeat(20_001)}`), '20,000 rows'],
])('refuses %s', async (_, bytes, cause) => {
  await expect(readRows(bytes)).rejects.toThrow(cause);
});
