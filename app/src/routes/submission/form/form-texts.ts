import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';

export const formTexts = {
  newListing: { en: 'New listing', ru: 'Новое объявление' },
  editListing: { en: 'Edit listing', ru: 'Редактирование' },
  titleExample: { en: 'Corner shop by the metro', ru: 'Магазин у метро, 1-я линия' },
  descriptionHint: {
    en: 'At least 30 characters. Leave out phones and links: seekers write to you in the app.',
    ru: 'Не меньше 30 символов. Телефоны и ссылки не нужны: вам напишут в приложении.',
  },
  chooseOne: { en: 'Choose one', ru: 'Выберите вариант' },
  floorHint: { en: 'A basement is −1', ru: 'Подвал: −1' },

  rent: { en: 'Rent', ru: 'Арендная ставка' },
  rentUnit: { en: 'Rent is given', ru: 'Ставка указана' },
  month: { en: 'per month', ru: 'за месяц' },
  m2_month: { en: 'per m² a month', ru: 'за м²/мес' },
  m2_year: { en: 'per m² a year', ru: 'за м²/год' },
  areaFirst: { en: 'Enter the area to give the rent per m²', ru: 'Укажите площадь, чтобы задать ставку за м²' },
  seekersSee: { en: 'Seekers will see', ru: 'В объявлении' },
  allIn: { en: 'all-in', ru: 'всё включено' },

  optional: { en: 'Optional', ru: 'По желанию' },
  optionalHint: {
    en: 'Seekers filter by these facts. What you skip shows as “not stated”.',
    ru: 'По этим параметрам ищут. Пропущенное будет показано как «не указано».',
  },
  noBuilding: { en: 'None: separate premises', ru: 'Нет, отдельное помещение' },
  offer: { en: 'Parts and moving in', ru: 'Деление на блоки и дата въезда' },
  offerer: { en: 'Owner or agent', ru: 'Собственник или агент' },
  costs: { en: 'Costs and terms', ru: 'Платежи и условия' },
  fittings: { en: 'Power, ceiling and features', ru: 'Мощность, потолки, оснащение' },
  building: { en: 'Building and cadastre', ru: 'Здание и кадастр' },
  tenant: { en: 'Sitting tenant', ru: 'Действующий арендатор' },
  filled: {
    en: (count: number, of: number) => `${count} of ${of}`,
    ru: (count: number, of: number) => `${count} из ${of}`,
  },

  remark: { en: 'Curator', ru: 'Куратор' },
  returned: { en: 'The curator returned this listing', ru: 'Куратор вернул объявление' },
  archived: { en: 'Why the curator archived it', ru: 'Почему куратор снял объявление' },
  markedFields: {
    en: (count: number) => `See ${countEn(count, 'remark')} on the fields below.`,
    ru: (count: number) => `Ниже у полей — ${countRu(count, 'замечание', 'замечания', 'замечаний')}.`,
  },
  otherTab: { en: 'This draft is open in another tab', ru: 'Черновик открыт в другой вкладке' },
  otherTabText: { en: 'All that you typed here is there too.', ru: 'Всё, что вы ввели здесь, перенесено туда.' },
  continueHere: { en: 'Continue here', ru: 'Продолжить здесь' },
  restored: {
    en: 'Restored what you typed on this device.',
    ru: 'Восстановили то, что вы вводили на этом устройстве.',
  },
  unfinished: {
    en: 'You can continue what you began on this device:',
    ru: 'Можно продолжить начатое на этом устройстве:',
  },
  untitled: { en: 'Untitled', ru: 'Без названия' },
  discard: { en: 'Discard', ru: 'Сбросить' },
  discardTitle: { en: 'Discard the unsaved changes?', ru: 'Сбросить несохранённые изменения?' },
  locked: {
    en: 'A listing in review or in the archive cannot be changed. Make it a draft first.',
    ru: 'Объявление на проверке или в архиве изменить нельзя. Сначала верните его в черновики.',
  },
  toStatus: { en: 'Open its status', ru: 'Открыть статус' },
  signedOut: { en: 'Sign in to open your listing', ru: 'Войдите, чтобы открыть своё объявление' },
  notFound: { en: 'There is no such listing among yours', ru: 'Среди ваших объявлений такого нет' },
  toAccount: { en: 'My submissions', ru: 'Мои объявления' },

  saveDraft: { en: 'Save draft', ru: 'Сохранить черновик' },
  submit: { en: 'Submit', ru: 'Отправить' },
  saved: { en: 'Draft saved', ru: 'Черновик сохранён' },
  savedOnDevice: { en: 'Saved on this device', ru: 'Сохранено на этом устройстве' },
  sent: { en: 'Sent to a curator', ru: 'Отправлено куратору' },
  unchanged: { en: 'Nothing has changed', ru: 'Изменений нет' },
  offline: {
    en: 'Submit needs a connection. What you type is kept on this device.',
    ru: 'Для отправки нужна сеть. Всё введённое хранится на этом устройстве.',
  },
  photosPending: {
    en: 'Some photos are not uploaded yet. Wait, retry or remove them',
    ru: 'Не все фото загружены. Подождите, повторите загрузку или удалите их',
  },
  clashTitle: { en: 'Replace what was changed elsewhere?', ru: 'Заменить изменённое на другом устройстве?' },
  clashWarning: {
    en: (labels: string[]) => `Changed both here and elsewhere: “${labels.join('”, “')}”.`,
    ru: (labels: string[]) => `Изменено и здесь, и там: «${labels.join('», «')}».`,
  },
  sendMine: { en: 'Send mine', ru: 'Отправить моё' },
  placeTitle: { en: 'The pin is somewhere else', ru: 'Точка стоит в другом месте' },
  distantAddress: {
    en: (named: string, near: string) => `The address names ${named}, but the pin is in or near ${near}.`,
    ru: (named: string, near: string) => `В адресе — ${named}, а ближайший к точке населённый пункт — ${near}.`,
  },
  distantCity: {
    en: (named: string, near: string) => `The city is ${named}, but the pin is in or near ${near}.`,
    ru: (named: string, near: string) => `В поле «Город» — ${named}, а ближайший к точке населённый пункт — ${near}.`,
  },
  sendAnyway: { en: 'Submit anyway', ru: 'Всё равно отправить' },
  reviseTitle: { en: 'Send the changes to review?', ru: 'Отправить изменения на проверку?' },
  reviseWarning: {
    en: 'The listing will be hidden from search until a curator approves the new version.',
    ru: 'Объявление пропадёт из поиска, пока куратор не одобрит новую версию.',
  },
  ticksLost: {
    en: (names: string[]) => `These ticks will be dropped until they are checked again: “${names.join('”, “')}”.`,
    ru: (names: string[]) => `До новой проверки пропадут отметки: «${names.join('», «')}».`,
  },
  onlyTerms: {
    en: 'Only the money terms differ: “Change the price” on the status screen would keep it in search.',
    ru: 'Вы меняете только цену и платежи: кнопка «Изменить цену» на экране статуса оставит объявление в поиске.',
  },
  revise: { en: 'Send to review', ru: 'Отправить на проверку' },
} as const satisfies Texts;
