import { planningTexts } from '../../shared/thread/planning-texts';

export const agendaTexts = {
  ...planningTexts,
  days: { en: 'Days', ru: 'Дни' },
  today: { en: 'Today', ru: 'Сегодня' },
  map: { en: 'The day’s meetings on a map', ru: 'Встречи дня на карте' },
  allToCalendar: { en: 'Add all to the calendar', ru: 'Добавить всё в календарь' },
  empty: { en: 'Nothing is planned', ru: 'Встреч пока нет' },
  emptyHint: {
    en: 'Viewings and signings appear here, with addresses, phones and a map.',
    ru: 'Здесь появятся просмотры и подписания: с адресами, телефонами и картой.',
  },
  viewing: { en: 'Viewing', ru: 'Просмотр' },
  signing: { en: 'Signing', ru: 'Подписание' },
  awaited: { en: 'Not agreed yet', ru: 'Ещё не согласовано' },
  answer: { en: 'Waits for your answer', ru: 'Ждёт вашего ответа' },
  call: { en: 'Call', ru: 'Позвонить' },
  route: { en: 'Directions', ru: 'Маршрут' },
  calendar: { en: 'Add to calendar', ru: 'В календарь' },
  unsent: { en: 'Notes that are not in a shortlist yet', ru: 'Заметки ещё не в подборке' },
  checklist: { en: 'Checklist', ru: 'Чек-лист' },
};
