import type { Text } from '../language/language.ts';

export type RefusalTable = Readonly<Record<string, Text & { readonly status: number }>>;

export const commonRefusals = {
  invalid: { status: 400, en: 'Check what you entered', ru: 'Проверьте введённые данные' },
  unreadable_request: { status: 400, en: 'The request cannot be read', ru: 'Не удалось прочитать запрос' },
  signed_out: { status: 401, en: 'Sign in to continue', ru: 'Войдите, чтобы продолжить' },
  forbidden: { status: 403, en: 'You are not allowed to do this', ru: 'У вас нет прав на это действие' },
  not_found: { status: 404, en: 'Not found', ru: 'Не найдено' },
  wrong_state: {
    status: 409,
    en: 'This cannot be done now: the status has changed. Refresh the page',
    ru: 'Сейчас это невозможно: статус изменился. Обновите страницу',
  },
  too_large: { status: 413, en: 'The request is too large', ru: 'Слишком большой запрос' },
  idempotency_key_reused: {
    status: 422,
    en: 'This Idempotency-Key was already used for another request',
    ru: 'Этот Idempotency-Key уже использован для другого запроса',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many attempts. Try again later',
    ru: 'Слишком много попыток. Повторите позже',
  },
  internal: { status: 500, en: 'Something went wrong on our side', ru: 'Что-то пошло не так на нашей стороне' },
} as const satisfies RefusalTable;
