import type { BulkAction } from '#shared/cabinet/cabinet-api';
import type { Text } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { commonTexts } from '../../shared/language/common-texts';

export const cabinetTexts = {
  ...commonTexts,
  title: { en: 'My listings', ru: 'Мои объявления' },
  sections: { en: 'Sections', ru: 'Разделы' },
  listings: { en: 'Listings', ru: 'Список' },
  requests: { en: 'Requests', ru: 'Заявки' },
  statistics: { en: 'Statistics', ru: 'Статистика' },
  add: { en: 'Add premises', ru: 'Разместить' },
  import: { en: 'Import', ru: 'Импорт' },
  search: { en: 'Title or address', ru: 'Название или адрес' },
  searchWithIds: { en: 'Title, address or your ID', ru: 'Название, адрес или ваш ID' },
  status: { en: 'Status', ru: 'Статус' },
  all: { en: 'All', ru: 'Все' },
  selectAll: {
    en: (count: number) => `Select all ${formatNumber(count, 'en')}`,
    ru: (count: number) => `Выбрать все: ${formatNumber(count, 'ru')}`,
  },
  selected: {
    en: (count: number) => `Selected: ${formatNumber(count, 'en')}`,
    ru: (count: number) => `Выбрано: ${formatNumber(count, 'ru')}`,
  },
  export: { en: 'Export', ru: 'Выгрузить' },
  template: { en: 'Template', ru: 'Шаблон' },
  emptyTitle: { en: 'No listings yet', ru: 'Объявлений пока нет' },
  emptyText: {
    en: 'Add premises one by one, or bring them all from a table or a feed.',
    ru: 'Размещайте помещения по одному или загрузите все сразу из таблицы или фида.',
  },
  noMatches: { en: 'No listing matches', ru: 'Ничего не нашлось' },
  showAll: { en: 'Show all', ru: 'Показать все' },
  needs: { en: 'Needs:', ru: 'Дополните:' },
  confirmationDue: { en: 'Confirm that it is still on offer', ru: 'Подтвердите, что предложение в силе' },
  more: { en: 'More about', ru: 'Подробнее:' },
  listing: { en: 'Listing', ru: 'Объявление' },
  copy: { en: 'Make a copy', ru: 'Сделать копию' },
  copied: { en: 'The copy is saved as a draft', ru: 'Копия сохранена в черновиках' },
  open: { en: 'Open', ru: 'Открыть' },
  ownerReport: { en: 'Owner’s report', ru: 'Отчёт собственнику' },

  select: { en: 'Select', ru: 'Выбрать' },
  area: { en: 'Area', ru: 'Площадь' },
  price: { en: 'Price', ru: 'Цена' },
  perM2: { en: 'Per m²', ru: 'За м²' },
  changed: { en: 'Changed', ru: 'Изменено' },

  changePrice: { en: 'Change the price', ru: 'Изменить цену' },
  changePrices: { en: 'Change prices', ru: 'Изменить цены' },
  newPrice: { en: 'New price', ru: 'Новая цена' },
  newRent: { en: 'New monthly rent', ru: 'Новая ставка за месяц' },
  staysInSearch: {
    en: 'The listings stay in search at their present prices until a curator agrees to the new ones.',
    ru: 'Объявления остаются в поиске по прежним ценам, пока куратор не одобрит новые.',
  },
  publishedPrices: { en: 'The published prices', ru: 'Опубликованные цены' },
  lower: { en: 'Lower', ru: 'Снизить' },
  raise: { en: 'Raise', ru: 'Поднять' },
  byPercent: { en: 'By how much', ru: 'На сколько' },
  rounds: { en: 'Round the new prices', ru: 'Округлить новые цены' },
  andMore: { en: (count: number) => `And ${count} more`, ru: (count: number) => `И ещё ${count}` },
  sendPrices: { en: 'Send to a curator', ru: 'Отправить куратору' },
  pricesSent: {
    en: (count: number) => `New prices sent to a curator: ${count}`,
    ru: (count: number) => `Новые цены отправлены куратору: ${count}`,
  },
  priceKept: { en: 'The price stays as it is published', ru: 'Цена останется прежней' },
  priceWaits: { en: 'New terms wait for a curator', ru: 'Новые условия ждут куратора' },
  priceRefused: {
    en: (reason: string) => `New terms refused: ${reason}`,
    ru: (reason: string) => `Новые условия отклонены: ${reason}`,
  },

  working: { en: 'Working…', ru: 'Выполняем…' },
  doneCount: { en: (count: number) => `Done: ${count}`, ru: (count: number) => `Готово: ${count}` },
  untitled: { en: 'Untitled', ru: 'Без названия' },

  last30Days: { en: 'The last 30 days', ru: 'За 30 дней' },
  views: { en: 'Views', ru: 'Просмотры' },
  favourites: { en: 'Favourites', ru: 'В избранном' },
  incoming: { en: 'Incoming requests', ru: 'Входящие заявки' },
  noRequests: {
    en: 'None are open. When somebody starts a deal on your premises, it shows here.',
    ru: 'Открытых заявок нет. Когда по вашему помещению начнут сделку, она появится здесь.',
  },
};

export const actionNames: Record<BulkAction, Text> = {
  submit: { en: 'Submit', ru: 'На проверку' },
  confirm: { en: 'Confirm', ru: 'Актуально' },
  archive: { en: 'Archive', ru: 'В архив' },
  delete: commonTexts.delete,
};
