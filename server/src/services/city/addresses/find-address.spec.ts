import { beforeAll, expect, it } from 'vitest';
import { placesApi } from '#shared/places/places-api';
import { houseAt, inKazan, loadCity, smallCity } from '../../../../test/city/small-city.ts';
import { marketplace, sharedMarketplace } from '../../../../test/marketplace.ts';
import { atlasOf } from '../atlas.ts';
import { locateAddress } from './find-address.ts';

const market = sharedMarketplace();
beforeAll(() => loadCity(market.services));

const suggest = async (q: string) => (await market.owner.call(placesApi.suggest, { query: { q } })).items;
const labels = async (q: string) => (await suggest(q)).map(({ label }) => label);
const locate = async (address: string, city?: string) =>
  locateAddress(await atlasOf(market.services.db), address, city);

async function firstFor(typed: string) {
  const [{ ref = '' } = {}] = await suggest(typed);
  return market.owner.call(placesApi.confirm, { body: { ref } });
}

it.each([
  ['ул. Руставели, д. 14 стр. 6', 'улица Руставели', '14 с6'],
  ['руставели 14c6', 'улица Руставели', '14 с6'],
  ['420111, Россия, Респ. Татарстан, г. Казань, Руставели ул., дом 14, строение 6', 'улица Руставели', '14 с6'],
  ['г.Казань ул.Руставели д.14', 'улица Руставели', '14'],
  ['Руставели 14 г. Казань', 'улица Руставели', '14'],
  ['Казань, р-н Вахитовский, м. Кремлёвская, Руставели, 17 корп. 1', 'улица Руставели', '17к1'],
  ['Руставели 27A стр 1', 'улица Руставели', '27А с1'],
  ['Руставели 27 а, с. 1', 'улица Руставели', '27А с1'],
  ['Руставели 21а корпус Б', 'улица Руставели', '21А кБ'],
  ['Руставели, 9/2С1', 'улица Руставели', '9/2 с1'],
  ['Руставели 29', 'улица Руставели', '29/16'],
  ['Руставели, владение 4', 'улица Руставели', 'вл.4'],
  ['Руставели 14 (стр. 6)', 'улица Руставели', '14 с6'],
  ['Руставели 14 строен. 6', 'улица Руставели', '14 с6'],
  ['Руставели д. 14, стр-е 6', 'улица Руставели', '14 с6'],
  ['Руставели 14 (вход со двора), БЦ Строитель', 'улица Руставели', '14'],
  ['Руставели 14 с отдельным входом', 'улица Руставели', '14'],
  ['Казань, Руставели 14, блок С', 'улица Руставели', '14'],
  ['Руставели, влд. 4', 'улица Руставели', 'вл.4'],
  ['Руставели, д. вл. 4', 'улица Руставели', 'вл.4'],
  ['Невский 5, А', 'Невский проспект', '5А'],
  ['Невский пр-т, 32–34', 'Невский проспект', '32-34'],
  ['ул. Невский проспект, 32/34, лит. А', 'Невский проспект', '32-34'],
  ['Невский 34', 'Невский проспект', '32-34'],
  ['Невский пр. 2, литера Б', 'Невский проспект', '2 литБ'],
  ['Невский 28-30к10', 'Невский проспект', '28-30 к10'],
  ['Невский 5-А', 'Невский проспект', '5А'],
  ['Садовая 3', 'Садовая улица', '3'],
  ['М. Садовая, 3', 'Малая Садовая улица', '3'],
  ['Королева 12', 'улица Академика Королёва', '12'],
  ['ул. Ак. Королёва, 12', 'улица Академика Королёва', '12'],
  ['Новоостанкинская 3-я ул., 2', '3-я Новоостанкинская улица', '2'],
  ['2 Новоостанкинская 2', '2-я Новоостанкинская улица', '2'],
  ['ул. 1905 года 7', 'улица 1905 года', '7'],
  ['Добролюбова пер. 1', 'переулок Добролюбова', '1'],
  ['наб. Фонтанки, 10', 'набережная реки Фонтанки', '10'],
])('finds «%s»', async (typed, street, number) => {
  const place = {
    address: `Казань, ${street}, ${number}`,
    city: 'Казань',
    ...houseAt(street, number),
    pointSource: 'address',
  };
  expect(await firstFor(typed)).toEqual({
    ...place,
    lat: expect.closeTo(place.lat, 5),
    lon: expect.closeTo(place.lon, 5),
  });
  expect(await locate(typed)).toMatchObject({ address: place.address });
});

