import type { Text } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';

export const problemTexts = {
  notFetched: ({ en, ru }: Text): Text => ({
    en: `The feed could not be fetched: ${en}`,
    ru: `Не удалось получить фид: ${ru}`,
  }),
  empty: { en: 'The reply was empty', ru: 'По адресу пришёл пустой ответ' },
  webPage: {
    en: 'The address gave a web page, not a feed. It may have changed, or may need a key',
    ru: 'По адресу открывается страница сайта, а не фид. Возможно, адрес изменился или нужен ключ',
  },
  notAFeed: {
    en: 'The reply is not a Yandex, Cian or Avito XML feed',
    ru: 'По адресу пришёл не XML-фид Яндекса, Циана или Авито',
  },
  brokenArchive: { en: 'the compressed reply is cut short or damaged', ru: 'сжатый ответ оборван или повреждён' },
  noOffers: {
    en: 'The feed has no offers of commercial premises',
    ru: 'В фиде нет ни одного предложения коммерческих помещений',
  },
  barred: {
    en: 'The account that the feed runs for is suspended',
    ru: 'Аккаунт, от имени которого работает фид, заблокирован',
  },
  stopped: {
    en: 'The run stopped before its end. The next one will do the rest',
    ru: 'Обновление прервалось. Остальное сделает следующее',
  },
  ourFault: {
    en: 'A fault of ours stopped the run. We will read the feed again',
    ru: 'Обновление прервалось из-за сбоя на нашей стороне. Мы прочитаем фид снова',
  },
  waits: ({ en, ru }: Text): Text => ({
    en: `${en}. Nothing changes until you confirm`,
    ru: `${ru}. Пока вы не подтвердите, ничего не изменится`,
  }),
  needAttention: (count: number): Text => ({
    en: `Offers that were not taken in full: ${formatNumber(count, 'en')}`,
    ru: `Предложений, принятых не полностью: ${formatNumber(count, 'ru')}`,
  }),
  keptByAnotherFeed: {
    en: 'Another of your feeds already keeps this listing',
    ru: 'Это объявление уже ведёт другой ваш фид',
  },
  belongsElsewhere: {
    en: 'Its listing and this feed have different holders. Move both into the same company',
    ru: 'У объявления и у фида разные владельцы. Перенесите их в одну компанию',
  },
  comesBack: {
    en: 'The offer is in the feed again, so its listing leaves the archive',
    ru: 'Предложение снова в фиде, поэтому объявление возвращается из архива',
  },
} as const;
