import type { RefusalTable } from '../http/refusal-table.ts';

export const importRefusals = {
  import_unreadable: {
    status: 400,
    en: 'This file cannot be read. Use a CSV or Excel table, or a Yandex, Cian or Avito XML feed',
    ru: 'Не удалось прочитать файл. Подойдут таблицы CSV и Excel, XML-фиды Яндекса, Циана и Авито',
  },
  import_too_many_rows: {
    status: 413,
    en: 'The file has more than 20,000 rows. Split it',
    ru: 'В файле больше 20 000 строк. Разделите его на части',
  },
  import_expands_too_much: {
    status: 413,
    en: 'The file unpacks to far more than listings need. Remove what is not needed, or split it',
    ru: 'После распаковки файл слишком велик. Удалите лишнее или разделите его на части',
  },
  archive_unreadable: {
    status: 400,
    en: 'The archive cannot be read. Use a ZIP without a password',
    ru: 'Не удалось прочитать архив. Нужен ZIP без пароля',
  },
  import_read_too_long: {
    status: 503,
    en: 'We did not manage to read the file within a minute. Try again later, or split it',
    ru: 'Мы не успели прочитать файл за минуту. Повторите позже или разделите его на части',
  },
  import_needs_second_look: {
    status: 409,
    en: 'This import changes most of the listings. Check the preview and confirm it',
    ru: 'Импорт изменит большинство объявлений. Проверьте предпросмотр и подтвердите',
  },
  import_running: {
    status: 409,
    en: 'An earlier import is still running. Wait for it, or stop it',
    ru: 'Предыдущий импорт ещё идёт. Дождитесь окончания или остановите его',
  },
} as const satisfies RefusalTable;
