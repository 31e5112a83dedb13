import { api } from '#shared/api';
import type { AskedFact } from '#shared/conversations/fact-questions';
import type { Appointment } from '#shared/deals/appointment';
import type { Person } from '../person.ts';
import { PLACE } from './deals.ts';

interface Ref {
  id: string;
}

export const ask = (seeker: Person, { id }: Ref, text = 'Помещение свободно?', fact?: AskedFact) =>
  seeker.call(api.conversations.ask, { params: { id }, body: { text, fact } });

export const reply = (person: Person, { id }: Ref, text: string) =>
  person.call(api.conversations.sendMessage, { params: { id }, body: { text } });

export const readConversation = (person: Person, { id }: Ref) => person.call(api.conversations.get, { params: { id } });

export const proposeViewing = (person: Person, { id }: Ref, startsAt: string, place = PLACE) =>
  person.call(api.conversations.proposeViewing, { params: { id }, body: { startsAt, place } });

export const acceptViewing = (person: Person, { id, conversationId }: Appointment) =>
  person.call(api.conversations.acceptViewing, { params: { id: conversationId ?? '', appointmentId: id } });

export function openAllWeek(owner: Person, { id }: Ref, from = '09:00', to = '19:00') {
  const hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, to }));
  return owner.call(api.viewings.setHours, { params: { id }, body: { hours } });
}

export const book = (seeker: Person, { id }: Ref, startsAt: string) =>
  seeker.call(api.viewings.book, { params: { id }, body: { startsAt } });
