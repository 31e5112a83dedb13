import { sql } from 'kysely';
import type { LiveEvent } from '#shared/live/live-api';
import type { Database } from '../../shared/database/database.ts';

export const LIVE_CHANNEL = 'kvadrat_live';

export interface Audience {
  userIds: readonly string[];
  curators?: boolean;
  /** Its members, or only its admins. A curator who works there hears as a member or not at all. */
  company?: { id: string; role?: 'admin' };
  /** Those among the above who must not hear of it. */
  exceptIds?: readonly string[];
}

export type Announcement = (Audience & { event: LiveEvent }) | { recheckUserId: string };

/** A `NOTIFY` payload is at most 8,000 bytes. */
const USERS_PER_NOTIFY = 150;

async function send(tx: Database, announcement: Announcement): Promise<void> {
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(announcement)})`.execute(tx);
}

/** Tells the open streams of these people, in every process, when the transaction commits. */
export async function announce(tx: Database, audience: Audience, event: LiveEvent): Promise<void> {
  const { userIds, curators, company, exceptIds } = audience;
  let start = 0;
  do {
    await send(tx, {
      userIds: userIds.slice(start, start + USERS_PER_NOTIFY),
      curators: curators && start === 0,
      company: start === 0 ? company : undefined,
      exceptIds,
      event,
    });
    start += USERS_PER_NOTIFY;
  } while (start < userIds.length);
}

/** As `announce` for each, in one statement. An audience here names only a few people. */
export async function announceEach(tx: Database, announcements: (Audience & { event: LiveEvent })[]): Promise<void> {
  const payloads = announcements.map((each) => JSON.stringify(each));
  await sql`select count(pg_notify(${LIVE_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`.execute(tx);
}

/** Has a user's streams check their token again, after a sign-in, role, membership or account has changed. */
export function recheckStreams(tx: Database, userId: string): Promise<void> {
  return send(tx, { recheckUserId: userId });
}
