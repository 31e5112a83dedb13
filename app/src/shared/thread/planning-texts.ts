/** The names of the screens that several others link to. */
export const planningTexts = {
  conversations: { en: 'Conversations and deals', ru: 'Переписка и сделки' },
  agenda: { en: 'Agenda', ru: 'Расписание' },
};
