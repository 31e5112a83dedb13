import type { Task } from '#shared/deals/whose-move';
import type { Text } from '#shared/language/language';

export const stepCardTexts = {
  accept: { en: 'Accept', ru: 'Принять' },
  decline: { en: 'Decline', ru: 'Отклонить' },
  declineTitle: { en: 'Decline the request?', ru: 'Отклонить заявку?' },
  reason: { en: 'Reason', ru: 'Причина' },
};

/** What a task means, for whoever is looking. */
export const taskHints: Partial<Record<Task, Text>> = {
  answer_request: {
    en: 'Once the owner accepts, the sides see each other’s contacts. Unanswered, the request lapses after 7 days.',
    ru: 'Когда собственник примет заявку, стороны увидят контакты друг друга. Без ответа она отменится через 7 дней.',
  },
  take_deal: {
    en: 'The curator checks the documents and arranges the signing.',
    ru: 'Куратор проверит документы и организует подписание.',
  },
  start_documents: {
    en: 'The owner has accepted. Next, each side provides its documents.',
    ru: 'Собственник принял заявку. Дальше каждая сторона загружает свои документы.',
  },
  complete_deal: {
    en: 'The contract is signed and the closing documents are in.',
    ru: 'Договор подписан, закрывающие документы приняты.',
  },
};
