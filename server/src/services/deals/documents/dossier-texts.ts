import type { Texts } from '#shared/language/language';

export const dossierTexts = {
  title: { en: 'Deal dossier', ru: 'Досье сделки' },
  disclaimer: {
    en: 'This is a record of what was done in Kvadrat. It is not a signature or a contract.',
    ru: 'Это запись о действиях в сервисе «Квадрат». Она не является подписью или договором.',
  },
  madeAt: {
    en: (time: string) => `Made on ${time}. All times are Moscow time.`,
    ru: (time: string) => `Составлено ${time}. Время везде московское.`,
  },
  number: { en: 'Deal', ru: 'Сделка' },
  stage: { en: 'Stage', ru: 'Этап' },
  premises: { en: 'Premises', ru: 'Помещение' },
  sides: { en: 'Sides', ru: 'Стороны' },
  terms: { en: 'Terms', ru: 'Условия' },
  advertised: { en: 'Advertised', ru: 'В объявлении' },
  agreed: { en: 'Agreed', ru: 'Согласовано' },
  agreedBeforeCancelling: { en: 'Agreed before the deal was cancelled', ru: 'Было согласовано до отмены' },
  notAgreed: { en: 'No terms were agreed.', ru: 'Условия не согласованы.' },
  timeline: { en: 'Timeline', ru: 'Ход сделки' },
  documents: { en: 'Documents', ru: 'Документы' },
  noDocuments: { en: 'No documents were uploaded.', ru: 'Документы не загружались.' },
  attachment: { en: 'Attachment', ru: 'Вложение' },
  version: { en: 'version', ru: 'версия' },
  uploaded: { en: 'not reviewed', ru: 'не проверен' },
  accepted: { en: 'accepted', ru: 'принят' },
  returned: { en: 'returned', ru: 'возвращён' },
} as const satisfies Texts;
