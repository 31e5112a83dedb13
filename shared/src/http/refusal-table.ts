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
  database_unavailable: {
    status: 503,
    en: 'The database cannot be reached right now. Try again in a minute',
    ru: 'База данных временно недоступна. Повторите через минуту',
  },
  files_unavailable: {
    status: 503,
    en: 'Photos and documents cannot be reached right now. Try again in a minute',
    ru: 'Хранилище фотографий и документов временно недоступно. Повторите через минуту',
  },
  storage_full: {
    status: 503,
    en: 'Nothing can be saved right now: the server’s storage is full or read-only. Try again later',
    ru: 'Сейчас не получается сохранить: хранилище сервера заполнено или закрыто для записи. Повторите позже',
  },
  internal: { status: 500, en: 'Something went wrong on our side', ru: 'Что-то пошло не так на нашей стороне' },
} as const satisfies RefusalTable;
