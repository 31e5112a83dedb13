import { sql } from 'kysely';
import { SECOND } from '#shared/time/durations';
import { moscowDay } from '#shared/time/moscow';
import type { Core } from '../../shared/core.ts';
import { inTransaction, type Work } from '../../shared/work.ts';
import { sha256 } from '../../utils/hash.ts';
import { expireOldInterest, recountBatch } from './recount.ts';

interface View {
  listing_id: string;
  day: string;
  viewer_hash: string;
  viewed_at: Date;
}

const WRITE_EVERY = 15 * SECOND;

async function saveViews({ tx }: Work, views: View[]): Promise<void> {
  await sql`
    with saved as (
      insert into listing_views select * from jsonb_populate_recordset(null::listing_views, ${JSON.stringify(views)}::text::jsonb)
      on conflict do nothing returning listing_id, day),
      summed as (
        insert into weekly_views select date_trunc('week', day::timestamp)::date, count(*) from saved group by 1 order by 1
        on conflict (week) do update set views = weekly_views.views + excluded.views)
    insert into popularity_due (listing_id) select distinct listing_id from saved`.execute(tx);
}

/** Gathers views and writes popularity in batches, since each write to a listing takes the search clock's lock. */
export class Popularity {
  readonly #core: Core;
  readonly #views = new Map<string, View>();
  #timer: NodeJS.Timeout | undefined;
  #writing = Promise.resolve();

  constructor(core: Core) {
    this.#core = core;
  }

  countView(listingId: string, viewer: string, now = this.#core.clock.now()): void {
    const day = moscowDay(now);
    // Salted with the listing and day, so that the table does not show what one person looked at.
    const hash = sha256(`${viewer} ${listingId} ${day}`).slice(0, 32);
    if (!this.#views.has(hash))
      this.#views.set(hash, { listing_id: listingId, day, viewer_hash: hash, viewed_at: now });
  }

  start(): void {
    this.#timer = setInterval(() => void this.write(), WRITE_EVERY);
  }

  /** After a failure the views stay here for the next time. */
  write(): Promise<void> {
    this.#writing = this.#writing
      .then(async () => {
        const views = [...this.#views.values()];
        await inTransaction(this.#core, async (work) => {
          if (views.length > 0) await saveViews(work, views);
          await expireOldInterest(work);
        });
        for (const view of views) this.#views.delete(view.viewer_hash);
        while (await inTransaction(this.#core, recountBatch));
      })
      .catch((err: unknown) => this.#core.log.error({ err }, 'popularity was not written'));
    return this.#writing;
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    await (this.#views.size > 0 ? this.write() : this.#writing);
  }
}
