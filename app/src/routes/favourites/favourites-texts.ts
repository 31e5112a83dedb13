import type { Texts } from '#shared/language/language';

export const favouritesTexts = {
  title: { en: 'Favourites', ru: 'Избранное' },
  empty: { en: 'Save premises to compare later.', ru: 'Сохраняйте помещения, чтобы сравнить их позже.' },
  emptyText: {
    en: 'Tap the heart on a listing. We will tell you if its price drops.',
    ru: 'Нажмите на сердце в объявлении. Мы сообщим, если цена снизится.',
  },
  guestText: {
    en: 'Sign in, and your favourites will be on all your devices.',
    ru: 'Войдите, и избранное будет на всех ваших устройствах.',
  },
  toSearch: { en: 'Find premises', ru: 'Найти помещение' },
  gone: { en: 'No longer available', ru: 'Больше недоступно' },
  beingChecked: {
    en: 'A curator is checking it again. It will be back here once approved.',
    ru: 'Объявление снова проверяет куратор. После одобрения оно вернётся сюда.',
  },
  askRemove: { en: 'Remove from Favourites?', ru: 'Убрать из избранного?' },
  remove: { en: 'Remove', ru: 'Удалить' },
  shortlists: { en: 'Shortlists', ru: 'Подборки' },
  compare: { en: 'Compare', ru: 'Сравнить' },
  cancel: { en: 'Cancel', ru: 'Отмена' },
  choose: { en: 'Add to comparison', ru: 'Добавить к сравнению' },
  chooseHint: {
    en: (most: number) => `Choose 2 to ${most} listings`,
    ru: (most: number) => `Выберите от 2 до ${most} объявлений`,
  },
} as const satisfies Texts;
