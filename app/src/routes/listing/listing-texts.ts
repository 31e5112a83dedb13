import type { Texts } from '#shared/language/language';
import { countRu } from '#shared/language/plural';

export const listingTexts = {
  premises: { en: 'Listing', ru: 'Объявление' },
  print: { en: 'Print version', ru: 'Версия для печати' },
  share: { en: 'Share', ru: 'Поделиться' },
  sample: { en: 'Sample', ru: 'Пример' },
  marketPosition: {
    en: (gap: number, count: number) =>
      `${gap === 0 ? 'at' : `${Math.abs(gap)}% ${gap < 0 ? 'below' : 'above'}`} the median of ${count} similar`,
    ru: (gap: number, count: number) =>
      `${gap === 0 ? 'на уровне' : `на ${Math.abs(gap)}\u00a0% ${gap < 0 ? 'ниже' : 'выше'}`} медианы ${countRu(count, 'похожего', 'похожих', 'похожих')}`,
  },
  description: { en: 'Description', ru: 'Описание' },
  nearby: { en: 'Similar premises nearby', ru: 'Похожие помещения рядом' },
  floorPlan: { en: 'Floor plan', ru: 'План помещения' },

  calculator: { en: 'Calculator', ru: 'Калькулятор' },
  colleagues: { en: 'A colleague of yours handles this listing.', ru: 'Это объявление ведёт ваш коллега.' },
  ask: { en: 'Ask', ru: 'Спросить' },
  startDeal: { en: 'Start deal', ru: 'Начать сделку' },
  dealHint: {
    en: 'It binds you to nothing. A curator checks the documents and guides you to the signing.',
    ru: 'Это ни к чему не обязывает. Куратор проверит документы и проведёт вас до подписания.',
  },
  edit: { en: 'Edit', ru: 'Изменить' },
  status: { en: 'Status', ru: 'Статус' },
  preview: { en: 'Seekers do not see this listing now.', ru: 'Сейчас это объявление не видно в поиске.' },
  published: { en: 'Published', ru: 'Опубликовано' },
  confirmed: { en: 'Offer confirmed', ru: 'Актуальность подтверждена' },

  report: { en: 'Report this listing', ru: 'Пожаловаться' },
  reportReason: { en: 'What is wrong?', ru: 'Что не так?' },
  reportText: { en: 'Details', ru: 'Подробности' },
  reportHint: { en: 'Only curators read this', ru: 'Это увидят только кураторы' },
  sendReport: { en: 'Send report', ru: 'Отправить жалобу' },
  reported: { en: 'Thank you. A curator will look at it', ru: 'Спасибо. Куратор рассмотрит жалобу' },

  atDesk: { en: 'Check or archive', ru: 'Проверить или снять' },

  restLater: {
    en: 'This is your saved card. The description and the other details need a connection.',
    ru: 'Это сохранённая карточка. Для описания и остальных сведений нужна сеть.',
  },
  gone: { en: 'No longer available', ru: 'Объявление недоступно' },
  goneText: {
    en: 'These premises were taken off the market, or the listing is being checked again.',
    ru: 'Помещение сняли с публикации, или объявление снова на проверке.',
  },
  toSearch: { en: 'Find other premises', ru: 'Найти другое помещение' },
} as const satisfies Texts;
