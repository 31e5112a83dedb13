import * as z from 'zod';
import { Appointment } from '../deals/appointment.ts';
import type { Endpoints } from '../http/endpoint.ts';
import { ById, GivenInstant, Id } from '../validation/fields.ts';
import { Engagement, MAX_AGENDA } from './agenda.ts';
import { Clash } from './clashes.ts';
import { ViewingHours, WeeklyHours } from './viewing-hours.ts';

const AgendaQuery = z.object({
  from: GivenInstant.optional().describe('By default, 24 hours ago'),
  to: GivenInstant.optional(),
});
export type AgendaQuery = z.output<typeof AgendaQuery>;

const ClashQuery = z.object({
  startsAt: GivenInstant,
  purpose: Appointment.shape.purpose.optional().describe('A viewing by default'),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lon: z.coerce.number().min(-180).max(180).optional(),
  listingId: Id.optional().describe('With it, a company’s admin is warned of the responsible member’s meetings'),
  exceptId: Id.optional().describe('The appointment that is being answered or replaced'),
});
export type ClashQuery = z.output<typeof ClashQuery>;

const mine = { method: 'GET', access: 'user' } as const;
const hours = { path: '/listings/:id/viewing-hours', params: ById, response: ViewingHours } as const;

export const viewingsApi = {
  hours: { ...hours, method: 'GET', access: 'anyone', summary: 'A listing’s weekly viewing hours and its free slots' },
  setHours: { ...hours, method: 'PUT', access: 'user', summary: 'Set the weekly viewing hours', body: WeeklyHours },
  book: {
    method: 'POST',
    path: '/listings/:id/viewings',
    access: 'user',
    summary: 'Book a free slot, in the caller’s deal or conversation on this listing',
    params: ById,
    body: z.object({ startsAt: GivenInstant }),
    creates: true,
    response: Appointment,
  },
  agenda: {
    ...mine,
    path: '/me/agenda',
    summary: `The caller’s first ${MAX_AGENDA} agreed or proposed viewings and signings, soonest first`,
    query: AgendaQuery,
    response: z.object({ items: z.array(Engagement) }),
  },
  clashes: {
    ...mine,
    path: '/me/agenda/clashes',
    summary: 'The caller’s meetings that overlap this time, or leave too little to travel',
    query: ClashQuery,
    response: z.object({ items: z.array(Clash) }),
  },
  agendaCalendar: {
    ...mine,
    path: '/me/agenda/calendar',
    summary: 'The agreed viewings and confirmed signings as an iCalendar file',
    query: AgendaQuery,
    response: 'file',
  },
  calendar: {
    ...mine,
    path: '/viewings/:id/calendar',
    summary: 'An agreed viewing as an iCalendar file',
    params: ById,
    response: 'file',
  },
} as const satisfies Endpoints;
