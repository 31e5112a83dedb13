import { streetKey } from '#shared/places/streets';
import type { Point } from '#shared/search/geometry';
import { indexAreas, type Rings } from '../../../utils/area-index.ts';
import { PointIndex } from '../../../utils/point-index.ts';
import { remembered } from '../../../utils/remembered.ts';
import { findTown, nearestTown } from '../../places/towns.ts';
import { houseKey } from '../addresses/house-number.ts';
import type { HouseRecord, Street } from '../records.ts';
import type { Tags } from './osmium.ts';
import { append, metresBetween, middleOf, type Shape } from './shapes.ts';

/** Something on a street: a building, a shop with an address, or a stretch of the road, which has no number. */
interface Mention extends Point {
  street: string;
  number: string;
  town: string | undefined;
  footprint: number;
}

const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'];
const ROADS = /^(motorway|trunk|primary|secondary|tertiary|residential|unclassified|living_street|pedestrian)$/;
const SAME_STREET_M = 1500;
const VILLAGE_REACH_M = 1000;
/** Further apart than this, one address is two houses. */
const SAME_HOUSE_M = 500;
const MAX_NAME = 100;

const spelledTown = remembered((name) => findTown(name)?.name ?? name);

/** A corner house has an address on each street, in either of two tagging schemes. */
function addressesOf(tags: Tags): [street?: string, number?: string][] {
  const { 'addr:housenumber': number, 'addr:letter': letter } = tags;
  const lettered = letter && number && /\d$/.test(number) ? `${number} лит${letter}` : number;
  return [
    [tags['addr:street'] ?? tags['addr:place'], lettered],
    [tags['addr2:street'], tags['addr2:housenumber']],
    [tags['addr:street2'], tags['addr:housenumber2'] ?? number?.split('/')[1]],
  ];
}

/** The building stands for the shops inside it; of several buildings, the largest. */
function housesOf(mentions: Mention[]): HouseRecord[] {
  const numbered = mentions.filter(({ number }) => number).sort((one, other) => other.footprint - one.footprint);
  return [...Map.groupBy(numbered, ({ number }) => houseKey(number)).values()].flatMap((same) => {
    const houses: Mention[] = [];
    for (const mention of same) {
      if (houses.some((house) => metresBetween(house, mention) < SAME_HOUSE_M)) continue;
      const isNear = (other: Mention): boolean => metresBetween(other, mention) < SAME_HOUSE_M;
      houses.push(mention.footprint > 0 ? mention : middleOf(same.filter(isNear)));
    }
    return houses.map(({ number, lat, lon }): HouseRecord => [number, lat, lon]);
  });
}

export class StreetCollector {
  readonly #mentions = new Map<string, Mention[]>();
  readonly #outlines: { name: string; rings: Rings; areaM2: number }[] = [];
  readonly #villages: (Point & { name: string })[] = [];
  readonly #keyOf = remembered(streetKey);

  add({ tags, geometry, lat, lon, areaM2 }: Shape): void {
    const { name, place = '', highway = '', building, 'addr:city': city } = tags;
    const mention = (street: string, number: string): void => {
      if (street.length > MAX_NAME || number.length > MAX_NAME) return;
      const town = city && city.length < MAX_NAME ? spelledTown(city) : undefined;
      append(this.#mentions, this.#keyOf(street), { street, number, town, lat, lon, footprint: building ? areaM2 : 0 });
    };
    for (const [street, numbers] of addressesOf(tags)) {
      if (street && numbers) for (const number of numbers.split(';')) mention(street, number.trim());
    }
    if (!name) return;
    if (ROADS.test(highway) || place === 'square') mention(name, '');
    if (!SETTLEMENTS.includes(place)) return;
    if (geometry.type === 'MultiPolygon') this.#outlines.push({ name, rings: geometry.coordinates.flat(), areaM2 });
    else if (place === 'village' || place === 'hamlet') this.#villages.push({ name, lat, lon });
  }

  /** Under half of all addresses name their town, so the rest take it from the best evidence at hand. */
  finish(): Street[] {
    const outlinesAt = indexAreas(this.#outlines);
    const villages = new PointIndex(this.#villages);
    const bundledTownAt = remembered((cell) => {
      const [lat = 0, lon = 0] = cell.split(' ').map(Number);
      return nearestTown({ lat, lon }).name;
    });

    return [...this.#mentions.values()].flatMap((mentions) => {
      const stated = new PointIndex(mentions.filter(({ town }) => town));
      const townOf = (mention: Mention): string =>
        mention.town ??
        outlinesAt(mention).sort((one, other) => one.areaM2 - other.areaM2)[0]?.name ??
        stated.nearest(mention, SAME_STREET_M)?.item.town ??
        villages.nearest(mention, VILLAGE_REACH_M)?.item.name ??
        bundledTownAt(`${mention.lat.toFixed(2)} ${mention.lon.toFixed(2)}`);
      return [...Map.groupBy(mentions, townOf)].map(([town, inTown]) => {
        const road = inTown.filter(({ number }) => !number);
        const { street: name, lat, lon } = middleOf(road.length > 0 ? road : inTown);
        return { name, town, lat, lon, houses: housesOf(inTown) };
      });
    });
  }
}
