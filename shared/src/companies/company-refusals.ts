import type { RefusalTable } from '../http/refusal-table.ts';

export const companyRefusals = {
  last_admin: {
    status: 409,
    en: 'A company needs an admin. Make somebody else one first',
    ru: 'Компании нужен администратор. Сначала назначьте другого',
  },
  company_has_members: {
    status: 409,
    en: 'Remove the other members before closing the company',
    ru: 'Чтобы закрыть компанию, сначала исключите остальных сотрудников',
  },
  too_many_companies: {
    status: 409,
    en: 'One person can be in 10 companies at most',
    ru: 'Можно состоять не больше чем в 10 компаниях',
  },
  team_full: {
    status: 409,
    en: 'A company can have 500 members and invitations at most',
    ru: 'В компании может быть не больше 500 сотрудников и приглашений',
  },
  already_member: { status: 409, en: 'This person is already in the team', ru: 'Этот человек уже в команде' },
  not_a_member: {
    status: 409,
    en: 'This person is not in the team, or their account is suspended',
    ru: 'Этого человека нет в команде, или его аккаунт заблокирован',
  },
  invitation_not_found: {
    status: 404,
    en: 'This invitation was withdrawn, or is for somebody else. Sign in with the e-mail or phone that it names',
    ru: 'Приглашение отозвано или адресовано не вам. Войдите с почтой или телефоном, на которые оно оформлено',
  },
  invitation_expired: {
    status: 410,
    en: 'This invitation has expired. Ask the company for a new one',
    ru: 'Срок приглашения истёк. Попросите компанию отправить новое',
  },
  deal_with_company: {
    status: 409,
    en: 'You have an open deal on this company’s listing. Finish or cancel it before joining',
    ru: 'У вас открыта сделка по объявлению этой компании. Завершите или отмените её, прежде чем вступать',
  },
  deal_with_colleague: {
    status: 409,
    en: 'A colleague has an open deal on one of these listings. Finish or cancel it first',
    ru: 'У вашего коллеги открыта сделка по одному из этих объявлений. Сначала завершите или отмените её',
  },
  company_documents_needed: {
    status: 409,
    en: 'Add a document that shows your right to act for the company',
    ru: 'Добавьте документ, который подтверждает ваши полномочия в компании',
  },
  too_many_company_documents: {
    status: 409,
    en: 'A company can have 10 documents. Remove one to add another',
    ru: 'У компании может быть не больше 10 документов. Удалите один, чтобы добавить новый',
  },
  company_changed: {
    status: 409,
    en: 'The company has changed since you opened it. Read it again',
    ru: 'Данные компании изменились, пока вы их читали. Посмотрите ещё раз',
  },
} as const satisfies RefusalTable;
