export const signInTexts = {
  title: { en: 'Sign in', ru: 'Вход' },
  heading: { en: 'Sign in or create an account', ru: 'Войдите или создайте аккаунт' },
  why: {
    en: 'Save premises, list your own and make deals with a curator. No password: we e-mail you a code.',
    ru: 'Сохраняйте помещения, размещайте свои и ведите сделки с куратором. Пароль не нужен: пришлём код на почту.',
  },
  email: { en: 'E-mail', ru: 'Электронная почта' },
  sendCode: { en: 'Send code', ru: 'Получить код' },
  checkMail: { en: 'Check your mail', ru: 'Проверьте почту' },
  sentTo: { en: 'We sent a 6-digit code to', ru: 'Мы отправили код из 6 цифр на' },
  longSentTo: {
    en: 'Enter the 16-digit code from the latest mail to',
    ru: 'Введите код из 16 цифр из последнего письма на',
  },
  whyLong: {
    en: 'Many codes have been asked for lately, so this one is longer than usual.',
    ru: 'Код часто запрашивали, поэтому он длиннее обычного.',
  },
  code: { en: 'Code', ru: 'Код из письма' },
  signIn: { en: 'Sign in', ru: 'Войти' },
  sendAgain: { en: 'Send a new code', ru: 'Отправить новый код' },
  sentAgain: { en: 'A new code is on its way', ru: 'Новый код отправлен' },
  latestWorks: { en: 'Use the code from the latest mail', ru: 'Введите код из последнего письма' },
  changeEmail: { en: 'Change e-mail', ru: 'Изменить почту' },
  demoHint: {
    en: 'This demo sends no mail. The code is printed in the terminal where the server runs.',
    ru: 'Демоверсия не отправляет писем. Код появится в терминале, где запущен сервер.',
  },
};

export const profileSetupTexts = {
  title: { en: 'Profile setup', ru: 'Настройка профиля' },
  heading: { en: 'Tell us who you are', ru: 'Давайте познакомимся' },
  why: {
    en: 'Your phone and e-mail are never public. The other side of a deal sees them once the owner accepts the request.',
    ru: 'Телефон и почта не публикуются. Другая сторона сделки увидит их, когда собственник примет заявку.',
  },
  consent: {
    en: 'I consent to the processing of my personal data',
    ru: 'Даю согласие на обработку персональных данных',
  },
  policy: { en: 'Privacy policy', ru: 'Политика обработки данных' },
  terms: { en: 'Terms of use', ru: 'Условия использования' },
  finish: { en: 'Continue', ru: 'Продолжить' },
};
