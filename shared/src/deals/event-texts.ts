import type { Language, Text } from '../language/language.ts';
import type { Author, DealEvent } from './deal-message.ts';
import { authorOf, calledOffLine, causeNames, itemNames, restLine } from './deal-texts.ts';
import type { DealStage } from './deal-workflow.ts';
import type { Deal } from './deal.ts';
import { formatTerms } from './terms-texts.ts';

/** Each follows the name of the party that did it. */
const deeds: Record<Exclude<DealEvent['type'], 'stage' | 'area_reduced'> | DealStage, Text> = {
  requested: { en: 'sent a request', ru: 'отправил заявку' },
  curator_assigned: { en: 'took on the deal', ru: 'взял сделку в работу' },
  documents_check: { en: 'moved the deal to the documents check', ru: 'перевёл сделку на проверку документов' },
  appointment_set: { en: 'set the appointment', ru: 'назначил встречу' },
  signed: { en: 'recorded the signing', ru: 'отметил, что договор подписан' },
  completed: { en: 'completed the deal', ru: 'завершил сделку' },
  cancelled: { en: 'cancelled the deal', ru: 'отменил сделку' },
  request_accepted: { en: 'accepted the request', ru: 'принял заявку' },
  request_declined: { en: 'declined the request', ru: 'отклонил заявку' },
  taken_over: { en: 'took over from a colleague', ru: 'принял сделку у коллеги' },
  terms_changed: {
    en: 'agreed to new terms after the signing was set',
    ru: 'согласился на новые условия уже после назначения подписания',
  },
  offer_made: { en: 'offered', ru: 'предложил условия' },
  offer_accepted: { en: 'accepted the offer', ru: 'принял предложение' },
  offer_declined: { en: 'declined the offer', ru: 'отклонил предложение' },
  offer_withdrawn: { en: 'withdrew the offer', ru: 'отозвал предложение' },
  appointment_proposed: { en: 'proposed a signing', ru: 'предложил время подписания' },
  appointment_accepted: { en: 'accepted the signing time', ru: 'принял время подписания' },
  appointment_declined: { en: 'declined the signing time', ru: 'отклонил время подписания' },
  appointment_confirmed: { en: 'confirmed the signing', ru: 'подтвердил подписание' },
  viewing_proposed: { en: 'proposed a viewing', ru: 'предложил просмотр' },
  viewing_accepted: { en: 'accepted the viewing', ru: 'согласился на просмотр' },
  viewing_declined: { en: 'declined the viewing', ru: 'отказался от просмотра' },
  document_uploaded: { en: 'uploaded a document', ru: 'загрузил документ' },
  document_accepted: { en: 'accepted a document', ru: 'принял документ' },
  document_returned: { en: 'returned a document', ru: 'вернул документ' },
};

/** In place of the above, when the time had been agreed. */
const callingsOff: Partial<Record<DealEvent['type'], Text>> = {
  appointment_declined: { en: 'called off the agreed signing', ru: 'отменил согласованное подписание' },
  viewing_declined: { en: 'called off the agreed viewing', ru: 'отменил согласованный просмотр' },
};

const CANCELLED: Text = { en: 'The deal was cancelled', ru: 'Сделка отменена' };
const PART_TAKEN: Text = { en: 'Part of the premises has been taken', ru: 'Часть помещения уже занята' };
const STANDING_IN: Text = { en: ' on behalf of those who had not answered', ru: ' за тех, кто не ответил' };

interface Reader {
  offeredBy?: Deal['listing']['offeredBy'];
  kind: Deal['kind'];
  language: Language;
  formatTime: (instant: string) => string;
}

function particulars(event: DealEvent, { kind, language, formatTime }: Reader): string | undefined {
  if ('terms' in event) return formatTerms(event.terms, kind, language);
  if ('startsAt' in event) return `${formatTime(event.startsAt)}, ${event.place}`;
  if ('documentId' in event) return event.item ? itemNames[event.item][language] : event.name;
  return undefined;
}

/** A system line in words, without the reason or comment that came with it. */
export function describeEvent(event: DealEvent, author: Author, reader: Reader): string {
  const { kind, offeredBy, language, formatTime } = reader;
  if (event.type === 'stage' && event.cause) return `${CANCELLED[language]}. ${causeNames[event.cause][language]}`;
  if (event.type === 'area_reduced') return `${PART_TAKEN[language]}. ${restLine(event.areaM2, language)}`;

  const calledOff = 'startsAt' in event ? event.calledOff : undefined;
  const callingOff = calledOff ? callingsOff[event.type] : undefined;
  const deed = (callingOff ?? deeds[event.type === 'stage' ? event.stage : event.type])[language];
  const standsIn =
    author.authorParty === 'curator' && ['appointment_accepted', 'viewing_accepted'].includes(event.type);
  const opening = `${authorOf(author, kind, language, offeredBy)} ${deed}${standsIn ? STANDING_IN[language] : ''}`;
  const sentence = [opening, particulars(event, reader)].filter(Boolean).join(': ');
  if (!calledOff || callingOff) return sentence;
  const purpose = event.type === 'viewing_proposed' ? 'viewing' : 'signing';
  return `${sentence}. ${calledOffLine(purpose, formatTime(calledOff))[language]}`;
}
