import type { Task } from '#shared/deals/whose-move';
import type { Text } from '#shared/language/language';

export const stepCardTexts = {
  accept: { en: 'Accept', ru: 'Принять' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  declineTitle: { en: 'Decline the request?', ru: 'Отклонить заявку?' },
  wantsToBuy: { en: (name: string) => `${name} wants to buy`, ru: (name: string) => `${name} хочет купить помещение` },
  wantsToRent: { en: (name: string) => `${name} wants to rent`, ru: (name: string) => `${name} хочет снять помещение` },
  upload_documents: { en: 'Upload a document', ru: 'Загрузить документ' },
  review_documents: { en: 'Review a document', ru: 'Проверить документ' },
  reason: { en: 'Reason', ru: 'Причина' },
};

export const ACCEPTS_REQUEST: Text = {
  en: 'Agreeing accepts the request too, and the sides see each other’s contacts.',
  ru: 'Соглашаясь, вы принимаете и заявку: стороны увидят контакты друг друга.',
};

/** The heading for those who wait for somebody else. */
export const awaitedTasks: Partial<Record<Task, Text>> = {
  answer_request: { en: 'The request awaits an answer', ru: 'Заявка ждёт ответа' },
  take_deal: { en: 'A curator is about to join', ru: 'Скоро подключится куратор' },
  start_documents: { en: 'The documents check is next', ru: 'Дальше — проверка документов' },
  upload_documents: { en: 'Documents are being gathered', ru: 'Собираем документы' },
  review_documents: { en: 'Documents are in review', ru: 'Документы на проверке' },
  complete_deal: { en: 'Only closing the deal remains', ru: 'Осталось завершить сделку' },
};

/** What a task means, for whoever is looking. */
export const taskHints: Partial<Record<Task, Text>> = {
  answer_request: {
    en: 'Once the request is accepted, the sides see each other’s contacts. Unanswered, it lapses after 7 days.',
    ru: 'Когда заявка будет принята, стороны увидят контакты друг друга. Без ответа она отменится через 7 дней.',
  },
  take_deal: {
    en: 'The curator checks the documents and arranges the signing.',
    ru: 'Куратор проверит документы и организует подписание.',
  },
  start_documents: {
    en: 'The request is accepted. Next, each side provides its documents.',
    ru: 'Заявка принята. Дальше каждая сторона загружает свои документы.',
  },
  complete_deal: {
    en: 'The contract is signed and the closing documents are in.',
    ru: 'Договор подписан, закрывающие документы приняты.',
  },
};
