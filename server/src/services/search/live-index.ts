import { Mutex } from 'async-mutex';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { whileAsking } from '../../utils/while-asking.ts';
import { buildMissingShards } from './rebuild/missing-shards.ts';
import { isSameReading, readClock, readListings, replayChanges, type ClockReading } from './change-log.ts';
import { SHARD_NUMBERS } from './partitions.ts';
import { SearchIndex } from './search-index.ts';
import type { ShardBytes } from './shards/shard-bytes.ts';
import { loadShard, storeShard, type ShardStore } from './stored-shards.ts';

/** An index with every change up to a reading of the clock. */
interface Held {
  readonly index: SearchIndex;
  readonly clock: ClockReading;
}

/** Keeps this process's index level with the database. */
export class LiveIndex {
  readonly #db: Database;
  readonly #log: Core['log'];
  readonly #store: ShardStore;
  readonly #changing = new Mutex();
  #held: Held | undefined;
  /** Catch-ups are numbered as they start. */
  readonly #catchUps = { started: 0, finished: 0 };

  constructor({ db, log, settings }: Pick<Core, 'db' | 'log' | 'settings'>) {
    this.#db = db;
    this.#log = log;
    this.#store = { db, settings };
  }

  /** What is held now, which may be behind. */
  lastKnown(): Held | undefined {
    return this.#held;
  }

  /** With every change that was committed before this call, by any process. */
  async current(): Promise<Held> {
    return this.reach(await readClock(this.#db));
  }

  /** Scans while the clock is being read, and again in the rare case that the index was behind. */
  async scanCurrent<Found>(scan: (index: SearchIndex) => Found): Promise<Found> {
    const known = this.#held ?? (await this.current());
    const [clock, found] = await whileAsking(readClock(this.#db), () => scan(known.index));
    return isSameReading(clock, known.clock) ? found : scan((await this.reach(clock)).index);
  }

  /** With every change up to a reading of the clock. */
  async reach(clock: ClockReading): Promise<Held> {
    const { started } = this.#catchUps;
    // One that starts after this call reads a later clock, and so serves all who waited for it.
    const ifLevel = (): Held | undefined =>
      this.#held && (isSameReading(this.#held.clock, clock) || this.#catchUps.finished > started)
        ? this.#held
        : undefined;
    return ifLevel() ?? this.#changing.runExclusive(() => ifLevel() ?? this.#catchUp());
  }

  /** Catches up with an announced version, before any request has to. */
  async follow(version: number): Promise<void> {
    if (this.#held && this.#held.clock.version < version && !this.#changing.isLocked())
      await this.#changing.runExclusive(() => this.#catchUp());
  }

  /** Compacts one shard that has changed much, and stores it for the next start. */
  async compactOneShard(): Promise<void> {
    const { shard, start, compacting } = await this.#changing.runExclusive(() => {
      const held = this.#held;
      const number = SHARD_NUMBERS.find((each) => held?.index.needsCompaction(each));
      if (!held || number === undefined) return {};
      const store = (bytes: ShardBytes): Promise<void> =>
        this.#ifPossible(storeShard(this.#store, number, bytes, held.clock));
      // Wrapped, so that the lock is held only while the shard is copied.
      return { shard: number, start: performance.now(), compacting: held.index.compact(number, store) };
    });
    if (!compacting) return;
    await compacting;
    this.#log.info({ shard, ms: Math.round(performance.now() - start) }, 'a shard was compacted');
  }

  /** A database that takes no writes, as on a full disk, can still be searched. */
  #ifPossible(storing: Promise<void>): Promise<void> {
    return storing.catch((err: unknown) => this.#log.error({ err }, 'search was not stored'));
  }

  async #catchUp(): Promise<Held> {
    const number = ++this.#catchUps.started;
    if (this.#held) this.#held = await this.#replay(this.#held);
    while (!this.#held) this.#held = await this.#load();
    this.#catchUps.finished = number;
    return this.#held;
  }

  async #replay({ index, clock: seen }: Held, since?: number): Promise<Held | undefined> {
    const clock = await replayChanges(this.#db, index, seen, since);
    return clock && { index, clock };
  }

  async #load(): Promise<Held | undefined> {
    await this.#ifPossible(buildMissingShards(this.#store));
    const clock = await readClock(this.#db);
    const index = new SearchIndex();
    const versions = new Map<number, number>();
    const waiting = SHARD_NUMBERS.values();
    const takeStored = async (): Promise<void> => {
      for (const number of waiting) {
        const stored = await loadShard(this.#db, number, clock);
        if (!stored) continue;
        index.import(number, stored.bytes);
        versions.set(number, stored.version);
      }
    };
    // Two at once, so that the database sends one while this process takes in the other.
    await Promise.all([takeStored(), takeStored()]);
    for (const number of SHARD_NUMBERS.filter((each) => !versions.has(each)))
      await readListings(this.#db, index, number);
    // Listings may have moved between shards while those were read.
    return this.#replay({ index, clock }, Math.min(clock.version, ...versions.values()));
  }
}
