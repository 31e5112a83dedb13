import { expect, it } from 'vitest';
import { api } from '#shared/api';
import { advance, dealForPart, setSigning } from '../../../test/actors/deals.ts';
import { importFile, photoArchive, previewFile, publishFile, rowsOf } from '../../../test/actors/imports.ts';
import { csv } from '../../../test/import-files.ts';
import { sharedMarketplace } from '../../../test/marketplace.ts';
import type { Person } from '../../../test/person.ts';
import { readRows } from '../../../test/read-rows.ts';

const market = sharedMarketplace();

const table = (headers: string, cells: string) => csv(`Адрес;Цена;${headers}`, `Тула, Мира, 2;9000000;${cells}`);
const cianObject = (id: string, tags: string, address = 'Москва, Лесная улица, 5') =>
  `<object><ExternalId>${id}</ExternalId><Category>officeRent</Category><Address>${address}</Address>
  <Coordinates><Lat>55.778</Lat><Lng>37.587</Lng></Coordinates>${tags}
  <BargainTerms><Price>900000</Price><PaymentPeriod>monthly</PaymentPeriod></BargainTerms></object>`;
const cian = (...objects: string[]) => Buffer.from(`<feed>${objects.join('')}</feed>`);
const avito = (description: string) =>
  Buffer.from(`<Ads><Ad><Category>Коммерческая недвижимость</Category><OperationType>Сдам</OperationType>
    <Address>Тула, Мира, 2</Address><Square>6000</Square><Price>3000000</Price><Description>${description}</Description>
    <SquareAdditionally><Option>Возможная нарезка</Option></SquareAdditionally></Ad></Ads>`);

it.each([
  ['Cian’s packed cell', table('Площадь', '6000.0, 500.0, м2')],
  ['«от … до …»', table('Площадь', 'от 500 до 6 000 м²')],
  ['a bare range', table('Площадь', '500–6000')],
  ['a range with its unit', table('Площадь', 'от 500 - 6 000 кв. м')],
  ['an aside', table('Площадь', '6000 (делится от 500)')],
  ['a column of its own', table('Площадь;Мин. площадь, м²', '6000;от 500')],
  ['two bounds', table('Площадь от;Площадь до', '500;6000')],
  ['Cian’s MinArea', cian(cianObject('1', '<TotalArea>6000</TotalArea><MinArea>500</MinArea>'))],
  [
    'Cian’s parts',
    cian(
      cianObject(
        '1',
        `<TotalArea>6000</TotalArea><AreaParts><RentByPartsSchema><Area>1500</Area></RentByPartsSchema>
        <RentByPartsSchema><Area>500</Area></RentByPartsSchema></AreaParts>`,
      ),
    ),
  ],
  ['a description', avito('Тёплый склад. Возможна нарезка на блоки от 500 кв. м.')],
])('reads the smallest part from %s', async (_, file) => {
  expect(await readRows(file)).toMatchObject([{ areaM2: 6000, minAreaM2: 500, problems: '' }]);
});

it('invents neither a whole nor a smallest part', async () => {
  const [least] = await readRows(table('Площадь', 'от 500'));
  expect([least?.areaM2, least?.minAreaM2, least?.problems]).toEqual([
    undefined,
    500,
    expect.stringContaining('whole'),
  ]);
  const [divisible] = await readRows(avito('Склад в 500 м от трассы, подразделение от 20 м2.'));
  expect([divisible?.minAreaM2, divisible?.notes]).toEqual([undefined, expect.stringContaining('no smallest part')]);
});

it('reads a unit, its building and its free day from a table', async () => {
  const file = table('Площадь;БЦ;№ помещения;Свободно с', '120;Арма;405а;01.04.2031');
  expect(await readRows(file)).toMatchObject([
    { unit: '405а', availableFrom: '2031-04-01', building: { name: 'Арма' } },
  ]);
});

it('reads a building and a smallest part from Yandex', async () => {
  const feed = Buffer.from(`<realty-feed><offer internal-id="4"><type>аренда</type><category>commercial</category>
    <location><address>Тула, Мира, 2</address></location><area><value>900</value></area>
    <building-name>Ликёрка</building-name><description>Делится на блоки от 150 м²</description></offer></realty-feed>`);
  expect(await readRows(feed)).toMatchObject([{ minAreaM2: 150, building: { name: 'Ликёрка' } }]);
});

async function unitsOf(owner: Person, { rows }: Awaited<ReturnType<typeof importFile>>) {
  const listings = await Promise.all(rows.map(({ listingId }) => owner.listing(listingId!)));
  return listings.map(({ buildingName, unit }) => buildingName && `${buildingName}: ${unit}`);
}

