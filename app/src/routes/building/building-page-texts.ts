import type { Texts } from '#shared/language/language';

export const buildingPageTexts = {
  building: { en: 'Building', ru: 'Здание' },
  share: { en: 'Share', ru: 'Поделиться' },
  about: { en: 'About the building', ru: 'О здании' },
  matching: { en: 'Match your search', ru: 'Подходят под ваш поиск' },
  others: { en: 'Other units', ru: 'Другие помещения' },
  units: { en: 'Units', ru: 'Помещения' },
  unpublished: { en: 'Not published yet', ru: 'Ещё не опубликованы' },
  addUnit: { en: 'Add a unit', ru: 'Добавить помещение' },
  gone: { en: 'Nothing is on offer in this building now', ru: 'В этом здании сейчас нет свободных помещений' },
  toSearch: { en: 'Go to Search', ru: 'Перейти к поиску' },

  draft: {
    en: 'A curator reviews the building together with its first unit. Seekers see it after that.',
    ru: 'Куратор проверит здание вместе с первым помещением. После этого оно появится в поиске.',
  },
  hidden: {
    en: 'Seekers see the building while one of its units is published.',
    ru: 'Здание видно в поиске, пока в нём есть опубликованное помещение.',
  },
  inReview: { en: 'Changes wait for a curator', ru: 'Изменения ждут проверки' },
  returned: { en: 'The curator returned the changes', ru: 'Куратор вернул изменения' },
  meanwhile: { en: 'Meanwhile seekers see the earlier version.', ru: 'Пока в поиске видна прежняя версия.' },
  withdraw: { en: 'Discard the changes', ru: 'Отменить изменения' },
  withdrawTitle: { en: 'Go back to the published version?', ru: 'Вернуть опубликованную версию?' },
  approve: { en: 'Approve', ru: 'Одобрить' },
  approved: { en: 'The changes are published', ru: 'Изменения опубликованы' },
  return: { en: 'Return', ru: 'Вернуть' },
  returnTitle: { en: 'Return the changes?', ru: 'Вернуть изменения?' },
  remark: { en: 'What to put right', ru: 'Что нужно исправить' },
  delete: { en: 'Delete the building', ru: 'Удалить здание' },
  deleteTitle: { en: 'Delete the building?', ru: 'Удалить здание?' },

  mine: { en: 'My buildings', ru: 'Мои здания' },
  add: { en: 'Add a building', ru: 'Добавить здание' },
  none: { en: 'Several units at one address?', ru: 'Несколько помещений по одному адресу?' },
  noneText: {
    en: 'Describe the building once, and give each unit only its floor, area and price.',
    ru: 'Опишите здание один раз, а для каждого помещения укажите только этаж, площадь и цену.',
  },
} as const satisfies Texts;
