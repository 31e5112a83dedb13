import { nameKey } from '#shared/language/words';
import type { Point } from '#shared/search/geometry';
import { giveWay } from '../../../utils/give-way.ts';
import { PointIndex, type Near } from '../../../utils/point-index.ts';
import { bisect } from '../../../utils/sorted.ts';
import { unhurried } from '../../../utils/unhurried.ts';
import type { Street } from '../records.ts';
import { storedNumber, type HouseNumber } from './house-number.ts';
import { matchName, STREET_KINDS, streetNameOf, type NameMatch, type StreetName } from './street-words.ts';

export interface House extends Point {
  street: Street;
  written: string;
  /** Read when its street is first searched. */
  number?: HouseNumber | null;
}

/** The streets of one name, in every town. */
interface Namesakes extends StreetName {
  streets: Street[];
}

export interface StreetMatch extends NameMatch {
  street: Street;
}

/** One city's streets by the words of their names, and its houses by street and by point. */
export class AddressBook {
  readonly towns: ReadonlySet<string>;
  readonly #words: { word: string; namesakes: Namesakes }[];
  readonly #houses: Map<Street, House[]>;
  readonly #byPoint: PointIndex<House>;

  private constructor(names: Namesakes[], houses: Map<Street, House[]>, byPoint: PointIndex<House>) {
    this.towns = new Set([...new Set([...houses.keys()].map(({ town }) => town))].map(nameKey));
    this.#words = names
      .flatMap((namesakes) => {
        const words = namesakes.words.filter((word) => !STREET_KINDS.has(word) || namesakes.needed.includes(word));
        return words.map((word) => ({ word, namesakes }));
      })
      .sort((one, other) => (one.word < other.word ? -1 : 1));
    this.#houses = houses;
    this.#byPoint = byPoint;
  }

  /** Built in turns, since a server does it between requests. */
  static async of(streets: readonly Street[]): Promise<AddressBook> {
    const byName = [...Map.groupBy(streets, ({ name }) => name)];
    const names = await unhurried(byName, ([name, sameName]) => ({ ...streetNameOf(name), streets: sameName }));
    const houses = new Map<Street, House[]>();
    const all: House[] = [];
    await unhurried(streets, (street) => {
      const own = street.houses
        .splice(0)
        .map(([written, lat, lon]) => ({ street, written, lat, lon, number: undefined }));
      houses.set(street, own);
      for (const house of own) all.push(house);
    });
    const byPoint = new PointIndex(all);
    await giveWay();
    return new AddressBook(names, houses, byPoint);
  }

  /** Candidates come from the typed word that starts the fewest names. */
  streetsNamed(typed: string[]): StreetMatch[] {
    const all = this.#words;
    const firstFrom = (start: string): number => bisect(all.length, (at) => (all[at]?.word ?? '') < start);
    const own = typed.filter((word) => !STREET_KINDS.has(word) && word !== 'пр' && word.length > 1);
    const ranges = (own.length > 0 ? own : typed.filter((word) => word.length > 1 || /\d/.test(word)))
      .map((word) => [firstFrom(word), firstFrom(`${word}\uffff`)] as const)
      .filter(([from, to]) => to > from)
      .sort((one, other) => one[1] - one[0] - (other[1] - other[0]));
    const [from = 0, to = 0] = ranges[0] ?? [];
    return [...new Set(all.slice(from, to).map(({ namesakes }) => namesakes))].flatMap((namesakes) => {
      const match = matchName(typed, namesakes);
      return match ? namesakes.streets.map((street) => ({ street, ...match })) : [];
    });
  }

  housesOn(street: Street): House[] {
    const houses = this.#houses.get(street) ?? [];
    for (const house of houses) house.number ??= storedNumber(house.written) ?? null;
    return houses;
  }

  hasHouseNear(point: Point, reachM: number): boolean {
    return [reachM / 8, reachM].some((metres) => this.#byPoint.within(point, metres).length > 0);
  }

  nearestHouse(point: Point, reachM: number): Near<House> | undefined {
    return this.#byPoint.nearest(point, reachM);
  }
}
