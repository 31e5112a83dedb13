import type { RefusalTable } from '../http/refusal-table.ts';

export const dealRefusals = {
  own_listing: {
    status: 403,
    en: 'You cannot start a deal on your own listing',
    ru: 'Нельзя начать сделку по своему объявлению',
  },
  requests_blocked: {
    status: 403,
    en: 'The listing’s author is not taking requests from you',
    ru: 'Автор объявления не принимает от вас заявки',
  },
  deal_closed: { status: 409, en: 'This deal is closed', ru: 'Сделка уже закрыта' },
  deal_changed: {
    status: 409,
    en: 'The deal has changed since you looked',
    ru: 'Сделка только что изменилась',
  },
  price_changed: { status: 409, en: 'The price has changed', ru: 'Цена изменилась' },
  owner_has_not_accepted: {
    status: 409,
    en: 'The request is not accepted yet',
    ru: 'Заявка ещё не принята',
  },
  stage_out_of_order: {
    status: 409,
    en: 'Stages go one at a time, and the appointment is set by confirming it',
    ru: 'Этапы идут по порядку, а встреча назначается её подтверждением',
  },
  note_needed: {
    status: 400,
    en: 'The signing time has not come or the checklist is not finished',
    ru: 'Время подписания не наступило или приняты не все документы',
  },
  listing_reserved: {
    status: 409,
    en: 'Another deal has reserved these premises',
    ru: 'Помещение забронировано другой сделкой',
  },
  area_not_free: {
    status: 409,
    en: 'So much area is not free now. Agree on a smaller part',
    ru: 'Столько площади сейчас не свободно. Договоритесь о меньшей части',
  },
  area_exceeds_rest: {
    status: 409,
    en: 'Less area is left than this deal is for. The sides must agree on new terms',
    ru: 'Осталось меньше площади, чем в условиях сделки. Сторонам нужно согласовать новые условия',
  },
  not_own_offer: {
    status: 403,
    en: 'Only the side that made an offer can withdraw it',
    ru: 'Отозвать предложение может только тот, кто его сделал',
  },
  appointment_too_soon: {
    status: 400,
    en: 'The appointment must be at least 24 hours ahead',
    ru: 'Встречу можно назначить не раньше чем через 24 часа',
  },
  appointment_outside_hours: {
    status: 400,
    en: 'The appointment must be between 09:00 and 20:00 Moscow time',
    ru: 'Встреча должна быть с 09:00 до 20:00 по московскому времени',
  },
  time_has_passed: {
    status: 400,
    en: 'This time has passed. Propose another',
    ru: 'Это время уже прошло. Предложите другое',
  },
  own_proposal: {
    status: 403,
    en: 'You have already agreed to this. The other side must answer',
    ru: 'Вы уже согласны с этим. Ответить должна другая сторона',
  },
  appointment_not_accepted: {
    status: 409,
    en: 'Both sides must accept the appointment first',
    ru: 'Сначала встречу должны принять обе стороны',
  },
  document_owed_by_another: {
    status: 403,
    en: 'Somebody else provides this document',
    ru: 'Этот документ предоставляет другой участник',
  },
  document_replaced: {
    status: 409,
    en: 'A newer file has been uploaded for this document',
    ru: 'Для этого документа уже загружен новый файл',
  },
  too_many_documents: {
    status: 409,
    en: 'One person can add at most 200 files to a deal',
    ru: 'Один участник может добавить в сделку не больше 200 файлов',
  },
} as const satisfies RefusalTable;
