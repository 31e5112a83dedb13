import { SYNC_EVERY_HOURS, type FeedCount } from '#shared/feeds/feed';
import type { Text } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { countEn, countRu } from '#shared/language/plural';

const [en, ru] = [(count: number) => formatNumber(count, 'en'), (count: number) => formatNumber(count, 'ru')];

export const feedTexts = {
  feeds: { en: 'Feeds', ru: 'Фиды' },
  feed: { en: 'Feed', ru: 'Фид' },
  connectTitle: { en: 'Connect a feed', ru: 'Подключите фид' },
  connectAnother: { en: 'Connect another feed', ru: 'Подключить ещё один фид' },
  connectText: {
    en: `The same XML that your CRM gives Cian, Avito or Yandex. We read it every ${SYNC_EVERY_HOURS} hours.`,
    ru: `Тот же XML, который ваша CRM отдаёт Циану, Авито или Яндексу. Мы читаем его каждые ${SYNC_EVERY_HOURS} часа.`,
  },
  address: { en: 'The feed’s address', ru: 'Адрес фида' },
  connect: { en: 'Connect', ru: 'Подключить' },
  whatHappens: { en: 'What happens next', ru: 'Что будет дальше' },
  published: { en: (count: number) => `Published: ${en(count)}`, ru: (count: number) => `Опубликовано: ${ru(count)}` },

  reading: { en: 'Reading the feed…', ru: 'Читаем фид…' },
  writing: { en: 'Updating listings', ru: 'Обновляем объявления' },
  progress: {
    en: (done: number, total: number) => `${en(done)} of ${en(total)}`,
    ru: (done: number, total: number) => `${ru(done)} из ${ru(total)}`,
  },
  mayLeave: { en: 'You may leave this screen: it carries on.', ru: 'Экран можно закрыть: работа продолжится.' },
  upToDate: { en: 'Up to date', ru: 'Фид обновлён' },
  failed: { en: 'The feed was not updated', ru: 'Не удалось обновить фид' },
  failedText: { en: 'Your listings stay as they are.', ru: 'Объявления остаются как есть.' },
  paused: { en: 'Paused', ru: 'На паузе' },
  pausedText: {
    en: 'We do not read it, so its listings need confirming by hand.',
    ru: 'Мы его не читаем, поэтому объявления нужно подтверждать вручную.',
  },
  lastSynced: { en: 'Last updated', ru: 'Обновлён' },
  nextSync: { en: 'Next reading', ru: 'Следующее чтение' },
  syncNow: { en: 'Update now', ru: 'Обновить сейчас' },

  held: { en: 'This update waits for you', ru: 'Обновление ждёт вашего решения' },
  heldText: {
    en: 'Nothing has changed yet. If this is a fault in the export, mend it in your CRM and update again.',
    ru: 'Пока ничего не изменилось. Если это ошибка выгрузки, исправьте её в CRM и обновите фид.',
  },
  andMore: { en: (count: number) => `and ${en(count)} more`, ru: (count: number) => `и ещё ${ru(count)}` },
  line: { en: 'Line', ru: 'Строка' },
  apply: { en: 'That is right, apply', ru: 'Всё верно, применить' },
  applyQuestion: { en: 'Apply this update?', ru: 'Применить обновление?' },

  listings: { en: 'Its listings', ru: 'Объявления из фида' },
  myListings: { en: 'My listings', ru: 'Мои объявления' },
  settings: { en: 'Connection', ru: 'Подключение' },
  company: { en: 'Company', ru: 'Компания' },
  changeAddress: { en: 'Change the address', ru: 'Изменить адрес' },
  pause: { en: 'Pause', ru: 'Приостановить' },
  resume: { en: 'Resume', ru: 'Возобновить' },
  moveTo: { en: (name: string) => `Move to ${name}`, ru: (name: string) => `Передать: ${name}` },
  moveQuestion: {
    en: (name: string) => `Move the feed to ${name}?`,
    ru: (name: string) => `Передать фид компании ${name}?`,
  },
  moveText: {
    en: 'It cannot be taken back. Move its listings into the company too, on the team’s screen.',
    ru: 'Вернуть его будет нельзя. Его объявления тоже перенесите в компанию на экране команды.',
  },
  move: { en: 'Move', ru: 'Передать' },
  disconnect: { en: 'Disconnect', ru: 'Отключить' },
  disconnectQuestion: { en: 'Disconnect this feed?', ru: 'Отключить этот фид?' },
  disconnectText: {
    en: (name: string) => `${name}. Its listings stay, but are no longer updated or confirmed.`,
    ru: (name: string) => `${name}. Объявления останутся, но перестанут обновляться и подтверждаться.`,
  },

  attention: { en: 'Need attention', ru: 'Требуют внимания' },
  attentionText: {
    en: 'Something in these offers was not taken. Mend it in your CRM, or in the draft.',
    ru: 'В этих предложениях что-то не принято. Исправьте это в CRM или в самом черновике.',
  },
  updateAll: {
    en: (count: number) => `Answer “Yes” to all ${en(count)}`,
    ru: (count: number) => `Ответить «Да» на все: ${ru(count)}`,
  },
  updateAllQuestion: {
    en: (count: number) => `Update ${countEn(count, 'listing')} from these offers?`,
    ru: (count: number) => `Обновить ${countRu(count, 'объявление', 'объявления', 'объявлений')} по этим предложениям?`,
  },
  update: { en: 'Update', ru: 'Обновить' },
  history: { en: 'History', ru: 'История' },
  noChanges: { en: 'No changes', ru: 'Без изменений' },
};

export const promises: Text[] = [
  { en: 'New offers go to a curator with their photos.', ru: 'Новые предложения уходят куратору вместе с фото.' },
  {
    en: 'A new price is checked while the listing stays in search.',
    ru: 'Пока проверяют новую цену, объявление остаётся в поиске.',
  },
  {
    en: 'An offer that has gone is archived, unless it has an open deal.',
    ru: 'Пропавшее предложение уходит в архив, если по нему нет открытой сделки.',
  },
  {
    en: 'If the feed breaks, nothing changes, and we tell you.',
    ru: 'Если фид сломается, ничего не изменится, а мы вам сообщим.',
  },
];

export const countNames: Record<FeedCount, Text> = {
  new: { en: 'New, sent to review', ru: 'Новые, отправлены на проверку' },
  repriced: { en: 'New prices', ru: 'Новые цены' },
  changed: { en: 'Changed', ru: 'Изменены' },
  incomplete: { en: 'Drafts to complete', ru: 'Нужно дополнить' },
  archived: { en: 'Archived', ru: 'Убраны в архив' },
  keptForDeals: { en: 'Gone, but in a deal', ru: 'Пропали, но идёт сделка' },
  unchanged: { en: 'Unchanged', ru: 'Без изменений' },
  skipped: { en: 'Skipped', ru: 'Пропущены' },
};
