// The only file of search that other code may import.
import { setTimeout as sleep } from 'node:timers/promises';
import type { MapQuery, SearchQuery, SuggestionQuery } from '#shared/search/search-api';
import type { SearchFilter } from '#shared/search/search-filter';
import type { Facets, MapView, SearchSuggestion } from '#shared/search/search-results';
import type { SimilarListings } from '#shared/search/similar-listings';
import { SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { criteriaOf } from './criteria.ts';
import { entryOf, type EntryRow } from './entry.ts';
import type { Gazetteer } from './gazetteer.ts';
import { writeSearchPage } from './list-page.ts';
import { LiveIndex } from './live-index.ts';
import { scanFacets } from './scans/facet-scan.ts';
import { scanMap } from './scans/map-scan.ts';
import { scanMedians, scanPlaces, type CountedPlace, type Medians, type Offer } from './scans/market-scan.ts';
import { bestRelaxation } from './scans/relaxation.ts';
import { countMatches } from './scans/select.ts';
import { scanSimilar, type Premises } from './scans/similar-scan.ts';
import { scanUnits } from './scans/unit-scan.ts';
import { emptyShard } from './shards/resizing.ts';
import type { Shard } from './shards/shard.ts';
import { cardReader, type CardReader } from './stored-cards.ts';

export { buildMissingShards } from './rebuild/missing-shards.ts';
export { foundNothing } from './list-page.ts';
export type { Medians } from './scans/market-scan.ts';
export { restartSearch, upgradeSearch } from './triggers.ts';

const TIDY_EVERY = 5 * SECOND;
/** Where the trigger on `listings` announces each new version. */
const CHANGES_CHANNEL = 'kvadrat_search';

type Needs = Pick<Core, 'db' | 'clock' | 'log' | 'jobs' | 'settings'>;

export type PlaceRegister = Pick<Gazetteer, 'placesAfter'>;

/** What the published listings say. */
interface Wording {
  register: PlaceRegister;
  /** Whether the list would find anything for this `q`. */
  finds: (q: string) => boolean;
}

function shardOf(listing: EntryRow): Shard {
  const shard = emptyShard(1);
  shard.add(entryOf(listing), []);
  return shard;
}

/** Tells which filters would find a listing, by searching a shard that holds only it. */
export function matcherOf(listing: EntryRow, now: Date): (filter: SearchFilter) => boolean {
  // Made on first use, since most of a listing's earlier versions are never asked.
  let shard: Shard | undefined;
  const finds = (filter: SearchFilter): boolean =>
    countMatches((shard ??= shardOf(listing)), criteriaOf(filter, now)) > 0;
  // Words cost the most, so they are tried last.
  return ({ q, ...rest }) => finds(rest) && (!q || finds({ q }));
}

/** Search over the published listings. Every answer reflects all that was committed before it was asked for. */
export class Search {
  readonly #core: Needs;
  readonly #live: LiveIndex;
  readonly #readCards: CardReader;
  readonly #closing = new AbortController();
  #tidying: Promise<void> | undefined;
  #stopListening: (() => Promise<void>) | undefined;

  constructor(core: Needs) {
    this.#core = core;
    this.#live = new LiveIndex(core);
    this.#readCards = cardReader(core.db);
  }

  /** Loads now what the first search would, and keeps it in good order from here on. */
  async start(): Promise<void> {
    await this.#live.current();
    this.#tidying ??= this.#keepTidy();
    // Only for speed: each answer still checks the clock, so a missed announcement does no harm.
    const follow = (version: string): void =>
      void this.#live.follow(Number(version)).catch((err: unknown) => this.#report(err));
    this.#stopListening ??= await this.#core.jobs.listen(CHANGES_CHANNEL, follow, () => undefined);
  }

  /** A `SearchPage` as JSON text. */
  list(query: SearchQuery): Promise<string> {
    return writeSearchPage(this.#readCards, this.#live, query, this.#core.clock.now());
  }

  facets(filter: SearchFilter): Promise<Facets> {
    const now = this.#core.clock.now();
    return this.#live.scanCurrent(({ shards }) => {
      const facets = scanFacets(shards, filter, now);
      return facets.total > 0 ? facets : { ...facets, relaxation: bestRelaxation(shards, filter, now) };
    });
  }

  map(query: MapQuery): Promise<MapView> {
    return this.#live.scanCurrent(({ shards }) => scanMap(shards, query, this.#core.clock.now()));
  }

  async matchingUnits(buildingId: string, filter: SearchFilter): Promise<Set<string>> {
    const { index } = await this.#live.current();
    return scanUnits(index, buildingId, criteriaOf(filter, this.#core.clock.now()));
  }

  async suggestions(query: SuggestionQuery): Promise<SearchSuggestion[]> {
    return (await this.#live.current()).index.gazetteer.suggest(query);
  }

  /** `read` runs a second time in the rare case that the index was behind. */
  consult<Result>(read: (wording: Wording) => Result): Promise<Result> {
    const now = this.#core.clock.now();
    return this.#live.scanCurrent(({ shards, gazetteer }) => {
      const finds = (q: string): boolean => {
        const criteria = criteriaOf({ q }, now);
        return shards.some((shard) => countMatches(shard, criteria) > 0);
      };
      return read({ register: gazetteer, finds });
    });
  }

  /** Not for use inside a transaction. */
  async similar(premises: Premises): Promise<SimilarListings | null> {
    const { shards } = (await this.#live.current()).index;
    return scanSimilar(shards, premises, this.#core.clock.now());
  }

  /** Not for use inside a transaction. */
  async similarToEach(all: readonly Premises[]): Promise<(SimilarListings | null)[]> {
    const { shards } = (await this.#live.current()).index;
    return all.map((premises) => scanSimilar(shards, premises, this.#core.clock.now()));
  }

  /** The places with at least `fewest` listings of one deal kind and type. */
  async placesWith(offer: Offer, fewest: number): Promise<CountedPlace[]> {
    return scanPlaces((await this.#live.current()).index, offer, fewest, this.#core.clock.now());
  }

  async medians(filter: SearchFilter): Promise<Medians> {
    const { shards } = (await this.#live.current()).index;
    return scanMedians(shards, filter, this.#core.clock.now());
  }

  /** Catches up, so that no request has much to, and compacts a shard if one needs it. */
  async tidy(): Promise<void> {
    await this.#live.current();
    await this.#live.compactOneShard();
  }

  async close(): Promise<void> {
    this.#closing.abort();
    await this.#stopListening?.();
    await this.#tidying;
  }

  async #keepTidy(): Promise<void> {
    const { signal } = this.#closing;
    while (await sleep(TIDY_EVERY, true, { signal }).catch(() => false)) {
      await this.tidy().catch((err: unknown) => this.#report(err));
    }
  }

  #report(err: unknown): void {
    this.#core.log.error({ err }, 'search fell behind');
  }
}
