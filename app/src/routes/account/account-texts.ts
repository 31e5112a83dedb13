import { planningTexts } from '../../shared/thread/planning-texts';
import { commonTexts } from '../../shared/language/common-texts';

export const accountTexts = {
  title: { en: 'My account', ru: 'Кабинет' },
  invite: { en: 'Your premises and deals live here', ru: 'Здесь будут ваши объявления и сделки' },
  inviteText: {
    en: 'Sign in to list premises and follow each deal to its signing.',
    ru: 'Войдите, чтобы размещать помещения и вести сделки до подписания.',
  },
  consentDue: {
    en: 'The consent to data processing has changed. Accept the new one to go on.',
    ru: 'Согласие на обработку данных изменилось. Примите новое, чтобы продолжить.',
  },
  finishProfile: {
    en: 'Add your name and phone to save premises and make deals.',
    ru: 'Укажите имя и телефон, чтобы сохранять помещения и вести сделки.',
  },
  continue: { en: 'Continue', ru: 'Продолжить' },
  suspended: { en: 'Your account is suspended', ru: 'Ваш аккаунт заблокирован' },
  submissions: { en: 'My submissions', ru: 'Мои объявления' },
  noSubmissions: {
    en: 'Selling or letting premises? A curator checks your listing and publishes it.',
    ru: 'Продаёте или сдаёте помещение? Куратор проверит объявление и опубликует его.',
  },
  newSubmission: { en: 'New submission', ru: 'Разместить помещение' },
  deals: { en: 'My deals', ru: 'Мои сделки' },
  noDeals: {
    en: 'Open a listing and tap Start deal. Each stage will show here.',
    ru: 'Откройте объявление и нажмите «Начать сделку». Здесь будет виден каждый этап.',
  },
  allSubmissions: { en: 'All submissions', ru: 'Все объявления' },
  allDeals: { en: 'All deals', ru: 'Все сделки' },
  premises: { en: 'My premises', ru: 'Мои помещения' },
  haveLease: { en: 'Add a lease that you already have', ru: 'Добавить действующий договор аренды' },
  more: { en: 'More', ru: 'Ещё' },
  ...planningTexts,
  savedSearches: { en: 'Saved searches', ru: 'Сохранённые поиски' },
  buildings: { en: 'My buildings', ru: 'Мои здания' },
  scenarios: { en: 'Saved scenarios', ru: 'Мои расчёты' },
  import: { en: 'Import listings', ru: 'Загрузка объявлений из файла' },
  tools: { en: 'For agencies and building owners', ru: 'Для агентств и владельцев зданий' },
  team: { en: 'Company', ru: 'Компания' },
  notifications: { en: 'Notifications', ru: 'Уведомления' },
  privacy: { en: 'Privacy and security', ru: 'Данные и безопасность' },
  help: { en: 'Help', ru: 'Помощь' },
  settings: { en: 'Settings', ru: 'Настройки' },
  language: { en: 'Language', ru: 'Язык' },
  theme: { en: 'Theme', ru: 'Тема' },
  signOut: { en: 'Sign out', ru: 'Выйти' },
  signOutQuestion: { en: 'Sign out?', ru: 'Выйти из аккаунта?' },
  signOutWarning: {
    en: 'Unsent drafts and saved copies will be removed from this device.',
    ru: 'Неотправленные черновики и сохранённые копии будут удалены с этого устройства.',
  },
};

export const profileTexts = {
  save: commonTexts.save,
  profile: { en: 'Profile', ru: 'Профиль' },
  editProfile: { en: 'Edit profile', ru: 'Изменить профиль' },
  saved: { en: 'Profile saved', ru: 'Профиль сохранён' },
};

export const themeNames = {
  system: { en: 'Automatic', ru: 'Авто' },
  light: { en: 'Light', ru: 'Светлая' },
  dark: { en: 'Dark', ru: 'Тёмная' },
};

export const languageNames = { ru: 'Русский', en: 'English' };
