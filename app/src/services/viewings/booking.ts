import { computed, inject } from '@angular/core';
import type { Appointment } from '#shared/deals/appointment';
import { viewingsApi } from '#shared/viewings/viewings-api';
import { meetingTime } from '../../shared/deals/meeting-time';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import type { Booking } from '../../shared/viewings/slot-booking';
import { Api } from '../api/api';
import { injectRead } from '../api/read';
import { injectWrite } from '../api/write';
import { Session } from '../session/session';
import { Agreeing, type Venue } from './agreeing';

const texts = {
  booked: { en: (time: string) => `You are booked for ${time}`, ru: (time: string) => `Вы записаны: ${time}` },
};

interface Bookable {
  listingId: string;
  venue: Venue;
  /** The viewing that a booking would replace. */
  standingId?: string;
}

/** `bookable` gives nothing for somebody who cannot book. */
export function injectBooking(
  bookable: () => Bookable | undefined,
  booked: (viewing: Appointment) => unknown,
): Booking {
  const api = inject(Api);
  const session = inject(Session);
  const agreeing = inject(Agreeing);
  const language = injectLanguage();
  const t = injectTexts(texts);
  const writing = injectWrite();
  const listingId = computed(() => bookable()?.listingId);
  const hours = injectRead(() => {
    const id = listingId();
    return id ? api.call(viewingsApi.hours, { params: { id } }) : null;
  });

  async function book(startsAt: string): Promise<boolean> {
    const subject = bookable();
    if (!subject || !(await session.requireUser())) return false;
    const { listingId: id, venue, standingId } = subject;
    const planned = { purpose: 'viewing', startsAt, place: venue.address } as const;
    if (!(await agreeing.mayAgree(planned, { listingId: id, listing: venue }, standingId))) return false;
    const viewing = await writing.run(() => api.call(viewingsApi.book, { params: { id }, body: { startsAt } }), {
      retry: () => book(startsAt),
      done: t().booked(meetingTime(startsAt, language(), hours.value()?.timeZone)),
    });
    void hours.reload();
    if (viewing) booked(viewing);
    return viewing !== undefined;
  }

  const hasSlots = computed(() => !!listingId() && !!hours.value()?.slots.length);
  return { hours: hours.value, hasSlots, disabled: writing.disabled, reload: hours.reload, book };
}
