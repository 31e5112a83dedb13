import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { SIGNING_LENGTH } from '#shared/deals/appointment';
import { found } from '#shared/http/refusal';
import type { Language, Text } from '#shared/language/language';
import { screens } from '#shared/site/screens';
import { shifted } from '#shared/time/durations';
import type { Actor } from '../../../shared/actor.ts';
import type { Core } from '../../../shared/core.ts';
import type { AppointmentRow, DealRow } from '../../../shared/database/tables/deals.ts';
import type { Download } from '../../../shared/download.ts';
import type { Settings } from '../../../shared/settings.ts';
import { findSeat } from '../deal-rows.ts';

const SIGNING: Text = { en: 'Signing', ru: 'Подписание договора' };

/** A deal is one calendar event: its UID never changes, and its SEQUENCE rises whenever it is set or called off. */
export function calendarOf(settings: Settings, deal: DealRow, signing: AppointmentRow, language: Language): string {
  return ical({
    prodId: '//Kvadrat//Deals//EN',
    method: ICalCalendarMethod.PUBLISH,
    events: [
      {
        id: deal.id,
        sequence: deal.calendarSequence,
        status: signing.status === 'accepted' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
        start: new Date(signing.startsAt),
        end: new Date(shifted(signing.startsAt, SIGNING_LENGTH)),
        summary: `${SIGNING[language]}: ${deal.listing.title}`,
        location: signing.place,
        url: settings.PUBLIC_URL + screens.deal(deal.id),
      },
    ],
  }).toString();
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
  const body = Buffer.from(calendarOf(settings, deal, found(signing), language));
  return { body, type: 'text/calendar; charset=utf-8', name: `${SIGNING[language]}.ics` };
}
