export const curatorDealsTexts = {
  show: { en: 'Which deals to show', ru: 'Какие сделки показать' },
  all: { en: 'All', ru: 'Все' },
  waiting: { en: 'Waiting on me', ru: 'Ждут меня' },
  mine: { en: 'Mine', ru: 'Мои' },
  unassigned: { en: 'Unassigned', ru: 'Без куратора' },
  overdue: { en: 'Overdue', ru: 'Просрочены' },
  noDeals: { en: 'No such deals', ru: 'Таких сделок нет' },
  noDealsHint: { en: 'New ones appear here by themselves.', ru: 'Новые появятся здесь сами.' },
  noAgenda: { en: 'No meetings ahead', ru: 'Встреч пока нет' },
  noAgendaHint: {
    en: 'Signings and viewings in your deals appear here once both sides agree.',
    ru: 'Подписания и просмотры по вашим сделкам появятся здесь, когда стороны договорятся.',
  },
  signing: { en: 'Signing', ru: 'Подписание' },
  viewing: { en: 'Viewing', ru: 'Просмотр' },
  unconfirmed: { en: 'Waits for your confirmation', ru: 'Ждёт вашего подтверждения' },
  clash: { en: 'Clashes with another signing', ru: 'Пересекается с другим подписанием' },
};
