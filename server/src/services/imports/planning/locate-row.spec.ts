import { expect, it } from 'vitest';
import { importFile, photoArchive, publishFile } from '../../../../test/actors/imports.ts';
import { houseAt, inKazan, loadCity, smallCity } from '../../../../test/city/small-city.ts';
import { csv } from '../../../../test/import-files.ts';
import { marketplace } from '../../../../test/marketplace.ts';

const table = (...rows: string[]) =>
  csv(
    'ID;Адрес;Координаты;Тип;Сделка;Площадь;Цена;Описание',
    ...rows.map((row, at) => `${row};Офис;Продажа;${50 + at};9000000;Светлый офис с отдельным входом и ремонтом`),
  );
const near = ({ lat, lon }: { lat: number; lon: number }) => ({
  lat: expect.closeTo(lat, 5),
  lon: expect.closeTo(lon, 5),
});

it('locates the rows that have no point, says so, and invents no house', async () => {
  const market = await marketplace();
  const file = table(
    'A-1;Казань, ул. Руставели, д. 14 стр. 6;',
    'B;Казань, ул. Руставели, д. 99;',
    'C;Москва, ул. Руставели, д. 14;',
    'D;Казань, Невский 5А;55.8, 49.13',
  );
  await importFile(market, market.owner, file);
  await loadCity(market.services);
  const { rows } = await importFile(market, market.owner, file);

  expect(await Promise.all(rows.map(({ listingId }) => market.owner.listing(listingId!)))).toMatchObject([
    { ...near(houseAt('улица Руставели', '14 с6')), pointSource: 'address', district: 'Вахитовский район' },
    { pointSource: 'town', stations: [] },
    { lat: null },
    { lat: 55.8, pointSource: 'manual' },
  ]);
  expect(rows.map(({ notes }) => notes.map(({ en }) => en).join())).toEqual([
    expect.stringContaining('found by the address: Казань, улица Руставели, 14 с6'),
    expect.stringContaining('approximate'),
    expect.not.stringContaining('point'),
    expect.not.stringContaining('point'),
  ]);
});

it('takes the city from a nickname or a first word, but not from a street named after a town', async () => {
  const market = await marketplace();
  await loadCity(market.services);
  const file = table(
    'A;420111 Казань Руставели 14;',
    'B;СПб, Невский пр., 38;',
    'C;Октябрьский проспект, 5;',
    'D;Руставели, 14;',
  );
  const { rows } = await importFile(market, market.owner, file);

  expect(await Promise.all(rows.map(({ listingId }) => market.owner.listing(listingId!)))).toMatchObject([
    { city: 'Казань', ...near(houseAt('улица Руставели', '14')) },
    { city: 'Санкт-Петербург', lat: null },
    { city: '', lat: null },
    { city: '', lat: null },
  ]);
});

it('leaves a published listing alone when the map moves its house, and follows the file to another', async () => {
  const market = await marketplace();
  const { owner, services } = market;
  await loadCity(services);
  const file = table('A-1;Казань, ул. Руставели, 14;');
  const [id = ''] = await publishFile(market, owner, file, { archive: await photoArchive('A-1.jpg') });

  await loadCity(services, smallCity({ origin: inKazan(20, 20) }));
  expect((await importFile(market, owner, file)).rows).toMatchObject([{ outcome: 'unchanged' }]);
  expect(await owner.listing(id)).toMatchObject({ status: 'published', ...near(houseAt('улица Руставели', '14')) });

  await importFile(market, owner, table('A-1;Казань, ул. Руставели, 14 с6;'), { options: { answerAll: 'update' } });
  expect(await owner.listing(id)).toMatchObject({
    status: 'in_review',
    pointSource: 'address',
    ...near(inKazan(120, 50)),
  });
});
