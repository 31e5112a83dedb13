import type { Language, Text } from '../language/language.ts';
import { formatArea } from '../language/numbers.ts';
import { offererNames } from '../listings/listing-texts.ts';
import type { Purpose } from './appointment.ts';
import type { ItemName } from './checklist.ts';
import type { Author } from './deal-message.ts';
import type { DealStage, Party } from './deal-workflow.ts';
import type { CancelCause, Deal } from './deal.ts';
import type { Task } from './whose-move.ts';

export const stageNames: Record<DealStage, Text> = {
  requested: { en: 'Requested', ru: 'Заявка' },
  curator_assigned: { en: 'Curator assigned', ru: 'Куратор назначен' },
  documents_check: { en: 'Documents check', ru: 'Проверка документов' },
  appointment_set: { en: 'Appointment set', ru: 'Встреча назначена' },
  signed: { en: 'Signed', ru: 'Договор подписан' },
  completed: { en: 'Completed', ru: 'Завершена' },
  cancelled: { en: 'Cancelled', ru: 'Отменена' },
};

export const kindNames: Record<Deal['kind'], Text> = {
  purchase: { en: 'Purchase', ru: 'Покупка' },
  rent: { en: 'Lease', ru: 'Аренда' },
};

const seekerNames: Record<Deal['kind'], Text> = {
  purchase: { en: 'Buyer', ru: 'Покупатель' },
  rent: { en: 'Tenant', ru: 'Арендатор' },
};

type Offerer = Deal['listing']['offeredBy'];

export function partyName(party: Party, kind: Deal['kind'], offeredBy?: Offerer): Text {
  if (party === 'seeker') return seekerNames[kind];
  return party === 'owner' ? offererNames[offeredBy ?? 'owner'] : { en: 'Curator', ru: 'Куратор' };
}

/** Any curator may act in a deal, and so may several members of a company. */
export function authorOf(
  { authorParty, authorName }: Author,
  kind: Deal['kind'],
  language: Language,
  offeredBy?: Offerer,
): string {
  const party = partyName(authorParty ?? 'curator', kind, offeredBy)[language];
  return authorName && authorName !== party ? `${party} (${authorName})` : party;
}

export function calledOffLine(purpose: Purpose, time: string): Text {
  return purpose === 'signing'
    ? { en: `The signing on ${time} is off`, ru: `Подписание ${time} отменено` }
    : { en: `The viewing on ${time} is off`, ru: `Просмотр ${time} отменён` };
}

export function restLine(areaM2: number, language: Language): string {
  return `${language === 'ru' ? 'Осталось' : 'What is left:'} ${formatArea(areaM2, language)}`;
}

export const DELETED_ACCOUNT: Text = { en: 'Deleted account', ru: 'Удалённый аккаунт' };

export const taskNames: Record<Task, Text> = {
  answer_request: { en: 'Answer the request', ru: 'Ответить на заявку' },
  take_deal: { en: 'Take on the deal', ru: 'Взять сделку в работу' },
  answer_offer: { en: 'Answer the offer', ru: 'Ответить на предложение' },
  answer_appointment: { en: 'Agree the signing time', ru: 'Согласовать время подписания' },
  confirm_appointment: { en: 'Confirm the signing', ru: 'Подтвердить подписание' },
  answer_viewing: { en: 'Agree the viewing time', ru: 'Согласовать время просмотра' },
  start_documents: { en: 'Start checking documents', ru: 'Начать проверку документов' },
  mark_signed: { en: 'Record the signing', ru: 'Отметить подписание' },
  review_documents: { en: 'Review documents', ru: 'Проверить документы' },
  attend_signing: { en: 'Come to the signing', ru: 'Прийти на подписание' },
  upload_documents: { en: 'Upload documents', ru: 'Загрузить документы' },
  propose_appointment: { en: 'Propose a signing time', ru: 'Предложить время подписания' },
  complete_deal: { en: 'Complete the deal', ru: 'Завершить сделку' },
};

export const itemNames: Record<ItemName, Text> = {
  egrn_extract: { en: 'EGRN extract', ru: 'Выписка из ЕГРН' },
  title_document: { en: 'Title document', ru: 'Документ о праве собственности' },
  floor_plan: { en: 'Floor plan', ru: 'План помещения' },
  tenant_lease: { en: 'Current lease', ru: 'Действующий договор аренды' },
  owner_details: { en: 'Owner’s details and authority', ru: 'Реквизиты и полномочия собственника' },
  agent_authority: { en: 'Agent’s authority', ru: 'Полномочия агента' },
  seeker_details: { en: 'Applicant’s details and authority', ru: 'Реквизиты и полномочия заявителя' },
  draft_contract: { en: 'Draft contract', ru: 'Проект договора' },
  handover_act: { en: 'Handover certificate', ru: 'Акт приёма-передачи' },
  state_registration: { en: 'State registration', ru: 'Регистрация в Росреестре' },
};

export const causeNames: Record<CancelCause, Text> = {
  listing_archived: { en: 'The listing is no longer available', ru: 'Объявление снято с публикации' },
  request_expired: { en: 'The request was not answered within 7 days', ru: 'На заявку не ответили за 7 дней' },
  account_closed: { en: 'One side’s account is no longer active', ru: 'Аккаунт одной из сторон больше не действует' },
};
