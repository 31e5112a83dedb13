import { sql, type RawBuilder } from 'kysely';
import { hasPassed } from '#shared/deals/appointment';
import { SIDES, type Party, type Side } from '#shared/deals/deal-workflow';
import { found } from '#shared/http/refusal';
import type { Language, Text } from '#shared/language/language';
import { DAY, shifted } from '#shared/time/durations';
import { MAX_AGENDA, type Engagement } from '#shared/viewings/agenda';
import { clashBetween, lengthOf, withinReach, type Clash, type Meeting } from '#shared/viewings/clashes';
import type { AgendaQuery, ClashQuery } from '#shared/viewings/viewings-api';
import type { Actor } from '../../shared/actor.ts';
import type { Core } from '../../shared/core.ts';
import type { Download } from '../../shared/download.ts';
import { attendedBy, hostedByColleague, isNoRival, partyIn, takesSide } from '../access/deal-access.ts';
import { OWNER_COLUMNS } from '../access/ownership.ts';
import { timeZoneAt } from '../places/time-zone.ts';
import { calendarDownload, calendarFile, MEETING_NAMES } from './calendar-file.ts';
import { findMeetings, type MeetingRow } from './meetings.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;
type OwnMeeting = MeetingRow & { party: Party };

const AGENDA: Text = { en: 'Agenda', ru: 'Расписание' };

/** A side's own meetings, and those of the deals that a curator leads. A proposal whose time has passed is none. */
async function meetingsOf(
  { db, clock }: Needs,
  actor: Actor,
  range: AgendaQuery,
  whose?: RawBuilder<boolean>,
): Promise<OwnMeeting[]> {
  const now = clock.now();
  const { from = shifted(now, -DAY), to = 'infinity' } = range;
  const leads = sql`(${actor.role === 'curator'} and curator_id = ${actor.id} and ${isNoRival(actor.id)})`;
  const rows = await findMeetings(db, {
    inDeals: whose ?? sql`(${attendedBy(actor)} or ${leads})`,
    inConversations: whose ?? attendedBy(actor),
    which: sql`starts_at >= ${from} and starts_at < ${to}::text::timestamptz`,
    limit: MAX_AGENDA,
  });
  return rows
    .filter((row) => row.status === 'accepted' || !hasPassed(row, now))
    .map((row) => ({ ...row, party: partyIn(row, actor) ?? 'curator' }));
}

const isAwaited = (row: OwnMeeting): boolean => row.party !== 'curator' && !row[`${row.party}Agreed`];

/** A time that one has proposed counts, since the other side may accept it without a word. */
function clashesOf(meeting: Meeting & { id?: string }, others: OwnMeeting[]): Clash[] {
  return withinReach(others, meeting.startsAt).flatMap((other) => {
    const clash = other.id !== meeting.id && !isAwaited(other) && clashBetween(meeting, other);
    const { id: appointmentId, title, startsAt, status } = other;
    return clash ? { ...clash, appointmentId, title, startsAt, isAgreed: status === 'accepted' } : [];
  });
}

export async function listEngagements(needs: Needs, actor: Actor, query: AgendaQuery): Promise<Engagement[]> {
  const rows = await meetingsOf(needs, actor, query);
  const people = await needs.db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where(sql<boolean>`id = any(${rows.flatMap((row) => SIDES.map((side) => row[`${side}Id`]))}::uuid[])`)
    .execute();
  const byId = new Map(people.map((person) => [person.id, person]));
  const contactOf = (row: OwnMeeting, side: Side): Engagement['contacts'][number] => {
    const { name = '', phone = '' } = byId.get(row[`${side}Id`]) ?? {};
    const hasAgreed = row.status === 'accepted' && row[`${side}Agreed`] === 'self';
    const isKnown = hasAgreed || row.isIntroduced || row.party === 'curator';
    return { party: side, name, phone: isKnown && phone ? phone : null };
  };

  return rows.map((row) => ({
    ...row,
    endsAt: shifted(row.startsAt, lengthOf(row.purpose)),
    timeZone: timeZoneAt(row.listing),
    isAgreed: row.status === 'accepted',
    isMyMove: isAwaited(row),
    type: row.listing.type,
    address: row.listing.address,
    contacts: SIDES.filter((side) => side !== row.party).map((side) => contactOf(row, side)),
    clashes: clashesOf(row, rows),
  }));
}

/** An admin who sets a time for a colleague does not go. The colleague's meetings count then. */
async function ofColleague({ db }: Needs, actor: Actor, listingId?: string): Promise<RawBuilder<boolean> | undefined> {
  if (!listingId) return undefined;
  const listing = await db.selectFrom('listings').select(OWNER_COLUMNS).where('id', '=', listingId).executeTakeFirst();
  return listing && hostedByColleague(listing, actor);
}

export async function findClashes(needs: Needs, actor: Actor, query: ClashQuery): Promise<Clash[]> {
  const { startsAt, purpose = 'viewing', lat, lon, exceptId, listingId } = query;
  const range = { from: shifted(startsAt, -DAY), to: shifted(startsAt, DAY) };
  const near = await meetingsOf(needs, actor, range, await ofColleague(needs, actor, listingId));
  const point = lat === undefined || lon === undefined ? null : { lat, lon };
  return clashesOf({ id: exceptId, purpose, startsAt, point }, near);
}

export async function downloadAgenda(
  needs: Needs,
  actor: Actor,
  query: AgendaQuery,
  language: Language,
): Promise<Download> {
  const rows = await meetingsOf(needs, actor, query);
  const set = rows.filter((row) => (row.purpose === 'viewing' ? row.status === 'accepted' : row.confirmedByCurator));
  return calendarDownload(calendarFile(needs.settings, set, language), AGENDA[language]);
}

export async function downloadViewing(needs: Needs, actor: Actor, id: string, language: Language): Promise<Download> {
  const which = sql<boolean>`appointments.id = ${id} and purpose = 'viewing' and status = 'accepted'`;
  const choice = { inDeals: isNoRival(actor.id), inConversations: takesSide(actor, SIDES), which };
  const viewing = found((await findMeetings(needs.db, choice)).find((row) => partyIn(row, actor)));
  return calendarDownload(calendarFile(needs.settings, [viewing], language), MEETING_NAMES.viewing[language]);
}
