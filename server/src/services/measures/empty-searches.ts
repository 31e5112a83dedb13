import { sql } from 'kysely';
import { EMPTY_SEARCH_DAYS, type AnonymousSearch, type Measures } from '#shared/measures/measures-api';
import type { SearchQuery } from '#shared/search/search-api';
import { addDays } from '#shared/time/calendar-days';
import { SECOND } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import type { Core } from '../../shared/core.ts';
import type { Database } from '../../shared/database/database.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { anonymousSearch } from './anonymous-search.ts';

const WRITE_EVERY = 15 * SECOND;
const SHOWN = 10;
/** Different searches, in memory and in each day's rows. */
export const MOST_KEPT = 500;

const firstDay = (now: Date): string => addDays(moscowDay(now), 1 - EMPTY_SEARCH_DAYS);

async function save({ tx, now }: Work, counts: Map<string, number>): Promise<void> {
  const day = moscowDay(now);
  // Processes take turns, since each both adds rows and drops them.
  await sql`select pg_advisory_xact_lock(hashtext('empty_searches'))`.execute(tx);
  await sql`
    insert into empty_searches
    select ${day}::date, key, value::int from jsonb_each_text(${JSON.stringify(Object.fromEntries(counts))}::text::jsonb)
    on conflict (day, search) do update set count = empty_searches.count + excluded.count`.execute(tx);
  // Ties fall at random, so that a search which first comes late in a full day can still gather its count.
  await sql`
    delete from empty_searches where day < ${firstDay(now)} or (day, search) in (
      select day, search from empty_searches where day = ${day} order by count desc, random() offset ${MOST_KEPT})
  `.execute(tx);
}

export async function commonestEmptySearches(db: Database, now: Date): Promise<Measures['emptySearches']> {
  const { rows } = await sql<{ search: string; count: number }>`
    select search, sum(count) as count from empty_searches where day >= ${firstDay(now)}
    group by search order by 2 desc, search limit ${SHOWN}`.execute(db);
  return rows.map(({ search, count }) => ({ ...(JSON.parse(search) as AnonymousSearch), count }));
}

/** Counts the searches that found nothing in memory and writes them in batches, so that no search waits for it. */
export class EmptySearches {
  readonly #core: Core;
  #counts = new Map<string, number>();
  #timer: NodeJS.Timeout | undefined;
  #writing = Promise.resolve();

  constructor(core: Core) {
    this.#core = core;
  }

  count(query: SearchQuery): void {
    // Nobody asked for these: a next page, the count shown while typing, a listing's neighbours, and each
    // stop of a map that is dragged over empty land.
    if (query.cursor || query.limit === 1 || query.exceptId || query.bbox) return;
    this.#add(JSON.stringify(anonymousSearch(query)), 1);
  }

  start(): void {
    this.#timer = setInterval(() => void this.write(), WRITE_EVERY);
  }

  /** After a failure the counts stay here for the next time. */
  write(): Promise<void> {
    this.#writing = this.#writing.then(async () => {
      const counts = this.#counts;
      if (counts.size === 0) return;
      this.#counts = new Map();
      await inTransaction(this.#core, (work) => save(work, counts)).catch((err: unknown) => {
        for (const [search, count] of counts) this.#add(search, count);
        this.#core.log.error({ err }, 'empty searches were not written');
      });
    });
    return this.#writing;
  }

  close(): Promise<void> {
    clearInterval(this.#timer);
    return this.write();
  }

  #add(search: string, count: number): void {
    const before = this.#counts.get(search) ?? 0;
    if (before > 0 || this.#counts.size < MOST_KEPT) this.#counts.set(search, before + count);
  }
}
