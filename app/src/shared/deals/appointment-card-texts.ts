export const appointmentCardTexts = {
  signing: { en: 'Signing', ru: 'Подписание' },
  viewing: { en: 'Viewing', ru: 'Просмотр' },
  noneYet: {
    en: 'Propose a time and a place. The other side accepts, and the curator confirms.',
    ru: 'Предложите время и место. Другая сторона примет их, а куратор подтвердит.',
  },
  proposedBy: { en: (who: string) => `proposed by the ${who}`, ru: (who: string) => `предложил ${who}` },
  proposedByYou: { en: 'proposed by you', ru: 'предложили вы' },
  agreed: { en: 'Both sides agreed', ru: 'Стороны согласны' },
  stoodIn: {
    en: (who: string) => `${who}: the curator agreed for them`,
    ru: (who: string) => `${who}: согласие дал куратор`,
  },
  confirmed: { en: 'Confirmed by the curator', ru: 'Подтверждено куратором' },
  passed: { en: 'This time has passed', ru: 'Это время прошло' },
  clash: {
    en: (time: string) => `Clashes with another signing on ${time}`,
    ru: (time: string) => `Пересекается с другим подписанием: ${time}`,
  },
  propose: { en: 'Propose appointment', ru: 'Предложить встречу' },
  another: { en: 'Propose another', ru: 'Другое время' },
  accept: { en: 'Accept', ru: 'Принять' },
  acceptForThem: { en: 'Accept on their behalf', ru: 'Принять за них' },
  decline: { en: 'Decline', ru: 'Отказаться' },
  confirm: { en: 'Confirm', ru: 'Подтвердить' },
  agenda: { en: 'Agenda', ru: 'Расписание' },
  calendar: { en: 'Add to calendar', ru: 'В календарь' },
};
