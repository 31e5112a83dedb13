import type { RefusalTable } from '../http/refusal-table.ts';

export const conversationRefusals = {
  own_question: { status: 403, en: 'This listing is your own', ru: 'Это ваше объявление' },
  conversation_blocked: {
    status: 403,
    en: 'Messages between you and the other side are blocked',
    ru: 'Переписка с другой стороной заблокирована',
  },
  conversation_closed: {
    status: 409,
    en: 'This conversation is closed: the listing or an account is no longer active',
    ru: 'Переписка закрыта: объявление снято или аккаунт больше не действует',
  },
  conversation_moved: {
    status: 409,
    en: 'This conversation has become a deal, and goes on there',
    ru: 'Переписка стала сделкой и продолжается в ней',
  },
  slot_taken: {
    status: 409,
    en: 'This time is not free. Choose another',
    ru: 'Это время недоступно. Выберите другое',
  },
} as const satisfies RefusalTable;
