import type { Texts } from '#shared/language/language';

export const evidenceTexts = {
  heading: { en: 'Documents for the curator', ru: 'Документы для куратора' },
  hint: {
    en: 'Only you and curators see them. Seekers see what a curator verified by them. PDF or image, up to 20 MB.',
    ru: 'Их видите только вы и кураторы. В объявлении появится отметка о том, что проверено. PDF или изображение до 20 МБ.',
  },
  attach: { en: 'Attach', ru: 'Приложить' },
  remove: { en: 'Remove', ru: 'Удалить' },
  removeTitle: { en: 'Remove this document?', ru: 'Удалить документ?' },
  uploading: { en: 'Uploading', ru: 'Загрузка' },
  tooLarge: { en: 'The file is larger than 20 MB', ru: 'Файл больше 20 МБ' },
} as const satisfies Texts;
