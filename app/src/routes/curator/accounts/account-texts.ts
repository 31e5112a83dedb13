import type { Texts } from '#shared/language/language';

export const accountTexts = {
  account: { en: 'Account', ru: 'Аккаунт' },
  email: { en: 'E-mail', ru: 'Почта' },
  phone: { en: 'Phone', ru: 'Телефон' },
  since: { en: 'Joined', ru: 'Регистрация' },
  standing: {
    en: (date: string, count: string) => `Joined ${date} · published: ${count}`,
    ru: (date: string, count: string) => `С нами с ${date} · опубликовано: ${count}`,
  },
  suspended: { en: 'Suspended', ru: 'Заблокирован' },
  curator: { en: 'Curator', ru: 'Куратор' },
  history: { en: 'History', ru: 'История' },
  did_suspend: { en: 'Suspended', ru: 'Заблокирован' },
  did_restore: { en: 'Suspension lifted', ru: 'Разблокирован' },
  did_end_sign_ins: { en: 'Signed out everywhere', ru: 'Сеансы завершены' },

  suspend: { en: 'Suspend', ru: 'Заблокировать' },
  suspendTitle: { en: 'Suspend this account?', ru: 'Заблокировать аккаунт?' },
  suspendMessage: {
    en: 'Its listings are archived and its unsigned deals cancelled. Lifting the suspension does not bring them back.',
    ru: 'Объявления уйдут в архив, неподписанные сделки отменятся. Разблокировка их не вернёт.',
  },
  reason: { en: 'Reason, which the person sees', ru: 'Причина, её увидит пользователь' },
  restore: { en: 'Lift the suspension', ru: 'Разблокировать' },
  endSignIns: { en: 'End sign-ins', ru: 'Завершить сеансы' },
  endSignInsTitle: { en: 'Sign this account out on every device?', ru: 'Завершить сеансы на всех устройствах?' },

  findLabel: { en: 'Find by the whole e-mail address or phone', ru: 'Найти по полному адресу почты или телефону' },
  find: { en: 'Find', ru: 'Найти' },
  suspendedList: { en: 'Suspended accounts', ru: 'Заблокированные аккаунты' },
  noneSuspended: { en: 'Nobody is suspended', ru: 'Блокировок нет' },
  noneSuspendedText: {
    en: 'Open an account from a report or a submission, or find it here.',
    ru: 'Аккаунт можно открыть из жалобы или заявки либо найти здесь.',
  },
  notFound: { en: 'No account has this address or phone', ru: 'Аккаунта с такой почтой или телефоном нет' },
  notFoundText: { en: 'Check its spelling.', ru: 'Проверьте, нет ли опечатки.' },
} as const satisfies Texts;
