import { codeTexts } from '../../shared/accounts/code-texts';
import { commonTexts } from '../../shared/language/common-texts';

export const privacyTexts = {
  signIn: commonTexts.signIn,
  title: { en: 'Privacy and security', ru: 'Данные и безопасность' },
  confirmHeading: { en: 'Confirm that it is you', ru: 'Подтвердите, что это вы' },
  whyConfirm: {
    en: 'You signed in more than ten minutes ago, so this step needs a new code.',
    ru: 'Вы вошли больше десяти минут назад, поэтому для этого действия нужен новый код.',
  },
  email: { en: 'E-mail for signing in', ru: 'Почта для входа' },
  phone: { en: 'Phone for signing in', ru: 'Телефон для входа' },
  whyAdd: { en: 'We will send a code to check that it is yours.', ru: 'Пришлём код для проверки.' },
  whyChange: {
    en: 'We will send a code to the new one and tell the old one. Your other devices will be signed out.',
    ru: 'Пришлём код для проверки и предупредим по прежнему контакту. На других устройствах придётся войти заново.',
  },
  wayInSet: { en: 'You can now sign in with it', ru: 'Способ входа сохранён' },
  removeWayIn: { en: 'Remove this way to sign in', ru: 'Удалить этот способ входа' },
  removeQuestion: { en: 'Remove this way to sign in?', ru: 'Удалить способ входа?' },
  removeWarning: {
    en: (contact: string) => `${contact} will no longer open this account. Your other devices will be signed out.`,
    ru: (contact: string) =>
      `Войти в этот аккаунт через ${contact} больше не получится. На других устройствах придётся войти заново.`,
  },
  remove: { en: 'Remove', ru: 'Удалить' },
  wayInRemoved: { en: 'You can no longer sign in with it', ru: 'Способ входа удалён' },
  yourData: { en: 'Your data', ru: 'Ваши данные' },
  aboutExport: {
    en: 'One archive with your profile, listings, deals, messages, photos and documents.',
    ru: 'Один архив: профиль, объявления, сделки, переписка, фотографии и документы.',
  },
  export: { en: 'Download my data', ru: 'Скачать мои данные' },
  exporting: { en: 'Preparing the archive…', ru: 'Готовим архив…' },
  deletion: { en: 'Deleting your account', ru: 'Удаление аккаунта' },
  aboutDeletion: {
    en: 'You can delete your Kvadrat account here, in the app or on the web. It takes effect at once.',
    ru: 'Аккаунт в Квадрате можно удалить здесь: в приложении или на сайте. Удаление происходит сразу.',
  },
  goes: { en: 'What goes', ru: 'Что удалится' },
  whatGoes: {
    en: 'Your name, phone and e-mail; listings, photos and documents; favourites, searches, scenarios and your notes in shortlists. Unsigned deals are cancelled, and your messages in them are removed.',
    ru: 'Имя, телефон и почта; объявления, фотографии и документы; избранное, поиски, расчёты и ваши заметки в подборках. Неподписанные сделки отменятся, а ваши сообщения в них удалятся.',
  },
  stays: { en: 'What stays', ru: 'Что останется' },
  whatStays: {
    en: 'Signed deals, with their messages and documents: the other side needs them. You will no longer be able to open them, so download your data first. If the account is suspended, a one-way digest of its e-mail and phone is kept for a year, so that the suspension holds.',
    ru: 'Подписанные сделки с перепиской и документами: они нужны второй стороне. Открыть их вы уже не сможете, поэтому сначала скачайте свои данные. Если аккаунт заблокирован, мы год храним необратимый отпечаток его почты и телефона, чтобы блокировка продолжала действовать.',
  },
  signInFirst: {
    en: 'Sign in to download your data or delete your account.',
    ru: 'Войдите, чтобы скачать свои данные или удалить аккаунт.',
  },
  delete: { en: 'Delete my account', ru: 'Удалить аккаунт' },
  deleting: { en: 'Deleting…', ru: 'Удаляем…' },
  deleteQuestion: { en: 'Delete your account?', ru: 'Удалить аккаунт?' },
  deleteWarning: {
    en: (contact: string) =>
      `The account ${contact} and its listings will be deleted, and unsigned deals cancelled. This cannot be undone.`,
    ru: (contact: string) =>
      `Аккаунт ${contact} и его объявления будут удалены, неподписанные сделки отменены. Восстановить их не получится.`,
  },
  deleted: { en: 'Your account has been deleted', ru: 'Аккаунт удалён' },
  deleteForGood: { en: 'Delete for good', ru: 'Удалить навсегда' },
};

export const waysInTexts = {
  title: { en: 'Ways to sign in', ru: 'Способы входа' },
  email: { en: 'E-mail', ru: 'Почта' },
  phone: { en: 'Phone', ru: 'Телефон' },
  emailGain: {
    en: 'For mail about deals, and in case you lose the number',
    ru: 'Для писем о сделках и на случай потери номера',
  },
  phoneGain: { en: 'To sign in with a code by SMS', ru: 'Чтобы входить по коду из СМС' },
  phoneNeeded: { en: 'Needed to publish listings', ru: 'Нужен, чтобы публиковать объявления' },
  add: { en: 'Add', ru: 'Добавить' },
  change: { en: 'Change', ru: 'Изменить' },
};

export const proofTexts = {
  ...codeTexts,
  back: commonTexts.back,
  confirm: { en: 'Confirm', ru: 'Подтвердить' },
  sendTo: { en: (to: string) => `Send a code to ${to}`, ru: (to: string) => `Код на ${to}` },
};

export const signInListTexts = {
  title: { en: 'Where you are signed in', ru: 'Где выполнен вход' },
  thisDevice: { en: 'This device', ru: 'Это устройство' },
  unknownDevice: { en: 'Unknown device', ru: 'Неизвестное устройство' },
  since: { en: 'Signed in', ru: 'Вход' },
  lastSeen: { en: 'Last active', ru: 'Активность' },
  end: { en: 'Sign out', ru: 'Выйти' },
  ended: { en: 'That device has been signed out', ru: 'Вход на другом устройстве завершён' },
  advice: {
    en: 'If you do not recognise a device, sign it out, then change the password of your mailbox or check your SIM card with your carrier.',
    ru: 'Если устройство вам незнакомо, выйдите на нём, затем смените пароль от почты или проверьте SIM-карту у оператора.',
  },
};
