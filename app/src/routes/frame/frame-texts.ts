import { countEn, countRu } from '#shared/language/plural';

export const frameTexts = {
  sections: { en: 'Sections', ru: 'Разделы' },
  search: { en: 'Search', ru: 'Поиск' },
  favourites: { en: 'Favourites', ru: 'Избранное' },
  inbox: { en: 'Inbox', ru: 'События' },
  account: { en: 'My account', ru: 'Кабинет' },
  curator: { en: 'Curator', ru: 'Куратор' },
  listPremises: { en: 'List premises', ru: 'Разместить' },
  unread: {
    en: (count: number): string => countEn(count, 'unread', 'unread'),
    ru: (count: number): string => countRu(count, 'новое', 'новых', 'новых'),
  },
};
