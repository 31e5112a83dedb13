import type { Texts } from '#shared/language/language';
import { countEn, countRu } from '#shared/language/plural';

export const reviewTexts = {
  submission: { en: 'Submission', ru: 'Заявка' },
  approve: { en: 'Approve', ru: 'Опубликовать' },
  return: { en: 'Return', ru: 'Вернуть' },
  approved: { en: (title: string) => `Published: ${title}`, ru: (title: string) => `Опубликовано: ${title}` },
  archive: { en: 'Archive with a reason', ru: 'В архив с указанием причины' },
  next: { en: 'Open the next', ru: 'К следующей' },
  toQueue: { en: 'To the queue', ru: 'К очереди' },
  newVersion: {
    en: 'The owner has sent a new version since you opened this one.',
    ru: 'Пока заявка была открыта, автор прислал новую версию.',
  },
  seeNewVersion: { en: 'Review the new version', ru: 'Проверить новую версию' },
  seeAsItIs: { en: 'Look at it as it is now', ru: 'Посмотреть, как теперь' },
  lateEvidence: { en: 'The owner has attached another document.', ru: 'Автор приложил ещё один документ.' },
  seeLateEvidence: { en: 'Open the new document', ru: 'Открыть новый документ' },
  newEvidence: { en: 'New', ru: 'Новый' },
  withdrawn: { en: 'The owner has withdrawn this submission', ru: 'Автор отозвал эту заявку' },
  takenBy: {
    en: (name: string, time: string) => `Taken by ${name} until ${time}. You can still decide.`,
    ru: (name: string, time: string) => `До ${time} заявку проверяет ${name}. Вы тоже можете принять решение.`,
  },
  newBuilding: { en: 'New building', ru: 'Новое здание' },
  approvedTogether: {
    en: 'Approving the unit also publishes this.',
    ru: 'Оно будет опубликовано вместе с помещением.',
  },
  description: { en: 'Description', ru: 'Описание' },
  place: { en: 'On the map', ru: 'На карте' },
  main: { en: 'Main facts', ru: 'Основное' },
  costs: { en: 'Costs and terms', ru: 'Платежи и условия' },
  premises: { en: 'Premises', ru: 'Помещение' },
  building: { en: 'Building', ru: 'Здание' },
  tenant: { en: 'Sitting tenant', ru: 'Арендатор' },
  notStated: { en: 'Not stated', ru: 'Не указано' },

  changedSinceReturn: { en: 'What changed since it was sent back', ru: 'Что изменилось после возврата' },
  changedSinceApproval: { en: 'What changed since publication', ru: 'Что изменилось после публикации' },
  changedSinceArchive: { en: 'What changed since it was turned down', ru: 'Что изменилось после отклонения' },
  nothingChanged: { en: 'Nothing was changed', ru: 'Ничего не изменилось' },
  newDocument: { en: 'New document', ru: 'Новый документ' },
  notChanged: { en: 'not changed', ru: 'не исправлено' },
  asked: { en: (remark: string) => `Remark: “${remark}”`, ru: (remark: string) => `Замечание: «${remark}»` },
  askedOverall: {
    en: (remark: string) => `General remark: “${remark}”`,
    ru: (remark: string) => `Общее замечание: «${remark}»`,
  },
  reordered: { en: 'reordered', ru: 'изменён порядок' },
  added: { en: 'Added', ru: 'Добавлено' },
  removed: { en: 'Removed', ru: 'Удалено' },
  earlierRemarks: { en: 'Earlier remarks', ru: 'Прежние замечания' },

  checks: { en: 'What was checked', ru: 'Что проверено' },
  checksHint: {
    en: 'Tick only what you verified: seekers see each tick with its date.',
    ru: 'Отмечайте только то, что проверили: каждая отметка видна в объявлении с датой.',
  },
  old: { en: 'old', ru: 'устарело' },
  renew: { en: 'Renew', ru: 'Обновить' },
  saveTicks: { en: 'Save ticks', ru: 'Сохранить отметки' },
  ticksSaved: { en: (title: string) => `Ticks saved: ${title}`, ru: (title: string) => `Отметки сохранены: ${title}` },
  evidence: { en: 'Evidence', ru: 'Документы' },
  noEvidence: { en: 'The owner has attached no documents.', ru: 'Автор не приложил документов.' },

  agent: { en: 'Agent', ru: 'Агент' },
  owner: { en: 'Owner', ru: 'Собственник' },

  takenDown: { en: 'Taken down by a curator', ru: 'Снято куратором' },
  takenDownWithOwner: { en: 'Taken down when its owner was suspended', ru: 'Снято при блокировке автора' },
  openReports: { en: 'Open reports', ru: 'Открытые жалобы' },

  flags: { en: 'Worth a look', ru: 'Обратите внимание' },
  duplicate: { en: 'Possible duplicate', ru: 'Возможный дубль' },
  price_outlier: { en: 'Unusual price', ru: 'Необычная цена' },
  contacts_in_text: { en: 'Contacts in the text', ru: 'Контакты в тексте' },
  far_from_address: { en: 'The pin is far from the address', ru: 'Точка далеко от адреса' },
  houseIsAway: {
    en: (house: string, metres: string) => `On the map, ${house} is ${metres} m from the pin.`,
    ru: (house: string, metres: string) => `На карте дом «${house}» стоит в ${metres} м от точки.`,
  },
  understated_walk: { en: 'The metro is further than stated', ru: 'Метро дальше, чем указано' },
  walkIs: {
    en: (station: string, stated: number, minutes: number) =>
      `${station}: ${stated} min stated, about ${minutes} min on foot by the map.`,
    ru: (station: string, stated: number, minutes: number) =>
      `${station}: указано ${stated} мин, по карте около ${minutes} мин пешком.`,
  },
  manual_pin: { en: 'Pin placed by hand', ru: 'Точка поставлена вручную' },
  cadastral_number: { en: 'same cadastral number', ru: 'тот же кадастровый номер' },
  samePlace: {
    en: (metres: number) => `${metres}\u00a0m away, same floor and area`,
    ru: (metres: number) => `${metres}\u00a0м, тот же этаж и площадь`,
  },
  photo: { en: 'same photo', ru: 'то же фото' },
  sameOwner: { en: 'same owner', ru: 'тот же автор' },
  otherOwner: { en: 'another owner', ru: 'другой автор' },
  againstMedian: {
    en: (own: string, median: string, count: number) =>
      `${own} against a median of ${median} for ${countEn(count, 'similar listing')}.`,
    ru: (own: string, median: string, count: number) =>
      `${own} при медиане ${median} у ${countRu(count, 'похожего', 'похожих', 'похожих')}.`,
  },
  m2: { en: 'It looks like the price of one m².', ru: 'Похоже, указана цена за один м².' },
  m2_year: { en: 'It looks like a year’s rent for one m².', ru: 'Похоже, указана ставка за м² в год.' },
  comparePin: { en: 'Compare it with the address.', ru: 'Сверьте её с адресом.' },
} as const satisfies Texts;