it('makes a building of Cian’s slots and of the objects that share its directory entry', async () => {
  const owner = await market.newPerson();
  const slot = (area: number, floor: number) => `<CommercialMultiListingSlotSchema><Area>${area}</Area>
    <Price>24000</Price><PriceType>squareMeter</PriceType><PaymentPeriod>annual</PaymentPeriod><FloorFrom>${floor}</FloorFrom>
    <Photos><PhotoSchema><FullUrl>https://photos.example/${floor}.jpg</FullUrl></PhotoSchema></Photos>
    </CommercialMultiListingSlotSchema>`;
  const centre = '<BusinessShoppingCenter><Id>77</Id></BusinessShoppingCenter>';
  const feedOf = (...slots: string[]) =>
    cian(
      cianObject(
        'M',
        `${centre}<Building><Name>Белая</Name></Building><MultiListingSlots>${slots.join('')}</MultiListingSlots>`,
      ),
      cianObject('S', `${centre}<TotalArea>300</TotalArea><Title>Офис 701 с террасой</Title>`, 'Москва, Лесная, 5с1'),
    );
  const feed = feedOf(slot(100, 2), slot(250, 3));
  expect((await readRows(feed)).slice(0, 2)).toMatchObject([
    { areaM2: 100, floor: 2, price: 200_000, photoNames: ['https://photos.example/2.jpg'] },
    { areaM2: 250, floor: 3, price: 500_000, photoNames: ['https://photos.example/3.jpg'] },
  ]);
  expect(await unitsOf(owner, await importFile(market, owner, feed))).toEqual(['Белая: 1', 'Белая: 2', 'Белая: 701']);

  const later = await importFile(market, owner, feedOf(slot(250, 3), slot(90, 8)));
  expect(later.rows.map(({ outcome }) => outcome)).toEqual(['unchanged', 'incomplete', 'unchanged']);
  expect(await unitsOf(owner, later)).toEqual(['Белая: 2', 'Белая: 3', 'Белая: 701']);
  expect(JSON.stringify(later.rows)).not.toContain('Your own edits');
  expect((await owner.call(api.buildings.mine)).items).toHaveLength(1);
});

it('offers to group rows of one address, also once they are listings', async () => {
  const owner = await market.newPerson();
  const file = csv(
    'Тип;Сделка;Адрес;Координаты;Площадь;Цена',
    'Офис;Аренда;Москва, Лесная ул., 9, оф. 12;55.779, 37.589;40;80000',
    'Офис;Аренда;г. Москва, ул. Лесная, д. 9;;60;120000',
    'Офис;Аренда;Москва, Лесная ул., 11;55.780, 37.590;70;140000',
  );
  const apart = await importFile(market, owner, file);
  expect([apart.groupable, await unitsOf(owner, apart)]).toEqual([
    { rowCount: 2, buildingCount: 1 },
    [null, null, null],
  ]);

  const grouped = await importFile(market, owner, file, { options: { groupByAddress: true } });
  expect(grouped.rows.map(({ outcome }) => outcome)).toEqual(['changed', 'changed', 'unchanged']);
  expect(await unitsOf(owner, grouped)).toEqual(['Москва, Лесная ул., 9: 12', 'Москва, Лесная ул., 9: 1', null]);
  expect(await owner.listing(grouped.rows[1]!.listingId!)).toMatchObject({ lat: 55.779 });
  expect(await previewFile(owner, file)).toMatchObject({ counts: { unchanged: 3 } });
});

it('gives what is left of a warehouse neither the whole area nor the whole’s new price', async () => {
  const owner = await market.newPerson();
  const fileAt = (rate: number) =>
    csv(
      'ID;Тип;Сделка;Адрес;Координаты;Площадь;Ставка, руб./м²/мес;Описание',
      `W;Склад;Аренда;Москва, Складочная ул., 1;55.80, 37.59;от 500 до 6000;${rate};Тёплый склад класса A с доками и охраной`,
    );
  const [id = ''] = await publishFile(market, owner, fileAt(1000), { archive: await photoArchive('W.jpg') });
  const cast = { ...market, owner };
  const deal = await dealForPart(cast, { id }, 1000);
  await setSigning(cast, deal);
  await advance(market.curator, deal, 'signed');

  expect(await previewFile(owner, fileAt(1000))).toMatchObject({ counts: { unchanged: 1 } });
  const [row] = await rowsOf(owner, await previewFile(owner, fileAt(1100)));
  expect([row?.outcome, row?.problems.at(-1)?.text.en]).toEqual(['skipped', expect.stringMatching(/5,000/)]);
});
