import type { Texts } from '#shared/language/language';

export const settingsTexts = {
  title: { en: 'Notifications', ru: 'Уведомления' },
  device: { en: 'Push on this device', ru: 'Пуши на этом устройстве' },
  on: { en: 'On', ru: 'Включены' },
  off: {
    en: 'Learn of replies and offers at once, even when Kvadrat is closed.',
    ru: 'Узнавайте об ответах и предложениях сразу, даже когда Квадрат закрыт.',
  },
  turnOn: { en: 'Turn on', ru: 'Включить' },
  turnOff: { en: 'Turn off', ru: 'Выключить' },
  blockedInApp: {
    en: 'Allow notifications in the phone’s settings.',
    ru: 'Разрешите уведомления в настройках телефона.',
  },
  blockedInBrowser: {
    en: 'Your browser blocks them. Allow notifications in this site’s settings, by the address bar.',
    ru: 'Браузер их блокирует. Разрешите уведомления в настройках сайта, рядом с адресной строкой.',
  },
  openSettings: { en: 'Open settings', ru: 'Открыть настройки' },
  notInApp: { en: 'This version of the app cannot receive them.', ru: 'Эта версия приложения их не получает.' },
  notInBrowser: {
    en: 'This browser cannot receive them. On an iPhone, choose Share, then Add to Home Screen, and open Kvadrat from there.',
    ru: 'Этот браузер их не получает. На iPhone нажмите «Поделиться», затем «На экран „Домой“» и откройте Квадрат оттуда.',
  },
  topic: { en: 'Tell me about', ru: 'О чём сообщать' },
  push: { en: 'Push', ru: 'Пуш' },
  mail: { en: 'E-mail', ru: 'Почта' },
  advice: {
    en: 'Everything reaches the inbox. What you have read there is not sent again.',
    ru: 'В «События» приходит всё. О прочитанном мы повторно не сообщаем.',
  },
  showsDetails: { en: 'Show messages and prices', ru: 'Показывать текст сообщений и цены' },
  detailsHint: { en: 'Anyone can read them on your lock screen.', ru: 'Они будут видны на заблокированном экране.' },
  quietHours: { en: 'Quiet hours', ru: 'Тихие часы' },
  quietHint: { en: 'Pushes wait until they end.', ru: 'Пуши придут, когда они закончатся.' },
  zone: { en: (zone: string) => `Time zone: ${zone}`, ru: (zone: string) => `Часовой пояс: ${zone}` },
  from: { en: 'From', ru: 'С' },
  to: { en: 'Until', ru: 'До' },
  unsaved: { en: 'Save the changes', ru: 'Сохранить изменения' },
} as const satisfies Texts;
