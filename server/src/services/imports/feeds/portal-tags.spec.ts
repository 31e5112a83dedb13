import { describe, expect, it } from 'vitest';
import { leftOutOf } from '#shared/imports/left-out';
import { csv } from '../../../../test/import-files.ts';
import { readRows } from '../../../../test/read-rows.ts';
import { readFile } from '../reading/read-file.ts';

const avito = (operation: string, tags: string) =>
  Buffer.from(`<Ads><Ad><Category>Коммерческая недвижимость</Category><OperationType>${operation}</OperationType>
    <Address>Тула, Мира, 2</Address><Square>400</Square><Price>${operation === 'Сдам' ? 240_000 : 30_000_000}</Price>${tags}</Ad></Ads>`);

const yandex = (tags: string, location = '') =>
  Buffer.from(`<realty-feed><offer internal-id="4"><type>аренда</type><category>commercial</category>
    <location><address>Тула, Мира, 2</address>${location}</location><area><value>400</value></area>
    <price><value>240000</value><period>month</period></price>${tags}</offer></realty-feed>`);

const cian = (category: string, tags: string, terms = '') =>
  Buffer.from(`<feed><object><Category>${category}</Category><Address>Тула, Мира, 2</Address><TotalArea>400</TotalArea>
    <BargainTerms><Price>${category.endsWith('Rent') ? 240_000 : 30_000_000}</Price>${terms}</BargainTerms>${tags}</object></feed>`);

const table = (header: string, cell: string) =>
  csv(`Адрес;Площадь;Цена;${header}`, `Тула, Мира, 2;400;2000000;${cell}`);

const INCOME = '<MonthlyIncome><Income>270000</Income><Currency>rur</Currency></MonthlyIncome>';

it.each([
  ['a lease', 'Avito', avito('Продам', '<TransactionType>Переуступка права аренды</TransactionType>')],
  ['a lease', 'Yandex', yandex('<deal-status>sale of lease rights</deal-status>')],
  ['a lease', 'Cian', cian('officeSale', '', '<ContractType>leaseAssignment</ContractType>')],
  ['a lease', 'a column of deals', table('Сделка', 'Продажа права аренды')],
  ['a lease', 'Avito’s workbook', table('OperationType;TransactionType', 'Продам;Переуступка права аренды')],
  ['a lease', 'a title', table('Название', 'Переуступка прав аренды магазина')],
  ['a desk', 'Avito', avito('Сдам', '<ObjectType>Коворкинг</ObjectType><PlaceType>Закреплённое место</PlaceType>')],
  ['a desk', 'a column of types', table('Тип', 'Рабочее место в коворкинге')],
  ['a business', 'Cian', cian('businessSale', INCOME)],
  ['a business', 'Yandex', yandex('<commercial-type>business</commercial-type>')],
  ['a business', 'a column of types', table('Тип', 'Продажа готового бизнеса')],
])('skips %s in %s, and says why', async (what, _, file) => {
  const [row] = await readRows(file);
  expect(row).toMatchObject({ isSkipped: true, problems: expect.stringContaining(`is ${what}`) });
  expect(row?.tenantRent).toBeUndefined();
});

it.each([
  ['a business centre', table('Тип', 'Офис в бизнес-центре'), { type: 'office' }],
  ['premises sold with a tenant', table('Тип;МАП', 'Готовый бизнес;20000'), { tenantRent: 20_000 }],
  [
    'Cian’s rental business',
    cian('businessSale', `<ReadyBusinessType>rentalBusiness</ReadyBusinessType>${INCOME}`),
    { tenantRent: 270_000 },
  ],
  [
    'a room in a coworking',
    avito('Сдам', '<PlaceType>Отдельный кабинет</PlaceType><RoomArea>35</RoomArea>'),
    { areaM2: 35 },
  ],
])('still takes %s', async (_, file, facts) => {
  expect(await readRows(file)).toMatchObject([{ ...facts, isSkipped: false }]);
});

