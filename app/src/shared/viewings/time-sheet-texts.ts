export const timeSheetTexts = {
  signing: { en: 'Propose appointment', ru: 'Время и место подписания' },
  viewing: { en: 'Propose a viewing', ru: 'Время и место просмотра' },
  book: { en: 'Book a viewing', ru: 'Запись на просмотр' },
  ownTime: { en: 'Propose another time', ru: 'Предложить другое время' },
  rules: {
    en: 'A full day ahead or later, between 09:00 and 20:00 Moscow time.',
    ru: 'Не раньше чем через сутки, с 09:00 до 20:00 по Москве.',
  },
  replacesProposed: {
    en: (time: string) => `This replaces the time now proposed, ${time}.`,
    ru: (time: string) => `Сейчас предложено ${time}. Новое время заменит это предложение.`,
  },
  viewingIsOff: {
    en: (time: string) => `This calls off the viewing agreed for ${time}.`,
    ru: (time: string) => `Просмотр, согласованный на ${time}, отменится.`,
  },
  signingIsOff: {
    en: (time: string) => `This calls off the signing agreed for ${time}.`,
    ru: (time: string) => `Подписание, согласованное на ${time}, отменится.`,
  },
  replacesConfirmed: {
    en: 'This calls off the confirmed signing. The deal goes back to the documents check until the new time is confirmed; the premises stay reserved.',
    ru: 'Подтверждённое подписание отменится. Сделка вернётся к проверке документов, пока не подтвердят новое время; бронь сохранится.',
  },
  date: { en: 'Date', ru: 'Дата' },
  time: { en: 'Time', ru: 'Время' },
  place: { en: 'Place', ru: 'Место' },
  address: { en: 'Address', ru: 'Адрес' },
  office: { en: 'Curator’s office', ru: 'Офис куратора' },
  premises: { en: 'At the premises', ru: 'В помещении' },
  propose: { en: 'Propose', ru: 'Предложить' },
};
