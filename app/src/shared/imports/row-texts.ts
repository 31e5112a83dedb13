import type { Answer, Outcome, RowQuestion } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import { countEn } from '#shared/language/plural';

export const rowTexts = {
  line: { en: 'Line', ru: 'Строка' },
  photoCount: { en: (count: number) => countEn(count, 'photo'), ru: (count: number) => `${count} фото` },
  photoNumber: { en: (place: number) => `Photo ${place}`, ru: (place: number) => `Фото ${place}` },
  becomes: { en: 'becomes', ru: 'станет' },
  open: { en: 'Open the listing', ru: 'Открыть объявление' },
  isItThis: { en: 'Is it this listing?', ru: 'Это то же помещение?' },
  untitled: { en: 'Untitled', ru: 'Без названия' },
};

export const outcomeNames: Record<Outcome, { one: Text; many: Text; tone: string }> = {
  new: { one: { en: 'New', ru: 'Новое' }, many: { en: 'New', ru: 'Новые' }, tone: 'action' },
  changed: { one: { en: 'Changed', ru: 'Изменено' }, many: { en: 'Changed', ru: 'Изменённые' }, tone: 'action' },
  incomplete: {
    one: { en: 'Incomplete', ru: 'Неполное' },
    many: { en: 'Incomplete', ru: 'Неполные' },
    tone: 'waiting',
  },
  unchanged: {
    one: { en: 'Unchanged', ru: 'Без изменений' },
    many: { en: 'Unchanged', ru: 'Без изменений' },
    tone: '',
  },
  skipped: { one: { en: 'Skipped', ru: 'Пропущено' }, many: { en: 'Skipped', ru: 'Пропущенные' }, tone: '' },
};

export const answerNames: Record<RowQuestion['kind'], { answer: Answer; one: Text }[]> = {
  same_listing: [
    { answer: 'update', one: { en: 'Yes, update it', ru: 'Да, обновить его' } },
    { answer: 'new', one: { en: 'No, add a new one', ru: 'Нет, добавить новое' } },
  ],
  edited_since: [
    { answer: 'update', one: { en: 'Take the file’s values', ru: 'Взять значения из файла' } },
    { answer: 'new', one: { en: 'Keep the later edit', ru: 'Оставить правки' } },
  ],
};
