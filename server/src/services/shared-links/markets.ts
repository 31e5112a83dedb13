import { nameKey } from '#shared/language/words';
import { DEAL_KINDS, PROPERTY_TYPES, type DealKind, type PropertyType } from '#shared/listings/listing-facts';
import { filterOfPlaces } from '#shared/search/places';
import type { FilterName, SearchFilter } from '#shared/search/search-filter';
import { screens } from '#shared/site/screens';
import { MINUTE } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import type { Search } from '../search/search.ts';

/** Fewer listings make a thin page, and no median worth the name. */
export const FEWEST_LISTINGS = 5;
const RECOUNT_AFTER = 10 * MINUTE;
const MAX_RELATED = 12;

/** One deal kind and type in a city or a district. It has a page of its own for search engines. */
export interface Market {
  dealKind: DealKind;
  type: PropertyType;
  city: string;
  district?: string;
  count: number;
  filter: SearchFilter;
}

interface Directory {
  /** The largest first. */
  all: Market[];
  byKey: Map<string, Market>;
  byCity: Map<string, Market[]>;
}

function fieldsOf(filter: SearchFilter): [string, string][] {
  const fields = (Object.keys(filter) as FilterName[]).map((name): [string, string] => [
    name,
    String(filter[name] ?? ''),
  ]);
  return fields.filter(([, text]) => text).sort(([one], [other]) => (one < other ? -1 : 1));
}

/** The same however a link orders its filters and spells its place. */
const keyOf = (filter: SearchFilter): string => JSON.stringify(fieldsOf(filter).map((field) => field.map(nameKey)));

/** A market's page is Search with its filters, so the address stays as it is when the app starts. */
export function marketPath({ filter }: Pick<Market, 'filter'>): string {
  return `${screens.search}?${new URLSearchParams(fieldsOf(filter)).toString()}`;
}

/** The markets that have enough listings. Counting them passes over every listing, so the count is kept for a while. */
export class Markets {
  readonly #needs: Pick<Core, 'clock'> & { search: Search };
  #kept: { directory: Promise<Directory>; until: number } | undefined;

  constructor(needs: Pick<Core, 'clock'> & { search: Search }) {
    this.#needs = needs;
  }

  async all(): Promise<Market[]> {
    return (await this.#directory()).all;
  }

  /** The market that has exactly these filters. */
  async find(filter: SearchFilter): Promise<Market | undefined> {
    if (!filter.city || !filter.dealKind || filter.types?.length !== 1) return undefined;
    return (await this.#directory()).byKey.get(keyOf(filter));
  }

  /** In the same city: the same offer in other districts or the whole city, and other offers in the same place. */
  async relatedTo({ city, district, dealKind, type }: Market): Promise<Market[]> {
    const isSameOffer = (other: Market): boolean => other.dealKind === dealKind && other.type === type;
    const neighbours = (await this.#directory()).byCity.get(nameKey(city)) ?? [];
    return neighbours.filter((other) => isSameOffer(other) !== (other.district === district)).slice(0, MAX_RELATED);
  }

  #directory(): Promise<Directory> {
    const now = this.#needs.clock.now().getTime();
    if (!this.#kept || now >= this.#kept.until) {
      this.#kept = { directory: this.#count(), until: now + RECOUNT_AFTER };
      // Whoever asked is told of a failure, and the next one counts again.
      this.#kept.directory.catch(() => (this.#kept = undefined));
    }
    return this.#kept.directory;
  }

  async #count(): Promise<Directory> {
    const all: Market[] = [];
    const byKey = new Map<string, Market>();
    for (const dealKind of DEAL_KINDS) {
      for (const type of PROPERTY_TYPES) {
        const places = await this.#needs.search.placesWith({ dealKind, type }, FEWEST_LISTINGS);
        for (const { kind, name, city, count } of places) {
          if (kind !== 'city' && kind !== 'district') continue;
          const district = kind === 'district' ? name : undefined;
          const filter = { ...filterOfPlaces([{ kind, name, city }]), dealKind, types: [type] };
          const market = { dealKind, type, city, district, count, filter };
          all.push(market);
          byKey.set(keyOf(market.filter), market);
        }
      }
    }
    all.sort((one, other) => other.count - one.count);
    return { all, byKey, byCity: Map.groupBy(all, ({ city }) => nameKey(city)) };
  }
}
