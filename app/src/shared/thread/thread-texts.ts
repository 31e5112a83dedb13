import type { Text } from '#shared/language/language';

export const threadTexts = {
  messages: { en: 'Messages', ru: 'Сообщения' },
  earlier: { en: 'Show earlier', ru: 'Показать более ранние' },
  invite: {
    en: 'Say hello: who you are, and what you need the premises for.',
    ru: 'Напишите первым: кто вы и для чего вам помещение.',
  },
  you: { en: 'You', ru: 'Вы' },
  note: { en: 'Private note', ru: 'Заметка для кураторов' },
  message: { en: 'Message', ru: 'Сообщение' },
  attach: { en: 'Attach a file', ru: 'Прикрепить файл' },
  uploading: { en: 'Uploading', ru: 'Загружаем' },
  send: { en: 'Send', ru: 'Отправить' },
  onlyCurators: { en: 'Only curators will see it', ru: 'Увидят только кураторы' },
};

export const OPENING_LINES: Text[] = [
  { en: 'Hello! Are the premises still available?', ru: 'Здравствуйте! Помещение ещё свободно?' },
  { en: 'When could I see them?', ru: 'Когда можно посмотреть?' },
];
