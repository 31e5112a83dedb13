import { Mutex } from 'async-mutex';
import type { Database } from '../../shared/database/database.ts';
import { Catalogue, SHARD_NUMBERS } from './catalogue.ts';
import { readClock, readListings, replayChanges, type ClockReading } from './change-log.ts';
import { loadShard, storeShard } from './stored-shards.ts';

interface Held extends ClockReading {
  catalogue: Catalogue;
}

/** Keeps this process's catalogue level with the database. */
export class LiveCatalogue {
  readonly #db: Database;
  readonly #changing = new Mutex();
  #held: Held | undefined;

  constructor(db: Database) {
    this.#db = db;
  }

  /** The catalogue with every change that was committed before this call, by any process. */
  async current(): Promise<Catalogue> {
    const clock = await readClock(this.#db);
    const held = this.#held;
    if (held?.epoch === clock.epoch && held.version === clock.version) return held.catalogue;
    return this.#changing.runExclusive(async () => (await this.#reach(clock)).catalogue);
  }

  /** Packs one shard that has changed much, and stores it for the next start. Says whether there was one. */
  async tidy(): Promise<boolean> {
    const { storing } = await this.#changing.runExclusive(() => {
      const held = this.#held;
      const number = held?.catalogue.wornShard();
      // Wrapped, so that the lock is not held while the bytes travel.
      return { storing: held && number !== undefined && this.#store(held, number) };
    });
    await storing;
    return Boolean(storing);
  }

  #store(held: Held, number: number): Promise<void> {
    return storeShard(this.#db, number, held.catalogue.export(number), held);
  }

  async #reach(clock: ClockReading): Promise<Held> {
    if (this.#held && !(await this.#continues(this.#held, clock))) this.#held = undefined;
    const held = (this.#held ??= await this.#load());
    if (held.version < clock.version) {
      const reached = await replayChanges(this.#db, held.catalogue, held.version);
      held.version = Math.max(reached, clock.version);
    }
    return held;
  }

  /** A reading may be behind only because it waited here. If a second one is too, the database was put back. */
  async #continues(held: Held, clock: ClockReading): Promise<boolean> {
    const follows = ({ epoch, version }: ClockReading): boolean => epoch === held.epoch && version >= held.version;
    if (follows(clock)) return true;
    Object.assign(clock, await readClock(this.#db));
    return follows(clock);
  }

  async #load(): Promise<Held> {
    const clock = await readClock(this.#db);
    const catalogue = new Catalogue();
    let { version } = clock;
    for (const number of SHARD_NUMBERS) {
      const stored = await loadShard(this.#db, number, clock);
      if (stored) {
        catalogue.import(number, stored.shard);
        version = Math.min(version, stored.version);
      } else {
        await readListings(this.#db, catalogue, number);
        if (catalogue.wornShard() === number) await this.#store({ ...clock, catalogue }, number);
      }
    }
    return { epoch: clock.epoch, version, catalogue };
  }
}
