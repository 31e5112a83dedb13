import type { Text } from '#shared/language/language';
import { formatArea } from '#shared/language/numbers';
import { factLabels } from '#shared/listings/fact-texts';
import { MAX_PHOTOS, type FactName } from '#shared/listings/listing-facts';
import { shortened } from '../../../utils/plain-text.ts';

const listed = (names: string[]): string => shortened(names.join(', '), 200);

export const planTexts = {
  repeatedId: (line: number): Text => ({
    en: `Line ${line} has the same id. Give each unit its own, or leave the id column out`,
    ru: `Такой же ID в строке ${line}. Дайте каждому помещению свой или исключите столбец ID`,
  }),
  ambiguous: (count: number): Text => ({
    en: `Ambiguous match: ${count} units have this id, or this address, area, floor and deal kind. Choose the file’s source, or export your listings and edit that file, which has an id for each`,
    ru: `Неоднозначное совпадение: помещений с таким ID или с такими адресом, площадью, этажом и видом сделки — ${count}. Выберите источник файла или выгрузите свои объявления и правьте выгрузку: в ней у каждого есть ID`,
  }),
  keptEdits: (names: FactName[]): Text => ({
    en: `Your own edits stay: ${names.map((name) => factLabels[name].en).join(', ')}`,
    ru: `Ваши правки сохранены: ${names.map((name) => factLabels[name].ru).join(', ')}`,
  }),
  joins: (building: string, unit: string | undefined): Text => ({
    en: `Becomes a unit of the building “${building}”${unit ? `, as number ${unit}` : ''}`,
    ru: `Станет помещением в здании «${building}»${unit ? `, под номером ${unit}` : ''}`,
  }),
  priceOfMore: (areaM2: number): Text => ({
    en: `Only ${formatArea(areaM2, 'en')} is left, and the new price is for more. Correct the area in the file`,
    ru: `Осталось ${formatArea(areaM2, 'ru')}, а новая цена указана за большую площадь. Исправьте площадь в файле`,
  }),
  notInArchive: (names: string[]): Text => ({
    en: `Not in the archive, or in it more than once: ${listed(names)}`,
    ru: `Нет в архиве или встречается в нём несколько раз: ${listed(names)}`,
  }),
  notPhotos: (names: string[]): Text => ({
    en: `Not a JPEG, PNG, WebP or HEIC photo of up to 25 MB: ${listed(names)}`,
    ru: `Нужно фото JPEG, PNG, WebP или HEIC до 25 МБ: ${listed(names)}`,
  }),
  tooManyPhotos: { en: `The first ${MAX_PHOTOS} photos are taken`, ru: `Взяты первые ${MAX_PHOTOS} фото` },
  photosNotFetched: {
    en: 'No photo yet: the file links to some, which are downloaded only if you ask',
    ru: 'Фото пока нет: в файле есть ссылки, но они скачиваются, только если это включить',
  },
  noPoint: {
    en: 'No coordinates: add them to the file, or place the pin in the draft',
    ru: 'Нет координат: добавьте их в файл или поставьте точку в черновике',
  },
  nothingRead: {
    en: 'It has no address, area or price',
    ru: 'В строке нет ни адреса, ни площади, ни цены',
  },
  archived: {
    en: 'Its listing is in the archive. Make it a draft, then import again',
    ru: 'Объявление в архиве. Верните его в черновики и повторите импорт',
  },
  maybeKnown: {
    en: 'It may be a listing that you already have. Until you say, it is left out',
    ru: 'Возможно, такое объявление у вас уже есть. Пока вы не ответите, строка пропускается',
  },
  editedSince: {
    en: 'The listing was edited after this export was made, and the row would undo that',
    ru: 'Объявление правили после этой выгрузки, и строка отменит эти правки',
  },
  undatedExport: {
    en: 'This export has no version, so check that it undoes no later edit',
    ru: 'В этой выгрузке нет версии: проверьте, не отменяет ли она более поздние правки',
  },
  noRoomForPhotos: {
    en: `A listing holds ${MAX_PHOTOS} photos, so not all new ones are added. Remove some, or have them replaced`,
    ru: `В объявлении не больше ${MAX_PHOTOS} фото, поэтому добавлены не все новые. Удалите лишние или включите замену`,
  },
  leftAsItIs: { en: 'The listing is left as it is', ru: 'Объявление оставлено без изменений' },
  addedMeanwhile: {
    en: 'Another import or feed has just added these premises',
    ru: 'Это помещение только что добавил другой импорт или фид',
  },
  priceGoesToReview: {
    en: 'The new price goes to a curator, and the listing stays published meanwhile',
    ru: 'Новая цена уйдёт куратору, объявление останется в поиске',
  },
  goesToReview: {
    en: 'The change goes to a curator, and the listing is hidden until approved',
    ru: 'Изменения уйдут куратору, до проверки объявление скрыто',
  },
} as const;
