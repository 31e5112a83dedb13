import type { Texts } from '#shared/language/language';

export const returnTexts = {
  heading: { en: 'What must the owner fix?', ru: 'Что нужно исправить?' },
  templates: { en: 'Templates', ru: 'Шаблоны' },
  remark: { en: 'Remark', ru: 'Замечание' },
  hint: { en: 'The owner sees it on the submission.', ru: 'Автор увидит его в своей заявке.' },
  readsIn: {
    en: 'They use the app in Russian, so templates are added in Russian.',
    ru: 'У него приложение на английском, поэтому шаблоны вставляются по-английски.',
  },
  addField: { en: 'Add a note to a field', ru: 'Добавить замечание к полю' },
  remove: { en: (field: string) => `Remove the note: ${field}`, ru: (field: string) => `Убрать замечание: ${field}` },
  send: { en: 'Send back', ru: 'Вернуть автору' },
  done: {
    en: (title: string) => `Sent back to the owner: ${title}`,
    ru: (title: string) => `Возвращено автору: ${title}`,
  },
} as const satisfies Texts;