it('keeps what lies inside the house', async () => {
  expect(await labels('Невский 32-34, пом. 5')).toEqual(['Казань, Невский проспект, 32-34, пом. 5']);
  expect(await labels('Руставели 17к1 офис 14, 2 этаж')).toEqual(['Казань, улица Руставели, 17к1, офис 14, 2 этаж']);
});

it.each([
  ['Руставели 15', 'улица Руставели, 15'],
  ['Руставели 14 стр. 7', 'улица Руставели, 14 стр. 7'],
  ['Руставели 14 к6', 'улица Руставели, 14 к6'],
  ['Руставели 14Б', 'улица Руставели, 14Б'],
  ['Руставели 17', 'улица Руставели, 17'],
  ['Руставели 16', 'улица Руставели, 16'],
  ['Руставели 14 6', 'улица Руставели, 14 6'],
  ['Руставели 14 (корпус 2)', 'улица Руставели, 14, корпус 2'],
  ['Руставели 14 бис', 'улица Руставели, 14 бис'],
  ['Руставели 14 Б вход со двора', 'улица Руставели, 14 Б'],
  ['Руставели 14, корпус два', 'улица Руставели, 14, корпус два'],
  ['Руставели 14, БЦ Комплект, стр. 6', 'улица Руставели, 14, БЦ Комплект, стр. 6'],
  ['Невский 2 лит. В', 'Невский проспект, 2 лит. В'],
  ['Невский 2', 'Невский проспект, 2'],
  ['наб. Фонтанки 6', 'набережная реки Фонтанки, 6'],
  ['наб. Фонтанки 12', 'набережная реки Фонтанки, 12'],
  ['Казань, Садовая 5', 'Садовая улица, 5'],
  ['Казань, Садовая 9', 'Садовая улица, 9'],
  ['ул. Добролюбова 2', 'улица Добролюбова, 2'],
])('gives the street, and no other house, for «%s»', async (typed, address) => {
  expect(await firstFor(typed)).toMatchObject({ address: `Казань, ${address}`, pointSource: 'town' });
  expect((await suggest(typed))[0]?.isApproximate).toBe(true);
  expect(await locate(typed)).toMatchObject({ pointSource: 'town' });
});

it.each([
  ['Москва, ул. Руставели, 14', ''],
  ['ул. Руставели, 14', 'Москва'],
  ['пос. Неведомый, Садовая 3', 'Казань'],
  ['Казань, Осиново, Садовая 3', ''],
  ['Садовая 3, Осиново, Казань', ''],
  ['Казань, пос. Неведомый, Садовая 3', ''],
  ['Казань, Неведомое с, Садовая 3', ''],
  ['Казань, с Неведомое, Садовая 3', ''],
  ['Казань, СНТ Ромашка, Садовая 3', ''],
  ['Большая Садовая, 3', ''],
  ['4-я Новоостанкинская, 2', ''],
  ['Новоостанкинская, 2', ''],
  ['Добролюбова 1', ''],
  ['пр. Руставели 14', ''],
  ['Руст 14', ''],
])('locates nothing by itself for «%s» in «%s»', async (address, city) => {
  expect(await locate(address, city)).toBeUndefined();
});

it('finds a street of a suburb that the map gives to the city', async () => {
  const { services } = await marketplace();
  await loadCity(services, smallCity({ origin: { lat: 55.8809, lon: 48.881 } }));
  expect(locateAddress(await atlasOf(services.db), 'Казань, Осиново, Садовая 3')).toMatchObject({
    address: 'Казань, Садовая улица, 3',
  });
});

it('suggests while somebody types, and still knows the towns', async () => {
  expect(await labels('Руст')).toEqual(['Казань, улица Руставели']);
  expect(await labels('Невский 2')).toContain('Казань, Невский проспект, 2 литБ');
  expect(await labels('Руст 14')).toEqual(['Казань, улица Руставели, 14', 'Казань, улица Руставели, 14 с6']);
  expect(await labels('Добролюбова 1')).toHaveLength(2);
  expect(await labels('Садовая 9')).toEqual(['Малые Дербышки, Садовая улица, 9']);
  expect(await suggest('Невский 5а')).toMatchObject([{ detail: 'Вахитовский район', isApproximate: false }]);
  expect(await firstFor('Москва, ул. Руставели, 14')).toMatchObject({ city: 'Москва', pointSource: 'town' });
});

it('gives a pin the address of its house, and none in a field', async () => {
  const describe = (query: { lat: number; lon: number }) => market.owner.call(placesApi.describe, { query });
  expect(await describe(inKazan(110, 20))).toMatchObject({ city: 'Казань', address: 'Казань, улица Руставели, 14 с6' });
  expect(await describe(inKazan(-1000, 1000))).not.toHaveProperty('address');
});
