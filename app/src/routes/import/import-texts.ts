import type { Import } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import { countEn, countRu } from '#shared/language/plural';
import type { RentUnit } from '#shared/listings/prices';

const [en, ru] = [(count: number) => formatNumber(count, 'en'), (count: number) => formatNumber(count, 'ru')];

export const importTexts = {
  title: { en: 'Import listings', ru: 'Импорт объявлений' },
  introTitle: { en: 'Bring all your listings at once', ru: 'Перенесите все объявления разом' },
  introText: {
    en: 'An Excel or CSV table as you keep it, or your Cian, Avito or Yandex feed. Up to 20,000 rows and 50 MB.',
    ru: 'Таблица Excel или CSV как есть либо ваш фид Циана, Авито или Яндекса. До 20 000 строк и 50 МБ.',
  },
  chooseFile: { en: 'Choose a file', ru: 'Выбрать файл' },
  orDrop: { en: 'or drop it here', ru: 'или перетащите его сюда' },
  template: { en: 'Download the template', ru: 'Скачать шаблон' },
  feeds: { en: 'Feeds', ru: 'Фиды' },
  feedTitle: { en: 'Does your CRM publish a feed?', ru: 'Ваша CRM выгружает фид?' },
  feedText: {
    en: 'Give us its address once, and your listings will keep themselves up to date.',
    ru: 'Укажите его адрес один раз, и объявления будут обновляться сами.',
  },
  connectFeed: { en: 'Connect a feed', ru: 'Подключить фид' },
  stepPreview: { en: 'Check the preview', ru: 'Проверьте предпросмотр' },
  stepPreviewText: {
    en: 'You see each row and each converted price before anything is saved.',
    ru: 'Вы увидите каждую строку и пересчёт каждой цены до сохранения.',
  },
  stepPhotos: { en: 'Add photos', ru: 'Добавьте фото' },
  stepPhotosText: { en: 'In one ZIP, or by the links in your file.', ru: 'Одним ZIP-архивом или по ссылкам из файла.' },
  stepSubmit: { en: 'Send to review', ru: 'Отправьте на проверку' },
  stepSubmitText: {
    en: 'Import the file again whenever it changes: only what is new or different is touched.',
    ru: 'Загружайте файл снова, когда он меняется: обновится только то, что стало другим.',
  },
  tooLarge: {
    en: (megabytes: number) => `The file is larger than ${megabytes} MB. Split it`,
    ru: (megabytes: number) => `Файл больше ${megabytes} МБ. Разделите его на части`,
  },
  uploading: { en: 'Uploading…', ru: 'Загружаем…' },
  reading: { en: 'Reading the file…', ru: 'Читаем файл…' },

  rows: {
    en: (count: number) => countEn(count, 'row'),
    ru: (count: number) => countRu(count, 'строка', 'строки', 'строк'),
  },
  nothingSaved: { en: 'A preview: nothing is saved yet', ru: 'Предпросмотр: пока ничего не сохранено' },
  anotherFile: { en: 'Another file', ru: 'Другой файл' },
  leftOut: { en: 'Not imported:', ru: 'Не импортируются:' },
  leftOutCount: { en: 'Fields not imported:', ru: 'Не импортируется полей:' },
  ignoredSheets: { en: 'Sheets left out:', ru: 'Не прочитаны листы:' },
  columns: { en: 'Columns', ru: 'Столбцы' },
  columnsTaken: {
    en: (taken: number, all: number) => `${taken} of ${all} recognised`,
    ru: (taken: number, all: number) => `Распознано ${taken} из ${all}`,
  },
  changeColumns: { en: 'Change columns', ru: 'Изменить столбцы' },
  leaveOut: { en: 'Leave out', ru: 'Не импортировать' },
  noHeader: { en: 'No header', ru: 'Без заголовка' },
  apply: { en: 'Apply', ru: 'Применить' },
  defaults: { en: 'Where the file does not say', ru: 'Если в файле не указано' },
  notChosen: { en: 'Not chosen', ru: 'Не выбрано' },
  rentUnit: { en: 'Unit of rents', ru: 'Единица аренды' },
  photos: { en: 'Photos', ru: 'Фотографии' },
  photosHint: {
    en: 'A ZIP of up to 500 MB. Name the files or folders after your IDs (A-12.jpg, A-12_2.jpg), or list them in a Photos column.',
    ru: 'ZIP до 500 МБ. Назовите файлы или папки по своим ID (A-12.jpg, A-12_2.jpg) или перечислите их в столбце «Фото».',
  },
  inArchive: {
    en: (count: number) => `${countEn(count, 'photo')} in the archive`,
    ru: (count: number) => `В архиве ${ru(count)} фото`,
  },
  addArchive: { en: 'Add a photo archive', ru: 'Добавить архив с фото' },
  replaceArchive: { en: 'Replace the archive', ru: 'Заменить архив' },
  replacePhotos: {
    en: (count: number) => `Remove the earlier photos of ${countEn(count, 'listing')}, and keep only these`,
    ru: (count: number) =>
      `Удалить прежние фото у ${countRu(count, 'объявления', 'объявлений', 'объявлений')} и оставить только эти`,
  },
  buildings: { en: 'Units at one address', ru: 'Помещения по одному адресу' },
  buildingsHint: {
    en: 'A building has a page of its own and one card in search. A published listing that joins one goes to review again.',
    ru: 'У здания своя страница и одна карточка в поиске. Опубликованные объявления после объединения снова пойдут на проверку.',
  },
  groupByAddress: {
    en: (rows: number, buildings: number) => `Group ${countEn(rows, 'row')} into ${countEn(buildings, 'building')}`,
    ru: (rows: number, buildings: number) =>
      `Объединить ${countRu(rows, 'строку', 'строки', 'строк')} в ${countRu(buildings, 'здание', 'здания', 'зданий')}`,
  },
  fetchPhotos: {
    en: (count: number) => `Download photos by the links in ${countEn(count, 'row')}`,
    ru: (count: number) => `Скачать фото по ссылкам из ${countRu(count, 'строки', 'строк', 'строк')}`,
  },

  all: { en: 'All', ru: 'Все' },
  rowsLabel: { en: 'Rows', ru: 'Строки' },
  noRows: { en: 'No such rows', ru: 'Таких строк нет' },

  start: {
    en: (count: number) => `Import ${countEn(count, 'listing')}`,
    ru: (count: number) => `Импортировать ${countRu(count, 'объявление', 'объявления', 'объявлений')}`,
  },
  finish: { en: 'Nothing to change: finish', ru: 'Изменений нет: завершить' },
  finishWithout: { en: 'Finish without these rows', ru: 'Завершить без этих строк' },
  writing: { en: 'Importing', ru: 'Импортируем' },
  submitting: { en: 'Sending to review', ru: 'Отправляем на проверку' },
  stopped: { en: 'Stopped', ru: 'Остановлено' },
  progress: {
    en: (done: number, total: number) => `${en(done)} of ${en(total)}`,
    ru: (done: number, total: number) => `${ru(done)} из ${ru(total)}`,
  },
  mayLeave: { en: 'You may leave this screen: it carries on.', ru: 'Экран можно закрыть: работа продолжится.' },
  delayed: {
    en: 'The fault is ours, not your file’s. The import waits and will try again by itself.',
    ru: 'Сбой на нашей стороне, с файлом всё в порядке. Импорт ждёт и продолжится сам.',
  },
  stop: { en: 'Stop', ru: 'Остановить' },
  resume: { en: 'Carry on', ru: 'Продолжить' },
  done: { en: 'Import finished', ru: 'Импорт завершён' },
  ready: { en: 'Ready for review', ru: 'Готовы к проверке' },
  sent: { en: 'Sent to review', ru: 'Отправлены на проверку' },
  priceRequests: { en: 'New prices sent to review', ru: 'Новые цены на проверке' },
  needWork: { en: 'Drafts to complete', ru: 'Нужно дополнить' },
  submit: {
    en: (count: number) => `Submit ${en(count)} for review`,
    ru: (count: number) => `Отправить на проверку: ${ru(count)}`,
  },
  myListings: { en: 'My listings', ru: 'Мои объявления' },

  missingTitle: { en: 'No longer in the file', ru: 'Больше нет в файле' },
  missingText: {
    en: 'These came from this file earlier and are still published. Untick those that should stay.',
    ru: 'Эти объявления были в файле раньше и всё ещё опубликованы. Снимите отметку с тех, что нужно оставить.',
  },
  archiveTicked: { en: 'Archive the ticked', ru: 'Убрать отмеченные в архив' },
  archived: { en: (count: number) => `Archived: ${en(count)}`, ru: (count: number) => `Убрано в архив: ${ru(count)}` },
};

export const formatNames: Record<Import['format'], Text> = {
  csv: { en: 'CSV table', ru: 'Таблица CSV' },
  workbook: { en: 'Excel workbook', ru: 'Книга Excel' },
  yandex: { en: 'Yandex feed', ru: 'Фид Яндекса' },
  cian: { en: 'Cian feed', ru: 'Фид Циана' },
  avito: { en: 'Avito feed', ru: 'Фид Авито' },
};

export const rentUnitNames: Record<RentUnit, Text> = {
  month: { en: 'Total a month', ru: 'За всё в месяц' },
  m2_month: { en: 'Per m² a month', ru: 'За м² в месяц' },
  m2_year: { en: 'Per m² a year', ru: 'За м² в год' },
};
