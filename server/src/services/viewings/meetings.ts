import { sql, type RawBuilder } from 'kysely';
import type { Premises } from '#shared/conversations/conversation';
import type { Meeting } from '#shared/viewings/clashes';
import type { Database } from '../../shared/database/database.ts';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import type { Owned } from '../access/ownership.ts';

export type MeetingRow = AppointmentRow &
  Meeting &
  Owned & {
    listingId: string;
    listing: Premises;
    title: string;
    seekerId: string;
    curatorId: string | null;
    /** The sides of an accepted deal know each other's phones already. */
    isIntroduced: boolean;
    calendarSequence: number;
  };

interface Choice {
  inDeals: RawBuilder<boolean>;
  inConversations: RawBuilder<boolean>;
  /** A condition on `appointments`. */
  which: RawBuilder<boolean>;
  limit?: number;
}

const SHARED_COLUMNS = sql.raw('appointments.*, listing_id, listing, seeker_id, owner_id, company_id');

/** The live viewings and signings of these deals and conversations, soonest first. */
export async function findMeetings(db: Database, choice: Choice): Promise<MeetingRow[]> {
  const isChosen = sql`status in ('proposed', 'accepted') and ${choice.which}`;
  const { rows } = await sql<Omit<MeetingRow, 'point' | 'title'>>`
    select ${SHARED_COLUMNS}, curator_id, accepted_at is not null as is_introduced, calendar_sequence
    from appointments join deals on deals.id = appointments.deal_id
    where ${isChosen} and is_open and (purpose = 'viewing' or stage <> 'signed') and ${choice.inDeals}
    union all
    select ${SHARED_COLUMNS}, null, false, 0
    from appointments join conversations on conversations.id = conversation_id
    where ${isChosen} and ${choice.inConversations}
    order by starts_at, id limit ${choice.limit ?? null}`.execute(db);
  return rows.map((row) => {
    const { title, address, lat, lon } = row.listing;
    return { ...row, title, point: row.purpose === 'viewing' || row.place === address ? { lat, lon } : null };
  });
}
