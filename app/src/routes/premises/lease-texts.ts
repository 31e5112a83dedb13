import { termNames } from '#shared/deals/terms-texts';
import { leaseSideNames, milestoneNames } from '#shared/leases/lease-texts';
import { commonTexts } from '../../shared/language/common-texts';

export const leaseTexts = {
  ...termNames,
  ...leaseSideNames,
  price: { en: 'Rent in the first year', ru: 'Аренда в первый год' },
  endDate: milestoneNames.end,
  save: commonTexts.save,
  lease: { en: 'Lease', ru: 'Аренда' },
  until: { en: 'until', ru: 'по' },
  yourMove: { en: 'Your move', ru: 'Ваш ход' },
  checkTerms: { en: 'Check against the contract', ru: 'Сверьте с договором' },
  assumed: {
    en: 'The deal did not state these, so we assumed them:',
    ru: 'В сделке этого не было, и мы предположили:',
  },
  giveTerms: { en: 'Check the terms', ru: 'Уточнить условия' },
  thread: { en: 'Messages and documents', ru: 'Переписка и документы' },
  purchase: { en: 'The purchase and its documents', ru: 'Покупка и её документы' },
  ahead: { en: 'Ahead', ru: 'Впереди' },
  noticeHint: {
    en: 'The last day to say whether the lease goes on',
    ru: 'Последний день, чтобы сообщить о продлении или выезде',
  },
  letter: { en: 'Download the letter', ru: 'Скачать письмо' },
  terms: { en: 'Terms', ru: 'Условия' },
  renewedTerms: { en: 'Terms of the renewal', ru: 'Условия продления' },
  change: { en: 'Correct the terms', ru: 'Исправить условия' },
  renew: { en: 'Renew', ru: 'Продлить' },
  end: { en: 'Record an early end', ru: 'Отметить досрочное окончание' },
  endsEarly: { en: 'Early end', ru: 'Досрочное окончание' },
  recordedBy: { en: 'Recorded by', ru: 'Отметил' },
  resume: { en: 'Take it back', ru: 'Отменить отметку' },
  delete: { en: 'Delete the lease', ru: 'Удалить договор' },
  deleteWarning: { en: 'Its schedule and reminders go with it.', ru: 'Вместе с ним исчезнут график и напоминания.' },
};
