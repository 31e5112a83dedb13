import { sql } from 'kysely';
import type { NotificationKind } from '#shared/notifications/notification-kinds';
import { MINUTE, SECOND, shifted } from '#shared/time/durations';
import type { Job } from '../../shared/jobs.ts';
import type { Work } from '../../shared/work.ts';
import { PAUSE } from './channel.ts';
import { CHANNELS } from './delivery.ts';

/** Up to this many listings within `RECENT` get a notification each. */
const KEPT_APART = 3;
const RECENT = 15 * MINUTE;

/** A gathering that never pauses ends after this many spans of `PAUSE`. */
const MAX_WAITS = 30;

interface Gathering {
  id: string;
  /** It rises with each listing that joins. */
  seq: number;
  waits: number;
}

export const endGatheringJob: Job<Gathering> = { name: 'end-gathering' };

/** A reader's notifications of one kind go together, and a saved search's apart from another's. */
const GATHERING = sql`kind || coalesce(details ->> 'savedSearchId', '')`;

/**
 * Where these readers have recent unread notifications of one kind for many listings, puts one in their place. The
 * originals stay, out of the inbox, since mails already sent carry their keys. Gives their ids.
 */
export async function gather(work: Work, userIds: string[], kinds: NotificationKind[]): Promise<Set<string>> {
  const { tx, now, jobs } = work;
  const { rows } = await sql<{ id: string; seq: number; isNew: boolean; gathered: string[] }>`
    with loose as (
      select id, user_id, kind, listing_id, details, ${GATHERING} as gathering from notifications
      where user_id = any(${userIds}::uuid[]) and kind = any(${kinds}::text[]) and read_at is null
        and created_at > ${shifted(now, -RECENT)} and listing_id is not null and deal_id is null
      for no key update skip locked),
    runs as (
      select loose.user_id, loose.kind, loose.gathering,
        (array_agg(loose.details))[1] as sample,
        count(distinct loose.listing_id) filter (where not exists (
          select from notifications told where told.listing_id = loose.listing_id and told.gathered_in = open.id)) as added
      from loose left join notifications open on (open.user_id, open.gathering) = (loose.user_id, loose.gathering)
      group by loose.user_id, loose.kind, loose.gathering
      having count(open.id) > 0 or count(distinct loose.listing_id) > ${KEPT_APART}),
    heads as (
      insert into notifications (user_id, kind, gathering, created_at, details)
      select user_id, kind, gathering, ${now}, jsonb_strip_nulls(jsonb_build_object(
        'listingCount', added,
        'savedSearchId', sample -> 'savedSearchId',
        'note', case when kind = 'search_match' then sample -> 'note' end))
      from runs order by user_id, gathering
      on conflict (user_id, gathering) where gathering is not null do update set
        seq = excluded.seq, created_at = excluded.created_at, read_at = null,
        details = excluded.details || jsonb_build_object('listingCount',
          (notifications.details ->> 'listingCount')::int + (excluded.details ->> 'listingCount')::int)
      returning id, seq, user_id, gathering, xmax = 0 as is_new),
    moved as (
      update notifications set gathered_in = heads.id, read_at = ${now}
      from loose join heads using (user_id, gathering) where notifications.id = loose.id
      returning notifications.id, gathered_in)
    select id, seq, is_new, (select jsonb_agg(moved.id) from moved where gathered_in = heads.id) as gathered
    from heads`.execute(tx);

  const begun = rows.filter(({ isNew }) => isNew);
  const endings = begun.map(({ id, seq }) => ({ data: { id, seq, waits: 1 }, startAfter: PAUSE / SECOND }));
  await jobs.sendMany(tx, endGatheringJob, endings);
  return new Set(rows.flatMap(({ gathered }) => gathered));
}

export async function endGathering({ tx, jobs }: Work, { id, seq, waits }: Gathering): Promise<void> {
  const open = tx.selectFrom('notifications').select('seq').where('id', '=', id).where('gathering', 'is not', null);
  const latest = await open.forNoKeyUpdate().executeTakeFirst();
  if (!latest) return;
  if (latest.seq !== seq && waits < MAX_WAITS) {
    await jobs.send(tx, endGatheringJob, { id, seq: latest.seq, waits: waits + 1 }, { startAfter: PAUSE / SECOND });
    return;
  }
  await tx.updateTable('notifications').set({ gathering: null }).where('id', '=', id).execute();
  for (const { queues } of CHANNELS) await jobs.send(tx, queues.bulk, { id });
}
