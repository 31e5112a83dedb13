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
  no_phone_sign_in: {
    status: 400,
    en: 'Signing in by phone is not set up here',
    ru: 'Вход по телефону здесь не настроен',
  },
  number_unreachable: {
    status: 400,
    en: 'We cannot send an SMS to this number. Check it, or use your e-mail',
    ru: 'На этот номер не удаётся отправить СМС. Проверьте его или используйте почту',
  },
  wrong_authenticator_code: {
    status: 400,
    en: 'The code is wrong or has been used. Enter the next one that the app shows',
    ru: 'Код неверный или уже использован. Введите следующий код из приложения',
  },
  way_in_taken: {
    status: 409,
    en: 'It already opens another account, and accounts are not merged. Sign in to that one, and change it there or delete the account',
    ru: 'Этот способ входа уже занят другим аккаунтом. Объединить их нельзя: войдите в тот аккаунт и смените способ входа или удалите его',
  },
  way_in_suspended: {
    status: 409,
    en: 'It belonged to a suspended account, and cannot be added',
    ru: 'Этот способ входа принадлежал заблокированному аккаунту, добавить его нельзя',
  },
  last_way_in: {
    status: 409,
    en: 'This is your only way to sign in. Add another first',
    ru: 'Это ваш единственный способ входа. Сначала добавьте другой',
  },
  way_in_holds_role: {
    status: 409,
    en: 'Your curator’s role is tied to it. Ask the operator to move the role first',
    ru: 'К этому способу входа привязана роль куратора. Сначала попросите администратора перенести её',
  },
  confirmation_needed: {
    status: 403,
    en: 'Confirm that it is you with a new code',
    ru: 'Подтвердите новым кодом, что это вы',
  },
  second_factor_due: {
    status: 403,
    en: 'Enter the code from your authenticator app to continue',
    ru: 'Введите код из приложения-аутентификатора, чтобы продолжить',
  },
  consent_due: {
    status: 403,
    en: 'The consent to data processing has changed. Accept the new one to continue',
    ru: 'Согласие на обработку данных изменилось. Примите новое, чтобы продолжить',
  },
  consent_changed: {
    status: 409,
    en: 'The consent has just changed. Read it again',
    ru: 'Текст согласия только что изменился. Прочитайте его ещё раз',
  },
  phone_not_proved: {
    status: 403,
    en: 'To publish, first confirm your phone under Privacy and security',
    ru: 'Чтобы публиковать объявления, подтвердите телефон в разделе «Данные и безопасность»',
  },
  profile_incomplete: {
    status: 403,
    en: 'Add your name and phone to continue',
    ru: 'Укажите имя и телефон, чтобы продолжить',
  },
  account_suspended: { status: 403, en: 'Your account is suspended', ru: 'Ваш аккаунт заблокирован' },
  account_full: { status: 409, en: 'Your account is full', ru: 'В аккаунте закончилось место' },
  sms_used_up: {
    status: 429,
    en: 'No more codes can go by SMS today. Use your e-mail, or try tomorrow',
    ru: 'Сегодня отправить код по СМС больше не получится. Используйте почту или повторите завтра',
  },
  code_not_sent: {
    status: 503,
    en: 'We could not send the code. Try again in a minute',
    ru: 'Не удалось отправить код. Повторите через минуту',
  },
} as const satisfies RefusalTable;
