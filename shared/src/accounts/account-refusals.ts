import type { RefusalTable } from '../http/refusal-table.ts';

export const accountRefusals = {
  wrong_code: {
    status: 400,
    en: 'The code is wrong or has expired. Check it, or ask for a new one',
    ru: 'Код неверный или устарел. Проверьте его или запросите новый',
  },
  email_domain_not_allowed: {
    status: 400,
    en: 'Addresses at this domain cannot sign in here',
    ru: 'С адреса в этом домене войти нельзя',
  },
  profile_incomplete: {
    status: 403,
    en: 'Add your name and phone to continue',
    ru: 'Укажите имя и телефон, чтобы продолжить',
  },
  account_suspended: { status: 403, en: 'Your account is suspended', ru: 'Ваш аккаунт заблокирован' },
  account_full: { status: 409, en: 'Your account is full', ru: 'В аккаунте закончилось место' },
  code_not_sent: {
    status: 503,
    en: 'We could not send the code. Try again in a minute',
    ru: 'Не удалось отправить код. Повторите через минуту',
  },
} as const satisfies RefusalTable;