describe('tags', () => {
  const metro = (time: number, by: string) =>
    `<UndergroundInfoSchema><TransportType>${by}</TransportType><Time>${time}</Time><Id>9</Id></UndergroundInfoSchema>`;

  it.each([
    [
      'Avito’s sitting tenant',
      avito(
        'Продам',
        `<RenterMonthPayment>250000</RenterMonthPayment><RentContractExpireDate>2032-05-31</RentContractExpireDate>
        <PaymentIndexation>6</PaymentIndexation><AgentSellCommissionSize>2</AgentSellCommissionSize>
        <EntranceAdditionally>Отдельный вход</EntranceAdditionally>`,
      ),
      {
        tenantRent: 250_000,
        tenantLeaseEnd: '2032-05-31',
        tenantIndexationPct: 6,
        commission: 600_000,
        separateEntrance: true,
      },
    ],
    [
      'Avito’s lease',
      avito(
        'Сдам',
        `<AgentLeaseCommissionSize>50</AgentLeaseCommissionSize>
        <EntranceAdditionally><Option>Отдельный вход</Option></EntranceAdditionally>
        <LeasePriceOptions><Option>Арендные каникулы</Option><Option>Эксплуатационные расходы включены</Option></LeasePriceOptions>`,
      ),
      { commission: 120_000, separateEntrance: true, runningCosts: 0 },
    ],
    [
      'Avito’s workbook',
      table(
        'OperationType;Entrance;EntranceAdditionally;RenterMonthPayment;RentContractExpireDate;PaymentIndexation',
        'Продам;С улицы;Отдельный вход;18000;31.05.2032;6',
      ),
      { separateEntrance: true, tenantRent: 18_000, tenantLeaseEnd: '2032-05-31', tenantIndexationPct: 6 },
    ],
    [
      'Yandex’s features',
      yandex(`<window-type>витринные</window-type><parking>-</parking><water-supply>+</water-supply>
        <sewerage-supply>нет</sewerage-supply><room-furniture>да</room-furniture><min-rent-period>11</min-rent-period>`),
      { shopWindows: true, parking: false, waterAndDrain: false, condition: 'furnished', minTermMonths: 11 },
    ],
    [
      'furniture in premises that need repair',
      yandex('<room-furniture>1</room-furniture><renovation>требует ремонта</renovation>'),
      { condition: 'needs_repair' },
    ],
    [
      'Cian’s features',
      cian(
        'officeRent',
        `<FurniturePresence>yes</FurniturePresence><ConditionType>office</ConditionType><MinArea>90</MinArea>
        <Undergrounds>${metro(3, 'transport')}${metro(14, 'walk')}${metro(8, 'walk')}</Undergrounds>`,
        `<IncludedOptions><IncludedOptionsEnum>utilityCharges</IncludedOptionsEnum>
        <IncludedOptionsEnum>operationalCosts</IncludedOptionsEnum></IncludedOptions>`,
      ),
      { condition: 'furnished', runningCosts: 0, metroMinutes: 8, notes: expect.stringContaining('from 90 m²') },
    ],
  ])('reads %s', async (_, file, facts) => {
    expect(await readRows(file)).toMatchObject([{ ...facts, problems: '' }]);
  });

  it('never gives one station the walk to another', async () => {
    const stations = `<metro><name>Сокол</name><time-on-transport>5</time-on-transport></metro>
      <metro><name>Аэропорт</name><time-on-foot>12</time-on-foot></metro>`;
    expect(await readRows(yandex('', stations))).toMatchObject([{ metroStation: 'Аэропорт', metroMinutes: 12 }]);
  });

  it('leaves VAT unstated when Avito’s box is unticked', async () => {
    const [row] = await readRows(avito('Сдам', '<PriceWithVAT>Нет</PriceWithVAT>'));
    expect([row?.vat, row?.notes]).toEqual([undefined, expect.stringContaining('left as not stated')]);
  });

  it.each([
    [
      cian('officeRent', '<Layout>mixed</Layout><Building><HeatingType>no</HeatingType></Building><Vas/>'),
      ['Layout', 'Building/HeatingType'],
    ],
    [table('Риелтор;Пустой', 'Ирина;'), ['Риелтор']],
  ])('names what was left out', async (file, names) => {
    expect(leftOutOf(await readFile(file, {}, () => undefined))).toEqual(names);
  });
});
