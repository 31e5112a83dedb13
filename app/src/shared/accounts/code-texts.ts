export const codeTexts = {
  email: { en: 'E-mail', ru: 'Электронная почта' },
  phone: { en: 'Mobile number', ru: 'Мобильный телефон' },
  sendCode: { en: 'Send code', ru: 'Получить код' },
  sentTo: { en: 'We sent a 6-digit code to', ru: 'Мы отправили код из 6 цифр на' },
  longSentTo: {
    en: 'Enter the 16-digit code from the latest mail to',
    ru: 'Введите код из 16 цифр из последнего письма на',
  },
  code: { en: 'Code', ru: 'Код из письма' },
  smsCode: { en: 'Code', ru: 'Код из СМС' },
  sendAgain: { en: 'Send a new code', ru: 'Отправить новый код' },
  sendAgainIn: {
    en: (seconds: number) => `New code in ${seconds} s`,
    ru: (seconds: number) => `Новый код через ${seconds} с`,
  },
  sentAgain: { en: 'A new code is on its way', ru: 'Новый код отправлен' },
  latestWorks: { en: 'Use the code from the latest mail', ru: 'Введите код из последнего письма' },
};
