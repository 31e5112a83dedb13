import { found } from '#shared/http/refusal';
import type { Language } from '#shared/language/language';
import type { Actor } from '../../../shared/actor.ts';
import type { Core } from '../../../shared/core.ts';
import type { AppointmentRow, DealRow } from '../../../shared/database/tables/deals.ts';
import type { Download } from '../../../shared/download.ts';
import type { Settings } from '../../../shared/settings.ts';
import { calendarDownload, calendarFile, MEETING_NAMES } from '../../viewings/calendar-file.ts';
import { findSeat } from '../deal-rows.ts';

/** A deal is one calendar event: its UID never changes, and its SEQUENCE rises whenever it is set or called off. */
export function calendarOf(settings: Settings, deal: DealRow, signing: AppointmentRow, language: Language): string {
  const { listing, calendarSequence } = deal;
  return calendarFile(settings, [{ ...signing, title: listing.title, calendarSequence }], language);
}

export async function downloadCalendar(
  { db, settings }: Pick<Core, 'db' | 'settings'>,
  actor: Actor,
  id: string,
  language: Language,
): Promise<Download> {
  const { deal } = await findSeat(db, actor, id);
  const signing = await db
    .selectFrom('appointments')
    .selectAll()
    .where((row) => row.and({ dealId: id, confirmedByCurator: true }))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return calendarDownload(calendarOf(settings, deal, found(signing), language), MEETING_NAMES.signing[language]);
}
