import type { Language, Text } from '../language/language.ts';
import { formatDay } from '../time/moscow.ts';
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
  details_entered: { en: 'entered their details for the contract', ru: 'указал реквизиты для договора' },
  details_changed: { en: 'changed their details for the contract', ru: 'изменил реквизиты для договора' },
  offer_made: { en: 'offered', ru: 'предложил условия' },
  offer_accepted: { en: 'accepted the offer', ru: 'принял предложение' },
  offer_declined: { en: 'declined the offer', ru: 'отклонил предложение' },
  offer_withdrawn: { en: 'withdrew the offer', ru: 'отозвал предложение' },
  appointment_proposed: { en: 'proposed a signing', ru: 'предложил подписать договор' },
  appointment_accepted: { en: 'agreed to sign', ru: 'согласился на подписание' },
  appointment_declined: { en: 'declined the signing', ru: 'отказался от подписания' },
  appointment_confirmed: { en: 'confirmed the signing', ru: 'подтвердил подписание' },
  viewing_proposed: { en: 'proposed a viewing', ru: 'предложил просмотр' },
  viewing_accepted: { en: 'accepted the viewing', ru: 'согласился на просмотр' },
  viewing_declined: { en: 'declined the viewing', ru: 'отказался от просмотра' },
  document_uploaded: { en: 'uploaded a document', ru: 'загрузил документ' },
  document_accepted: { en: 'accepted a document', ru: 'принял документ' },
  document_returned: { en: 'returned a document', ru: 'вернул документ' },
  lease_renewed: { en: 'agreed to renew the lease', ru: 'согласился продлить аренду' },
  lease_corrected: { en: 'confirmed the lease’s terms', ru: 'подтвердил условия аренды' },
  lease_ended: { en: 'recorded an early end of the lease', ru: 'отметил досрочное окончание аренды' },
  lease_resumed: { en: 'took back the early end of the lease', ru: 'отменил досрочное окончание аренды' },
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
  kind: Deal['kind'];
  offeredBy?: Deal['listing']['offeredBy'];
  language: Language;
  formatTime: (instant: string) => string;
  /** The reader did it, and is called "you". */
  isAuthor?: boolean;
}

const BOOKED: Text = { en: 'booked a viewing', ru: 'записался на просмотр' };
const CARRIED: Text = {
  en: 'The conversation is now part of the deal, and curators can read it',
  ru: 'Переписка стала частью сделки, и её видят кураторы',
};
const YOU: Text = { en: 'You', ru: 'Вы' };

/** «отправил заявку» becomes «отправили заявку». */
function saidToYou(deed: string, language: Language): string {
  if (language === 'en') return deed;
  return deed.replace(/^\p{L}+/u, (verb) =>
    verb.endsWith('ся') ? `${verb.slice(0, -2)}ись` : `${verb.replace('ё', 'е')}и`,
  );
}

/** What follows the deed in its sentence. A place is told once, when it is proposed. */
function particulars(event: DealEvent, { kind, language, formatTime }: Reader): string {
  const isEnglish = language === 'en';
  if ('lastDay' in event)
    return `. ${isEnglish ? 'Its last day is' : 'Последний день\u00a0—'} ${formatDay(event.lastDay)}`;
  if ('terms' in event) return `: ${formatTerms(event.terms, kind, language)}`;
  if ('startsAt' in event) {
    const place = event.type.endsWith('proposed')
      ? `. ${isEnglish ? 'The place is' : 'Место\u00a0—'} ${event.place}`
      : '';
    return ` ${isEnglish ? 'on ' : ''}${formatTime(event.startsAt)}${place}`;
  }
  if (!('documentId' in event)) return '';
  const name = event.item ? itemNames[event.item][language] : event.name;
  return isEnglish ? `, “${name}”` : ` «${name}»`;
}

/** A system line as a sentence, without the reason or comment that came with it. */
export function describeEvent(event: DealEvent, author: Author, reader: Reader): string {
  const { kind, offeredBy, language, formatTime, isAuthor } = reader;
  if (event.type === 'stage' && event.cause) return `${CANCELLED[language]}. ${causeNames[event.cause][language]}`;
  if (event.type === 'area_reduced') return `${PART_TAKEN[language]}. ${restLine(event.areaM2, language)}`;
  if (event.type === 'viewing_declined' && !author.authorParty) {
    return calledOffLine('viewing', formatTime(event.startsAt))[language];
  }

  const [calledOff, isBooked] = 'startsAt' in event ? [event.calledOff, event.isBooked] : [];
  const callingOff = calledOff ? callingsOff[event.type] : undefined;
  const deed = (callingOff ?? (isBooked ? BOOKED : deeds[event.type === 'stage' ? event.stage : event.type]))[language];
  const standsIn =
    author.authorParty === 'curator' && ['appointment_accepted', 'viewing_accepted'].includes(event.type);
  const opening = isAuthor
    ? `${YOU[language]} ${saidToYou(deed, language)}`
    : `${authorOf(author, kind, language, offeredBy)} ${deed}`;
  const sentence = opening + particulars(event, reader) + (standsIn ? STANDING_IN[language] : '');
  if (event.type === 'stage' && event.hasCarried) return `${sentence}. ${CARRIED[language]}`;
  if (!calledOff || callingOff) return sentence;
  const purpose = event.type.startsWith('viewing') ? 'viewing' : 'signing';
  return `${sentence}. ${calledOffLine(purpose, formatTime(calledOff))[language]}`;
}
