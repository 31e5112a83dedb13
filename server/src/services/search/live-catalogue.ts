import { Mutex } from 'async-mutex';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { collectGarbage, limitHeapGrowth, releaseMemory } from '../../utils/lean-heap.ts';
import { whileAsking } from '../../utils/while-asking.ts';
import { buildMissingShards, LARGE_SHARD } from './build-shards.ts';
import { Catalogue } from './catalogue.ts';
import { isSameReading, readClock, readListings, replayChanges, type ClockReading } from './change-log.ts';
import { loadShard, storeShard } from './stored-shards.ts';
import { SHARD_NUMBERS } from './territories.ts';

/** Memory peaks as the last shards load, so the garbage of the earlier ones is dropped first. */
const COLLECT_AFTER = [12, 16];

/** A catalogue with every change up to the version. */
interface Held extends ClockReading {
  catalogue: Catalogue;
}

/** Keeps this process's catalogue level with the database. */
export class LiveCatalogue {
  readonly #db: Database;
  readonly #log: Core['log'];
  readonly #changing = new Mutex();
  #held: Held | undefined;

  constructor({ db, log }: Pick<Core, 'db' | 'log'>) {
    this.#db = db;
    this.#log = log;
  }

  /** What is held now, which may be behind. */
  lastKnown(): Readonly<Held> | undefined {
    return this.#held;
  }

  /** With every change that was committed before this call, by any process. */
  async current(): Promise<Readonly<Held>> {
    return this.reach(await readClock(this.#db));
  }

  /** Scans while the clock is being read, and again in the rare case that the catalogue was behind. */
  async scanCurrent<Found>(scan: (catalogue: Catalogue) => Found): Promise<Found> {
    const known = { ...(this.#held ?? (await this.current())) };
    const [clock, found] = await whileAsking(readClock(this.#db), () => scan(known.catalogue));
    return isSameReading(clock, known) ? found : scan((await this.reach(clock)).catalogue);
  }

  /** With every change up to a reading of the clock. */
  async reach(clock: ClockReading): Promise<Readonly<Held>> {
    const held = this.#held;
    if (held && isSameReading(held, clock)) return held;
    return this.#changing.runExclusive(() => this.#catchUp(clock));
  }

  /** Catches up with an announced version, before any request has to. */
  async follow(version: number): Promise<void> {
    const held = this.#held;
    if (held && held.version < version && !this.#changing.isLocked()) await this.reach({ epoch: held.epoch, version });
  }

  /** Packs one shard that has changed much, and stores it for the next start. */
  async packWornShard(): Promise<void> {
    const { storing } = await this.#changing.runExclusive(() => {
      const held = this.#held;
      const number = SHARD_NUMBERS.find((each) => held?.catalogue.isWorn(each));
      if (!held || number === undefined) return {};
      // Each step on a large shard leaves tens of megabytes of garbage, which would add up.
      const isLarge = (held.catalogue.shards[number]?.size ?? 0) > LARGE_SHARD;
      if (isLarge) collectGarbage();
      const shard = held.catalogue.export(number);
      if (isLarge) collectGarbage();
      // Wrapped, so that the lock is not held while the bytes travel.
      return { storing: storeShard(this.#db, number, shard, held) };
    });
    await storing;
  }

  async #catchUp(reading: ClockReading): Promise<Held> {
    const isAheadOf = ({ epoch, version }: ClockReading): boolean =>
      this.#held?.epoch !== epoch || this.#held.version > version;
    // A reading may be behind only because it waited here. If a second one is too, the database was put back.
    const clock = isAheadOf(reading) ? await readClock(this.#db) : reading;
    if (isAheadOf(clock)) this.#held = undefined;

    const held = this.#held ?? (await this.#load(clock));
    // Listings may have moved between shards while those were read.
    if (held !== this.#held || held.version < clock.version) {
      const reached = await replayChanges(this.#db, held.catalogue, held.version);
      held.version = Math.max(reached, clock.version);
    }
    return (this.#held = held);
  }

  async #load(clock: ClockReading): Promise<Held> {
    // A database that takes no writes, as on a full disk, can still be searched.
    await buildMissingShards(this.#db).catch((err: unknown) => this.#log.error({ err }, 'search was not stored'));
    const catalogue = new Catalogue();
    const versions = new Map<number, number>();
    const waiting = SHARD_NUMBERS.values();
    const takeStored = async (): Promise<void> => {
      for (const number of waiting) {
        const stored = await loadShard(this.#db, number, clock);
        if (!stored) continue;
        catalogue.import(number, stored.shard);
        versions.set(number, stored.version);
        if (COLLECT_AFTER.includes(versions.size)) releaseMemory();
      }
    };
    // Two at once, so that the database sends one while this process takes in the other.
    await Promise.all([takeStored(), takeStored()]);
    limitHeapGrowth();
    if (versions.size === SHARD_NUMBERS.length) releaseMemory();

    for (const number of SHARD_NUMBERS.filter((each) => !versions.has(each)))
      await readListings(this.#db, catalogue, number);
    return { epoch: clock.epoch, version: Math.min(clock.version, ...versions.values()), catalogue };
  }
}
