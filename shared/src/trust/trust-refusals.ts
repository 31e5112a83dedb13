import type { RefusalTable } from '../http/refusal-table.ts';
import { MAX_EVIDENCE } from './evidence.ts';

export const trustRefusals = {
  too_much_evidence: {
    status: 409,
    en: `A listing may have ${MAX_EVIDENCE} documents. Remove one to add another`,
    ru: `К объявлению можно приложить не больше ${MAX_EVIDENCE} документов. Удалите лишний`,
  },
  unseen_evidence: {
    status: 409,
    en: 'The owner has attached another document. Read it first',
    ru: 'Автор приложил ещё один документ. Сначала прочитайте его',
  },
  already_reported: {
    status: 409,
    en: 'You have already reported this, and a curator will look at it',
    ru: 'Вы уже отправили жалобу, куратор её рассмотрит',
  },
  own_report: {
    status: 403,
    en: 'You cannot report yourself or your own listing',
    ru: 'Нельзя пожаловаться на себя или на своё объявление',
  },
  too_many_reports: {
    status: 429,
    en: 'Many of your reports are waiting for a curator. Try again when they have been looked at',
    ru: 'Много ваших жалоб ещё ждёт куратора. Повторите, когда их рассмотрят',
  },
} as const satisfies RefusalTable;
