import ical, { ICalAlarmType, ICalCalendarMethod, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { REMINDERS, type Purpose } from '#shared/deals/appointment';
import type { Language, Text } from '#shared/language/language';
import { screens } from '#shared/site/screens';
import { SECOND, shifted } from '#shared/time/durations';
import { lengthOf } from '#shared/viewings/clashes';
import type { AppointmentRow } from '../../shared/database/tables/deals.ts';
import type { Download } from '../../shared/download.ts';
import type { Settings } from '../../shared/settings.ts';

export const MEETING_NAMES: Record<Purpose, Text> = {
  signing: { en: 'Signing', ru: 'Подписание договора' },
  viewing: { en: 'Viewing', ru: 'Просмотр' },
};

export type CalendarEntry = AppointmentRow & { title: string; calendarSequence?: number };

/** A deal's signing is one event however often it moves. Each viewing is its own, which is set once and may be called off. */
function eventOf(settings: Settings, entry: CalendarEntry, language: Language): ICalEventData {
  const { purpose, startsAt, dealId, conversationId } = entry;
  const isOn = entry.status === 'accepted';
  return {
    ...(purpose === 'signing'
      ? { id: dealId, sequence: entry.calendarSequence }
      : { id: entry.id, sequence: isOn ? 0 : 1 }),
    status: isOn ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    start: new Date(startsAt),
    end: new Date(shifted(startsAt, lengthOf(purpose))),
    summary: `${MEETING_NAMES[purpose][language]}: ${entry.title}`,
    location: entry.place,
    url: settings.PUBLIC_URL + screens.thread({ dealId, conversationId }),
    alarms: isOn ? REMINDERS.map((lead) => ({ type: ICalAlarmType.display, trigger: lead / SECOND })) : [],
  };
}

export function calendarFile(settings: Settings, entries: CalendarEntry[], language: Language): string {
  const events = entries.map((entry) => eventOf(settings, entry, language));
  return ical({ prodId: '//Kvadrat//Deals//EN', method: ICalCalendarMethod.PUBLISH, events }).toString();
}

export function calendarDownload(file: string, name: string): Download {
  return { body: Buffer.from(file), type: 'text/calendar; charset=utf-8', name: `${name}.ics` };
}
