import type { Closure } from '#shared/conversations/conversation';
import type { Text } from '#shared/language/language';

export const conversationTexts = {
  title: { en: 'Conversation', ru: 'Переписка' },
  ask: { en: 'Ask about the premises', ru: 'Вопрос о помещении' },
  privacy: {
    en: 'This is not a deal, and commits nobody. Curators read it only if it is reported or becomes a deal.',
    ru: 'Это ещё не сделка, и она ни к чему не обязывает. Кураторы прочитают переписку, только если на неё пожалуются или начнётся сделка.',
  },
  reported: {
    en: 'You can read this conversation while a report on it is open.',
    ru: 'Переписка видна вам, пока жалоба на неё не закрыта.',
  },
  viewing: { en: 'Arrange a viewing', ru: 'На просмотр' },
  offerViewing: { en: 'Propose a viewing', ru: 'Предложить просмотр' },
  wantsViewing: { en: 'Hello! I would like to see the premises.', ru: 'Здравствуйте! Хочу посмотреть помещение.' },
  hours: { en: 'Viewing hours', ru: 'Часы показов' },
  startDeal: { en: 'Start deal', ru: 'Начать сделку' },
  startTitle: { en: 'Start a deal?', ru: 'Начать сделку?' },
  startWarning: {
    en: 'The conversation and its viewing go into the deal, where curators can read them.',
    ru: 'Переписка и просмотр перейдут в сделку, и их увидят кураторы.',
  },
  more: { en: 'More actions', ru: 'Другие действия' },
  report: { en: 'Report the other side', ru: 'Пожаловаться на другую сторону' },
  block: { en: 'Block', ru: 'Заблокировать' },
  unblock: { en: 'Unblock', ru: 'Разблокировать' },
  blockWarning: {
    en: 'You will not be able to write to each other about any listing, and your viewings will be called off. Deals already open go on.',
    ru: 'Вы не сможете писать друг другу ни по одному объявлению, а просмотры отменятся. Открытые сделки продолжатся.',
  },
};

export const closureTexts: Record<Closure, Text> = {
  listing_archived: { en: 'The listing is no longer available.', ru: 'Объявление снято с публикации.' },
  account_closed: { en: 'One side’s account is no longer active.', ru: 'Аккаунт одной из сторон больше не действует.' },
  blocked: { en: 'This conversation is blocked.', ru: 'Переписка заблокирована.' },
};
