import { sql } from 'kysely';
import { DAY, shifted } from '#shared/time/durations';
import type { ListingRow } from '../../shared/database/tables/listings.ts';
import type { Work } from '../../shared/work.ts';
import { announce } from '../live/announce.ts';

/**
 * Counts a new unit into the notice about its building that each of these users got within a day, which is then
 * unread again and is not sent again. Gives the users who had one.
 */
export async function joinBuildingNotices({ tx, now }: Work, unit: ListingRow, userIds: string[]): Promise<string[]> {
  const { buildingId, buildingName } = unit;
  if (buildingId === null || userIds.length === 0) return [];
  // Two units that are matched at once would each find no notice.
  await tx.selectFrom('buildings').select('id').where('id', '=', buildingId).forNoKeyUpdate().execute();
  const { rows } = await sql<{ userId: string }>`
    update notifications set listing_id = null, read_at = null, seq = default, details = details || jsonb_build_object(
      'title', ${buildingName}::text, 'count', coalesce((details ->> 'count')::int, 1) + 1)
    where user_id = any(${userIds}::uuid[]) and kind = 'search_match' and details ->> 'buildingId' = ${buildingId}
      and gathered_in is null and created_at > ${shifted(now, -DAY)}
    returning user_id`.execute(tx);
  const joined = rows.map(({ userId }) => userId);
  if (joined.length > 0) await announce(tx, { userIds: joined }, { topic: 'notification' });
  return joined;
}
