import { planningTexts } from '../../shared/thread/planning-texts';

export const inboxTexts = {
  ...planningTexts,
  title: { en: 'Inbox', ru: 'События' },
  invite: { en: 'Never miss your move', ru: 'Не пропустите свой ход' },
  empty: { en: 'Nothing new', ru: 'Пока ничего нового' },
  purpose: {
    en: 'Review results, deal requests, messages and new matches for your searches come here.',
    ru: 'Сюда приходят итоги проверки, заявки на сделки, сообщения и новые объявления по вашим поискам.',
  },
  readAll: { en: 'Mark all read', ru: 'Прочитать все' },
  unread: { en: 'Unread', ru: 'Не прочитано' },
  settings: { en: 'Notification settings', ru: 'Настройки уведомлений' },
  unsubscribe: { en: 'Unsubscribe', ru: 'Отписаться' },
  askUnsubscribe: { en: 'Stop these mails?', ru: 'Больше не присылать такие письма?' },
  stillInInbox: { en: 'You will still see them in the inbox.', ru: 'Уведомления в приложении останутся.' },
  unsubscribed: { en: 'You are unsubscribed', ru: 'Вы отписались' },
};
