import type { Texts } from '#shared/language/language';

export const queueTexts = {
  queue: { en: 'Submissions, oldest first', ru: 'Заявки, сначала давние' },
  rechecks: { en: 'Published, with new evidence', ru: 'Новые документы' },
  waits: { en: (span: string) => `waiting ${span}`, ru: (span: string) => `ждёт ${span}` },
  resubmitted: { en: 'resubmitted', ru: 'повторно' },
  takenBy: { en: (name: string) => `Taken by ${name}`, ru: (name: string) => `Проверяет ${name}` },
  empty: { en: 'The queue is empty', ru: 'Очередь пуста' },
  emptyText: { en: 'New submissions appear here by themselves.', ru: 'Новые заявки появятся здесь автоматически.' },
  choose: { en: 'Choose a submission', ru: 'Выберите заявку' },
  chooseText: {
    en: 'After each decision the next one opens by itself.',
    ru: 'После каждого решения следующая откроется сама.',
  },
  start: { en: 'Open the oldest', ru: 'Открыть самую давнюю' },
  keyApprove: { en: 'approve', ru: 'опубликовать' },
  keyReturn: { en: 'return', ru: 'вернуть' },
  keySave: { en: 'save', ru: 'сохранить' },
  keyTicks: { en: 'ticks', ru: 'отметки' },
  keyEvidence: { en: 'evidence', ru: 'документ' },
  keyMove: { en: 'down, up', ru: 'ниже, выше' },
  keyNext: { en: 'next free', ru: 'следующая' },
} as const satisfies Texts;
