import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Point } from '#shared/search/geometry';
import { storeCity } from '../../src/services/city/cities.ts';
import { packCity } from '../../src/services/city/extract/pack-city.ts';
import type { Transactor } from '../../src/shared/work.ts';
import { workFolder } from '../../src/utils/work-folder.ts';
import { osmWriter, pointAt, type Spot } from './osm-file.ts';

const KAZAN: Point = { lat: 55.79, lon: 49.12 };

export const inKazan = (east: number, north: number) => pointAt(KAZAN, [east, north]);

/** Each street runs east at this many metres north, with a house every 100 m from the middle. */
const STREETS: Record<string, [north: number, ...numbers: string[]]> = {
  'улица Руставели': [0, '14', '14 с6', '17к1', '27А с1', '21А кБ', '29/16', 'вл.4', '9/2 с1'],
  'Невский проспект': [200, '32-34', '2 литБ', '28-30 к10', '5А'],
  'Садовая улица': [400, '3', '7'],
  'Малая Садовая улица': [600, '3', '5'],
  'улица Академика Королёва': [-200, '12'],
  '3-я Новоостанкинская улица': [-400, '2'],
  '2-я Новоостанкинская улица': [-500, '2'],
  'улица 1905 года': [-600, '7'],
  'переулок Добролюбова': [-800, '1', '2'],
  'улица Добролюбова': [-900, '1'],
  'набережная реки Фонтанки': [900, '10', '6/1', '6/2', '12/7Б'],
};

export function houseAt(street: string, number: string): Point {
  const [north, ...numbers]: (typeof STREETS)[string] = STREETS[street] ?? [0];
  if (!numbers.includes(number)) throw new Error(`there is no ${street}, ${number}`);
  return inKazan(numbers.indexOf(number) * 100, north + 30);
}

/** An invented 4 km square, with the quirks of real extracts. */
export function smallCity({ origin = KAZAN, station = 'Кремлёвская' } = {}): string {
  const lines: string[] = [];
  const osm = osmWriter(origin, (line) => lines.push(line));
  osm.begin(2000);
  osm.boundary([0, 0], [9000, 9000], 'Татарстан', 4);
  osm.boundary([0, 0], [2400, 2400], 'Вахитовский район', 9);
  for (const [name, [north, ...numbers]] of Object.entries(STREETS)) {
    const spots = [-300, 300, 900].map((east): Spot => [east, north]);
    osm.way(spots, { highway: north === 200 ? 'primary' : 'residential', name });
    for (const [at, number] of numbers.entries()) {
      const address = { 'addr:street': name, 'addr:housenumber': number, ...(at === 0 && { 'addr:city': 'Kazan' }) };
      osm.area([at * 100, north + 30], [40, 20], { building: 'apartments', 'building:levels': 5, ...address });
    }
  }
  osm.node([15, 25], { amenity: 'cafe', name: 'Чак-чак', 'addr:street': 'улица Руставели', 'addr:housenumber': 14 });
  osm.node([0, 500], { amenity: 'restaurant', name: '<b>Эчпочмак</b>' });
  osm.node([0, 1500], { amenity: 'pharmacy' });
  for (const north of [-10, 10]) osm.node([100, north], { highway: 'bus_stop', name: 'Рынок' });
  osm.node([-700, 30], { railway: 'station', station: 'subway', name: station, colour: 'red' });
  for (const east of [-900, -490]) osm.node([east, 30], { railway: 'subway_entrance', name: `${station} - ${-east}` });
  osm.node([1230, 30], { railway: 'station', station: 'subway', name: 'Площадь Тукая' });
  osm.node([0, 100], { railway: 'station', name: 'Вокзал' });
  osm.area([-200, 100], [150, 120], { leisure: 'park', name: 'Лядской сад' });
  osm.area([-200, -100], [150, 120], { natural: 'water' });

  osm.node([1800, 1800], { place: 'village', name: 'Малые Дербышки' });
  osm.area([1800, 1850], [30, 30], { building: 'yes', 'addr:street': 'Садовая улица', 'addr:housenumber': 9 });
  osm.end();
  return lines.join('\n');
}

/** What `kvadrat city load` does, without its process. */
export async function loadCity(services: Transactor, content: string | Buffer = smallCity(), name = 'kazan') {
  await using scratch = await workFolder(tmpdir(), 'kvadrat-city-');
  const [file, report] = [join(scratch.path, 'city'), () => undefined];
  await writeFile(file, content);
  return await storeCity(services, name, await packCity(file, { scratch: scratch.path, report }), report);
}
