import { codeTexts } from '../../shared/accounts/code-texts';

export const signInTexts = {
  ...codeTexts,
  title: { en: 'Sign in', ru: 'Вход' },
  heading: { en: 'Sign in or create an account', ru: 'Войдите или создайте аккаунт' },
  why: {
    en: 'Save premises, list your own and make deals with a curator. No password: we e-mail you a code.',
    ru: 'Сохраняйте помещения, размещайте свои и ведите сделки с куратором. Пароль не нужен: пришлём код на почту.',
  },
  whyBySms: {
    en: 'Save premises, list your own and make deals with a curator. No password: we send you a code by SMS.',
    ru: 'Сохраняйте помещения, размещайте свои и ведите сделки с куратором. Пароль не нужен: пришлём код по СМС.',
  },
  usePhone: { en: 'Use a phone number', ru: 'По номеру телефона' },
  useEmail: { en: 'Use an e-mail', ru: 'По электронной почте' },
  checkSms: { en: 'Check your messages', ru: 'Введите код из СМС' },
  changePhone: { en: 'Change number', ru: 'Изменить номер' },
  checkMail: { en: 'Check your mail', ru: 'Проверьте почту' },
  whyLong: {
    en: 'Many codes have been asked for lately, so this one is longer than usual.',
    ru: 'Код часто запрашивали, поэтому он длиннее обычного.',
  },
  signIn: { en: 'Sign in', ru: 'Войти' },
  changeEmail: { en: 'Change e-mail', ru: 'Изменить почту' },
  demoHint: {
    en: 'This demo sends no mail or SMS. The code is printed in the terminal where the server runs.',
    ru: 'Демоверсия не отправляет писем и СМС. Код появится в терминале, где запущен сервер.',
  },
};

export const profileSetupTexts = {
  title: { en: 'Profile setup', ru: 'Настройка профиля' },
  heading: { en: 'Tell us who you are', ru: 'Давайте познакомимся' },
  why: {
    en: 'Your phone and e-mail are never public. The other side of a deal sees them once the request is accepted.',
    ru: 'Телефон и почта не публикуются. Другая сторона сделки увидит их, когда заявка будет принята.',
  },
  consent: {
    en: 'I consent to the processing of my personal data',
    ru: 'Даю согласие на обработку персональных данных',
  },
  consentText: { en: 'Read the consent', ru: 'Текст согласия' },
  consentTitle: { en: 'Consent', ru: 'Согласие' },
  consentHeading: { en: 'The consent has changed', ru: 'Мы обновили согласие' },
  whyAgain: {
    en: 'Read the new consent to data processing, and accept it to go on with your listings and deals.',
    ru: 'Прочитайте новое согласие на обработку данных и примите его, чтобы и дальше работать с объявлениями и сделками.',
  },
  leave: { en: 'Download my data or delete my account', ru: 'Скачать данные или удалить аккаунт' },
  hadAccount: {
    en: 'This number starts a new account. If you have one already, sign in by e-mail and add the number there.',
    ru: 'С этим номером создаётся новый аккаунт. Если он у вас уже есть, войдите по почте и добавьте номер там.',
  },
  useOld: { en: 'I already have an account', ru: 'У меня уже есть аккаунт' },
  addNumber: {
    en: 'Sign in by e-mail, and add the number under Privacy and security',
    ru: 'Войдите по почте и добавьте номер в разделе «Данные и безопасность»',
  },
  policy: { en: 'Privacy policy', ru: 'Политика обработки данных' },
  terms: { en: 'Terms of use', ru: 'Условия использования' },
  finish: { en: 'Continue', ru: 'Продолжить' },
};

export const secondFactorTexts = {
  enrol: { en: 'Protect your curator’s account', ru: 'Защитите аккаунт куратора' },
  whyEnrol: {
    en: 'Curators sign in with a second code, from an authenticator app such as Yandex Key or Google Authenticator. Scan this picture with it.',
    ru: 'Кураторам для входа нужен второй код — из приложения-аутентификатора, например Яндекс Ключа или Google Authenticator. Отсканируйте в нём эту картинку.',
  },
  picture: { en: 'QR picture for the authenticator', ru: 'QR-код для аутентификатора' },
  openApp: { en: 'Open in the app on this phone', ru: 'Открыть в приложении на этом телефоне' },
  key: { en: 'Or enter this key by hand:', ru: 'Или введите ключ вручную:' },
  verify: { en: 'One more step', ru: 'Остался один шаг' },
  whyVerify: {
    en: 'Enter the code that your authenticator app shows for Kvadrat.',
    ru: 'Введите код для Kvadrat из приложения-аутентификатора.',
  },
  code: { en: 'Code from the authenticator', ru: 'Код из аутентификатора' },
  lost: { en: 'Lost it? The site’s operator can reset it.', ru: 'Потеряли доступ? Его сбросит администратор сайта.' },
  finish: { en: 'Continue', ru: 'Продолжить' },
  signOut: { en: 'Use another account', ru: 'Войти в другой аккаунт' },
};
